import { createShop } from './factories';
import type { TestServer } from './test-server';

/** Thirty sections, "Corredor 1" to "Corredor 30", of 100 items each. */
export async function createLargeMarket(server: TestServer) {
  const shop = await createShop(server, { name: 'Mercado Grande', category: 'market' });
  await server.query(
    `with aisles as (
       insert into sections (business_id, name, position)
       select $1, 'Corredor ' || n, n from generate_series(1, 30) as n returning id, position
     )
     insert into items (business_id, section_id, name, search_name, price_cents, position)
     select $1, id, 'Sabão ' || position * 100 + n, 'sabao', 500, n from aisles, generate_series(0, 99) as n`,
    [shop.business.id],
  );
  return shop;
}
