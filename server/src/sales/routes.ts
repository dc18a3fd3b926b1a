import { idParamsSchema } from '@freguesia/core/api/fields';
import { createPageSchema } from '@freguesia/core/api/pages';
import {
  periodSchema,
  salesOrderSchema,
  salesOrdersQuerySchema,
  salesReportSchema,
} from '@freguesia/core/api/sales';
import { defineRoute, type Route } from '../http/route';
import { CSV_MEDIA_TYPE } from '../spreadsheets/write-csv';
import { exportSales } from './export-sales';
import { listSalesOrders } from './list-sales-orders';
import { requireSalesScope } from './order-figures';
import { readSalesReport } from './read-sales-report';

export const salesRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/businesses/:id/sales',
    summary: "Total a period's sales by method and by day, in the city's time zone",
    access: 'user',
    params: idParamsSchema,
    query: periodSchema,
    response: salesReportSchema,
    handle: async ({ context: { db }, user, params, query }) =>
      readSalesReport(db, await requireSalesScope(db, user.id, params.id, query)),
  }),
  defineRoute({
    method: 'get',
    path: '/businesses/:id/sales/orders',
    summary: 'List the orders behind a figure of the sales report',
    access: 'user',
    params: idParamsSchema,
    query: salesOrdersQuerySchema,
    response: createPageSchema(salesOrderSchema),
    handle: async ({ context: { db }, user, params, query }) =>
      listSalesOrders(db, await requireSalesScope(db, user.id, params.id, query), query),
  }),
  defineRoute({
    method: 'get',
    path: '/businesses/:id/sales/export',
    summary: "Download a period's orders and their figures",
    access: 'user',
    params: idParamsSchema,
    query: periodSchema,
    responseMediaType: CSV_MEDIA_TYPE,
    handle: async ({ context, user, params, query }) =>
      exportSales(context, user, await requireSalesScope(context.db, user.id, params.id, query)),
  }),
];
