import fastifyCookie from '@fastify/cookie';
import fastifySwagger from '@fastify/swagger';
import fastifyWebsocket from '@fastify/websocket';
import { MINUTE_MS } from '@restaurant-list/core/time';
import fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { registerAccountRoutes } from './account/routes';
import { registerAppleRoutes } from './apple/routes';
import { requireSessions } from './auth/authentication';
import { registerAuthRoutes } from './auth/routes';
import { registerBillingRoutes } from './billing/routes';
import { registerCatalogRoutes } from './catalog/routes';
import { registerExportRoutes } from './exports/routes';
import type { Api } from './http/api';
import { registerBodyLimits } from './http/body-limits';
import { registerCompression } from './http/compression';
import { formatSchemaErrors, handleError, handleSocketError } from './http/errors';
import { createRateLimiters } from './http/rate-limiter';
import { registerSecurityHeaders } from './http/security-headers';
import { registerSystemRoutes } from './http/system-routes';
import { registerWriteQueue } from './http/write-queue';
import { registerImportWorkers } from './imports/import-workers';
import { registerImportRoutes } from './imports/routes';
import type { Context, Services } from './services';
import { registerSharingRoutes } from './sharing/routes';
import { registerSyncRoutes } from './sync/routes';

const MAX_WEBSOCKET_MESSAGE_BYTES = 64 * 1024;
/** The time to receive a request. Fastify's default is to wait forever. */
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

export async function createServer(services: Services): Promise<Api> {
  const { pool, settings, logger } = services;
  const context: Context = { ...services, rateLimiters: createRateLimiters(pool, settings) };

  const server = fastify({
    loggerInstance: logger,
    trustProxy: settings.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    schemaErrorFormatter: formatSchemaErrors,
  }).withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);

  await registerSecurityHeaders(server, settings);
  await server.register(fastifyCookie);
  await server.register(fastifyWebsocket, {
    options: { maxPayload: MAX_WEBSOCKET_MESSAGE_BYTES },
    errorHandler: handleSocketError,
  });
  await server.register(fastifySwagger, {
    openapi: { info: { title: 'Restaurant List', version: '1' } },
    transform: jsonSchemaTransform,
  });
  // A scope of its own keeps the session check off the browser app's files.
  await server.register((api: Api) => registerApi(api, context));
  return server;
}

async function registerApi(api: Api, context: Context): Promise<void> {
  await registerCompression(api);
  requireSessions(api, context);
  registerWriteQueue(api);
  registerBodyLimits(api);
  registerSystemRoutes(api, context);
  registerAuthRoutes(api, context);
  registerAppleRoutes(api, context);
  registerAccountRoutes(api, context);
  registerBillingRoutes(api, context);
  registerCatalogRoutes(api, context);
  registerSyncRoutes(api, context);
  registerSharingRoutes(api, context);
  registerExportRoutes(api, context);
  await registerImportRoutes(api, context);
  registerImportWorkers(api, context);
}
