import { MINUTE_MS, SECOND_MS } from '@freguesia/core/durations';
import { definePerServer } from '../context';
import type { GatewayError } from '../gateways/gateway-error';

const FAILURE_THRESHOLD = 10;
const DEFAULT_COOLDOWN_MS = 10 * SECOND_MS;
const MAX_COOLDOWN_MS = 5 * MINUTE_MS;

/** Stops the reconciler from calling a provider that is down or has limited our rate. */
export class CircuitBreaker {
  private consecutiveFailureCount = 0;
  private openedAtMs = 0;
  private openUntilMs = 0;

  isOpen(now: Date): boolean {
    return this.openedAtMs <= now.getTime() && now.getTime() < this.openUntilMs;
  }

  recordSuccess(): void {
    this.consecutiveFailureCount = 0;
  }

  recordFailure(error: GatewayError, now: Date): void {
    this.consecutiveFailureCount += 1;
    if (error.kind !== 'rate_limited' && this.consecutiveFailureCount < FAILURE_THRESHOLD) return;
    const cooldownMs = Math.min(error.retryAfterMs ?? DEFAULT_COOLDOWN_MS, MAX_COOLDOWN_MS);
    this.openUntilMs = Math.max(this.isOpen(now) ? this.openUntilMs : 0, now.getTime() + cooldownMs);
    this.openedAtMs = now.getTime();
  }
}

export const getCircuitBreakers = definePerServer(() => ({
  pix: new CircuitBreaker(),
  card: new CircuitBreaker(),
}));
