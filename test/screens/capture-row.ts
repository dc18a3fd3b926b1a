import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ViewportSize } from '@playwright/test';
import { waitUntil } from '../../dev/server/wait-until';
import type { DeviceSession } from './device-session';
import { findRawKeys, findSmallTargets, readLayoutSignature, scaleText } from './page-inspection';
import type { Scenario } from './scenario';
import type { ScreenRow } from './screen-row';

export interface CaptureOptions {
  scenario: Scenario;
  viewports: ViewportSize[];
  outputDirectory: string;
  reportProblem: (screenName: string, description: string) => void;
}

export interface ScaledRow extends ScreenRow {
  fontScale?: number;
}

const RESIZE_QUIET_MS = 100;
/** Longer than the debounce delay of the search fields. */
const STEP_QUIET_MS = 400;

export function formatViewport({ width, height }: ViewportSize) {
  return `${width}x${height}`;
}

class RowCapture {
  constructor(
    private readonly session: DeviceSession,
    private readonly row: ScaledRow,
    private readonly options: CaptureOptions,
  ) {}

  async captureAll() {
    const { page, network } = this.session;
    const { route, getParameter, query = '', hasQueryStates, hasCachedState } = this.row;
    const url = `/app${route.replace(/\[\w+\]/, getParameter?.(this.options.scenario) ?? '')}${query}`;
    await page.setViewportSize(this.options.viewports[0]);
    await network.openPage(url, hasQueryStates ? 'stalled' : 'online');
    await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();

    if (hasQueryStates) await this.captureQueryStates();
    await this.waitForContent();
    await this.captureViewports();
    if (hasCachedState) await this.captureOffline('offline-cached');
    await this.captureViews();
  }

  private async captureQueryStates() {
    const { page, network, texts } = this.session;
    await page.getByRole('progressbar').first().waitFor();
    await this.captureViewports('loading');
    await network.setMode('failing');
    await page.getByRole('button', { name: texts.common.retry }).first().waitFor();
    await this.captureViewports('error');
    await this.captureOffline('offline');
  }

  private async captureOffline(stateName: string) {
    const { page, network, texts } = this.session;
    const banner = page.getByRole('alert').filter({ hasText: texts.common.offline }).first();
    const alarmBar = page.getByText(texts.counter.alarm.disconnected);
    await network.setMode('offline');
    await banner.or(alarmBar).first().waitFor();
    await this.captureViewports(stateName);
    await network.setMode('online');
    await banner.or(alarmBar).first().waitFor({ state: 'hidden' });
  }

  private async captureViews() {
    const { page, texts } = this.session;
    const dialog = page.locator('[aria-modal="true"]');
    for (const [viewName, steps] of Object.entries(this.row.views ?? {})) {
      await page.setViewportSize(this.options.viewports[0]);
      if (await dialog.isVisible()) {
        await page.keyboard.press('Escape');
        await dialog.waitFor({ state: 'hidden' });
      }
      await this.waitForStableLayout(RESIZE_QUIET_MS);
      for (const step of steps) {
        await step(page, texts);
        await this.waitForContent();
      }
      await this.captureViewports(viewName);
    }
  }

  private async captureViewports(stateName?: string) {
    const { page } = this.session;
    const { viewports, outputDirectory, reportProblem } = this.options;
    const name = stateName ? `${this.row.name}--${stateName}` : this.row.name;
    for (const viewport of viewports) {
      await page.setViewportSize(viewport);
      await this.waitForStableLayout(RESIZE_QUIET_MS);
      await page.screenshot({ path: path.join(outputDirectory, formatViewport(viewport), `${name}.png`) });
      const problems = [...(await findRawKeys(page)), ...(await findSmallTargets(page))];
      for (const description of problems) reportProblem(name, description);
    }
  }

  private async waitForContent() {
    const { page, texts } = this.session;
    await this.waitForStableLayout(STEP_QUIET_MS);
    await page.getByRole('progressbar', { name: texts.common.loading }).first().waitFor({ state: 'hidden' });
  }

  private waitForStableLayout(quietMs: number) {
    const { page, network } = this.session;
    return waitUntil('the layout is stable', async () => {
      if (!network.isIdle()) return false;
      if (this.row.fontScale) await scaleText(page, this.row.fontScale);
      const signature = await readLayoutSignature(page);
      await sleep(quietMs);
      return network.isIdle() && signature === (await readLayoutSignature(page));
    });
  }
}

/** Saves the row's pictures and reports its problems. A step that fails ends the row, not the run. */
export async function captureRow(session: DeviceSession, row: ScaledRow, options: CaptureOptions) {
  try {
    await new RowCapture(session, row, options).captureAll();
  } catch (error) {
    options.reportProblem(row.name, `Capture of ${session.page.url()} failed: ${error.message}`);
    await session.page.screenshot({ path: path.join(options.outputDirectory, 'failed', `${row.name}.png`) });
  }
  for (const message of session.consoleErrors.splice(0))
    options.reportProblem(row.name, `Console error: ${message}`);
}
