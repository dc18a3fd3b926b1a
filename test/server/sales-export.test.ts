import { expect, test } from 'vitest';
import { createPaidScenario } from '../support/order-suite';
import { startSuiteServer } from '../support/suite-server';

const COPY_COUNT = 2100;

const server = await startSuiteServer();
await server.standIns.clock.set(new Date('2040-03-02T15:00:00Z'));

test('an export of several pages lists each order once, even when all share one createdAt', async () => {
  const { shop, order } = await createPaidScenario(server);
  const copies = await server.query(
    `insert into orders
    select copy.* from orders original, generate_series(1, $2::int) n, jsonb_populate_record(
      original, jsonb_build_object('id', gen_random_uuid(), 'code', 'COPY' || n, 'idempotency_key', null)
    ) copy
    where original.id = $1 returning code`,
    [order.id, COPY_COUNT],
  );

  const content = await shop.owner.api.get(
    `/businesses/${shop.business.id}/sales/export?from=2040-03-02&to=2040-03-02`,
  );

  const rows = String(content).split('\r\n').slice(1, -1);
  const expectedCodes = [order, ...copies].map(({ code }) => `#${code}`);
  expect(rows.map((row) => row.split(';')[1]).sort()).toEqual(expectedCodes.sort());
});
