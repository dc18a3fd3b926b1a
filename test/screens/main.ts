// `npm run screens`: saves a picture of every screen, as <directory>/<language>/<viewport>/<name>.png.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { type Browser, chromium } from '@playwright/test';
import { MINUTE_MS } from '@freguesia/core/durations';
import { LANGUAGES } from '@freguesia/core/languages';
import { createLaunchOptions } from '../e2e/support/chromium';
import { WEB_ROOT } from '../e2e/support/fixtures';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT, WIDE_VIEWPORT } from '../e2e/support/viewports';
import { startTestServer, type TestServer } from '../support/test-server';
import { captureRow, formatViewport, type ScaledRow } from './capture-row';
import { openDeviceSession } from './device-session';
import { createScenario } from './scenario';
import { SCREEN_ROWS } from './screen-rows';

const USAGE = `Usage: npm run screens -- <directory> [options]
  --only <pattern>    Screens whose name matches a regular expression
  --language <name>   pt-BR or en
  --viewport <size>   360x640, 390x844 or 1280x800; may be repeated
  --pixel-ratio <n>   Device pixels per point (default 1)
  --skip-states       Leave out the loading, error and offline states
  --skip-build        Use the existing web build`;

function removeStates(row: ScaledRow) {
  return { ...row, hasQueryStates: false, hasCachedState: false };
}

const LARGE_TEXT_ROWS: ScaledRow[] = SCREEN_ROWS.filter((row) => row.hasLargeText).map((row) => ({
  ...removeStates(row),
  name: `large-${row.name}`,
  fontScale: 2,
}));

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    only: { type: 'string', default: '' },
    language: { type: 'string' },
    viewport: { type: 'string', multiple: true },
    'pixel-ratio': { type: 'string', default: '1' },
    'skip-states': { type: 'boolean' },
    'skip-build': { type: 'boolean' },
  },
});
const [directory] = positionals;
const pixelRatio = Number(values['pixel-ratio']);
const rows = [...SCREEN_ROWS, ...LARGE_TEXT_ROWS]
  .filter(({ name }) => new RegExp(values.only).test(name))
  .map((row) => (values['skip-states'] ? removeStates(row) : row));
const languages = LANGUAGES.filter((language) => !values.language || language === values.language);
const viewports = [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT, WIDE_VIEWPORT].filter(
  (viewport) => values.viewport?.includes(formatViewport(viewport)) ?? true,
);
if (!directory || !pixelRatio || [rows, languages, viewports].some((selection) => selection.length === 0)) {
  console.error(USAGE);
  process.exit(2);
}

/** Each problem is listed once, with the first screen that has it. */
const problems = new Set<string>();

function reportProblem(screenName: string, description: string) {
  if (problems.has(description)) return;
  problems.add(description);
  console.error(`  ${screenName}: ${description}`);
}

async function captureScreens(browser: Browser, servers: TestServer[]) {
  const [townServer, emptyServer, longNameServer] = servers;
  const scenario = await createScenario({ townServer, emptyServer, longNameServer });
  const captureTime = new Date(Date.now() + MINUTE_MS);

  for (const language of languages) {
    const outputDirectory = path.resolve(process.env.INIT_CWD ?? '', directory, language);
    for (const deviceName of new Set(rows.map((row) => row.device))) {
      const session = await openDeviceSession(browser, scenario.devices[deviceName], language, pixelRatio);
      for (const row of rows.filter(({ device }) => device === deviceName)) {
        console.log(`${language} ${row.name}`);
        // Otherwise the waiting orders would time out during the run.
        await Promise.all(servers.map((server) => server.standIns.clock.set(captureTime)));
        await captureRow(session, row, { scenario, viewports, outputDirectory, reportProblem });
      }
      await session.page.context().close();
    }
  }
}

if (!values['skip-build']) execFileSync('npm', ['run', 'build:web'], { stdio: 'inherit' });
const browser = await chromium.launch(createLaunchOptions());
const servers = await Promise.all(
  Array.from({ length: 3 }, () => startTestServer({ webRoot: WEB_ROOT, commissionBasisPoints: 800 })),
);
try {
  await captureScreens(browser, servers);
} finally {
  await browser.close();
  await Promise.all(servers.map((server) => server.stop()));
}
console.log(`Problems: ${problems.size}`);
process.exitCode = problems.size > 0 ? 1 : 0;
