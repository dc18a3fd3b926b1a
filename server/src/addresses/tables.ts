import { type SQL, sql } from 'drizzle-orm';
import { type AnyPgColumn, check, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../database/columns';

/** The expression of the `addresses_business_street` index: `street` without accents or apostrophes. */
export function unaccentStreet(street: AnyPgColumn): SQL {
  return sql`translate(${street}, 'áàâãéêíóôõúüçÁÀÂÃÉÊÍÓÔÕÚÜÇ''’', 'aaaaeeiooouucaaaaeeiooouuc')`;
}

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
    // Partial, so that the planner cannot prefer it to the trigram index for `user_id is null`.
    index('addresses_user')
      .on(table.userId)
      .where(sql`${table.userId} is not null`),
    index('addresses_business_street')
      .using('gin', sql`${unaccentStreet(table.street)} gin_trgm_ops`)
      .with({ fastupdate: 'off' })
      .where(sql`${table.userId} is null`),
    check('addresses_coordinates', sql`abs(${table.lat}) <= 90 and abs(${table.lng}) <= 180`),
  ],
);
