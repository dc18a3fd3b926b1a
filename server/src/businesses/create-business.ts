import { and, eq, isNull } from 'drizzle-orm';
import type { BusinessInput } from '@freguesia/core/api/business-inputs';
import { LIMITS } from '@freguesia/core/limits';
import { users } from '../accounts/tables';
import { addresses } from '../addresses/tables';
import type { AppContext } from '../context';
import { runTransaction, type Transaction } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { ApiError, requireFound } from '../http/errors';
import { requireOwnPhoto } from '../photos/require-own-photo';
import { deriveLocation } from './business-location';
import { businesses, businessMembers } from './tables';

/** The lock on the user serialises the count with other creations and with account deletion. */
async function enforceBusinessLimit(tx: Transaction, ownerId: string): Promise<void> {
  const [owner] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, ownerId), isNull(users.deletionRequestedAt)))
    .for('no key update');
  requireFound(owner, 'User');
  if ((await tx.$count(businesses, eq(businesses.ownerId, ownerId))) >= LIMITS.businessesPerOwner)
    throw new ApiError('limit_reached', `An account can own at most ${LIMITS.businessesPerOwner} businesses`);
}

/** Returns the new business's id. */
export function createBusiness(
  context: AppContext,
  ownerId: string,
  { address, ...fields }: BusinessInput,
): Promise<string> {
  const location = deriveLocation(address);
  const createdAt = context.clock.now();
  return runTransaction(context.db, async (tx) => {
    await enforceBusinessLimit(tx, ownerId);
    await requireOwnPhoto(tx, ownerId, fields.logoPhotoId);
    await requireOwnPhoto(tx, ownerId, fields.coverPhotoId);

    const { addressId } = getOnlyRow(
      await tx
        .insert(addresses)
        .values({ ...address, createdAt })
        .returning({ addressId: addresses.id }),
    );
    const { businessId } = getOnlyRow(
      await tx
        .insert(businesses)
        .values({ ...fields, ...location, ownerId, addressId, createdAt })
        .returning({ businessId: businesses.id }),
    );
    await tx.insert(businessMembers).values({ businessId, userId: ownerId, role: 'owner', createdAt });
    return businessId;
  });
}
