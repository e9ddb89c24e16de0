import ipaddr from 'ipaddr.js';

/** One IPv6 subscriber can use any address in a /64, so that counts as one. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}
