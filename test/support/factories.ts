import { randomInt, randomUUID } from 'node:crypto';
import { EARTH_RADIUS_KM, toRadians } from '@freguesia/core/distance';
import { WEEKDAYS } from '@freguesia/core/hours';
import { ApiClient, type Json } from '../../dev/server/api-client';

export const CURITIBA = { cityId: '4106902', lat: -25.428, lng: -49.273 };
export const ALWAYS_OPEN_HOURS = Object.fromEntries(
  WEEKDAYS.map((weekday) => [weekday, [['00:00', '00:00']]]),
);
export const PASSWORD = 'correct horse battery';
const KM_PER_DEGREE = EARTH_RADIUS_KM * toRadians(1);

export type Actor = Awaited<ReturnType<typeof createUser>>;
export type Shop = Awaited<ReturnType<typeof createShop>>;

/** The latitude `distanceKm` north of `originLatitude`. */
export function getLatitudeAtKm(distanceKm: number, originLatitude = CURITIBA.lat) {
  return originLatitude + distanceKm / KM_PER_DEGREE;
}

export function generatePhone() {
  return `+55419${randomInt(60_000_000, 100_000_000)}`;
}

export function generateEmail() {
  return `${randomUUID()}@example.test`;
}

export function buildAddress(overrides: Json = {}) {
  return {
    label: 'Casa',
    street: 'Rua das Flores',
    number: '100',
    district: 'Centro',
    postalCode: '80010000',
    ...CURITIBA,
    ...overrides,
  };
}

export function buildBusiness(overrides: Json = {}) {
  return {
    name: 'Pizzaria Central',
    category: 'restaurant',
    description: 'Forno a lenha',
    phone: '4133334444',
    address: buildAddress({ label: 'Loja' }),
    hours: ALWAYS_OPEN_HOURS,
    modes: ['pickup', 'delivery'],
    deliveryFeeCents: 700,
    deliveryRadiusKm: 5,
    minOrderCents: 0,
    prepMinutes: 30,
    ...overrides,
  };
}

/** Registers an English-speaking user who has chosen `cityId`; null leaves the city unchosen. */
export async function createUser(
  server: { url: string },
  { cityId = CURITIBA.cityId, ...overrides }: Json = {},
) {
  const registration = {
    name: 'Ana Souza',
    phone: generatePhone(),
    email: generateEmail(),
    password: PASSWORD,
    language: 'en',
    ...overrides,
  };
  // A documentation-range client address for each user keeps a long suite under the per-address limit.
  const headers = { 'x-forwarded-for': `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1` };
  const session = await new ApiClient(server.url).post('/auth/register', registration, headers);
  const api = new ApiClient(server.url, session.token);
  const user = cityId ? await api.patch('/me', { cityId }) : session.user;
  return { api, user, token: session.token as string, password: registration.password as string };
}

/** Creates an owner with an always-open business, one section and one item at R$ 40,00. */
export async function createShop(
  server: { url: string },
  businessOverrides: Json = {},
  itemOverrides: Json = {},
) {
  const businessInput = buildBusiness(businessOverrides);
  const owner = await createUser(server, { name: 'Bruno Lima', cityId: businessInput.address.cityId });
  const business = await owner.api.post('/businesses', businessInput);
  const section = await owner.api.post(`/businesses/${business.id}/sections`, { name: 'Pizzas' });
  const item = await createItem({ owner, business, section }, itemOverrides);
  owner.user = await owner.api.get('/me');
  return { owner, business, section, item };
}

export function createItem(shop: { owner: Actor; business: Json; section: Json }, overrides: Json = {}) {
  return shop.owner.api.post(`/businesses/${shop.business.id}/items`, {
    sectionId: shop.section.id,
    name: 'Pizza Margherita',
    priceCents: 4000,
    ...overrides,
  });
}

export function createAddress(customer: Actor, overrides: Json = {}) {
  return customer.api.post('/me/addresses', buildAddress(overrides));
}
