import { doublePrecision, index, integer, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';

/** One row per street, district and postal code, so a long street has several. */
export const streets = pgTable(
  'streets',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    cityId: text().notNull(),
    postalCode: text().notNull(),
    name: text().notNull(),
    district: text().notNull(),
    /** `name` after `normalizeStreetName`. */
    searchText: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [
    uniqueIndex('streets_identity').on(table.cityId, table.postalCode, table.name, table.district),
    index('streets_search').using('gin', table.cityId, table.searchText.op('gin_trgm_ops')),
  ],
);

export const streetNumbers = pgTable(
  'street_numbers',
  {
    streetId: integer()
      .notNull()
      .references(() => streets.id, { onDelete: 'cascade' }),
    /** 0 stands for the street's unnumbered addresses. */
    number: integer().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.streetId, table.number] }),
    index('street_numbers_position').on(table.lat, table.lng),
  ],
);
