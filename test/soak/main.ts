import { parseArgs } from 'node:util';
import { runSoak } from './run-soak';

const MAX_PRINTED_FAILURES = 5;

function parsePositiveInteger(optionName: string, text: string) {
  if (/^[1-9]\d{0,8}$/.test(text)) return Number(text);
  console.error(`--${optionName} must be a positive integer, got "${text}"`);
  process.exit(2);
}

function printRow(label: string, value: string | number | object) {
  const text =
    typeof value === 'object'
      ? Object.entries(value)
          .map(([key, count]) => `${count} ${key}`)
          .join(', ')
      : value;
  console.log(`${label.padEnd(22)}${text}`);
}

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, orders: { type: 'string', default: '5000' } },
});
const seed = parsePositiveInteger('seed', values.seed);
const orderCount = parsePositiveInteger('orders', values.orders);

printRow('Seed', seed);
const { figures, failures, loggedErrorCounts } = await runSoak({
  seed,
  orderCount,
  killCount: Math.ceil(orderCount / 250),
  concurrency: 64,
  clockRate: 60,
});
for (const [label, value] of Object.entries(figures)) printRow(label, value);
printRow('Duration', `${Math.round(process.uptime())} s`);
for (const [label, entries] of Object.entries(failures))
  printRow(label, [entries.length, ...entries.slice(0, MAX_PRINTED_FAILURES)].join('\n  '));

const hasFailed = Object.values(failures).some((entries) => entries.length > 0);
if (hasFailed || process.env.PRINT_SERVER_ERRORS)
  console.log('Errors that the servers logged:', loggedErrorCounts);
process.exitCode = hasFailed ? 1 : 0;
