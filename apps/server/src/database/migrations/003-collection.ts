import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table places (
      owner_id uuid not null references users on delete cascade,
      provider_place_id text not null,
      name text not null,
      lat double precision not null,
      lng double precision not null,
      cuisine text not null,
      address text not null,
      type text not null,
      neighbourhood text not null,
      website text not null,
      phone text not null,
      note text not null,
      conflicting_notes jsonb not null,
      tips jsonb not null,
      is_closed boolean not null,
      source text not null,
      created_at timestamptz not null,
      version bigint not null,
      -- A place with long tips counts as several rows of a sync page.
      page_weight integer not null generated always as (1 + octet_length(tips::text) / 1000) stored,
      primary key (owner_id, provider_place_id)
    );
    create index on places (owner_id, version);

    create table visits (
      user_id uuid not null,
      id uuid not null,
      provider_place_id text not null,
      date date not null,
      rating smallint not null check (rating between 1 and 5),
      comment text not null,
      version bigint not null,
      primary key (user_id, id),
      foreign key (user_id, provider_place_id) references places on delete cascade
    );
    create index on visits (user_id, provider_place_id);
    create index on visits (user_id, version);

    create table lists (
      id uuid primary key,
      owner_id uuid not null references users on delete cascade,
      name text not null,
      emoji text not null,
      is_collaborative boolean not null,
      share_token text unique,
      invite_token text unique,
      follower_count integer not null default 0,
      owner_last_seen_at timestamptz,
      version bigint not null default 0,
      created_at timestamptz not null,
      updated_at timestamptz not null
    );
    create index on lists (owner_id);

    create table list_entries (
      list_id uuid not null references lists on delete cascade,
      provider_place_id text not null,
      name text not null,
      lat double precision not null,
      lng double precision not null,
      cuisine text not null,
      added_by uuid references users on delete set null,
      added_at timestamptz not null,
      batch_id uuid not null,
      version bigint not null,
      primary key (list_id, provider_place_id)
    );
    create index on list_entries (list_id, version);
    create index on list_entries (list_id, added_at, batch_id);
    create index on list_entries (added_by, provider_place_id);

    create table list_members (
      list_id uuid not null references lists on delete cascade,
      user_id uuid not null references users on delete cascade,
      since timestamptz not null,
      last_seen_at timestamptz not null,
      primary key (list_id, user_id)
    );
    create index on list_members (user_id);

    create table follows (
      list_id uuid not null references lists on delete cascade,
      user_id uuid not null references users on delete cascade,
      since timestamptz not null,
      last_seen_at timestamptz not null,
      primary key (list_id, user_id)
    );
    create index on follows (user_id);

    create table user_tombstones (
      user_id uuid not null references users on delete cascade,
      kind text not null,
      key text not null,
      version bigint not null,
      primary key (user_id, kind, key)
    );
    create index on user_tombstones (user_id, version);

    create table entry_tombstones (
      list_id uuid not null references lists on delete cascade,
      provider_place_id text not null,
      version bigint not null,
      primary key (list_id, provider_place_id)
    );
    create index on entry_tombstones (list_id, version);

    create table mutation_receipts (
      user_id uuid not null references users on delete cascade,
      mutation_id uuid not null,
      refusal jsonb,
      primary key (user_id, mutation_id)
    );

    -- One row. After a restore, "update sync_epoch set epoch = default" invalidates every cursor.
    create table sync_epoch (epoch text primary key default left(gen_random_uuid()::text, 8));
    insert into sync_epoch default values;
  `.execute(database);
}
