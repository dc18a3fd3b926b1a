import { isGatewayError } from './gateway-error';

/**
 * Makes `create` idempotent. Providers refuse a repeated id, not always with a distinct error code, so a
 * refusal stands only after `read` confirms that nothing exists under that id.
 */
export async function createOrRecover<Resource>(
  create: () => Promise<Resource>,
  read: () => Promise<Resource>,
): Promise<Resource> {
  try {
    return await create();
  } catch (createError) {
    if (!isGatewayError(createError, 'refused')) throw createError;
    return read().catch((readError: unknown) => {
      throw isGatewayError(readError, 'not_found') ? createError : readError;
    });
  }
}
