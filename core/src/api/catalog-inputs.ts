import { z } from 'zod';
import { LIMITS } from '../limits';
import { GROUP_PRICINGS } from '../pricing';
import {
  centsSchema,
  createOptionalTextSchema,
  createTextSchema,
  describeRule,
  idSchema,
  nameSchema,
} from './fields';

function areDistinct(ids: readonly (string | undefined)[]): boolean {
  const definedIds = ids.filter((id) => id !== undefined);
  return new Set(definedIds).size === definedIds.length;
}

export const sectionInputSchema = z.object({ name: nameSchema });
export type SectionInput = z.output<typeof sectionInputSchema>;

export const sectionOrderSchema = z.object({
  sectionIds: z
    .array(idSchema)
    .min(1)
    .max(LIMITS.sectionsPerBusiness)
    .refine(areDistinct, describeRule('duplicate', 'Each id may appear only once')),
});

const choiceInputSchema = z.object({
  /** Without an id, the item's choice of the same name keeps its id. */
  id: idSchema.optional(),
  name: nameSchema,
  extraCents: centsSchema.default(0),
  /** When omitted, an existing choice keeps its availability. */
  available: z.boolean().optional(),
});
export type ChoiceInput = z.output<typeof choiceInputSchema>;

export const optionGroupInputSchema = z
  .object({
    id: idSchema.optional(),
    name: nameSchema,
    min: z.int().min(0).max(LIMITS.choicesPerGroup),
    max: z.int().min(1).max(LIMITS.choicesPerGroup),
    pricing: z.enum(GROUP_PRICINGS).default('sum'),
    choices: z.array(choiceInputSchema).min(1).max(LIMITS.choicesPerGroup),
  })
  .refine((group) => group.min <= group.max, describeRule('minAboveMax', 'Must not exceed max', ['min']))
  .refine(
    (group) => group.min <= group.choices.length,
    describeRule('minAboveChoiceCount', 'Must not exceed the number of choices', ['min']),
  );
export type OptionGroupInput = z.output<typeof optionGroupInputSchema>;

const optionGroupsInputSchema = z
  .array(optionGroupInputSchema)
  .max(LIMITS.optionGroupsPerItem)
  .refine(
    (groups) => areDistinct(groups.flatMap((group) => [group, ...group.choices]).map(({ id }) => id)),
    describeRule('duplicate', 'Each group or choice id may appear only once'),
  );

const stockSchema = z.int().min(0).max(LIMITS.stockCount);

export const itemInputSchema = z.object({
  sectionId: idSchema,
  name: nameSchema,
  description: createTextSchema(LIMITS.descriptionLength).optional(),
  priceCents: centsSchema,
  code: createOptionalTextSchema(LIMITS.itemCodeLength),
  photoId: idSchema.nullish(),
  available: z.boolean().optional(),
  /** Units left to sell, not counting those that orders have reserved. Null stops counting. */
  stock: stockSchema.nullish(),
  /** Within the section. A new or moved item goes last by default. */
  position: z.int().min(0).max(LIMITS.itemPosition).optional(),
  /** Replaces all of the item's groups. */
  optionGroups: optionGroupsInputSchema.optional(),
});
export type ItemInput = z.output<typeof itemInputSchema>;

export const itemPatchSchema = itemInputSchema.partial();
export type ItemPatch = z.output<typeof itemPatchSchema>;

export const choicePatchSchema = z.object({ available: z.boolean() });
