import { eq } from 'drizzle-orm';
import type { User, UserPatch } from '@freguesia/core/api/users';
import { requireCity } from '../addresses/require-city';
import type { AppContext } from '../context';
import { runTransaction } from '../database/connection';
import { ApiError } from '../http/errors';
import { lockSessionUser } from './find-user';
import { readUser } from './read-user';
import type { SessionUser } from './sessions';
import { users } from './tables';

export async function updateProfile(
  { db, gateways }: AppContext,
  caller: SessionUser,
  patch: UserPatch,
): Promise<User> {
  if (patch.cityId) requireCity(patch.cityId);
  return runTransaction(db, async (tx) => {
    const user = await lockSessionUser(tx, caller);
    const isNewPhone = patch.phone !== undefined && patch.phone !== user.phone;
    if (isNewPhone && !user.passwordHash)
      throw new ApiError(
        'phone_verification_required',
        'This account must prove its identity to change its phone; use POST /me/phone/request',
      );

    // Never empty, because Drizzle throws on an UPDATE with no columns.
    const phoneState = isNewPhone
      ? { isPhoneVerified: false, isPhoneChangeUnconfirmed: gateways.sms !== null }
      : { isPhoneVerified: user.isPhoneVerified };
    await tx
      .update(users)
      .set({ ...patch, ...phoneState })
      .where(eq(users.id, user.id));
    return readUser(tx, user.id);
  });
}
