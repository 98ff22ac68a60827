import type { PlaceRef } from '@restaurant-list/core/place';
import { useMemo, useState } from 'react';
import type { Camera } from './camera';
import type { MapPress } from './canvas/map-press';
import { MapView, type MapViewProps } from './map-view';
import { PlaceCard } from './place-card';

interface SelectableMapProps extends Omit<MapViewProps, 'selection' | 'onPress'> {
  places: readonly PlaceRef[];
  onZoomToCluster: (camera: Camera) => void;
}

/** A map where pressing a marker replaces `footer` with the place card. */
export function SelectableMap({
  places,
  footer,
  onZoomToCluster,
  ...mapProps
}: SelectableMapProps) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const selectedPlaces = useMemo(
    () => places.filter((place) => selectedIds.has(place.providerPlaceId)),
    [places, selectedIds],
  );

  function handlePress(press: MapPress) {
    if (press.kind === 'zoom') onZoomToCluster(press.camera);
    else setSelectedIds(new Set(press.providerPlaceIds));
  }

  return (
    <MapView
      {...mapProps}
      places={places}
      selection={selectedPlaces[0]}
      footer={selectedPlaces.length > 0 ? <PlaceCard places={selectedPlaces} /> : footer}
      onPress={handlePress}
    />
  );
}
