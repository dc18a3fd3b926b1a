import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Address, AddressInput } from '@freguesia/core/api/addresses';
import { LIMITS } from '@freguesia/core/limits';
import { lockSessionUser } from '../accounts/find-user';
import type { SessionUser } from '../accounts/sessions';
import type { AppContext } from '../context';
import { type Executor, runTransaction } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { ApiError, requireFound } from '../http/errors';
import { requireCity } from './require-city';
import { addresses } from './tables';

function isUserAddress(userId: string, addressId: string): SQL | undefined {
  return and(eq(addresses.id, addressId), eq(addresses.userId, userId));
}

/** Newest first. */
export async function listAddresses(executor: Executor, userId: string): Promise<Address[]> {
  const rows = await executor
    .select()
    .from(addresses)
    .where(eq(addresses.userId, userId))
    .orderBy(desc(addresses.createdAt), addresses.id);
  return rows.map((row) => ({ ...row, userId }));
}

export async function createAddress(
  { db, clock }: AppContext,
  caller: SessionUser,
  input: AddressInput,
): Promise<Address> {
  requireCity(input.cityId);
  return runTransaction(db, async (tx) => {
    const { id: userId } = await lockSessionUser(tx, caller);
    if ((await tx.$count(addresses, eq(addresses.userId, userId))) >= LIMITS.addressesPerUser)
      throw new ApiError('limit_reached', `An account has at most ${LIMITS.addressesPerUser} addresses`);
    const rows = await tx
      .insert(addresses)
      .values({ ...input, userId, createdAt: clock.now() })
      .returning();
    return { ...getOnlyRow(rows), userId };
  });
}

/** Orders keep a snapshot of their address, so editing or deleting one never changes them. */
export async function updateAddress(
  executor: Executor,
  userId: string,
  addressId: string,
  patch: Partial<AddressInput>,
): Promise<Address> {
  if (patch.cityId) requireCity(patch.cityId);
  const [row] = await executor
    .update(addresses)
    .set({ ...patch, userId })
    .where(isUserAddress(userId, addressId))
    .returning();
  return { ...requireFound(row, 'Address'), userId };
}

export async function deleteAddress(executor: Executor, userId: string, addressId: string): Promise<void> {
  const [row] = await executor.delete(addresses).where(isUserAddress(userId, addressId)).returning();
  requireFound(row, 'Address');
}
