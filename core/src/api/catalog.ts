import { z } from 'zod';
import { GROUP_PRICINGS } from '../pricing';

const choiceSchema = z.object({
  id: z.string(),
  name: z.string(),
  extraCents: z.number(),
  available: z.boolean(),
});
export type Choice = z.output<typeof choiceSchema>;

const optionGroupSchema = z.object({
  id: z.string(),
  itemId: z.string(),
  name: z.string(),
  min: z.number(),
  max: z.number(),
  pricing: z.enum(GROUP_PRICINGS),
  choices: z.array(choiceSchema),
});
export type OptionGroup = z.output<typeof optionGroupSchema>;

export const itemSchema = z.object({
  id: z.string(),
  sectionId: z.string(),
  businessId: z.string(),
  name: z.string(),
  description: z.string(),
  priceCents: z.number(),
  /** The merchant's own product code or barcode. */
  code: z.string().nullable(),
  photoId: z.string().nullable(),
  photoUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  /** False when the merchant switched the item off or `stock` is 0. */
  available: z.boolean(),
  /** Units left after reservations; null when stock is not counted. */
  stock: z.number().nullable(),
  position: z.number(),
  optionGroups: z.array(optionGroupSchema),
});
export type Item = z.output<typeof itemSchema>;

export const sectionSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  name: z.string(),
  position: z.number(),
});
export type Section = z.output<typeof sectionSchema>;

export const catalogSchema = z.object({
  sections: z.array(sectionSchema.extend({ items: z.array(itemSchema) })),
});
export type Catalog = z.output<typeof catalogSchema>;
