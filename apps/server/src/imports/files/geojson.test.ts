import { describe, expect, test } from 'vitest';
import { DAMAGED_JSON_MESSAGE, NOT_GEOJSON_MESSAGE, parseGeoJson } from './geojson';

function parseFeature(properties: object, coordinates: unknown[] = [12.5, 41.9]) {
  const features = [{ type: 'Feature', geometry: { coordinates }, properties }];
  return parseGeoJson(JSON.stringify({ type: 'FeatureCollection', features }), 'Rome').places[0];
}

describe("Takeout's saved places", () => {
  const url = 'http://maps.google.com/?cid=255';
  const date = '2021-03-09T09:00:45Z';
  const location = { name: 'Luna', address: '1 Via Roma' };

  test.each([
    ['the current schema', { google_maps_url: url, date, location }],
    ['the documented schema', { google_maps_url: url, date, location: [location] }],
    [
      'the legacy schema',
      {
        'Google Maps URL': url,
        Published: date,
        Location: { 'Business Name': 'Luna', Address: '1 Via Roma' },
      },
    ],
  ])('reads %s', (_description, properties) => {
    expect(parseFeature(properties)).toMatchObject({
      ...location,
      coordinates: { lat: 41.9, lng: 12.5 },
      cid: 255n,
      savedAt: '2021-03-09T09:00:45.000Z',
    });
  });

  test("replaces [0,0] with the link's position", () => {
    const place = parseFeature({ google_maps_url: 'http://maps.google.com/?q=41.8,12.4' }, [0, 0]);
    expect(place?.coordinates).toEqual({ lat: 41.8, lng: 12.4 });
  });

  test("does not take Google's comment for the user's note", () => {
    const place = parseFeature({ google_maps_url: url, Comment: 'No location' }, [0, 0]);
    expect(place).toMatchObject({ note: '', extraText: '' });
  });
});

test("reads Mapstr's comment and tags", () => {
  const tags = [{ name: 'Sushi', color: '#000000' }, { name: 'To try' }];
  expect(parseFeature({ name: 'Luna', userComment: 'Go early', tags })).toMatchObject({
    note: 'Go early',
    category: 'Sushi, To try',
    extraText: 'tags: Sushi, To try',
  });
});

test('skips a drawn route', () => {
  expect(parseFeature({ name: 'Walk' }, [[12.5, 41.9]])?.skipReason).toBe('notAPlace');
});

test.each([
  ['{"features": [', DAMAGED_JSON_MESSAGE],
  ['{"name": "package"}', NOT_GEOJSON_MESSAGE],
  ['{"type": "FeatureCollection", "features": [], "restaurantList": {}}', 'restaurantList.version'],
])('refuses %s', (text, message) => {
  expect(() => parseGeoJson(text, 'Rome')).toThrow(message);
});
