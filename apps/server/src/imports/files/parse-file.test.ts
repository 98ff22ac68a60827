import { placeNameSchema } from '@restaurant-list/core/place';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import {
  buildNestedJson,
  corruptBytes,
  malformedText,
} from '../../../../../packages/core/test/arbitraries';
import { getRunParameters } from '../../../../../packages/core/test/run-parameters';
import { ImportError } from '../import-error';
import { getDisplayName } from '../source-document';
import {
  NO_MAP_FILES_MESSAGE,
  NOT_UNICODE_MESSAGE,
  parseFile,
  TOO_MANY_VALUES_MESSAGE,
} from './parse-file';
import { DAMAGED_ZIP_MESSAGE, UNPACKED_TOO_LARGE_MESSAGE } from './zip';

const CSV = 'Title,Note,URL\nCaffè Luna,,';
const KML =
  '<kml><Document><name>Rome</name><Placemark><name>Caffè Luna</name></Placemark></Document></kml>';
const GEOJSON = '{"features": [{"properties": {"name": "Caffè Luna"}}]}';

function buildZip(textsByPath: Record<string, string>) {
  const entries = Object.entries(textsByPath).map(([path, text]) => [path, Buffer.from(text)]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

/** Returns an archive of one file whose directory entry declares `byteCount` unpacked bytes. */
function buildZipWithDeclaredSize(byteCount: number) {
  const uncompressedSizeOffset = 24;
  const bytes = buildZip({ 'Rome.csv': CSV });
  bytes.writeUInt32LE(byteCount, bytes.indexOf('PK\x01\x02') + uncompressedSizeOffset);
  return bytes;
}

function parseBytes(bytes: Buffer) {
  return parseFile({ name: 'upload', bytes });
}

test.each([
  ['CSV with a byte-order mark', Buffer.from(`\uFEFF${CSV}`)],
  ['CSV in UTF-16', Buffer.from(`\uFEFF${CSV}`, 'utf16le')],
  ['GeoJSON with a byte-order mark', Buffer.from(`\uFEFF${GEOJSON}`)],
  [
    'KML that declares Latin-1',
    Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${KML}`, 'latin1'),
  ],
  ['KMZ', buildZip({ 'doc.kml': KML, 'images/icon.png': '' })],
])('reads %s', async (_description, bytes) => {
  expect((await parseBytes(bytes)).places).toMatchObject([{ name: 'Caffè Luna' }]);
});

test.each([
  ['text in an undeclared legacy encoding', Buffer.from(CSV, 'latin1'), NOT_UNICODE_MESSAGE],
  ['millions of cells', Buffer.from(CSV + ','.repeat(2e6)), TOO_MANY_VALUES_MESSAGE],
  ['an empty file', Buffer.from(''), 'This file is empty'],
  ['an Excel workbook', buildZip({ 'xl/workbook.xml': '<workbook/>' }), NO_MAP_FILES_MESSAGE],
  ['a truncated zip', buildZip({ 'Rome.csv': CSV }).subarray(0, 60), DAMAGED_ZIP_MESSAGE],
  [
    'a zip over 100 MB unpacked',
    buildZipWithDeclaredSize(101 * 2 ** 20),
    UNPACKED_TOO_LARGE_MESSAGE,
  ],
  ['a zip that understates its size', buildZipWithDeclaredSize(5), DAMAGED_ZIP_MESSAGE],
])('refuses %s', async (_description, bytes, message) => {
  await expect(parseBytes(bytes)).rejects.toThrow(message);
});

describe('a Takeout archive', () => {
  const archive = buildZip({
    'Takeout/archive_browser.html': '<html></html>',
    'Takeout/Gespeichert/Möchte ich hin.csv': CSV,
    'Takeout/Maps (Meine Orte)/Gespeicherte Orte.json': GEOJSON,
    'Takeout/Chrome/Passwords.csv': 'name,url,username,password\nBank,,ada,hunter2',
    'Takeout/Chrome/Settings.json': '{"theme":',
    '__MACOSX/Takeout/._Rome.csv': '\0',
  });

  test('gives one list for each file of places', async () => {
    const { lists } = await parseBytes(archive);
    expect(lists.map(({ name }) => name)).toEqual(['Möchte ich hin', 'Gespeicherte Orte']);
  });

  test('names its other files as skipped, without their content', async () => {
    expect((await parseBytes(archive)).places.slice(2)).toMatchObject([
      { name: 'Passwords.csv', skipReason: 'unreadableFile', extraText: '' },
      { name: 'Settings.json', skipReason: 'unreadableFile' },
    ]);
  });
});

test.each<[string, (text: string) => string]>([
  ['raw text', (text) => text],
  ['CSV', (text) => Papa.unparse([{ Name: text, Lat: text, Lng: text, URL: text }])],
  [
    'KML',
    (text) => `<kml><Placemark><description><![CDATA[${text}]]></description></Placemark></kml>`,
  ],
  ['a GeoJSON string', (text) => JSON.stringify({ features: [{ properties: { name: text } }] })],
  ['a GeoJSON feature', (text) => `{"features": [${text}]}`],
])('gives valid names or an ImportError for anything in %s', async (_description, buildFile) => {
  const text = fc.oneof(malformedText, fc.json());
  const examples = [
    'a\0\ud800',
    '1e999',
    `a${'🍕'.repeat(200)}`,
    '<b>'.repeat(50_000),
    buildNestedJson(50_000),
    `a${' '.repeat(200_000)}b`,
  ];
  await fc.assert(
    fc.asyncProperty(text, async (value) => {
      const { places } = await parseBytes(Buffer.from(buildFile(value))).catch((error) => {
        expect(error).toBeInstanceOf(ImportError);
        return { places: [] };
      });
      for (const name of places.map(getDisplayName)) expect(placeNameSchema.parse(name)).toBe(name);
    }),
    { ...getRunParameters(), examples: examples.map((example): [string] => [example]) },
  );
});

test('a corrupted zip gives a document or an ImportError', async () => {
  const archives = corruptBytes(buildZip({ 'Rome.csv': CSV, 'doc.kml': KML }));
  const property = fc.asyncProperty(archives, async (bytes) => {
    await parseBytes(bytes).catch((error) => expect(error).toBeInstanceOf(ImportError));
  });
  await fc.assert(property, getRunParameters());
});
