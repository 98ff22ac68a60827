import { expect, onTestFinished, test } from 'vitest';
import { ImportError } from '../import-error';
import { createFileParser, PARSER_TIMEOUT_MESSAGE } from './file-parser';
import { TOO_MANY_VALUES_MESSAGE } from './parse-file';

const WORKER_URL = new URL('../../../dev/parser-worker.js', import.meta.url);

function parseText(text: string, limits = {}) {
  const parser = createFileParser(WORKER_URL, {
    timeoutMs: 60_000,
    maxHeapMegabytes: 512,
    ...limits,
  });
  onTestFinished(parser.close);
  return parser.parseFile({ name: 'upload', bytes: Buffer.from(text) });
}

test('a refusal in the worker arrives as an ImportError', async () => {
  await expect(parseText('')).rejects.toStrictEqual(new ImportError('This file is empty'));
});

test('a file that exceeds the timeout is refused', async () => {
  await expect(parseText('name\nLuna', { timeoutMs: 1 })).rejects.toThrow(PARSER_TIMEOUT_MESSAGE);
});

test('a file that exceeds the heap limit is refused', async () => {
  const kml = `<kml>${'<a/>'.repeat(1_400_000)}</kml>`;
  await expect(parseText(kml, { maxHeapMegabytes: 48 })).rejects.toThrow(TOO_MANY_VALUES_MESSAGE);
});
