import { setImmediate } from 'node:timers/promises';
import { type AppContext, definePerServer } from '../context';

interface PendingBatch<Row> {
  keys: string[];
  rowsByKey?: Promise<Map<string, Row>>;
}

/**
 * Declares a lookup whose calls in one turn of the event loop share one statement, since a round trip
 * costs more than the query. The statement starts after all of the calls, so each caller sees every
 * change that was committed before its request.
 */
export function defineBatchLoader<Row>(
  loadRows: (context: AppContext, keys: string[]) => Promise<Row[]>,
  getKey: (row: Row) => string,
): (context: AppContext, key: string) => Promise<Row | undefined> {
  const getPendingBatch = definePerServer((): PendingBatch<Row> => ({ keys: [] }));
  return async (context, key) => {
    const batch = getPendingBatch(context);
    batch.keys.push(key);
    batch.rowsByKey ??= setImmediate().then(async () => {
      batch.rowsByKey = undefined;
      const rows = await loadRows(context, [...new Set(batch.keys.splice(0))]);
      return new Map(rows.map((row) => [getKey(row), row]));
    });
    return (await batch.rowsByKey).get(key);
  };
}
