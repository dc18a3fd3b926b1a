import { z } from 'zod';
import { FILE_PROBLEM_CODES, IMPORT_FIELDS, ROW_PROBLEM_CODES } from '../catalog-import';

/** The zero-based column of each field. */
const columnMappingSchema = z.partialRecord(z.enum(IMPORT_FIELDS), z.int().min(0).max(1000).optional());
export type ColumnMapping = z.output<typeof columnMappingSchema>;

/** The merchant's answers to a preview. */
export const importOptionsSchema = z.object({
  /** Replaces the mapping detected from the header. */
  mapping: columnMappingSchema.optional(),
  /** Settles numbers such as 1.234. */
  decimalSeparator: z.enum([',', '.']).optional(),
  sheetName: z.string().max(100).optional(),
  skipInvalidRows: z.boolean().optional(),
});
export type ImportOptions = z.output<typeof importOptionsSchema>;

const importProblemSchema = z.object({
  /** As the spreadsheet program numbers it. */
  row: z.number(),
  code: z.enum([...FILE_PROBLEM_CODES, ...ROW_PROBLEM_CODES]),
  field: z.enum(IMPORT_FIELDS).optional(),
  value: z.string().optional(),
  message: z.string(),
});
export type ImportProblem = z.output<typeof importProblemSchema>;

/** The reply to an import. An `import_failed` error carries the same fields. */
export const importReportSchema = z.object({
  created: z.number(),
  /** Rows that matched an existing item, `unchanged` of which differ in nothing. */
  updated: z.number(),
  unchanged: z.number(),
  problemCount: z.number(),
  /** The first problems, by row. */
  problems: z.array(importProblemSchema),
  /** The first items that are created or changed. */
  changes: z.array(
    z.object({
      row: z.number(),
      name: z.string(),
      sectionName: z.string(),
      priceCents: z.number(),
      previousPriceCents: z.number().nullable(),
    }),
  ),
  columns: z.array(z.object({ header: z.string(), example: z.string() })),
  mapping: columnMappingSchema,
  sheetNames: z.array(z.string()),
});
export type ImportReport = z.output<typeof importReportSchema>;
