import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emailSchema, nameSchema } from '@freguesia/core/api/fields';
import { formatPhone, normalizePhone } from '@freguesia/core/phone';
import { normalizeSearchText } from '@freguesia/core/search-text';

test.each([
  '41912345678',
  '(41) 91234-5678',
  '41 9 1234.5678',
  '+55 41 91234-5678',
  '5541912345678',
  '041 91234-5678',
  '0 15 41 91234-5678',
  '+55 (041) 91234-5678',
  '005541912345678',
  '\u202a+55 41 91234\u20115678\u202c',
  'tel:+5541912345678',
])('normalizes the phone "%s"', (text) => {
  expect(normalizePhone(text)).toBe('+5541912345678');
});

test.each(['', '91234-5678', '(20) 91234-5678', '+1 419 123 4567', '+5591234567', '419123456789'])(
  'refuses the phone "%s"',
  (text) => {
    expect(normalizePhone(text)).toBeNull();
  },
);

test.each([
  ['+554133334444', '(41) 3333-4444'],
  ['+5541912345678', '(41) 91234-5678'],
])('formats %s as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test('normalizePhone inverts formatPhone, also for area code 55', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\+55(11|41|55|82)(9[6-9]|[2-5])[0-9]{7}$/), (phone) => {
      expect(normalizePhone(formatPhone(phone))).toBe(phone);
    }),
  );
});

test.each([
  ' Ana@Example.COM ',
  'mailto:ana@example.com',
  'Ana Souza <ana@example.com>',
  '\u200bana@example.com\u00a0',
])('normalizes the e-mail "%s"', (text) => {
  expect(emailSchema.parse(text)).toBe('ana@example.com');
});

test.each([
  ['a\0b', false],
  ['a\ud800', false],
  ['Açaí 🍇', true],
])('the name %j is storable: %s', (text, expected) => {
  expect(nameSchema.safeParse(text).success).toBe(expected);
});

test.each(["Pão d'Água", 'PAO D’AGUA', 'pão  d´água!'])('normalizes the search text "%s"', (text) => {
  expect(normalizeSearchText(text)).toBe('pao dagua');
});

test('normalizeSearchText is idempotent', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(normalizeSearchText(normalizeSearchText(text))).toBe(normalizeSearchText(text));
    }),
  );
});
