import { parseJson } from '@freguesia/server/gateways/http-client';
import { Hono, type HonoRequest } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';
import type { Bank } from './bank/bank';
import type { CardSwitch } from './card/card-switch';
import type { Outbox } from './outbox';
import type { SettableClock } from './settable-clock';

export interface StandInServices {
  clock: SettableClock;
  outbox: Outbox;
  bank: Bank;
  cardGateway: CardSwitch;
}

const paymentSchema = z.object({
  code: z.string(),
  webhooks: z.int().min(0).max(1000).optional(),
  amountCents: z.int().positive().max(999_999_999_999).optional(),
});
const clockSchema = z.object({ now: z.union([z.string(), z.number()]).pipe(z.coerce.date()) });

/** The JSON routes through which a script plays the payer, reads the outbox and moves the clock. */
export function createControlRoutes({ clock, outbox, bank }: StandInServices): Hono {
  return new Hono()
    .get('/outbox', (context) => context.json(outbox.messages))
    .get('/bank/refunds', (context) => context.json(bank.listRefunds()))
    .post('/bank/pay', async (context) => {
      const { code, ...options } = await parseBody(context.req, paymentSchema);
      if (!bank.findCharge(code)) {
        return context.json({ error: { code: 'not_found', message: 'The bank issued no such code.' } }, 404);
      }
      const { reference, amountCents, paidAt } = await bank.pay(code, options);
      return context.json({ endToEndId: reference, amountCents, paidAt });
    })
    .get('/clock', (context) => context.json({ now: clock.now() }))
    .post('/clock', async (context) => {
      const { now } = await parseBody(context.req, clockSchema);
      await clock.set(now);
      return context.json({ now: clock.now() });
    });
}

async function parseBody<Body>(request: HonoRequest, schema: z.ZodType<Body>): Promise<Body> {
  const result = schema.safeParse(parseJson(await request.text()));
  if (result.success) return result.data;
  const error = { code: 'invalid_input', message: z.prettifyError(result.error) };
  throw new HTTPException(400, { res: Response.json({ error }) });
}
