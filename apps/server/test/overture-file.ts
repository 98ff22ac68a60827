import { parquetWriteBuffer, type SchemaElement } from 'hyparquet-writer';

export interface OvertureFeature {
  id: string;
  name: string;
  lat: number;
  lng: number;
  hierarchy?: string[];
  subtype?: string;
  status?: string;
}

function defineText(name: string): SchemaElement {
  return { name, type: 'BYTE_ARRAY', converted_type: 'UTF8', repetition_type: 'OPTIONAL' };
}

function defineNumber(name: string): SchemaElement {
  return { name, type: 'DOUBLE', repetition_type: 'OPTIONAL' };
}

function defineGroup(name: string, childCount: number): SchemaElement {
  return { name, num_children: childCount, repetition_type: 'OPTIONAL' };
}

const SCHEMA: SchemaElement[] = [
  { name: 'root', num_children: 7 },
  defineText('id'),
  defineText('subtype'),
  defineText('operating_status'),
  {
    name: 'geometry',
    type: 'BYTE_ARRAY',
    logical_type: { type: 'GEOMETRY' },
    repetition_type: 'OPTIONAL',
  },
  defineGroup('bbox', 4),
  ...['xmin', 'xmax', 'ymin', 'ymax'].map(defineNumber),
  defineGroup('names', 1),
  defineText('primary'),
  defineGroup('taxonomy', 1),
  { ...defineGroup('hierarchy', 1), converted_type: 'LIST' },
  { ...defineGroup('list', 1), repetition_type: 'REPEATED' },
  defineText('element'),
];

/** Encodes `features` as GeoParquet with a subset of Overture's columns. */
export function buildOvertureFile(features: OvertureFeature[], rowGroupSize = 1000): Buffer {
  const columns: Record<string, (feature: OvertureFeature) => unknown> = {
    id: ({ id }) => id,
    subtype: ({ subtype }) => subtype,
    operating_status: ({ status }) => status,
    geometry: ({ lat, lng }) => ({ type: 'Point', coordinates: [lng, lat] }),
    bbox: ({ lat, lng }) => ({ xmin: lng, xmax: lng, ymin: lat, ymax: lat }),
    names: ({ name }) => ({ primary: name }),
    taxonomy: ({ hierarchy }) => hierarchy && { hierarchy },
  };
  const columnData = Object.entries(columns).map(([name, getValue]) => ({
    name,
    data: features.map(getValue),
  }));
  return Buffer.from(
    parquetWriteBuffer({ columnData, schema: SCHEMA, rowGroupSize, codec: 'UNCOMPRESSED' }),
  );
}
