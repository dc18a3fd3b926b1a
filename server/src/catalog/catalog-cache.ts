import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { type AppContext, definePerServer } from '../context';
import { loadCatalogJson } from './load-items';

export interface EncodedCatalog {
  gzippedJson: Uint8Array;
  jsonByteLength: number;
  etag: string;
}

interface CacheEntry {
  version: number;
  /** A promise, so that concurrent requests share one rebuild. */
  catalog: Promise<EncodedCatalog>;
}

const MAX_CACHE_BYTES = 48 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 1024;

const gzipAsync = promisify(gzip);
const getCache = definePerServer(() => new LRUCache<string, CacheEntry>({ maxSize: MAX_CACHE_BYTES }));

async function encodeCatalog(catalogJson: string): Promise<EncodedCatalog> {
  const json = Buffer.from(catalogJson);
  return {
    // zlib returns a view of a larger buffer; the copy holds only the bytes that the cache counts.
    gzippedJson: new Uint8Array(await gzipAsync(json)),
    jsonByteLength: json.length,
    etag: `W/"${hash('sha1', json, 'base64url')}"`,
  };
}

/** Returns the catalog as of `version` or later. The caller reads `version` from the database first. */
export async function getEncodedCatalog(
  context: AppContext,
  businessId: string,
  version: number,
): Promise<EncodedCatalog> {
  const cache = getCache(context);
  const cachedEntry = cache.get(businessId);
  if (cachedEntry?.version === version) return cachedEntry.catalog;

  const entry = { version, catalog: loadCatalogJson(context.db, businessId).then(encodeCatalog) };
  cache.set(businessId, entry, { size: ENTRY_OVERHEAD_BYTES });
  try {
    const catalog = await entry.catalog;
    // lru-cache updates an entry's size only when its value is a different object.
    if (cache.peek(businessId) === entry)
      cache.set(businessId, { ...entry }, { size: ENTRY_OVERHEAD_BYTES + catalog.gzippedJson.length });
    return catalog;
  } catch (error) {
    cache.delete(businessId);
    throw error;
  }
}
