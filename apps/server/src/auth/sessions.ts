import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@restaurant-list/core/time';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../database/connection';

export const SESSION_LIFETIME_MS = 365 * DAY_MS;
const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

export interface Session {
  id: string;
  userId: string;
}

/** Returns the new session's token. The database keeps only its hash. */
export async function createSession(
  database: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, createdAt: now, lastUsedAt: now })
    .execute();
  return token;
}

/** Returns the unexpired session for `token`, and restarts its idle timeout. */
export async function resumeSession(
  database: Database,
  token: string,
  now: Date,
): Promise<Session | undefined> {
  const row = await selectActiveSessions(database, now)
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  if (!row) return undefined;

  // At most one write a day, so that most requests only read.
  if (now.getTime() - row.lastUsedAt.getTime() > DAY_MS) {
    await database
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('id', '=', row.id)
      .execute();
  }
  return { id: row.id, userId: row.userId };
}

export async function isSessionActive(
  database: Database,
  sessionId: string,
  now: Date,
): Promise<boolean> {
  const row = await selectActiveSessions(database, now)
    .where('id', '=', sessionId)
    .executeTakeFirst();
  return row !== undefined;
}

export async function deleteSession(database: Database, session: Session): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', session.id).execute();
}

export async function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('sessions').where(isExpired(now)).execute();
}

function selectActiveSessions(database: Database, now: Date) {
  return database
    .selectFrom('sessions')
    .select(['id', 'userId', 'lastUsedAt'])
    .where((eb) => eb.not(isExpired(now)));
}

function isExpired(now: Date): Expression<SqlBool> {
  const creationCutoff = new Date(now.getTime() - SESSION_LIFETIME_MS);
  const idleCutoff = new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS);
  return sql`(created_at <= ${creationCutoff} or last_used_at <= ${idleCutoff})`;
}

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
