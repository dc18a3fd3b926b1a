// Expo's hash in a script's name ignores the names of the scripts that it imports. After a release that
// changes only one of those, browsers would keep the cached importer and request a file that is gone.
// This derives every name from the whole build instead.
import { hash } from 'node:crypto';
import { readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { WEB_BUILD_DIRECTORY } from '../src/paths';

const NAME_HASH_PATTERN = /[0-9a-f]{32}(?=\.js\b)/g;

const [buildDirectory = WEB_BUILD_DIRECTORY] = process.argv.slice(2);
const scriptDirectory = join(buildDirectory, '_expo/static/js/web');
const fileNames = (await readdir(scriptDirectory)).sort();

function replaceHashes(text: string): string {
  return text.replace(NAME_HASH_PATTERN, (oldHash) => hash('md5', [oldHash, ...fileNames].join()));
}

const paths = [join(buildDirectory, 'index.html'), ...fileNames.map((name) => join(scriptDirectory, name))];
for (const path of paths) {
  await writeFile(path, replaceHashes(await readFile(path, 'utf8')));
  await rename(path, replaceHashes(path));
}
