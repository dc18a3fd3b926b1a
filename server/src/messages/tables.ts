import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, isOneOf } from '../database/columns';

const CHANNELS = ['sms', 'mail'] as const;
const PURPOSES = ['backstop', 'notice', 'reminder'] as const;

/** The queue of SMS and mail. A row is deleted once it is sent. */
export const outgoingMessages = pgTable(
  'outgoing_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    channel: text({ enum: CHANNELS }).notNull(),
    /** Selects the daily SMS quota. */
    purpose: text({ enum: PURPOSES }).notNull(),
    recipient: text().notNull(),
    subject: text().notNull(),
    text: text().notNull(),
    failureCount: integer().notNull().default(0),
    sendAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('outgoing_messages_due').on(table.sendAt),
    check('outgoing_messages_channel', isOneOf(table.channel, CHANNELS)),
    check('outgoing_messages_purpose', isOneOf(table.purpose, PURPOSES)),
  ],
);
export type OutgoingMessageRow = typeof outgoingMessages.$inferSelect;
