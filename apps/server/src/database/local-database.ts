import { userInfo } from 'node:os';
import { sql } from 'kysely';
import pg from 'pg';
import { SetupError } from '../command';
import type { Environment } from '../environment';
import { connectDatabase, type Database, type DatabaseConnection } from './connection';
import { migrateDatabase } from './migrate';

const DEFAULT_DATABASE_NAME = 'restaurant_list';
const INVALID_CATALOG_NAME = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Returns DATABASE_URL, which defaults to PostgreSQL on this computer as the current user. */
export function getLocalDatabaseUrl(environment: Environment): string {
  const databaseUrl =
    environment.DATABASE_URL ??
    `postgresql://${encodeURIComponent(userInfo().username)}@localhost:5432`;
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new SetupError(
      'DATABASE_URL must have the form postgresql://USER:PASSWORD@HOST:PORT/DATABASE',
    );
  }
  return replaceDatabaseName(databaseUrl, getDatabaseName(databaseUrl) || DEFAULT_DATABASE_NAME);
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Creates the database if it is missing, connects to it and migrates it. */
export async function openLocalDatabase(databaseUrl: string): Promise<DatabaseConnection> {
  await createDatabaseIfMissing(databaseUrl);
  const connection = await connectDatabase(databaseUrl);
  await migrateDatabase(connection);
  return connection;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (await isExistingDatabase(databaseUrl)) return;

  const name = getDatabaseName(databaseUrl);
  try {
    await runOnMaintenanceDatabase(databaseUrl, (database) =>
      sql`create database ${sql.id(name)} template template0 encoding 'UTF8'`.execute(database),
    );
  } catch (error) {
    if (!hasErrorCode(error, INSUFFICIENT_PRIVILEGE)) throw error;
    const { username } = new URL(databaseUrl);
    throw new SetupError(
      `The role "${username}" may not create the database "${name}".\nAs a superuser, run: ALTER ROLE "${username}" CREATEDB;`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runOnMaintenanceDatabase(databaseUrl, (database) =>
    sql`drop database if exists ${sql.id(name)} with (force)`.execute(database),
  );
}

async function isExistingDatabase(databaseUrl: string): Promise<boolean> {
  try {
    const { database } = await connectDatabase(databaseUrl);
    await database.destroy();
    return true;
  } catch (error) {
    if (error instanceof SetupError && hasErrorCode(error.cause, INVALID_CATALOG_NAME)) {
      return false;
    }
    throw error;
  }
}

async function runOnMaintenanceDatabase(
  databaseUrl: string,
  runStatement: (database: Database) => Promise<unknown>,
): Promise<void> {
  const { database } = await connectDatabase(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await runStatement(database);
  } finally {
    await database.destroy();
  }
}

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof pg.DatabaseError && error.code === code;
}
