import { describe, expect, test } from 'vitest';
import { MAX_ROW_COUNT } from '../source-document';
import { NO_NAME_COLUMN_MESSAGE, parseCsv } from './csv';

const PLACE_URL = 'https://www.google.com/maps/place/Luna/data=!4m2!3m1!1s0x132f61:0xff';

function parseLines(...lines: string[]) {
  return parseCsv(lines.join('\n'), 'Rome').places;
}

describe('Google Takeout', () => {
  test.each([
    'Title,Note,URL,Tags,Comment',
    'Titel,Notiz,URL,Kommentar',
    'タイトル,メモ,URL,タグ,コメント',
    'Otsikko,Muistiinpano,URL,Tagit,Kommentti',
    'Places I love, mostly\n\nTitle,Note,URL,Tags,Comment',
  ])('reads a row under the header %j', (header) => {
    expect(parseLines(header, ',,,,', `Luna,"Pasta,\nthen gelato",${PLACE_URL},,`)).toMatchObject([
      { name: 'Luna', note: 'Pasta,\nthen gelato', cid: 255n, extraText: '' },
    ]);
  });

  test('takes the position of a dropped pin from its link', () => {
    const [place] = parseLines(
      'Title,Note,URL',
      'Pin,,"https://www.google.com/maps/search/41.9,12.5"',
    );
    expect(place?.coordinates).toEqual({ lat: 41.9, lng: 12.5 });
  });

  test('skips a saved image, and makes no list of it', () => {
    expect(parseCsv('Title,Note,URL\nA cat,,https://example.com/cat.png', 'Images')).toMatchObject({
      lists: [],
      places: [{ name: 'A cat', skipReason: 'notAPlace' }],
    });
  });
});

describe('a spreadsheet', () => {
  test.each([
    ['commas and CRLF', 'Name,Lat,Lng\r\nLuna,41.9,-12.5\r\n'],
    ['semicolons and decimal commas', 'Name;Breitengrad;Längengrad\nLuna;41,9;-12,5'],
    ['tabs and reordered columns', 'LONGITUDE\t Restaurant name \tLatitude\n−12.5\tLuna\t41.9'],
    [
      'title rows',
      'sep=;\nRestaurants;;\nUpdated 1 May, by me\n\nNom;Latitude;Longitude\nLuna;41.9;-12.5',
    ],
    ['one coordinates column', 'Nombre,Coordenadas\nLuna,"41.9° N, 12.5° W"'],
    ['well-known text', 'WKT,name\nPOINT (-12.5 41.9),Luna'],
  ])('reads %s', (_description, text) => {
    expect(parseLines(text)).toMatchObject([
      { name: 'Luna', coordinates: { lat: 41.9, lng: -12.5 } },
    ]);
  });

  test('keeps columns that a Place has no field for', () => {
    const [place] = parseLines('Name,Price,URL', 'Luna,$$,https://luna.example');
    expect(place).toMatchObject({
      extraText: 'Price: $$\nURL: https://luna.example',
      skipReason: null,
    });
  });

  test.each(['Luna,n/a,12.5', 'Luna,141.9,12.5', 'Luna,0,0', 'Luna,41,9,12,5'])(
    'takes no position from %s',
    (row) => {
      expect(parseLines('Name,Lat,Lng', row)).toMatchObject([
        { name: 'Luna', coordinates: undefined },
      ]);
    },
  );

  test('asks for a name column', () => {
    expect(() => parseLines('Date,Amount', '1 May,12')).toThrow(NO_NAME_COLUMN_MESSAGE);
  });

  test('names the row of an unclosed quote', () => {
    expect(() => parseLines('Name,Note', 'Luna,"Go early', 'Sole,')).toThrow('Row 2');
  });

  test('refuses more rows than the limit', () => {
    expect(() => parseLines('Name', 'A\n'.repeat(MAX_ROW_COUNT + 1))).toThrow(
      'more than 25,000 rows',
    );
  });
});
