export default String.raw`
-- Ends the statement with a message for the caller. The API answers with this status and code.
create function refuse(status int, code text, message text) returns void language plpgsql as $$
begin
  raise exception using errcode = 'BK' || status, message = message, hint = code;
end $$;

create table app_config (
  only_row boolean primary key default true check (only_row),
  time_zone text not null default 'America/New_York'
    check ((timestamptz '2000-01-01Z' at time zone time_zone) is not null)
);
insert into app_config default values;

-- Every rule asks these two for the time, so a test moves the clock by replacing bank_now().
create function bank_now() returns timestamptz language sql stable as 'select now()';
create function bank_today() returns date language sql stable
  return (bank_now() at time zone (select time_zone from app_config))::date;

-- The twins of nameKey and foldForSearch in the contract. ICU makes them independent of the database's locale.
create function name_key(name text) returns text language sql immutable parallel safe
  return normalize(lower(upper(lower(
    normalize(btrim(regexp_replace(name, '\s+', ' ', 'g')), NFKC) collate "und-x-icu"))), NFKC);

create function search_fold(content text) returns text language sql immutable parallel safe
  return case when octet_length(content) = length(content) then lower(content collate "C")
    else normalize(replace(translate(
      lower(regexp_replace(normalize(content, NFD), '[\u0300-\u036f]', '', 'g') collate "und-x-icu"),
      '‘’“”ςłøđı', '''''""σlodi'), 'ß', 'ss'), NFC) collate "C" end;

-- Unlogged: counting a request must not wait for the disk, and losing a minute's counts is harmless.
create unlogged table rate_counters (
  bucket text primary key,
  minute timestamptz not null,
  count int not null
) with (fillfactor = 50);

create function count_request(counted text) returns int language plpgsql as $$
declare requests int;
begin
  insert into rate_counters as c values (counted, date_trunc('minute', bank_now()), 1)
  on conflict (bucket) do update
    set minute = excluded.minute, count = case when c.minute = excluded.minute then c.count + 1 else 1 end
  returning c.count into requests;
  return requests;
end $$;

create table loose_files (
  path text primary key,
  delete_after timestamptz not null
);
create index on loose_files (delete_after);

-- For any table whose columns, named as the trigger's arguments, hold file paths.
create function track_files() returns trigger language plpgsql as $$
declare column_name text;
begin
  foreach column_name in array tg_argv loop
    if tg_op = 'INSERT' then
      delete from loose_files where path = to_jsonb(new) ->> column_name;
      if not found then
        perform refuse(503, 'storage_unavailable', 'The file was not stored in time. Try again');
      end if;
    else
      insert into loose_files values (to_jsonb(old) ->> column_name, now()) on conflict do nothing;
    end if;
  end loop;
  -- One sweep per transaction is enough, however many rows went.
  if tg_op = 'DELETE' and current_setting('bank.sweep_queued', true) is distinct from 'yes' then
    perform set_config('bank.sweep_queued', 'yes', true), graphile_worker.add_job('sweep_files');
  end if;
  return null;
end $$;
`;
