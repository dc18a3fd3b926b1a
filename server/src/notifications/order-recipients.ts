import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Language } from '@freguesia/core/languages';
import { formatMoney } from '@freguesia/core/money';
import type { MemberRole } from '@freguesia/core/permissions';
import { users } from '../accounts/tables';
import { businesses, businessMembers } from '../businesses/tables';
import type { Executor } from '../database/connection';
import { prepareQuery } from '../database/queries';
import type { OrderRow } from '../orders/tables';
import type { OrderTexts, OrderTextValues } from './order-texts';
import { englishOrderTexts } from './order-texts-en';
import { portugueseOrderTexts } from './order-texts-pt-br';
import { getTimeFormats } from './time-formats';

const TEXTS_BY_LANGUAGE: Record<Language, OrderTexts> = {
  'pt-BR': portugueseOrderTexts,
  en: englishOrderTexts,
};

/** One user may be both the customer and a member. */
export interface OrderRecipient {
  userId: string;
  isCustomer: boolean;
  memberRole: MemberRole | null;
  texts: OrderTexts;
  values: OrderTextValues;
}

const recipientsQuery = prepareQuery((executor) => {
  const businessId = sql.placeholder('businessId');
  const memberIds = sql`array(select user_id from ${businessMembers} where business_id = ${businessId})`;
  return executor
    .select({
      userId: users.id,
      language: users.language,
      memberRole: businessMembers.role,
      businessName: businesses.name,
      timeZone: businesses.timeZone,
    })
    .from(users)
    .innerJoin(businesses, eq(businesses.id, businessId))
    .leftJoin(
      businessMembers,
      and(eq(businessMembers.businessId, businesses.id), eq(businessMembers.userId, users.id)),
    )
    .where(
      and(
        sql`${users.id} = any(${memberIds} || ${sql.placeholder('customerId')}::uuid)`,
        isNull(users.deletionRequestedAt),
      ),
    )
    .prepare('list_order_recipients');
});

/** The order's customer and the business's members, each with texts in their own language. */
export async function listOrderRecipients(executor: Executor, order: OrderRow): Promise<OrderRecipient[]> {
  const { businessId, customerId, code, mode, paymentFailure, rejectReason } = order;
  const rows = await recipientsQuery(executor).execute({ businessId, customerId });
  return rows.map(({ userId, language, memberRole, businessName, timeZone }) => ({
    userId,
    isCustomer: userId === customerId,
    memberRole,
    texts: TEXTS_BY_LANGUAGE[language],
    values: {
      code,
      mode,
      paymentFailure,
      rejectReason,
      businessName,
      total: formatMoney(order.totalCents),
      estimatedTime: order.estimatedAt && getTimeFormats(language, timeZone).time.format(order.estimatedAt),
      scheduledTime:
        order.scheduledFor && getTimeFormats(language, timeZone).dateTime.format(order.scheduledFor),
    },
  }));
}
