import { sql } from 'drizzle-orm';
import { splitSearchWords } from '@freguesia/core/search-text';
import type { Executor } from '../database/connection';
import { prepareQuery } from '../database/queries';
import { searchWords } from './tables';

const MAX_WORDS = 8;
const MAX_COMPLETIONS = 8;
/** The vocabulary holds every word that matches this. */
const VOCABULARY_PATTERN = /^[a-z]{3}/;
/** "pizza de calabresa" must find "Pizza Calabresa". */
const STOP_WORDS = new Set(['a', 'o', 'e', 'ao', 'de', 'da', 'do', 'das', 'dos', 'em', 'com', 'para']);

/** `unknown_words` corrects a word only when no word of the vocabulary starts with it. */
export type CorrectionScope = 'unknown_words' | 'all_words';

export interface TextQuery {
  tsquery: string;
  /** Every word that `tsquery` names. */
  words: string[];
}

interface WordAlternatives {
  typed: string;
  completions: string[];
  compounds: string[];
  corrections: string[];
}

/** "{" is the character after "z". Unlike LIKE, a range uses the index with a pattern that is not constant. */
const completedWords = sql`array(
  select word from ${searchWords} where word ~>=~ typed and word ~<~ (typed || '{')
  limit ${sql.raw(String(MAX_COMPLETIONS + 1))}
)`;

/** "burguer" gives "hamburguer". */
const containingWords = sql`array(
  select word from ${searchWords} where word like '%_' || typed || '%' order by length(word), word limit 8
)`;

/** Two three-letter words, such as "piz" and "giz", are too different to be a typo. */
const wordsOneEditAway = sql`array(
  select word from ${searchWords}
  where variants && (select list_deletion_variants(typed)) and greatest(length(word), length(typed)) > 3
  order by word <-> typed, word limit 8
)`;

/** Slower and less precise than `wordsOneEditAway`, but it takes "mozarela" to "mussarela". */
const similarWords = sql`array(
  select word from ${searchWords} where word % typed and similarity(word, typed) >= 0.35
  order by word <-> typed, word limit 2
)`;

const alternativesQuery = prepareQuery((executor) =>
  executor
    .select({
      typed: sql<string>`typed`,
      completions: sql<string[]>`completions`,
      compounds: sql<string[]>`case when typed ~ '^[a-z]{4,}$' then ${containingWords} else '{}' end`,
      corrections: sql<string[]>`case
        when typed ~ '^[a-z]{3,}$' and (${sql.placeholder('scope')} = 'all_words' or completions = '{}')
        then coalesce(nullif(${wordsOneEditAway}, '{}'), ${similarWords})
        else '{}' end`,
    })
    .from(
      sql`unnest((select ${sql.placeholder('words')}::text[])) as typed,
        lateral (select ${completedWords} as completions offset 0) as completed`,
    )
    .prepare('list_word_alternatives'),
);

/** The words of `searchText` that an item's name must match. They hold only a-z and 0-9. */
export function listSignificantWords(searchText: string): string[] {
  const words = [...new Set(splitSearchWords(searchText))];
  const significantWords = words.filter((word) => !STOP_WORDS.has(word));
  return (significantWords.length > 0 ? significantWords : words).slice(0, MAX_WORDS);
}

/** Prefers whole words: the index finds them several times faster than it finds a prefix. */
function listTerms({ typed, completions, compounds, corrections }: WordAlternatives): string[] {
  const hasAllCompletions = VOCABULARY_PATTERN.test(typed) && completions.length <= MAX_COMPLETIONS;
  const prefixTerms = hasAllCompletions ? [typed, ...completions] : [`${typed}:*`];
  return [...new Set([...prefixTerms, ...compounds, ...corrections])];
}

/** Builds a query in which each of `words` matches as a prefix, inside a longer word, or corrected. */
export async function buildTextQuery(
  executor: Executor,
  words: readonly string[],
  scope: CorrectionScope,
): Promise<TextQuery> {
  const termsByWord = (await alternativesQuery(executor).execute({ words, scope })).map(listTerms);
  return {
    tsquery: termsByWord.map((terms) => `(${terms.join(' | ')})`).join(' & '),
    words: termsByWord.flat(),
  };
}
