const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Returns `address` without a trailing slash. Throws unless it is HTTPS, or HTTP on loopback. */
export function resolveApiUrl(address: string | undefined): string {
  if (!address) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built.');
  const { protocol, hostname } = new URL(address);
  const isLoopback = protocol === 'http:' && LOOPBACK_HOSTS.includes(hostname);
  if (protocol !== 'https:' && !isLoopback) {
    throw new Error(`The API address must use HTTPS, received ${address}. Set EXPO_PUBLIC_API_URL.`);
  }
  return address.replace(/\/+$/, '');
}
