export default String.raw`
create table users (
  id uuid primary key default gen_random_uuid(),
  auth_subject text not null unique default gen_random_uuid(),
  display_name text not null,
  mailing_address text not null default '',
  enrolled boolean not null default true,
  created_at timestamptz not null default bank_now()
);

create table credentials (
  user_id uuid primary key references users,
  username text not null check (name_key(username) <> ''),
  username_key text not null unique generated always as (name_key(username)) stored,
  password_hash text not null check (password_hash like '$argon2id$%'),
  otp_secret text,
  last_otp_step bigint not null default 0,
  locked boolean not null default false
);

-- Keyed by a hash, since unknown names are counted too and people type passwords into the wrong field.
create table sign_in_failures (
  username_hash bytea primary key,
  failures int not null
);
create function username_hash(username text) returns bytea language sql stable
  return sha256(convert_to(name_key(username), 'UTF8'));

create table otp_challenges (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  tries int not null default 0,
  expires_at timestamptz not null default bank_now() + interval '5 minutes'
);
create index on otp_challenges (user_id);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  platform text,
  app_version text,
  generation int not null default 0,
  created_at timestamptz not null default bank_now(),
  last_used_at timestamptz not null default bank_now(),
  revoked_at timestamptz
);
create index on sessions (user_id);

create function session_is_active(s sessions) returns boolean language sql stable
  return s.revoked_at is null and s.last_used_at > bank_now() - interval '90 days';

create table refresh_tokens (
  session_id uuid not null references sessions on delete cascade,
  generation int not null,
  token_hash bytea not null unique,
  primary key (session_id, generation)
);

create table idempotency_keys (
  user_id uuid not null references users,
  operation text not null,
  key text not null,
  fingerprint text not null,
  created_id uuid,
  refusal jsonb,
  expires_at timestamptz,
  primary key (user_id, operation, key)
);
create index on idempotency_keys (expires_at) where expires_at is not null;

create function end_sign_ins() returns trigger language plpgsql as $$
declare ended_user uuid := to_jsonb(new) ->> tg_argv[0];
begin
  update sessions set revoked_at = bank_now() where user_id = ended_user and revoked_at is null;
  delete from otp_challenges where user_id = ended_user;
  return null;
end $$;

create trigger end_sign_ins after update on users for each row
  when (old.enrolled and not new.enrolled) execute function end_sign_ins('id');
create trigger end_sign_ins after update on credentials for each row
  when (old.password_hash <> new.password_hash or (new.locked and not old.locked))
  execute function end_sign_ins('user_id');

-- All that a signed-in request needs before its own work, in one round trip. No row means an ended sign-in.
create function admit_request(session_id uuid, seen_platform text, seen_version text, counted boolean)
returns table (user_id uuid, requests int) language plpgsql as $$
declare s sessions;
begin
  select * into s from sessions where id = session_id and revoked_at is null;
  if not found then return; end if;
  if s.last_used_at < bank_now() - interval '5 minutes' or seen_version <> coalesce(s.app_version, '') then
    update sessions set last_used_at = bank_now(), platform = coalesce(seen_platform, platform),
      app_version = coalesce(seen_version, app_version) where id = s.id;
  end if;
  user_id := s.user_id;
  requests := case when counted then count_request(s.user_id::text) else 0 end;
  return next;
end $$;
`;
