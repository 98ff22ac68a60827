/** Sends one GET request to an outside site. It follows no redirect and sends no cookie. */
export type OutboundFetch = (
  url: URL,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<Response>;

export function createOutboundFetch(): OutboundFetch {
  return () => Promise.reject(new Error('Outbound fetch is not implemented'));
}
