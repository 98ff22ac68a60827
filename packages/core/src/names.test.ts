import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getRunParameters } from '../test/run-parameters';
import { foldName, getDistinctiveWords, toNameKey } from './names';

test.each([
  ["Rosa's", 'rosas'],
  ['Rosa’s', 'rosas'],
  ['Rosa´s', 'rosas'],
  ['Rosa`s', 'rosas'],
  ["L'Arpège", 'l arpege'],
  ['Salt & Straw', 'salt and straw'],
  ['Phở Hạnh Phúc', 'pho hanh phuc'],
  ['Đường', 'duong'],
  ['Smørrebrød', 'smorrebrod'],
  ['Straße', 'strasse'],
  ['İSTANBUL Kırmızı', 'istanbul kirmizi'],
  ['ＣＡＦＥ　１２', 'cafe 12'],
  ['𝗟𝗶𝗹𝗶𝗮™', 'lilia'],
  ['명동교자', '명동교자'],
])('foldName folds %s to %s', (name, expected) => {
  expect(foldName(name)).toBe(expected);
});

test.each([
  ['ラーメン', 'らーめん'],
  ['ﾗｰﾒﾝ', 'ラーメン'],
  ['ΚΗΠΟΣ', 'κήπος'],
  ["L'Arpège", '@larpege'],
])('%s and %s have the same key', (first, second) => {
  expect(toNameKey(first)).toBe(toNameKey(second));
});

test('any text folds to letters and digits separated by single spaces', () => {
  const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit: codeUnit }), (text) => {
      expect(foldName(text)).toMatch(/^([\p{L}\p{N}]+( [\p{L}\p{N}]+)*)?$/u);
    }),
    getRunParameters(1000),
  );
});

test('a name of only generic words keeps them as its distinctive words', () => {
  expect(getDistinctiveWords(['the', 'bar'])).toEqual(['the', 'bar']);
});
