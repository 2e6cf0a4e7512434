import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists pg_trgm;

    create table order_code_counters (
      year integer primary key,
      last_number integer not null
    );

    create table orders (
      id uuid primary key,
      insertion_index bigint generated always as identity,
      code text not null unique,
      customer_name text not null,
      cargo_note text not null,
      search_text text not null,
      planned_date date not null,
      driver_id uuid references users,
      status text not null check (status in
        ('draft', 'assigned', 'accepted', 'rejected', 'in_progress', 'completed', 'cancelled')),
      reject_reason text,
      created_by uuid not null references users,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      finished_at timestamptz,
      version integer not null check (version > 0)
    -- Every action updates this row. Free space in its page lets the update skip the indexes.
    ) with (fillfactor = 85);
    create index on orders (planned_date, insertion_index);
    create index on orders (status, planned_date, insertion_index);
    create index on orders (driver_id, planned_date, insertion_index);
    create index on orders (driver_id, finished_at, insertion_index);
    create index on orders (search_text text_pattern_ops);
    create index on orders using gin (search_text gin_trgm_ops) with (fastupdate = off);

    create table legs (
      id uuid primary key,
      order_id uuid not null references orders on delete cascade,
      seq integer not null check (seq > 0),
      status text not null check (status in ('pending', 'in_progress', 'completed')),
      started_at timestamptz,
      completed_at timestamptz,
      unique (order_id, seq)
    );

    -- One row per distinct stop name and address, so that address search does not scan stops.
    create table sites (
      id text primary key,
      search_text text not null,
      last_used_at timestamptz not null
    );
    create index on sites (last_used_at);
    create index on sites using gin (search_text gin_trgm_ops) with (fastupdate = off);

    create table stops (
      id uuid primary key,
      insertion_index bigint generated always as identity,
      leg_id uuid not null references legs on delete cascade,
      site_id text not null references sites,
      seq integer not null check (seq > 0),
      type text not null check (type in ('pickup', 'delivery')),
      name text not null,
      address text not null,
      contact_role text,
      lat double precision not null check (lat between -90 and 90),
      lng double precision not null check (lng between -180 and 180),
      radius_m integer not null check (radius_m > 0),
      min_photos integer not null check (min_photos >= 0),
      signature_required boolean not null,
      status text not null check (status in ('pending', 'arrived', 'completed')),
      completed_at timestamptz,
      unique (leg_id, seq)
    );
    create index on stops (site_id, insertion_index);

    -- order_id has no foreign key: the actions of a deleted draft must still count as repeated.
    create table order_actions (
      id uuid primary key,
      order_id uuid not null,
      user_id uuid not null references users,
      kind text not null,
      request_hash text not null,
      device_time timestamptz not null,
      server_time timestamptz not null
    );
  `.execute(database);
}
