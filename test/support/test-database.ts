import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  findDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/server/local-postgres';

export { dropDatabase } from '../../dev/server/local-postgres';

/** Creates an empty database with a random name and returns its URL. */
export async function createTestDatabase() {
  const databaseUrl = replaceDatabaseName(
    await findDatabaseUrl(),
    `freguesia_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}
