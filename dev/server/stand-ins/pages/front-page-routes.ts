import { MINUTE_MS } from '@freguesia/core/durations';
import { Hono } from 'hono';
import { z } from 'zod';
import type { RefundOutcome } from '../books';
import type { StandInServices } from '../control-routes';
import { CHARGE_ACTIONS } from './charge-lists';
import { renderFrontPage } from './front-page';

const codeFormSchema = z.object({ code: z.string() });
const clockFormSchema = z.object({ minutes: z.coerce.number().int().positive().max(1_000_000) });
const refundFormSchema = z.object({ outcome: z.enum(['succeeded', 'pending', 'failed']) });
const chargeFormSchema = z.object({ action: z.enum(CHARGE_ACTIONS) });

/** The front page and the targets of its forms, each of which redirects back to it. */
export function createFrontPageRoutes(services: StandInServices): Hono {
  const { bank, cardGateway, clock } = services;
  let refundOutcome: RefundOutcome = 'succeeded';

  return new Hono()
    .get('/', (context) =>
      context.html(renderFrontPage(services, refundOutcome, context.req.query('code') === 'unknown')),
    )
    .post('/actions/pay-code', async (context) => {
      const { code } = codeFormSchema.parse(await context.req.parseBody());
      if (!bank.findCharge(code)) return context.redirect('/?code=unknown', 303);
      await bank.pay(code);
      return context.redirect('/', 303);
    })
    .post('/actions/advance-clock', async (context) => {
      await clock.advance(clockFormSchema.parse(await context.req.parseBody()).minutes * MINUTE_MS);
      return context.redirect('/', 303);
    })
    .post('/actions/reset-clock', async (context) => {
      await clock.set(new Date());
      return context.redirect('/', 303);
    })
    .post('/actions/set-refund-outcome', async (context) => {
      refundOutcome = refundFormSchema.parse(await context.req.parseBody()).outcome;
      bank.refundPolicy = cardGateway.refundPolicy = () => refundOutcome;
      return context.redirect('/', 303);
    })
    .post('/actions/:provider/:chargeId', async (context) => {
      const { action } = chargeFormSchema.parse(await context.req.parseBody());
      const chargeId = context.req.param('chargeId');
      const provider = context.req.param('provider') === 'bank' ? bank : cardGateway;
      if (action === 'pay') await provider.pay(chargeId);
      else if (action === 'decline') await cardGateway.decline(chargeId);
      else if (action === 'reverse') await provider.reverse(chargeId);
      else await provider.settleRefunds(chargeId, action === 'complete-refunds' ? 'succeeded' : 'failed');
      return context.redirect('/', 303);
    })
    .onError((error, context) => context.text(error.message, 400));
}
