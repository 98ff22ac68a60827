import { CUISINE_LABELS } from '@restaurant-list/core/cuisine';
import Papa from 'papaparse';
import type { Export, ExportedFeature } from './export-format';

// Without it, Excel reads UTF-8 in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
// Spreadsheets run a cell that starts like this as a formula, also in its full-width form.
const FORMULA_START = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

const HEADERS = [
  'Name',
  'Address',
  'Neighbourhood',
  'Latitude',
  'Longitude',
  'Cuisine',
  'Type',
  'Lists',
  'Note',
  'Tips',
  'Visits',
  'Closed',
  'Website',
  'Phone',
  'Saved',
] as const;
type CsvRow = Record<(typeof HEADERS)[number], string | number>;

export function formatCsvExport({ restaurantList, features }: Export): string {
  const listNamesById = new Map(restaurantList.lists.map(({ id, name }) => [id, name]));
  const rows = features.map((feature) => toCsvRow(feature, listNamesById));
  const csv = Papa.unparse({ fields: [...HEADERS], data: rows }, { escapeFormulae: FORMULA_START });
  return BYTE_ORDER_MARK + csv;
}

function toCsvRow(
  { geometry, properties: place }: ExportedFeature,
  listNamesById: Map<string, string>,
): CsvRow {
  const [lng, lat] = geometry.coordinates;
  return {
    Name: place.name,
    Address: place.address,
    Neighbourhood: place.neighbourhood,
    Latitude: lat,
    Longitude: lng,
    Cuisine: CUISINE_LABELS[place.cuisine],
    Type: place.type,
    Lists: place.listIds.map((listId) => listNamesById.get(listId)).join('\n'),
    Note: [place.note, ...place.conflictingNotes].join('\n\n'),
    Tips: place.tips.map(({ text, url }) => `${text} ${url ?? ''}`.trim()).join('\n'),
    Visits: place.visits
      .map(({ date, rating, comment }) => `${date} (${rating}/5) ${comment}`.trim())
      .join('\n'),
    Closed: place.isClosed ? 'Yes' : '',
    Website: place.website,
    Phone: place.phone,
    Saved: place.createdAt,
  };
}
