import {
  emailVerificationRequestSchema,
  passwordChangeSchema,
  phoneVerificationRequestSchema,
  verificationSchema,
} from '@freguesia/core/api/accounts';
import { userPatchSchema, userSchema } from '@freguesia/core/api/users';
import { defineRoute, type Route } from '../http/route';
import { changePassword } from './change-password';
import { requestIdentityCode } from './confirm-identity';
import { readUser } from './read-user';
import { extendSession } from './sessions';
import { updateProfile } from './update-profile';
import { requestVerificationCode, verifyContact } from './verify-contact';

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Read the signed-in user and extend the session',
    access: 'user',
    response: userSchema,
    async handle({ context, user }) {
      await extendSession(context, user.sessionId);
      return readUser(context.db, user.id);
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    summary: 'Update the profile; a new phone becomes unverified',
    access: 'user',
    body: userPatchSchema,
    response: userSchema,
    handle: ({ context, user, body }) => updateProfile(context, user, body),
  }),
  defineRoute({
    method: 'post',
    path: '/me/password',
    summary: 'Change the password and sign every other device out',
    access: 'user',
    body: passwordChangeSchema,
    handle: ({ context, user, body }) => changePassword(context, user, body),
  }),
  defineRoute({
    method: 'post',
    path: '/me/phone/request',
    summary: "Send a verification code to the account's phone, or to a new one",
    access: 'user',
    body: phoneVerificationRequestSchema,
    handle: ({ context, user, body }) => requestVerificationCode(context, user.id, 'phone', body),
  }),
  defineRoute({
    method: 'post',
    path: '/me/phone/verify',
    summary: 'Verify the phone that received the code',
    access: 'user',
    body: verificationSchema,
    response: userSchema,
    handle: ({ context, user, body }) => verifyContact(context, user, 'phone', body.code),
  }),
  defineRoute({
    method: 'post',
    path: '/me/email/request',
    summary: "Send a verification code to the account's e-mail, or to a new one",
    access: 'user',
    body: emailVerificationRequestSchema,
    handle: ({ context, user, body }) => requestVerificationCode(context, user.id, 'email', body),
  }),
  defineRoute({
    method: 'post',
    path: '/me/email/verify',
    summary: 'Verify the e-mail that received the code',
    access: 'user',
    body: verificationSchema,
    response: userSchema,
    handle: ({ context, user, body }) => verifyContact(context, user, 'email', body.code),
  }),
  defineRoute({
    method: 'post',
    path: '/me/identity/request',
    summary: 'Send the SMS code with which an account that has no password confirms a sensitive change',
    access: 'user',
    handle: ({ context, user }) => requestIdentityCode(context, user.id),
  }),
];
