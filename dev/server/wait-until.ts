import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

type Falsy = false | null | undefined;

/** Polls `check` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  description: string,
  check: () => Promise<Value | Falsy> | Value | Falsy,
  timeoutMs = 60_000,
): Promise<Value> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await check();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
}
