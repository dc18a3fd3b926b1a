// The entry point of the child process that run-parser.ts starts.
import type { ImportOptions } from '@freguesia/core/api/catalog-import';
import { parseCatalogFile } from './parse-file';

process.on('message', async ({ bytes, options }: { bytes: Buffer; options: ImportOptions }) => {
  process.send?.(await parseCatalogFile(bytes, options));
});
