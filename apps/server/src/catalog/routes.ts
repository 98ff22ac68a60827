import { coordinatesSchema } from '@restaurant-list/core/geo';
import { MAX_QUERY_LENGTH, searchResponseSchema } from '@restaurant-list/core/place-search';
import { textSchema } from '@restaurant-list/core/text';
import { MINUTE_MS } from '@restaurant-list/core/time';
import { z } from 'zod';
import type { Api } from '../http/api';
import type { Context } from '../services';
import { findNeighbourhoods } from './neighbourhoods';

const latParameterSchema = z.coerce.number().pipe(coordinatesSchema.shape.lat);
const lngParameterSchema = z.coerce.number().pipe(coordinatesSchema.shape.lng);

/** Reads `?lat=&lng=` as no location, where coercion would read it as 0, 0. */
const emptyParameterSchema = z.literal('').transform(() => undefined);

const searchQuerySchema = z.object({
  q: textSchema.max(MAX_QUERY_LENGTH),
  lat: emptyParameterSchema.or(latParameterSchema).optional(),
  lng: emptyParameterSchema.or(lngParameterSchema).optional(),
});

export function registerCatalogRoutes(
  api: Api,
  {
    database,
    placeSearch,
    rateLimiters,
  }: Pick<Context, 'database' | 'placeSearch' | 'rateLimiters'>,
): void {
  const searchLimiter = rateLimiters.createRequestLimiter({
    name: 'place-search',
    maxCount: 600,
    windowMs: MINUTE_MS,
  });

  api.get(
    '/places/search',
    { schema: { querystring: searchQuerySchema, response: { 200: searchResponseSchema } } },
    async (request) => {
      await searchLimiter.consume(request.session.userId);
      const { q, lat, lng } = request.query;
      const hasLocation = lat !== undefined && lng !== undefined;
      return placeSearch.search(q, hasLocation ? { lat, lng } : undefined);
    },
  );

  api.get(
    '/places/neighbourhood',
    {
      schema: {
        querystring: z.object({ lat: latParameterSchema, lng: lngParameterSchema }),
        response: { 200: z.object({ neighbourhood: z.string() }) },
      },
    },
    async (request) => {
      await searchLimiter.consume(request.session.userId);
      const [neighbourhood = ''] = await findNeighbourhoods(database, [request.query]);
      return { neighbourhood };
    },
  );
}
