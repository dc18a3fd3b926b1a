import { sql } from 'drizzle-orm';
import { type Database, runTransaction, type Transaction } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { normalizeStreetName } from './street-query';
import { streetNumbers, streets } from './tables';

const BATCH_SIZE = 2000;

export interface StreetAddress {
  cityId: string;
  street: string;
  district: string;
  postalCode: string;
  /** 0 for an unnumbered address. */
  number: number;
  lat: number;
  lng: number;
  /** Of several rows for one number, the one with the lowest level gives the position. Default 1. */
  accuracyLevel?: number;
}

export type StreetCounts = { cityCount: number; streetCount: number; numberCount: number };

async function stageBatch(tx: Transaction, batch: StreetAddress[]): Promise<void> {
  const rows = batch.map((address) => ({
    city_id: address.cityId,
    postal_code: address.postalCode,
    name: address.street,
    district: address.district,
    search_text: normalizeStreetName(address.street),
    number: address.number,
    lat: address.lat,
    lng: address.lng,
    accuracy_level: address.accuracyLevel ?? 1,
  }));
  await tx.execute(sql`
    insert into staged_rows select * from json_populate_recordset(null::staged_rows, ${JSON.stringify(rows)})`);
}

async function mergeStagedRows(tx: Transaction): Promise<StreetCounts> {
  const streetKey = sql`city_id, postal_code, name, district`;
  await tx.execute(sql`
    create temporary table staged_numbers on commit drop as
    select distinct on (${streetKey}, number) * from staged_rows
    order by ${streetKey}, number, accuracy_level, lat, lng`);
  // A street's position is that of its median number, which lies on the street even if it curves.
  await tx.execute(sql`
    insert into ${streets} (${streetKey}, search_text, lat, lng)
    select ${streetKey}, min(search_text),
      (array_agg(lat order by number))[count(*) / 2 + 1], (array_agg(lng order by number))[count(*) / 2 + 1]
    from staged_numbers group by ${streetKey}
    on conflict (${streetKey}) do update
    set search_text = excluded.search_text, lat = excluded.lat, lng = excluded.lng`);
  await tx.execute(sql`analyze staged_numbers, ${streets}`);
  await tx.execute(sql`
    insert into ${streetNumbers} as saved (street_id, number, lat, lng)
    select id, number, staged_numbers.lat, staged_numbers.lng from staged_numbers join ${streets} using (${streetKey})
    on conflict (street_id, number) do update set lat = excluded.lat, lng = excluded.lng
    where (saved.lat, saved.lng) <> (excluded.lat, excluded.lng)`);

  const { rows } = await tx.execute<StreetCounts>(sql`
    select count(distinct city_id)::int as "cityCount", count(*)::int as "streetCount",
      coalesce(sum(number_count), 0)::int as "numberCount"
    from (select city_id, count(*) as number_count from staged_numbers group by ${streetKey}) street`);
  return getOnlyRow(rows);
}

/** Adds or updates streets in one transaction. PostgreSQL does the grouping, so memory use is constant. */
export function saveStreetAddresses(
  db: Database,
  addresses: Iterable<StreetAddress> | AsyncIterable<StreetAddress>,
): Promise<StreetCounts> {
  return runTransaction(db, async (tx) => {
    await tx.execute(sql`
      create temporary table staged_rows (
        city_id text, postal_code text, name text, district text, search_text text,
        number int, lat float8, lng float8, accuracy_level int
      ) on commit drop`);
    const batch: StreetAddress[] = [];
    for await (const address of addresses) {
      batch.push(address);
      if (batch.length === BATCH_SIZE) await stageBatch(tx, batch.splice(0));
    }
    await stageBatch(tx, batch);
    return mergeStagedRows(tx);
  });
}
