import { z } from 'zod';
import { LIMITS } from '../limits';
import { ORDER_STATUSES, PAYMENT_METHODS } from '../order-states';
import { countPeriodDays } from '../periods';
import { describeRule, idSchema, instantSchema } from './fields';
import { pageQuerySchema } from './pages';

/** The first figure less the five after it equals the last. */
const salesFiguresSchema = z.object({
  /** What customers paid, plus coupon discounts. */
  salesCents: z.number(),
  discountCents: z.number(),
  refundCents: z.number(),
  reversalCents: z.number(),
  commissionCents: z.number(),
  inProgressCents: z.number(),
  netCents: z.number(),
});
export type SalesFigures = z.output<typeof salesFiguresSchema>;
export type SalesFigure = keyof SalesFigures;
export const SALES_FIGURES = salesFiguresSchema.keyof().options;

export const salesTotalsSchema = salesFiguresSchema.extend({ orderCount: z.number() });
export type SalesTotals = z.output<typeof salesTotalsSchema>;

const dateSchema = z.iso
  .date()
  .refine((text) => text.startsWith('2'), describeRule('year', 'Expected a year from 2000 to 2999'));

export const periodSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(
    (period) => countPeriodDays(period) >= 1 && countPeriodDays(period) <= LIMITS.salesPeriodDays,
    describeRule('period', `Expected a period of 1 to ${LIMITS.salesPeriodDays} days`, ['to']),
  );

export const salesReportSchema = z.object({
  totals: salesTotalsSchema,
  methods: z.array(salesTotalsSchema.extend({ method: z.enum(PAYMENT_METHODS) })),
  /** Every day of the period, in order. */
  days: z.array(z.object({ date: z.string(), orderCount: z.number(), salesCents: z.number() })),
  bestSellers: z.array(
    z.object({ itemId: z.string(), name: z.string(), qty: z.number(), salesCents: z.number() }),
  ),
});
export type SalesReport = z.output<typeof salesReportSchema>;

export const salesOrdersQuerySchema = periodSchema.safeExtend({
  ...pageQuerySchema.shape,
  /** Keeps the orders that add to this figure. */
  figure: z.enum(SALES_FIGURES).default('salesCents'),
  method: z.enum(PAYMENT_METHODS).optional(),
  itemId: idSchema.optional(),
});
export type SalesOrdersQuery = z.output<typeof salesOrdersQuerySchema>;

export const salesOrderSchema = salesFiguresSchema.extend({
  id: z.string(),
  code: z.string(),
  status: z.enum(ORDER_STATUSES),
  paymentMethod: z.enum(PAYMENT_METHODS),
  couponCode: z.string().nullable(),
  createdAt: instantSchema,
});
export type SalesOrder = z.output<typeof salesOrderSchema>;
