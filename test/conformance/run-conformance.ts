import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { startVitest } from 'vitest/node';

const [directoryArgument, ...fileFilters] = process.argv.slice(2);
// npm runs scripts in the project's root and keeps the caller's directory in INIT_CWD.
const dataDirectory = directoryArgument && resolve(process.env.INIT_CWD ?? '.', directoryArgument);
if (!dataDirectory || !existsSync(dataDirectory)) {
  console.error(
    'Usage: npm run test:conformance -- <directory>\ndocs/testing.md lists the files that it must hold.',
  );
  process.exit(2);
}

await startVitest('test', fileFilters, {
  config: join(import.meta.dirname, 'vitest.config.ts'),
  watch: false,
  provide: { dataDirectory },
});
