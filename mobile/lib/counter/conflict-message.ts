import type { Order } from '@freguesia/core/api/orders';
import { i18n } from '../i18n';

/** Explains a lost race from the order that the 409 reply carried. */
export function getConflictMessage({ code, status, statusHistory }: Order): string {
  const { actor = 'system', actorName } = statusHistory.at(-1) ?? {};
  return i18n.t(`counter.conflicts.${actor}`, {
    code,
    name: actorName ?? i18n.t('counter.conflicts.colleague'),
    status: i18n.t(`common.orderStatuses.${status}`),
  });
}
