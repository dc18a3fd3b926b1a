import { z } from 'zod';
import { isLoopbackHost } from './loopback';

export const requiredTextSchema = z.string({ error: 'is required' });

export const timeoutSchema = z.coerce
  .number({ error: 'must be a number of milliseconds from 100 to 60000' })
  .int()
  .min(100)
  .max(60_000)
  .default(8000);

/** A URL that is safe to send credentials to. The output has no trailing slash. */
export const serviceUrlSchema = requiredTextSchema
  .refine(isSecureUrl, 'must be an https URL (http is accepted only for loopback)')
  .transform((url) => url.replace(/\/+$/, ''));

/** Refinement options that report `message` for `variable` even if other variables are invalid too. */
export function createRefinementOptions(
  variable: string,
  message: string,
): { path: string[]; error: string; when(): boolean } {
  return { path: [variable], error: message, when: () => true };
}

function isSecureUrl(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, hostname } = new URL(text);
  return protocol === 'https:' || (protocol === 'http:' && isLoopbackHost(hostname));
}
