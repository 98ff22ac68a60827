import { afterEach, expect, test, vi } from 'vitest';
import { toCalendarDate, toLocalNoon } from './calendar-date';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['America/Los_Angeles', '2026-01-01T04:00:00Z', '2025-12-31'],
  ['Pacific/Auckland', '2025-12-31T20:00:00Z', '2026-01-01'],
])('in %s, the instant %s is on %s', (timeZone, instant, expectedDate) => {
  vi.stubEnv('TZ', timeZone);

  expect(toCalendarDate(new Date(instant))).toBe(expectedDate);
});

test.each(['Pacific/Pago_Pago', 'America/Santiago', 'Pacific/Kiritimati'])(
  'a date survives a round trip through the picker in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);

    expect(toCalendarDate(toLocalNoon('2025-09-07'))).toBe('2025-09-07');
  },
);
