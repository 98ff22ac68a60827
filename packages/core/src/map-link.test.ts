import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createMalformedText } from '../test/arbitraries';
import { getRunParameters } from '../test/run-parameters';
import { parseMapLink } from './map-link';

const LIST_ID = 'aB3_dE5-gH7jK9mN1pQ3rS';
const LIST_URL = `https://www.google.com/maps/placelists/list/${LIST_ID}`;

describe('lists', () => {
  test.each([
    LIST_URL,
    `${LIST_URL}?token=secret`,
    `Where to eat: ${LIST_URL}. Enjoy!`,
    `google.com/maps/placelists/list/${LIST_ID}`,
    `https://www.google.co.uk/maps/@/data=!3m1!4b1!4m3!11m2!2s${LIST_ID}!3e3`,
    `https://maps.google.com.au/maps/@-33.8,151.2,17z/data=!4m2!11m1!2s${LIST_ID}`,
    `https://maps.app.goo.gl/?link=${encodeURIComponent(LIST_URL)}`,
    `https://consent.google.com/ml?continue=${encodeURIComponent(LIST_URL)}&gl=DE`,
  ])('reads the list id from %s', (text) => {
    expect(parseMapLink(text)).toEqual({ type: 'googleList', listId: LIST_ID, url: LIST_URL });
  });

  test.each([
    ['https://maps.app.goo.gl/Ab12?g_st=ic', 'https://maps.app.goo.gl/Ab12'],
    ['(see http://goo.gl/maps/Ab12)', 'https://goo.gl/maps/Ab12'],
    ['https://maps.apple/p/Ab.12', 'https://maps.apple/p/Ab.12'],
  ])('reduces the short link %s to its code', (text, url) => {
    expect(parseMapLink(text)).toEqual({ type: 'short', url });
  });

  test.each([
    ['https://www.google.com/maps/d/u/0/viewer?mid=1abc', 'myMaps'],
    ['https://maps.apple.com/guides?user=CgZM', 'appleGuide'],
    ['https://www.google.com/maps/@41.9,12.5,12z', 'other'],
    ['https://www.google.com/maps/dir/A/B/data=!4m8!1m2!1s0x132f:0xff', 'other'],
  ])('classifies %s as %s', (text, type) => {
    expect(parseMapLink(text)?.type).toBe(type);
  });
});

describe('places', () => {
  test('takes the position from !3d and !4d, not from the camera', () => {
    const link = parseMapLink(
      'https://www.google.com/maps/place/Caff%C3%A8+Luna/@41.8,12.3,17z/data=!4m6!1s0x132f:0xff!8m2!3d41.9!4d12.49',
    );
    expect(link).toMatchObject({
      name: 'Caffè Luna',
      coordinates: { lat: 41.9, lng: 12.49 },
      cid: 255n,
    });
  });

  test.each([
    [
      'https://maps.google.com/?q=Luna,+1+Via+Roma,+Rome&ftid=0x132f:0x00ff&entry=gps',
      { name: 'Luna', address: '1 Via Roma, Rome', cid: 255n, cellId: 0x132fn },
    ],
    ['https://maps.google.com/?cid=18446744073709551615', { name: '', cid: 2n ** 64n - 1n }],
    [
      'https://www.google.com/maps/search/41.9,+-12.49',
      { name: '', coordinates: { lat: 41.9, lng: -12.49 } },
    ],
    ['https://www.google.com/maps/search/?api=1&query=Luna', { name: 'Luna' }],
    [`https://www.google.com/maps/place/Luna/data=!11m2!2s${LIST_ID}!3e3`, { name: 'Luna' }],
    [
      'https://maps.apple.com/place?name=Luna&address=1%20Via%20Roma&coordinate=41.9,12.49',
      { name: 'Luna', address: '1 Via Roma', coordinates: { lat: 41.9, lng: 12.49 } },
    ],
    [
      'https://maps.apple.com/?q=Luna&sll=41.8,12.3',
      { name: 'Luna', coordinates: undefined, camera: { lat: 41.8, lng: 12.3 } },
    ],
  ])('reads %s', (text, expected) => {
    expect(parseMapLink(text)).toMatchObject({ type: 'place', ...expected });
  });
});

test.each([
  'https://www.google.com/search?q=pizza',
  'https://google.com.example.com/maps/place/Luna',
  'https://example.com/?next=https://maps.app.goo.gl/Ab12',
  'pizza and/or pasta',
])('finds no map link in %s', (text) => {
  expect(parseMapLink(text)).toBeUndefined();
});

test('returns a valid URL or nothing for any text after a map host', () => {
  const prefix = fc.constantFrom(
    'google.com/maps/place/',
    'maps.google.de/?cid=',
    'maps.apple.com/?ll=',
  );
  fc.assert(
    fc.property(
      prefix,
      createMalformedText(['!3d', '!4d', '@41.9,12.5', '0x1:0x', '&q=']),
      (start, rest) => {
        const link = parseMapLink(start + rest);
        return link === undefined || URL.canParse(link.url);
      },
    ),
    { ...getRunParameters(), examples: [['google.com/maps/place/', '%!3d1'.repeat(50_000)]] },
  );
});
