import type { Overview } from '@freguesia/core/api/operator';
import { findCity } from '@freguesia/core/cities';
import { IN_PROGRESS_STATUSES } from '@freguesia/core/order-states';
import { getLocalDate } from '@freguesia/core/periods';
import { getUser } from '../accounts/find-user';
import type { AppContext } from '../context';
import { isOneOf } from '../database/columns';
import { getOnlyRow } from '../database/queries';
import { orders } from '../orders/tables';
import { isSaleInPeriod, orderLedger, SALES_TOTALS } from '../sales/order-figures';
import { countQueueItems } from './queue';

/** For an operator who has chosen no city. */
const DEFAULT_TIME_ZONE = 'America/Sao_Paulo';

export async function readOverview(context: AppContext, operatorId: string): Promise<Overview> {
  const { db, clock } = context;
  const { cityId } = await getUser(db, operatorId);
  const timeZone = findCity(cityId ?? '')?.timeZone ?? DEFAULT_TIME_ZONE;
  const date = getLocalDate(clock.now(), timeZone);
  const totals = await db
    .select(SALES_TOTALS)
    .from(orders)
    .crossJoinLateral(orderLedger)
    .where(isSaleInPeriod({ from: date, to: date }, timeZone));
  return {
    date,
    today: getOnlyRow(totals),
    activeOrderCount: await db.$count(orders, isOneOf(orders.status, ['paid', ...IN_PROGRESS_STATUSES])),
    queueCounts: await countQueueItems(context),
  };
}
