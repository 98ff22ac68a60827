import type { Coordinates } from '@restaurant-list/core/geo';
import type { PlaceRef } from '@restaurant-list/core/place';
import type { Feature, FeatureCollection, Point } from 'geojson';
import { MAX_ZOOM } from '../camera';

/** Places stay clustered at every zoom while they overlap, so none hides behind another. */
export const CLUSTER_OPTIONS = {
  cluster: true,
  clusterRadius: 22,
  clusterMaxZoom: MAX_ZOOM,
  maxzoom: MAX_ZOOM + 1,
};

export type MarkerProperties = Pick<PlaceRef, 'providerPlaceId' | 'name' | 'cuisine'>;

export function toMarkerCollection(places: readonly PlaceRef[]): FeatureCollection {
  const features = places.map(({ lat, lng, providerPlaceId, name, cuisine }) =>
    toPointFeature({ lat, lng }, { providerPlaceId, name, cuisine } satisfies MarkerProperties),
  );
  return { type: 'FeatureCollection', features };
}

export function toHighlightCollection(
  positionsByKind: Record<'selection' | 'userLocation', Coordinates | undefined>,
): FeatureCollection {
  const features = Object.entries(positionsByKind).flatMap(([kind, position]) =>
    position ? [toPointFeature(position, { kind })] : [],
  );
  return { type: 'FeatureCollection', features };
}

function toPointFeature({ lat, lng }: Coordinates, properties: object): Feature<Point> {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lng, lat] }, properties };
}
