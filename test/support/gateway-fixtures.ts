import { PAYMENT_TIMEOUT_MS } from '@freguesia/core/durations';
import type { NewCardCharge } from '@freguesia/server/gateways/card/card-gateway';
import { createProviderId } from '@freguesia/server/gateways/payment-gateway';
import { onTestFinished } from 'vitest';
import {
  startStandIns,
  type StandInOptions,
  type StandIns,
} from '../../dev/server/stand-ins/start-stand-ins';

/** Starts stand-ins that stop when the current test finishes. */
export async function startTestStandIns(options: Partial<StandInOptions> = {}) {
  const standIns = await startStandIns({ port: 0, ...options });
  onTestFinished(() => standIns.stop());
  return standIns;
}

/** Builds a charge of 5000 centavos that suits both gateways. */
export function buildCharge(overrides: Partial<NewCardCharge> = {}): NewCardCharge {
  return {
    id: createProviderId(),
    amountCents: 5000,
    expiresAt: new Date(Date.now() + PAYMENT_TIMEOUT_MS),
    description: 'Pedido A1B2C3',
    returnUrl: 'https://freguesia.example/return',
    language: 'pt-BR',
    ...overrides,
  };
}

export function buildRefund(payment: { reference: string }, amountCents: number) {
  return { id: createProviderId(), paymentReference: payment.reference, amountCents };
}

/** Returns the real client and the stand-in provider of a payment method. */
export function selectMethod(standIns: StandIns, method: 'pix' | 'card') {
  return {
    gateway: standIns.gateways[method],
    provider: method === 'pix' ? standIns.bank : standIns.cardGateway,
  };
}
