import { userSchema } from '@freguesia/core/api/users';
import { HOUR_MS } from '@freguesia/core/durations';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit';
import { defineRoute, type Route } from '../http/route';
import { deleteAccount } from './delete-account';
import { dataExportSchema, exportUserData } from './export-data';

const EXPORTS_PER_USER: RateLimit = { name: 'data-export', maxCount: 20, windowMs: HOUR_MS };

export const privacyRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me/export',
    summary: "Download all of the user's data",
    access: 'user',
    response: dataExportSchema,
    async handle({ context, user }) {
      await enforceRateLimit(context, EXPORTS_PER_USER, user.id);
      return exportUserData(context, user);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    summary: "Sign out everywhere, close the user's businesses, and erase their data within 30 days",
    access: 'user',
    response: userSchema,
    handle: ({ context, user }) => deleteAccount(context, user.id),
  }),
];
