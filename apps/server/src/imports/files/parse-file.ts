import { posix } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { FILE_TOO_LARGE_MESSAGE, MAX_IMPORT_FILE_BYTES } from '@restaurant-list/core/map-source';
import { getEncoding } from 'encoding-sniffer';
import { ImportError } from '../import-error';
import {
  assertRowCount,
  createListDocument,
  createSourceList,
  createSourcePlace,
  mergeDocuments,
  type SourceDocument,
} from '../source-document';
import { isTakeoutCsv, parseCsv } from './csv';
import { parseGeoJson } from './geojson';
import { parseKml } from './kml';
import { isZip, unpackZip, type ImportFile } from './zip';

export const NOT_UNICODE_MESSAGE =
  "This file isn't Unicode text. Save a spreadsheet as “CSV UTF-8”, or choose a KML, GeoJSON or Takeout file.";
export const NO_MAP_FILES_MESSAGE =
  'This file holds no saved places. Save a spreadsheet as “CSV UTF-8”, or choose a KML, GeoJSON or Takeout file.';
export const TOO_MANY_VALUES_MESSAGE =
  'This file holds too much data. Split it into smaller files.';

// A parser's time and memory grow with the number of values, and 20 MB can hold 20 million.
const MAX_VALUE_COUNT = 1_500_000;

const FORMATS = {
  geojson: { parseDocument: parseGeoJson, separator: /[,[{]/ },
  kml: { parseDocument: parseKml, separator: /[<=]/ },
  csv: { parseDocument: parseCsv, separator: /[,;\t|\r\n]/ },
};

/** Tells the format by content, because a share sheet or a download can change the extension. */
export async function parseFile({ name, bytes }: ImportFile): Promise<SourceDocument> {
  return isZip(bytes) ? parseArchive({ name, bytes }) : parseText(decodeText(bytes), name);
}

function parseText(text: string, path: string): SourceDocument {
  if (text.trim() === '') throw new ImportError('This file is empty');
  const { name: title, ext: extension } = posix.parse(path);
  const { parseDocument, separator } = FORMATS[detectFormat(text, extension)];
  if (text.split(separator, MAX_VALUE_COUNT + 1).length > MAX_VALUE_COUNT) {
    throw new ImportError(TOO_MANY_VALUES_MESSAGE);
  }
  return parseDocument(text, title);
}

function detectFormat(text: string, extension: string): keyof typeof FORMATS {
  if (/json$/i.test(extension) || /^\s*\{\s*"/.test(text)) return 'geojson';
  return /^\s*<[?!\w]/.test(text) ? 'kml' : 'csv';
}

function decodeText(bytes: Buffer): string {
  try {
    const encoding = getEncoding(bytes, { defaultEncoding: 'utf-8' });
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ImportError(NOT_UNICODE_MESSAGE, { cause });
  }
}

async function parseArchive({ name, bytes }: ImportFile): Promise<SourceDocument> {
  const files = await unpackZip(bytes, isMapFilePath);
  const [firstFile] = files;
  if (!firstFile) throw new ImportError(NO_MAP_FILES_MESSAGE);
  if (files.length === 1) return parseArchivedFile(firstFile);

  const documents: SourceDocument[] = [];
  let rowCount = 0;
  for (const file of files) {
    const document = parseOrSkipFile(file);
    documents.push(document);
    rowCount += document.places.length;
    assertRowCount(rowCount);
    // Parsing is synchronous, so requests are served between files.
    await setImmediate();
  }
  return mergeDocuments(posix.parse(name).name, documents);
}

function isMapFilePath(path: string): boolean {
  return /\.(?:csv|json|geojson|kml)$/i.test(path) && !path.startsWith('__MACOSX/');
}

function parseArchivedFile({ name, bytes }: ImportFile): SourceDocument {
  if (bytes.length > MAX_IMPORT_FILE_BYTES) throw new ImportError(FILE_TOO_LARGE_MESSAGE);
  const text = decodeText(bytes);
  // Takeout's contacts and passwords are CSV files with a name column too.
  if (/\.csv$/i.test(name) && !isTakeoutCsv(text)) throw new ImportError(NO_MAP_FILES_MESSAGE);
  return parseText(text, name);
}

/** A file that cannot be read becomes one skipped row, so that it fails no other file. */
function parseOrSkipFile(file: ImportFile): SourceDocument {
  try {
    return parseArchivedFile(file);
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    const name = posix.basename(file.name);
    const row = createSourcePlace({ name, skipReason: 'unreadableFile' });
    return createListDocument(createSourceList(name), [row]);
  }
}
