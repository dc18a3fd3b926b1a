import { sql } from 'drizzle-orm';
import { items, sections } from '../catalog/tables';
import type { Transaction } from '../database/connection';
import type { ImportPlan } from './plan-import';

const BATCH_SIZE = 2000;

/** Photos and options are not among the written columns, so they stay as they are. */
export async function applyImport(
  tx: Transaction,
  businessId: string,
  { newSections, changes }: ImportPlan,
): Promise<void> {
  if (newSections.length > 0)
    await tx.insert(sections).values(newSections.map((section) => ({ ...section, businessId })));

  for (let start = 0; start < changes.length; start += BATCH_SIZE) {
    // One JSON parameter: building 20,000 separate ones would block the event loop.
    const batch = JSON.stringify(changes.slice(start, start + BATCH_SIZE).map((change) => change.values));
    await tx.execute(sql`
      insert into ${items}
        (business_id, id, section_id, position, name, search_name, description, price_cents, code, stock, available)
      select ${businessId}::uuid, batch.* from json_to_recordset(${batch}) as batch(
        id uuid, "sectionId" uuid, position int, name text, "searchName" text, description text,
        "priceCents" int, code text, stock int, available boolean
      )
      on conflict (id) do update set
        section_id = excluded.section_id, position = excluded.position, name = excluded.name,
        search_name = excluded.search_name, description = excluded.description, price_cents = excluded.price_cents,
        code = excluded.code, stock = excluded.stock, available = excluded.available`);
  }
}
