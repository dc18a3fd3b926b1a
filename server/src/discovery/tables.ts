import { sql } from 'drizzle-orm';
import { bigserial, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

/**
 * The latest change to each business, written by a trigger on `businesses`.
 * A business that leaves a city keeps its row there, so that cached listings drop it.
 */
export const listingVersions = pgTable(
  'listing_versions',
  {
    cityId: text().notNull(),
    businessId: uuid().notNull(),
    version: bigserial({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.cityId, table.businessId] }),
    index('listing_versions_city').on(table.cityId, table.version),
  ],
);

/**
 * The vocabulary for completion and spelling correction: every word starting with three letters that was
 * ever in `items.searchVector`. A trigger writes it. `word` is not unique, so imports never block each other.
 */
export const searchWords = pgTable(
  'search_words',
  {
    word: text().notNull(),
    variants: text()
      .array()
      .generatedAlwaysAs(sql`case when word ~ '^[a-z]{3,30}$' then list_deletion_variants(word) end`),
  },
  (table) => [
    index('search_words_prefix').on(table.word.op('text_pattern_ops')),
    index('search_words_variants').using('gin', table.variants).with({ fastupdate: 'off' }),
    index('search_words_trigrams').using('gin', table.word.op('gin_trgm_ops')).with({ fastupdate: 'off' }),
  ],
);
