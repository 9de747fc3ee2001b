import series from './025-series';

export default String.raw`${series}
create function send_to_phones(push uuid, owner uuid) returns void language plpgsql as $$
begin
  insert into push_deliveries (push_id, session_id, platform)
    select push, s.id, t.platform from sessions s join push_tokens t on t.session_id = s.id
    where s.user_id = owner and session_is_active(s);
end $$;

-- No amount and no payee: the text crosses Apple or Google, and shows on the lock screen.
create function tell_user(owner uuid, news text) returns void language plpgsql as $$
declare push uuid;
begin
  insert into pushes (user_id, title, body) values (owner, news, 'Open the app to see why.') returning id into push;
  perform send_to_phones(push, owner);
end $$;

create function tell_of_failure(item money_movements) returns void language plpgsql as $$
begin
  perform tell_user(item.user_id, format('A %s did not go through', item.kind));
end $$;

create function report_failed_item() returns trigger language plpgsql as $$
begin
  if tg_table_name = 'deposits' then perform tell_user(new.user_id, 'A check was not accepted');
  else perform tell_of_failure(new);
  end if;
  return null;
end $$;
create trigger report_failure after update of status on money_movements for each row
  when (new.status = 'failed' and old.status <> 'failed') execute function report_failed_item();
create trigger report_failure after update of status on deposits for each row
  when (new.status = 'rejected' and old.status <> 'rejected') execute function report_failed_item();

alter table deposits add rejection_seen boolean not null default false;
-- Home would otherwise open with every check that was ever rejected.
update deposits set rejection_seen = true where status = 'rejected' and submitted_on < bank_today() - 30;

alter table card_orders
  drop constraint card_orders_reason_check,
  add constraint card_orders_reason_check check (reason in ('lost', 'damaged', 'stolen', 'expired'));

alter table balance_alerts add off_for_new_type boolean not null default false;

create function refresh_edited_alert() returns trigger language plpgsql as $$
begin
  if new.account_id <> old.account_id then new.last_fired_at := null; end if;
  new.off_for_new_type := false;
  return new;
end $$;
create trigger refresh before update of account_id, threshold, enabled on balance_alerts for each row
  when (pg_trigger_depth() = 0) execute function refresh_edited_alert();

-- "Below 100" does not say how much is too much to owe, so the user decides whether it still applies.
create function suspend_alerts() returns trigger language plpgsql as $$
begin
  update balance_alerts set enabled = false, off_for_new_type = enabled or off_for_new_type, last_fired_at = null,
    threshold = case when new.type in ('credit', 'loan') then -abs(threshold) else abs(threshold) end
  where account_id = new.id;
  return null;
end $$;
create trigger suspend_alerts after update of type on accounts for each row
  when ((new.type in ('credit', 'loan')) <> (old.type in ('credit', 'loan'))) execute function suspend_alerts();

create index on pushes (alert_id, seq) where alert_id is not null;

create or replace function fire_alert(alert balance_alerts, account accounts) returns void language plpgsql as $$
declare push uuid;
begin
  -- Earlier releases let the same alert be saved twice.
  if exists (select from balance_alerts
      where account_id = account.id and threshold = alert.threshold and enabled and seq < alert.seq) then
    return;
  end if;
  update balance_alerts set last_fired_at = bank_now() where id = alert.id;
  -- No amount: the text crosses Apple or Google, and shows on the lock screen.
  insert into pushes (user_id, alert_id, account_id, title, body)
  values (alert.user_id, alert.id, account.id, 'Balance alert',
    format('%s •••• %s %s the amount you set.', account.nickname, account.last4,
      case when account.type in ('credit', 'loan') and alert.threshold <= 0 then 'now owes more than'
        else 'has fallen below' end))
  returning id into push;
  perform send_to_phones(push, alert.user_id);
end $$;
`;
