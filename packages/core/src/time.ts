import { z } from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Strict ISO 8601 in UTC, because Hermes parses no other form. */
export const timestampSchema = z.iso.datetime();

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone');

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Returns the calendar date of `instant` in `timeZone` as YYYY-MM-DD. */
export function getCalendarDate(instant: Date, timeZone: string): string {
  const [month, day, year] = instant
    .toLocaleDateString('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' })
    .split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the calendar month of `instant` in `timeZone` as YYYY-MM. */
export function getCalendarMonth(instant: Date, timeZone: string): string {
  return getCalendarDate(instant, timeZone).slice(0, 'YYYY-MM'.length);
}
