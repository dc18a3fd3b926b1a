import type { Json } from '../../dev/server/api-client';
import { buildBusiness, createUser } from './factories';

export type EmptyShop = Awaited<ReturnType<typeof createEmptyShop>>;

export async function createEmptyShop(server: { url: string }) {
  const owner = await createUser(server);
  return { owner, business: await owner.api.post('/businesses', buildBusiness()) };
}

export function importFile(
  { owner, business }: EmptyShop,
  content: string | Uint8Array,
  options: Json = {},
  query = '',
) {
  const form = new FormData();
  form.set('file', new Blob([content]), 'catalog');
  form.set('options', JSON.stringify(options));
  return owner.api.request('POST', `/businesses/${business.id}/catalog/import${query}`, form);
}

/** Every item of the catalog, each with its `sectionName`. */
export async function listCatalogItems({ owner, business }: EmptyShop): Promise<Json[]> {
  const { sections } = await owner.api.get(`/businesses/${business.id}/catalog`);
  return sections.flatMap((section: Json) =>
    section.items.map((item: Json) => ({ ...item, sectionName: section.name })),
  );
}
