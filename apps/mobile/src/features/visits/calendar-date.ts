/** Returns the calendar date of `instant` in the device's time zone as YYYY-MM-DD. */
export function toCalendarDate(instant: Date): string {
  const utcMidnight = Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate());
  return new Date(utcMidnight).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns local noon on `date`. Midnight does not exist on some daylight saving days. */
export function toLocalNoon(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

export function formatCalendarDate(date: string, options: Intl.DateTimeFormatOptions): string {
  return toLocalNoon(date).toLocaleDateString(undefined, options);
}

export function formatVisitDate(date: string): string {
  return formatCalendarDate(date, { day: 'numeric', month: 'short', year: 'numeric' });
}

export function getToday(): string {
  return toCalendarDate(new Date());
}
