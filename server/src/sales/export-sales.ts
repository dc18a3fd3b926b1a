import { SALES_FIGURES, type SalesOrder } from '@freguesia/core/api/sales';
import { MINUTE_MS } from '@freguesia/core/durations';
import { shiftToTimeZone } from '@freguesia/core/hours';
import type { Language } from '@freguesia/core/languages';
import { LIMITS } from '@freguesia/core/limits';
import type { PaymentMethod } from '@freguesia/core/order-states';
import type { SessionUser } from '../accounts/sessions';
import type { AppContext } from '../context';
import { ApiError } from '../http/errors';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit';
import { orders } from '../orders/tables';
import { createCsvResponse, formatCsvRows, type OutputCell } from '../spreadsheets/write-csv';
import { listSalesOrders } from './list-sales-orders';
import type { SalesScope } from './order-figures';

const EXPORT_RATE_LIMIT: RateLimit = { name: 'sales-export', maxCount: 20, windowMs: MINUTE_MS };
/** Formatting a page at a time lets other requests run during a large export. */
const EXPORT_PAGE_SIZE = 1000;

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

function buildRow(order: SalesOrder, language: Language, timeZone: string): OutputCell[] {
  return [
    formatLocalTime(order.createdAt, timeZone),
    // The prefix keeps a code such as 007 or MAR10 from being read as a number or a date.
    `#${order.code}`,
    METHOD_NAMES[language][order.paymentMethod],
    order.couponCode && `#${order.couponCode}`,
    ...SALES_FIGURES.map((figure) => ({ cents: order[figure] })),
  ];
}

/** One row for each order, newest first. */
export async function exportSales(
  context: AppContext,
  user: SessionUser,
  scope: SalesScope,
): Promise<Response> {
  await enforceRateLimit(context, EXPORT_RATE_LIMIT, user.id);
  if ((await context.db.$count(orders, scope.condition)) > LIMITS.salesExportOrders)
    throw new ApiError('export_too_large', `The period has more than ${LIMITS.salesExportOrders} orders`);

  let content = formatCsvRows([HEADERS[user.language]]);
  let cursor: string | undefined;
  do {
    const page = await listSalesOrders(context.db, scope, {
      figure: 'salesCents',
      cursor,
      limit: EXPORT_PAGE_SIZE,
    });
    content += formatCsvRows(page.items.map((order) => buildRow(order, user.language, scope.timeZone)));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return createCsvResponse(`sales-${scope.period.from}-${scope.period.to}.csv`, content);
}
