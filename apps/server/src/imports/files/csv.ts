import { parseMapLink } from '@restaurant-list/core/map-link';
import Papa from 'papaparse';
import { ImportError } from '../import-error';
import {
  assertRowCount,
  createListDocument,
  createSourceList,
  type SourceDocument,
  type SourcePlace,
} from '../source-document';
import { findFieldIndexes, type FieldIndexes } from './field-labels';
import { parseLabelledRow } from './labelled-row';

export const NO_NAME_COLUMN_MESSAGE =
  'This file has no column of place names. Give that column the heading “Name” and try again.';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_INDEX = 30;
const MAX_HEADER_OFFSET = 20_000;
const TAKEOUT_INDEXES: FieldIndexes = { title: 0, note: 1, url: 2 };

interface Header {
  delimiter: string;
  rowIndex: number;
  labels: string[];
  indexes: FieldIndexes;
  isTakeout: boolean;
}

/** Parses a Google Takeout list, a Mapstr export or a spreadsheet with a name column. */
export function parseCsv(fileText: string, title: string): SourceDocument {
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text.slice(0, MAX_HEADER_OFFSET));
  if (!header) throw new ImportError(NO_NAME_COLUMN_MESSAGE);

  const places: SourcePlace[] = [];
  let rowCount = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    transform: (cell) => cell.trim(),
    step({ data: cells, errors }) {
      rowCount++;
      if (rowCount <= header.rowIndex + 1 || cells.every((cell) => cell === '')) return;
      // An unclosed quote swallows the rows after it, which would be lost without a trace.
      if (errors.length > 0) {
        throw new ImportError(
          `Row ${rowCount} has a stray quotation mark. Remove it and try again.`,
        );
      }
      places.push(parseRow(header, cells));
      assertRowCount(places.length);
    },
  });
  return createListDocument(createSourceList(title), places);
}

export function isTakeoutCsv(text: string): boolean {
  return findHeader(text.slice(0, MAX_HEADER_OFFSET))?.isTakeout === true;
}

/**
 * The header is the row, under any delimiter, that names the most fields. Papa Parse's own guess
 * counts cells per row, which title rows and decimal commas mislead.
 */
function findHeader(text: string): Header | undefined {
  const headers = DELIMITERS.flatMap((delimiter) => {
    const { data: rows } = Papa.parse<string[]>(text, {
      delimiter,
      preview: MAX_HEADER_ROW_INDEX,
      transform: (cell) => cell.trim(),
    });
    return rows.map((labels, rowIndex) => ({
      delimiter,
      rowIndex,
      labels,
      ...findColumns(labels),
    }));
  });
  const countFields = ({ indexes }: Header) => Object.keys(indexes).length;
  return headers
    .filter(({ indexes }) => (indexes.name ?? indexes.title) !== undefined)
    .sort(
      (first, second) =>
        countFields(second) - countFields(first) || second.labels.length - first.labels.length,
    )[0];
}

/** Takeout translates every header except the third, "URL", so its columns go by position. */
function findColumns(labels: string[]): Pick<Header, 'indexes' | 'isTakeout'> {
  const indexes = findFieldIndexes(labels);
  const { name, title = 0, city, address } = indexes;
  const isTakeout = labels[2] === 'URL' && title === 0 && (name ?? city ?? address) === undefined;
  return { indexes: isTakeout ? { ...indexes, ...TAKEOUT_INDEXES } : indexes, isTakeout };
}

function parseRow({ labels, indexes, isTakeout }: Header, cells: string[]): SourcePlace {
  // An unquoted comma shifts the cells after it, and "41,9" would read as latitude and longitude.
  const isShifted = cells.slice(labels.length).some(Boolean);
  const { lat, lng, ...textIndexes } = indexes;
  const place = parseLabelledRow(labels, cells, isShifted ? textIndexes : indexes);
  // Takeout's lists also hold saved images, products and pages.
  const url = cells[indexes.url ?? -1];
  return isTakeout && url && !parseMapLink(url) ? { ...place, skipReason: 'notAPlace' } : place;
}
