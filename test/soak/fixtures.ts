import type pg from 'pg';
import { createAddress, createItem, createShop, createUser, getLatitudeAtKm } from '../support/factories';

const SHOP_COUNT = 4;

export type Fixtures = Awaited<ReturnType<typeof createFixtures>>;
export type SoakShop = Fixtures['shops'][number];
export type SoakCustomer = Fixtures['customers'][number];

const FLAVOURS = {
  name: 'Sabores',
  min: 1,
  max: 2,
  pricing: 'average',
  choices: [
    { name: 'Calabresa', extraCents: 333 },
    { name: 'Portuguesa', extraCents: 850 },
  ],
};

/** Limits scale with the run, so that the scarce item, a coupon and the slots run out well before its end. */
async function createSoakShop(server: { url: string }, pool: pg.Pool, orderCount: number) {
  const limit = Math.ceil(orderCount / SHOP_COUNT / 40);
  const shop = await createShop(
    server,
    {
      acceptsScheduled: true,
      slotCapacity: limit,
      deliveryBands: [
        { upToKm: 1, feeCents: 299 },
        { upToKm: 3, feeCents: 549 },
      ],
      freeDeliveryAboveCents: 12_000,
    },
    { optionGroups: [FLAVOURS] },
  );
  const items = [
    shop.item,
    await createItem(shop, { name: 'Guaraná', priceCents: 899, stock: 100_000 }),
    await createItem(shop, { name: 'Pudim', priceCents: 1337, stock: 10 * limit }),
  ];
  const couponInputs = [
    { code: 'LIMITED', amountOffCents: 250, maxUses: limit },
    { code: 'ONCE', percentOff: 17, maxUsesPerCustomer: 1 },
    { code: 'DELIVERY', freeDelivery: true },
  ];
  const coupons = await Promise.all(
    couponInputs.map((input) => shop.owner.api.post(`/businesses/${shop.business.id}/coupons`, input)),
  );

  const [staff, temporaryStaff] = await Promise.all([createUser(server), createUser(server)]);
  await pool.query(
    "insert into business_members (business_id, user_id, role, created_at) select $1, unnest($2::uuid[]), 'staff', now()",
    [shop.business.id, [staff.user.id, temporaryStaff.user.id]],
  );
  return { ...shop, items, coupons, staff, temporaryStaff, slotCapacity: limit };
}

async function createSoakCustomer(server: { url: string }, distanceKm: number) {
  const customer = await createUser(server);
  return {
    ...customer,
    address: await createAddress(customer, { lat: getLatitudeAtKm(distanceKm) }),
  };
}

export async function createFixtures(
  server: { url: string },
  pool: pg.Pool,
  orderCount: number,
  customerCount: number,
) {
  const shops = await Promise.all(
    Array.from({ length: SHOP_COUNT }, () => createSoakShop(server, pool, orderCount)),
  );
  const customers = [];
  for (let index = 0; index < customerCount; index += 1)
    customers.push(await createSoakCustomer(server, (index % 5) + 0.5));
  const operator = await createUser(server);
  await pool.query('update users set is_operator = true where id = $1', [operator.user.id]);
  return { shops, customers, operator };
}
