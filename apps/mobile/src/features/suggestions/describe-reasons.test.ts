import { expect, test } from 'vitest';
import { describeReasons } from './describe-reasons';

const now = new Date('2027-06-15T12:00:00Z');

test.each([
  [
    '6 min walk · saved in March · also on Date nights',
    {
      place: { createdAt: '2027-03-15T12:00:00Z' },
      distanceMeters: 400,
      listNames: ['Date nights'],
    },
  ],
  [
    '12\u00a0km away · saved in March 2025',
    { place: { createdAt: '2025-03-15T12:00:00Z' }, distanceMeters: 12_000, listNames: [] },
  ],
  [
    '1 min walk · you rated it 4.5',
    {
      place: { createdAt: '2025-03-15T12:00:00Z' },
      distanceMeters: 0,
      listNames: [],
      visitSummary: { averageRating: 4.5 },
    },
  ],
  ['2 min walk · on Tapas', { place: {}, distanceMeters: 130, listNames: ['Tapas'] }],
])('describes a suggestion as "%s"', (expected, suggestion) => {
  expect(describeReasons(suggestion, now, 'kilometer')).toBe(expected);
});
