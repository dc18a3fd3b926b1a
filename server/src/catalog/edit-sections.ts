import { count, eq, max, sql } from 'drizzle-orm';
import type { Section } from '@freguesia/core/api/catalog';
import { LIMITS } from '@freguesia/core/limits';
import { type Database, runTransaction, type Transaction } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { ApiError, requireFound } from '../http/errors';
import { lockCatalog } from './catalog-access';
import { sections } from './tables';

async function lockSection(tx: Transaction, userId: string, sectionId: string): Promise<void> {
  const [section] = await tx.select().from(sections).where(eq(sections.id, sectionId));
  await lockCatalog(tx, userId, requireFound(section, 'Section').businessId, 'edit_catalog');
}

export function createSection(
  db: Database,
  userId: string,
  businessId: string,
  name: string,
): Promise<Section> {
  return runTransaction(db, async (tx) => {
    await lockCatalog(tx, userId, businessId, 'edit_catalog');
    const { sectionCount, lastPosition } = getOnlyRow(
      await tx
        .select({ sectionCount: count(), lastPosition: max(sections.position) })
        .from(sections)
        .where(eq(sections.businessId, businessId)),
    );
    if (sectionCount >= LIMITS.sectionsPerBusiness)
      throw new ApiError('limit_reached', `A catalog holds at most ${LIMITS.sectionsPerBusiness} sections`);
    const position = (lastPosition ?? -1) + 1;
    return getOnlyRow(await tx.insert(sections).values({ businessId, name, position }).returning());
  });
}

export function renameSection(
  db: Database,
  userId: string,
  sectionId: string,
  name: string,
): Promise<Section> {
  return runTransaction(db, async (tx) => {
    await lockSection(tx, userId, sectionId);
    const [section] = await tx.update(sections).set({ name }).where(eq(sections.id, sectionId)).returning();
    return requireFound(section, 'Section');
  });
}

/** Deletes the section's items too. Orders keep their own copies of names and prices. */
export function deleteSection(db: Database, userId: string, sectionId: string): Promise<void> {
  return runTransaction(db, async (tx) => {
    await lockSection(tx, userId, sectionId);
    await tx.delete(sections).where(eq(sections.id, sectionId));
  });
}

/** Sections missing from `sectionIds`, such as one just added on another device, follow the listed ones. */
export function reorderSections(
  db: Database,
  userId: string,
  businessId: string,
  sectionIds: readonly string[],
): Promise<void> {
  return runTransaction(db, async (tx) => {
    await lockCatalog(tx, userId, businessId, 'edit_catalog');
    const currentSections = await tx
      .select({ id: sections.id })
      .from(sections)
      .where(eq(sections.businessId, businessId))
      .orderBy(sections.position, sections.id);
    const currentIds = currentSections.map((section) => section.id);
    const orderedIds = [...new Set([...sectionIds, ...currentIds])];
    if (orderedIds.length > currentIds.length) throw new ApiError('not_found', 'Section not found');
    await tx
      .update(sections)
      .set({ position: sql`array_position(${sql.param(orderedIds)}::uuid[], ${sections.id}) - 1` })
      .where(eq(sections.businessId, businessId));
  });
}
