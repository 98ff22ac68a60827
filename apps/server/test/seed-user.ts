import { randomUUID } from 'node:crypto';
import { findOrCreateUser } from '../src/account/users';
import { createSession } from '../src/auth/sessions';
import type { Database } from '../src/database/connection';
import { createSessionClient } from './test-client';

/** Inserts an account with a session, and returns its client for the server at `url`. */
export async function seedUser(
  database: Database,
  url: string,
  email = `${randomUUID()}@example.com`,
) {
  const { id } = await findOrCreateUser(database, email, new Date());
  const token = await createSession(database, id, new Date());
  return { id, email, token, ...createSessionClient(url, token) };
}

export async function setPremiumUntil(database: Database, userId: string, premiumUntil: Date) {
  await database.updateTable('users').set({ premiumUntil }).where('id', '=', userId).execute();
}
