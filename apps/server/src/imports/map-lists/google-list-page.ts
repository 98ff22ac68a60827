import { toCoordinates } from '@restaurant-list/core/coordinate-text';
import type { SourceList } from '@restaurant-list/core/map-source';
import { SECOND_MS } from '@restaurant-list/core/time';
import { z } from 'zod';
import { ImportError } from '../import-error';
import { createSourceList, createSourcePlace, type SourcePlace } from '../source-document';

export const NOT_PUBLIC_MESSAGE = "This list isn't public";
export const FORMAT_CHANGED_MESSAGE =
  "Google Maps sent this list in a form we can't read yet. Import it from a Google Takeout file instead.";

const JSON_GUARD_PREFIX = /^\)\]\}'/;

const epochSecondsSchema = z
  .int()
  .positive()
  .max(2 ** 32);
const signedIdSchema = z.string().regex(/^-?\d{1,20}$/);

export interface GoogleListPage {
  list: SourceList;
  places: SourcePlace[];
  /** Google's count for the whole list, not for this page. */
  totalCount: number;
  /** '' on the last page. */
  nextPageToken: string;
}

/**
 * Parses a response of Google's undocumented `getlist` endpoint, whose fields are array positions.
 * The response also describes the list's owner and collaborators, and those positions are never read.
 */
export function parseGoogleListPage(body: string): GoogleListPage {
  const response = parseResponse(body);
  const list = getElement(response, 0);
  const errorCode = getElement(response, 2, 0);
  if (list === null && typeof errorCode === 'number') throw new ImportError(NOT_PUBLIC_MESSAGE);

  const name = getElement(list, 4);
  const entries = getElement(list, 8) ?? [];
  const totalCount = getElement(list, 12) ?? 0;
  if (typeof name !== 'string' || !Array.isArray(entries) || !isCount(totalCount)) {
    throw new ImportError(FORMAT_CHANGED_MESSAGE);
  }
  return {
    list: createSourceList(name, getElement(list, 17)),
    places: entries.map(parseEntry),
    totalCount,
    nextPageToken: getString(response, 1),
  };
}

function parseResponse(body: string): unknown {
  try {
    return JSON.parse(body.replace(JSON_GUARD_PREFIX, ''));
  } catch {
    throw new ImportError(FORMAT_CHANGED_MESSAGE);
  }
}

function parseEntry(entry: unknown): SourcePlace {
  const place = getElement(entry, 1);
  const signedCid = signedIdSchema.safeParse(getElement(place, 6, 1)).data ?? 0;
  const savedSeconds = epochSecondsSchema.safeParse(getElement(entry, 9, 0)).data;
  return createSourcePlace({
    name: getString(entry, 2),
    note: getString(entry, 3),
    address: getString(place, 4),
    coordinates: toCoordinates(getElement(place, 5, 2), getElement(place, 5, 3)),
    cid: BigInt.asUintN(64, BigInt(signedCid)) || undefined,
    savedAt: savedSeconds ? new Date(savedSeconds * SECOND_MS).toISOString() : undefined,
  });
}

function isCount(value: unknown): value is number {
  return Number.isSafeInteger(value);
}

function getElement(root: unknown, ...indexes: number[]): unknown {
  return indexes.reduce<unknown>(
    (value, index) => (Array.isArray(value) ? value[index] : undefined),
    root,
  );
}

function getString(root: unknown, ...indexes: number[]): string {
  const value = getElement(root, ...indexes);
  return typeof value === 'string' ? value : '';
}
