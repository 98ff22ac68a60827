import { WebMercatorViewport } from '@math.gl/web-mercator';
import { expect, test } from 'vitest';
import { resolveCamera, STREET_ZOOM } from './camera';

const viewport = { width: 390, height: 780 };

test('no positions give the world view', () => {
  expect(resolveCamera([], viewport).zoom).toBe(0);
});

test('one position is shown at street level', () => {
  expect(resolveCamera([{ lat: 41.9, lng: 12.49 }], viewport)).toEqual({
    lat: expect.closeTo(41.9),
    lng: expect.closeTo(12.49),
    zoom: STREET_ZOOM,
  });
});

test('every position is inside the fitted view', () => {
  const positions = [
    { lat: 48.85, lng: 2.35 },
    { lat: 40.73, lng: -73.99 },
    { lat: 41.9, lng: 12.49 },
  ];
  const { lat, lng, zoom } = resolveCamera(positions, viewport);
  const [[west, south], [east, north]] = new WebMercatorViewport({
    ...viewport,
    latitude: lat,
    longitude: lng,
    zoom,
  }).getBounds();
  const visiblePositions = positions.filter(
    ({ lat, lng }) => lat > south && lat < north && lng > west && lng < east,
  );
  expect(visiblePositions).toEqual(positions);
});

test('positions on both sides of the antimeridian fit closely', () => {
  const camera = resolveCamera(
    [
      { lat: -16.8, lng: -179.9 },
      { lat: -16.8, lng: 179.9 },
    ],
    viewport,
  );
  expect(Math.abs(camera.lng)).toBeCloseTo(180);
  expect(camera.zoom).toBeGreaterThan(9);
});
