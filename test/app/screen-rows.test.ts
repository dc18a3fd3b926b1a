import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { SCREEN_ROWS } from '../screens/screen-rows';

/** "(customer)/addresses/index.tsx" gives "/addresses". */
function convertToRoute(filePath: string) {
  const segments = filePath.replace(/\.tsx$/, '').split(/[\\/]/);
  return `/${segments.filter((segment) => !segment.startsWith('(') && segment !== 'index').join('/')}`;
}

test('`npm run screens` has a row for each route file and for no other route', () => {
  const routes = readdirSync(new URL('../../mobile/app', import.meta.url), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map(convertToRoute);

  expect(new Set(SCREEN_ROWS.map((row) => row.route))).toEqual(new Set(routes));
});

test('no two rows save to the same file name', () => {
  expect(new Set(SCREEN_ROWS.map((row) => row.name)).size).toBe(SCREEN_ROWS.length);
});
