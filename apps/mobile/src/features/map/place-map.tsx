import { useState } from 'react';
import type { CameraTarget } from './camera';
import type { PlaceCardProps } from './place-card';
import { SelectableMap } from './selectable-map';

/** A map that keeps `places` in view until the user moves it. */
export function PlaceMap({ places, onOpenItem }: PlaceCardProps) {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [fixedTarget, setFixedTarget] = useState<CameraTarget>();
  const cameraTarget = fixedTarget ?? places;
  return (
    <SelectableMap
      places={places}
      cameraTarget={cameraTarget}
      selectedIds={selectedIds}
      onSelect={setSelectedIds}
      onOpenItem={onOpenItem}
      onZoomToCluster={setFixedTarget}
      onCameraChange={(_camera, isUserGesture) => {
        if (isUserGesture) setFixedTarget(cameraTarget);
      }}
    />
  );
}
