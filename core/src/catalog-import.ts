export const IMPORT_FIELDS = [
  'name',
  'price',
  'description',
  'section',
  'code',
  'stock',
  'available',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const IMPORT_LIMITS = {
  rowCount: 20_000,
  fileBytes: 10 * 1024 * 1024,
  unpackedBytes: 100 * 1024 * 1024,
} as const;

/** Problems with the whole file, which leaving rows out cannot solve. */
export const FILE_PROBLEM_CODES = [
  'unreadable_file',
  'legacy_format',
  'unclosed_quote',
  'too_many_rows',
  'too_large',
  'no_rows',
  'multiple_sheets',
  'missing_column',
] as const;

export const ROW_PROBLEM_CODES = [
  'blank',
  'invalid',
  'too_long',
  'ambiguous_number',
  'zero_price',
  'rounded_code',
  'rounded_number',
  'extra_cells',
  'duplicate',
  'ambiguous_name',
] as const;
