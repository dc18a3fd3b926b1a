import { z } from 'zod';
import { CATEGORIES } from '../categories';
import { businessSummarySchema } from './businesses';
import { itemSchema } from './catalog';
import { cityIdSchema, latitudeSchema, longitudeSchema, searchQuerySchema } from './fields';
import { pageQuerySchema } from './pages';
import { citySchema } from './users';

const BUSINESSES_PER_SEARCH_PAGE = 6;

/** A query parameter that counts as omitted when it is empty, as in `?lat=&lng=`. */
function createOptionalParameter<Value>(
  schema: z.ZodType<Value>,
): z.ZodOptional<z.ZodType<Value | undefined>> {
  return z.preprocess((text) => text || undefined, schema.optional()).optional();
}

const businessSortSchema = z.enum(['distance', 'rating']);
export type BusinessSort = z.output<typeof businessSortSchema>;

const cityQuerySchema = z
  .object({
    cityId: cityIdSchema,
    category: createOptionalParameter(z.enum(CATEGORIES)),
    sort: createOptionalParameter(businessSortSchema),
    lat: createOptionalParameter(z.coerce.number().pipe(latitudeSchema)),
    lng: createOptionalParameter(z.coerce.number().pipe(longitudeSchema)),
  })
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    'Expected both lat and lng, or neither',
  );

export const businessListQuerySchema = cityQuerySchema.safeExtend({
  ...pageQuerySchema.shape,
  q: searchQuerySchema.default(''),
});
export type BusinessListQuery = z.output<typeof businessListQuerySchema>;

export const listedBusinessSchema = businessSummarySchema.extend({
  /** From `lat` and `lng`, else from the city centre; null when the city has no known centre. */
  distanceKm: z.number().nullable(),
});
export type ListedBusiness = z.output<typeof listedBusinessSchema>;

export const servedCitySchema = citySchema.extend({
  timeZone: z.string(),
  isCapital: z.boolean(),
  businessCount: z.number(),
});
export type ServedCity = z.output<typeof servedCitySchema>;

export const itemSearchQuerySchema = cityQuerySchema.safeExtend({
  q: searchQuerySchema,
  cursor: pageQuerySchema.shape.cursor,
  /** Counts businesses, so that no business is split between two pages. */
  limit: pageQuerySchema.shape.limit.unwrap().default(BUSINESSES_PER_SEARCH_PAGE),
});
export type ItemSearchQuery = z.output<typeof itemSearchQuerySchema>;

const itemMatchSchema = itemSchema.pick({
  id: true,
  sectionId: true,
  businessId: true,
  name: true,
  description: true,
  priceCents: true,
  photoUrl: true,
  thumbnailUrl: true,
  available: true,
  position: true,
});
export type ItemMatch = z.output<typeof itemMatchSchema>;

export const itemSearchPageSchema = z.object({
  /** Grouped by business, in the order of `businesses`. */
  items: z.array(itemMatchSchema),
  businesses: z.array(listedBusinessSchema),
  nextCursor: z.string().nullable(),
});
export type ItemSearchPage = z.output<typeof itemSearchPageSchema>;
