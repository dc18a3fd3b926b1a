import { describe, expect, test } from 'vitest';
import type { Business } from '@freguesia/core/api/businesses';
import type { Catalog, Item } from '@freguesia/core/api/catalog';
import type { Json } from '../../dev/server/api-client';
import { addLines, createCart, removePaidLines, replaceLine, type Cart } from '../../mobile/lib/cart/cart';
import { calculateCartLineCents, type CartLine, createCartLine } from '../../mobile/lib/cart/cart-lines';
import { applyChangedLines, repriceLines } from '../../mobile/lib/cart/line-changes';
import { buildOrderRequest, quoteCart } from '../../mobile/lib/cart/quote';
import { buildReorder } from '../../mobile/lib/cart/reorder';
import { buildAddress, buildBusiness, CURITIBA } from '../support/factories';

const NOW = new Date('2030-01-04T18:10:00Z');
const BUSINESS: Business = buildBusiness({
  id: 'shop',
  isOpen: true,
  deliveryBands: [],
  freeDeliveryAboveCents: null,
  ...CURITIBA,
});
const FREE_DELIVERY = {
  code: 'SHIP',
  amountOffCents: null,
  percentOff: null,
  freeDelivery: true,
  minOrderCents: 0,
};

function buildPizza({ pricing = 'sum', min = 0, ...overrides }: Json = {}): Item {
  const choices = [
    { id: 'bacon', name: 'Bacon', extraCents: 800, available: true },
    { id: 'olives', name: 'Olives', extraCents: 300, available: true },
  ];
  return {
    id: 'pizza',
    name: 'Pizza',
    priceCents: 4000,
    available: true,
    stock: null,
    optionGroups: [{ id: 'extras', min, max: 2, pricing, choices }],
    ...overrides,
  };
}

function buildLine({ choiceIds = [], qty = 1, note = '', item = buildPizza() }: Json = {}) {
  return createCartLine(item, { choiceIds, qty, note });
}

function buildCart(lines: CartLine[], overrides: Partial<Cart> = {}) {
  return { ...addLines(createCart(BUSINESS), lines), ...overrides };
}

function buildCatalog(item: Item): Catalog {
  return { sections: [{ id: 'pizzas', businessId: 'shop', name: 'Pizzas', position: 0, items: [item] }] };
}

function buildOrderLine(overrides: Json = {}) {
  return { itemId: 'pizza', name: 'Pizza', qty: 1, choices: [], note: null, ...overrides };
}

function getQuote(cart: Cart, businessOverrides: Partial<Business> = {}) {
  return quoteCart({
    cart,
    business: { ...BUSINESS, ...businessOverrides },
    address: buildAddress(),
    now: NOW,
    isOnline: true,
  });
}

describe('lines', () => {
  test('the same choices in any order merge, up to 99 units', () => {
    const cart = buildCart([
      buildLine({ choiceIds: ['bacon', 'olives'], qty: 60 }),
      buildLine({ choiceIds: ['olives', 'bacon'], qty: 60 }),
    ]);

    expect(cart.lines).toMatchObject([{ qty: 99 }]);
  });

  test('an edit that makes two lines equal merges them', () => {
    const lineWithNote = buildLine({ note: 'No onion' });
    const cart = buildCart([buildLine(), lineWithNote]);

    expect(replaceLine(cart, lineWithNote.key, buildLine()).lines).toMatchObject([{ qty: 2 }]);
  });

  test('payment removes only the units that were ordered', () => {
    const cart = buildCart([buildLine({ qty: 3 }), buildLine({ note: ' Hot ', choiceIds: ['bacon'] })]);
    const paidLines = [
      buildOrderLine({ qty: 2 }),
      buildOrderLine({ note: 'Hot', choices: [{ id: 'bacon' }] }),
    ];

    expect(removePaidLines(cart, paidLines).lines).toMatchObject([{ qty: 1, note: '' }]);
  });
});

describe('changes after a refusal', () => {
  test("a choice's new price replaces the old one, which is remembered", () => {
    const { lines } = applyChangedLines(buildCart([buildLine({ choiceIds: ['bacon'], qty: 2 })]), [
      {
        lineIndex: 0,
        itemId: 'pizza',
        reason: 'price_changed',
        unitCents: 4000,
        choices: [{ id: 'bacon', extraCents: 1000 }],
      },
    ]);

    expect(lines.map((line) => calculateCartLineCents(line))).toEqual([10_000]);
    expect(lines).toMatchObject([{ change: { previousCents: 4800 } }]);
  });

  test("lines of one item share the item's stock", () => {
    const cart = applyChangedLines(buildCart([buildLine(), buildLine({ note: 'Hot' })]), [
      { lineIndex: 0, itemId: 'pizza', reason: 'insufficient_stock', stock: 1 },
    ]);

    expect(getQuote(cart).blockers).toEqual(['lines_blocked']);
    expect(getQuote({ ...cart, lines: cart.lines.slice(0, 1) }).blockers).toEqual([]);
  });

  test("repricing follows a group's new pricing rule", () => {
    const cart = buildCart([buildLine({ choiceIds: ['bacon', 'olives'] })]);

    const repricedCart = repriceLines(cart, buildCatalog(buildPizza({ pricing: 'highest' })));

    expect(getQuote(repricedCart).subtotalCents).toBe(4800);
  });
});

describe('quote', () => {
  test('replaces a mode that the business withdrew', () => {
    expect(getQuote(buildCart([buildLine()], { mode: 'delivery' }), { modes: ['pickup'] })).toMatchObject({
      mode: 'pickup',
      totalCents: 4000,
    });
  });

  test('does not spend a coupon that gives no discount', () => {
    const quote = getQuote(buildCart([buildLine()], { coupon: FREE_DELIVERY }), {
      freeDeliveryAboveCents: 4000,
    });

    expect(buildOrderRequest(quote, 'pix')).toMatchObject({ couponCode: null, totalCents: 4000 });
  });

  test('compares the minimum with the subtotal, without the fee', () => {
    expect(getQuote(buildCart([buildLine()]), { minOrderCents: 4001 }).minimumShortfallCents).toBe(1);
  });

  test('blocks a slot that is now too close', () => {
    const cart = buildCart([buildLine()], { scheduledFor: '2030-01-04T18:30:00.000Z' });

    expect(getQuote(cart, { acceptsScheduled: true }).blockers).toEqual(['slot_unavailable']);
  });

  test.each([
    ['total_zero', 0],
    ['total_too_high', 10_000_000],
  ])('blocks %s', (blocker, priceCents) => {
    expect(getQuote(buildCart([buildLine({ item: buildPizza({ priceCents }) })])).blockers).toEqual([
      blocker,
    ]);
  });
});

describe('reorder', () => {
  function reorderLines(lines: Json[], item: Item) {
    return buildReorder(
      { businessId: 'shop', business: BUSINESS, mode: 'pickup', lines },
      buildCatalog(item),
    );
  }

  test.each([
    ['was deleted', { id: 'other' }],
    ['is unavailable', { available: false }],
    ['gained a required group', { min: 1 }],
  ])('skips an item that %s', (_description, overrides) => {
    expect(reorderLines([buildOrderLine()], buildPizza(overrides))).toMatchObject({
      cart: { lines: [] },
      skippedNames: ['Pizza'],
    });
  });

  test('lowers quantities to the stock that is left', () => {
    const lines = [buildOrderLine({ qty: 2 }), buildOrderLine({ qty: 2, note: 'Hot' })];

    expect(reorderLines(lines, buildPizza({ stock: 3 }))).toMatchObject({
      cart: { lines: [{ qty: 2 }, { qty: 1 }] },
      reducedNames: ['Pizza'],
    });
  });
});
