import type { Coordinates } from '@restaurant-list/core/geo';
import { z } from 'zod';
import { defineAccountValue } from '../../data/storage';
import { cameraSchema } from './camera';

const CITY_ZOOM = 8;

export const storedMapView = defineAccountValue(
  'mapView',
  z.object({
    camera: cameraSchema,
    /** False while the map still follows the user's location or fits their places by itself. */
    isFixed: z.boolean(),
  }),
);

/** Returns the centre of the Map tab, unless it is zoomed out too far to mean an area. */
export function loadMapCenter(userId: string): Coordinates | undefined {
  const camera = storedMapView(userId).load()?.camera;
  return camera && camera.zoom >= CITY_ZOOM ? { lat: camera.lat, lng: camera.lng } : undefined;
}
