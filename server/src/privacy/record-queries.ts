import { and, eq, inArray, isNotNull, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { accessRecords, sessions } from '../accounts/tables';
import { sections } from '../catalog/tables';
import { coupons } from '../coupons/tables';
import type { Executor } from '../database/connection';
import { favorites } from '../favorites/tables';
import { devices, notifications } from '../notifications/tables';
import { operatorActions } from '../operator/tables';
import { orders } from '../orders/tables';
import { payoutKeys, payouts } from '../payouts/tables';
import { photos } from '../photos/tables';
import { problemReports } from '../problem-reports/tables';
import { authorBlocks, reviewReports, reviews } from '../reviews/tables';
import { isBusinessOf } from './close-businesses';

type RecordQuery = PromiseLike<object[]>;

/** The exported records that have no API schema. Secrets and other people's ids are left out. */
export function buildRecordQueries(executor: Executor, userId: string): Record<string, RecordQuery> {
  function selectColumns<Name extends string>(
    table: PgTable & Record<NoInfer<Name>, PgColumn>,
    condition: SQL | undefined,
    columnNames: Name[],
  ): RecordQuery {
    const columns: Record<string, PgColumn> = Object.fromEntries(
      columnNames.map((name) => [name, table[name]]),
    );
    return executor.select(columns).from<PgTable>(table).where(condition);
  }

  const orderIds = executor.select({ id: orders.id }).from(orders).where(eq(orders.customerId, userId));
  const isOwnReply = and(isBusinessOf(userId, reviews.businessId), isNotNull(reviews.reply));
  // prettier-ignore
  return {
    reviews: selectColumns(reviews, eq(reviews.customerId, userId),
      ['orderId', 'businessId', 'stars', 'comment', 'reply', 'hiddenAt', 'createdAt']),
    favorites: selectColumns(favorites, eq(favorites.userId, userId), ['businessId', 'createdAt']),
    notifications: selectColumns(notifications, eq(notifications.userId, userId),
      ['orderId', 'title', 'body', 'read', 'sentAt']),
    problemReports: executor.select().from(problemReports).where(inArray(problemReports.orderId, orderIds)),
    operatorActions: selectColumns(operatorActions, eq(operatorActions.accountId, userId), ['type', 'createdAt']),
    reviewReports: selectColumns(reviewReports, eq(reviewReports.reporterId, userId),
      ['reviewId', 'reason', 'resolvedAt', 'createdAt']),
    blockedAuthors: selectColumns(authorBlocks, eq(authorBlocks.userId, userId), ['id', 'createdAt']),
    sessions: selectColumns(sessions, eq(sessions.userId, userId), ['createdAt', 'expiresAt']),
    devices: selectColumns(devices, eq(devices.userId, userId), ['createdAt']),
    signIns: selectColumns(accessRecords, eq(accessRecords.userId, userId), ['ipAddress', 'createdAt']),
    photos: selectColumns(photos, eq(photos.ownerId, userId), ['id', 'createdAt']),
    sections: executor.select().from(sections).where(isBusinessOf(userId, sections.businessId)),
    coupons: executor.select().from(coupons).where(isBusinessOf(userId, coupons.businessId)),
    payoutKeys: executor.select().from(payoutKeys).where(isBusinessOf(userId, payoutKeys.businessId)),
    payouts: selectColumns(payouts, isBusinessOf(userId, payouts.businessId),
      ['businessId', 'amountCents', 'payee', 'status', 'bankReference', 'createdAt']),
    reviewReplies: selectColumns(reviews, isOwnReply, ['id', 'businessId', 'reply']),
  };
}
