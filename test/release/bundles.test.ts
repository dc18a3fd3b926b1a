import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../../dev/server/sample-town/logins';
import { REPOSITORY_ROOT } from '../support/npm-script';

const BUNDLE_DIRECTORIES = {
  web: 'mobile/dist/web/_expo/static/js/web',
  android: 'mobile/dist/native/_expo/static/js/android',
  ios: 'mobile/dist/native/_expo/static/js/ios',
  server: 'server/dist',
};
/** Metro writes paths from the repository root, and esbuild from the output directory. */
const TOOLING_SOURCE_PATTERN = /^(\/|(\.\.\/)+)(dev|test)\//;

function readFiles(directory: string, fileNamePattern: RegExp) {
  return readdirSync(join(REPOSITORY_ROOT, directory))
    .filter((fileName) => fileNamePattern.test(fileName))
    .map((fileName) => readFileSync(join(REPOSITORY_ROOT, directory, fileName), 'utf8'));
}

test.each(Object.entries(BUNDLE_DIRECTORIES))(
  'the %s bundle has no module from dev/ or test/',
  (_target, directory) => {
    const sourcePaths = readFiles(directory, /\.map$/).flatMap((sourceMap) => JSON.parse(sourceMap).sources);
    expect(sourcePaths).toContainEqual(expect.stringMatching(/^(\/|(\.\.\/)+)core\/src\/money\.ts$/));
    expect(sourcePaths.filter((path) => TOOLING_SOURCE_PATTERN.test(path))).toEqual([]);
  },
);

test.each(Object.entries(BUNDLE_DIRECTORIES))('the %s bundle has no sample login', (_target, directory) => {
  const code = readFiles(directory, /\.(js|hbc)$/).join('');
  const searchedTexts = ['/auth/login', SAMPLE_PASSWORD, SAMPLE_LOGINS.customer.email];
  expect(searchedTexts.filter((text) => code.includes(text))).toEqual(['/auth/login']);
});
