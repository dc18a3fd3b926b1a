import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { inject } from 'vitest';

declare module 'vitest' {
  interface ProvidedContext {
    dataDirectory: string;
  }
}

/** Resolves `relativePath` in the directory given to `npm run test:conformance`. */
export function getDataPath(relativePath: string) {
  return join(inject('dataDirectory'), relativePath);
}

export function readDataFile(relativePath: string) {
  return readFileSync(getDataPath(relativePath), 'utf8');
}
