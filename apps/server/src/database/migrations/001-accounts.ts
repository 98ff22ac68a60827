import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text unique,
      display_name text not null default '',
      premium_until timestamptz,
      import_month text not null,
      imports_used integer not null default 0,
      version bigint not null default 0,
      created_at timestamptz not null
    );

    create table auth_challenges (
      email text primary key,
      code_hash bytea not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );
    create index on auth_challenges (expires_at);

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      token_hash bytea not null unique,
      user_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      last_used_at timestamptz not null
    );
    create index on sessions (user_id);
    create index on sessions (created_at);
    create index on sessions (last_used_at);

    -- The columns are rate-limiter-flexible's. Request counters skip the write-ahead log because
    -- losing them is harmless; guess counters must survive a crash.
    create table guess_counters (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
    create unlogged table request_counters (like guess_counters including all);
  `.execute(database);
}
