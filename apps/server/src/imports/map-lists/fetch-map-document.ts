import {
  isAppleMapsUrl,
  isMapHost,
  parseMapLink,
  type MapLink,
  type PlaceLink,
} from '@restaurant-list/core/map-link';
import type { OutboundFetch } from '../../outbound/outbound-fetch';
import type { FileParser } from '../files/file-parser';
import { ImportError } from '../import-error';
import { createLinkedPlace, type SourceDocument } from '../source-document';
import { parseAppleGuidePage, parseApplePlacePage } from './apple-pages';
import { BLOCKED_MESSAGE, fetchMapPage } from './fetch-map-page';
import { fetchGoogleList } from './google-list';
import { NOT_PUBLIC_MESSAGE } from './google-list-page';

export const NOT_A_LIST_MESSAGE =
  "This isn't a link to a saved list or a place. In Maps, open the list, tap Share and copy the link.";
export const UNNAMED_PLACE_MESSAGE =
  "This link doesn't say which place it is. Search for the place by name instead.";

interface MapDocumentContext {
  outboundFetch: OutboundFetch;
  fileParser: Pick<FileParser, 'parseFile'>;
}

/** Downloads the list, map, guide or single place that the link in `input` refers to. */
export async function fetchMapDocument(
  { outboundFetch, fileParser }: MapDocumentContext,
  input: string,
): Promise<SourceDocument> {
  const pastedLink = parseMapLink(input);
  const link =
    pastedLink?.type === 'short'
      ? await resolveShortLink(outboundFetch, pastedLink.url)
      : pastedLink;
  switch (link?.type) {
    case 'googleList':
      return fetchGoogleList(outboundFetch, link.listId);
    case 'myMaps':
      return fileParser.parseFile({
        name: 'My Maps',
        bytes: await fetchMyMapKml(outboundFetch, link.mapId),
      });
    case 'appleGuide':
      return parseAppleGuidePage(await fetchAppleHtml(outboundFetch, link.url));
    case 'place':
      return fetchSinglePlace(outboundFetch, link);
    default:
      throw new ImportError(NOT_A_LIST_MESSAGE);
  }
}

async function resolveShortLink(
  outboundFetch: OutboundFetch,
  shortUrl: string,
): Promise<MapLink | undefined> {
  const isResolved = (target: URL) => parseMapLink(target.href)?.type !== 'short';
  const { url, status } = await fetchMapPage(outboundFetch, shortUrl, isResolved);
  if (!isResolved(url)) {
    throw new ImportError(status === 404 || status === 410 ? NOT_PUBLIC_MESSAGE : BLOCKED_MESSAGE);
  }
  // A place that was shared from Google Search leads to a search for its name.
  const name = isMapHost(url.hostname) && url.pathname === '/search' && url.searchParams.get('q');
  return name ? { type: 'place', url: url.href, name, address: '' } : parseMapLink(url.href);
}

async function fetchMyMapKml(outboundFetch: OutboundFetch, mapId: string): Promise<Buffer> {
  const { status, contentType, text } = await fetchMapPage(
    outboundFetch,
    `https://www.google.com/maps/d/kml?forcekml=1&mid=${encodeURIComponent(mapId)}`,
  );
  if (status !== 200) throw new ImportError(NOT_PUBLIC_MESSAGE);
  if (contentType.includes('html')) throw new ImportError(BLOCKED_MESSAGE);
  return Buffer.from(text);
}

async function fetchAppleHtml(outboundFetch: OutboundFetch, url: string): Promise<string> {
  const { status, text } = await fetchMapPage(outboundFetch, url);
  if (status !== 200) throw new ImportError(status === 403 ? BLOCKED_MESSAGE : NOT_A_LIST_MESSAGE);
  return text;
}

async function fetchSinglePlace(
  outboundFetch: OutboundFetch,
  link: PlaceLink,
): Promise<SourceDocument> {
  const hasOnlyId = !link.name && !link.address && !link.coordinates;
  const place =
    hasOnlyId && isAppleMapsUrl(link.url)
      ? parseApplePlacePage(await fetchAppleHtml(outboundFetch, link.url))
      : createLinkedPlace(link);
  if (!place.name && !place.address && !place.coordinates) {
    throw new ImportError(UNNAMED_PLACE_MESSAGE);
  }
  return { title: place.name, lists: [], places: [place], missingCount: 0 };
}
