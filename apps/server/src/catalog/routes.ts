import { MAX_QUERY_LENGTH, searchResponseSchema } from '@restaurant-list/core/place-search';
import { textSchema } from '@restaurant-list/core/text';
import { MINUTE_MS } from '@restaurant-list/core/time';
import { z } from 'zod';
import type { Api } from '../http/api';
import {
  locationParametersSchema,
  optionalLocationShape,
  toOptionalLocation,
} from '../http/location-parameters';
import type { Context } from '../services';
import { findNeighbourhoods } from './neighbourhoods';

const searchQuerySchema = z.object({
  q: textSchema.max(MAX_QUERY_LENGTH),
  ...optionalLocationShape,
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
      return placeSearch.search(request.query.q, toOptionalLocation(request.query));
    },
  );

  api.get(
    '/places/neighbourhood',
    {
      schema: {
        querystring: locationParametersSchema,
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
