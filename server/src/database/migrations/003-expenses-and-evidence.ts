import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table expenses (
      id uuid primary key,
      insertion_index bigint generated always as identity,
      order_id uuid not null references orders,
      driver_id uuid not null references users,
      type text not null check (type in
        ('fuel', 'toll', 'parking', 'meal', 'repair', 'loading', 'other')),
      amount integer not null check (amount > 0),
      note text,
      spent_at timestamptz not null,
      status text not null check (status in ('pending', 'approved', 'rejected')),
      review_note text,
      reviewed_by uuid references users,
      reviewed_at timestamptz,
      -- No foreign key: the photo is uploaded after its expense.
      receipt_photo_id uuid unique,
      version integer not null check (version > 0)
    );
    create index on expenses (order_id);
    create index on expenses (spent_at, id);
    create index on expenses (status, spent_at, id);
    create index on expenses (driver_id, spent_at, id);

    -- Spares the review queue a scan of the whole expense history for its totals.
    create table expense_totals (
      driver_id uuid not null references users,
      status text not null,
      expense_count integer not null,
      amount bigint not null,
      primary key (driver_id, status)
    );

    create function update_expense_totals() returns trigger language plpgsql as $$
    begin
      if tg_op in ('UPDATE', 'DELETE') then
        update expense_totals set expense_count = expense_count - 1, amount = amount - old.amount
        where driver_id = old.driver_id and status = old.status;
      end if;
      if tg_op in ('INSERT', 'UPDATE') then
        insert into expense_totals as totals values (new.driver_id, new.status, 1, new.amount)
        on conflict (driver_id, status) do update
        set expense_count = totals.expense_count + 1, amount = totals.amount + new.amount;
      end if;
      return null;
    end
    $$;
    create trigger update_expense_totals after insert or update or delete on expenses
      for each row execute function update_expense_totals();

    create table check_ins (
      id uuid primary key,
      stop_id uuid not null unique references stops,
      driver_id uuid not null references users,
      lat double precision not null check (lat between -90 and 90),
      lng double precision not null check (lng between -180 and 180),
      accuracy_m double precision not null check (accuracy_m >= 0),
      distance_m double precision not null check (distance_m >= 0),
      in_range boolean not null,
      is_mocked boolean not null,
      note text,
      device_time timestamptz not null,
      server_time timestamptz not null
    );

    -- The file of a photo or signature. Deleting this row deletes that record too.
    create table media (
      id uuid primary key,
      order_id uuid not null references orders,
      file_name text not null,
      format text not null check (format in ('jpeg', 'png'))
    );
    create index on media (order_id);

    create table photos (
      id uuid primary key references media on delete cascade,
      insertion_index bigint generated always as identity,
      stop_id uuid references stops,
      expense_id uuid unique references expenses,
      category text not null check (category in
        ('cargo', 'seal', 'damage', 'document', 'receipt', 'other')),
      caption text,
      lat double precision check (lat between -90 and 90),
      lng double precision check (lng between -180 and 180),
      taken_at timestamptz not null,
      check (num_nonnulls(stop_id, expense_id) = 1)
    );
    create index on photos (stop_id);

    create table signatures (
      id uuid primary key references media on delete cascade,
      stop_id uuid not null unique references stops,
      recipient_name text not null,
      quantity double precision check (quantity >= 0),
      signed_at timestamptz not null
    );
  `.execute(database);
}
