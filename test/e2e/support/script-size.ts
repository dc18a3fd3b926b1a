import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { WEB_ROOT } from './fixtures';

/** `urlPath` starts with /app. */
export function readScript(urlPath: string) {
  return readFileSync(path.join(WEB_ROOT, path.posix.relative('/app', urlPath)));
}

export function sumGzippedBytes(urlPaths: string[]) {
  return urlPaths.reduce((total, urlPath) => total + gzipSync(readScript(urlPath), { level: 9 }).length, 0);
}
