import { z } from 'zod';
import { businessSummarySchema } from './businesses';
import { idSchema, instantSchema } from './fields';
import { orderSchema, placedLineSchema } from './orders';

export const favoriteParamsSchema = z.object({ businessId: idSchema });

export const favoriteStateSchema = z.object({ isFavorite: z.boolean() });
export type FavoriteState = z.output<typeof favoriteStateSchema>;

const lastOrderSchema = orderSchema
  .pick({
    id: true,
    businessId: true,
    mode: true,
    addressSnapshot: true,
    paymentMethod: true,
    totalCents: true,
    createdAt: true,
  })
  .extend({ lines: z.array(placedLineSchema) });
export type LastOrder = z.output<typeof lastOrderSchema>;

/** A saved business. `createdAt` is when it was saved. */
export const favoriteSchema = businessSummarySchema.extend({
  businessId: z.string(),
  createdAt: instantSchema,
  /** The user's latest paid order from this business. */
  lastOrder: lastOrderSchema.nullable(),
});
export type Favorite = z.output<typeof favoriteSchema>;
