export default String.raw`
-- A receipt that came without a transaction. It owns its files; once filed, an attachment with its id shares them.
create table receipts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  storage_path text not null,
  thumbnail_path text not null,
  pdf_path text,
  page_count int check ((page_count is null) = (pdf_path is null)),
  text text,
  merchant text,
  date date,
  total numeric(14,2),
  -- A transaction can matter to it only by one of these amounts or days.
  amounts numeric[] not null default '{}',
  days date[] not null default '{}',
  candidates uuid[] not null default '{}',
  -- It is never filed on these unasked.
  declined uuid[] not null default '{}',
  created_at timestamptz(3) not null default clock_timestamp(),
  filed_at timestamptz(3),
  state text not null check (state in ('reading', 'waiting', 'filed')) generated always as (
    case when filed_at is not null then 'filed' when text is null then 'reading' else 'waiting' end) stored
);
create index on receipts (user_id, created_at, id);
create index on receipts (user_id, filed_at, id);
create trigger track_files after insert or delete on receipts
  for each row execute function track_files('storage_path', 'thumbnail_path');
create trigger claim_pdf after insert on receipts
  for each row when (new.pdf_path is not null) execute function track_files('pdf_path');
create trigger release_pdf after delete on receipts
  for each row when (old.pdf_path is not null) execute function track_files('pdf_path');

alter table attachments
  add pdf_path text,
  add page_count int check ((page_count is null) = (pdf_path is null)),
  add text text check (text is null or kind <> 'check'),
  add receipt_id uuid references receipts on delete cascade check (receipt_id = id),
  add filed_by text check (filed_by in ('bank', 'user')),
  add constraint filed_from_receipt check ((filed_by is null) = (receipt_id is null));
create index on attachments (receipt_id) where receipt_id is not null;
drop trigger track_files on attachments;
create trigger claim_files after insert on attachments for each row
  when (new.receipt_id is null) execute function track_files('storage_path', 'thumbnail_path');
create trigger release_files after delete on attachments for each row
  when (old.receipt_id is null) execute function track_files('storage_path', 'thumbnail_path');
create trigger claim_pdf after insert on attachments for each row
  when (new.receipt_id is null and new.pdf_path is not null) execute function track_files('pdf_path');
create trigger release_pdf after delete on attachments for each row
  when (old.receipt_id is null and old.pdf_path is not null) execute function track_files('pdf_path');

-- The receipts and attachments to read, in order of round. A customer has one file in each round. Photos from before
-- there was a reader have no round, and go last.
create table unread_files (
  id uuid primary key,
  seq bigint generated always as identity,
  user_id uuid not null,
  round bigint,
  attempts int not null default 0,
  due_at timestamptz not null default now()
);
create index on unread_files (round, seq);
create index on unread_files (user_id, round);
insert into unread_files (id, user_id)
  select attachments.id, transactions.user_id from attachments join transactions on transactions.id = transaction_id
  where kind <> 'check' order by attachments.created_at desc;

create function queue_reading() returns trigger language plpgsql as $$
declare customer uuid;
begin
  if tg_table_name = 'receipts' then customer := new.user_id;
  else select user_id into customer from transactions where id = new.transaction_id;
  end if;
  insert into unread_files (id, user_id, round) values (new.id, customer, greatest(0,
    (select min(round) from unread_files), (select max(round) + 1 from unread_files where user_id = customer)))
  on conflict do nothing;
  perform graphile_worker.add_job('read_receipts', max_attempts := 1);
  return null;
end $$;
create trigger queue_reading after insert on receipts
  for each row when (new.text is null) execute function queue_reading();
create trigger queue_reading after insert or update of kind on attachments
  for each row when (new.text is null and new.kind <> 'check') execute function queue_reading();

create function forget_text() returns trigger language plpgsql as $$
begin
  new.text := null;
  update receipts set text = '', merchant = null, date = null, total = null, amounts = '{}', days = '{}'
  where id = new.receipt_id;
  return new;
end $$;
create trigger forget_text before update of kind on attachments
  for each row when (new.kind = 'check') execute function forget_text();

-- Every list carries a row's receipt text, so a long one is cut down to each word once.
create function text_to_search(content text) returns text language sql immutable
  return case when length(content) <= 4000 then content else (
    select left(string_agg(word, ' ' order by place), 20000) from (
      select word, min(place) as place from string_to_table(replace(content, E'\n', ' '), ' ') with ordinality words(word, place)
      group by word) firsts) end;

create function gather_receipt_text() returns trigger language plpgsql as $$
declare row_id uuid; gathered text;
begin
  if coalesce(old.text, '') = '' and coalesce(new.text, '') = '' then return null; end if;
  for row_id in
    select id from transactions where id in (old.transaction_id, new.transaction_id) order by id for no key update
  loop
    select text_to_search(string_agg(text, E'\n' order by created_at)) into gathered
    from attachments where transaction_id = row_id and text <> '';
    update transactions set receipt_text = gathered where id = row_id and receipt_text is distinct from gathered;
  end loop;
  return null;
end $$;
create trigger gather_receipt_text after insert or delete or update of text, kind, transaction_id on attachments
  for each row execute function gather_receipt_text();

-- The days on which a customer's transactions changed. Only ever added to, so that no writer waits for another.
create table new_charges (
  id bigint primary key generated always as identity,
  user_id uuid not null,
  first_day date not null default '-infinity',
  last_day date not null default 'infinity'
);

create function queue_matching() returns void language plpgsql as $$
begin
  if current_setting('bank.matching_queued', true) is distinct from 'yes' then
    perform set_config('bank.matching_queued', 'yes', true), graphile_worker.add_job('match_receipts', max_attempts := 1);
  end if;
end $$;

-- Noted even if no receipt waits, since one may come before this commits. The job's next scheduled run sees to that.
create function note_new_charges() returns trigger language plpgsql as $$
declare customers uuid[];
begin
  if tg_op = 'UPDATE' then
    insert into new_charges (user_id, first_day, last_day) values (new.user_id, new.posted_at, new.posted_at);
    customers := array[new.user_id];
  else
    with noted as (
      insert into new_charges (user_id, first_day, last_day)
      select user_id, min(posted_at), max(posted_at) from new_rows group by user_id returning user_id)
    select array_agg(user_id) into customers from noted;
  end if;
  if exists (select from receipts where user_id = any(customers) and filed_at is null) then
    perform queue_matching();
  end if;
  return null;
end $$;
create trigger note_new_charges after insert on transactions referencing new table as new_rows
  for each statement execute function note_new_charges();
create trigger note_changed_charge after update of amount, posted_at, description on transactions for each row
  when ((new.amount, new.posted_at, new.description) <> (old.amount, old.posted_at, old.description))
  execute function note_new_charges();

-- A receipt waits again when it is taken back, or its transaction is deleted.
create function follow_filing() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    update receipts set filed_at = clock_timestamp() where id = new.receipt_id;
  else
    with freed as (update receipts set filed_at = null where id = old.receipt_id returning user_id)
    insert into new_charges (user_id) select user_id from freed;
    if found then perform queue_matching(); end if;
  end if;
  return null;
end $$;
create trigger follow_filing after insert or delete on attachments for each row execute function follow_filing();

-- The core corrects a charge by voiding it and sending another, which the receipt should follow.
create function free_receipts() returns trigger language plpgsql as $$
begin
  delete from attachments where transaction_id = new.id and filed_by = 'bank' and kind = 'receipt';
  return null;
end $$;
create trigger free_receipts after update of is_reversed on transactions
  for each row when (new.is_reversed and not old.is_reversed) execute function free_receipts();
`;
