import type { OutboundFetch } from '../src/outbound/outbound-fetch';

/** A stand-in for an outside site, with made-up content. */
export interface SampleSite {
  /** What `npm run dev` prints for pasting into the app. */
  samples: { description: string; input: string }[];
  /** Returns undefined for a URL that the site does not serve. */
  handleRequest(url: URL): Response | undefined;
}

/** Answers from `sites`, and passes every other URL to `fallback`. */
export function createSampleFetch(sites: SampleSite[], fallback: OutboundFetch): OutboundFetch {
  return async (url, init) => {
    for (const site of sites) {
      const response = site.handleRequest(url);
      if (response) return response;
    }
    return fallback(url, init);
  };
}
