export default String.raw`
create table institutions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references users,
  name text not null check (name <> ''),
  name_key text not null generated always as (name_key(name)) stored,
  is_home_bank boolean not null default false,
  check (is_home_bank = (user_id is null)),
  unique (user_id, name_key)
);
create unique index one_home_bank on institutions (is_home_bank) where is_home_bank;
insert into institutions (name, is_home_bank) values ('Marigold Bank', true);

create function home_bank_id() returns uuid language sql stable
  return (select id from institutions where is_home_bank);

create table accounts (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  institution_id uuid not null default home_bank_id() references institutions,
  nickname text not null check (nickname <> ''),
  type text not null check (type in ('checking', 'savings', 'credit', 'loan')),
  last4 char(4) not null check (last4 ~ '^[0-9]{4}$'),
  available_balance numeric(14,2) not null default 0 check (available_balance <> 'NaN'),
  current_balance numeric(14,2) not null default 0 check (current_balance <> 'NaN'),
  currency char(3) not null default 'USD' check (currency = 'USD'),
  is_external boolean not null default false,
  balance_as_of date,
  updated_at timestamptz not null default bank_now(),
  check (is_external = (balance_as_of is not null)),
  check (not is_external or available_balance = current_balance)
) with (fillfactor = 80);
create index on accounts (user_id);
create index on accounts (institution_id) where is_external;

create table transactions (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  account_id uuid not null references accounts on delete cascade,
  -- Copied from the account by a trigger, so that one index serves a user's whole history.
  user_id uuid not null,
  posted_at date not null default bank_today() check (posted_at between '1900-01-01' and '2999-12-31'),
  amount numeric(14,2) not null check (amount <> 0 and amount <> 'NaN'),
  description text not null check (description <> ''),
  status text not null default 'posted' check (status in ('pending', 'posted')),
  note text check (note <> ''),
  note_version int not null default 0,
  is_manual boolean not null default false,
  already_counted boolean not null default false check (is_manual or not already_counted),
  is_transfer boolean not null default false,
  is_reversed boolean not null default false,
  reversal_of uuid references transactions,
  search_text text collate "C" not null
    generated always as (search_fold(description || E'\n' || coalesce(note, ''))) stored,
  check (not is_manual or (status = 'posted' and not is_reversed))
);
create index transactions_by_account on transactions (account_id, posted_at desc, seq desc);
create index transactions_by_user on transactions (user_id, posted_at desc, seq desc);
create unique index on transactions (reversal_of) where reversal_of is not null;

create function guard_account() returns trigger language plpgsql as $$
begin
  if tg_op = 'DELETE' then
    if not old.is_external then perform refuse(409, 'bank_account', 'An account at the bank cannot be deleted'); end if;
    return old;
  end if;
  if tg_op = 'UPDATE' and (new.id, new.user_id, new.is_external) <> (old.id, old.user_id, old.is_external) then
    perform refuse(409, 'account_fixed', 'An account keeps its id, its owner and its side of the bank');
  end if;
  if new.is_external = (new.institution_id = home_bank_id()) then
    perform refuse(422, 'wrong_institution', 'Outside accounts, and only those, belong to another institution');
  end if;
  -- The ledger's own trigger is one level deeper than a direct write.
  if not new.is_external and pg_trigger_depth() = 1 and (new.available_balance, new.current_balance)
      <> (coalesce(old.available_balance, 0), coalesce(old.current_balance, 0)) then
    perform refuse(409, 'balance_from_ledger', 'A balance at the bank follows from its ledger: insert a transaction');
  end if;
  new.updated_at := bank_now();
  return new;
end $$;
create trigger guard before insert or update or delete on accounts for each row execute function guard_account();

create function admit_transaction() returns trigger language plpgsql as $$
begin
  select user_id, is_external into new.user_id, new.is_manual from accounts where id = new.account_id;
  if not found then perform refuse(404, 'not_found', 'Account not found'); end if;
  if new.is_reversed or (new.reversal_of is not null and pg_trigger_depth() = 1) then
    perform refuse(409, 'reversal_by_flag', 'To reverse a transaction, set is_reversed on it');
  end if;
  return new;
end $$;
create trigger admit before insert on transactions for each row execute function admit_transaction();

create function guard_transaction() returns trigger language plpgsql as $$
begin
  if tg_op = 'DELETE' then
    if not old.is_manual then
      perform refuse(409, 'ledger_is_permanent', 'The bank never deletes a transaction: set is_reversed instead');
    end if;
    return old;
  end if;
  if (new.id, new.account_id, new.user_id, new.is_manual, new.reversal_of)
      is distinct from (old.id, old.account_id, old.user_id, old.is_manual, old.reversal_of) then
    perform refuse(409, 'transaction_fixed', 'A transaction keeps its id and its account');
  end if;
  if not old.is_manual and old.status = 'posted' and (new.amount <> old.amount or new.status <> 'posted') then
    perform refuse(409, 'already_posted', 'A posted transaction keeps its amount and status');
  end if;
  if new.is_reversed <> old.is_reversed then
    if old.is_reversed or old.reversal_of is not null then
      perform refuse(409, 'already_reversed', 'A reversal cannot be undone');
    end if;
    new.status := 'posted';
  end if;
  if new.note is distinct from old.note then new.note_version := old.note_version + 1; end if;
  return new;
end $$;
create trigger guard before update or delete on transactions for each row execute function guard_transaction();

create function post_reversal() returns trigger language plpgsql as $$
begin
  insert into transactions (account_id, posted_at, amount, description, is_transfer, reversal_of)
  values (new.account_id, greatest(bank_today(), new.posted_at), -new.amount, 'Reversal: ' || new.description,
    new.is_transfer, new.id);
  return null;
end $$;
create trigger post_reversal after update on transactions for each row
  when (new.is_reversed and not old.is_reversed) execute function post_reversal();

create type ledger_entry as (account_id uuid, amount numeric, status text, already_counted boolean, direction int);

-- A pending debit lowers only the available balance, and a pending credit changes neither.
create function apply_entries(entries ledger_entry[]) returns void language plpgsql as $$
declare change record;
begin
  for change in
    select account_id,
      coalesce(sum(direction * amount) filter (where status = 'posted'), 0) as posted,
      coalesce(sum(direction * amount) filter (where status = 'posted' or amount < 0), 0) as available
    from unnest(entries) where not already_counted group by account_id order by account_id
  loop
    continue when change.posted = 0 and change.available = 0;
    update accounts set current_balance = current_balance + change.posted,
      available_balance = available_balance + change.available where id = change.account_id;
  end loop;
end $$;

-- Per statement, so that a bulk insert updates each account once.
create function follow_ledger() returns trigger language plpgsql as $$
declare entries ledger_entry[] := '{}';
begin
  if tg_op <> 'DELETE' then
    entries := array(select (account_id, amount, status, already_counted, 1)::ledger_entry from new_rows);
  end if;
  if tg_op <> 'INSERT' then
    entries := entries || array(select (account_id, amount, status, already_counted, -1)::ledger_entry from old_rows);
  end if;
  perform apply_entries(entries);
  return null;
end $$;
create trigger follow_inserts after insert on transactions referencing new table as new_rows
  for each statement execute function follow_ledger();
create trigger follow_updates after update on transactions referencing old table as old_rows new table as new_rows
  for each statement execute function follow_ledger();
create trigger follow_deletes after delete on transactions referencing old table as old_rows
  for each statement execute function follow_ledger();
`;
