import { eq } from 'drizzle-orm';
import type { Item } from '@freguesia/core/api/catalog';
import type { ItemInput, OptionGroupInput } from '@freguesia/core/api/catalog-inputs';
import type { Language } from '@freguesia/core/languages';
import { LIMITS } from '@freguesia/core/limits';
import { normalizeSearchText } from '@freguesia/core/search-text';
import type { SessionUser } from '../accounts/sessions';
import { type Database, runTransaction, type Transaction } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { ApiError } from '../http/errors';
import { requireOwnPhoto } from '../photos/require-own-photo';
import { lockCatalog, lockItem } from './catalog-access';
import { rethrowCodeConflict } from './item-code';
import { findEndPosition, vacatePosition } from './item-position';
import { loadItemsById } from './load-items';
import { saveOptionGroups } from './save-option-groups';
import { items } from './tables';

const COPY_SUFFIXES: Record<Language, string> = { 'pt-BR': ' (cópia)', en: ' (copy)' };

/** A new item's groups and choices always get new ids, also when they are copied from another item. */
function removeIds({ id, choices, ...group }: OptionGroupInput): OptionGroupInput {
  return { ...group, choices: choices.map(({ id, ...choice }) => choice) };
}

async function insertItem(
  tx: Transaction,
  businessId: string,
  position: number,
  { optionGroups = [], ...fields }: ItemInput,
): Promise<Item> {
  if ((await tx.$count(items, eq(items.businessId, businessId))) >= LIMITS.itemsPerBusiness)
    throw new ApiError('limit_reached', `A catalog holds at most ${LIMITS.itemsPerBusiness} items`);
  const { id } = getOnlyRow(
    await tx
      .insert(items)
      .values({ ...fields, businessId, position, searchName: normalizeSearchText(fields.name) })
      .returning({ id: items.id })
      .catch(rethrowCodeConflict),
  );
  await saveOptionGroups(tx, { id, businessId, optionGroups: [] }, optionGroups.map(removeIds));
  return getOnlyRow(await loadItemsById(tx, businessId, [id]));
}

export function createItem(
  db: Database,
  userId: string,
  businessId: string,
  input: ItemInput,
): Promise<Item> {
  return runTransaction(db, async (tx) => {
    await lockCatalog(tx, userId, businessId, 'edit_catalog');
    await requireOwnPhoto(tx, userId, input.photoId);
    const position =
      input.position === undefined
        ? await findEndPosition(tx, businessId, input.sectionId)
        : await vacatePosition(tx, businessId, input.sectionId, input.position);
    return insertItem(tx, businessId, position, input);
  });
}

/** Inserts a copy right after the item. The code and the units in stock belong to the original alone. */
export function duplicateItem(db: Database, user: SessionUser, itemId: string): Promise<Item> {
  return runTransaction(db, async (tx) => {
    const original = await lockItem(tx, user.id, itemId, 'edit_catalog');
    const { businessId, sectionId } = original;
    const position = await vacatePosition(tx, businessId, sectionId, original.position + 1);

    const copyName = original.name + COPY_SUFFIXES[user.language];
    return insertItem(tx, businessId, position, {
      sectionId,
      name: copyName.length <= LIMITS.nameLength ? copyName : original.name,
      description: original.description,
      priceCents: original.priceCents,
      photoId: original.photoId,
      stock: original.stock === null ? null : 0,
      optionGroups: original.optionGroups,
    });
  });
}
