import fastifyCompress from '@fastify/compress';
import type { Api } from './api';

const MIN_COMPRESSED_RESPONSE_BYTES = 16 * 1024;

/** Compresses the large responses of `api`: sync pages, import reviews and exports. */
export async function registerCompression(api: Api): Promise<void> {
  await api.register(fastifyCompress, {
    encodings: ['gzip'],
    threshold: MIN_COMPRESSED_RESPONSE_BYTES,
    globalDecompression: false,
  });
}
