import { formatMoney } from '@freguesia/core/money';
import { html } from 'hono/html';
import type { Bank, BankCharge } from '../bank/bank';
import { getExpiry, getRemainingCents, sumPayments, type ChargeRecord } from '../books';
import type { CardChargeRecord, CardSwitch } from '../card/card-switch';
import type { Html } from './page-layout';

export const CHARGE_ACTIONS = ['pay', 'decline', 'reverse', 'complete-refunds', 'fail-refunds'] as const;

type ActionLabels = Partial<Record<(typeof CHARGE_ACTIONS)[number], string>>;

const MAX_ROW_COUNT = 8;

const PAY_LABELS = { open: 'Pay', paid: 'Pay again', expired: 'Pay late', removed: 'Pay late' };
const CARD_BADGES: Record<string, string> = {
  requires_payment_method: 'open',
  succeeded: 'paid',
  failed: 'declined',
};

export function renderBank(bank: Bank): Html {
  const rows = listLatest(bank.listCharges()).map((charge) => {
    const badge = getBankBadge(charge, bank.clock.now());
    return renderCharge('bank', charge, badge, {
      pay: PAY_LABELS[badge],
      ...getPaymentActions(charge, 'Fraud return'),
    });
  });
  return renderList(
    'PIX bank',
    describeTotals(bank),
    rows,
    'Place an order with PIX, and its charge appears here.',
  );
}

export function renderCardGateway(cardSwitch: CardSwitch): Html {
  const rows = listLatest(cardSwitch.listCharges()).map((charge) =>
    renderCharge('card', charge, CARD_BADGES[charge.status] ?? charge.status, getCardActions(charge)),
  );
  const emptyText = 'Place an order by card, and its charge appears here.';
  return renderList('Card gateway', describeTotals(cardSwitch), rows, emptyText);
}

/** Returns the last of `records`, newest first. */
export function listLatest<Entry>(records: Entry[]): Entry[] {
  return records.slice(-MAX_ROW_COUNT).reverse();
}

export function renderList(title: string, summary: string, rows: Html[], emptyText: string): Html {
  return html`
    <section aria-label="${title}">
      <div>
        <h2>${title}</h2>
        <p class="muted">${summary}</p>
      </div>
      <ul>
        ${rows.length > 0 ? rows : html`<li class="muted">${emptyText}</li>`}
      </ul>
    </section>
  `;
}

function getBankBadge(charge: BankCharge, now: Date): keyof typeof PAY_LABELS {
  if (charge.payments.length > 0) return 'paid';
  if (now >= getExpiry(charge)) return 'expired';
  return charge.status === 'ATIVA' ? 'open' : 'removed';
}

function getCardActions(charge: CardChargeRecord): ActionLabels {
  if (charge.status === 'succeeded') return getPaymentActions(charge, 'Lose a dispute');
  const isWaiting = charge.status === 'requires_payment_method' || charge.status === 'processing';
  return isWaiting ? { pay: 'Approve', decline: 'Decline' } : { pay: 'Approve late' };
}

function getPaymentActions({ payments }: ChargeRecord, reverseLabel: string): ActionLabels {
  if (sumPayments(payments).pendingRefundCents > 0) {
    return { 'complete-refunds': 'Complete refund', 'fail-refunds': 'Fail refund' };
  }
  return payments[0] && getRemainingCents(payments[0]) > 0 ? { reverse: reverseLabel } : {};
}

function describeTotals(provider: Bank | CardSwitch): string {
  const { receivedCents, refundedCents, reversedCents } = provider.getTotals();
  return `${formatMoney(receivedCents)} received · ${formatMoney(refundedCents)} refunded · ${formatMoney(reversedCents)} reversed`;
}

function renderCharge(
  provider: 'bank' | 'card',
  charge: ChargeRecord,
  badge: string,
  actions: ActionLabels,
): Html {
  const events = charge.payments.flatMap(({ amountCents, refunds, reversals }) => [
    `Received ${formatMoney(amountCents)}`,
    ...refunds.map((refund) => `Refund of ${formatMoney(refund.amountCents)} ${refund.status}`),
    ...reversals.map((reversal) => `Reversed ${formatMoney(reversal.amountCents)}`),
  ]);
  const buttons = Object.entries(actions).map(([action, label]) => {
    const className = action === 'pay' && badge === 'open' ? 'primary' : '';
    return html`<button name="action" value="${action}" class="${className}">${label}</button>`;
  });
  return html`
    <li>
      <div class="row">
        <strong>${formatMoney(charge.amountCents)}</strong>
        <span class="grow">${charge.description}</span>
        <span class="badge ${badge}">${badge}</span>
      </div>
      ${events.length > 0 && html`<p class="muted">${events.join(' · ')}</p>`}
      ${buttons.length > 0 && html`<form method="post" action="/actions/${provider}/${charge.id}" class="row">${buttons}</form>`}
    </li>
  `;
}
