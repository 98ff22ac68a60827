import { parseCoordinates } from '@restaurant-list/core/coordinate-text';
import { load } from 'cheerio';
import {
  createLinkedPlace,
  createListDocument,
  createSourceList,
  createSourcePlace,
  parsePlaceLink,
  type SourceDocument,
  type SourcePlace,
} from './source-document';

export function parseApplePlacePage(html: string): SourcePlace {
  const $ = load(html);
  const getMeta = (property: string) => $(`meta[property="${property}"]`).attr('content') ?? '';
  const coordinates = parseCoordinates(
    getMeta('place:location:latitude'),
    getMeta('place:location:longitude'),
  );
  // An error page has a title too, but no position.
  return createSourcePlace({ name: coordinates && getMeta('og:title'), coordinates });
}

/** A guide's link holds only ids. Its page links to each place by name and position. */
export function parseAppleGuidePage(html: string): SourceDocument {
  const $ = load(html);
  const queries = $('a[href*="/place?"]')
    .toArray()
    .map(({ attribs }) => attribs.href?.split('/place?')[1] ?? '');
  const places = [...new Set(queries)].map((query) =>
    createLinkedPlace(parsePlaceLink(new URL(`https://maps.apple.com/place?${query}`).href)),
  );
  const title = $('meta[property="og:title"]').attr('content') ?? '';
  return createListDocument(createSourceList(title), places);
}
