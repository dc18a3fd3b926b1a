import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { LANGUAGES } from '@freguesia/core/languages';
import { instant, isOneOf } from '../database/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    phone: text().notNull(),
    isPhoneVerified: boolean().notNull().default(false),
    email: text(),
    isEmailVerified: boolean().notNull().default(false),
    passwordHash: text(),
    isOperator: boolean().notNull().default(false),
    cityId: text(),
    language: text({ enum: LANGUAGES }).notNull().default('pt-BR'),
    notificationsEnabled: boolean().notNull().default(true),
    suspendedAt: instant(),
    deletionRequestedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('users_email').on(table.email),
    uniqueIndex('users_verified_phone')
      .on(table.phone)
      .where(sql`${table.isPhoneVerified}`),
    index('users_phone').on(table.phone),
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
