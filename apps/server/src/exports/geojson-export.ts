import type { Place } from '@restaurant-list/core/place';
import type { Export, ExportedFeature } from './export-format';
import type { OwnRecords } from './export-queries';

/** Returns one feature for each saved place, oldest first. */
export function buildExport({ places, visits, lists, entries }: OwnRecords): Export {
  const features = places
    .toSorted((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .map(toFeature);
  const propertiesById = new Map(
    features.map(({ properties }) => [properties.providerPlaceId, properties]),
  );
  for (const { providerPlaceId, ...visit } of visits) {
    propertiesById.get(providerPlaceId)?.visits.push(visit);
  }
  for (const { providerPlaceId, listId } of entries) {
    propertiesById.get(providerPlaceId)?.listIds.push(listId);
  }
  return { type: 'FeatureCollection', restaurantList: { version: 1, lists }, features };
}

function toFeature({ lat, lng, ...properties }: Place): ExportedFeature {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties: { ...properties, visits: [], listIds: [] },
  };
}
