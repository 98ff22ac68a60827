import type { MultiPolygon, Point, Polygon } from 'geojson';

/** A neighbourhood. */
export interface Area {
  id: string;
  name: string;
  geometry: Point | Polygon | MultiPolygon;
}

/** `label` identifies the row in a report, such as "line 12". */
export type SourceRow =
  | { kind: 'place'; label: string; record: unknown }
  | { kind: 'area'; area: Area }
  | { kind: 'invalid'; label: string; reason: string };

/** A file or a download, as a stream of rows. */
export interface CatalogSource {
  /** Shown in progress and errors. It is also the source of a record whose id has no prefix. */
  name: string;
  /** The credit line for these rows. The default is the one known for each id's prefix. */
  attribution?: string;
  rows: AsyncIterable<SourceRow> | Iterable<SourceRow>;
}

export function createRecordSource(name: string, records: unknown[]): CatalogSource {
  return {
    name,
    rows: records.map((record, index) => ({ kind: 'place', label: `record ${index + 1}`, record })),
  };
}
