export default String.raw`
-- Tells the right DATA_KEY from a wrong one, and opens nothing.
create table data_key (
  only_row boolean primary key default true check (only_row),
  fingerprint bytea not null
);

-- A customer has no hash when the bank's directory checks passwords. Earlier secrets are sealed at start-up.
alter table credentials
  alter password_hash drop not null,
  drop constraint credentials_password_hash_check,
  add constraint credentials_password_hash_check check (password_hash ~ '^\$(argon2id|2[aby])\$'),
  add constraint credentials_otp_secret_sealed check (otp_secret like 'v1.%') not valid;

-- Every tenth failure locks a username, each time for twice as long, and the hundredth until the bank lifts it.
create function lockout_end(failures int) returns timestamptz language sql stable
  return case when failures >= 100 then timestamptz '9999-01-01Z'
    when failures % 10 = 0 then bank_now() + interval '15 minutes' * 2 ^ (failures / 10 - 1) end;

alter table sign_in_failures
  add last_tried_at timestamptz not null default bank_now(),
  add locked_until timestamptz;
update sign_in_failures set locked_until = lockout_end(failures) where failures > 0;

-- No file is deleted until then, because a backup is being made.
create table running_backup (
  only_row boolean primary key default true check (only_row),
  files_kept_until timestamptz not null
);

create index push_deliveries_failed on push_deliveries (due_at) where state = 'failed';

create table money_limits (
  only_row boolean primary key default true check (only_row),
  transfer numeric(14,2) not null default 10000,
  payment numeric(14,2) not null default 2500,
  daily_payment numeric(14,2) not null default 2500,
  deposit numeric(14,2) not null default 5000,
  daily_deposit numeric(14,2) not null default 10000,
  constraint money_limits_positive check (least(transfer, payment, daily_payment, deposit, daily_deposit) > 0
    and greatest(transfer, payment, daily_payment, deposit, daily_deposit) <> 'NaN')
);
insert into money_limits default values;
create trigger refuse_removal before delete or truncate on money_limits execute function refuse_config_removal();
`;
