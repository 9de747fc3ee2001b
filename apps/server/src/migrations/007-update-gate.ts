export default String.raw`
-- The twins of isVersion and versionKey in the contract.
create domain semver as text constraint must_be_like_3_37_0 check (
  length(value) <= 64 and value collate "C" ~ (
    '^(0|[1-9][0-9]{0,8})(\.(0|[1-9][0-9]{0,8})){2}'
    '(-(0|[1-9][0-9]{0,8}|[0-9]*[A-Za-z-][0-9A-Za-z-]*)(\.(0|[1-9][0-9]{0,8}|[0-9]*[A-Za-z-][0-9A-Za-z-]*))*)?'
    '(\+[0-9A-Za-z-]+(\.[0-9A-Za-z-]+)*)?$'));

create function version_key(version text) returns bytea language sql stable strict
  return convert_to(
    (select string_agg(lpad(part, 9, '0'), '' order by place)
      from unnest(string_to_array(substring(version from '^[^-+]*'), '.')) with ordinality as p(part, place))
    || coalesce(
      (select string_agg(case when part ~ '^[0-9]+$' then '#' || lpad(part, 9, '0') else '$' || part end, ' ' order by place)
        from unnest(string_to_array(substring(version from '^[^-+]*-([^+]*)'), '.')) with ordinality as p(part, place)),
      '~'),
    'UTF8');

create function highest_version(variadic versions text[]) returns text language sql stable
  return (select version from unnest(versions) as version order by version_key(version) desc nulls last limit 1);

create domain https_url as text constraint must_start_with_https check (value ~ '^https://[^/\s]\S*$');

alter table app_config
  add min_version semver not null default '0.0.0',
  add scheduled_min_version semver,
  add scheduled_from timestamptz check (scheduled_from between '2000-01-01Z' and '2999-01-01Z'),
  add latest_version semver,
  add message text check (btrim(message) <> '' and length(message) <= 500),
  add support_phone text constraint must_be_a_phone_number check (support_phone ~ '^\+?[ ().-]*([0-9][ ().-]*){3,15}$'),
  add support_url https_url,
  add constraint schedule_needs_version_and_date check ((scheduled_min_version is null) = (scheduled_from is null));

-- What one platform adds to app_config. Of two versions, the higher one counts.
create table app_platforms (
  platform text primary key check (platform in ('ios', 'android', 'web')),
  min_version semver,
  scheduled_min_version semver,
  scheduled_from timestamptz check (scheduled_from between '2000-01-01Z' and '2999-01-01Z'),
  latest_version semver,
  min_os_version text check (min_os_version ~ '^[0-9]{1,3}(\.[0-9]{1,3}){0,2}$'),
  store_url https_url,
  constraint schedule_needs_version_and_date check ((scheduled_min_version is null) = (scheduled_from is null))
);
insert into app_platforms (platform) values ('ios'), ('android'), ('web');

-- What is in force now. The row without a platform is for callers that name none.
create view version_policies as
select p.platform, in_force.min_version, highest_version(c.latest_version, p.latest_version) as latest_version,
  (select jsonb_agg(jsonb_build_object('minVersion', version, 'from', to_char(starts at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')) order by starts)
    from (values (c.scheduled_min_version, c.scheduled_from), (p.scheduled_min_version, p.scheduled_from)) as s(version, starts)
    where version_key(version) > version_key(in_force.min_version)) as scheduled,
  p.min_os_version, p.store_url, c.message, c.support_phone, c.support_url, c.time_zone
from app_config c
cross join (values (null), ('ios'), ('android'), ('web')) as caller(platform)
left join app_platforms p using (platform)
cross join lateral (select highest_version(c.min_version, p.min_version,
  case when c.scheduled_from <= bank_now() then c.scheduled_min_version end,
  case when p.scheduled_from <= bank_now() then p.scheduled_min_version end) as min_version) in_force
where p.platform is not null or caller.platform is null;

-- The view enforces a schedule from its first instant. This makes it the plain minimum soon after.
create function promote_due_minimums() returns void language sql as $$
  update app_config set min_version = highest_version(min_version, scheduled_min_version) where scheduled_from <= bank_now();
  update app_platforms set min_version = highest_version(min_version, scheduled_min_version) where scheduled_from <= bank_now();
$$;

-- Whoever sets the minimum, even to the value that it had, overrules a schedule that has come due.
create function drop_due_schedule() returns trigger language plpgsql as $$
begin
  if (new.scheduled_min_version, new.scheduled_from) = (old.scheduled_min_version, old.scheduled_from) then
    new.scheduled_min_version := null;
    new.scheduled_from := null;
  end if;
  return new;
end $$;

-- Announcing the next minimum must not let back in those whom the last one has just retired.
create function keep_due_minimum() returns trigger language plpgsql as $$
begin
  if new.scheduled_min_version <> old.scheduled_min_version and new.min_version is not distinct from old.min_version then
    new.min_version := highest_version(old.min_version, old.scheduled_min_version);
  end if;
  return new;
end $$;

create table app_config_history (
  id bigint generated always as identity primary key,
  changed_at timestamptz not null default bank_now(),
  changed_by text not null default session_user,
  platform text,
  setting text not null,
  old_value text,
  new_value text
);

create function record_config_change() returns trigger language plpgsql as $$
begin
  insert into app_config_history (platform, setting, old_value, new_value)
  select to_jsonb(new) ->> 'platform', key, was.value, becomes.value
  from jsonb_each_text(to_jsonb(old)) was join jsonb_each_text(to_jsonb(new)) becomes using (key)
  where was.value is distinct from becomes.value order by key;
  return null;
end $$;

create function refuse_config_removal() returns trigger language plpgsql as $$
begin
  perform refuse(409, 'config_required', 'Rows of ' || tg_table_name || ' cannot be removed. Update them instead');
  return null;
end $$;

do $$
declare settings text;
begin
  foreach settings in array array['app_config', 'app_platforms'] loop
    execute format('
      create trigger drop_due_schedule before update of min_version on %1$I for each row
        when (old.scheduled_from <= bank_now()) execute function drop_due_schedule();
      create trigger keep_due_minimum before update of scheduled_min_version on %1$I for each row
        when (old.scheduled_from <= bank_now()) execute function keep_due_minimum();
      create trigger record_change after update on %1$I for each row execute function record_config_change();
      create trigger refuse_removal before delete or truncate on %1$I execute function refuse_config_removal()', settings);
  end loop;
end $$;
`;
