import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { WEB_BUILD_DIRECTORY } from '../src/paths';

const COMPRESSIBLE_FILE_PATTERN = /\.(html|js|css|json|svg|ttf|ico|wav)$/;

/** The server sends these siblings to browsers that accept them. */
async function writeCompressedCopies(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }));
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
}

const paths = await readdir(WEB_BUILD_DIRECTORY, { recursive: true });
await Promise.all(
  paths
    .filter((path) => COMPRESSIBLE_FILE_PATTERN.test(path))
    .map((path) => writeCompressedCopies(join(WEB_BUILD_DIRECTORY, path))),
);
