import type { Coordinates } from '@restaurant-list/core/geo';

export const METERS_PER_DEGREE = 111_195;

// The index is split into half-degree cells, so a search costs the same at any dataset size.
export const CELLS_PER_DEGREE = 2;
export const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
/** Keeps the number of cells small near the poles, where meridians converge. */
const MIN_LONGITUDE_SCALE = 0.2;

export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Rounds to about a centimetre. PostgreSQL raises an error when a tiny value underflows. */
export function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(7));
}

/** The length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.max(MIN_LONGITUDE_SCALE, Math.cos((lat * Math.PI) / 180));
}

export function getBoundingBox({ lat, lng }: Coordinates, radiusMeters: number): BoundingBox {
  const latSpan = radiusMeters / METERS_PER_DEGREE;
  const lngSpan = latSpan / getLongitudeScale(lat);
  return { west: lng - lngSpan, south: lat - latSpan, east: lng + lngSpan, north: lat + latSpan };
}

export function getCell({ lat, lng }: Coordinates): number {
  return toCell(getRow(lat), getColumn(lng));
}

/** Returns the cells that cover a circle, across the antimeridian too. */
export function getCellsAround(center: Coordinates, radiusMeters: number): number[] {
  return getCellsInBox(getBoundingBox(center, radiusMeters));
}

export function getCellsInBox({ west, south, east, north }: BoundingBox): number[] {
  const cells = [];
  for (let row = getRow(south); row <= getRow(north); row++) {
    for (let column = getColumn(west); column <= getColumn(east); column++) {
      cells.push(toCell(row, column));
    }
  }
  return cells;
}

function getRow(lat: number): number {
  return Math.floor((lat + 90) * CELLS_PER_DEGREE);
}

function getColumn(lng: number): number {
  return Math.floor((lng + 180) * CELLS_PER_DEGREE);
}

function toCell(row: number, column: number): number {
  return row * COLUMN_COUNT + ((column + COLUMN_COUNT) % COLUMN_COUNT);
}
