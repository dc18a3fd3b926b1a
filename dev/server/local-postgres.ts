import { userInfo } from 'node:os';
import pg from 'pg';

/** The Unix socket directories of Debian's and Homebrew's builds, then TCP. */
const LOCAL_HOSTS = ['/var/run/postgresql', '/tmp', 'localhost'];
const MAINTENANCE_DATABASE = 'postgres';
const DEFAULT_DATABASE = 'freguesia_dev';
const UNKNOWN_DATABASE = '3D000';
const CONNECTION_TIMEOUT_MS = 10_000;

/** A problem with the developer's set-up. It is printed as one line, without a stack trace. */
export class SetupError extends Error {}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Rejects if the server is unreachable or refuses the role. */
async function checkDatabaseExists(databaseUrl: string): Promise<boolean> {
  try {
    await runStatement(databaseUrl, 'select');
    return true;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE) return false;
    throw error;
  }
}

/** DATABASE_URL if set, else the first local server that answers. The database itself may not exist yet. */
export async function findDatabaseUrl(): Promise<string> {
  const role = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const candidateUrls = process.env.DATABASE_URL
    ? [process.env.DATABASE_URL]
    : LOCAL_HOSTS.map((host) => `postgres://${role}@${encodeURIComponent(host)}/${DEFAULT_DATABASE}`);

  let failure = '';
  for (const candidateUrl of candidateUrls) {
    try {
      await checkDatabaseExists(candidateUrl);
      return candidateUrl;
    } catch (error) {
      failure = error instanceof Error && error.message ? error.message : 'connection refused';
    }
  }
  throw new SetupError(
    `Cannot reach PostgreSQL (${failure}). Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/${DEFAULT_DATABASE} for a role that can create databases.`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (await checkDatabaseExists(databaseUrl)) return;
  await runStatement(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE),
    `create database ${getQuotedDatabaseName(databaseUrl)} template template0 encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runStatement(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE),
    `drop database if exists ${getQuotedDatabaseName(databaseUrl)} with (force)`,
  );
}
