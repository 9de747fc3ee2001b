export default String.raw`
create table statements (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts,
  period_month date not null check (extract(day from period_month) = 1),
  opening_balance numeric(14,2) not null,
  closing_balance numeric(14,2) not null,
  file_path text not null,
  unique (account_id, period_month)
);
create trigger track_files after insert or delete on statements
  for each row execute function track_files('file_path');

-- The one statement month that each posted row counts in. It never changes, so each statement
-- opens with the closing balance of the one before, whatever is backdated afterwards.
create table statement_entries (
  transaction_id uuid primary key references transactions,
  account_id uuid not null,
  period_month date not null,
  amount numeric(14,2) not null
);
create index on statement_entries (account_id, period_month) include (amount);

-- Gives a month to every posted row up to the end of the one closing. A row dated in a month that
-- is closed already counts in this one. Closing an earlier month than the latest has nothing left to do.
create function close_statement_month(account uuid, closing date) returns void language plpgsql as $$
declare latest date := (select max(period_month) from statements where account_id = account);
begin
  if latest >= closing then return; end if;
  insert into statement_entries
  select t.id, account, case when own_month <= latest then closing else own_month end, t.amount
  from transactions t, lateral (select date_trunc('month', t.posted_at::timestamp)::date as own_month) m
  where t.account_id = account and t.status = 'posted' and t.posted_at < (closing + interval '1 month')::date
    and not exists (select from statement_entries where transaction_id = t.id);
end $$;
`;
