import { expect, test } from 'vitest';
import { MINUTE_MS } from '@freguesia/core/durations';
import { runSoak } from '../soak/run-soak';

test('a short soak loses no order and no centavo', { timeout: 5 * MINUTE_MS }, async () => {
  const { figures, failures } = await runSoak({
    seed: 1,
    orderCount: 120,
    killCount: 2,
    concurrency: 24,
    clockRate: 200,
  });

  expect(figures.SIGKILLs).toBe(2);
  expect(Object.entries(failures).filter(([, entries]) => entries.length > 0)).toEqual([]);
});
