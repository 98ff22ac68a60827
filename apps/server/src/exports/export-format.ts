import { coordinatesSchema } from '@restaurant-list/core/geo';
import { placeHistorySchema, sourceListSchema } from '@restaurant-list/core/map-source';
import { placeSchema } from '@restaurant-list/core/place';
import { z } from 'zod';

const exportedFeatureSchema = z.object({
  type: z.literal('Feature'),
  geometry: z.object({
    type: z.literal('Point'),
    coordinates: z.tuple([coordinatesSchema.shape.lng, coordinatesSchema.shape.lat]),
  }),
  properties: placeSchema.omit({ lat: true, lng: true }).extend({
    visits: placeHistorySchema.shape.visits,
    listIds: z.array(z.string()),
  }),
});
export type ExportedFeature = z.infer<typeof exportedFeatureSchema>;

/** GeoJSON that any map tool opens. The foreign member `restaurantList` marks it as ours. */
export const exportSchema = z.object({
  type: z.literal('FeatureCollection'),
  restaurantList: z.object({
    version: z.literal(1),
    lists: z.array(sourceListSchema.extend({ id: z.string() })),
  }),
  features: z.array(exportedFeatureSchema),
});
export type Export = z.infer<typeof exportSchema>;
