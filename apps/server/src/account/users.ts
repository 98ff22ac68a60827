import { getPlan } from '@restaurant-list/core/plan';
import { getCalendarMonth } from '@restaurant-list/core/time';
import type { User } from '@restaurant-list/core/user';
import type { Selectable } from 'kysely';
import type { Database } from '../database/connection';
import { UnauthenticatedError } from '../http/errors';
import type { AccountTables } from './tables';

// The import month only moves forward, so it starts in the last time zone to reach a new month.
const WESTERNMOST_TIME_ZONE = 'Etc/GMT+12';

/** Throws a 401 when the account was deleted after the request's session check. */
export async function getUser(database: Database, userId: string, now: Date): Promise<User> {
  const row = await database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new UnauthenticatedError());
  return toUser(row, now);
}

/** A null `email` always creates a user. */
export async function findOrCreateUser(
  database: Database,
  email: string | null,
  now: Date,
): Promise<User> {
  const row = await database
    .insertInto('users')
    .values({ email, importMonth: getCalendarMonth(now, WESTERNMOST_TIME_ZONE), createdAt: now })
    // DO NOTHING would return no row for an existing user.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(row, now);
}

function toUser(row: Selectable<AccountTables['users']>, now: Date): User {
  return {
    id: row.id,
    email: row.email,
    displayName: row.displayName,
    createdAt: row.createdAt.toISOString(),
    plan: getPlan(row.premiumUntil, now),
    premiumUntil: row.premiumUntil?.toISOString() ?? null,
    importMonth: row.importMonth,
    importsUsed: row.importsUsed,
  };
}
