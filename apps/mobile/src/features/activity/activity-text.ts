import type { ActivityItem } from '@restaurant-list/core/activity';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@restaurant-list/core/time';
import { formatCount } from '../../ui/format';

const WEEK_MS = 7 * DAY_MS;

/** Returns "Sole", "Sole and Luna" or "Sole, Luna and 38 more". */
export function formatPlaceNames({ places, entryCount }: ActivityItem): string {
  const names = places.map((place) => place.name);
  const remainingCount = entryCount - names.length;
  if (remainingCount === 0) return names.join(' and ');
  return `${names.join(', ')} and ${remainingCount.toLocaleString()} more`;
}

/** Returns "Ada added to 🍝 Rome", "You added 40 places to 🍝 Rome" or "Added to 🍝 Rome". */
export function formatAddition({ authorName, isByViewer, entryCount, list }: ActivityItem): string {
  const author = isByViewer ? 'You' : authorName;
  const action = author ? `${author} added` : 'Added';
  const count = entryCount > 1 ? ` ${formatCount(entryCount, 'place')}` : '';
  return `${action}${count} to ${list.emoji} ${list.name}`;
}

/** Returns "now", "5m", "3h", "2d" or "6w". Hermes has no Intl.RelativeTimeFormat. */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return 'now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)}m`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)}h`;
  if (ageMs < WEEK_MS) return `${Math.floor(ageMs / DAY_MS)}d`;
  return `${Math.floor(ageMs / WEEK_MS)}w`;
}
