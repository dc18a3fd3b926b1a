import { and, eq, isNull } from 'drizzle-orm';
import type { NotificationKind } from '@freguesia/core/notification-kinds';
import { users } from '../accounts/tables';
import type { BusinessRow } from '../businesses/tables';
import type { AppContext } from '../context';
import type { Executor } from '../database/connection';
import { insertNotifications, type LocalizedTexts } from './insert-notifications';

export interface UserNotification {
  userId: string;
  texts: LocalizedTexts;
  /** Default `general`. */
  kind?: NotificationKind;
  /** The order that a tap opens. */
  orderId?: string | null;
  businessId?: string | null;
}

/** Notifies one user in their language, in the caller's transaction. A deleted account is skipped. */
export async function notifyUser(
  context: AppContext,
  executor: Executor,
  { texts, kind = 'general', ...references }: UserNotification,
): Promise<void> {
  const recipients = await executor
    .select({ language: users.language })
    .from(users)
    .where(and(eq(users.id, references.userId), isNull(users.deletionRequestedAt)));
  await insertNotifications(
    context,
    executor,
    recipients.map(({ language }) => ({ ...references, kind, ...texts[language] })),
  );
}

/** Tells the owner that consecutive accept timeouts paused the business. */
export function notifyBusinessPaused(
  context: AppContext,
  executor: Executor,
  business: Pick<BusinessRow, 'id' | 'ownerId' | 'name'>,
): Promise<void> {
  return notifyUser(context, executor, {
    userId: business.ownerId,
    businessId: business.id,
    kind: 'business_paused',
    texts: {
      'pt-BR': {
        title: 'Sua loja foi pausada',
        body: `Dois pedidos seguidos ficaram sem resposta em ${business.name}. Reabra a loja quando puder atender.`,
      },
      en: {
        title: 'Your shop was paused',
        body: `Two orders in a row went unanswered at ${business.name}. Reopen the shop when you can take orders.`,
      },
    },
  });
}
