import { PAGE_REQUEST_HEADERS } from '@restaurant-list/core/import-job';
import { SECOND_MS } from '@restaurant-list/core/time';
import { decodeBuffer } from 'encoding-sniffer';
import type { OutboundFetch } from './outbound-fetch';

const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;
const MAX_REDIRECT_COUNT = 5;
export const MAX_PAGE_BYTES = 5 * 1024 * 1024;

const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);

/** No page arrived: the address was refused, the network failed or a limit was exceeded. */
export class PageFetchError extends Error {}

export interface Page {
  /** The URL after redirects. */
  url: URL;
  status: number;
  contentType: string;
  text: string;
}

export interface PageOptions {
  /** Checked before the first request and on each redirect. The default allows any public host. */
  isAllowedHost?: (hostname: string) => boolean;
  /** When true for a redirect's target, that URL is returned unrequested, with empty text. */
  shouldStop?: (target: URL) => boolean;
  /** Covers all redirects and the body. */
  timeoutMs?: number;
}

/** Returns the page whatever its HTTP status, or throws a PageFetchError. */
export async function fetchPage(
  outboundFetch: OutboundFetch,
  url: URL,
  options: PageOptions = {},
): Promise<Page> {
  try {
    return await followRedirects(outboundFetch, url, options);
  } catch (cause) {
    throw new PageFetchError('Fetching the page failed', { cause });
  }
}

async function followRedirects(
  outboundFetch: OutboundFetch,
  firstUrl: URL,
  { isAllowedHost = () => true, shouldStop, timeoutMs = DEFAULT_TIMEOUT_MS }: PageOptions,
): Promise<Page> {
  const signal = AbortSignal.timeout(timeoutMs);
  let url = upgradeToHttps(firstUrl);

  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    if (!isAllowedHost(url.hostname)) throw new Error('isAllowedHost refused the hostname');
    const response = await outboundFetch(url, { headers: PAGE_REQUEST_HEADERS, signal });
    const { status, headers } = response;
    const contentType = headers.get('content-type') ?? '';
    const location = headers.get('location');
    if (!REDIRECT_STATUSES.has(status) || location === null) {
      return { url, status, contentType, text: decodeBody(await readBody(response), contentType) };
    }

    await response.body?.cancel();
    url = upgradeToHttps(new URL(location, url));
    if (shouldStop?.(url)) return { url, status, contentType, text: '' };
  }
  throw new Error(`The page redirected more than ${MAX_REDIRECT_COUNT} times`);
}

function upgradeToHttps(url: URL): URL {
  return new URL(url.href.replace(/^http:/, 'https:'));
}

/** Counts bytes after decompression, which Content-Length does not. */
async function readBody(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    byteCount += chunk.length;
    if (byteCount > MAX_PAGE_BYTES) throw new Error(`The body exceeds ${MAX_PAGE_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function decodeBody(body: Buffer, contentType: string): string {
  return decodeBuffer(body, {
    transportLayerEncodingLabel: /charset="?([\w-]+)/i.exec(contentType)?.[1],
    defaultEncoding: 'utf-8',
  });
}
