import type { ItemMatch, ItemSearchPage, ItemSearchQuery } from '@freguesia/core/api/discovery';
import type { AppContext } from '../context';
import type { Executor } from '../database/connection';
import { buildTextQuery, listSignificantWords, type TextQuery } from './build-text-query';
import { loadCityListing } from './city-listing';
import type { ListingEntry } from './listing-entry';
import { listSellerIds, matchItems } from './match-items';
import {
  createRankedPage,
  createRanking,
  rankBusinesses,
  type RankedBusiness,
  type Ranking,
} from './rank-businesses';

/** How many top-ranked catalogs are read, per business on the page, before the index is used. */
const PROBE_FACTOR = 2;

interface Seller extends RankedBusiness {
  matches: ItemMatch[];
}

interface SearchScope {
  entries: ListingEntry[];
  ranking: Ranking;
  sellerCount: number;
}

async function selectSellers(
  executor: Executor,
  textQuery: TextQuery,
  candidates: RankedBusiness[],
  sellerCount: number,
): Promise<Seller[]> {
  const candidateIds = candidates.map(({ summary }) => summary.id);
  const matchesByBusiness = await matchItems(executor, textQuery, candidateIds, sellerCount);
  return candidates.flatMap((candidate) => {
    const matches = matchesByBusiness.get(candidate.summary.id);
    return matches ? [{ ...candidate, matches }] : [];
  });
}

/**
 * A common product fills the page from the top-ranked businesses alone, where the index would return
 * tens of thousands of rows. A product that does not is rare enough for the index to be fast.
 */
async function findSellers(
  executor: Executor,
  textQuery: TextQuery,
  { entries, ranking, sellerCount }: SearchScope,
): Promise<Seller[]> {
  const probeCount = sellerCount * PROBE_FACTOR;
  const probed = rankBusinesses(entries, ranking, probeCount);
  const sellers = await selectSellers(executor, textQuery, probed, sellerCount);
  const missingCount = sellerCount - sellers.length;
  const lastProbed = probed[probeCount - 1];
  if (missingCount === 0 || !lastProbed) return sellers;

  const sellerIds = await listSellerIds(executor, textQuery);
  const remaining = rankBusinesses(
    entries.filter((entry) => sellerIds.has(entry.id)),
    { ...ranking, cursorKey: lastProbed },
    missingCount,
  );
  return [...sellers, ...(await selectSellers(executor, textQuery, remaining, missingCount))];
}

async function searchSellers(executor: Executor, words: string[], scope: SearchScope): Promise<Seller[]> {
  const textQuery = await buildTextQuery(executor, words, 'unknown_words');
  const sellers = await findSellers(executor, textQuery, scope);
  if (sellers.length > 0) return sellers;

  // A typo can be in the vocabulary, from another city's catalog or a name since corrected.
  const widerQuery = await buildTextQuery(executor, words, 'all_words');
  return widerQuery.tsquery === textQuery.tsquery ? [] : findSellers(executor, widerQuery, scope);
}

/** Finds items on sale across a city, grouped by business, in the order of the business list. */
export async function searchItems(context: AppContext, query: ItemSearchQuery): Promise<ItemSearchPage> {
  const ranking = createRanking(query, context.clock.now());
  const words = listSignificantWords(query.q);
  if (words.length === 0) return { items: [], businesses: [], nextCursor: null };

  const entries = await loadCityListing(context, query.cityId, query.category);
  const sellers = await searchSellers(context.db, words, { entries, ranking, sellerCount: query.limit + 1 });
  const { items: businesses, nextCursor } = createRankedPage(
    sellers,
    ranking,
    query.limit,
    (summary, distanceKm) => ({ distanceKm, ...summary }),
  );
  return { items: sellers.slice(0, query.limit).flatMap(({ matches }) => matches), businesses, nextCursor };
}
