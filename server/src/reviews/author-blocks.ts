import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Page, PageQuery } from '@freguesia/core/api/pages';
import type { BlockedAuthor } from '@freguesia/core/api/reviews';
import { users } from '../accounts/tables';
import type { AppContext } from '../context';
import { createFieldError, requireFound } from '../http/errors';
import { createPage, getTimeCursorKey, isBeforeTimeCursor } from '../http/pagination';
import { getFirstName, requireReview } from './load-reviews';
import { authorBlocks } from './tables';

/** Takes a review's id, because authors' ids are not public. */
export async function blockAuthor(
  { db, clock }: AppContext,
  userId: string,
  reviewId: string,
): Promise<void> {
  const review = await requireReview(db, reviewId);
  const authorId = requireFound(review.customerId, 'Author');
  if (authorId === userId) throw createFieldError('id', "Expected another user's review");
  await db.insert(authorBlocks).values({ userId, authorId, createdAt: clock.now() }).onConflictDoNothing();
}

export async function unblockAuthor({ db }: AppContext, userId: string, blockId: string): Promise<void> {
  const [block] = await db
    .delete(authorBlocks)
    .where(and(eq(authorBlocks.id, blockId), eq(authorBlocks.userId, userId)))
    .returning();
  requireFound(block, 'Block');
}

export async function listBlockedAuthors(
  { db }: AppContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<BlockedAuthor>> {
  const rows = await db
    .select({ id: authorBlocks.id, createdAt: authorBlocks.createdAt, fullName: users.name })
    .from(authorBlocks)
    .leftJoin(users, and(eq(users.id, authorBlocks.authorId), isNull(users.deletionRequestedAt)))
    .where(and(eq(authorBlocks.userId, userId), isBeforeTimeCursor(authorBlocks, cursor)))
    .orderBy(desc(authorBlocks.createdAt), desc(authorBlocks.id))
    .limit(limit + 1);
  return createPage(rows, limit, getTimeCursorKey, ({ id, fullName }) => ({
    id,
    authorName: getFirstName(fullName),
  }));
}
