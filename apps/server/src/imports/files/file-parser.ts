import { SECOND_MS } from '@restaurant-list/core/time';
import { Piscina } from 'piscina';
import { ImportError } from '../import-error';
import type { SourceDocument } from '../source-document';
import { TOO_MANY_VALUES_MESSAGE } from './parse-file';

export const PARSER_TIMEOUT_MESSAGE =
  'This file took too long to read. Try again, or split it into smaller files.';

const MAX_THREAD_COUNT = 2;
const THREAD_IDLE_TIMEOUT_MS = 60 * SECOND_MS;
const DEFAULT_LIMITS = { timeoutMs: 30 * SECOND_MS, maxHeapMegabytes: 512 };

export interface ParserTask {
  name: string;
  bytes: Uint8Array;
}

/** An error loses its class between threads, so an ImportError is sent as its message. */
export type ParserResult = { document: SourceDocument } | { errorMessage: string };

export interface FileParser {
  parseFile(task: ParserTask): Promise<SourceDocument>;
  close(): Promise<void>;
}

/** Parses in worker threads, where a large file delays no request and cannot exhaust the heap. */
export function createFileParser(workerUrl: URL, limits = DEFAULT_LIMITS): FileParser {
  const pool = new Piscina<ParserTask, ParserResult>({
    filename: workerUrl.href,
    name: 'runParserTask',
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: THREAD_IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: limits.maxHeapMegabytes },
  });

  return {
    async parseFile(task) {
      const signal = AbortSignal.timeout(limits.timeoutMs);
      const result = await pool.run(task, { signal }).catch(rethrowLimitError);
      if ('errorMessage' in result) throw new ImportError(result.errorMessage);
      return result.document;
    },
    close: () => pool.destroy(),
  };
}

function rethrowLimitError(error: NodeJS.ErrnoException): never {
  if (error.name === 'AbortError') throw new ImportError(PARSER_TIMEOUT_MESSAGE);
  if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') throw new ImportError(TOO_MANY_VALUES_MESSAGE);
  throw error;
}
