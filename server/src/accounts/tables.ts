import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { LANGUAGES } from '@freguesia/core/languages';
import { instant, isOneOf } from '../database/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    phone: text().notNull(),
    isPhoneVerified: boolean().notNull().default(false),
    /** A session alone set `phone`. A verified phone signs in, so verifying this one takes the password. */
    isPhoneChangeUnconfirmed: boolean().notNull().default(false),
    email: text(),
    isEmailVerified: boolean().notNull().default(false),
    passwordHash: text(),
    isOperator: boolean().notNull().default(false),
    cityId: text(),
    language: text({ enum: LANGUAGES }).notNull().default('pt-BR'),
    notificationsEnabled: boolean().notNull().default(true),
    suspendedAt: instant(),
    deletionRequestedAt: instant(),
    /** When the erasure job next runs for this account. Null once nothing is left to erase. */
    erasureDueAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    // Partial, so that changing an e-mail is not a key update and does not block foreign key checks.
    uniqueIndex('users_email')
      .on(table.email)
      .where(sql`${table.email} is not null`),
    uniqueIndex('users_verified_phone')
      .on(table.phone)
      .where(sql`${table.isPhoneVerified}`),
    index('users_phone').on(table.phone),
    index('users_time').on(table.createdAt, table.id),
    index('users_suspended')
      .on(table.createdAt, table.id)
      .where(sql`${table.suspendedAt} is not null`),
    index('users_erasure_due')
      .on(table.erasureDueAt)
      .where(sql`${table.erasureDueAt} is not null`),
    check('users_language', isOneOf(table.language, LANGUAGES)),
  ],
);
export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('sessions_token_hash'),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId), index('sessions_expiry').on(table.expiresAt)],
);

export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    /** A hash of the purpose and subject, so that a new code replaces the previous one. */
    key: text().primaryKey(),
    codeHash: text().notNull(),
    /** Null for a sign-in code sent to a number that has no account. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** The phone or e-mail that the code was sent to, and therefore proves. */
    recipient: text().notNull(),
    failureCount: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('one_time_codes_user').on(table.userId)],
);
export type OneTimeCodeRow = typeof oneTimeCodes.$inferSelect;

/** Sign-ins, which Marco Civil art. 15 requires keeping for six months, also after an account is erased. */
export const accessRecords = pgTable(
  'access_records',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    ipAddress: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('access_records_user').on(table.userId),
    index('access_records_time').on(table.createdAt),
  ],
);
