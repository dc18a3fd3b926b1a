import { userInfo } from 'node:os';
import { eq } from 'drizzle-orm';
import { emailSchema } from '@freguesia/core/api/fields';
import { lockUser } from '../accounts/find-user';
import { users } from '../accounts/tables';
import { type Command, CommandError } from '../cli/command';
import { type Database, runTransaction } from '../database/connection';
import { recordAction } from './record-action';

function getProcessUserName(): string {
  try {
    return userInfo().username;
  } catch {
    // A container may run under a uid that has no passwd entry.
    return `uid ${process.getuid?.()}`;
  }
}

/** Under sudo the process belongs to a service account, so the person who invoked it is named too. */
function getSystemUserName(): string {
  const { SUDO_USER } = process.env;
  return SUDO_USER ? `${getProcessUserName()} (sudo: ${SUDO_USER})` : getProcessUserName();
}

/** The only writer of `users.isOperator`. Sessions read the role on every request, so it applies at once. */
export async function changeOperatorRole(
  db: Database,
  verb: 'grant' | 'revoke',
  typedEmail: string,
): Promise<void> {
  const email = emailSchema.safeParse(typedEmail).data;
  if (!email) throw new CommandError(`"${typedEmail}" is not an e-mail address.`);
  const isOperator = verb === 'grant';

  await runTransaction(db, async (tx) => {
    const user = await lockUser(tx, eq(users.email, email));
    if (!user || user.deletionRequestedAt) throw new CommandError(`No account has the address ${email}.`);
    if (isOperator && !user.isEmailVerified)
      throw new CommandError(`${email} is not verified. Its owner can verify it in the app, under Profile.`);
    if (isOperator && user.suspendedAt) throw new CommandError(`The account of ${email} is suspended.`);
    if (user.isOperator === isOperator) return;

    await tx.update(users).set({ isOperator }).where(eq(users.id, user.id));
    await recordAction(tx, null, new Date(), {
      type: `${verb}_operator`,
      reason: `npm run operator -- ${verb}`,
      accountId: user.id,
      systemUserName: getSystemUserName(),
    });
  });
}

export const grantCommand: Command = {
  name: 'grant',
  parameterNames: ['EMAIL'],
  summary: 'Make the account with this verified address an operator',
  async run(db, [email = '']) {
    await changeOperatorRole(db, 'grant', email);
    console.log(`${email} is an operator.`);
    return 0;
  },
};

export const revokeCommand: Command = {
  name: 'revoke',
  parameterNames: ['EMAIL'],
  summary: 'Take the operator role from an account',
  async run(db, [email = '']) {
    await changeOperatorRole(db, 'revoke', email);
    console.log(`${email} is not an operator.`);
    return 0;
  },
};
