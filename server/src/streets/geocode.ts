import { type SQL, sql } from 'drizzle-orm';
import type { GeocodeResult } from '@freguesia/core/api/streets';
import { addresses } from '../addresses/tables';
import { isBusinessListed } from '../businesses/access';
import { businesses } from '../businesses/tables';
import { type Database, runTransaction } from '../database/connection';
import { normalizeStreetName, parseStreetQuery, type StreetQuery } from './street-query';
import { streetNumbers, streets } from './tables';

const MAX_RESULT_COUNT = 8;
const MAX_CANDIDATE_COUNT = 100;
/** Low enough for one wrong letter in a short word. */
const MIN_SCORE = 0.4;
/** Drops weak matches when a much better one exists. */
const MAX_SCORE_GAP = 0.25;

type Candidate = Omit<GeocodeResult, 'number' | 'cityId'> & { score: number };

/** Imported streets and businesses' public addresses. Customers' addresses are never searched. */
function selectSources(cityId: string): SQL {
  return sql`
    select id as street_id, name as street, district, postal_code, search_text, null::int as number, lat, lng
    from ${streets} where city_id = ${cityId}
    union all
    select null, ${addresses.street}, ${addresses.district}, ${addresses.postalCode},
      translate(${addresses.street}, 'áàâãéêíóôõúüçÁÀÂÃÉÊÍÓÔÕÚÜÇ''’', 'aaaaeeiooouucaaaaeeiooouuc'),
      substring(${addresses.number} from '^[0-9]{1,6}')::int, ${addresses.lat}, ${addresses.lng}
    from ${businesses} join ${addresses} on ${addresses.id} = ${businesses.addressId}
    where ${businesses.cityId} = ${cityId} and ${isBusinessListed}`;
}

function buildMatch(query: StreetQuery): { condition: SQL; score: SQL; nameScore: SQL } {
  if ('postalCode' in query)
    return { condition: sql`postal_code = ${query.postalCode}`, score: sql`1`, nameScore: sql`1` };
  return {
    condition: sql`${query.keywords} <% search_text`,
    score: sql`word_similarity(${query.keywords}, search_text)`,
    nameScore: sql`similarity(${query.name}, search_text)`,
  };
}

function findCandidates(db: Database, cityId: string, query: StreetQuery): Promise<Candidate[]> {
  const { condition, score, nameScore } = buildMatch(query);
  const number = sql`${query.number}::int`;
  return runTransaction(db, async (tx) => {
    await tx.execute(sql`select set_config('pg_trgm.word_similarity_threshold', ${String(MIN_SCORE)}, true)`);
    const { rows } = await tx.execute<Candidate>(sql`
      select street, district, postal_code as "postalCode", score,
        coalesce(nearest.lat, candidate.lat) as lat, coalesce(nearest.lng, candidate.lng) as lng
      from (
        select *, ${score} as score, ${nameScore} as name_score from (${selectSources(cityId)}) source
        where ${condition} order by score desc, name_score desc limit ${MAX_CANDIDATE_COUNT}
      ) candidate
      left join lateral (
        select number, lat, lng from ${streetNumbers}
        where street_id = candidate.street_id and number > 0 and ${number} is not null
        order by abs(number - ${number}) limit 1
      ) nearest on true
      order by score desc, name_score desc, abs(coalesce(nearest.number, candidate.number) - ${number}),
        street, postal_code, street_id`);
    return rows;
  });
}

export async function geocodeAddress(db: Database, cityId: string, text: string): Promise<GeocodeResult[]> {
  const query = parseStreetQuery(text);
  if ('name' in query && query.name === '') return [];
  const candidates = await findCandidates(db, cityId, query);
  const minScore = (candidates[0]?.score ?? 0) - MAX_SCORE_GAP;

  const resultsByStreet = new Map<string, GeocodeResult>();
  for (const { score, ...candidate } of candidates) {
    const key = [candidate.street, candidate.district, candidate.postalCode].map(normalizeStreetName).join();
    if (score >= minScore && !resultsByStreet.has(key))
      resultsByStreet.set(key, { ...candidate, cityId, number: query.number?.toString() ?? null });
  }
  return [...resultsByStreet.values()].slice(0, MAX_RESULT_COUNT);
}
