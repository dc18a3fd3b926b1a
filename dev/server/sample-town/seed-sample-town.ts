import type { AddressInput } from '@freguesia/core/api/addresses';
import { DAY_MS } from '@freguesia/core/durations';
import { LIMITS } from '@freguesia/core/limits';
import type { AppContext } from '@freguesia/server/context';
import { saveStreetAddresses } from '@freguesia/server/streets/save-street-addresses';
import type { StandIns } from '../stand-ins/start-stand-ins';
import { SAMPLE_LOGINS } from './logins';
import { PictureRenderer } from './pictures';
import { RESTAURANTS } from './restaurants';
import { type SampleAccount, seedAccount } from './seed-accounts';
import { seedBusiness, type SeededBusiness } from './seed-business';
import { type SampleCustomer, seedCompletedOrder } from './seed-order';
import { STORES } from './stores';
import { createSampleAddress, STREET_LENGTH_METRES, STREETS } from './streets';

interface CustomerProfile {
  name: string;
  email: string;
  address: AddressInput;
  workAddress?: AddressInput;
}

interface SampleTown {
  shops: SeededBusiness[];
  customers: SampleCustomer[];
}

const HISTORY_DAY_COUNT = 14;
const HOUSE_SPACING_METRES = 10;
const FAVORITE_COUNT = 3;

const CUSTOMERS: CustomerProfile[] = [
  {
    ...SAMPLE_LOGINS.customer,
    address: { ...createSampleAddress('Rua das Flores', 1260, 'Casa'), reference: 'Portão azul' },
    workAddress: createSampleAddress('Avenida das Minas', 2300, 'Trabalho'),
  },
  {
    name: 'Rafael Costa',
    email: 'rafael@freguesia.test',
    address: createSampleAddress('Rua do Rosário', 700, 'Casa'),
  },
  {
    name: 'Juliana Reis',
    email: 'juliana@freguesia.test',
    address: createSampleAddress('Avenida das Minas', 980, 'Casa'),
  },
  {
    name: 'Tiago Moura',
    email: 'tiago@freguesia.test',
    address: createSampleAddress('Rua do Ouvidor', 1810, 'Casa'),
  },
  {
    name: 'Beatriz Lopes',
    email: 'beatriz@freguesia.test',
    address: createSampleAddress('Rua São José', 240, 'Casa'),
  },
];

async function seedStreets(context: AppContext): Promise<void> {
  const houseNumbers = Array.from(
    { length: STREET_LENGTH_METRES / HOUSE_SPACING_METRES },
    (_, index) => (index + 1) * HOUSE_SPACING_METRES,
  );
  await saveStreetAddresses(
    context.db,
    STREETS.flatMap(({ name }) =>
      houseNumbers.map((number) => ({ ...createSampleAddress(name, number), number })),
    ),
  );
}

function seedCustomers(context: AppContext): Promise<SampleCustomer[]> {
  return Promise.all(
    CUSTOMERS.map(async ({ address, workAddress, ...profile }) => {
      const account = await seedAccount(context, profile);
      // The app delivers to the newest address until the customer chooses one.
      if (workAddress) await account.api.post('/me/addresses', workAddress);
      return { ...account, address: await account.api.post('/me/addresses', address) };
    }),
  );
}

async function seedStaffMember(
  { owner, business }: SeededBusiness,
  staffMember: SampleAccount,
): Promise<void> {
  const invitation = await owner.api.post(`/businesses/${business.id}/invitations`, {
    email: SAMPLE_LOGINS.staff.email,
  });
  await staffMember.api.post(`/me/invitations/${invitation.id}/accept`);
}

/** Gives `busyShop` an order every day, for its sales chart, and the other shops one for each review. */
async function seedOrderHistory(
  standIns: StandIns,
  shops: SeededBusiness[],
  busyShop: SeededBusiness,
  customers: SampleCustomer[],
): Promise<void> {
  for (let dayIndex = 0; dayIndex < HISTORY_DAY_COUNT; dayIndex += 1) {
    await Promise.all(
      shops.map(async (shop, shopIndex) => {
        const customer =
          customers[(dayIndex + Math.floor(shopIndex / LIMITS.unpaidOrdersPerCustomer)) % customers.length];
        const hasOrder = shop === busyShop || dayIndex < shop.sample.reviews.length;
        if (customer && hasOrder) await seedCompletedOrder(standIns, shop, customer, dayIndex);
      }),
    );
    await standIns.clock.advance(DAY_MS);
  }
}

async function markNotificationsRead({ api }: SampleAccount): Promise<void> {
  const [newestNotification] = (await api.get('/notifications')).items;
  if (newestNotification) await api.post('/notifications/read', { throughId: newestNotification.id });
}

/** Builds the sample town through the running server's own API, so that its books pass the audit. */
export async function seedSampleTown(context: AppContext, standIns: StandIns): Promise<SampleTown> {
  await standIns.clock.advance(-HISTORY_DAY_COUNT * DAY_MS);
  const pictures = new PictureRenderer();
  const [shops, customers, staffMember] = await Promise.all([
    Promise.all(
      [...RESTAURANTS, ...STORES].map((sample, index) => seedBusiness(context, pictures, sample, index)),
    ),
    seedCustomers(context),
    seedAccount(context, SAMPLE_LOGINS.staff),
    seedAccount(context, { ...SAMPLE_LOGINS.operator, isOperator: true }),
    seedStreets(context),
  ]);

  const [pizzeria] = shops;
  const [customer] = customers;
  if (!pizzeria || !customer) throw new Error('The sample town needs a business and a customer');
  await seedStaffMember(pizzeria, staffMember);
  for (const { business } of shops.slice(0, FAVORITE_COUNT))
    await customer.api.put(`/favorites/${business.id}`);
  await seedOrderHistory(standIns, shops, pizzeria, customers);
  await Promise.all([...customers, ...shops.map((shop) => shop.owner)].map(markNotificationsRead));

  const {
    items: [lastOrder],
  } = await customer.api.get('/orders');
  await customer.api.post(`/orders/${lastOrder.id}/problem-reports`, {
    category: 'wrong_items',
    message: 'Pedi sem cebola e a pizza veio com cebola.',
  });
  return { shops, customers };
}
