import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@restaurant-list/core/auth';
import { MINUTE_MS } from '@restaurant-list/core/time';
import type { Database } from '../database/connection';

const MAX_ATTEMPTS_PER_CODE = 5;

interface Challenge {
  email: string;
  codeHash: Buffer;
}

/** Stores a challenge, replacing any earlier one for the same email. */
export async function saveChallenge(
  database: Database,
  { email, codeHash }: Challenge,
  now: Date,
): Promise<void> {
  const expiresAt = new Date(now.getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS);
  const row = { email, codeHash, expiresAt, attemptCount: 0 };
  await database
    .insertInto('authChallenges')
    .values(row)
    .onConflict((conflict) => conflict.column('email').doUpdateSet(row))
    .execute();
}

/** Counts one attempt and returns whether it matched. Of parallel matches, only one succeeds. */
export async function consumeChallenge(
  database: Database,
  { email, codeHash }: Challenge,
  now: Date,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('authChallenges')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return false;

  const { numDeletedRows } = await database
    .deleteFrom('authChallenges')
    .where('email', '=', email)
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  return numDeletedRows === 1n;
}

export async function deleteChallenge(database: Database, email: string): Promise<void> {
  await database.deleteFrom('authChallenges').where('email', '=', email).execute();
}

export async function deleteExpiredChallenges(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('authChallenges').where('expiresAt', '<=', now).execute();
}
