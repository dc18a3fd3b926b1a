import { html } from 'hono/html';
import type { RefundOutcome } from '../books';
import type { StandInServices } from '../control-routes';
import type { Outbox } from '../outbox';
import { listLatest, renderBank, renderCardGateway, renderList } from './charge-lists';
import { renderPage, type Html } from './page-layout';

const CLOCK_STEPS = {
  '+1 min': 1,
  '+5 min': 5,
  '+15 min': 15,
  '+1 hour': 60,
  '+1 day': 1440,
  '+7 days': 10_080,
};
const REFUND_LABELS: Record<RefundOutcome, string> = {
  succeeded: 'Succeed',
  pending: 'Stay pending',
  failed: 'Fail',
};

const timeFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'full',
  timeStyle: 'short',
  timeZone: 'America/Sao_Paulo',
});

/** Polls the page and replaces only the `data-live` regions that changed, so focus and typed text survive. */
const REFRESH_SCRIPT = html`
  <script>
    setInterval(async () => {
      const response = await fetch('/').catch(() => null);
      if (!response?.ok) return;
      const page = new DOMParser().parseFromString(await response.text(), 'text/html');
      for (const region of document.querySelectorAll('[data-live]')) {
        const { innerHTML } = page.getElementById(region.id);
        if (region.innerHTML !== innerHTML) region.innerHTML = innerHTML;
      }
    }, 1000);
  </script>
`;

export function renderFrontPage(
  services: StandInServices,
  refundOutcome: RefundOutcome,
  isCodeUnknown: boolean,
): Html {
  const body = html`
    <header>
      <div>
        <h1>Freguesia stand-ins</h1>
        <p>The bank, card gateway, outbox and clock of your development server. No real money moves here.</p>
      </div>
    </header>
    <main>
      <div class="stack">
        <div id="bank" data-live>${renderBank(services.bank)}</div>
        ${renderCodeForm(isCodeUnknown)}
        <div id="card" data-live>${renderCardGateway(services.cardGateway)}</div>
      </div>
      <div class="stack">
        ${renderClock(services.clock.now())} ${renderRefundOutcomes(refundOutcome)}
        <div id="outbox" data-live>${renderOutbox(services.outbox)}</div>
      </div>
    </main>
    ${REFRESH_SCRIPT}
  `;
  return renderPage('en', 'Freguesia stand-ins', body);
}

function renderCodeForm(isCodeUnknown: boolean): Html {
  return html`
    <section>
      <form method="post" action="/actions/pay-code" class="row">
        <label class="grow">
          PIX copy-paste code
          <input
            name="code"
            required
            autocomplete="off"
            placeholder="00020101…"
            aria-invalid="${String(isCodeUnknown)}"
          />
        </label>
        <button>Pay this code</button>
      </form>
      ${isCodeUnknown && html`<p class="error" role="alert">The bank issued no such code. Copy it again from the app.</p>`}
    </section>
  `;
}

function renderClock(now: Date): Html {
  const buttons = Object.entries(CLOCK_STEPS).map(
    ([label, minutes]) => html`<button name="minutes" value="${minutes}">${label}</button>`,
  );
  return html`
    <section aria-label="Clock">
      <div>
        <h2>Clock</h2>
        <p id="time" class="muted" data-live>${timeFormat.format(now)} in São Paulo</p>
      </div>
      <form method="post" action="/actions/advance-clock" class="row">
        ${buttons}
        <button formaction="/actions/reset-clock">Back to real time</button>
      </form>
    </section>
  `;
}

function renderRefundOutcomes(selectedOutcome: RefundOutcome): Html {
  const buttons = Object.entries(REFUND_LABELS).map(
    ([outcome, label]) =>
      html`<button name="outcome" value="${outcome}" aria-pressed="${String(outcome === selectedOutcome)}">
        ${label}
      </button>`,
  );
  return html`
    <section aria-label="Refunds">
      <div>
        <h2>Refunds</h2>
        <p class="muted">Choose how new refunds end. Each one is listed under its charge.</p>
      </div>
      <form method="post" action="/actions/set-refund-outcome" class="row">${buttons}</form>
    </section>
  `;
}

function renderOutbox({ messages }: Outbox): Html {
  const rows = listLatest(messages).map(
    ({ channel, to, subject, text }) => html`
      <li>
        <div class="row">
          <strong class="grow">${to}</strong>
          <span class="badge">${channel}</span>
        </div>
        ${subject && html`<p class="muted">${subject}</p>`}
        <p class="message">${text}</p>
      </li>
    `,
  );
  return renderList(
    'Outbox',
    'SMS and mail, newest first',
    rows,
    'Sign-in codes and order alerts appear here.',
  );
}
