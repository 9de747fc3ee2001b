export default String.raw`
create table balance_alerts (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  -- Copied from the account by a trigger.
  user_id uuid not null references users,
  account_id uuid not null references accounts on delete cascade,
  threshold numeric(14,2) not null check (threshold <> 'NaN'),
  enabled boolean not null default true,
  -- Whether the last committed balance was at or above the threshold. It is kept up while disabled too.
  armed boolean not null,
  last_fired_at timestamptz
);
create index on balance_alerts (user_id);
create index on balance_alerts (account_id);

create table push_tokens (
  id uuid primary key default gen_random_uuid(),
  session_id uuid not null unique references sessions on delete cascade,
  platform text not null check (platform in ('ios', 'android')),
  token text not null unique
);

-- One row per firing. It outlives its alert and an outside account, so neither is a foreign key.
create table pushes (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  alert_id uuid not null,
  account_id uuid not null,
  title text not null,
  body text not null,
  created_at timestamptz not null default bank_now()
);
create index on pushes (user_id);

-- One row per firing and phone. The token is looked up when sending, since the sign-in may end first.
create table push_deliveries (
  id uuid primary key default gen_random_uuid(),
  push_id uuid not null references pushes on delete cascade,
  session_id uuid not null,
  platform text not null,
  state text not null default 'pending' check (state in ('pending', 'sent', 'recorded', 'dropped', 'failed')),
  attempts int not null default 0,
  due_at timestamptz not null default now(),
  detail text,
  unique (push_id, session_id)
);
create index on push_deliveries (due_at) where state = 'pending';

-- The lock makes a balance change that is under way finish first, or else see this alert.
create function arm_alert() returns trigger language plpgsql as $$
begin
  select user_id, available_balance >= new.threshold into new.user_id, new.armed
    from accounts where id = new.account_id for share;
  if not found then perform refuse(404, 'not_found', 'Account not found'); end if;
  return new;
end $$;
create trigger arm before insert or update of user_id, account_id, threshold on balance_alerts
  for each row execute function arm_alert();

create function fire_alert(alert balance_alerts, account accounts) returns void language plpgsql as $$
declare push uuid;
begin
  update balance_alerts set last_fired_at = bank_now() where id = alert.id;
  -- No amount: the text crosses Apple or Google, and shows on the lock screen.
  insert into pushes (user_id, alert_id, account_id, title, body)
  values (alert.user_id, alert.id, account.id, 'Balance alert',
    format('%s •••• %s %s the amount you set.', account.nickname, account.last4,
      case when account.type in ('credit', 'loan') and alert.threshold <= 0 then 'now owes more than'
        else 'has fallen below' end))
  returning id into push;
  insert into push_deliveries (push_id, session_id, platform)
    select push, s.id, t.platform from sessions s join push_tokens t on t.session_id = s.id
    where s.user_id = alert.user_id and session_is_active(s);
end $$;

create function judge_alerts() returns trigger language plpgsql as $$
declare account accounts; alert balance_alerts;
begin
  -- Not NEW, which may be a step inside the transaction.
  select * into account from accounts where id = new.id;
  for alert in
    update balance_alerts set armed = not armed
    where account_id = account.id and armed <> (account.available_balance >= threshold) returning *
  loop
    if alert.enabled and not alert.armed then perform fire_alert(alert, account); end if;
  end loop;
  return null;
end $$;
create constraint trigger judge_alerts after update on accounts deferrable initially deferred for each row
  when (new.available_balance <> old.available_balance) execute function judge_alerts();

create function queue_delivery(delivery push_deliveries) returns void language plpgsql as $$
begin
  perform graphile_worker.add_job('send_push', json_build_object('deliveryId', delivery.id),
    run_at => delivery.due_at, job_key => 'push ' || delivery.id);
end $$;

create function follow_delivery() returns trigger language plpgsql as $$
begin
  perform queue_delivery(new);
  return null;
end $$;
create trigger follow after insert or update of due_at on push_deliveries for each row
  when (new.state = 'pending') execute function follow_delivery();

create function drop_push_token() returns trigger language plpgsql as $$
begin
  delete from push_tokens where session_id = new.id;
  return null;
end $$;
create trigger drop_push_token after update of revoked_at on sessions for each row
  when (new.revoked_at is not null) execute function drop_push_token();
`;
