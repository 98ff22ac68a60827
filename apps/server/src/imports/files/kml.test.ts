import { expect, test } from 'vitest';
import { DAMAGED_KML_MESSAGE, NETWORK_LINK_MESSAGE, parseKml } from './kml';

const POINT = '<Point><coordinates>\n 12.5,41.9,0\n</coordinates></Point>';

function parseDocument(content: string) {
  return parseKml(
    `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2">
      <Document><name>Rome</name>${content}</Document>
    </kml>`,
    'doc',
  );
}

function buildLayer(name: string) {
  return `<Folder><name>${name}</name><Placemark>${POINT}</Placemark></Folder>`;
}

test('reads a placemark', () => {
  const { places } = parseDocument(`<Placemark>
    <name>Caff&#232; &amp; Co\n</name>
    <description><![CDATA[<img src="a.png">Pasta<br>Under <b>10</b> &euro;]]></description>
    <styleUrl>#icon-1534-1A237E</styleUrl>${POINT}
  </Placemark>`);
  expect(places).toMatchObject([
    {
      name: 'Caffè & Co',
      note: 'Pasta\nUnder 10 €',
      category: 'cafe',
      coordinates: { lat: 41.9, lng: 12.5 },
    },
  ]);
});

test('reads the columns of a layer that was made from a spreadsheet', () => {
  const { places } = parseDocument(`<Placemark><name>007</name><address>1 Via Roma</address>
    <ExtendedData><Data name="Price"><value>$$</value></Data></ExtendedData></Placemark>`);
  expect(places).toMatchObject([
    { name: '007', address: '1 Via Roma', extraText: 'Price: $$', skipReason: null },
  ]);
});

test("gives a single layer the map's name", () => {
  expect(parseDocument(buildLayer('Untitled layer')).lists).toMatchObject([{ name: 'Rome' }]);
});

test('makes a list of each of several layers', () => {
  const { lists } = parseDocument(`${buildLayer('Lunch')}<Folder/>${buildLayer('Dinner')}`);
  expect(lists).toMatchObject([{ name: 'Lunch' }, { name: 'Dinner' }]);
});

test('skips a drawn route', () => {
  const route = '<LineString><coordinates>12.5,41.9 12.6,41.8</coordinates></LineString>';
  const { places } = parseDocument(`<Placemark><name>Walk</name>${route}</Placemark>`);
  expect(places).toMatchObject([{ name: 'Walk', skipReason: 'notAPlace' }]);
});

test.each([
  ['a self-updating export', '<NetworkLink><name>Rome</name></NetworkLink>', NETWORK_LINK_MESSAGE],
  ['an unclosed element', '<Placemark><name>Luna', DAMAGED_KML_MESSAGE],
  ['deep nesting', '<Folder>'.repeat(10_000) + '</Folder>'.repeat(10_000), DAMAGED_KML_MESSAGE],
])('refuses %s', (_description, content, message) => {
  expect(() => parseDocument(content)).toThrow(message);
});

test('reads thousands of escaped characters', () => {
  const placemarks = `<Placemark><name>Salt &amp; Sea&apos;s</name>${POINT}</Placemark>`.repeat(
    2000,
  );
  expect(parseDocument(placemarks).places.at(-1)?.name).toBe("Salt & Sea's");
});
