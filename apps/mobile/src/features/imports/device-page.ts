import { PAGE_REQUEST_HEADERS } from '@restaurant-list/core/import-job';
import { SECOND_MS } from '@restaurant-list/core/time';

const TIMEOUT_MS = 10 * SECOND_MS;

/** Fetches a public page without cookies. Returns undefined when there is no answer. */
export async function fetchDevicePage(url: string): Promise<string | undefined> {
  try {
    const response = await fetch(url, {
      headers: PAGE_REQUEST_HEADERS,
      credentials: 'omit',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    return await response.text();
  } catch {
    return undefined;
  }
}
