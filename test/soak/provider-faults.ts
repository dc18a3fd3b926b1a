import { setTimeout as sleep } from 'node:timers/promises';
import type { Fault } from '../../dev/server/stand-ins/request-interceptors';
import type { StandIns } from '../../dev/server/stand-ins/start-stand-ins';
import type { Random } from './random';
import { PROVIDER_TIMEOUT_MS } from './server-cluster';

/** Applies twice to each request: before it takes effect, and after. */
const FAULT_PROBABILITY = 0.02;

async function createFault(random: Random): Promise<Fault | undefined> {
  switch (random.pickWeighted({ drop: 8, error: 8, timeout: 3, rateLimit: 1 })) {
    case 'drop':
      return 'drop';
    case 'error':
      return { status: random.pickOne([500, 502, 503]) };
    case 'rateLimit':
      return { status: 429, retryAfterSeconds: 5 };
    case 'timeout':
      // The request continues after its client's timeout.
      return sleep(PROVIDER_TIMEOUT_MS * 1.5, undefined);
  }
}

/** Makes both providers time out, fail and lose replies at random, and fail some refunds, until stopped. */
export function injectProviderFaults({ bank, cardGateway }: StandIns, random: Random) {
  let faultCount = 0;
  for (const provider of [bank, cardGateway]) {
    provider.refundPolicy = () => random.pickWeighted({ succeeded: 16, failed: 3, pending: 1 });
    provider.requests.intercept(() => {
      if (!random.nextBoolean(FAULT_PROBABILITY)) return undefined;
      faultCount += 1;
      return createFault(random);
    });
  }

  return {
    getFaultCount: () => faultCount,
    /** Also ends the refunds that were left pending, with no webhook. */
    async stop() {
      for (const provider of [bank, cardGateway]) {
        provider.requests.clear();
        provider.refundPolicy = () => 'succeeded';
        for (const { id } of provider.listCharges())
          await provider.settleRefunds(id, random.pickOne(['succeeded', 'failed'] as const), { webhooks: 0 });
      }
    },
  };
}
