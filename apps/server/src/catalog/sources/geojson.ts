import { z } from 'zod';
import { createInvalidRow, type InputRow } from '../loading/catalog-source';
import { createAreaRow } from './area-row';
import { convertOvertureRow } from './overture-rows';

export const featureCollectionSchema = z.object({ features: z.array(z.unknown()) });

const featureSchema = z.object({
  id: z.unknown().optional(),
  geometry: z.unknown(),
  properties: z.record(z.string(), z.unknown()),
});

export function isFeature(value: unknown): boolean {
  return (
    typeof value === 'object' && value !== null && 'geometry' in value && 'properties' in value
  );
}

/** A feature is a neighbourhood with a `name`, unless it has the `names` of Overture's schema. */
export function convertFeature(input: unknown, label: string): InputRow[] {
  const { data: feature, error } = featureSchema.safeParse(input);
  if (error) return [createInvalidRow(label, error)];

  const { properties, geometry } = feature;
  const id = properties.id ?? feature.id;
  if ('names' in properties) return convertOvertureRow({ ...properties, id, geometry }, label);

  // An id without a source prefix, such as a row number, would collide with another file's.
  const hasUniqueId = typeof id === 'string' && id.includes(':');
  return [
    createAreaRow({ id: hasUniqueId ? id : undefined, name: properties.name, geometry }, label),
  ];
}
