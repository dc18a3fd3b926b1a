import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { daySlotsSchema } from '@freguesia/core/api/businesses';
import type { Item } from '@freguesia/core/api/catalog';
import { normalizeTime, toDaySlots } from '../../mobile/lib/business-editor/hours-form';
import { upsertItem } from '../../mobile/lib/catalog-editor/catalog-updates';
import { buildEditorRows } from '../../mobile/lib/catalog-editor/editor-rows';

function buildItem(sectionId: string, position: number): Item {
  const id = `${sectionId}${position}`;
  return {
    id,
    sectionId,
    position,
    businessId: 'business',
    name: id,
    description: '',
    priceCents: 100,
    code: null,
    photoId: null,
    photoUrl: null,
    thumbnailUrl: null,
    available: true,
    stock: null,
    optionGroups: [],
  };
}

function buildSection(id: string, itemCount: number) {
  const items = Array.from({ length: itemCount }, (_, position) => buildItem(id, position));
  return { id, businessId: 'business', name: id, position: 0, items };
}

describe('typed times', () => {
  test('give the same time with any usual separator', () => {
    fc.assert(
      fc.property(
        fc.nat(23),
        fc.nat(59),
        fc.constantFrom('', ':', 'h', '.', ',', ' '),
        (hour, minute, separator) => {
          const minutes = String(minute).padStart(2, '0');
          expect(normalizeTime(`${hour}${separator}${minutes}`)).toBe(
            `${String(hour).padStart(2, '0')}:${minutes}`,
          );
        },
      ),
    );
  });

  test.each([
    ['8', '08:00'],
    ['18h', '18:00'],
    ['24:00', '00:00'],
  ])('read %s as %s', (text, expected) => {
    expect(normalizeTime(text)).toBe(expected);
  });

  test.each(['', '25', '8:5', '1860', '24:30', '6pm'])('refuse "%s"', (text) => {
    expect(daySlotsSchema.safeParse(toDaySlots('slots', [['08:00', text]])).success).toBe(false);
  });
});

test('the unfiltered rows hold every item once and in order, for any column count', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(12), { maxLength: 5 }),
      fc.integer({ min: 1, max: 6 }),
      (itemCounts, columnCount) => {
        const sections = itemCounts.map((itemCount, index) => buildSection(`section-${index}-`, itemCount));
        const rows = buildEditorRows(sections, { query: '', filter: 'all', columnCount });
        expect(rows.flatMap((row) => (row.type === 'cards' ? row.items : []))).toEqual(
          sections.flatMap((section) => section.items),
        );
      },
    ),
  );
});

test.each([
  ['a copy follows its original', { ...buildItem('a', 1), id: 'copy' }, [['a0', 'copy', 'a1'], ['b0']]],
  ['a moved item leaves its section', { ...buildItem('b', 1), id: 'a0' }, [['a1'], ['b0', 'a0']]],
])('in the cached catalog, %s', (_, item, expectedIds) => {
  const { sections } = upsertItem({ sections: [buildSection('a', 2), buildSection('b', 1)] }, item);
  expect(sections.map((section) => section.items.map(({ id }) => id))).toEqual(expectedIds);
});
