import type { Feature, Point } from 'geojson';
import { MAX_ZOOM, wrapLongitude, type Camera } from '../camera';
import type { MarkerProperties } from './sources';

/** Extends a marker to the 44 points of a touch target. */
export const PRESS_TOLERANCE = 4;

export type MapPress =
  { kind: 'zoom'; camera: Camera } | { kind: 'select'; providerPlaceIds: string[] };

/** The part of a clustered source that MapLibre offers on both phones and the web. */
interface ClusterSource {
  getClusterExpansionZoom(clusterId: number): Promise<number>;
  getClusterLeaves(clusterId: number, limit: number, offset: number): Promise<Feature[]>;
}

type ClusterProperties = { cluster_id: number; point_count: number };

/** A cluster zooms in until it splits. One that no zoom splits selects all of its places. */
export async function resolveMapPress(
  feature: Feature | undefined,
  source: ClusterSource | null | undefined,
): Promise<MapPress> {
  if (!feature) return selectMarkers([]);
  if (!feature.properties?.cluster || !source) return selectMarkers([feature]);

  const { geometry, properties } = feature as Feature<Point, ClusterProperties>;
  const expansionZoom = await source.getClusterExpansionZoom(properties.cluster_id);
  if (expansionZoom > MAX_ZOOM) {
    return selectMarkers(
      await source.getClusterLeaves(properties.cluster_id, properties.point_count, 0),
    );
  }
  const [lng = 0, lat = 0] = geometry.coordinates;
  return {
    kind: 'zoom',
    camera: { lat, lng: wrapLongitude(lng), zoom: Math.min(expansionZoom + 1, MAX_ZOOM) },
  };
}

function selectMarkers(markers: Feature[]): MapPress {
  const providerPlaceIds = markers.map(
    ({ properties }) => (properties as MarkerProperties).providerPlaceId,
  );
  return { kind: 'select', providerPlaceIds };
}
