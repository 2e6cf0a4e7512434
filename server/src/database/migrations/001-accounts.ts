import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      username text not null unique,
      full_name text not null,
      role text not null check (role in ('driver', 'dispatcher')),
      email text,
      vehicle_plate text,
      active boolean not null default true,
      password_hash text not null,
      is_password_temporary boolean not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      refresh_token_hash text not null unique,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table reset_codes (
      user_id uuid primary key references users,
      code_hash text not null,
      expires_at timestamptz not null
    );

    -- username has no foreign key: unknown usernames are limited like real ones.
    create table attempt_counters (
      kind text not null,
      username text not null,
      attempt_count integer not null,
      expires_at timestamptz not null,
      primary key (kind, username)
    );
    create index on attempt_counters (expires_at);
  `.execute(database);
}
