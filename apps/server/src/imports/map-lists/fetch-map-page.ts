import { isMapHost } from '@restaurant-list/core/map-link';
import { fetchPage, type Page } from '../../outbound/fetch-page';
import type { OutboundFetch } from '../../outbound/outbound-fetch';
import { ImportError } from '../import-error';

export const BLOCKED_MESSAGE =
  'The map service is blocking our requests right now. Try again later, or import a file instead.';
export const UNREACHABLE_MESSAGE = "Couldn't reach the map service. Try again in a moment.";

/** Fetches from Google or Apple only. Throws an ImportError when the service is down or blocks us. */
export async function fetchMapPage(
  outboundFetch: OutboundFetch,
  url: string,
  shouldStop: (target: URL) => boolean = () => false,
): Promise<Page> {
  const page = await fetchPage(outboundFetch, new URL(url), {
    isAllowedHost: isMapHost,
    shouldStop: (target) =>
      !isMapHost(target.hostname) || isCaptchaUrl(target) || shouldStop(target),
  }).catch((cause: unknown) => {
    throw new ImportError(UNREACHABLE_MESSAGE, { cause });
  });
  if (page.status === 429 || isCaptchaUrl(page.url)) throw new ImportError(BLOCKED_MESSAGE);
  if (page.status >= 500) throw new ImportError(UNREACHABLE_MESSAGE);
  return page;
}

function isCaptchaUrl({ pathname }: URL): boolean {
  return pathname.startsWith('/sorry/');
}
