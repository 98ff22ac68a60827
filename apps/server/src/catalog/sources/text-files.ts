import { createReadStream } from 'node:fs';
import { pipeline, Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { DecompressionStream, TextDecoderStream } from 'node:stream/web';
import splitLines from 'split2';

const MAX_LINE_LENGTH = 16 * 1024 * 1024;

/** Streams the lines of a UTF-8 file, gzipped if `path` ends in `.gz`. */
export function readLines(path: string): AsyncIterable<string> {
  // `pipeline` destroys the last stream with any error, so the caller's loop throws it.
  return pipeline(readText(path), splitLines({ maxLength: MAX_LINE_LENGTH }), () => {});
}

export async function readJsonFile(path: string): Promise<unknown> {
  return JSON.parse(await text(readText(path)));
}

function readText(path: string): AsyncIterable<string> {
  const fileBytes = Readable.toWeb(createReadStream(path));
  const bytes = /\.gz$/i.test(path)
    ? fileBytes.pipeThrough(new DecompressionStream('gzip'))
    : fileBytes;
  return bytes.pipeThrough(new TextDecoderStream('utf-8', { fatal: true }));
}
