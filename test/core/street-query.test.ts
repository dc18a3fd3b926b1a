import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseStreetQuery } from '@freguesia/server/streets/street-query';

const streetNames = fc.constantFrom(
  'Rua das Flores',
  'Av. 7 de Setembro',
  'Rua 12',
  'R. Dr. Faivre',
  'Rua A',
);

test('a house number after a street name is read without changing the name', () => {
  const separators = fc.constantFrom(' ', ', ', ',', ' nº ', ', n. ', ' - ');
  fc.assert(
    fc.property(streetNames, separators, fc.integer({ min: 1, max: 99_999 }), (name, separator, number) => {
      expect(parseStreetQuery(`${name}${separator}${number}`)).toEqual({ ...parseStreetQuery(name), number });
    }),
  );
});

test('a postal code is read with or without its punctuation', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{8}$/),
      fc.constantFrom('$1$2$3', '$1$2-$3', '$1.$2-$3'),
      (postalCode, format) => {
        expect(parseStreetQuery(postalCode.replace(/(..)(...)(...)/, format))).toEqual({
          postalCode,
          number: null,
        });
      },
    ),
  );
});

test.each([
  ['Rua Vinte e Cinco de Março', 'r. 25 de marco'],
  ['Avenida Primeiro de Maio', 'Av 1º de Maio'],
  ['Rua Sete', 'Rua 7'],
])('"%s" and "%s" are the same query', (spelledOut, abbreviated) => {
  expect(parseStreetQuery(abbreviated)).toEqual(parseStreetQuery(spelledOut));
});
