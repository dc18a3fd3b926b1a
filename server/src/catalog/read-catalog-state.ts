import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { isBusinessListed } from '../businesses/access';
import { businesses } from '../businesses/tables';
import { type AppContext, definePerServer } from '../context';
import { prepareQuery } from '../database/queries';

interface CatalogState {
  businessId: string;
  version: number;
  isListed: boolean;
}

interface PendingBatch {
  businessIds: string[];
  states?: Promise<CatalogState[]>;
}

const statesQuery = prepareQuery((executor) =>
  executor
    .select({
      businessId: businesses.id,
      version: businesses.catalogVersion,
      isListed: sql<boolean>`${isBusinessListed}`,
    })
    .from(businesses)
    .where(sql`${businesses.id} = any(${sql.placeholder('businessIds')})`)
    .prepare('read_catalog_states'),
);

const getPendingBatch = definePerServer((): PendingBatch => ({ businessIds: [] }));

/**
 * Calls made in one turn of the event loop share one statement. It starts after all of them,
 * so each caller sees every change that was committed before its request.
 */
export async function readCatalogState(
  context: AppContext,
  businessId: string,
): Promise<CatalogState | undefined> {
  const batch = getPendingBatch(context);
  batch.businessIds.push(businessId);
  batch.states ??= setImmediate().then(() => {
    batch.states = undefined;
    return statesQuery(context.db).execute({ businessIds: batch.businessIds.splice(0) });
  });
  return (await batch.states).find((state) => state.businessId === businessId);
}
