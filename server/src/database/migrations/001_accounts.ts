import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      auth_subject text not null unique,
      email text not null unique,
      display_name text not null,
      role text not null default 'member' check (role in ('member', 'staff')),
      language text not null default 'en',
      email_verified boolean not null default false,
      password_hash text,
      created_at timestamptz not null default now()
    );
    create index on users (id) where role = 'staff';

    create table social_identities (
      provider text not null,
      subject text not null,
      user_id uuid not null references users on delete cascade,
      primary key (provider, subject)
    );
    create index on social_identities (user_id);

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table email_codes (
      user_id uuid not null references users on delete cascade,
      purpose text not null,
      code_hash text,
      expires_at timestamptz not null,
      primary key (user_id, purpose)
    );

    create table attempt_counters (
      key_hash text primary key,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table idempotency_keys (
      user_id uuid not null references users on delete cascade,
      scope text not null,
      key text not null,
      fingerprint text not null,
      result json not null,
      expires_at timestamptz not null default now() + interval '30 days',
      primary key (user_id, scope, key)
    );
    create index on idempotency_keys (expires_at);
  `.execute(database);
}
