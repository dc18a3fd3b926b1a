import { eq } from 'drizzle-orm';
import type { User, UserPatch } from '@freguesia/core/api/users';
import { requireCity } from '../addresses/require-city';
import { businesses } from '../businesses/tables';
import type { AppContext } from '../context';
import { runTransaction, type Transaction } from '../database/connection';
import { ApiError } from '../http/errors';
import { lockSessionUser } from './find-user';
import { readUser } from './read-user';
import type { SessionUser } from './sessions';
import { type UserRow, users } from './tables';

/** A verified phone signs in, so a session alone must not give such an account a number to verify. */
async function controlsPayouts(tx: Transaction, user: UserRow): Promise<boolean> {
  return user.isOperator || (await tx.$count(businesses, eq(businesses.ownerId, user.id))) > 0;
}

export async function updateProfile(
  { db, gateways }: AppContext,
  caller: SessionUser,
  patch: UserPatch,
): Promise<User> {
  if (patch.cityId) requireCity(patch.cityId);
  return runTransaction(db, async (tx) => {
    const user = await lockSessionUser(tx, caller);
    const isNewPhone = patch.phone !== undefined && patch.phone !== user.phone;
    if (isNewPhone && (!user.passwordHash || (gateways.sms && (await controlsPayouts(tx, user)))))
      throw new ApiError(
        'phone_verification_required',
        'This account must prove its identity to change its phone; use POST /me/phone/request',
      );

    await tx
      .update(users)
      .set({ ...patch, isPhoneVerified: user.isPhoneVerified && !isNewPhone })
      .where(eq(users.id, user.id));
    return readUser(tx, user.id);
  });
}
