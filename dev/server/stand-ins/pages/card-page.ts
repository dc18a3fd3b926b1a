import { formatMoney } from '@freguesia/core/money';
import { Hono } from 'hono';
import { html } from 'hono/html';
import type { CardChargeRecord, CardSwitch } from '../card/card-switch';
import { getCardPageTexts, type CardPageTexts } from './card-page-texts';
import { renderPage, type Html } from './page-layout';

const PAGE_PATH = '/payment_link/:merchantId/:paymentId';

const TEST_CARDS = [
  { outcome: 'approved', number: '4242 4242 4242 4242' },
  { outcome: 'card_declined', number: '4000 0000 0000 0002' },
  { outcome: 'insufficient_funds', number: '4000 0000 0000 9995' },
  { outcome: 'processing', number: '4000 0000 0000 0259' },
] as const;

/** The page behind a payment link. Like Hyperswitch's, it ends by redirecting to the payment's `return_url`. */
export function createCardPageRoutes(cardSwitch: CardSwitch): Hono {
  return new Hono()
    .get(PAGE_PATH, (context) => {
      const charge = cardSwitch.findCharge(context.req.param('paymentId'));
      if (!charge) return context.notFound();
      const texts = getCardPageTexts(context.req.query('locale'));
      const content = cardSwitch.isPayable(charge) ? renderForm(charge, texts) : renderResult(charge, texts);
      return context.html(renderCardPage(charge, texts, content));
    })
    .post(PAGE_PATH, async (context) => {
      const number = String((await context.req.parseBody()).number ?? '');
      const charge = cardSwitch.findCharge(context.req.param('paymentId'));
      if (!charge) return context.notFound();
      if (cardSwitch.isPayable(charge)) {
        const card = TEST_CARDS.find((candidate) => getDigits(candidate.number) === getDigits(number));
        const texts = getCardPageTexts(context.req.query('locale'));
        if (!card) return context.html(renderCardPage(charge, texts, renderForm(charge, texts, number)));
        if (card.outcome === 'approved') await cardSwitch.pay(charge.id);
        else if (card.outcome === 'processing') await cardSwitch.setStatus(charge.id, 'processing');
        else await cardSwitch.decline(charge.id, { declineCode: card.outcome });
      }
      return context.redirect(buildReturnUrl(charge), 303);
    });
}

function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}

function buildReturnUrl(charge: CardChargeRecord): string {
  const url = new URL(charge.returnUrl);
  url.searchParams.set('payment_id', charge.id);
  url.searchParams.set('status', charge.status);
  return url.href;
}

function renderCardPage(charge: CardChargeRecord, texts: CardPageTexts, content: Html): Html {
  const body = html`
    <header>
      <div class="narrow">
        <p>${charge.description || texts.title}</p>
        <h1>${formatMoney(charge.amountCents)}</h1>
      </div>
    </header>
    <main class="narrow">${content}</main>
  `;
  return renderPage(texts.language, texts.title, body);
}

function renderForm(charge: CardChargeRecord, texts: CardPageTexts, unknownNumber?: string): Html {
  const number = unknownNumber ?? TEST_CARDS[0].number;
  const isInvalid = unknownNumber !== undefined;
  return html`
    <section>
      <h2>${texts.title}</h2>
      <form method="post" class="stack" autocomplete="off">
        <label>
          ${texts.cardNumber}
          <input
            id="number"
            name="number"
            inputmode="numeric"
            required
            value="${number}"
            aria-invalid="${String(isInvalid)}"
          />
          ${isInvalid && html`<span class="error" role="alert">${texts.unknownCard}</span>`}
        </label>
        <div class="columns">
          <label>${texts.expiry} <input required value="12/39" /></label>
          <label>CVV <input inputmode="numeric" required value="123" /></label>
        </div>
        <button class="primary">${texts.pay} ${formatMoney(charge.amountCents)}</button>
      </form>
    </section>
    ${renderTestCards(texts, number)}
  `;
}

function renderTestCards(texts: CardPageTexts, selectedNumber: string): Html {
  const buttons = TEST_CARDS.map(
    ({ outcome, number }) =>
      html`<button value="${number}" aria-pressed="${String(number === selectedNumber)}">
        ${texts.outcomes[outcome]}
      </button>`,
  );
  return html`
    <section>
      <div>
        <h2>${texts.testCards}</h2>
        <p class="muted">${texts.testNotice}</p>
      </div>
      <div class="columns">${buttons}</div>
    </section>
    <script>
      const buttons = document.querySelectorAll('[aria-pressed]');
      for (const button of buttons) {
        button.addEventListener('click', () => {
          document.getElementById('number').value = button.value;
          for (const other of buttons) other.setAttribute('aria-pressed', other === button);
        });
      }
    </script>
  `;
}

function renderResult(charge: CardChargeRecord, texts: CardPageTexts): Html {
  return html`
    <section>
      <h2>${texts.statuses[charge.status] ?? texts.expired}</h2>
      <a class="button primary" href="${buildReturnUrl(charge)}">${texts.returnToApp}</a>
    </section>
  `;
}
