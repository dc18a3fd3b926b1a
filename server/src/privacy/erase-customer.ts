import { eq, or, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { addresses } from '../addresses/tables';
import type { Executor } from '../database/connection';
import { favorites } from '../favorites/tables';
import { outgoingMessages } from '../messages/tables';
import { notifications } from '../notifications/tables';
import { operatorActions } from '../operator/tables';
import { orders } from '../orders/tables';
import { authorBlocks, reviewReports, reviews } from '../reviews/tables';
import { ERASED_TEXT, eraseActionReasons, eraseOrderTexts } from './erase-texts';

/** Orders keep their lines and totals and reviews keep their stars, with no link to the account. */
export async function eraseCustomerData(executor: Executor, userId: string): Promise<void> {
  await eraseOrderTexts(executor, eq(orders.customerId, userId));
  await executor
    .update(orders)
    .set({
      customerId: null,
      addressSnapshot: null,
      idempotencyKey: null,
      requestHash: null,
      lines: sql`(
        select jsonb_agg(line || '{"note": null}' order by line_index)
        from jsonb_array_elements(${orders.lines}) with ordinality as placed (line, line_index)
      )`,
    })
    .where(eq(orders.customerId, userId));
  // A reply often greets the author by name.
  await executor
    .update(reviews)
    .set({ customerId: null, comment: null, reply: null })
    .where(eq(reviews.customerId, userId));

  await eraseActionReasons(executor, eq(operatorActions.accountId, userId));
  await executor.delete(reviewReports).where(eq(reviewReports.reporterId, userId));
  await executor
    .delete(authorBlocks)
    .where(or(eq(authorBlocks.userId, userId), eq(authorBlocks.authorId, userId)));
  for (const table of [addresses, favorites, notifications, outgoingMessages])
    await executor.delete(table).where(eq(table.userId, userId));
  await executor
    .update(users)
    .set({ name: ERASED_TEXT, phone: '', cityId: null })
    .where(eq(users.id, userId));
}
