import { registrationSchema, sessionSchema, userSchema } from '@freguesia/core/api/users';
import { defineRoute, type Route } from '../http/route';
import { readUser } from './read-user';
import { registerUser } from './register';

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/register',
    summary: 'Create an account with an e-mail and a password',
    access: 'public',
    body: registrationSchema,
    response: sessionSchema,
    handle: ({ context, body }) => registerUser(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Read the signed-in user',
    access: 'user',
    response: userSchema,
    handle: ({ context, user }) => readUser(context.db, user.id),
  }),
];
