import type { PlaceRef } from '@restaurant-list/core/place';
import { useState } from 'react';
import type { CameraTarget } from './camera';
import { SelectableMap } from './selectable-map';

/** A map that keeps `places` in view until the user moves it. */
export function PlaceMap({ places }: { places: readonly PlaceRef[] }) {
  const [fixedTarget, setFixedTarget] = useState<CameraTarget>();
  const cameraTarget = fixedTarget ?? places;
  return (
    <SelectableMap
      places={places}
      cameraTarget={cameraTarget}
      onZoomToCluster={setFixedTarget}
      onCameraChange={(_camera, isUserGesture) => {
        if (isUserGesture) setFixedTarget(cameraTarget);
      }}
    />
  );
}
