import { coordinatesSchema, type Coordinates } from '@restaurant-list/core/geo';
import { z } from 'zod';

/** `lat` and `lng` as the text of a query string or a form. */
export const locationParametersSchema = z.object({
  lat: z.coerce.number().pipe(coordinatesSchema.shape.lat),
  lng: z.coerce.number().pipe(coordinatesSchema.shape.lng),
});

// Coercion would read an empty value as 0.
const emptyParameterSchema = z.literal('').transform(() => undefined);

export const optionalLocationShape = {
  lat: emptyParameterSchema.or(locationParametersSchema.shape.lat).optional(),
  lng: emptyParameterSchema.or(locationParametersSchema.shape.lng).optional(),
};

export function toOptionalLocation({ lat, lng }: Partial<Coordinates>): Coordinates | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}
