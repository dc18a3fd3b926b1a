import { z } from 'zod';

/** The URLs are relative to the API's address. */
export const photoSchema = z.object({ id: z.string(), url: z.string(), thumbnailUrl: z.string() });
export type Photo = z.output<typeof photoSchema>;
