import { MINUTE_MS } from '@restaurant-list/core/time';
import { Agent, fetch, RetryAgent, type RequestInit, type Response } from 'undici';

/** Overpass sends nothing until its query is complete. */
const RESPONSE_TIMEOUT_MS = 6 * MINUTE_MS;

const dispatcher = new RetryAgent(
  new Agent({ headersTimeout: RESPONSE_TIMEOUT_MS, bodyTimeout: RESPONSE_TIMEOUT_MS }),
);

/** Fetches from a data publisher, retrying temporary failures. Throws unless the status is 2xx. */
export async function fetchDataset(url: string | URL, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, { ...init, dispatcher });
  if (response.ok) return response;

  await response.body?.cancel();
  throw new Error(`${new URL(url).host} responded with status ${response.status}`);
}
