import { and, count, eq, inArray, notInArray, sql } from 'drizzle-orm';
import type { OptionGroup } from '@freguesia/core/api/catalog';
import type { OptionGroupInput } from '@freguesia/core/api/catalog-inputs';
import { LIMITS } from '@freguesia/core/limits';
import type { Transaction } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { ApiError } from '../http/errors';
import { mergeOptionGroups } from './merge-option-groups';
import { items, optionChoices, optionGroups } from './tables';

async function upsertGroups(tx: Transaction, groups: readonly OptionGroup[]): Promise<void> {
  await tx
    .insert(optionGroups)
    .values(groups.map((group, position) => ({ ...group, position })))
    .onConflictDoUpdate({
      target: optionGroups.id,
      set: {
        name: sql`excluded.name`,
        min: sql`excluded.min`,
        max: sql`excluded.max`,
        pricing: sql`excluded.pricing`,
        position: sql`excluded.position`,
      },
    });
  await tx
    .insert(optionChoices)
    .values(
      groups.flatMap((group) =>
        group.choices.map((choice, position) => ({ ...choice, groupId: group.id, position })),
      ),
    )
    .onConflictDoUpdate({
      target: optionChoices.id,
      set: {
        groupId: sql`excluded.group_id`,
        name: sql`excluded.name`,
        extraCents: sql`excluded.extra_cents`,
        available: sql`excluded.available`,
        position: sql`excluded.position`,
      },
    });
}

/** Bounds the size of the catalog's reply, which the limits per item alone would not. */
async function enforceChoiceLimit(tx: Transaction, businessId: string): Promise<void> {
  const { choiceCount } = getOnlyRow(
    await tx
      .select({ choiceCount: count() })
      .from(optionChoices)
      .innerJoin(optionGroups, eq(optionGroups.id, optionChoices.groupId))
      .innerJoin(items, eq(items.id, optionGroups.itemId))
      .where(eq(items.businessId, businessId)),
  );
  if (choiceCount > LIMITS.choicesPerBusiness)
    throw new ApiError('limit_reached', `A catalog holds at most ${LIMITS.choicesPerBusiness} choices`);
}

/** Replaces the item's groups with `inputs`. The caller holds the catalog's lock. */
export async function saveOptionGroups(
  tx: Transaction,
  item: { id: string; businessId: string; optionGroups: readonly OptionGroup[] },
  inputs: readonly OptionGroupInput[],
): Promise<void> {
  const groups = mergeOptionGroups(item.id, item.optionGroups, inputs);
  const groupIds = groups.map((group) => group.id);
  const choiceIds = groups.flatMap((group) => group.choices).map((choice) => choice.id);

  // Upserts come first, so that a choice that moved out of a removed group survives the cascade.
  if (groups.length > 0) await upsertGroups(tx, groups);
  if (item.optionGroups.length > 0) {
    await tx
      .delete(optionGroups)
      .where(and(eq(optionGroups.itemId, item.id), notInArray(optionGroups.id, groupIds)));
    await tx
      .delete(optionChoices)
      .where(and(inArray(optionChoices.groupId, groupIds), notInArray(optionChoices.id, choiceIds)));
  }
  if (groups.length > 0) await enforceChoiceLimit(tx, item.businessId);
}
