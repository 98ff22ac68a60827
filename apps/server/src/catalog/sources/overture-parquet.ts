import {
  parquetMetadataAsync,
  parquetReadObjects,
  parquetSchema,
  type AsyncBuffer,
  type ParquetQueryFilter,
} from 'hyparquet';
import { compressors } from 'hyparquet-compressors';
import { DEFAULT_PARSERS } from 'hyparquet/src/convert.js';
import type { BoundingBox } from '../cells';
import type { InputRow } from '../loading/catalog-source';
import { convertOvertureRow, OVERTURE_COLUMNS } from './overture-rows';

/** Reads Overture places or divisions one row group at a time, which bounds memory. */
export async function* readOvertureParquet(
  file: AsyncBuffer,
  boundingBox?: BoundingBox,
): AsyncGenerator<InputRow> {
  const metadata = await parquetMetadataAsync(file);
  const fileColumns = parquetSchema(metadata).children.map(({ element }) => element.name);
  if (!fileColumns.includes('names')) {
    throw new Error('expected Overture places or divisions, but the file has no "names" column');
  }
  const options = {
    file,
    metadata,
    compressors,
    columns: OVERTURE_COLUMNS.filter((column) => fileColumns.includes(column)),
    filter: boundingBox && createOverlapFilter(boundingBox),
    // Geometries are decoded one at a time, because a row group of borders has millions of vertices.
    parsers: { geometryFromBytes: (bytes: Uint8Array) => bytes },
  };

  let rowStart = 0;
  for (const rowGroup of metadata.row_groups) {
    const rowEnd = rowStart + Number(rowGroup.num_rows);
    yield* convertRows(await parquetReadObjects({ ...options, rowStart, rowEnd }));
    rowStart = rowEnd;
  }
}

function convertRows(rows: Record<string, unknown>[]): InputRow[] {
  return rows.flatMap((row) => {
    const geometry: unknown =
      row.geometry instanceof Uint8Array
        ? DEFAULT_PARSERS.geometryFromBytes(row.geometry)
        : row.geometry;
    return convertOvertureRow({ ...row, geometry }, `id ${String(row.id)}`);
  });
}

/** The reader checks this against each row group's statistics, and fetches none outside it. */
function createOverlapFilter({ west, south, east, north }: BoundingBox): ParquetQueryFilter {
  return {
    'bbox.xmax': { $gte: west },
    'bbox.xmin': { $lte: east },
    'bbox.ymax': { $gte: south },
    'bbox.ymin': { $lte: north },
  };
}
