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
  { db }: AppContext,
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
        'This account signs in by phone; change the number with POST /me/phone/request',
      );

    await tx
      .update(users)
      .set({ ...patch, isPhoneVerified: user.isPhoneVerified && !isNewPhone })
      .where(eq(users.id, user.id));
    return readUser(tx, user.id);
  });
}
