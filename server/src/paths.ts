import { fileURLToPath } from 'node:url';

// server/src and the bundle in server/dist are at the same depth, so these resolve from both.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../../mobile/dist/web', import.meta.url));
export const SOURCE_DIRECTORY = fileURLToPath(new URL('../src', import.meta.url));
