import type { OutboundFetch } from '../src/outbound/outbound-fetch';

/** A string is served as HTML, a function gives its own Response, and an object is served as JSON. */
export type FakePages = Record<string, string | object | OutboundFetch>;

/** Serves `pages` by full URL, or else by URL without the query. Other URLs give 404. */
export function createFakeSites(pages: FakePages) {
  const requestedUrls: string[] = [];
  const outboundFetch: OutboundFetch = async (url, init) => {
    requestedUrls.push(url.href);
    const page = pages[url.href] ?? pages[url.origin + url.pathname];
    if (page === undefined) return new Response(null, { status: 404 });
    if (typeof page === 'function') return page(url, init);
    if (typeof page === 'object') return Response.json(page);
    return new Response(page, { headers: { 'content-type': 'text/html' } });
  };
  return { outboundFetch, requestedUrls };
}

export function redirectTo(location: string): OutboundFetch {
  return async () => new Response(null, { status: 302, headers: { location } });
}
