import ipaddr from 'ipaddr.js';

/** What a limit by address counts: an IPv4 address, or an IPv6 /64, since one subscriber holds all of it. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}
