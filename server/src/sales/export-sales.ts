import { SALES_FIGURES } from '@freguesia/core/api/sales';
import { MINUTE_MS } from '@freguesia/core/durations';
import { shiftToTimeZone } from '@freguesia/core/hours';
import type { Language } from '@freguesia/core/languages';
import { LIMITS } from '@freguesia/core/limits';
import type { PaymentMethod } from '@freguesia/core/order-states';
import type { SessionUser } from '../accounts/sessions';
import type { AppContext } from '../context';
import { ApiError } from '../http/errors';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit';
import { createCsvResponse } from '../spreadsheets/write-csv';
import { loadSalesOrders } from './list-sales-orders';
import type { SalesScope } from './order-figures';

const EXPORT_RATE_LIMIT: RateLimit = { name: 'sales-export', maxCount: 20, windowMs: MINUTE_MS };

/** The last seven columns follow `SALES_FIGURES`. */
const HEADERS: Record<Language, string[]> = {
  'pt-BR': [
    'Data',
    'Pedido',
    'Pagamento',
    'Cupom',
    'Vendas',
    'Descontos',
    'Reembolsos',
    'Contestações',
    'Comissão',
    'Em andamento',
    'Líquido',
  ],
  en: [
    'Date',
    'Order',
    'Payment',
    'Coupon',
    'Sales',
    'Discounts',
    'Refunds',
    'Chargebacks',
    'Commission',
    'In progress',
    'Net',
  ],
};
const METHOD_NAMES: Record<Language, Record<PaymentMethod, string>> = {
  'pt-BR': { pix: 'PIX', card: 'Cartão' },
  en: { pix: 'PIX', card: 'Card' },
};

/** "2027-01-08 19:30", which spreadsheets read as a date in every locale. */
function formatLocalTime(instant: string, timeZone: string): string {
  return shiftToTimeZone(new Date(instant), timeZone).toISOString().slice(0, 16).replace('T', ' ');
}

export async function exportSales(
  context: AppContext,
  user: SessionUser,
  { period, timeZone, condition }: SalesScope,
): Promise<Response> {
  await enforceRateLimit(context, EXPORT_RATE_LIMIT, user.id);
  const salesOrders = await loadSalesOrders(context.db, condition, LIMITS.salesExportOrders + 1);
  if (salesOrders.length > LIMITS.salesExportOrders)
    throw new ApiError('export_too_large', `The period has more than ${LIMITS.salesExportOrders} orders`);

  const rows = salesOrders.reverse().map((order) => [
    formatLocalTime(order.createdAt, timeZone),
    // The prefix keeps a code such as 007 or MAR10 from being read as a number or a date.
    `#${order.code}`,
    METHOD_NAMES[user.language][order.paymentMethod],
    order.couponCode && `#${order.couponCode}`,
    ...SALES_FIGURES.map((figure) => ({ cents: order[figure] })),
  ]);
  return createCsvResponse(`sales-${period.from}-${period.to}.csv`, [HEADERS[user.language], ...rows]);
}
