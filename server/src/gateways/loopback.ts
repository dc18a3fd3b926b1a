const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/;

/** Traffic to a loopback host never leaves the machine, so it alone may go without TLS. */
export function isLoopbackHost(hostname: string): boolean {
  return LOOPBACK_HOSTNAME.test(hostname);
}
