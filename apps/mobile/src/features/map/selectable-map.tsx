import { useMemo } from 'react';
import type { Camera } from './camera';
import type { MapPress } from './canvas/map-press';
import { MapView, type MapViewProps } from './map-view';
import { PlaceCard, type PlaceCardProps } from './place-card';

interface SelectableMapProps
  extends Omit<MapViewProps, 'places' | 'selection' | 'onPress'>, PlaceCardProps {
  /** The `providerPlaceId`s of the selected marker. */
  selectedIds: readonly string[];
  onSelect: (providerPlaceIds: string[]) => void;
  onZoomToCluster: (camera: Camera) => void;
}

/** A map where pressing a marker replaces `footer` with the place card. */
export function SelectableMap({
  places,
  footer,
  selectedIds,
  onSelect,
  onOpenItem,
  onZoomToCluster,
  ...mapProps
}: SelectableMapProps) {
  const selectedPlaces = useMemo(() => {
    const selectedIdSet = new Set(selectedIds);
    return places.filter((place) => selectedIdSet.has(place.providerPlaceId));
  }, [places, selectedIds]);

  function handlePress(press: MapPress) {
    if (press.kind === 'zoom') onZoomToCluster(press.camera);
    else onSelect(press.providerPlaceIds);
  }

  return (
    <MapView
      {...mapProps}
      places={places}
      selection={selectedPlaces[0]}
      footer={
        selectedPlaces.length > 0 ? (
          <PlaceCard places={selectedPlaces} onOpenItem={onOpenItem} />
        ) : (
          footer
        )
      }
      onPress={handlePress}
    />
  );
}
