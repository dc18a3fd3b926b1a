import { promisify } from 'node:util';
import { constants, gunzip } from 'node:zlib';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';
import { requireUnlistedAccess } from '../businesses/require-unlisted-access';
import type { AppContext } from '../context';
import { requireFound } from '../http/errors';
import { authenticateRequest } from '../http/mount-route';
import { type EncodedCatalog, getEncodedCatalog } from './catalog-cache';
import { readCatalogState } from './read-catalog-state';

const gunzipAsync = promisify(gunzip);

async function createCatalogResponse(hono: Context, catalog: EncodedCatalog): Promise<Response> {
  const cacheHeaders = { ETag: catalog.etag, 'Cache-Control': 'no-cache', Vary: 'Accept-Encoding' };
  if (hono.req.header('if-none-match')?.includes(catalog.etag))
    return new Response(null, { status: 304, headers: cacheHeaders });

  const headers = { ...cacheHeaders, 'Content-Type': 'application/json' };
  if (accepts(hono, { header: 'Accept-Encoding', supports: ['gzip'], default: 'identity' }) === 'gzip')
    return new Response(catalog.gzippedJson, { headers: { ...headers, 'Content-Encoding': 'gzip' } });
  // A chunk that fits the whole result makes it one allocation and one trip to the thread pool.
  const chunkSize = catalog.jsonByteLength + constants.Z_MIN_CHUNK;
  return new Response(await gunzipAsync(catalog.gzippedJson, { chunkSize }), { headers });
}

/** Costs one indexed lookup when cached. The caller is identified only if the business is unlisted. */
export async function serveCatalog(
  context: AppContext,
  hono: Context,
  businessId: string,
): Promise<Response> {
  const { version, isListed } = requireFound(await readCatalogState(context, businessId), 'Business');
  if (!isListed)
    await requireUnlistedAccess(context.db, await authenticateRequest(context, hono, 'optional'), businessId);
  return createCatalogResponse(hono, await getEncodedCatalog(context, businessId, version));
}
