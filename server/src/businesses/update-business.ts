import { eq } from 'drizzle-orm';
import type { BusinessPatch } from '@freguesia/core/api/business-inputs';
import { MINUTE_MS } from '@freguesia/core/durations';
import { addresses } from '../addresses/tables';
import type { AppContext } from '../context';
import { runTransaction } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { requireOwnPhoto } from '../photos/require-own-photo';
import { requirePermission } from './access';
import { deriveLocation } from './business-location';
import { businesses } from './tables';

/** Using the switch replaces any earlier pause, and shows that someone is attending the shop. */
const PAUSE_RESET = { reopenAt: null, isAutoPaused: false, consecutiveTimeoutCount: 0 };

/** Staff may send `isOpenManual` alone; any other field requires the owner. */
export function updateBusiness(
  context: AppContext,
  userId: string,
  businessId: string,
  patch: BusinessPatch,
): Promise<void> {
  const { address, ...fields } = patch;
  const fieldNames = Object.keys(patch);
  const isSwitchOnly = fieldNames.every((name) => name === 'isOpenManual');
  return runTransaction(context.db, async (tx) => {
    await requirePermission(tx, userId, businessId, isSwitchOnly ? 'pause_business' : 'edit_business');
    if (fieldNames.length === 0) return;
    await requireOwnPhoto(tx, userId, fields.logoPhotoId);
    await requireOwnPhoto(tx, userId, fields.coverPhotoId);

    const { addressId } = getOnlyRow(
      await tx
        .update(businesses)
        .set({
          ...fields,
          ...(address && deriveLocation(address)),
          ...(fields.isOpenManual !== undefined && PAUSE_RESET),
        })
        .where(eq(businesses.id, businessId))
        .returning({ addressId: businesses.addressId }),
    );
    if (address) {
      await tx
        .update(addresses)
        .set({ complement: null, reference: null, ...address })
        .where(eq(addresses.id, addressId));
    }
  });
}

export async function pauseBusiness(
  { db, clock }: AppContext,
  userId: string,
  businessId: string,
  minutes: number,
): Promise<void> {
  await requirePermission(db, userId, businessId, 'pause_business');
  const reopenAt = new Date(clock.now().getTime() + minutes * MINUTE_MS);
  await db
    .update(businesses)
    .set({ ...PAUSE_RESET, isOpenManual: false, reopenAt })
    .where(eq(businesses.id, businessId));
}
