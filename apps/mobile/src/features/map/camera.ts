import { fitBounds } from '@math.gl/web-mercator';
import { coordinatesSchema, type Coordinates } from '@restaurant-list/core/geo';
import { z } from 'zod';

export const NEIGHBOURHOOD_ZOOM = 13;
export const STREET_ZOOM = 15;
export const BUILDING_ZOOM = 17;
export const MAX_ZOOM = 19;

export const cameraSchema = coordinatesSchema.extend({ zoom: z.number() });
export type Camera = z.infer<typeof cameraSchema>;

/** What the map should show: an exact camera, or positions to fit. No positions is the world. */
export type CameraTarget = Camera | readonly Coordinates[];

export interface ViewportSize {
  width: number;
  height: number;
}

const WORLD_CAMERA: Camera = { lat: 20, lng: 0, zoom: 0 };

// Controls and cards cover the top and the bottom of the map.
const HORIZONTAL_PADDING_RATIO = 0.15;
const VERTICAL_PADDING_RATIO = 0.25;

export function resolveCamera(target: CameraTarget, viewport: ViewportSize): Camera {
  if ('zoom' in target) return target;
  return target.length === 0 ? WORLD_CAMERA : fitCamera(target, viewport);
}

/** A map that is panned across the antimeridian reports longitudes beyond ±180. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

function fitCamera(positions: readonly Coordinates[], { width, height }: ViewportSize): Camera {
  const south = positions.reduce((minimum, { lat }) => Math.min(minimum, lat), 90);
  const north = positions.reduce((maximum, { lat }) => Math.max(maximum, lat), -90);
  const { west, east } = getLongitudeRange(positions);
  const { latitude, longitude, zoom } = fitBounds({
    bounds: [
      [west, south],
      [east, north],
    ],
    width: width * (1 - 2 * HORIZONTAL_PADDING_RATIO),
    height: height * (1 - 2 * VERTICAL_PADDING_RATIO),
    maxZoom: STREET_ZOOM,
  });
  return { lat: latitude, lng: wrapLongitude(longitude), zoom };
}

/** The narrowest range leaves out the widest gap between neighbours, so `east` may exceed 180. */
function getLongitudeRange(positions: readonly Coordinates[]): { west: number; east: number } {
  const longitudes = Float64Array.from(positions, ({ lng }) => lng).sort();
  let range = { west: longitudes[0] ?? 0, east: longitudes[longitudes.length - 1] ?? 0 };
  let previous = range.west;
  for (const longitude of longitudes) {
    const wrappedRange = { west: longitude, east: previous + 360 };
    if (wrappedRange.east - wrappedRange.west < range.east - range.west) range = wrappedRange;
    previous = longitude;
  }
  return range;
}
