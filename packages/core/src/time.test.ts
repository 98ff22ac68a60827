import { expect, test } from 'vitest';
import { getCalendarDate, timeZoneSchema } from './time';

test.each([
  ['America/Los_Angeles', '2026-12-31'],
  ['Pacific/Auckland', '2027-01-01'],
])('the calendar date follows the time zone %s', (timeZone, expected) => {
  expect(getCalendarDate(new Date('2027-01-01T04:00:00Z'), timeZone)).toBe(expected);
});

test('rejects an unknown time zone', () => {
  expect(timeZoneSchema.safeParse('Mars/Olympus').success).toBe(false);
});
