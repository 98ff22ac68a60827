import { getPlan } from '@restaurant-list/core/plan';
import { getCalendarMonth } from '@restaurant-list/core/time';
import type { User } from '@restaurant-list/core/user';
import type { Selectable } from 'kysely';
import type { Database } from '../database/connection';
import { UnauthenticatedError } from '../http/errors';
import type { ScopeTransaction } from '../sync/scope-transaction';
import type { AccountTables } from './tables';

// The import month only moves forward, so it starts in the last time zone to reach a new month.
const WESTERNMOST_TIME_ZONE = 'Etc/GMT+12';

interface NewProfile {
  email: string | null;
  displayName?: string;
}

/** Throws a 401 when the account was deleted after the request's session check. */
export async function getUser(database: Database, userId: string, now: Date): Promise<User> {
  const row = await database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new UnauthenticatedError());
  return toUser(row, now);
}

export async function findOrCreateUser(
  database: Database,
  email: string,
  now: Date,
): Promise<User> {
  const row = await buildUserInsert(database, { email }, now)
    // DO NOTHING would return no row for an existing user.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .executeTakeFirstOrThrow();
  return toUser(row, now);
}

/** Returns undefined when `profile.email` already belongs to a user. */
export async function createUser(
  database: Database,
  profile: NewProfile,
  now: Date,
): Promise<User | undefined> {
  const row = await buildUserInsert(database, profile, now)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .executeTakeFirst();
  return row && toUser(row, now);
}

export async function setDisplayName(
  transaction: ScopeTransaction,
  displayName: string,
): Promise<void> {
  const { database, userId } = transaction;
  await database.updateTable('users').set({ displayName }).where('id', '=', userId).execute();
  transaction.incrementUserVersion();
}

/** Foreign keys delete or anonymize every row that references the user. */
export function deleteUser(database: Database, userId: string): Promise<Pick<User, 'email'>> {
  return database
    .deleteFrom('users')
    .where('id', '=', userId)
    .returning('email')
    .executeTakeFirstOrThrow();
}

function buildUserInsert(database: Database, { email, displayName }: NewProfile, now: Date) {
  const importMonth = getCalendarMonth(now, WESTERNMOST_TIME_ZONE);
  return database
    .insertInto('users')
    .values({ email, displayName, importMonth, createdAt: now })
    .returningAll();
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
