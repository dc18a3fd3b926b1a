import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { addresses } from '../addresses/tables';
import { businesses } from '../businesses/tables';
import { items, sections } from '../catalog/tables';
import { type Database, type Executor, runTransaction } from '../database/connection';
import { searchWords } from '../discovery/tables';
import { operatorActions } from '../operator/tables';
import { orders } from '../orders/tables';
import { lockBatchCreation } from '../payouts/create-batch';
import { payoutKeys, payouts } from '../payouts/tables';
import { photos } from '../photos/tables';
import { reviews } from '../reviews/tables';
import { isBusinessOf } from './close-businesses';
import { eraseActionReasons, eraseOrderTexts } from './erase-texts';

const ERASED_BUSINESS_NAME = 'Loja encerrada';
const ERASED_POSITION = { lat: 0, lng: 0 };

/** The search vocabulary keeps the words of deleted items, such as the name in "Bolo da Mariazinha". */
async function deleteUnusedSearchWords(executor: Executor): Promise<void> {
  await executor.execute(sql`
    delete from ${searchWords} where word in (
      select word from ${searchWords} except select unnest(tsvector_to_array(search_vector)) from ${items}
    )`);
}

/** A small shop's name, phone and address are often its owner's own. */
export async function eraseMerchantData(executor: Executor, ownerId: string): Promise<void> {
  const isOwnBusiness = eq(businesses.ownerId, ownerId);
  const ownsBusiness = (await executor.$count(businesses, isOwnBusiness)) > 0;
  await executor
    .update(businesses)
    .set({
      ...ERASED_POSITION,
      name: ERASED_BUSINESS_NAME,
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
  if (ownsBusiness) await deleteUnusedSearchWords(executor);
  await executor.delete(photos).where(eq(photos.ownerId, ownerId));

  await eraseOrderTexts(executor, isBusinessOf(ownerId, orders.businessId));
  await executor
    .update(reviews)
    .set({ reply: null })
    .where(and(isBusinessOf(ownerId, reviews.businessId), isNotNull(reviews.reply)));
  await eraseActionReasons(executor, isBusinessOf(ownerId, operatorActions.businessId));
}

/** Erases who the payee is. Balances and payouts keep their amounts. */
export function erasePayoutDetails(db: Database, ownerId: string): Promise<void> {
  return runTransaction(db, async (tx) => {
    // A concurrent batch would copy the details into a new payout.
    await lockBatchCreation(tx);
    await tx
      .update(businesses)
      .set({ legalName: null, taxId: null, contactEmail: null })
      .where(eq(businesses.ownerId, ownerId));
    await tx.update(payouts).set({ payee: null }).where(isBusinessOf(ownerId, payouts.businessId));
    await tx.delete(payoutKeys).where(isBusinessOf(ownerId, payoutKeys.businessId));
  });
}
