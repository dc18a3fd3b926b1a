import { and, eq } from 'drizzle-orm';
import type { Item } from '@freguesia/core/api/catalog';
import type { Permission } from '@freguesia/core/permissions';
import { requirePermission } from '../businesses/access';
import type { Transaction } from '../database/connection';
import { requireFound } from '../http/errors';
import { beginCatalogChange } from './catalog-version';
import { itemJson } from './item-json';
import { items, sections } from './tables';

/** Checks `permission`, then locks the business's catalog and invalidates its cached copies. */
export async function lockCatalog(
  tx: Transaction,
  userId: string,
  businessId: string,
  permission: Permission,
): Promise<void> {
  await requirePermission(tx, userId, businessId, permission);
  await beginCatalogChange(tx, businessId);
}

/** Locks the catalog that holds the item, and returns the item as read under that lock. */
export async function lockItem(
  tx: Transaction,
  userId: string,
  itemId: string,
  permission: Permission,
): Promise<Item> {
  const [parent] = await tx.select({ businessId: items.businessId }).from(items).where(eq(items.id, itemId));
  await lockCatalog(tx, userId, requireFound(parent, 'Item').businessId, permission);
  const [row] = await tx.select({ item: itemJson }).from(items).where(eq(items.id, itemId));
  return requireFound(row, 'Item').item;
}

export async function requireSectionOfBusiness(
  tx: Transaction,
  businessId: string,
  sectionId: string,
): Promise<void> {
  const [section] = await tx
    .select({ id: sections.id })
    .from(sections)
    .where(and(eq(sections.businessId, businessId), eq(sections.id, sectionId)));
  requireFound(section, 'Section');
}
