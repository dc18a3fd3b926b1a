import { max } from 'drizzle-orm';
import { normalizeSearchText } from '@freguesia/core/search-text';
import { businesses, type BusinessRow } from '../businesses/tables';
import { type AppContext, definePerServer } from '../context';
import { getOnlyRow } from '../database/queries';
import { listingVersions } from '../discovery/tables';

type DirectoryEntry = Pick<BusinessRow, 'id' | 'phone' | 'taxId'> & { searchText: string };

const getDirectoryCache = definePerServer<{ version: number | null; entries: DirectoryEntry[] }>(() => ({
  version: null,
  entries: [],
}));

/** The searchable fields of every business, unlisted ones too. Cached per process until a business changes. */
export async function loadBusinessDirectory(context: AppContext): Promise<DirectoryEntry[]> {
  const cache = getDirectoryCache(context);
  const { version } = getOnlyRow(
    await context.db.select({ version: max(listingVersions.version) }).from(listingVersions),
  );
  if (version === cache.version) return cache.entries;

  const { id, name, legalName, phone, taxId } = businesses;
  const rows = await context.db.select({ id, name, legalName, phone, taxId }).from(businesses);
  const entries = rows.map((row) => ({
    id: row.id,
    phone: row.phone,
    taxId: row.taxId,
    searchText: normalizeSearchText(`${row.name} ${row.legalName ?? ''}`),
  }));
  Object.assign(cache, { version, entries });
  return entries;
}
