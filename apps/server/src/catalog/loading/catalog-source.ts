import type { MultiPolygon, Point, Polygon } from 'geojson';
import type { ZodError } from 'zod';

const MAX_REASON_COUNT = 3;

/** A neighbourhood. */
export interface Area {
  id: string;
  name: string;
  geometry: Point | Polygon | MultiPolygon;
}

export interface InvalidRow {
  kind: 'invalid';
  label: string;
  reason: string;
}

/** `label` identifies the row in a report, such as "line 12". */
export type InputRow =
  { kind: 'place'; label: string; record: unknown } | { kind: 'area'; area: Area } | InvalidRow;

/** A file or a download, as a stream of rows. */
export interface CatalogSource {
  /** Shown in progress and errors. It is also the source of a record whose id has no prefix. */
  name: string;
  /** The credit line for these rows. The default is the one known for each id's prefix. */
  attribution?: string;
  rows: AsyncIterable<InputRow> | Iterable<InputRow>;
}

export function toPlaceRows(records: unknown[]): InputRow[] {
  return records.map((record, index) => ({ kind: 'place', label: `record ${index + 1}`, record }));
}

export function createInvalidRow(label: string, { issues }: ZodError): InvalidRow {
  const reasons = issues
    .slice(0, MAX_REASON_COUNT)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message));
  return { kind: 'invalid', label, reason: reasons.join('; ') };
}
