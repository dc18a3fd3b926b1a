import type { TestServer } from './test-server';

/** Every row of every table as JSON text, by table name, read from one snapshot. */
export async function dumpTables(
  server: TestServer,
  excludedTables: string[] = [],
): Promise<Record<string, string>> {
  const tables = await server.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> all($1)`,
    [excludedTables],
  );
  const columns = tables.map(
    ({ tablename }) => `(
      select coalesce(string_agg(row_text, e'\\n' order by row_text), '')
      from (select to_jsonb(source)::text as row_text from "${tablename}" source) source_rows
    ) as "${tablename}"`,
  );
  const [dump] = await server.query(`select ${columns.join(', ')}`);
  return dump;
}

export async function listTablesContaining(server: TestServer, pattern: RegExp) {
  return Object.entries(await dumpTables(server))
    .flatMap(([name, rows]) => (pattern.test(rows) ? [name] : []))
    .sort();
}
