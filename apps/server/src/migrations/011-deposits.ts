export default String.raw`
create table deposits (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  account_id uuid not null references accounts,
  amount numeric(14,2) not null check (amount > 0 and amount <> 'NaN'),
  front_path text not null,
  back_path text not null,
  status text not null default 'submitted' check (status in ('submitted', 'under_review', 'accepted', 'rejected')),
  reject_reason text,
  idempotency_key text,
  credit_id uuid unique references transactions,
  submitted_at timestamptz not null default bank_now(),
  submitted_on date not null default bank_today(),
  unique (user_id, idempotency_key),
  check ((status = 'rejected') = (reject_reason is not null))
);
create index on deposits (user_id, seq desc);
create index on deposits (user_id, submitted_on);
create index on deposits (account_id);
create index deposits_waiting on deposits (seq) where status in ('submitted', 'under_review');
create trigger track_files after insert on deposits
  for each row execute function track_files('front_path', 'back_path');

create function admit_deposit() returns trigger language plpgsql as $$
begin
  if not is_bank_cash_account(new.account_id, new.user_id) then
    perform refuse(422, 'deposit_account_invalid', 'Deposit to a checking or savings account at the bank');
  end if;
  if new.status <> 'submitted' or new.credit_id is not null then
    perform refuse(409, 'wrong_status', 'A deposit starts as submitted');
  end if;
  return new;
end $$;
create trigger admit before insert on deposits for each row execute function admit_deposit();

create function advance_deposit() returns trigger language plpgsql as $$
declare changeable text[] := '{status, reject_reason}';
begin
  if tg_op = 'DELETE' then perform refuse(409, 'deposit_fixed', 'A deposit is never deleted'); end if;
  if to_jsonb(new) - changeable <> to_jsonb(old) - changeable then
    perform refuse(409, 'deposit_fixed', 'Only the status of a deposit can change');
  end if;
  if new.status <> old.status and (old.status, new.status) not in
      (('submitted', 'under_review'), ('under_review', 'accepted'), ('under_review', 'rejected')) then
    perform refuse(409, 'wrong_status', format('A deposit cannot go from %s to %s', old.status, new.status));
  end if;
  if new.status = 'rejected' and coalesce(btrim(new.reject_reason), '') = '' then
    perform refuse(422, 'reason_missing', 'A rejected deposit needs a reason');
  end if;
  if new.status = 'accepted' and old.status <> 'accepted' then
    perform lock_money(new.user_id);
    insert into transactions (account_id, amount, description) values (new.account_id, new.amount, 'Check deposit')
    returning id into new.credit_id;
  end if;
  return new;
end $$;
create trigger advance before update or delete on deposits for each row execute function advance_deposit();

create function guard_deposit_row() returns trigger language plpgsql as $$
begin
  if exists (select from deposits where credit_id = old.id) then
    perform refuse(409, 'belongs_to_deposit', 'This transaction belongs to a deposit, and follows its status');
  end if;
  return new;
end $$;
create trigger guard_deposit_row before update on transactions for each row
  when ((new.is_reversed, new.is_transfer) <> (old.is_reversed, old.is_transfer))
  execute function guard_deposit_row();
`;
