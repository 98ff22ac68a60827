import { getCalendarMonth } from './time';
import type { Plan, User } from './user';

export const FREE_LIST_CAP = 2;
export const FREE_IMPORT_CAP = 3;

type ImportCounter = Pick<User, 'importMonth' | 'importsUsed'>;

export function getPlan(premiumUntil: Date | string | null, now: Date): Plan {
  return premiumUntil !== null && new Date(premiumUntil) > now ? 'premium' : 'free';
}

export function canCreateList(plan: Plan, ownedListCount: number): boolean {
  return plan === 'premium' || ownedListCount < FREE_LIST_CAP;
}

export function canCreateCollaborativeList(plan: Plan): boolean {
  return plan === 'premium';
}

export function canStartMagicImport(plan: Plan, importsUsed: number): boolean {
  return plan === 'premium' || importsUsed < FREE_IMPORT_CAP;
}

/** The month only moves forward, so alternating time zones cannot reset the counter twice. */
export function getCurrentImportCounter(
  { importMonth, importsUsed }: ImportCounter,
  now: Date,
  timeZone: string,
): ImportCounter {
  const currentMonth = getCalendarMonth(now, timeZone);
  return currentMonth > importMonth
    ? { importMonth: currentMonth, importsUsed: 0 }
    : { importMonth, importsUsed };
}
