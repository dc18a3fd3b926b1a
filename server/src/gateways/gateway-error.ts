/**
 * - `unknown_outcome`: timeout, lost connection, 5xx or unreadable reply. The request may have taken
 *   effect, so repeat it with the same id. It never means declined.
 * - `rate_limited`: no effect. Repeat after `retryAfterMs`.
 * - `unauthorized`: no effect. The credentials are wrong, which says nothing about the charge or refund.
 * - `not_found`: the provider has no charge, payment or refund with that id.
 * - `refused`: no effect, and the same request would be refused again.
 */
export type GatewayErrorKind = 'unknown_outcome' | 'rate_limited' | 'unauthorized' | 'not_found' | 'refused';

interface GatewayErrorOptions extends ErrorOptions {
  providerCode?: string | null;
  retryAfterMs?: number | null;
}

/** The only error that a gateway throws. Its message is safe to log. */
export class GatewayError extends Error {
  override readonly name = 'GatewayError';
  readonly kind: GatewayErrorKind;
  readonly providerCode: string | null;
  /** The provider's `Retry-After` header, if it sent one. */
  readonly retryAfterMs: number | null;

  constructor(kind: GatewayErrorKind, message: string, options: GatewayErrorOptions = {}) {
    super(message, options);
    this.kind = kind;
    this.providerCode = options.providerCode ?? null;
    this.retryAfterMs = options.retryAfterMs ?? null;
  }
}

export function isGatewayError(error: unknown, kind?: GatewayErrorKind): error is GatewayError {
  return error instanceof GatewayError && (kind === undefined || error.kind === kind);
}
