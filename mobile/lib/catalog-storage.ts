import type { Catalog } from '@freguesia/core/api/catalog';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAccountStorageKey } from './account-storage';

/** Android cannot read back an AsyncStorage value larger than 2 MB. */
const MAX_CATALOG_BYTES = 1_900_000;
/** Android allows 6 MB in all and browsers about 5, and the query cache takes up to 2. */
const MAX_TOTAL_BYTES = 2_800_000;

/** Most recently saved first. */
type CatalogIndex = { businessId: string; byteCount: number }[];

/** Saves run one at a time, because each rewrites the index. */
let lastSave: Promise<void> = Promise.resolve();

function getCatalogKey(userId: string, businessId: string): string {
  return getAccountStorageKey(userId, `catalog.${businessId}`);
}

async function writeCatalog(userId: string, businessId: string, catalog: Catalog): Promise<void> {
  const indexKey = getAccountStorageKey(userId, 'catalog-index');
  const previousIndex = JSON.parse((await AsyncStorage.getItem(indexKey)) ?? '[]') as CatalogIndex;
  const json = JSON.stringify(catalog);
  const byteCount = new TextEncoder().encode(json).length;
  if (byteCount > MAX_CATALOG_BYTES) return AsyncStorage.removeItem(getCatalogKey(userId, businessId));

  const index: CatalogIndex = [{ businessId, byteCount }];
  let totalBytes = byteCount;
  for (const entry of previousIndex.filter((previous) => previous.businessId !== businessId)) {
    totalBytes += entry.byteCount;
    if (totalBytes <= MAX_TOTAL_BYTES) index.push(entry);
    else await AsyncStorage.removeItem(getCatalogKey(userId, entry.businessId));
  }
  await AsyncStorage.setItem(indexKey, JSON.stringify(index));
  await AsyncStorage.setItem(getCatalogKey(userId, businessId), json);
}

/**
 * Keeps a catalog for offline use, and evicts the least recently saved ones. Catalogs are stored apart
 * from the query cache, which is rewritten whole after every poll. A failure only costs the offline copy.
 */
export function saveCatalog(userId: string, businessId: string, catalog: Catalog): Promise<void> {
  lastSave = lastSave.then(() => writeCatalog(userId, businessId, catalog)).catch(() => undefined);
  return lastSave;
}

export function loadSavedCatalog(userId: string, businessId: string): Promise<Catalog | null> {
  return AsyncStorage.getItem(getCatalogKey(userId, businessId))
    .then((json) => JSON.parse(json ?? 'null') as Catalog | null)
    .catch(() => null);
}
