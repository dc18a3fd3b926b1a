import type { AddressFields } from '@freguesia/core/api/addresses';
import type { Order, OrderLine } from '@freguesia/core/api/orders';
import { formatMoney, sumCents } from '@freguesia/core/money';
import { REFUNDED_STATUSES } from '@freguesia/core/order-states';
import { formatPhone } from '@freguesia/core/phone';
import { formatAddress } from '../address-format';
import { formatDate, formatTime } from '../format';
import { html, type SafeHtml } from '../html';
import { i18n } from '../i18n';
import { printDocument } from '../print';
import { showToast } from '../toast';

const PAPER_WIDTH_POINTS = 227;

/** Thermal printers mark only 72 mm of an 80 mm roll, and print no greys. */
const STYLES = html`<style>
  @page {
    size: 80mm 297mm;
    margin: 0;
  }
  body {
    width: 72mm;
    margin: 4mm;
    font:
      13px/1.35 Arial,
      Helvetica,
      sans-serif;
    overflow-wrap: anywhere;
  }
  h1,
  h2,
  p {
    margin: 0;
  }
  h1 {
    font-size: 34px;
    letter-spacing: 2px;
  }
  h2 {
    font-size: 18px;
    text-transform: uppercase;
  }
  header,
  footer {
    text-align: center;
  }
  section,
  footer {
    margin-top: 8px;
    padding-top: 8px;
    border-top: 1px dashed;
  }
  .row {
    display: flex;
    justify-content: space-between;
    gap: 8px;
  }
  .amount {
    white-space: nowrap;
  }
  .large {
    font-size: 15px;
    font-weight: bold;
  }
  .line {
    margin-bottom: 6px;
    break-inside: avoid;
  }
  .line p {
    margin-left: 14px;
  }
  .note {
    margin-top: 2px;
    padding: 2px 4px;
    border: 1px solid;
    font-weight: bold;
  }
</style>`;

function renderAmountRow(label: string, cents: number, className = ''): SafeHtml {
  return html`<div class="row ${className}">
    <span>${label}</span><span class="amount">${formatMoney(cents)}</span>
  </div>`;
}

/** The quantity is what remains to be packed; the amount is what was charged. */
function renderLine({ name, qty, removedQty, totalCents, choices, note }: OrderLine): SafeHtml {
  return html`<div class="line">
    ${renderAmountRow(`${qty - removedQty}× ${name}`, totalCents, 'large')}
    ${choices.map((choice) => html`<p>${choice.groupName}: ${choice.name}</p>`)}
    ${removedQty > 0 && html`<p>${i18n.t('orders.removedUnits', { count: removedQty })}</p>`}
    ${note && html`<p class="note">${i18n.t('orders.lineNote', { note })}</p>`}
  </div>`;
}

function renderTotals(order: Order): SafeHtml {
  const refundedCents = sumCents(order.refunds.map((refund) => refund.amountCents));
  const discountLabel = i18n.t('orders.totals.discount', { code: order.couponCode });
  return html`<section>
    ${renderAmountRow(i18n.t('orders.totals.subtotal'), order.subtotalCents)}
    ${order.mode === 'delivery' && renderAmountRow(i18n.t('orders.totals.deliveryFee'), order.deliveryFeeCents)}
    ${order.discountCents > 0 && renderAmountRow(discountLabel, -order.discountCents)}
    ${renderAmountRow(i18n.t('orders.totals.total'), order.totalCents, 'large')}
    ${refundedCents > 0 && renderAmountRow(i18n.t('orders.refunds.title', { count: 1 }), -refundedCents)}
  </section>`;
}

function renderAddress(address: AddressFields): SafeHtml {
  const { reference } = address;
  return html`<p class="large">${formatAddress(address)}</p>
    ${reference && html`<p>${i18n.t('counter.reference', { reference })}</p>`}`;
}

function renderTicket(order: Order): SafeHtml {
  const { customer, scheduledFor, estimatedAt } = order;
  const { timeZone } = order.business;
  // Paper outlives "today", so dates are absolute.
  const formatTimestamp = (instant: string): string =>
    `${formatDate(instant, timeZone)} ${formatTime(instant, timeZone)}`;
  const deadline = scheduledFor
    ? i18n.t('counter.scheduledFor', { time: formatTimestamp(scheduledFor) })
    : estimatedAt && i18n.t('counter.dueAt', { time: formatTime(estimatedAt, timeZone) });
  const footer = REFUNDED_STATUSES.includes(order.status)
    ? i18n.t(`common.orderStatuses.${order.status}`)
    : i18n.t(`counter.ticket.paid.${order.paymentMethod}`);
  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${i18n.t('orders.orderCode', { code: order.code })}</title>
        ${STYLES}
      </head>
      <body>
        <header>
          <p>${order.business.name}</p>
          <p>${formatTimestamp(order.createdAt)}</p>
          <h1>${order.code}</h1>
          <h2>${i18n.t(`common.modes.${order.mode}`)}</h2>
          <p class="large">${deadline}</p>
        </header>
        ${
          customer &&
          html`<section>
            <p class="large">${customer.name}</p>
            <p>${formatPhone(customer.phone)}</p>
            ${order.addressSnapshot && renderAddress(order.addressSnapshot)}
          </section>`
        }
        <section>${order.lines.map(renderLine)}</section>
        ${renderTotals(order)}
        <footer>
          <p class="large">${footer}</p>
          <p>${i18n.t('counter.ticket.notFiscal')}</p>
        </footer>
      </body>
    </html>`;
}

export async function printTicket(order: Order): Promise<void> {
  try {
    await printDocument(renderTicket(order), PAPER_WIDTH_POINTS);
  } catch {
    showToast(i18n.t('counter.ticket.failed'), 'danger');
  }
}
