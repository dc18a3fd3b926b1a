/** Lower-cases `text`, drops accents and apostrophes, and separates words by single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .replace(/['`´‘’ʼ′]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}

/** `normalizedText` comes from `normalizeSearchText`, and `words` from `splitSearchWords`. */
export function containsAllWords(normalizedText: string, words: readonly string[]): boolean {
  return words.every((word) => normalizedText.includes(word));
}

/** A `query` with no Latin letter or digit, such as "%" or "寿司", is matched literally against `text`. */
export function createSearchMatcher(query: string): (text: string, normalizedText: string) => boolean {
  const words = splitSearchWords(query);
  return (text, normalizedText) =>
    words.length > 0 ? containsAllWords(normalizedText, words) : text.includes(query.trim());
}
