import { expect, test } from 'vitest';
import {
  calculateSelectionCents,
  calculateStartingCents,
  findSelectionProblem,
  isItemOrderable,
} from '@freguesia/core/options';

const choices = ['a', 'b', 'c', 'sold-out'].map((id) => ({
  id,
  name: id,
  extraCents: 100,
  available: id !== 'sold-out',
}));
const group = {
  id: 'group',
  itemId: 'item',
  name: 'Toppings',
  min: 1,
  max: 2,
  pricing: 'sum' as const,
  choices,
};

test.each([
  [[], 'too_few_choices'],
  [['a'], undefined],
  [['a', 'b'], undefined],
  [['a', 'b', 'c'], 'too_many_choices'],
  [['sold-out'], 'choice_unavailable'],
  [['a', 'unknown'], 'choice_unavailable'],
])('selecting %j in a group of min 1, max 2 gives %s', (choiceIds, expectedReason) => {
  expect(findSelectionProblem([group], choiceIds)?.reason).toBe(expectedReason);
});

test('only selected choices are priced', () => {
  expect(calculateSelectionCents({ priceCents: 1000, optionGroups: [group] }, ['a', 'c'], 3)).toBe(3600);
});

test('an item is not orderable when a required group cannot be satisfied', () => {
  expect(
    isItemOrderable({ available: true, stock: null, optionGroups: [{ ...group, min: 4, max: 4 }] }),
  ).toBe(false);
});

test('the starting price takes the cheapest available choices of required groups only', () => {
  const pricedChoices = choices.map((choice, index) => ({ ...choice, extraCents: 400 - index * 100 }));
  const required = { ...group, min: 2, choices: pricedChoices };
  const optional = { ...group, min: 0 };
  expect(calculateStartingCents({ priceCents: 1000, optionGroups: [required, optional] })).toBe(1500);
});
