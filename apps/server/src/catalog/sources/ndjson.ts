import type { InputRow } from '../loading/catalog-source';
import { convertFeature, isFeature } from './geojson';
import { readLines } from './text-files';

/** Reads one place record or one GeoJSON feature from each line. */
export async function* readNdjsonRows(path: string): AsyncGenerator<InputRow> {
  let lineNumber = 0;
  for await (const line of readLines(path)) {
    lineNumber++;
    if (line.trim() !== '') yield* convertLine(line, `line ${lineNumber}`);
  }
}

function convertLine(line: string, label: string): InputRow[] {
  let record: unknown;
  try {
    record = JSON.parse(line);
  } catch {
    return [{ kind: 'invalid', label, reason: 'expected one JSON object' }];
  }
  return isFeature(record) ? convertFeature(record, label) : [{ kind: 'place', label, record }];
}
