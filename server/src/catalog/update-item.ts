import { eq } from 'drizzle-orm';
import type { Item } from '@freguesia/core/api/catalog';
import type { ItemPatch } from '@freguesia/core/api/catalog-inputs';
import { normalizeSearchText } from '@freguesia/core/search-text';
import { type Database, runTransaction, type Transaction } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { requireFound } from '../http/errors';
import { requireOwnPhoto } from '../photos/require-own-photo';
import { lockItem } from './catalog-access';
import { rethrowCodeConflict } from './item-code';
import { findEndPosition, vacatePosition } from './item-position';
import { loadItemsById } from './load-items';
import { saveOptionGroups } from './save-option-groups';
import { items, optionChoices, optionGroups } from './tables';

async function choosePosition(tx: Transaction, item: Item, patch: ItemPatch): Promise<number> {
  const { sectionId = item.sectionId, position } = patch;
  if (position !== undefined) return vacatePosition(tx, item.businessId, sectionId, position);
  return sectionId === item.sectionId ? item.position : findEndPosition(tx, item.businessId, sectionId);
}

/** Writes only the fields in `patch`. Staff may send `available` alone; any other field requires the owner. */
export function updateItem(db: Database, userId: string, itemId: string, patch: ItemPatch): Promise<Item> {
  const { optionGroups: groupInputs, ...fields } = patch;
  const isAvailabilityOnly = Object.keys(patch).every((name) => name === 'available');
  return runTransaction(db, async (tx) => {
    const item = await lockItem(tx, userId, itemId, isAvailabilityOnly ? 'set_availability' : 'edit_catalog');
    await requireOwnPhoto(tx, userId, fields.photoId);

    const { name = item.name } = fields;
    const position = await choosePosition(tx, item, patch);
    await tx
      .update(items)
      .set({ ...fields, position, searchName: normalizeSearchText(name) })
      .where(eq(items.id, itemId))
      .catch(rethrowCodeConflict);
    if (groupInputs) await saveOptionGroups(tx, item, groupInputs);
    return getOnlyRow(await loadItemsById(tx, item.businessId, [itemId]));
  });
}

/** Returns the item that the choice belongs to. */
export function setChoiceAvailability(
  db: Database,
  userId: string,
  choiceId: string,
  available: boolean,
): Promise<Item> {
  return runTransaction(db, async (tx) => {
    const [choice] = await tx
      .select({ itemId: optionGroups.itemId })
      .from(optionChoices)
      .innerJoin(optionGroups, eq(optionGroups.id, optionChoices.groupId))
      .where(eq(optionChoices.id, choiceId));
    const item = await lockItem(tx, userId, requireFound(choice, 'Choice').itemId, 'set_availability');
    await tx.update(optionChoices).set({ available }).where(eq(optionChoices.id, choiceId));
    return getOnlyRow(await loadItemsById(tx, item.businessId, [item.id]));
  });
}
