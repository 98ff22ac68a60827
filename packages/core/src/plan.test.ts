import { expect, test } from 'vitest';
import { canCreateList, getCurrentImportCounter, getPlan } from './plan';

const now = new Date('2027-01-31T23:00:00Z');

test.each([
  [null, 'free'],
  ['2027-01-31T23:00:00Z', 'free'],
  ['2027-01-31T23:00:01Z', 'premium'],
])('premiumUntil %s gives the %s plan', (premiumUntil, expected) => {
  expect(getPlan(premiumUntil, now)).toBe(expected);
});

test.each([
  ['free', 1, true],
  ['free', 2, false],
  ['free', 5, false],
  ['premium', 5, true],
])('a %s user who owns %i lists can create another: %s', (plan, ownedListCount, expected) => {
  expect(canCreateList(plan, ownedListCount)).toBe(expected);
});

test("the import counter resets when the month begins in the device's time zone", () => {
  const counter = { importMonth: '2027-01', importsUsed: 3 };
  expect(getCurrentImportCounter(counter, now, 'Asia/Tokyo')).toEqual({
    importMonth: '2027-02',
    importsUsed: 0,
  });
});

test('the import counter does not move back to an earlier month', () => {
  const counter = { importMonth: '2027-02', importsUsed: 3 };
  expect(getCurrentImportCounter(counter, now, 'America/New_York')).toEqual(counter);
});
