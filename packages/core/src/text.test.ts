import { expect, test } from 'vitest';
import { normalizeText, textSchema } from './text';

test('removes NUL and unpaired surrogates', () => {
  expect(textSchema.parse('a\0b\ud83dc')).toBe('abc');
});

test('keeps surrogate pairs', () => {
  expect(textSchema.parse('🍜 𠮷野家')).toBe('🍜 𠮷野家');
});

test('normalizeText finishes on two million combining marks', () => {
  expect(normalizeText(`e${'\u0301\u0316'.repeat(1e6)}`, 'NFC')[0]).toBe('é');
});
