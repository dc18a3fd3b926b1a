import { expect, test } from 'vitest';
import { formatPixKey, normalizePixKey } from '@freguesia/core/pix-key';

const TYPED_KEYS = [
  ['cpf', ' 012.345.678-90 ', '01234567890'],
  ['cpf', '012 345 678 90', '01234567890'],
  ['cpf', '51998259765', '51998259765'],
  ['phone', '51998259765', '+5551998259765'],
  ['phone', '\u202a+55 41 99123-4567\u202c', '+5541991234567'],
  ['phone', '(041) 99123-4567', '+5541991234567'],
  ['cnpj', '11.222.333/0001-81', '11222333000181'],
  ['cnpj', '12.abc.345/01de-35', '12ABC34501DE35'],
  ['email', ' Loja.Centro@Example.TEST', 'loja.centro@example.test'],
  ['evp', '71C7D9BE-4B85-4E43-9F1C-1F3B8B4E9A2D\n', '71c7d9be-4b85-4e43-9f1c-1f3b8b4e9a2d'],
] as const;

test.each(TYPED_KEYS)('normalizes the %s key %j', (type, value, expected) => {
  expect(normalizePixKey({ type, value })).toBe(expected);
});

test.each(TYPED_KEYS)('the formatted %s key %j reads back as the same key', (type, _typed, value) => {
  expect(normalizePixKey({ type, value: formatPixKey({ type, value }) })).toBe(value);
});

test.each([
  ['cpf', '41991234567'],
  ['cpf', '11222333000181'],
  ['phone', '4133334444'],
  ['email', 'loja@'],
  ['evp', '71c7d9be'],
] as const)('refuses the %s key %j', (type, value) => {
  expect(normalizePixKey({ type, value })).toBeNull();
});
