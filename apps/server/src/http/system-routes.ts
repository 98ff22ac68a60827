import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../services';
import type { Api } from './api';

export function registerSystemRoutes(
  api: Api,
  { database, settings }: Pick<Context, 'database' | 'settings'>,
): void {
  api.get('/health', { config: { isPublic: true } }, async () => {
    await sql`select 1`.execute(database);
    return { status: 'ok' };
  });

  api.get('/openapi.json', { config: { isPublic: true } }, () => api.swagger());

  // A redirect lets an operator change the tile provider without releasing the app.
  api.get(
    '/map-styles/:colorScheme',
    {
      config: { isPublic: true },
      schema: { params: z.object({ colorScheme: z.enum(['light', 'dark']) }) },
    },
    (request, reply) => reply.redirect(settings.mapStyleUrls[request.params.colorScheme]),
  );
}
