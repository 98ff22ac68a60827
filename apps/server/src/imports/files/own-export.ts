import { exportSchema } from '../../exports/export-format';
import { ImportError } from '../import-error';
import { createSourcePlace, type SourceDocument } from '../source-document';

/** Parses Restaurant List's own GeoJSON export, in which every value is restored as it is. */
export function parseOwnExport(json: unknown): SourceDocument {
  const { data, error } = exportSchema.safeParse(json);
  if (error) {
    const path = error.issues[0]?.path.join('.');
    throw new ImportError(`This export has an invalid value at “${path}”. Export it again.`);
  }

  const listsById = new Map(data.restaurantList.lists.map(({ id, ...list }) => [id, list]));
  const places = data.features.map(({ geometry, properties }) => {
    const [lng, lat] = geometry.coordinates;
    const {
      note,
      createdAt,
      listIds,
      tips,
      conflictingNotes,
      isClosed,
      source,
      visits,
      ...details
    } = properties;
    return {
      ...createSourcePlace({ name: details.name, address: details.address }),
      note,
      savedAt: createdAt,
      lists: listIds.flatMap((listId) => listsById.get(listId) ?? []),
      exported: {
        details: { ...details, lat, lng },
        history: { tips, conflictingNotes, isClosed, source, visits },
      },
    };
  });
  return {
    title: 'Restaurant List export',
    lists: [...listsById.values()],
    places,
    missingCount: 0,
  };
}
