import type { ImportOptions } from '@freguesia/core/api/catalog-import';
import type { AppContext } from '../context';
import { createUnparsedFile, type ParsedFile } from './parsed-file';
import { createProblem } from './problems';
import { runChildProcess } from './run-child-process';

export async function runParser(
  context: AppContext,
  bytes: Buffer,
  options: ImportOptions,
): Promise<ParsedFile> {
  const file = await runChildProcess<ParsedFile>(context, 'catalog-import/parser-process.ts', {
    bytes,
    options,
  });
  return file ?? createUnparsedFile(createProblem(1, 'too_large'));
}
