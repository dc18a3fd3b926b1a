import { generateCnpj } from '@brazilian-utils/brazilian-utils/generate-cnpj';
import type { Business } from '@freguesia/core/api/businesses';
import type { Item, Section } from '@freguesia/core/api/catalog';
import { WEEKDAYS } from '@freguesia/core/hours';
import type { AppContext } from '@freguesia/server/context';
import { getOnlyRow } from '@freguesia/server/database/queries';
import { photos } from '@freguesia/server/photos/tables';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from './logins';
import type { PictureRenderer } from './pictures';
import type { SampleBusiness } from './sample-business';
import { type SampleAccount, seedAccount } from './seed-accounts';
import { createSampleAddress } from './streets';

export interface SeededBusiness {
  sample: SampleBusiness;
  owner: SampleAccount;
  business: Business;
  items: Item[];
}

const ALL_DAY_HOURS = Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, [['00:00', '00:00']]]));
// The lengths are coprime, so the first 35 owners have different names.
const FIRST_NAMES = ['Helena', 'Marcos', 'Lúcia', 'André', 'Sônia', 'Caio', 'Denise'];
const SURNAMES = ['Teixeira', 'Barbosa', 'Campos', 'Vieira', 'Fonseca'];

function getOwnerName(index: number): string {
  return `${FIRST_NAMES[index % FIRST_NAMES.length]} ${SURNAMES[index % SURNAMES.length]}`;
}

export async function seedBusiness(
  context: AppContext,
  pictures: PictureRenderer,
  sample: SampleBusiness,
  index: number,
): Promise<SeededBusiness> {
  const { profile, hue, ownerEmail: email = `loja${index}@freguesia.test` } = sample;
  const address = createSampleAddress(sample.street, sample.houseNumber);
  const name =
    Object.values(SAMPLE_LOGINS).find((login) => login.email === email)?.name ?? getOwnerName(index);
  const owner = await seedAccount(context, { name, email, cityId: address.cityId });

  // The pictures are small WebP files already, so re-encoding them through the API would only slow the start.
  async function storePhoto(rendering: Promise<Buffer>): Promise<string> {
    const image = await rendering;
    const values = { ownerId: owner.id, full: image, thumbnail: image, createdAt: context.clock.now() };
    return getOnlyRow(await context.db.insert(photos).values(values).returning({ id: photos.id })).id;
  }

  const itemIcons = Object.values(sample.sections).flatMap((sampleItems) =>
    sampleItems.flatMap(([, , icon]) => icon),
  );
  const business: Business = await owner.api.post('/businesses', {
    phone: `31${35_510_000 + index}`,
    address,
    hours: ALL_DAY_HOURS,
    modes: ['pickup', 'delivery'],
    deliveryFeeCents: 500,
    legalName: `${profile.name} Ltda.`,
    taxId: generateCnpj(),
    contactEmail: email,
    logoPhotoId: await storePhoto(pictures.renderLogo(sample.icon, hue)),
    coverPhotoId: await storePhoto(pictures.renderCover(itemIcons, hue)),
    ...profile,
  });

  const items: Item[] = [];
  for (const [sectionName, sampleItems] of Object.entries(sample.sections)) {
    const section: Section = await owner.api.post(`/businesses/${business.id}/sections`, {
      name: sectionName,
    });
    for (const [itemName, priceCents, icon, description, extras] of sampleItems) {
      const photoId = await storePhoto(pictures.renderItem(typeof icon === 'string' ? [icon] : icon, hue));
      const item = { sectionId: section.id, name: itemName, priceCents, description, photoId, ...extras };
      items.push(await owner.api.post(`/businesses/${business.id}/items`, item));
    }
  }
  await owner.api.put(`/businesses/${business.id}/payout-key`, {
    type: 'email',
    value: email,
    password: SAMPLE_PASSWORD,
  });
  for (const coupon of sample.coupons ?? [])
    await owner.api.post(`/businesses/${business.id}/coupons`, coupon);
  return { sample, owner, business, items };
}
