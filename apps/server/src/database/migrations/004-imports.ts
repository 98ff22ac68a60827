import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table import_jobs (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      request_id uuid not null,
      kind text not null check (kind in ('social', 'screenshot', 'mapList')),
      input text not null,
      time_zone text not null,
      near jsonb,
      status text not null default 'queued'
        check (status in ('queued', 'reading', 'matching', 'review', 'done', 'failed')),
      candidates jsonb not null default '[]',
      candidate_count integer not null generated always as (jsonb_array_length(candidates)) stored,
      error text,
      error_code text,
      source_url text,
      device_page_url text,
      map_source jsonb,
      summary jsonb,
      attempt_id uuid,
      attempt_count integer not null default 0,
      lease_expires_at timestamptz,
      deadline timestamptz,
      created_at timestamptz not null,
      unique (user_id, request_id)
    );
    create index on import_jobs (created_at);
    create index on import_jobs (lease_expires_at)
      where status in ('queued', 'reading', 'matching');

    create table import_uploads (
      job_id uuid not null references import_jobs on delete cascade,
      position integer not null,
      bytes bytea not null,
      primary key (job_id, position)
    );
    -- Images and archives are compressed already.
    alter table import_uploads alter bytes set storage external;
  `.execute(database);
}
