import fastifyHelmet from '@fastify/helmet';
import type { Api } from './api';

export async function registerSecurityHeaders(server: Api): Promise<void> {
  // Helmet's default `Referrer-Policy: no-referrer` keeps share tokens out of other sites' logs.
  await server.register(fastifyHelmet, { contentSecurityPolicy: false });
}
