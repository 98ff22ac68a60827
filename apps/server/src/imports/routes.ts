import fastifyMultipart from '@fastify/multipart';
import { confirmationSchema, importSummarySchema } from '@restaurant-list/core/import-confirmation';
import {
  importJobSchema,
  importRequestSchema,
  MAX_SCREENSHOT_BYTES,
  MAX_SCREENSHOT_COUNT,
  SCREENSHOT_TOO_LARGE_MESSAGE,
  TOO_MANY_SCREENSHOTS_MESSAGE,
  unfinishedImportsSchema,
} from '@restaurant-list/core/import-job';
import { parseMapLink } from '@restaurant-list/core/map-link';
import { FILE_TOO_LARGE_MESSAGE, MAX_IMPORT_FILE_BYTES } from '@restaurant-list/core/map-source';
import { MINUTE_MS } from '@restaurant-list/core/time';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Api } from '../http/api';
import { MAX_PAGE_BYTES } from '../outbound/fetch-page';
import type { Context } from '../services';
import { runScopeTransaction } from '../sync/scope-transaction';
import { confirmImport } from './confirmation/confirm-import';
import { startImport, submitDevicePage } from './import-service';
import { deleteJob, findUnfinishedJobs, getJob } from './job-queries';
import { validateScreenshot } from './screenshots/validate-screenshot';
import { readUploadForm, type UploadLimits } from './upload-form';

const SCREENSHOT_LIMITS: UploadLimits = {
  maxFileCount: MAX_SCREENSHOT_COUNT,
  maxFileBytes: MAX_SCREENSHOT_BYTES,
  tooManyMessage: TOO_MANY_SCREENSHOTS_MESSAGE,
  tooLargeMessage: SCREENSHOT_TOO_LARGE_MESSAGE,
};

const FILE_LIMITS: UploadLimits = {
  maxFileCount: 1,
  maxFileBytes: MAX_IMPORT_FILE_BYTES,
  tooManyMessage: 'Import one file at a time',
  tooLargeMessage: FILE_TOO_LARGE_MESSAGE,
};

const params = z.object({ id: z.uuid() });
const response = { 200: importJobSchema };

export async function registerImportRoutes(
  api: Api,
  context: Pick<Context, 'database' | 'clock' | 'rateLimiters'>,
): Promise<void> {
  const { database, rateLimiters } = context;
  // Failed imports and map imports are free, so the monthly cap does not limit them.
  const importsByUser = rateLimiters.createRequestLimiter({
    name: 'imports-by-user',
    maxCount: 60,
    windowMs: 10 * MINUTE_MS,
  });
  const onRequest = (request: FastifyRequest) => importsByUser.consume(request.session.userId);

  await api.register(fastifyMultipart);

  api.post(
    '/imports',
    { onRequest, schema: { body: importRequestSchema, response } },
    ({ body, session }) => {
      // The parsed link omits a collaborative list's invite token, which must not be stored.
      const mapLink = body.kind === 'mapList' ? parseMapLink(body.input) : undefined;
      const input = mapLink?.type === 'googleList' ? mapLink.url : body.input;
      return startImport(context, { ...body, input, userId: session.userId });
    },
  );

  api.post('/imports/screenshot', { onRequest, schema: { response } }, async (request) => {
    const form = await readUploadForm(request, SCREENSHOT_LIMITS);
    for (const image of form.uploads) await validateScreenshot(image);
    return startImport(context, { ...form, kind: 'screenshot', userId: request.session.userId });
  });

  api.post('/imports/file', { onRequest, schema: { response } }, async (request) => {
    const form = await readUploadForm(request, FILE_LIMITS);
    return startImport(context, { ...form, kind: 'mapList', userId: request.session.userId });
  });

  api.post(
    '/imports/:id/page',
    {
      onRequest,
      bodyLimit: MAX_PAGE_BYTES,
      schema: { params, body: z.object({ html: z.string() }), response },
    },
    ({ session, params: { id }, body }) =>
      submitDevicePage(database, { userId: session.userId, id }, body.html),
  );

  api.post(
    '/imports/:id/confirm',
    { schema: { params, body: confirmationSchema, response: { 200: importSummarySchema } } },
    ({ session, params: { id }, body }) =>
      runScopeTransaction(context, session.userId, (transaction) =>
        confirmImport(transaction, id, body),
      ),
  );

  api.get(
    '/imports',
    { schema: { response: { 200: unfinishedImportsSchema } } },
    async (request) => ({
      imports: await findUnfinishedJobs(database, request.session.userId),
    }),
  );

  api.get('/imports/:id', { schema: { params, response } }, (request) =>
    getJob(database, { userId: request.session.userId, id: request.params.id }),
  );

  api.delete('/imports/:id', { schema: { params } }, async (request, reply) => {
    await deleteJob(database, request.session.userId, request.params.id);
    return reply.code(204).send();
  });
}
