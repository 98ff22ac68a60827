import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users add column subscribed_until timestamptz;

    -- A row outlives its account, with only Apple's ids and dates, so that a new account can
    -- restore a paid subscription but cannot replay a refunded one.
    create table subscriptions (
      original_transaction_id text primary key,
      user_id uuid references users on delete set null,
      purchased_at timestamptz not null,
      expires_at timestamptz not null,
      is_revoked boolean not null,
      transaction_signed_at timestamptz not null,
      grace_period_expires_at timestamptz,
      renewal_info_signed_at timestamptz
    );
    create index on subscriptions (user_id);

    create table apple_identities (
      subject text primary key,
      user_id uuid not null references users on delete cascade,
      encrypted_refresh_token text
    );
    create index on apple_identities (user_id);

    create table used_apple_nonces (
      nonce_hash text primary key,
      expires_at timestamptz not null
    );
    create index on used_apple_nonces (expires_at);
  `.execute(database);
}
