import { hash, randomBytes } from 'node:crypto';
import { and, eq, gt, isNull, lt, ne, sql } from 'drizzle-orm';
import { DAY_MS } from '@freguesia/core/durations';
import type { Language } from '@freguesia/core/languages';
import type { AppContext } from '../context';
import { defineBatchLoader } from '../database/batch-loader';
import type { Executor } from '../database/connection';
import { isInArrayParameter, prepareQuery } from '../database/queries';
import { oneTimeCodes, sessions, users } from './tables';

const SESSION_LIFETIME_MS = 90 * DAY_MS;

/** The caller of an authenticated route. */
export interface SessionUser {
  id: string;
  sessionId: string;
  isOperator: boolean;
  language: Language;
}

const sessionUsersQuery = prepareQuery((executor) =>
  executor
    .select({
      tokenHash: sessions.tokenHash,
      user: { id: users.id, sessionId: sessions.id, isOperator: users.isOperator, language: users.language },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        isInArrayParameter(sessions.tokenHash, 'tokenHashes'),
        gt(sessions.expiresAt, sql.placeholder('now')),
        isNull(users.suspendedAt),
        isNull(users.deletionRequestedAt),
      ),
    )
    .prepare('find_session_users'),
);

const loadSession = defineBatchLoader(
  ({ db, clock }, tokenHashes) => sessionUsersQuery(db).execute({ tokenHashes, now: clock.now() }),
  (session) => session.tokenHash,
);

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(executor: Executor, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(now.getTime() + SESSION_LIFETIME_MS);
  await executor.insert(sessions).values({ tokenHash: hashToken(token), userId, expiresAt, createdAt: now });
  return token;
}

export async function findSessionUser(context: AppContext, token: string): Promise<SessionUser | null> {
  return (await loadSession(context, hashToken(token)))?.user ?? null;
}

/** Restarts the session's lifetime, at most once a day, so that a device in use stays signed in. */
export async function extendSession({ db, clock }: AppContext, sessionId: string): Promise<void> {
  const expiresAtMs = clock.now().getTime() + SESSION_LIFETIME_MS;
  await db
    .update(sessions)
    .set({ expiresAt: new Date(expiresAtMs) })
    .where(and(eq(sessions.id, sessionId), lt(sessions.expiresAt, new Date(expiresAtMs - DAY_MS))));
}

export async function revokeSession(executor: Executor, sessionId: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.id, sessionId));
}

/** Deletes the user's unused codes, and every session except `keptSessionId`. */
export async function revokeCredentials(
  executor: Executor,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  await executor.delete(oneTimeCodes).where(eq(oneTimeCodes.userId, userId));
  await executor
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), keptSessionId ? ne(sessions.id, keptSessionId) : undefined));
}
