import { expect, test } from 'vitest';
import { getImportKind } from './import-job';

test.each([
  ['a map link', 'https://maps.app.goo.gl/Code', 'mapList'],
  ["a map app's share text", 'Nonna\n1 Mill Lane\nhttps://maps.app.goo.gl/Code', 'mapList'],
  ['a post', 'https://www.instagram.com/p/Code/', 'social'],
  [
    'a caption with a map link',
    `${'Try Nonna. '.repeat(30)}https://maps.app.goo.gl/Code`,
    'social',
  ],
])('getImportKind recognises %s', (_description, text, expectedKind) => {
  expect(getImportKind(text)).toBe(expectedKind);
});
