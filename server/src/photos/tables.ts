import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { bytea, instant } from '../database/columns';

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    full: bytea().notNull(),
    thumbnail: bytea().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('photos_owner').on(table.ownerId)],
);
