/** Logs each statement's rows once, whichever account or transaction they came from or went to. */
const logRowsOf = (table: string, events: [event: string, side: 'old' | 'new'][]) =>
  events
    .map(
      ([event, side]) => `create trigger log_${event}_${side} after ${event} on ${table}
        referencing ${side} table as changed for each statement execute function log_changed_rows();`,
    )
    .join('\n');

const ROW_EVENTS: Parameters<typeof logRowsOf>[1] = [
  ['insert', 'new'],
  ['update', 'new'],
  ['delete', 'old'],
];

export default String.raw`
-- Writers only append, and there is no key to check, so the log makes no writer wait for another.
create table changes (
  user_id uuid not null,
  xid xid8 not null default pg_current_xact_id(),
  logged_at timestamptz not null default clock_timestamp(),
  topic text not null,
  account_id uuid,
  transaction_ids uuid[]
);
comment on column changes.transaction_ids is 'Null beside an account: too many of its rows to list';
create index on changes (user_id, xid) include (logged_at);

create function log_change() returns trigger language plpgsql as $$
begin
  if tg_nargs = 1 then
    insert into changes (user_id, topic) values (coalesce(new.user_id, old.user_id), tg_argv[0]);
  else
    execute format('insert into changes (user_id, topic) select distinct *, $2 from (%s) owners', tg_argv[1])
      using coalesce(new, old), tg_argv[0];
  end if;
  return null;
end $$;
comment on function log_change is 'Arguments: the topic and, for a table without user_id, a query for the owners of row $1';

create function log_changed_rows() returns trigger language plpgsql as $$
declare most_listed constant int := 100;
begin
  if tg_table_name = 'transactions' then
    insert into changes (user_id, topic, account_id, transaction_ids)
    select user_id, 'transactions', account_id, case when count(*) <= most_listed then array_agg(id) end
    from changed group by user_id, account_id;
    if tg_op <> 'UPDATE' then insert into changes (user_id, topic) select distinct user_id, 'amounts' from changed; end if;
  else
    insert into changes (user_id, topic, account_id, transaction_ids)
    select * from (
      select (select user_id from accounts where id = account_id),
        case tg_table_name when 'transaction_tags' then 'tags' else 'transactions' end,
        account_id, case when count(*) <= most_listed then array_agg(transaction_id) end
      from changed group by account_id) entries
    where user_id is not null;
  end if;
  return null;
end $$;

${logRowsOf('transactions', ROW_EVENTS)}
${logRowsOf('transaction_tags', [...ROW_EVENTS, ['update', 'old']])}
${logRowsOf('attachments', [...ROW_EVENTS, ['update', 'old']])}

create trigger log_change after insert or update or delete on accounts for each row execute function log_change('accounts');
create trigger log_change after insert or update or delete on balance_alerts for each row execute function log_change('alerts');
create trigger log_change after insert or update or delete on cards for each row execute function log_change('cards');
create trigger log_change after insert or update on deposits for each row execute function log_change('deposits');
create trigger log_change after insert or update on money_movements for each row execute function log_change('movements');
create trigger log_change after insert or update or delete on payees for each row execute function log_change('payees');
create trigger log_change after insert or update or delete on receipts for each row execute function log_change('receipts');
create trigger log_change after insert or update of revoked_at on sessions for each row execute function log_change('sessions');
create trigger log_change after insert or update or delete on tag_rules for each row execute function log_change('tag-rules');
create trigger log_change after insert or update or delete on tags for each row execute function log_change('tags');
create trigger log_change after update on transactions for each row
  when ((new.amount, new.posted_at, new.is_transfer) <> (old.amount, old.posted_at, old.is_transfer))
  execute function log_change('amounts');
create trigger log_change after insert or update on transfer_pairs for each row
  execute function log_change('amounts', 'select user_id from transactions where id = $1.from_id');
create trigger log_change after update of name on institutions for each row
  execute function log_change('accounts', 'select user_id from accounts where institution_id = $1.id');
create trigger log_change after update of state on push_deliveries for each row
  execute function log_change('alerts', 'select user_id from pushes where id = $1.push_id and alert_id is not null');
create trigger log_change after insert or delete on sign_in_notices for each row
  execute function log_change('sessions', 'select user_id from sessions where id = $1.session_id');
create trigger log_change after insert or update or delete on statements for each row
  execute function log_change('statements', 'select user_id from accounts where id = $1.account_id');
create trigger log_change after update on users for each row execute function log_change('profile', 'select $1.id');
`;
