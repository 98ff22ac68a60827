import fc from 'fast-check';
import { expect, test } from 'vitest';
import { malformedText } from '../test/arbitraries';
import { getRunParameters } from '../test/run-parameters';
import { buildPlace } from '../../../apps/server/test/builders';
import type { Place } from './place';
import { findRelevantRemark, searchItems } from './saved-search';

const PLACES: Partial<Place>[] = [
  { name: "Rosa's", cuisine: 'other', type: 'Thai', neighbourhood: 'Soho' },
  { name: 'Salt & Straw', note: 'Try the honey lavender' },
  { name: 'Phở Hạnh Phúc', tips: [{ text: 'Best broth in town', url: null }] },
  { name: 'Smørrebrød', address: '4 Lindenstraße' },
  { name: '天然とんこつラーメン一蘭渋谷店', cuisine: 'japanese' },
  { name: 'مطعم الشام' },
  { name: 'Пельменная' },
  { name: 'Shake Shack', neighbourhood: 'Soho' },
];

function searchNames(query: string, places = PLACES): string[] {
  const items = places.map((overrides) => ({ place: buildPlace(overrides) }));
  return searchItems(items, query).map(({ place }) => place.name);
}

test.each([
  ['a curly apostrophe', 'Rosa’s', "Rosa's"],
  ['no apostrophe', 'rosas', "Rosa's"],
  ['"and" for an ampersand', 'salt and straw', 'Salt & Straw'],
  ['no accents', 'pho hanh phuc', 'Phở Hạnh Phúc'],
  ['plain letters', 'smorrebrod', 'Smørrebrød'],
  ['part of a Japanese name', '一蘭', '天然とんこつラーメン一蘭渋谷店'],
  ['an Arabic word', 'الشام', 'مطعم الشام'],
  ['no spaces', 'shakeshack', 'Shake Shack'],
  ['reordered, unfinished words', 'shac shak', 'Shake Shack'],
  ['a note', 'lavender', 'Salt & Straw'],
  ['a tip', 'broth', 'Phở Hạnh Phúc'],
  ['a cuisine', 'japanese', '天然とんこつラーメン一蘭渋谷店'],
  ['an address', 'lindenstrasse', 'Smørrebrød'],
  ['a type and a neighbourhood', 'thai soho', "Rosa's"],
  ['transposed letters', 'shaek', 'Shake Shack'],
  ['a wrong letter', 'lavendar', 'Salt & Straw'],
  ['a missing letter', 'smorebrod', 'Smørrebrød'],
  ['an extra letter', 'strraw', 'Salt & Straw'],
  ['a Cyrillic typing error', 'пелменная', 'Пельменная'],
])('search finds a place by %s', (_description, query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test('every term must match', () => {
  expect(searchNames('rosas lavender')).toEqual([]);
});

test('a name outranks a type, which outranks a note', () => {
  const places = [
    { name: 'Noted', note: 'Good ramen' },
    { name: 'Typed', type: 'Ramen' },
    { name: 'Ramen Ya' },
  ];

  expect(searchNames('ramen', places)).toEqual(['Ramen Ya', 'Typed', 'Noted']);
});

test('near spellings are omitted when the term matches as typed', () => {
  expect(searchNames('pasta', [{ name: 'Pasta Bar' }, { name: 'Pasha' }])).toEqual(['Pasta Bar']);
});

test('a blank query keeps every place in order', () => {
  expect(searchNames('  ')).toEqual(PLACES.map(({ name }) => name));
});

test('a row quotes the tip that matched instead of the note', () => {
  const place = buildPlace({ note: 'Book ahead', tips: [{ text: 'Order the crêpes', url: null }] });

  expect(findRelevantRemark(place, 'crepes')).toBe('Order the crêpes');
});

test('any text finds the place that has it as a name', () => {
  fc.assert(
    fc.property(malformedText, (name) => searchNames(name, [{ name }]).length === 1),
    getRunParameters(),
  );
});

test('no query makes an invalid regular expression', () => {
  fc.assert(
    fc.property(malformedText, (query) => {
      expect(() => searchNames(query)).not.toThrow();
    }),
    getRunParameters(),
  );
});
