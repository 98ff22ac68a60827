import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import { FileSource, PMTiles } from 'pmtiles';
import { createMapStyle, type ThemeName } from './map-style';

/** Serves a PMTiles archive, and the `fonts` directory beside it, on loopback. */
export async function startArchiveTileServer(archivePath: string) {
  const archive = new PMTiles(new FileSource(new File([await readFile(archivePath)], archivePath)));
  const server = fastify({ forceCloseConnections: true });

  server.addHook('onRequest', async (_request, reply) => {
    reply.header('access-control-allow-origin', '*');
  });
  await server.register(fastifyStatic, {
    root: resolve(dirname(archivePath), 'fonts'),
    prefix: '/fonts/',
  });
  server.get<{ Params: { themeName: ThemeName } }>('/styles/:themeName', (request) =>
    createMapStyle(server.listeningOrigin, request.params.themeName),
  );
  server.get<{ Params: Record<'z' | 'x' | 'y', string> }>(
    '/tiles/:z/:x/:y',
    async ({ params }, reply) => {
      const tile = await archive.getZxy(Number(params.z), Number(params.x), Number(params.y));
      return tile ? Buffer.from(tile.data) : reply.code(204).send();
    },
  );

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    environment: { MAP_STYLE_URL: `${url}/styles/light`, MAP_STYLE_URL_DARK: `${url}/styles/dark` },
    stop: () => server.close(),
  };
}
