import { z } from 'zod';
import { cityIdSchema, latitudeSchema, longitudeSchema, searchQuerySchema } from './fields';

export const geocodeQuerySchema = z.object({ q: searchQuerySchema, cityId: cityIdSchema });

export const geocodeResultSchema = z.object({
  street: z.string(),
  /** The house number in the query, if any. The position is that of the nearest known number. */
  number: z.string().nullable(),
  district: z.string(),
  cityId: z.string(),
  postalCode: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type GeocodeResult = z.output<typeof geocodeResultSchema>;

const degreesSchema = z.string().trim().min(1).transform(Number);

export const nearbyStreetsQuerySchema = z.object({
  lat: degreesSchema.pipe(latitudeSchema),
  lng: degreesSchema.pipe(longitudeSchema),
});

export const nearbyStreetSchema = z.object({
  street: z.string(),
  district: z.string(),
  postalCode: z.string(),
  /** The positions of the street's house numbers, nearest first. */
  points: z.array(z.object({ lat: z.number(), lng: z.number() })),
});
export type NearbyStreet = z.output<typeof nearbyStreetSchema>;
