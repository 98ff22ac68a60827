import { parseCoordinatePair, parseCoordinates } from './coordinate-text';
import type { Coordinates } from './geo';

const GOOGLE_HOST = /^(?:(www|maps|consent)\.)?google\.(?:com|(?:com?\.)?[a-z]{2})$/;
const APPLE_HOST = /^(?:maps|guides)\.apple\.com$/;
const SHORT_LINK_PREFIXES = [
  'maps.app.goo.gl/',
  'goo.gl/maps/',
  'app.goo.gl/maps/',
  'g.co/kgs/',
  'share.google/',
  'maps.apple/',
];
const LIST_ID = /(?:\/placelists\/list\/|!11m\d+!2s)([\w-]+)/;
const FEATURE_ID = /(0x[\da-f]{1,16}):(0x[\da-f]{1,16})/gi;
const PLACE_POSITION = /!3d(-?[\d.]+)!4d(-?[\d.]+)/g;

/** What a link to one place reveals. An unknown `name` or `address` is ''. */
export interface PlaceLink {
  type: 'place';
  url: string;
  name: string;
  address: string;
  coordinates?: Coordinates;
  /** The centre of the sender's view, which can be far from the place. */
  camera?: Coordinates;
  /** Google's id of the place. */
  cid?: bigint;
  /** An S2 cell that lies within about 15 km of the place. */
  cellId?: bigint;
}

export type MapLink =
  | PlaceLink
  /** `url` omits the invite token that a collaborative list's link carries. */
  | { type: 'googleList'; url: string; listId: string }
  | { type: 'myMaps'; url: string; mapId: string }
  /** A `short` link must be followed. An `other` link is a view, a route or the like. */
  | { type: 'short' | 'appleGuide' | 'other'; url: string };

/** Returns the first Google Maps or Apple Maps link in `text`, with or without its scheme. */
export function parseMapLink(text: string): MapLink | undefined {
  for (const word of text.split(/[\s<>"]+/)) {
    if (!word.includes('/')) continue;
    const link = parseMapUrl(/https?:\/\/.*/i.exec(word)?.[0] ?? `https://${word}`);
    if (link) return link;
  }
  return undefined;
}

/** True for the hosts that the server may contact while it reads a map link. */
export function isMapHost(hostname: string): boolean {
  const isShortener = SHORT_LINK_PREFIXES.some((prefix) => prefix.startsWith(`${hostname}/`));
  return isShortener || GOOGLE_HOST.test(hostname) || APPLE_HOST.test(hostname);
}

export function isAppleMapsUrl(url: string): boolean {
  return APPLE_HOST.test(new URL(url).hostname);
}

function parseMapUrl(href: string): MapLink | undefined {
  const outerUrl = parseUrl(href);
  const url = outerUrl && (getWrappedUrl(outerUrl) ?? outerUrl);
  if (!url) return undefined;
  if (SHORT_LINK_PREFIXES.some((prefix) => (url.hostname + url.pathname).startsWith(prefix))) {
    // A tracking parameter can turn the redirect into a script page. Prose adds punctuation.
    return { type: 'short', url: `https://${url.hostname}${url.pathname.replace(/[.,;!)]$/, '')}` };
  }
  if (APPLE_HOST.test(url.hostname)) return parseAppleUrl(url);
  return GOOGLE_HOST.test(url.hostname) ? parseGoogleUrl(url) : undefined;
}

/** Google's consent page and dynamic links hold their target in a parameter. */
function getWrappedUrl({ hostname, searchParams }: URL): URL | undefined {
  if (hostname === 'maps.app.goo.gl') return parseUrl(searchParams.get('link') ?? '');
  const isConsentPage = GOOGLE_HOST.exec(hostname)?.[1] === 'consent';
  return isConsentPage ? parseUrl(searchParams.get('continue') ?? '') : undefined;
}

function parseGoogleUrl(url: URL): MapLink | undefined {
  const { hostname, pathname, searchParams, href } = url;
  if (pathname === '/share.google') return { type: 'short', url: href };
  if (!hostname.startsWith('maps.') && !/^\/maps(?:\/|$)/.test(pathname)) return undefined;
  if (pathname.startsWith('/maps/dir/')) return { type: 'other', url: href };

  const mapId = searchParams.get('mid');
  if (mapId && pathname.startsWith('/maps/d/')) return { type: 'myMaps', url: href, mapId };

  // A place that was opened from a list keeps that list's id in its link.
  const listId = pathname.startsWith('/maps/place/')
    ? undefined
    : LIST_ID.exec(decodeText(href))?.[1];
  if (!listId) return parseGooglePlaceUrl(url);
  return {
    type: 'googleList',
    url: `https://www.google.com/maps/placelists/list/${listId}`,
    listId,
  };
}

function parseGooglePlaceUrl({ pathname, searchParams, href }: URL): MapLink {
  const pathQuery = /^\/maps\/(?:place|search)\/(?!@|data=)([^/]*)/.exec(pathname)?.[1] ?? '';
  const query = decodeText(pathQuery) || (searchParams.get('q') ?? searchParams.get('query') ?? '');
  // A link lists the previously viewed place first, so the last id and position count.
  const [, cellHex, cidHex] = [...decodeText(href).matchAll(FEATURE_ID)].pop() ?? [];
  const [, latText = '', lngText = ''] = [...pathname.matchAll(PLACE_POSITION)].pop() ?? [];
  const pin = parseCoordinatePair(query);
  const coordinates = parseCoordinates(latText, lngText) ?? pin;
  const cid = parseId(cidHex ?? /^\d{1,20}$/.exec(searchParams.get('cid') ?? '')?.[0]);
  if (!query && !coordinates && !cid) return { type: 'other', url: href };

  // Only a link without a position spells out the address after the name.
  const [name = '', ...addressParts] = coordinates ? [query] : query.split(',');
  return {
    type: 'place',
    url: href,
    name: pin ? '' : name.trim(),
    address: addressParts.join(',').trim(),
    coordinates,
    camera: parseCoordinatePair(/\/@(-?[\d.]+,-?[\d.]+)/.exec(pathname)?.[1] ?? ''),
    cid,
    cellId: parseId(cellHex),
  };
}

function parseAppleUrl({ pathname, searchParams, href }: URL): MapLink {
  if (pathname === '/guides' || searchParams.has('ug')) return { type: 'appleGuide', url: href };

  const getParameter = (...names: string[]) =>
    names.map((name) => searchParams.get(name)).find(Boolean) ?? '';
  const name = getParameter('name', 'q');
  const address = getParameter('address');
  const coordinates = parseCoordinatePair(getParameter('coordinate', 'll'));
  if (!name && !address && !coordinates && !getParameter('place-id', 'auid')) {
    return { type: 'other', url: href };
  }
  const camera = parseCoordinatePair(getParameter('sll', 'center'));
  return { type: 'place', url: href, name, address, coordinates, camera };
}

/** Google writes zero for an id that it leaves out. */
function parseId(digits: string | undefined): bigint | undefined {
  return BigInt(digits ?? 0) || undefined;
}

function parseUrl(href: string): URL | undefined {
  try {
    return new URL(href);
  } catch {
    return undefined;
  }
}

function decodeText(encodedText: string): string {
  const text = encodedText.replace(/\+/g, ' ');
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}
