import { cp } from 'node:fs/promises';

// Metro cannot bundle MapLibre's web worker, so both entries serve it as a static file.
const workerUrl = new URL(import.meta.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'));
for (const publicDirectory of ['public', 'dev/public']) {
  await cp(workerUrl, `${publicDirectory}/maplibre-gl-worker.mjs`);
}
