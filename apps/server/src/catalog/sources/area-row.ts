import { createHash } from 'node:crypto';
import { coordinatesSchema } from '@restaurant-list/core/geo';
import { textSchema } from '@restaurant-list/core/text';
import { z } from 'zod';
import { createInvalidRow, type InputRow } from '../loading/catalog-source';

const positionSchema = z.tuple(
  [coordinatesSchema.shape.lng, coordinatesSchema.shape.lat],
  z.number(),
);
const ringsSchema = z.array(z.array(positionSchema).min(3)).min(1);

export const pointSchema = z.object({ type: z.literal('Point'), coordinates: positionSchema });

const areaSchema = z.object({
  id: textSchema.max(200).optional(),
  name: textSchema.trim().min(1).max(200),
  geometry: z.discriminatedUnion('type', [
    pointSchema,
    z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema) }),
  ]),
});

/** Validates a neighbourhood. Without an id, its content identifies it, so a reload adds no copy. */
export function createAreaRow(
  input: { id: string | undefined; name: unknown; geometry: unknown },
  label: string,
): InputRow {
  const { data: area, error } = areaSchema.safeParse(input);
  if (error) return createInvalidRow(label, error);

  const id = area.id ?? createHash('sha256').update(JSON.stringify(area)).digest('base64url');
  return { kind: 'area', area: { ...area, id } };
}
