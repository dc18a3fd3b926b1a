import { BlockList, isIP } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { type AppContext, definePerServer } from '../context';

function getAddressFamily(address: string): 'ipv4' | 'ipv6' {
  return isIP(address) === 6 ? 'ipv6' : 'ipv4';
}

const getTrustedProxies = definePerServer(({ settings }) => {
  const proxies = new BlockList();
  for (const range of settings.trustedProxies) {
    const [address = '', prefixLength] = range.split('/');
    if (prefixLength) proxies.addSubnet(address, Number(prefixLength), getAddressFamily(address));
    else proxies.addAddress(address, getAddressFamily(address));
  }
  return proxies;
});

/** The caller's IP address. X-Forwarded-For is followed from the right, only through trusted proxies. */
export function getClientAddress(context: AppContext, hono: Context): string {
  const proxies = getTrustedProxies(context);
  const forwardedAddresses = hono.req.header('x-forwarded-for')?.split(',') ?? [];
  let address = getConnInfo(hono).remote.address ?? '0.0.0.0';
  while (proxies.check(address, getAddressFamily(address))) {
    const forwardedAddress = forwardedAddresses.pop()?.trim();
    if (!forwardedAddress || !isIP(forwardedAddress)) break;
    address = forwardedAddress;
  }
  return address;
}
