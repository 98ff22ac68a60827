import ipaddr from 'ipaddr.js';

/** Returns a rate limit key for `ipAddress`. One IPv6 subscriber controls a whole /64. */
export function getClientNetwork(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  const address = ipaddr.process(ipAddress);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
