import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const EXPORT_DIRECTORY = 'dist';
const MAX_PRECACHED_FILE_BYTES = 20 * 1024 * 1024;

/** The worker keeps every file of the export, so the app opens without a network. */
async function generateServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(EXPORT_DIRECTORY, 'service-worker.js'),
    globDirectory: EXPORT_DIRECTORY,
    globPatterns: ['**/*'],
    // The default ignores node_modules, the directory in which Expo puts the assets of libraries.
    globIgnores: ['**/*.map', 'metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(\.well-known|exports|health|openapi)/],
    // Without `skipWaiting`, an open tab keeps the lazily loaded chunks of its own version.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`Workbox reported: ${warnings.join('\n')}`);
}

async function precompressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: 9 }));
}

await generateServiceWorker();
const fileNames = await readdir(EXPORT_DIRECTORY, { recursive: true });
const textFileNames = fileNames.filter((fileName) => /\.(css|html|m?js)$/.test(fileName));
await Promise.all(
  textFileNames.map((fileName) => precompressFile(join(EXPORT_DIRECTORY, fileName))),
);
