import { expect, test } from 'vitest';
import { formatDistance } from './format-distance';

test.each([
  [347, 'kilometer', '350\u00a0m'],
  [996, 'kilometer', '1\u00a0km'],
  [1240, 'kilometer', '1.2\u00a0km'],
  [48_400, 'kilometer', '48\u00a0km'],
  [152, 'mile', '500\u00a0ft'],
  [305, 'mile', '0.2\u00a0mi'],
  [48_400, 'mile', '30\u00a0mi'],
] as const)('formats %d meters in the %s scale as %s', (distanceMeters, unit, expected) => {
  expect(formatDistance(distanceMeters, unit)).toBe(expected);
});
