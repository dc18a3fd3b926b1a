import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { CATEGORIES } from '@freguesia/core/categories';
import type { Hours } from '@freguesia/core/hours';
import { FULFILMENT_MODES } from '@freguesia/core/order-states';
import { MEMBER_ROLES } from '@freguesia/core/permissions';
import type { DeliveryBand } from '@freguesia/core/pricing';
import { users } from '../accounts/tables';
import { addresses } from '../addresses/tables';
import { instant, isOneOf } from '../database/columns';
import { photos } from '../photos/tables';

export const businesses = pgTable(
  'businesses',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    category: text({ enum: CATEGORIES }).notNull(),
    description: text().notNull().default(''),
    phone: text().notNull(),
    logoPhotoId: uuid().references(() => photos.id),
    coverPhotoId: uuid().references(() => photos.id),
    addressId: uuid()
      .notNull()
      .references(() => addresses.id),
    cityId: text().notNull(),
    timeZone: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    hours: jsonb().$type<Hours>().notNull(),
    isOpenManual: boolean().notNull().default(true),
    reopenAt: instant(),
    isAutoPaused: boolean().notNull().default(false),
    consecutiveTimeoutCount: integer().notNull().default(0),
    modes: text({ enum: FULFILMENT_MODES }).array().notNull(),
    deliveryFeeCents: integer().notNull().default(0),
    deliveryRadiusKm: doublePrecision().notNull().default(5),
    deliveryBands: jsonb().$type<DeliveryBand[]>().notNull().default([]),
    freeDeliveryAboveCents: integer(),
    minOrderCents: integer().notNull().default(0),
    prepMinutes: integer().notNull().default(30),
    acceptsScheduled: boolean().notNull().default(false),
    slotCapacity: integer(),
    legalName: text(),
    taxId: text(),
    contactEmail: text(),
    /** The average is derived from two integers, so concurrent reviews cannot make it drift. */
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    /** Incremented with every change to sections, items, options or stock. Keys the catalog cache. */
    catalogVersion: integer().notNull().default(0),
    /** Set by the operator. */
    suspendedAt: instant(),
    /** Set when the owner deletes their account. */
    closedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('businesses_city').on(table.cityId),
    index('businesses_time').on(table.createdAt, table.id),
    index('businesses_owner').on(table.ownerId),
    index('businesses_address').on(table.addressId),
    index('businesses_logo_photo').on(table.logoPhotoId),
    index('businesses_cover_photo').on(table.coverPhotoId),
    check('businesses_category', isOneOf(table.category, CATEGORIES)),
    check(
      'businesses_modes',
      sql`cardinality(${table.modes}) > 0 and ${table.modes} <@ array['pickup', 'delivery']`,
    ),
    check(
      'businesses_amounts',
      sql`least(${table.deliveryFeeCents}, ${table.minOrderCents}, ${table.freeDeliveryAboveCents}) >= 0`,
    ),
    check(
      'businesses_rating',
      sql`${table.ratingSum} between ${table.ratingCount} and 5 * ${table.ratingCount}`,
    ),
  ],
);
export type BusinessRow = typeof businesses.$inferSelect;

/** The owner has a row here too, so that one lookup answers who may do what. */
export const businessMembers = pgTable(
  'business_members',
  {
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: text({ enum: MEMBER_ROLES }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.businessId, table.userId] }),
    index('business_members_user').on(table.userId),
    check('business_members_role', isOneOf(table.role, MEMBER_ROLES)),
  ],
);
