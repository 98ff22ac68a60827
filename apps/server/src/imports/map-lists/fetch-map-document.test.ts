import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { malformedValue } from '../../../../../packages/core/test/arbitraries';
import { getRunParameters } from '../../../../../packages/core/test/run-parameters';
import { createFakeGoogleMaps, type FakeList } from '../../../dev/fake-google-maps';
import { generateListEntries } from '../../../dev/sample-map-lists';
import type { OutboundFetch } from '../../outbound/outbound-fetch';
import { parseFile } from '../files/parse-file';
import { fetchMapDocument, NOT_A_LIST_MESSAGE, UNNAMED_PLACE_MESSAGE } from './fetch-map-document';
import { BLOCKED_MESSAGE, UNREACHABLE_MESSAGE } from './fetch-map-page';
import { FORMAT_CHANGED_MESSAGE, NOT_PUBLIC_MESSAGE } from './google-list-page';

const LIST_URL = 'https://www.google.com/maps/placelists/list/abc';
const SHORT_URL = 'https://maps.app.goo.gl/abc';

function fetchDocument(outboundFetch: OutboundFetch, input: string) {
  return fetchMapDocument({ outboundFetch, fileParser: { parseFile } }, input);
}

function fetchList(list: FakeList, rewriteUrl = (url: URL) => url) {
  const googleMaps = createFakeGoogleMaps();
  return fetchDocument(
    async (url) => googleMaps.handleRequest(rewriteUrl(url)) ?? Response.error(),
    googleMaps.publishList(list),
  );
}

function fetchWithResponse(input: string, response: Response) {
  return fetchDocument(async () => response, input);
}

describe('a Google list', () => {
  test('gives its name, emoji and entries', async () => {
    const entry = { name: 'Luna', address: '1 Via Roma', note: 'Go early', cid: 2n ** 64n - 2n };
    const savedAt = '2021-03-09T09:00:45.000Z';
    const entries = [{ ...entry, lat: 41.9, lng: 12.5, savedAt: new Date(savedAt) }];
    expect(await fetchList({ name: 'Rome', emoji: '🍝', entries })).toMatchObject({
      lists: [{ name: 'Rome', emoji: '🍝' }],
      places: [{ ...entry, coordinates: { lat: 41.9, lng: 12.5 }, savedAt }],
    });
  });

  test('is read past its first 500 entries', async () => {
    const entries = generateListEntries(1001);
    const { places } = await fetchList({ name: 'Rome', entries });
    expect(places.map(({ name }) => name)).toEqual(entries.map(({ name }) => name));
  });

  test("reports a shortfall against Google's total", async () => {
    const document = await fetchList({
      name: 'Rome',
      entries: generateListEntries(3),
      totalCount: 5,
    });
    expect(document.missingCount).toBe(2);
  });

  test('stops when Google ignores the page token', async () => {
    const removeToken = (url: URL) => new URL(url.href.replace(/!5B[\w-]+/, ''));
    const document = await fetchList(
      { name: 'Rome', entries: generateListEntries(600) },
      removeToken,
    );
    expect(document.missingCount).toBe(100);
  });

  test('can be empty', async () => {
    expect((await fetchList({ name: 'Rome', entries: [] })).places).toEqual([]);
  });

  test.each([
    ['an error code', new Response(`)]}'\n[null,null,[4,"abc"]]`), NOT_PUBLIC_MESSAGE],
    ['status 429', new Response('', { status: 429 }), BLOCKED_MESSAGE],
    ['a CAPTCHA', Response.redirect('https://www.google.com/sorry/index'), BLOCKED_MESSAGE],
    ['an HTML page', new Response('<!doctype html>'), BLOCKED_MESSAGE],
    ['status 503', new Response('', { status: 503 }), UNREACHABLE_MESSAGE],
    [
      'a removed endpoint',
      new Response('<!doctype html>', { status: 404 }),
      FORMAT_CHANGED_MESSAGE,
    ],
    ['another JSON shape', Response.json({ list: [] }), FORMAT_CHANGED_MESSAGE],
    [
      'another entry shape',
      Response.json([[0, 0, 0, 0, 'Rome', 0, 0, 0, [{}]]]),
      FORMAT_CHANGED_MESSAGE,
    ],
  ])('explains %s', async (_description, response, message) => {
    await expect(fetchWithResponse(LIST_URL, response)).rejects.toThrow(message);
  });

  test('gives one place for each entry, whatever its values', async () => {
    await fc.assert(
      fc.asyncProperty(malformedValue, async (value) => {
        const place = [0, 0, 0, 0, value, [0, 0, 41.9, 12.5], [value, value]];
        const entry = [0, place, value, value, 0, 0, 0, 0, 0, [value]];
        const response = Response.json([[0, 0, 0, 0, 'Rome', 0, 0, 0, [entry, value]]]);
        expect((await fetchWithResponse(LIST_URL, response)).places).toHaveLength(2);
      }),
      { ...getRunParameters(), examples: [[1e300], ['9'.repeat(100_000)], ['\0\ud800']] },
    );
  });
});

describe('a short link', () => {
  test('that has expired is not public', async () => {
    const response = new Response('', { status: 404 });
    await expect(fetchWithResponse(SHORT_URL, response)).rejects.toThrow(NOT_PUBLIC_MESSAGE);
  });

  test('is read from the address of the consent page', async () => {
    const target = encodeURIComponent('https://www.google.com/maps/place/Luna');
    const response = Response.redirect(`https://consent.google.com/ml?continue=${target}`);
    expect((await fetchWithResponse(SHORT_URL, response)).places).toMatchObject([{ name: 'Luna' }]);
  });

  test('is not followed to another site', async () => {
    const outboundFetch = vi.fn(async () => Response.redirect('https://example.com/'));
    await expect(fetchDocument(outboundFetch, SHORT_URL)).rejects.toThrow(NOT_A_LIST_MESSAGE);
    expect(outboundFetch).toHaveBeenCalledOnce();
  });
});

test.each([
  [
    'https://maps.apple.com/place?place-id=I1',
    `<meta property="og:title" content="Luna">
     <meta property="place:location:latitude" content="41.9">
     <meta property="place:location:longitude" content="12.5">`,
  ],
  [
    'https://maps.apple.com/guides?user=CgZM',
    '<a href="/place?name=Luna&amp;coordinate=41.9,12.5">Luna</a>'.repeat(2),
  ],
  [
    'https://www.google.com/maps/d/viewer?mid=abc',
    '<kml><Placemark><name>Luna</name><Point><coordinates>12.5,41.9</coordinates></Point></Placemark></kml>',
  ],
])('reads the page behind %s', async (url, body) => {
  const { places } = await fetchWithResponse(url, new Response(body));
  expect(places).toMatchObject([{ name: 'Luna', coordinates: { lat: 41.9, lng: 12.5 } }]);
});

test('explains a Google link that holds only an id', async () => {
  await expect(fetchDocument(vi.fn(), 'https://maps.google.com/?cid=255')).rejects.toThrow(
    UNNAMED_PLACE_MESSAGE,
  );
});
