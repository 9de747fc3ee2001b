/** The first half of migration 025: memos, series, and the last checks before an item starts. */
export default String.raw`
-- What the next occurrence is made from. It changes only under the lock of its scheduled occurrence.
create table movement_series (
  id uuid primary key default gen_random_uuid(),
  every text not null check (every in ('week', 'twoWeeks', 'month')),
  -- Every date is counted from this one, so a short month moves no later date.
  anchor_day date not null,
  anchor_occurrence int not null default 1,
  count int check (count > 0),
  until date,
  amount numeric(14,2) not null check (amount > 0 and amount <> 'NaN'),
  memo text check (memo <> ''),
  is_stopped boolean not null default false
);

alter table money_movements
  add memo text check (memo <> ''),
  add series_id uuid references movement_series,
  add occurrence int check (occurrence > 0),
  add check ((series_id is null) = (occurrence is null));
create unique index each_occurrence_once on money_movements (series_id, occurrence) where series_id is not null;
create unique index one_scheduled_occurrence on money_movements (series_id)
  where series_id is not null and status = 'scheduled';

-- Null past the end of the series. The twin of repeatDays in the contract.
create function occurrence_day(series movement_series, occurrence int) returns date language sql immutable
  return (select day from cast((series).anchor_day + (occurrence - (series).anchor_occurrence)
      * case (series).every when 'week' then interval '7 days' when 'twoWeeks' then '14 days' else '1 month' end as date) day
    where not (series).is_stopped and (occurrence > (series).count or day > (series).until) is not true);

-- Money that has left for an account and is not in its balance yet.
create function on_its_way_to(account uuid) returns numeric(14,2) language sql stable
  return (select coalesce(sum(amount), 0.00) from (
    select amount from money_movements where to_account_id = account and status = 'processing'
    union all select amount from transactions where account_id = account and status = 'pending' and amount > 0) sent);

create function names_closed_account(item money_movements, day date) returns boolean language plpgsql stable as $$
begin
  return is_closed(item.from_account_id, day) or is_closed(item.to_account_id, day);
end $$;

-- Null if only the funds remain to be checked. The limits were checked when the user confirmed a single item,
-- but an occurrence was made by the bank, and gives way to single items.
create function reason_not_to_start(item money_movements) returns text language plpgsql as $$
declare limits money_limits;
begin
  perform lock_money(item.user_id);
  if names_closed_account(item, bank_today()) then return 'The account is closed'; end if;
  if not is_bank_cash_account(item.from_account_id, item.user_id) then return 'The account can no longer send money'; end if;
  if item.amount > (select -available_balance - on_its_way_to(id) from accounts
      where id = item.to_account_id and type = 'loan') then
    return 'It was more than was left to pay on the loan';
  end if;
  if item.series_id is null then return null; end if;
  select * into limits from money_limits;
  if item.amount > (case item.kind when 'payment' then limits.payment else limits.transfer end) then
    return format('It was over the bank''s limit per %s', item.kind);
  end if;
  if item.kind = 'payment' and item.amount + (select coalesce(sum(amount), 0) from money_movements
      where user_id = item.user_id and scheduled_for = item.scheduled_for and kind = 'payment'
        and (status in ('processing', 'completed') or (status = 'scheduled' and series_id is null)))
      > limits.daily_payment then
    return 'It was over the daily payment limit';
  end if;
  return null;
end $$;

-- Runs in the transaction that ends an occurrence's wait, so a series neither loses its next one nor gets two.
create function schedule_next_occurrence() returns trigger language plpgsql as $$
declare
  series movement_series := (select s from movement_series s where id = new.series_id);
  nth int := new.occurrence;
  today date := bank_today();
  day date;
  reason text;
begin
  loop
    nth := nth + 1;
    day := occurrence_day(series, nth);
    exit when day is null;
    reason := null;
    if names_closed_account(new, greatest(day, today)) then
      update movement_series set is_stopped = true where id = series.id returning * into series;
      exit when names_closed_account(new, greatest(new.scheduled_for, today));
      reason := 'The account is closed by then, so this no longer repeats';
    elsif day < today or (day = today and new.status = 'processing') then
      reason := 'The bank was running late, and did not send several at once. Send it yourself if it is still due';
    end if;
    insert into money_movements (user_id, kind, from_account_id, to_account_id, payee_id, payee, amount, memo,
      scheduled_for, series_id, occurrence, status, failure_reason)
    values (new.user_id, new.kind, new.from_account_id, new.to_account_id,
      -- Whoever is deleting the payee is waiting for this transaction.
      (select id from payees where id = new.payee_id for key share skip locked), new.payee, series.amount, series.memo,
      day, series.id, nth, case when reason is null then 'scheduled' else 'failed' end, reason);
    exit when reason is null;
    if nth = new.occurrence + 1 and new.status <> 'failed' then perform tell_of_failure(new); end if;
  end loop;
  return null;
end $$;
create trigger schedule_next after update of status on money_movements for each row
  when (new.series_id is not null and old.status = 'scheduled' and new.status <> 'scheduled')
  execute function schedule_next_occurrence();
create trigger schedule_second after insert on money_movements for each row
  when (new.occurrence = 1 and new.status = 'processing') execute function schedule_next_occurrence();

-- A later occurrence takes the accounts and the payee's details that the user confirmed for the first.
create or replace trigger admit before insert on money_movements for each row
  when (new.series_id is null or pg_trigger_depth() = 0) execute function admit_movement();
create or replace trigger account_is_open before insert or update of scheduled_for on money_movements for each row
  when (new.series_id is null or pg_trigger_depth() = 0)
  execute function refuse_closed_account('from_account_id', 'to_account_id');

create or replace function hold_funds(item money_movements) returns uuid language plpgsql as $$
declare hold uuid;
begin
  perform lock_money(item.user_id);
  insert into transactions (account_id, amount, description, note, status, is_transfer)
  select id, -item.amount,
    coalesce('Payment to ' || (item.payee ->> 'name'),
      'Transfer to ' || (select nickname from accounts where id = item.to_account_id)),
    item.memo, 'pending', item.kind = 'transfer'
  from accounts where id = item.from_account_id and (available_balance >= item.amount or feed_as_of() is not null)
  returning id into hold;
  return hold;
end $$;
`;
