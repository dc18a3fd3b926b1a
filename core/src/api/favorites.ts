import { z } from 'zod';
import { businessSummarySchema } from './businesses';
import { idSchema, instantSchema } from './fields';
import { orderSchema } from './orders';

export const favoriteParamsSchema = z.object({ businessId: idSchema });

export const favoriteStateSchema = z.object({ isFavorite: z.boolean() });
export type FavoriteState = z.output<typeof favoriteStateSchema>;

/** A saved business. `createdAt` is when it was saved. */
export const favoriteSchema = businessSummarySchema.extend({
  businessId: z.string(),
  createdAt: instantSchema,
  /** The user's latest paid order from this business. */
  lastOrder: orderSchema.nullable(),
});
export type Favorite = z.output<typeof favoriteSchema>;
