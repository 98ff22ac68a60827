import { build } from 'esbuild';
import manifest from './package.json';

await build({
  entryPoints: ['src/main.ts', 'src/parser-worker.ts'],
  outdir: 'dist',
  bundle: true,
  sourcemap: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Core is TypeScript source, so it is the one dependency that Node cannot load itself.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@restaurant-list/core'),
});
