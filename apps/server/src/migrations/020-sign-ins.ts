export default String.raw`
alter table sessions
  add model text,
  -- Ended on purpose, as for a lost phone, and not merely because the user's credentials changed.
  add disowned boolean not null default false;
update sessions set disowned = true where revoked_at is not null;

-- One row for each phone that has yet to answer for a new sign-in, so that an intruder can silence no other phone.
create table sign_in_notices (
  session_id uuid not null references sessions on delete cascade,
  new_session_id uuid not null references sessions on delete cascade,
  primary key (session_id, new_session_id)
);
create index on sign_in_notices (new_session_id);

-- A push with no alert, such as that of a new sign-in, opens Home.
alter table pushes
  alter alert_id drop not null,
  alter account_id drop not null,
  add check ((alert_id is null) = (account_id is null));

alter table payees add paid_before boolean not null default false;
update payees p set paid_before = true where exists (
  select from money_movements m where m.payee_id = p.id and m.payee = jsonb_build_object(
    'kind', p.kind, 'name', p.name, 'accountRef', p.account_ref, 'phone', p.phone, 'email', p.email));

create function mark_payee_paid() returns trigger language plpgsql as $$
begin
  update payees set paid_before = true where id = new.payee_id and not paid_before;
  return null;
end $$;
create trigger mark_payee_paid after insert on money_movements for each row
  when (new.payee_id is not null and new.idempotency_key is not null) execute function mark_payee_paid();
comment on trigger mark_payee_paid on money_movements is 'Only a payment that the user confirmed has a key';

create function mark_payee_changed() returns trigger language plpgsql as $$
begin
  new.paid_before := false;
  return new;
end $$;
create trigger mark_payee_changed before update on payees for each row
  when ((new.kind, new.name, new.account_ref, new.phone, new.email)
    is distinct from (old.kind, old.name, old.account_ref, old.phone, old.email))
  execute function mark_payee_changed();
`;
