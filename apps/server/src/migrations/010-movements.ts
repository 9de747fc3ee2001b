export default String.raw`
create table payees (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  kind text not null check (kind in ('company', 'person')),
  name text not null check (name <> ''),
  account_ref text check (account_ref <> ''),
  phone text check (phone <> ''),
  email text check (email <> ''),
  check (case kind when 'company' then account_ref else coalesce(phone, email) end is not null)
);
create index on payees (user_id);

create table money_movements (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  kind text not null check (kind in ('transfer', 'payment')),
  from_account_id uuid not null references accounts,
  to_account_id uuid references accounts check (to_account_id <> from_account_id),
  payee_id uuid references payees on delete set null,
  -- The payee as it was at Confirm. The bank pays from this copy.
  payee jsonb,
  amount numeric(14,2) not null check (amount > 0 and amount <> 'NaN'),
  scheduled_for date not null default bank_today() check (scheduled_for between '1900-01-01' and '2999-12-31'),
  status text not null default 'scheduled'
    check (status in ('scheduled', 'processing', 'completed', 'failed', 'cancelled')),
  failure_reason text check (failure_reason <> ''),
  failure_seen boolean not null default false,
  confirmation_code text not null unique
    default upper(substr(gen_random_uuid()::text, 5, 9) || '-' || right(gen_random_uuid()::text, 4)),
  idempotency_key text,
  debit_id uuid unique references transactions,
  credit_id uuid unique references transactions,
  created_at timestamptz not null default bank_now(),
  unique (user_id, idempotency_key),
  check ((kind = 'transfer') = (to_account_id is not null)),
  check ((kind = 'payment') = (payee is not null)),
  check ((status = 'failed') = (failure_reason is not null))
);
create index on money_movements (user_id, seq desc);
create index on money_movements (user_id, scheduled_for);
create index on money_movements (from_account_id);
create index on money_movements (to_account_id);
create index on money_movements (payee_id);
create index movements_waiting on money_movements (scheduled_for) where status in ('scheduled', 'processing');

-- Puts one user's money operations in line. The order is the ledger's own, so no two of them can deadlock.
create function lock_money(owner uuid) returns void language plpgsql as $$
begin
  perform from accounts where user_id = owner and not is_external order by id for no key update;
end $$;

create function is_bank_cash_account(account uuid, owner uuid) returns boolean language sql stable
  return exists (select from accounts
    where id = account and user_id = owner and not is_external and type in ('checking', 'savings'));

-- Takes the hold and returns its id, or null when funds are short.
create function hold_funds(item money_movements) returns uuid language plpgsql as $$
declare hold uuid;
begin
  perform lock_money(item.user_id);
  insert into transactions (account_id, amount, description, status, is_transfer)
  select id, -item.amount,
    coalesce('Payment to ' || (item.payee ->> 'name'),
      'Transfer to ' || (select nickname from accounts where id = item.to_account_id)),
    'pending', item.kind = 'transfer'
  from accounts where id = item.from_account_id and available_balance >= item.amount
  returning id into hold;
  return hold;
end $$;

create function admit_movement() returns trigger language plpgsql as $$
begin
  if not is_bank_cash_account(new.from_account_id, new.user_id) then
    perform refuse(422, 'source_invalid', 'Send from a checking or savings account at the bank');
  end if;
  if new.kind = 'transfer' then
    perform from accounts where id = new.to_account_id and user_id = new.user_id and not is_external;
    if not found then
      perform refuse(422, 'destination_invalid', 'Transfers go only to your accounts at the bank');
    end if;
  else
    select jsonb_build_object('kind', kind, 'name', name, 'accountRef', account_ref, 'phone', phone, 'email', email)
      into new.payee from payees where id = new.payee_id and user_id = new.user_id;
    if not found then perform refuse(404, 'not_found', 'Payee not found'); end if;
  end if;
  if new.status not in ('scheduled', 'processing') or coalesce(new.debit_id, new.credit_id) is not null then
    perform refuse(409, 'wrong_status', 'A movement starts as scheduled or processing, by its date');
  end if;
  new.status := case when new.scheduled_for > bank_today() then 'scheduled' else 'processing' end;
  if new.status = 'processing' then
    new.debit_id := hold_funds(new);
    if new.debit_id is null then perform refuse(422, 'insufficient_funds', 'Exceeds available balance'); end if;
  end if;
  return new;
end $$;
create trigger admit before insert on money_movements for each row execute function admit_movement();

create function advance_movement() returns trigger language plpgsql as $$
declare changeable text[] := '{status, failure_reason, failure_seen, payee_id}';
begin
  if tg_op = 'DELETE' then perform refuse(409, 'movement_fixed', 'A movement is never deleted'); end if;
  if to_jsonb(new) - changeable <> to_jsonb(old) - changeable
      or (new.payee_id is not null and new.payee_id is distinct from old.payee_id) then
    perform refuse(409, 'movement_fixed', 'Only the status of a movement can change');
  end if;
  if new.status = old.status then return new; end if;

  case old.status || ' to ' || new.status
    when 'scheduled to cancelled', 'scheduled to failed' then null;
    when 'scheduled to processing' then
      if new.scheduled_for > bank_today() then
        perform refuse(409, 'not_due', 'This movement is not due until ' || new.scheduled_for);
      end if;
      new.debit_id := hold_funds(new);
      if new.debit_id is null then
        new.status := 'failed';
        new.failure_reason := 'The available balance was too low on the scheduled date';
      end if;
    when 'processing to completed' then
      perform lock_money(new.user_id);
      update transactions set status = 'posted' where id = new.debit_id;
      if new.kind = 'transfer' then
        insert into transactions (account_id, amount, description, is_transfer)
        select new.to_account_id, new.amount, 'Transfer from ' || nickname, true
        from accounts where id = new.from_account_id
        returning id into new.credit_id;
      end if;
    when 'processing to failed' then
      perform lock_money(new.user_id);
      update transactions set is_reversed = true where id = new.debit_id;
    else
      perform refuse(409, 'wrong_status', format('A movement cannot go from %s to %s', old.status, new.status));
  end case;
  if new.status = 'failed' then
    new.failure_reason := coalesce(new.failure_reason, 'The bank could not complete it');
  end if;
  return new;
end $$;
create trigger advance before update or delete on money_movements for each row execute function advance_movement();

create function guard_movement_row() returns trigger language plpgsql as $$
begin
  if exists (select from money_movements where debit_id = old.id or credit_id = old.id) then
    perform refuse(409, 'belongs_to_movement', 'This transaction belongs to a movement: change the movement''s status');
  end if;
  return new;
end $$;
-- At depth 0 the change comes from a caller, not from the movement's own trigger.
create trigger guard_movement_row before update on transactions for each row
  when (pg_trigger_depth() = 0 and (new.status, new.amount, new.is_reversed, new.is_transfer)
    <> (old.status, old.amount, old.is_reversed, old.is_transfer))
  execute function guard_movement_row();
`;
