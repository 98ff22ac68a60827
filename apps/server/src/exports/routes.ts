import { HOUR_MS } from '@restaurant-list/core/time';
import { z } from 'zod';
import type { Api } from '../http/api';
import type { Context } from '../services';
import { formatCsvExport } from './csv-export';
import { exportSchema, type Export } from './export-format';
import { findOwnRecords } from './export-queries';
import { buildExport } from './geojson-export';

export function registerExportRoutes(
  api: Api,
  { database, rateLimiters }: Pick<Context, 'database' | 'rateLimiters'>,
): void {
  const limiter = rateLimiters.createRequestLimiter({
    name: 'exports',
    maxCount: 30,
    windowMs: HOUR_MS,
  });

  async function exportCollection(userId: string): Promise<Export> {
    await limiter.consume(userId);
    return buildExport(await findOwnRecords(database, userId));
  }

  api.get('/exports/geojson', { schema: { response: { 200: exportSchema } } }, ({ session }) =>
    exportCollection(session.userId),
  );

  api.get('/exports/csv', { schema: { response: { 200: z.string() } } }, async (request, reply) => {
    const csv = formatCsvExport(await exportCollection(request.session.userId));
    return reply.type('text/csv; charset=utf-8').send(csv);
  });
}
