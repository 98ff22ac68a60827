import type { OutboundFetch } from '../../outbound/outbound-fetch';
import { ImportError } from '../import-error';
import { createListDocument, type SourceDocument } from '../source-document';
import { BLOCKED_MESSAGE, fetchMapPage } from './fetch-map-page';
import {
  FORMAT_CHANGED_MESSAGE,
  parseGoogleListPage,
  type GoogleListPage,
} from './google-list-page';

const ENDPOINT_URL = 'https://www.google.com/maps/preview/entitylist/getlist';
const PAGE_SIZE = 500;
// A Google list holds at most 3,000 places, which is six pages.
const MAX_PAGE_COUNT = 12;

export async function fetchGoogleList(
  outboundFetch: OutboundFetch,
  listId: string,
): Promise<SourceDocument> {
  const { list, places, totalCount, nextPageToken } = await fetchListPage(
    outboundFetch,
    listId,
    '',
  );
  const isEmpty = totalCount === 0 && places.length === 0;
  if (!isEmpty && !places.some(({ coordinates }) => coordinates)) {
    throw new ImportError(FORMAT_CHANGED_MESSAGE);
  }

  const usedTokens = new Set<string>();
  let pageToken = nextPageToken;
  while (pageToken !== '' && usedTokens.size < MAX_PAGE_COUNT) {
    usedTokens.add(pageToken);
    const page = await fetchListPage(outboundFetch, listId, pageToken);
    // A repeated token means that Google sent an earlier page again.
    if (usedTokens.has(page.nextPageToken)) break;
    places.push(...page.places);
    pageToken = page.nextPageToken;
  }
  return {
    ...createListDocument(list, places),
    missingCount: Math.max(0, totalCount - places.length),
  };
}

async function fetchListPage(
  outboundFetch: OutboundFetch,
  listId: string,
  pageToken: string,
): Promise<GoogleListPage> {
  const tokenField = pageToken && `!5B${Buffer.from(pageToken, 'base64').toString('base64url')}`;
  const request = `!1m4!1s${listId}!2e1!3m1!1e1!2e2!3e2!4i${PAGE_SIZE}${tokenField}!16b1`;
  const { status, text } = await fetchMapPage(
    outboundFetch,
    `${ENDPOINT_URL}?authuser=0&hl=en&gl=us&pb=${request}`,
  );
  const isInterstitial = status === 200 && text.trimStart().startsWith('<');
  if (status === 403 || isInterstitial) throw new ImportError(BLOCKED_MESSAGE);
  return parseGoogleListPage(text);
}
