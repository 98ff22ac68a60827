import { randomUUID } from 'node:crypto';
import { MAX_BULK_EDIT_SIZE } from '@restaurant-list/core/edit';
import { MAX_IMPORT_TEXT_LENGTH } from '@restaurant-list/core/import-job';
import { MAX_IMPORT_FILE_BYTES } from '@restaurant-list/core/map-source';
import { MAX_SYNC_REQUEST_BYTES } from '@restaurant-list/core/sync';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { MAX_ROW_COUNT } from '../../apps/server/src/imports/source-document';
import { MAX_PAGE_BYTES } from '../../apps/server/src/outbound/fetch-page';
import { buildNestedJson, REPEATED_UNITS } from '../../packages/core/test/arbitraries';

export interface LargeRequest {
  path: string;
  body: string | FormData;
  /** What every outside site returns while the request's import runs. */
  page?: { text: string; contentType: string };
}

type LargeInputs = Record<string, () => LargeRequest | Promise<LargeRequest>>;

const ARTICLE_URL = 'https://magazine.example/';
const LINK_KINDS = {
  'https://www.instagram.com/p/abcdef/': 'social',
  'https://www.tiktok.com/@ada/video/1': 'social',
  'https://youtu.be/abcdefghijk': 'social',
  'https://maps.apple.com/guides?user=abc': 'mapList',
  [ARTICLE_URL]: 'social',
};
const PAGE_UNITS = ['<b>', '<p>a</p>', '<meta ', ' ', '&amp;', '"shortDescription":"'];

/** Repeats `unit` to just under `maxBytes`, which leaves room for the syntax around it. */
function repeatToSize(unit: string, maxBytes: number): string {
  return unit.repeat((maxBytes - 500) / Buffer.byteLength(unit));
}

function buildRows(buildRow: (name: string, lat: number) => string, rowCount = MAX_ROW_COUNT) {
  return Array.from({ length: rowCount }, (_, index) =>
    buildRow(`Osteria L${index.toString(36)}a`, 41 + index / rowCount),
  );
}

function buildKml(rowCount = MAX_ROW_COUNT): string {
  const placemarks = buildRows(
    (name, lat) =>
      `<Placemark><name>${name}</name><description>Book ahead</description><Point><coordinates>12.5,${lat}</coordinates></Point></Placemark>`,
    rowCount,
  );
  return `<kml>${placemarks.join('')}</kml>`;
}

function buildUpload(content: string | Uint8Array, path = '/imports/file'): LargeRequest {
  const body = new FormData();
  body.append('timeZone', 'UTC');
  body.append('file', new File([Buffer.from(content)], 'upload'));
  return { path, body };
}

function buildZipUpload(fileCount: number, text: string): LargeRequest {
  const bytes = Buffer.from(text);
  const entries = Array.from({ length: fileCount }, (_, index) => [`${index}.kml`, bytes] as const);
  return buildUpload(zipSync(Object.fromEntries(entries), { level: 1 }));
}

async function buildImageUpload(width: number, height: number): Promise<LargeRequest> {
  const image = sharp({ create: { width, height, channels: 3, background: 'white' } });
  return buildUpload(await image.png().toBuffer(), '/imports/screenshot');
}

function buildImport(input: string, kind = 'social'): LargeRequest {
  return { path: '/imports', body: JSON.stringify({ kind, input, timeZone: 'UTC' }) };
}

function buildPageImport(text: string, url = ARTICLE_URL, kind = 'social'): LargeRequest {
  return { ...buildImport(url, kind), page: { text, contentType: 'text/html' } };
}

function buildSync(mutations: string, listCursors = '{}'): LargeRequest {
  const body = `{"protocolVersion":1,"userId":"${randomUUID()}","mutations":${mutations},"listCursors":${listCursors}}`;
  return { path: '/sync', body };
}

const JSON_INPUTS: LargeInputs = {
  'sync: millions of mutations': () =>
    buildSync(`[${repeatToSize('{},', MAX_SYNC_REQUEST_BYTES)}0]`),
  'sync: 50,000 invalid mutations': () => buildSync(`[${'{},'.repeat(MAX_BULK_EDIT_SIZE - 1)}0]`),
  'sync: deep nesting': () => buildSync(buildNestedJson(4_000_000)),
  'sync: 500,000 cursors': () =>
    buildSync('[]', `{${Array.from({ length: 500_000 }, (_, index) => `"a${index}":0`).join()}}`),
};

const FILE_INPUTS: LargeInputs = {
  'KML: 25,000 rows': () => buildUpload(buildKml()),
  'KML: 1.4 million elements': () => buildUpload(`<kml>${'<a/>'.repeat(1_400_000)}</kml>`),
  'KML: deep nesting': () => buildUpload(`<kml>${'<Folder>'.repeat(1_000_000)}`),
  'KML: one tag of spaces': () =>
    buildUpload(`<kml a${repeatToSize(' ', MAX_IMPORT_FILE_BYTES)}b></kml>`),
  'KML: entity expansion': () =>
    buildUpload(
      `<!DOCTYPE kml [<!ENTITY a "${'a'.repeat(9000)}">]><kml><name>${'&a;'.repeat(1_000_000)}</name></kml>`,
    ),
  'CSV: 25,000 rows': () =>
    buildUpload(`name,lat,lng\n${buildRows((name, lat) => `${name},${lat},12.5\n`).join('')}`),
  'CSV: 25,000 long addresses': () =>
    buildUpload(
      `name,address\n${buildRows((name) => `${name},"${name}${', San Jose'.repeat(48)}"\n`).join('')}`,
    ),
  'CSV: one cell of quotes': () =>
    buildUpload(`name\n${repeatToSize('"a', MAX_IMPORT_FILE_BYTES)}`),
  'CSV: one cell of combining marks': () =>
    buildUpload(`name\na${repeatToSize('\u0301\u0316', MAX_IMPORT_FILE_BYTES)}`),
  'GeoJSON: deep nesting': () =>
    buildUpload(`{"features":[{"properties":{"a":${buildNestedJson(1_000_000)}}}]}`),
  'zip: 200 MB unpacked': () => buildZipUpload(10, repeatToSize(' ', MAX_IMPORT_FILE_BYTES)),
  'zip: 80 MB unpacked': () => buildZipUpload(4, repeatToSize(' ', MAX_IMPORT_FILE_BYTES)),
  'zip: 5,000 files': () => buildZipUpload(5000, buildKml(1)),
  'image: 256 megapixels': () => buildImageUpload(16_000, 16_000),
  'image: 40 megapixels': () => buildImageUpload(8000, 5000),
  'image: one pixel wide': () => buildImageUpload(1, 1_000_000),
  'My Maps: 25,000 rows': () => ({
    ...buildImport(
      'https://www.google.com/maps/d/viewer?mid=abcdefghijklmnopqrstuvwxyz',
      'mapList',
    ),
    page: { text: buildKml(), contentType: 'text/xml' },
  }),
};

const TEXT_INPUTS: LargeInputs = {
  'article: 25,000 headings': () =>
    buildPageImport(buildRows((name) => `<h2>${name}</h2>`).join('')),
  'caption: 1,000 names': () => buildImport(buildRows((name) => `📍 ${name}\n`, 1000).join('')),
};
for (const unit of [...REPEATED_UNITS, 'in Paris ', 'Luna 12 Main St\n']) {
  const label = JSON.stringify(unit);
  TEXT_INPUTS[`caption: ${label}`] = () =>
    buildImport(`a${unit.repeat((MAX_IMPORT_TEXT_LENGTH - 2) / unit.length)}a`);
  TEXT_INPUTS[`article: ${label}`] = () =>
    buildPageImport(`a${repeatToSize(unit, MAX_PAGE_BYTES)}`);
}
for (const [url, kind] of Object.entries(LINK_KINDS)) {
  for (const unit of PAGE_UNITS) {
    TEXT_INPUTS[`${new URL(url).host}: ${JSON.stringify(unit)}`] = () =>
      buildPageImport(repeatToSize(unit, MAX_PAGE_BYTES), url, kind);
  }
}

export const LARGE_INPUTS: LargeInputs = { ...JSON_INPUTS, ...FILE_INPUTS, ...TEXT_INPUTS };
