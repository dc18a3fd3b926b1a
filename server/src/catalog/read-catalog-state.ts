import { sql } from 'drizzle-orm';
import { isBusinessListed } from '../businesses/access';
import { businesses } from '../businesses/tables';
import { defineBatchLoader } from '../database/batch-loader';
import { isInArrayParameter, prepareQuery } from '../database/queries';

const statesQuery = prepareQuery((executor) =>
  executor
    .select({
      businessId: businesses.id,
      version: businesses.catalogVersion,
      isListed: sql<boolean>`${isBusinessListed}`,
    })
    .from(businesses)
    .where(isInArrayParameter(businesses.id, 'businessIds'))
    .prepare('read_catalog_states'),
);

export const readCatalogState = defineBatchLoader(
  ({ db }, businessIds) => statesQuery(db).execute({ businessIds }),
  (state) => state.businessId,
);
