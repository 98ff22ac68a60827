// Loads the worker from source, because a worker thread starts without a TypeScript loader.

import { tsImport } from 'tsx/esm/api';

export const { runParserTask } = await tsImport('../src/parser-worker.ts', import.meta.url);
