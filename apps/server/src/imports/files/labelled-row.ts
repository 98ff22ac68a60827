import { parseCoordinatePair, parseCoordinates } from '@restaurant-list/core/coordinate-text';
import { createLinkedPlace, parsePlaceLink, type SourcePlace } from '../source-document';
import { findFieldIndexes, type Field, type FieldIndexes } from './field-labels';

const MAX_LABEL_LENGTH = 60;
// A CSV from My Maps writes a position as "POINT (lng lat)".
const WKT_POINT = /^POINT ?\((\S+) (\S+)\)$/;

/**
 * Reads a place from a CSV row or from a feature's properties. Values that fit no field, or that
 * cannot be parsed, stay in `extraText`.
 */
export function parseLabelledRow(
  labels: string[],
  values: string[],
  indexes: FieldIndexes = findFieldIndexes(labels),
): SourcePlace {
  const getValue = (field: Field) => values[indexes[field] ?? -1] ?? '';
  const nameField = indexes.name === undefined ? 'title' : 'name';
  const link = parsePlaceLink(getValue('url'));
  const coordinates =
    parseCoordinates(getValue('lat'), getValue('lng')) ??
    parseCoordinatePair(getValue('coordinates').replace(WKT_POINT, '$2,$1'));

  const usedFields: Field[] = [nameField, 'address', 'city', 'note'];
  if (link) usedFields.push('url');
  if (coordinates) usedFields.push('lat', 'lng', 'coordinates');
  const usedIndexes = usedFields.map((field) => indexes[field]);

  return createLinkedPlace(link, {
    name: getValue(nameField),
    address: getValue('address'),
    city: getValue('city'),
    category: getValue('category'),
    note: getValue('note'),
    coordinates,
    extraText: values
      .flatMap((value, index) =>
        value === '' || usedIndexes.includes(index) ? [] : [formatLine(labels[index], value)],
      )
      .join('\n'),
  });
}

function formatLine(label: string | undefined, value: string): string {
  return label ? `${label.slice(0, MAX_LABEL_LENGTH)}: ${value}` : value;
}
