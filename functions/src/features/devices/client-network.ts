import ipaddr from 'ipaddr.js';

/** Providers give one subscriber up to a /56, inside which the address can be changed at will. */
const IPV6_PREFIX_BYTE_COUNT = 7;

/**
 * Returns the caller's IPv4 address or IPv6 prefix. Google's front end appends the peer's address
 * to X-Forwarded-For; every earlier entry comes from the caller and may be forged.
 */
export function getClientNetwork(forwardedFor: string | undefined): string {
  const lastEntry = forwardedFor?.split(',').at(-1)?.trim() ?? '';
  if (!ipaddr.isValid(lastEntry)) return 'unknown';
  return ipaddr.process(lastEntry).toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT).join('.');
}
