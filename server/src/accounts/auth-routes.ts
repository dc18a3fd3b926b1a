import type { Context } from 'hono';
import {
  passwordResetRequestSchema,
  passwordResetSchema,
  phoneCodeRequestSchema,
  phoneSignInSchema,
} from '@freguesia/core/api/accounts';
import { credentialsSchema, registrationSchema, sessionSchema } from '@freguesia/core/api/users';
import type { AppContext } from '../context';
import { getClientAddress } from '../http/client-address';
import { enforceRateLimit } from '../http/rate-limit';
import { defineRoute, type Route } from '../http/route';
import { signInWithPassword } from './login';
import { requestSignInCode, signInWithPhone } from './phone-sign-in';
import { AUTH_REQUESTS_PER_ADDRESS } from './rate-limits';
import { registerUser } from './register';
import { requestPasswordReset, resetPassword } from './reset-password';
import { revokeSession } from './sessions';

/** Wraps `useCase` as a handler that first counts the request against the caller's IP address. */
function limitByAddress<Body, Reply>(
  useCase: (context: AppContext, body: Body, ipAddress: string) => Promise<Reply>,
): (request: { context: AppContext; body: Body; hono: Context }) => Promise<Reply> {
  return async ({ context, body, hono }) => {
    const ipAddress = getClientAddress(context, hono);
    await enforceRateLimit(context, AUTH_REQUESTS_PER_ADDRESS, ipAddress);
    return useCase(context, body, ipAddress);
  };
}

export const authRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/register',
    summary: 'Create an account with an e-mail and a password',
    access: 'public',
    body: registrationSchema,
    response: sessionSchema,
    handle: limitByAddress(registerUser),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with an e-mail and a password',
    access: 'public',
    body: credentialsSchema,
    response: sessionSchema,
    handle: limitByAddress(signInWithPassword),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/phone/request',
    summary: 'Send a sign-in code by SMS',
    access: 'public',
    body: phoneCodeRequestSchema,
    handle: limitByAddress(requestSignInCode),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/phone/verify',
    summary: 'Sign in, or create an account, with an SMS code',
    access: 'public',
    body: phoneSignInSchema,
    response: sessionSchema,
    handle: limitByAddress(signInWithPhone),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/password/request',
    summary: 'Mail a password reset code, if the address has an account',
    access: 'public',
    body: passwordResetRequestSchema,
    handle: limitByAddress((context, body: { email: string }) => requestPasswordReset(context, body.email)),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/password/reset',
    summary: 'Set a new password with a mailed code, and sign every other device out',
    access: 'public',
    body: passwordResetSchema,
    response: sessionSchema,
    handle: limitByAddress(resetPassword),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'Revoke the current session',
    access: 'user',
    handle: ({ context, user }) => revokeSession(context.db, user.sessionId),
  }),
];
