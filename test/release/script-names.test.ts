import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { expect, onTestFinished, test } from 'vitest';
import { REPOSITORY_ROOT } from '../support/npm-script';

const ENTRY_NAME = `index-${'0'.repeat(32)}.js`;

/** Rehashes a build whose entry script imports `importedName`, and returns the entry's new name. */
function rehashBuild(importedName: string) {
  const directory = mkdtempSync(`${tmpdir()}/web-build-`);
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const scriptDirectory = `${directory}/_expo/static/js/web`;
  mkdirSync(scriptDirectory, { recursive: true });
  writeFileSync(`${directory}/index.html`, ENTRY_NAME);
  writeFileSync(`${scriptDirectory}/${ENTRY_NAME}`, importedName);
  writeFileSync(`${scriptDirectory}/${importedName}`, '');
  execFileSync('npx', ['tsx', 'server/scripts/rehash-web-scripts.ts', directory], { cwd: REPOSITORY_ROOT });
  return readFileSync(`${directory}/index.html`, 'utf8');
}

test('the entry script is renamed when only a script that it imports changes', () => {
  expect(rehashBuild(`routes-${'1'.repeat(32)}.js`)).not.toBe(rehashBuild(`routes-${'2'.repeat(32)}.js`));
});
