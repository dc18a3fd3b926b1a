import { CITIES } from '@freguesia/core/cities';
import type { Json } from '../../dev/server/api-client';
import { buildAddress, buildBusiness, createItem, createUser, getLatitudeAtKm } from './factories';

export type TestCity = Awaited<ReturnType<typeof createTestCity>>;

/** Tests that name a city must not use this state's. */
const unusedCities = CITIES.filter((city) => city.state === 'PB' && !city.isCapital && city.lat !== null);

/** Reserves a city that no other test uses, for assertions on whole lists. One user owns all its businesses. */
export async function createTestCity(server: { url: string }) {
  const city = unusedCities.pop();
  if (!city?.lat) throw new Error('No unused city is left');
  const { id: cityId, name, lat, lng } = city;
  const owner = await createUser(server, { name: 'Bruno Lima', cityId });

  /** An address `distanceKm` north of the centre. */
  const buildCityAddress = (distanceKm = 0) =>
    buildAddress({ cityId, lat: getLatitudeAtKm(distanceKm, lat), lng });

  const addBusiness = (overrides: Json = {}, distanceKm = 0) =>
    owner.api.post('/businesses', buildBusiness({ address: buildCityAddress(distanceKm), ...overrides }));

  /** Adds a business with one section and `itemInputs`. The result's `item` is the first of them. */
  async function addShop(overrides: Json = {}, itemInputs: Json[] = [{}], distanceKm = 0) {
    const business = await addBusiness(overrides, distanceKm);
    const section = await owner.api.post(`/businesses/${business.id}/sections`, { name: 'Destaques' });
    const items = [];
    for (const input of itemInputs) items.push(await createItem({ owner, business, section }, input));
    return { owner, business, section, item: items[0] };
  }

  return {
    id: cityId,
    name,
    owner,
    buildAddress: buildCityAddress,
    addBusiness,
    addShop,
    addCustomer: () => createUser(server, { cityId }),
  };
}
