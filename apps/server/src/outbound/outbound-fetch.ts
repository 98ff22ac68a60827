import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';
import type { LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';
import { Agent, fetch } from 'undici';

const IPV6_GLOBAL_UNICAST = ipaddr.parseCIDR('2000::/3');

/** Sends one GET request to an outside site. It follows no redirect and sends no cookie. */
export type OutboundFetch = (
  url: URL,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<Response>;

type Resolver = (hostname: string) => Promise<LookupAddress[]>;

const resolveWithSystem: Resolver = (hostname) => lookup(hostname, { all: true });

/** Returns a fetch that reaches only named hosts at public addresses, by HTTPS on port 443. */
export function createOutboundFetch(resolveHostname = resolveWithSystem): OutboundFetch {
  // The socket connects to the addresses that this returns, so DNS cannot change after the check.
  const lookupPublicAddresses: LookupFunction = (hostname, _options, callback) => {
    resolveHostname(hostname)
      .then(requirePublicAddresses)
      .then(
        (addresses) => callback(null, addresses),
        (error: Error) => callback(error, []),
      );
  };
  // With autoSelectFamily, Node takes a list of addresses from `lookup`.
  const dispatcher = new Agent({
    connect: { lookup: lookupPublicAddresses, autoSelectFamily: true },
  });

  return async (url, init) => {
    assertFetchableUrl(url);
    return (await fetch(url, { ...init, dispatcher, redirect: 'manual' })) as Response;
  };
}

export function isPublicAddress(address: string): boolean {
  const parsed = ipaddr.process(address);
  if (parsed.range() !== 'unicast') return false;
  return parsed.kind() === 'ipv4' || parsed.match(IPV6_GLOBAL_UNICAST);
}

function requirePublicAddresses(addresses: LookupAddress[]): LookupAddress[] {
  if (addresses.every(({ address }) => isPublicAddress(address))) return addresses;
  throw new Error('The hostname resolves to an address that is not public');
}

function assertFetchableUrl({ protocol, port, username, password, hostname }: URL): void {
  // A socket skips `lookup` for an IP literal.
  const isIpLiteral = hostname.startsWith('[') || ipaddr.isValid(hostname);
  if (protocol !== 'https:' || port || username || password || isIpLiteral) {
    throw new Error('The URL must be HTTPS on port 443, with a host name and no credentials');
  }
}
