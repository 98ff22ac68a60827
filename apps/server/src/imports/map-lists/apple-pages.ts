import { parseCoordinates } from '@restaurant-list/core/coordinate-text';
import type { Document } from 'domhandler';
import { findElements, parseHtml } from '../html';
import {
  createLinkedPlace,
  createListDocument,
  createSourceList,
  createSourcePlace,
  parsePlaceLink,
  type SourceDocument,
  type SourcePlace,
} from '../source-document';

export function parseApplePlacePage(html: string): SourcePlace {
  const page = parseHtml(html);
  const coordinates = parseCoordinates(
    getMetaContent(page, 'place:location:latitude'),
    getMetaContent(page, 'place:location:longitude'),
  );
  // An error page has a title too, but no position.
  return createSourcePlace({ name: coordinates && getMetaContent(page, 'og:title'), coordinates });
}

/** A guide's link holds only ids. Its page links to each place by name and position. */
export function parseAppleGuidePage(html: string): SourceDocument {
  const page = parseHtml(html);
  const queries = findElements(page, 'a[href*="/place?"]').map(
    ({ attribs }) => attribs.href?.split('/place?')[1] ?? '',
  );
  const places = [...new Set(queries)].map((query) =>
    createLinkedPlace(parsePlaceLink(new URL(`https://maps.apple.com/place?${query}`).href)),
  );
  return createListDocument(createSourceList(getMetaContent(page, 'og:title')), places);
}

function getMetaContent(page: Document, property: string): string {
  return findElements(page, `meta[property="${property}"]`)[0]?.attribs.content ?? '';
}
