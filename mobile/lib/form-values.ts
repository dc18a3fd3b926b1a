export interface PhotoValue {
  id: string;
  url: string;
}

export function createPhotoValue(id: string | null, url: string | null): PhotoValue | null {
  return id && url ? { id, url } : null;
}

/**
 * Returns the fields of `output` whose input differs from `initialInput`. Sending only those
 * preserves what changed on the server while the form was open, such as reserved stock.
 */
export function pickChangedFields<Output extends object>(
  output: Output,
  input: Record<string, unknown>,
  initialInput: Record<string, unknown>,
): Partial<Output> {
  const changedEntries = Object.entries(output).filter(
    ([name]) => JSON.stringify(input[name]) !== JSON.stringify(initialInput[name]),
  );
  return Object.fromEntries(changedEntries) as Partial<Output>;
}
