import type { Clock } from '@freguesia/server/gateways/clock';
import type { Store } from './store';

const STORE_KEY = 'clock-offset-ms';

/** System time plus an offset. A change applies at once; its promise resolves when the offset is stored. */
export class SettableClock implements Clock {
  /** Called after the clock moves back. */
  onRewind: ((now: Date) => Promise<void>) | null = null;
  private offsetMs = 0;

  constructor(private readonly store: Store) {}

  async load(): Promise<void> {
    [this.offsetMs = 0] = await this.store.list<number>(STORE_KEY);
  }

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  set(date: Date): Promise<void> {
    return this.advance(date.getTime() - this.now().getTime());
  }

  async advance(durationMs: number): Promise<void> {
    this.offsetMs += durationMs;
    await this.store.set(STORE_KEY, this.offsetMs);
    if (durationMs < 0) await this.onRewind?.(this.now());
  }
}
