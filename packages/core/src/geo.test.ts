import { expect, test } from 'vitest';
import { getDistanceMeters } from './geo';

test('measures the short way across the antimeridian', () => {
  const distance = getDistanceMeters({ lat: 0, lng: 179.9 }, { lat: 0, lng: -179.9 });
  expect(Math.round(distance / 1000)).toBe(22);
});
