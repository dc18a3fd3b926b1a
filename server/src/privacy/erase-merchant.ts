import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { addresses } from '../addresses/tables';
import { businesses } from '../businesses/tables';
import { sections } from '../catalog/tables';
import type { Executor } from '../database/connection';
import { readBusinessBalances } from '../ledger/read-balances';
import { orders } from '../orders/tables';
import { photos } from '../photos/tables';
import { reviews } from '../reviews/tables';
import { isBusinessOf } from './close-businesses';
import { ERASED_TEXT, eraseOrderTexts } from './erase-order-texts';

const ERASED_POSITION = { lat: 0, lng: 0 };

/** A small shop's name, phone and address are often its owner's own. */
export async function eraseMerchantData(executor: Executor, ownerId: string): Promise<void> {
  const isOwnBusiness = eq(businesses.ownerId, ownerId);
  await executor
    .update(businesses)
    .set({
      ...ERASED_POSITION,
      name: ERASED_TEXT,
      description: '',
      phone: '',
      logoPhotoId: null,
      coverPhotoId: null,
    })
    .where(isOwnBusiness);
  await executor
    .update(addresses)
    .set({
      ...ERASED_POSITION,
      label: '',
      street: '',
      number: '',
      complement: null,
      district: '',
      postalCode: '',
      reference: null,
    })
    .where(
      inArray(
        addresses.id,
        executor.select({ id: businesses.addressId }).from(businesses).where(isOwnBusiness),
      ),
    );
  await executor.delete(sections).where(isBusinessOf(ownerId, sections.businessId));
  await executor.delete(photos).where(eq(photos.ownerId, ownerId));

  await eraseOrderTexts(executor, isBusinessOf(ownerId, orders.businessId));
  await executor
    .update(reviews)
    .set({ reply: null })
    .where(and(isBusinessOf(ownerId, reviews.businessId), isNotNull(reviews.reply)));
}

/** Keeps what the operator needs to pay a business for as long as money is owed to it. */
export async function erasePayoutDetails(
  executor: Executor,
  ownerId: string,
): Promise<{ isMoneyOwed: boolean }> {
  let isMoneyOwed = false;
  for (const { id } of await executor
    .select({ id: businesses.id })
    .from(businesses)
    .where(eq(businesses.ownerId, ownerId))) {
    if ((await readBusinessBalances(executor, id)).merchant_owed > 0) {
      isMoneyOwed = true;
      continue;
    }
    await executor
      .update(businesses)
      .set({ legalName: null, taxId: null, contactEmail: null })
      .where(eq(businesses.id, id));
  }
  return { isMoneyOwed };
}
