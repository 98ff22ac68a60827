import fastifyHelmet from '@fastify/helmet';
import type { Settings } from '../settings';
import type { Api } from './api';

export async function registerSecurityHeaders(
  server: Api,
  { publicUrl, mapStyleUrls }: Pick<Settings, 'publicUrl' | 'mapStyleUrls'>,
): Promise<void> {
  // Older Safari does not match WebSockets with 'self'.
  const webSocketOrigin = publicUrl.replace(/^http/, 'ws');
  const mapOrigins = new Set(Object.values(mapStyleUrls).map((url) => new URL(url).origin));

  // Helmet's default `Referrer-Policy: no-referrer` keeps share tokens out of other sites' logs.
  await server.register(fastifyHelmet, {
    contentSecurityPolicy: {
      // The defaults include `upgrade-insecure-requests`, which breaks plain HTTP.
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        workerSrc: ["'self'"],
        // React Native for Web and the toast library insert <style> elements without a nonce.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'"],
        // A map style may name any host for its tiles, glyphs and sprites. A list of hosts would
        // also go stale, because the service worker caches this header until the next release.
        connectSrc: ["'self'", webSocketOrigin, 'https:', ...mapOrigins],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });

  // A browser's cache would keep a user's data after sign-out. Static files override this.
  server.addHook('onRequest', (request, reply, done) => {
    if (!request.routeOptions.config.isPublic) reply.header('cache-control', 'no-store');
    done();
  });
}
