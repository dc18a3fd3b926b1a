import { describe, expect, test } from 'vitest';
import { resolveApiUrl } from '../../mobile/lib/api-url';
import { getResumablePath } from '../../mobile/lib/links';

describe('resolveApiUrl', () => {
  test.each(['https://api.example.test', 'http://localhost:3000', 'http://127.0.0.1:3000'])(
    'accepts %s',
    (address) => {
      expect(resolveApiUrl(`${address}/`)).toBe(address);
    },
  );

  test.each(['http://api.example.test', 'http://localhost.example.test', 'http://192.0.2.1:3000'])(
    'refuses %s',
    (address) => {
      expect(() => resolveApiUrl(address)).toThrow('must use HTTPS');
    },
  );

  test('names the setting when it is missing', () => {
    expect(() => resolveApiUrl(undefined)).toThrow('EXPO_PUBLIC_API_URL');
  });
});

describe('getResumablePath', () => {
  test.each([
    'https://example.test/app/business/1?item=2',
    'http://localhost:8081/business/1?item=2',
    'freguesia://business/1?item=2',
    'freguesia:///business/1?item=2',
    'exp://192.0.2.1:8081/--/business/1?item=2',
  ])('finds the route in %s', (url) => {
    expect(getResumablePath(url)).toBe('/business/1?item=2');
  });

  test.each([
    '',
    'freguesia://',
    'exp://192.0.2.1:8081',
    'https://example.test/app',
    'https://example.test/app/sign-up',
    'https://example.test/app/legal/terms',
  ])('ignores "%s"', (url) => {
    expect(getResumablePath(url)).toBeUndefined();
  });

  test('never returns a protocol-relative URL', () => {
    expect(getResumablePath('https://example.test/app//other.test/page')).toBe('/other.test/page');
  });
});
