import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { addresses } from '../addresses/tables';
import { businesses } from '../businesses/tables';
import { items, sections } from '../catalog/tables';
import type { Executor } from '../database/connection';
import { searchWords } from '../discovery/tables';
import { operatorActions } from '../operator/tables';
import { orders } from '../orders/tables';
import { merchantBalances, payoutKeys, payouts } from '../payouts/tables';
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

/** Erases who a business's payee is, unless the operator still has to pay it. Returns whether all are erased. */
export async function erasePayoutDetails(executor: Executor, ownerId: string): Promise<boolean> {
  const ownedBusinesses = await executor
    .select({ id: businesses.id, owedCents: merchantBalances.owedCents, pendingPayoutId: payouts.id })
    .from(businesses)
    .leftJoin(merchantBalances, eq(merchantBalances.businessId, businesses.id))
    .leftJoin(payouts, and(eq(payouts.businessId, businesses.id), eq(payouts.status, 'pending')))
    .where(eq(businesses.ownerId, ownerId));
  const settledIds = ownedBusinesses
    .filter(({ owedCents, pendingPayoutId }) => (owedCents ?? 0) <= 0 && !pendingPayoutId)
    .map(({ id }) => id);

  await executor
    .update(businesses)
    .set({ legalName: null, taxId: null, contactEmail: null })
    .where(inArray(businesses.id, settledIds));
  await executor.update(payouts).set({ payee: null }).where(inArray(payouts.businessId, settledIds));
  await executor.delete(payoutKeys).where(inArray(payoutKeys.businessId, settledIds));
  return settledIds.length === ownedBusinesses.length;
}
