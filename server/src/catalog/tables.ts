import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  foreignKey,
  index,
  integer,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { GROUP_PRICINGS } from '@freguesia/core/pricing';
import { businesses } from '../businesses/tables';
import { isOneOf } from '../database/columns';
import { photos } from '../photos/tables';

export const sections = pgTable(
  'sections',
  {
    id: uuid().primaryKey().defaultRandom(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    name: text().notNull(),
    position: integer().notNull(),
  },
  (table) => [unique('sections_business').on(table.businessId, table.id)],
);

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const items = pgTable(
  'items',
  {
    id: uuid().primaryKey().defaultRandom(),
    businessId: uuid().notNull(),
    sectionId: uuid().notNull(),
    name: text().notNull(),
    /** `normalizeSearchText(name)`. */
    searchName: text().notNull(),
    /** The words of the item's name and of its section's name. A trigger writes it. */
    searchVector: tsvector(),
    description: text().notNull().default(''),
    priceCents: integer().notNull(),
    code: text(),
    photoId: uuid().references(() => photos.id),
    /** The merchant's switch. An item with a `stock` of 0 is sold out whatever this says. */
    available: boolean().notNull().default(true),
    stock: integer(),
    position: integer().notNull(),
  },
  (table) => [
    foreignKey({
      name: 'items_section_of_same_business',
      columns: [table.businessId, table.sectionId],
      foreignColumns: [sections.businessId, sections.id],
    }).onDelete('cascade'),
    index('items_business').on(table.businessId, table.sectionId),
    // Every search scans the whole pending list, so it is kept at its minimum size.
    index('items_search').using('gin', table.searchVector).with({ gin_pending_list_limit: 64 }),
    index('items_photo')
      .on(table.photoId)
      .where(sql`${table.photoId} is not null`),
    uniqueIndex('items_code')
      .on(table.businessId, table.code)
      .where(sql`${table.code} is not null`),
    check('items_price', sql`${table.priceCents} >= 0`),
    check('items_stock', sql`${table.stock} >= 0`),
  ],
);
export type ItemRow = Omit<typeof items.$inferSelect, 'searchVector'>;

export const optionGroups = pgTable(
  'option_groups',
  {
    id: uuid().primaryKey().defaultRandom(),
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    min: integer().notNull(),
    max: integer().notNull(),
    pricing: text({ enum: GROUP_PRICINGS }).notNull().default('sum'),
    position: integer().notNull(),
  },
  (table) => [
    index('option_groups_item').on(table.itemId),
    check('option_groups_range', sql`${table.min} between 0 and ${table.max} and ${table.max} >= 1`),
    check('option_groups_pricing', isOneOf(table.pricing, GROUP_PRICINGS)),
  ],
);

export const optionChoices = pgTable(
  'option_choices',
  {
    id: uuid().primaryKey().defaultRandom(),
    groupId: uuid()
      .notNull()
      .references(() => optionGroups.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    extraCents: integer().notNull(),
    available: boolean().notNull().default(true),
    position: integer().notNull(),
  },
  (table) => [
    index('option_choices_group').on(table.groupId),
    check('option_choices_extra', sql`${table.extraCents} >= 0`),
  ],
);
