import { auditCommand } from '../audit/audit-command';
import { connectDatabase } from '../database/connection';
import { isDatabaseUnavailable } from '../database/queries';
import { loadEnvFile } from '../env-file';
import { createLogger } from '../logger';
import { grantCommand, revokeCommand } from '../operator/role-commands';
import { importStreetsCommand } from '../streets/import-streets';
import { type Command, CommandError } from './command';

const POOL_SIZE = 4;

const commands: Command[] = [
  // In the order that the usage text lists them.
  auditCommand,
  importStreetsCommand,
  grantCommand,
  revokeCommand,
];

function formatUsage(): string {
  const lines = commands.map(
    ({ name, parameterNames, summary }) => `  ${[name, ...parameterNames].join(' ').padEnd(24)}${summary}`,
  );
  return ['Usage: npm run operator -- <command>', ...lines].join('\n');
}

async function runCommand([name, ...parameters]: string[]): Promise<number> {
  const command = commands.find((candidate) => candidate.name === name);
  if (!command || parameters.length !== command.parameterNames.length) throw new CommandError(formatUsage());
  if (!process.env.DATABASE_URL)
    throw new CommandError('Set DATABASE_URL to the address of the PostgreSQL database.');

  const db = connectDatabase(process.env.DATABASE_URL, POOL_SIZE, createLogger('warn'));
  try {
    return await command.run(db, parameters);
  } catch (error) {
    throw isDatabaseUnavailable(error)
      ? new CommandError('PostgreSQL is unreachable at DATABASE_URL.')
      : error;
  } finally {
    await db.$client.end();
  }
}

loadEnvFile();
try {
  process.exitCode = await runCommand(process.argv.slice(2));
} catch (error) {
  if (!(error instanceof CommandError)) throw error;
  console.error(error.message);
  process.exitCode = 2;
}
