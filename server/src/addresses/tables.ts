import { sql } from 'drizzle-orm';
import { check, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../database/columns';

export const addresses = pgTable(
  'addresses',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null for a business's public address. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    label: text().notNull(),
    street: text().notNull(),
    number: text().notNull(),
    complement: text(),
    district: text().notNull(),
    cityId: text().notNull(),
    postalCode: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    reference: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('addresses_user').on(table.userId),
    check('addresses_coordinates', sql`abs(${table.lat}) <= 90 and abs(${table.lng}) <= 180`),
  ],
);
