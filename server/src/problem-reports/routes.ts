import { idParamsSchema } from '@freguesia/core/api/fields';
import { createPageSchema } from '@freguesia/core/api/pages';
import { problemReportInputSchema, problemReportSchema } from '@freguesia/core/api/problem-reports';
import { defineRoute, type Route } from '../http/route';
import { listOwnProblemReports } from './list-problem-reports';
import { reportProblem } from './report-problem';

export const problemReportRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/orders/:id/problem-reports',
    summary: 'Report a problem with an order to the operator',
    access: 'user',
    params: idParamsSchema,
    body: problemReportInputSchema,
    response: problemReportSchema,
    handle: ({ context, user, params, body }) => reportProblem(context, user.id, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/orders/:id/problem-reports',
    summary: "List the customer's reports on an order, with their answers",
    access: 'user',
    params: idParamsSchema,
    response: createPageSchema(problemReportSchema),
    handle: ({ context, user, params }) => listOwnProblemReports(context.db, user.id, params.id),
  }),
];
