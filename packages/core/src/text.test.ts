import { expect, test } from 'vitest';
import { textSchema } from './text';

test('removes NUL and unpaired surrogates', () => {
  expect(textSchema.parse('a\0b\ud83dc')).toBe('abc');
});

test('keeps surrogate pairs', () => {
  expect(textSchema.parse('🍜 𠮷野家')).toBe('🍜 𠮷野家');
});
