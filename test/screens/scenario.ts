import { ApiClient, type Json } from '../../dev/server/api-client';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../../dev/server/sample-town/logins';
import type { SeededBusiness } from '../../dev/server/sample-town/seed-business';
import { placeSampleOrder, type SampleCustomer } from '../../dev/server/sample-town/seed-order';
import { seedSampleTown } from '../../dev/server/sample-town/seed-sample-town';
import { buildCartEntry } from '../e2e/support/ordering';
import { buildAddress, buildBusiness, createUser } from '../support/factories';
import { createOperator, markPayoutPaid } from '../support/operator-factories';
import { advanceOrder, payOrderByPix, waitForOrderStatus } from '../support/order-factories';
import type { TestServer } from '../support/test-server';
import { createLongNameScenario } from './long-name-scenario';

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Who is signed in, and what else their device has stored. An `api` without a token is a visitor's. */
export interface Device {
  api: ApiClient;
  storageEntries?: { name: string; value: string }[];
}

type LineTuple = [itemIndex: number, qty: number, note?: string];

const MACEIO_ID = '2704302';
const SOBRAL = { cityId: '2312908', lat: -3.689, lng: -40.348 };

async function signIn(server: TestServer, { email }: { email: string }): Promise<Device> {
  const { token } = await server.api.post('/auth/login', { email, password: SAMPLE_PASSWORD });
  return { api: new ApiClient(server.url, token) };
}

function placeOrder(shop: SeededBusiness, customer: SampleCustomer, tuples: LineTuple[], options?: Json) {
  const lines = tuples.map(([itemIndex, qty, note]) => ({ item: shop.items[itemIndex], qty, note }));
  return placeSampleOrder(shop, customer, lines, options);
}

function addCart(customer: SampleCustomer, { business, items }: SeededBusiness, tuples: LineTuple[]): Device {
  const lines = tuples.map(([itemIndex, qty]) => {
    const item = items[itemIndex];
    const optionGroups = item.optionGroups.map((group) => ({ ...group, choices: group.choices.slice(0, 1) }));
    return { item: { ...item, optionGroups }, qty };
  });
  return { api: customer.api, storageEntries: [buildCartEntry(customer.id, business, lines)] };
}

/** The waiting orders go to the grill, so that the pizzeria's screens have no alarm bar. */
async function createLiveOrders(server: TestServer, shops: SeededBusiness[], customers: SampleCustomer[]) {
  const [pizzeria, grill] = shops;
  const [clara, rafael, juliana, tiago, beatriz] = customers;

  async function createOrder(status: Json, ...parameters: Parameters<typeof placeOrder>) {
    const [shop, customer]: Json[] = parameters;
    const order = await placeOrder(...parameters);
    return advanceOrder(shop, await payOrderByPix(server, customer, order.id), status);
  }

  const rejected = await createOrder('paid', pizzeria, rafael, [[4, 1]]);
  await pizzeria.owner.api.patch(`/orders/${rejected.id}/status`, {
    status: 'rejected',
    reason: 'Item esgotado',
  });
  const declined = await placeOrder(pizzeria, rafael, [[2, 1]], { paymentMethod: 'card' });
  await rafael.api.post(`/orders/${declined.id}/card`);
  const { paymentId } = await rafael.api.get(`/orders/${declined.id}`);
  await server.standIns.cardGateway.decline(paymentId, { declineCode: 'insufficient_funds' });
  await waitForOrderStatus(rafael as Json, declined.id, 'payment_failed');

  const grillPath = `/businesses/${grill.business.id}`;
  await grill.owner.api.patch(grillPath, { acceptsScheduled: true });
  const { startsAt } = (await tiago.api.get(`${grillPath}/slots`)).items[12];
  await createOrder('accepted', grill, tiago, [[0, 6]], { scheduledFor: startsAt });
  await createOrder(
    'preparing',
    grill,
    beatriz,
    [
      [1, 2],
      [3, 1],
    ],
    { mode: 'pickup' },
  );
  await createOrder('ready', grill, tiago, [[2, 2]]);
  const waiting = await createOrder('paid', grill, juliana, [
    [0, 2, 'Um deles sem cebola'],
    [5, 2],
  ]);
  await createOrder(
    'paid',
    grill,
    rafael,
    [
      [1, 1],
      [4, 1],
    ],
    { mode: 'pickup' },
  );

  return {
    waiting,
    rejected,
    declined,
    completed: (await clara.api.get('/orders')).items[0],
    preparing: await createOrder('preparing', pizzeria, clara, [
      [1, 1],
      [8, 1],
    ]),
    unpaidPix: await placeOrder(pizzeria, rafael, [
      [1, 1],
      [8, 1],
    ]),
    unpaidCard: await placeOrder(pizzeria, rafael, [[3, 1]], { paymentMethod: 'card' }),
  };
}

/** Creates a batch for every shop, and pays only `paidShop`. */
async function createPayoutBatch(operator: Json, paidShop: SeededBusiness) {
  const batch = await operator.api.post('/operator/payout-batches', { reason: 'Repasse semanal' });
  const { items } = await operator.api.get(`/operator/payout-batches/${batch.id}/payouts`);
  const payout = items.find((item: Json) => item.businessId === paidShop.business.id);
  await markPayoutPaid(operator, payout, 'E12345678202701081200a1b2c3d4e5f');
  return batch;
}

async function createEmptyDevices(server: TestServer) {
  const newOwner = await createUser(server, {
    name: 'Bruno Lima',
    email: 'bruno@freguesia.test',
    cityId: SOBRAL.cityId,
  });
  const emptyBusiness = await newOwner.api.post(
    '/businesses',
    buildBusiness({ address: buildAddress(SOBRAL) }),
  );
  const devices = {
    newOwner,
    newUser: await createUser(server, { cityId: null }),
    newCustomer: await createUser(server, { cityId: MACEIO_ID, email: 'ana@freguesia.test' }),
    newOperator: await createOperator(server),
  };
  return { devices, emptyBusiness };
}

interface Servers {
  townServer: TestServer;
  /** Has no orders, for the empty states. */
  emptyServer: TestServer;
  longNameServer: TestServer;
}

export async function createScenario({ townServer, emptyServer, longNameServer }: Servers) {
  const { shops, customers } = await seedSampleTown(townServer.getContext(), townServer.standIns);
  const [pizzeria, grill, , bakery] = shops;
  const [clara, rafael, juliana] = customers;
  const operator = await signIn(townServer, SAMPLE_LOGINS.operator);
  const grocer = await signIn(townServer, SAMPLE_LOGINS.grocer);
  const { devices: emptyDevices, emptyBusiness } = await createEmptyDevices(emptyServer);
  const { devices: longNameDevices, ...longNames } = await createLongNameScenario(longNameServer);
  const devices = {
    ...emptyDevices,
    ...longNameDevices,
    visitor: { api: townServer.api },
    customer: clara,
    customerWithCart: addCart(clara, pizzeria, [
      [1, 1],
      [8, 2],
    ]),
    bakeryCustomer: addCart(juliana, bakery, [
      [0, 10],
      [1, 2],
    ]),
    payingCustomer: rafael,
    owner: pizzeria.owner,
    busyOwner: grill.owner,
    grocer,
    operator,
  } satisfies Record<string, Device>;
  return {
    devices,
    pizzeria,
    marketId: (await grocer.api.get('/me')).memberships[0].businessId,
    emptyBusiness,
    longNames,
    address: clara.address,
    batch: await createPayoutBatch(operator, pizzeria),
    orders: await createLiveOrders(townServer, shops, customers),
  };
}
