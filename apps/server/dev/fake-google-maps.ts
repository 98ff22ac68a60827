import { randomBytes } from 'node:crypto';
import { SECOND_MS } from '@restaurant-list/core/time';

const PAGE_SIZE = 500;
const OWNER = ['Sample Owner', 'https://example.com/photo.jpg', '100000000000000000001'];
// These bytes are "+/+/" in base64, which a client must convert to base64url.
const TOKEN_PREFIX = Buffer.from([0xfb, 0xff, 0xbf]);

export interface FakeListEntry {
  name: string;
  lat: number;
  lng: number;
  cid?: bigint;
  address?: string;
  note?: string;
  savedAt?: Date;
}

export interface FakeList {
  name: string;
  emoji?: string;
  entries: FakeListEntry[];
  /** Defaults to the number of `entries`. */
  totalCount?: number;
}

export function getShortLink(listId: string): string {
  return `https://maps.app.goo.gl/${listId}`;
}

/** Serves short links and paged list responses in Google's format. A null list is private. */
export function createFakeGoogleMaps(initialLists: Record<string, FakeList | null> = {}) {
  const listsById = new Map(Object.entries(initialLists));

  /** Returns the link that Share gives for `list`. */
  function publishList(list: FakeList): string {
    const listId = randomBytes(11).toString('hex');
    listsById.set(listId, list);
    return getShortLink(listId);
  }

  function handleRequest({ hostname, pathname, searchParams }: URL): Response | undefined {
    if (hostname === 'maps.app.goo.gl' && listsById.has(pathname.slice(1))) {
      const target = `https://www.google.com/maps/@/data=!4m3!11m2!2s${pathname.slice(1)}!3e3`;
      return Response.redirect(target, 302);
    }
    const request = searchParams.get('pb') ?? '';
    const listId = /!1s([\w-]+)/.exec(request)?.[1] ?? '';
    const list = listsById.get(listId);
    if (pathname !== '/maps/preview/entitylist/getlist' || list === undefined) return undefined;

    const offset = decodePageToken(/!5B([\w-]+)!/.exec(request)?.[1] ?? '');
    const body = list ? buildPage(listId, list, offset) : [null, null, [4, listId]];
    return new Response(`)]}'\n${JSON.stringify(body)}`, {
      headers: { 'content-type': 'application/json; charset=UTF-8' },
    });
  }

  return { publishList, handleRequest };
}

function buildPage(listId: string, list: FakeList, offset: number): unknown[] {
  const nextOffset = offset + PAGE_SIZE;
  const header = buildArray({
    0: [listId],
    3: OWNER,
    4: list.name,
    8: list.entries.slice(offset, nextOffset).map(buildEntry),
    12: list.totalCount ?? list.entries.length,
    17: list.emoji,
  });
  return [header, nextOffset < list.entries.length ? encodePageToken(nextOffset) : ''];
}

function buildEntry({ name, lat, lng, cid, address = '', note = '', savedAt }: FakeListEntry) {
  const featureId = cid === undefined ? null : ['0', String(BigInt.asIntN(64, cid))];
  return buildArray({
    1: buildArray({ 4: address, 5: [null, null, lat, lng], 6: featureId }),
    2: name,
    3: note,
    9: savedAt && [Math.floor(savedAt.getTime() / SECOND_MS), 0],
    12: OWNER,
  });
}

function buildArray(valuesByIndex: Record<number, unknown>): unknown[] {
  return Object.assign([], valuesByIndex);
}

function encodePageToken(offset: number): string {
  return Buffer.concat([TOKEN_PREFIX, Buffer.from(String(offset))]).toString('base64');
}

function decodePageToken(token: string): number {
  return Number(Buffer.from(token, 'base64url').subarray(TOKEN_PREFIX.length).toString());
}
