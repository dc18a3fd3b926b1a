import { z } from 'zod';
import { LIMITS } from '../limits';
import { createTextSchema, instantSchema } from './fields';

export const PROBLEM_CATEGORIES = [
  'not_received',
  'wrong_items',
  'poor_quality',
  'wrong_charge',
  'other',
] as const;
export type ProblemCategory = (typeof PROBLEM_CATEGORIES)[number];

const messageSchema = createTextSchema(LIMITS.descriptionLength).min(1);

export const problemReportInputSchema = z.object({
  category: z.enum(PROBLEM_CATEGORIES),
  message: messageSchema,
});
export type ProblemReportInput = z.output<typeof problemReportInputSchema>;

export const problemAnswerSchema = z.object({ answer: messageSchema });

export const problemReportSchema = z.object({
  id: z.string(),
  category: z.enum(PROBLEM_CATEGORIES),
  message: z.string(),
  /** Null while the report is open. */
  answer: z.string().nullable(),
  answeredAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type ProblemReport = z.output<typeof problemReportSchema>;
