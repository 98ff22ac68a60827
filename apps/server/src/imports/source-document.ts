import {
  DEFAULT_LIST_EMOJI,
  listEmojiSchema,
  MAX_LIST_NAME_LENGTH,
} from '@restaurant-list/core/list';
import { parseMapLink, type PlaceLink } from '@restaurant-list/core/map-link';
import type { PlaceHistory, SourceList, SourceRow } from '@restaurant-list/core/map-source';
import {
  MAX_ADDRESS_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  MAX_TIP_LENGTH,
  type PlaceDetails,
} from '@restaurant-list/core/place';
import { normalizeText, removeUnstorableCharacters } from '@restaurant-list/core/text';
import { ImportError } from './import-error';

export const MAX_ROW_COUNT = 25_000;
/** Matching lets the event loop serve requests after this many rows. */
export const ROW_BATCH_SIZE = 250;

/** One entry of a list or row of a file, before matching. An unknown string is ''. */
export interface SourcePlace extends Pick<PlaceLink, 'coordinates' | 'camera' | 'cid' | 'cellId'> {
  name: string;
  address: string;
  city: string;
  /** The source's own words for the kind of place, which can decide the cuisine. */
  category: string;
  note: string;
  /** Columns and properties that a Place has no field for. They are kept as a tip. */
  extraText: string;
  savedAt?: string;
  lists: SourceList[];
  skipReason: SourceRow['skipReason'];
  /** Set for a place from Restaurant List's own export, which needs no matching. */
  exported?: { details: PlaceDetails; history: PlaceHistory };
}

/** The output of every list and file parser, and the input of matching. */
export interface SourceDocument {
  title: string;
  /** Includes every list that a place refers to. */
  lists: SourceList[];
  places: SourcePlace[];
  missingCount: number;
}

/** Fills in defaults, and makes outside text storable and short enough for a Place. */
export function createSourcePlace(fields: Partial<SourcePlace>): SourcePlace {
  return {
    lists: [],
    skipReason: null,
    ...fields,
    name: sanitizeLine(fields.name ?? '', MAX_PLACE_NAME_LENGTH),
    address: sanitizeLine(fields.address ?? '', MAX_ADDRESS_LENGTH),
    city: sanitizeLine(fields.city ?? '', MAX_PLACE_NAME_LENGTH),
    category: sanitizeLine(fields.category ?? '', MAX_PLACE_NAME_LENGTH),
    note: sanitizeText(fields.note ?? '', MAX_TIP_LENGTH),
    extraText: sanitizeText(fields.extraText ?? '', MAX_TIP_LENGTH),
  };
}

/** Like `createSourcePlace`, with what `fields` lack taken from `link`. */
export function createLinkedPlace(
  link: PlaceLink | undefined,
  fields: Partial<SourcePlace> = {},
): SourcePlace {
  return createSourcePlace({
    ...fields,
    name: fields.name || link?.name,
    address: fields.address || link?.address,
    coordinates: fields.coordinates ?? link?.coordinates,
    camera: link?.camera,
    cid: link?.cid,
    cellId: link?.cellId,
  });
}

/** A dropped pin has no name, but a Place and a row of the summary need one. */
export function getDisplayName({
  name,
  address,
  coordinates,
  note,
  extraText,
}: SourcePlace): string {
  const fallbackName = coordinates ? 'Dropped pin' : note || extraText || 'Unnamed';
  return name || sanitizeLine(address || fallbackName, MAX_PLACE_NAME_LENGTH);
}

export function parsePlaceLink(text: string): PlaceLink | undefined {
  const link = parseMapLink(text);
  return link?.type === 'place' ? link : undefined;
}

export function createSourceList(name: string, emoji?: unknown): SourceList {
  return {
    name: sanitizeLine(name, MAX_LIST_NAME_LENGTH) || 'Imported places',
    emoji: listEmojiSchema.catch(DEFAULT_LIST_EMOJI).parse(emoji),
  };
}

/** Puts all of `places` in `list`. */
export function createListDocument(list: SourceList, places: SourcePlace[]): SourceDocument {
  const lists = places.some(({ skipReason }) => skipReason === null) ? [list] : [];
  return {
    title: list.name,
    lists,
    places: places.map((place) => ({ ...place, lists })),
    missingCount: 0,
  };
}

export function mergeDocuments(title: string, documents: SourceDocument[]): SourceDocument {
  return {
    title: createSourceList(title).name,
    lists: documents.flatMap(({ lists }) => lists),
    places: documents.flatMap(({ places }) => places),
    missingCount: 0,
  };
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new ImportError('This file has more than 25,000 rows. Split it into smaller files.');
  }
}

function sanitizeText(text: string, maxLength: number): string {
  // Truncation can split a surrogate pair, so it comes first.
  return removeUnstorableCharacters(text.replace(/\r\n?/g, '\n').trim().slice(0, maxLength)).trim();
}

function sanitizeLine(text: string, maxLength: number): string {
  return sanitizeText(normalizeText(text, 'NFC').replace(/[\s\p{Cc}]+/gu, ' '), maxLength);
}
