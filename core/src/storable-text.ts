/** PostgreSQL rejects NUL and unpaired surrogates. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
}
