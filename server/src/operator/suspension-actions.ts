import { eq } from 'drizzle-orm';
import { lockUser } from '../accounts/find-user';
import { revokeCredentials } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { businesses } from '../businesses/tables';
import { ApiError, requireFound } from '../http/errors';
import type { LocalizedTexts } from '../notifications/insert-notifications';
import { notifyUser } from '../notifications/notify-user';
import type { ActionRequest, ActionResult } from './record-action';

type SuspensionVerb = 'suspend' | 'restore';

function buildOwnerTexts(verb: SuspensionVerb, name: string): LocalizedTexts {
  if (verb === 'restore') {
    return {
      'pt-BR': { title: 'Sua loja foi reativada', body: `Os clientes já podem pedir em ${name} de novo.` },
      en: { title: 'Your business was restored', body: `Customers can order from ${name} again.` },
    };
  }
  return {
    'pt-BR': {
      title: 'Sua loja foi suspensa',
      body: `${name} não aparece mais para os clientes. Fale com o suporte.`,
    },
    en: {
      title: 'Your business was suspended',
      body: `Customers can no longer see ${name}. Please contact support.`,
    },
  };
}

/** A suspended business is unlisted and left out of batches. Its members can still finish its orders. */
export async function changeBusinessSuspension(
  verb: SuspensionVerb,
  { context, tx, id, body }: ActionRequest,
): Promise<ActionResult> {
  const [row] = await tx.select().from(businesses).where(eq(businesses.id, id)).for('no key update');
  const business = requireFound(row, 'Business');
  const isSuspending = verb === 'suspend';
  if (isSuspending === (business.suspendedAt !== null)) return null;

  await tx
    .update(businesses)
    .set({ suspendedAt: isSuspending ? context.clock.now() : null })
    .where(eq(businesses.id, id));
  await notifyUser(context, tx, {
    userId: business.ownerId,
    businessId: id,
    texts: buildOwnerTexts(verb, business.name),
  });
  return { type: `${verb}_business`, reason: body.reason, businessId: id };
}

/** A suspended account is signed out everywhere and cannot sign in. */
export async function changeAccountSuspension(
  verb: SuspensionVerb,
  { context, tx, id, body }: ActionRequest,
): Promise<ActionResult> {
  const user = requireFound(await lockUser(tx, eq(users.id, id)), 'Account');
  const isSuspending = verb === 'suspend';
  if (isSuspending === (user.suspendedAt !== null)) return null;
  // Otherwise operators could lock themselves, or each other, out of the console.
  if (isSuspending && user.isOperator)
    throw new ApiError('forbidden', 'Revoke the operator role before suspending the account');

  await tx
    .update(users)
    .set({ suspendedAt: isSuspending ? context.clock.now() : null })
    .where(eq(users.id, id));
  if (isSuspending) await revokeCredentials(tx, id);
  return { type: `${verb}_account`, reason: body.reason, accountId: id };
}
