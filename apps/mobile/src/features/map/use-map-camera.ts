import type { PlaceRef } from '@restaurant-list/core/place';
import { useMemo, useState } from 'react';
import { useUser } from '../../data/collection-hooks';
import { useLocation } from '../location/use-location';
import { NEIGHBOURHOOD_ZOOM, type Camera, type CameraTarget } from './camera';
import { storedMapView } from './last-map-view';

/** The Map tab opens where it was left, else on the user, else on their places. */
export function useMapCamera(places: readonly PlaceRef[]) {
  const mapView = storedMapView(useUser().id);
  const { location } = useLocation();
  const [fixedTarget, moveCamera] = useState<CameraTarget | undefined>(() => {
    const lastView = mapView.load();
    return lastView?.isFixed ? lastView.camera : undefined;
  });
  const locationTarget = useMemo(
    () => location && { ...location, zoom: NEIGHBOURHOOD_ZOOM },
    [location],
  );
  const cameraTarget = fixedTarget ?? locationTarget ?? places;

  function recordCamera(camera: Camera, isUserGesture: boolean) {
    if (isUserGesture) moveCamera(cameraTarget);
    mapView.save({ camera, isFixed: isUserGesture || fixedTarget !== undefined });
  }

  return { cameraTarget, moveCamera, recordCamera };
}
