import { and, desc, eq, getTableColumns, isNotNull, type SQL, sql } from 'drizzle-orm';
import { taxIdSchema } from '@freguesia/core/api/business-inputs';
import type { BusinessDetails, BusinessRecord, DirectorySearch } from '@freguesia/core/api/operator';
import type { Page, PageQuery } from '@freguesia/core/api/pages';
import type { Review } from '@freguesia/core/api/reviews';
import { normalizePhone } from '@freguesia/core/phone';
import { containsAllWords, splitSearchWords } from '@freguesia/core/search-text';
import { users } from '../accounts/tables';
import { businesses } from '../businesses/tables';
import type { AppContext } from '../context';
import type { Executor } from '../database/connection';
import { requireFound } from '../http/errors';
import { createPage, getTimeCursorKey, isBeforeTimeCursor } from '../http/pagination';
import { loadBalance } from '../payouts/load-balances';
import { readPayoutKey } from '../payouts/payout-key';
import { getPhotoUrl } from '../photos/photo-url';
import { loadReviews, presentReview } from '../reviews/load-reviews';
import { reviews } from '../reviews/tables';
import { loadBusinessDirectory } from './business-directory';

type LoadedBusiness = Omit<BusinessDetails, 'balance' | 'key'> & { createdAt: Date };

async function loadBusinesses(
  executor: Executor,
  condition: SQL | undefined,
  limit: number,
): Promise<LoadedBusiness[]> {
  const rows = await executor
    .select({ ...getTableColumns(businesses), ownerName: users.name, ownerPhone: users.phone })
    .from(businesses)
    .innerJoin(users, eq(users.id, businesses.ownerId))
    .where(condition)
    .orderBy(desc(businesses.createdAt), desc(businesses.id))
    .limit(limit);
  return rows.map((row) => ({
    ...row,
    logoUrl: getPhotoUrl(row.logoPhotoId, 'thumbnail'),
    isSuspended: row.suspendedAt !== null,
    isClosed: row.closedAt !== null,
  }));
}

/** Names are matched in memory, by the same rules as in customers' search. */
async function buildSearchCondition(context: AppContext, text: string): Promise<SQL> {
  const candidates = await loadBusinessDirectory(context);
  const typed = {
    words: splitSearchWords(text),
    phone: normalizePhone(text),
    taxId: taxIdSchema.safeParse(text).data,
  };
  const matches = candidates.filter(
    (business) =>
      business.phone === typed.phone ||
      business.taxId === typed.taxId ||
      (typed.words.length > 0 && containsAllWords(business.searchText, typed.words)),
  );
  return sql`${businesses.id} = any(${sql.param(matches.map((business) => business.id))})`;
}

/** Finds businesses, unlisted ones too, by name, legal name, phone, CPF or CNPJ. Newest first. */
export async function findBusinesses(
  context: AppContext,
  { q, suspendedOnly, cursor, limit }: DirectorySearch,
): Promise<Page<BusinessRecord>> {
  const condition = and(
    q ? await buildSearchCondition(context, q) : undefined,
    suspendedOnly ? isNotNull(businesses.suspendedAt) : undefined,
    isBeforeTimeCursor(businesses, cursor),
  );
  return createPage(
    await loadBusinesses(context.db, condition, limit + 1),
    limit,
    getTimeCursorKey,
    (business) => business,
  );
}

export async function readBusinessDetails(context: AppContext, businessId: string): Promise<BusinessDetails> {
  const [business] = await loadBusinesses(context.db, eq(businesses.id, businessId), 1);
  return {
    ...requireFound(business, 'Business'),
    ...(await readPayoutKey(context.db, businessId)),
    balance: await loadBalance(context, businessId),
  };
}

export async function listBusinessReviews(
  executor: Executor,
  businessId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Review>> {
  const condition = and(eq(reviews.businessId, businessId), isBeforeTimeCursor(reviews, cursor));
  const rows = await loadReviews(executor, condition, limit + 1);
  return createPage(rows, limit, getTimeCursorKey, (review) => presentReview(review, undefined));
}
