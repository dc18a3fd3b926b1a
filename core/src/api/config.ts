import { z } from 'zod';
import { PAYMENT_METHODS } from '../order-states';

export const configSchema = z.object({
  paymentMethods: z.array(z.enum(PAYMENT_METHODS)),
  signInMethods: z.array(z.enum(['email', 'phone'])),
  /** A tile URL template for the web map; null draws the map without tiles. */
  mapTileUrl: z.string().nullable(),
  /** The public URL of the web app, the base of shared links. */
  appUrl: z.string(),
});
export type Config = z.output<typeof configSchema>;

export const legalSchema = z.object({
  operatorName: z.string(),
  contact: z.string(),
  terms: z.string(),
  privacyNotice: z.string(),
});
export type Legal = z.output<typeof legalSchema>;
