import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Subscription } from './subscription';

/** Locks and returns the stored subscription with `initial`'s id, inserting `initial` if new. */
export function lockSubscription(
  transaction: Database,
  initial: Subscription,
): Promise<Subscription> {
  const { originalTransactionId } = initial;
  return transaction
    .insertInto('subscriptions')
    .values(initial)
    .onConflict((conflict) =>
      conflict.column('originalTransactionId').doUpdateSet({ originalTransactionId }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function saveSubscription(
  database: Database,
  subscription: Subscription,
): Promise<void> {
  await database
    .updateTable('subscriptions')
    .set(subscription)
    .where('originalTransactionId', '=', subscription.originalTransactionId)
    .execute();
}

export async function isExistingUser(database: Database, userId: string): Promise<boolean> {
  const row = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  return row !== undefined;
}

/** Recomputes `premiumUntil` from the user's subscriptions, without shortening an operator's grant. */
export async function updatePremiumUntil(database: Database, userId: string): Promise<void> {
  await sql`
    update users
    set subscribed_until = entitlement.expires_at,
        premium_until = greatest(entitlement.expires_at, nullif(premium_until, subscribed_until))
    from (
      select max(greatest(expires_at, grace_period_expires_at)) as expires_at
      from subscriptions
      where user_id = ${userId} and not is_revoked
    ) as entitlement
    where id = ${userId}
  `.execute(database);
}
