import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, parseMoney } from '@freguesia/core/money';

const centsArbitrary = fc.integer({ min: 0, max: 2_000_000_000 });

test.each([
  [0, 'R$ 0,00'],
  [5, 'R$ 0,05'],
  [1250, 'R$ 12,50'],
  [123456, 'R$ 1.234,56'],
  [-700, '-R$ 7,00'],
])('formats %i as %s', (cents, expected) => {
  expect(formatMoney(cents)).toBe(expected);
});

test.each([
  ['19,90', 1990],
  ['8,20', 820],
  ['12.50', 1250],
  ['12,5', 1250],
  ['7', 700],
  [',5', 50],
  ['R$ 1.234,56', 123456],
  ['r$1,234.56', 123456],
  ['R$\u00a01 234,56', 123456],
  ['1.234.567', 123456700],
  ['4,2000', 420],
  ['0,500', 50],
  [' 18 reais ', 1800],
])('parses "%s" as %i centavos', (text, cents) => {
  expect(parseMoney(text)).toEqual({ ok: true, cents });
});

test.each([
  ['', 'blank'],
  ['R$ ', 'blank'],
  ['1.234', 'ambiguous'],
  ['12,500', 'ambiguous'],
  ['-4,20', 'invalid'],
  ['4,2051', 'invalid'],
  ['1,2,3', 'invalid'],
  ['1e3', 'invalid'],
  [',', 'invalid'],
  ['12 50', 'invalid'],
  ['grátis', 'invalid'],
])('refuses "%s" as %s', (text, reason) => {
  expect(parseMoney(text)).toEqual({ ok: false, reason });
});

test('parseMoney inverts formatMoney', () => {
  fc.assert(
    fc.property(centsArbitrary, (cents) => {
      expect(parseMoney(formatMoney(cents))).toEqual({ ok: true, cents });
    }),
  );
});

test.each(['pt-BR', 'en-US', 'fr-FR'])('parses any amount written in the %s number format', (locale) => {
  const format = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
  fc.assert(
    fc.property(centsArbitrary, (cents) => {
      expect(parseMoney(format.format(cents / 100))).toEqual({ ok: true, cents });
    }),
  );
});
