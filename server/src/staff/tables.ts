import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { businesses } from '../businesses/tables';
import { instant } from '../database/columns';

/** Addressed to a phone or e-mail, not to an account. Accepting or declining deletes the row. */
export const staffInvitations = pgTable(
  'staff_invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    phone: text(),
    email: text(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index('staff_invitations_business').on(table.businessId),
    uniqueIndex('staff_invitations_phone').on(table.phone, table.businessId),
    uniqueIndex('staff_invitations_email').on(table.email, table.businessId),
    check('staff_invitations_one_contact', sql`num_nonnulls(${table.phone}, ${table.email}) = 1`),
  ],
);
