import fastifyStatic from '@fastify/static';
import type { Api } from './api';
import { NotFoundError } from './errors';

const CONTENT_HASH_PATTERN = /[0-9a-f]{32}/;

/** Serves the browser app that Expo exported to `directory`. */
export async function serveWebApp(server: Api, directory: string): Promise<void> {
  await server.register(fastifyStatic, {
    root: directory,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, filePath) {
      const isImmutable = CONTENT_HASH_PATTERN.test(filePath.slice(directory.length));
      reply.header(
        'cache-control',
        isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  // The app routes on the client, so every page is the same document.
  server.setNotFoundHandler((request, reply) => {
    const isPageRequest = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!isPageRequest) throw new NotFoundError();
    return reply.sendFile('index.html');
  });
}
