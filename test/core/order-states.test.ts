import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  FULFILMENT_MODES,
  isFinalStatus,
  listFulfilmentSteps,
  listTransitions,
  ORDER_ACTORS,
  ORDER_STATUSES,
  TRANSITIONS,
} from '@freguesia/core/order-states';

test.each([
  ['pickup', ['paid', 'accepted', 'preparing', 'ready', 'picked_up']],
  ['delivery', ['paid', 'accepted', 'preparing', 'ready', 'out_for_delivery', 'delivered']],
])('lists the steps of a %s order', (mode, expected) => {
  expect(listFulfilmentSteps(mode)).toEqual(expected);
});

test('every status is reachable from pending_payment', () => {
  const reachable = new Set(['pending_payment']);
  for (const status of reachable) {
    for (const { from, to } of TRANSITIONS) if (from === status) reachable.add(to);
  }
  expect(reachable).toEqual(new Set(ORDER_STATUSES));
});

test('the customer can only cancel, and only while paid', () => {
  expect(TRANSITIONS.filter(({ actors }) => actors.includes('customer'))).toMatchObject([
    { from: 'paid', to: 'cancelled' },
  ]);
});

test.each(['customer', 'merchant', 'operator'])('the %s cannot move an unpaid order', (actor) => {
  expect(listTransitions({ status: 'pending_payment', mode: 'pickup' }, actor)).toEqual([]);
});

test('any sequence of allowed transitions reaches a final status without repeating one', () => {
  fc.assert(
    fc.property(fc.constantFrom(...FULFILMENT_MODES), fc.infiniteStream(fc.nat()), (mode, randomIndexes) => {
      const history = ['pending_payment'];
      while (!isFinalStatus(history.at(-1))) {
        const transitions = ORDER_ACTORS.flatMap((actor) =>
          listTransitions({ status: history.at(-1), mode }, actor),
        );
        const { to } = transitions[randomIndexes.next().value % transitions.length];
        expect(history).not.toContain(to);
        history.push(to);
      }
    }),
  );
});
