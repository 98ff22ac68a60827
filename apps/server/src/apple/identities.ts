import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { VerifiedIdentity } from './apple-id-client';

export interface AppleIdentity {
  subject: string;
  encryptedRefreshToken: string | null;
}

/** Returns the user id for `subject`, if any. Other sign-ins for it wait until `transaction` ends. */
export async function lockIdentity(
  transaction: Database,
  subject: string,
): Promise<string | undefined> {
  // An advisory lock, because a first sign-in has no row to lock.
  await sql`select pg_advisory_xact_lock(hashtextextended(${subject}, 0))`.execute(transaction);
  const row = await transaction
    .selectFrom('appleIdentities')
    .select('userId')
    .where('subject', '=', subject)
    .executeTakeFirst();
  return row?.userId;
}

/** An existing identity keeps its user, and keeps its refresh token unless there is a new one. */
export async function saveIdentity(
  database: Database,
  userId: string,
  { subject, encryptedRefreshToken }: AppleIdentity,
): Promise<void> {
  await database
    .insertInto('appleIdentities')
    .values({ subject, userId, encryptedRefreshToken })
    .onConflict((conflict) =>
      conflict
        .column('subject')
        .doUpdateSet({ encryptedRefreshToken })
        .where('excluded.encryptedRefreshToken', 'is not', null),
    )
    .execute();
}

export function listIdentities(database: Database, userId: string): Promise<AppleIdentity[]> {
  return database
    .selectFrom('appleIdentities')
    .select(['subject', 'encryptedRefreshToken'])
    .where('userId', '=', userId)
    .execute();
}

/** Returns false when the nonce was already used. A nonce is stored until its token expires. */
export async function consumeNonce(
  database: Database,
  { nonceHash, expiresAt }: VerifiedIdentity,
  now: Date,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('usedAppleNonces')
    .values({ nonceHash, expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  await database.deleteFrom('usedAppleNonces').where('expiresAt', '<', now).execute();
  return numInsertedOrUpdatedRows === 1n;
}
