// The entry point of the threads in imports/files/file-parser.ts.

import type { ParserResult, ParserTask } from './imports/files/file-parser';
import { parseFile } from './imports/files/parse-file';
import { ImportError } from './imports/import-error';

export async function runParserTask({ name, bytes }: ParserTask): Promise<ParserResult> {
  try {
    return { document: await parseFile({ name, bytes: Buffer.from(bytes) }) };
  } catch (error) {
    if (error instanceof ImportError) return { errorMessage: error.message };
    throw error;
  }
}
