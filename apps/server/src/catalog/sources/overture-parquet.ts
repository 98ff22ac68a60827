import {
  parquetMetadataAsync,
  parquetReadObjects,
  parquetSchema,
  type AsyncBuffer,
  type ParquetQueryFilter,
} from 'hyparquet';
import { compressors } from 'hyparquet-compressors';
import type { BoundingBox } from '../cells';
import type { SourceRow } from '../loading/catalog-source';
import { convertOvertureRow, OVERTURE_COLUMNS } from './overture-rows';

/** Reads Overture places or divisions one row group at a time, which bounds memory. */
export async function* readOvertureParquet(
  file: AsyncBuffer,
  boundingBox?: BoundingBox,
): AsyncGenerator<SourceRow> {
  const metadata = await parquetMetadataAsync(file);
  const fileColumns = parquetSchema(metadata).children.map(({ element }) => element.name);
  if (!fileColumns.includes('names')) {
    throw new Error('expected Overture places or divisions, but the file has no "names" column');
  }
  const columns = OVERTURE_COLUMNS.filter((column) => fileColumns.includes(column));
  const filter = boundingBox && createOverlapFilter(boundingBox);

  let rowStart = 0;
  for (const rowGroup of metadata.row_groups) {
    const rowEnd = rowStart + Number(rowGroup.num_rows);
    const rows = await parquetReadObjects({
      file,
      metadata,
      compressors,
      columns,
      filter,
      rowStart,
      rowEnd,
    });
    for (const row of rows) yield* convertOvertureRow(row, `id ${String(row.id)}`);
    rowStart = rowEnd;
  }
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
