import { eq } from 'drizzle-orm';
import { idParamsSchema, idSchema } from '@freguesia/core/api/fields';
import { createPageSchema } from '@freguesia/core/api/pages';
import { invitationInputSchema, invitationSchema, memberSchema } from '@freguesia/core/api/staff';
import { userSchema } from '@freguesia/core/api/users';
import { getUser } from '../accounts/find-user';
import { requirePermission } from '../businesses/access';
import { defineRoute, type Route } from '../http/route';
import { acceptInvitation, declineInvitation } from './answer-invitation';
import { isAddressedTo, listInvitations } from './list-invitations';
import { listMembers, removeStaffMember } from './members';
import { revokeInvitation, sendInvitation } from './send-invitation';
import { staffInvitations } from './tables';

export const staffRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/businesses/:id/staff',
    summary: 'List the owner and the staff',
    access: 'user',
    params: idParamsSchema,
    response: createPageSchema(memberSchema),
    async handle({ context, user, params }) {
      await requirePermission(context.db, user.id, params.id, 'manage_staff');
      return { items: await listMembers(context.db, params.id), nextCursor: null };
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/businesses/:id/staff/:userId',
    summary: "Remove a staff member, or leave the staff by giving one's own id",
    access: 'user',
    params: idParamsSchema.extend({ userId: idSchema }),
    handle: ({ context, user, params }) => removeStaffMember(context.db, user.id, params.id, params.userId),
  }),
  defineRoute({
    method: 'get',
    path: '/businesses/:id/invitations',
    summary: 'List the unanswered staff invitations',
    access: 'user',
    params: idParamsSchema,
    response: createPageSchema(invitationSchema),
    async handle({ context, user, params }) {
      await requirePermission(context.db, user.id, params.id, 'manage_staff');
      return {
        items: await listInvitations(context, eq(staffInvitations.businessId, params.id)),
        nextCursor: null,
      };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/businesses/:id/invitations',
    summary: 'Invite whoever verifies a phone or e-mail to the staff',
    access: 'user',
    params: idParamsSchema,
    body: invitationInputSchema,
    response: invitationSchema,
    async handle({ context, user, params, body }) {
      await requirePermission(context.db, user.id, params.id, 'manage_staff');
      return sendInvitation(context, params.id, body);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/businesses/:id/invitations/:invitationId',
    summary: 'Revoke a staff invitation',
    access: 'user',
    params: idParamsSchema.extend({ invitationId: idSchema }),
    async handle({ context, user, params }) {
      await requirePermission(context.db, user.id, params.id, 'manage_staff');
      await revokeInvitation(context.db, params.id, params.invitationId);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/me/invitations',
    summary: "List the staff invitations to the account's verified phone and e-mail",
    access: 'user',
    response: createPageSchema(invitationSchema),
    async handle({ context, user }) {
      const isOwnInvitation = isAddressedTo(await getUser(context.db, user.id));
      return { items: await listInvitations(context, isOwnInvitation), nextCursor: null };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/me/invitations/:id/accept',
    summary: 'Accept a staff invitation',
    access: 'user',
    params: idParamsSchema,
    response: userSchema,
    handle: ({ context, user, params }) => acceptInvitation(context, user, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/invitations/:id',
    summary: 'Decline a staff invitation',
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, user, params }) => declineInvitation(context, user, params.id),
  }),
];
