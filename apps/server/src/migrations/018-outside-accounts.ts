export default String.raw`
alter table transactions
  -- A row of an outside account whose day has not come, and which the balance therefore leaves out.
  add column is_upcoming boolean not null default false,
  -- How each layout of file wrote this row, oldest first, whatever the user has made of it since. Null for a typed row.
  add column sightings jsonb;
create index transactions_upcoming on transactions (posted_at) where is_upcoming;

create function mark_upcoming() returns trigger language plpgsql as $$
begin
  new.is_upcoming := new.posted_at > bank_today();
  -- What the balance could not hold on its day is refused now.
  if new.is_upcoming and tg_op = 'INSERT' then
    perform (current_balance + new.amount)::numeric(14,2) from accounts where id = new.account_id;
  end if;
  return new;
end $$;
-- No zone is a whole day behind UTC, so older rows are spared the look-up of the bank's.
create trigger mark_new_upcoming before insert on transactions for each row
  when (new.is_manual and new.posted_at >= (bank_now() at time zone 'UTC')::date) execute function mark_upcoming();
create trigger mark_moved_upcoming before update of posted_at on transactions for each row
  when (new.is_manual) execute function mark_upcoming();

-- Per statement, so that a bulk insert updates each account once.
create or replace function follow_ledger() returns trigger language plpgsql as $$
declare entries ledger_entry[] := '{}';
begin
  if tg_op <> 'DELETE' then
    entries := array(
      select (account_id, amount, status, already_counted, 1)::ledger_entry from new_rows where not is_upcoming);
  end if;
  if tg_op <> 'INSERT' then
    entries := entries || array(
      select (account_id, amount, status, already_counted, -1)::ledger_entry from old_rows where not is_upcoming);
  end if;
  perform apply_entries(entries);
  return null;
end $$;

create table imports (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  account_id uuid not null references accounts on delete cascade,
  file_name text not null,
  layout text not null,
  -- What the user answered or the file showed, for the next file of this layout.
  choices jsonb not null,
  -- Of the account that the file named.
  last4 char(4),
  first_day date,
  last_day date,
  added int not null,
  duplicates int not null,
  -- Every row that the file holds, new or not. One value, so that importing a file again writes a single row.
  transaction_ids uuid[] not null,
  created_at timestamptz not null default bank_now()
);
create index on imports (account_id, seq);

-- Every balance that the user typed or a file gave for an outside account.
create table stated_balances (
  id uuid primary key default gen_random_uuid(),
  -- From the transactions' own sequence, which tells a row typed before the balance from one typed after it.
  seq bigint not null default nextval('transactions_seq_seq'),
  account_id uuid not null references accounts on delete cascade,
  import_id uuid unique references imports on delete cascade,
  day date not null,
  amount numeric(20,2) not null,
  in_force boolean not null default false,
  -- Where the user had overridden already_counted when another balance took over, by row. Undo brings these back.
  overrides jsonb not null default '{}'
);
create index on stated_balances (account_id, seq);

create function takes_in(balance stated_balances, entry transactions) returns boolean language sql immutable
  return (entry).posted_at < (balance).day
    or ((entry).posted_at = (balance).day and ((entry).sightings is not null or (entry).seq < (balance).seq));

insert into stated_balances (account_id, day, amount, in_force)
select id, balance_as_of, current_balance - (
    select coalesce(sum(amount), 0) from transactions where account_id = accounts.id and not already_counted), true
from accounts where is_external;

update transactions set is_upcoming = true where is_manual and posted_at > bank_today();
-- A table cannot be altered by a later step while a deferred trigger waits on it.
set constraints judge_alerts immediate;
set constraints judge_alerts deferred;

create function state_first_balance() returns trigger language plpgsql as $$
begin
  insert into stated_balances (account_id, day, amount, in_force)
  values (new.id, new.balance_as_of, new.current_balance, true);
  return null;
end $$;
create trigger state_first_balance after insert on accounts for each row
  when (new.is_external) execute function state_first_balance();

-- The balance in force is the last one typed, or the one with the latest day if a file has given one since.
create function follow_stated_balances() returns trigger language plpgsql as $$
declare account uuid := coalesce(new.account_id, old.account_id); latest stated_balances; balance numeric;
begin
  perform from accounts where id = account for no key update;
  if not found then return null; end if;
  select * into latest from stated_balances
  where account_id = account
    and seq >= (select max(seq) from stated_balances where account_id = account and import_id is null)
  order by day desc, seq desc, in_force desc limit 1;
  if latest.in_force then return null; end if;

  update stated_balances earlier set in_force = false, overrides = (
    select coalesce(jsonb_object_agg(entry.id, already_counted), '{}') from transactions entry
    where entry.account_id = account and already_counted <> takes_in(earlier, entry))
  where account_id = account and in_force;
  update stated_balances set in_force = true where id = latest.id;
  update transactions entry set already_counted = not already_counted
  where account_id = account
    and already_counted <> coalesce((latest.overrides -> id::text)::boolean, takes_in(latest, entry));

  select latest.amount + coalesce(sum(amount), 0) into balance from transactions
  where account_id = account and not already_counted and not is_upcoming;
  update accounts set current_balance = balance, available_balance = balance, balance_as_of = latest.day
  where id = account;
  return null;
end $$;
create trigger follow after insert or delete on stated_balances for each row execute function follow_stated_balances();
`;
