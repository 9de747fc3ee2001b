export default String.raw`
-- A transaction's place in every list is (posted_at, seq). Tag links and photos carry a copy of it, so that
-- an index hands them out in list order. Being unique makes a change of date wait for copy_place's lock.
drop index transactions_by_user;
create unique index transactions_by_user on transactions (user_id, posted_at desc, seq desc);
create index notes_by_user on transactions (user_id, posted_at desc, seq desc) where note is not null;
create index notes_by_account on transactions (account_id, posted_at desc, seq desc) where note is not null;

alter table transaction_tags add account_id uuid not null, add posted_at date not null, add seq bigint not null;
alter table attachments add account_id uuid not null, add posted_at date not null, add seq bigint not null;
create index transaction_tags_in_order on transaction_tags (tag_id, posted_at desc, seq desc) include (account_id);
create index attachments_in_order on attachments (account_id, posted_at desc, seq desc);

create function copy_place() returns trigger language plpgsql as $$
begin
  select account_id, posted_at, seq into new.account_id, new.posted_at, new.seq
  from transactions where id = new.transaction_id for key share;
  if not found then perform refuse(404, 'not_found', 'Transaction not found'); end if;
  return new;
end $$;
create trigger copy_place before insert or update of transaction_id on transaction_tags
  for each row execute function copy_place();
create trigger copy_place before insert or update of transaction_id on attachments
  for each row execute function copy_place();

create function move_place() returns trigger language plpgsql as $$
begin
  update transaction_tags set posted_at = new.posted_at where transaction_id = new.id;
  update attachments set posted_at = new.posted_at where transaction_id = new.id;
  return null;
end $$;
create trigger move_place after update on transactions for each row
  when (new.posted_at <> old.posted_at) execute function move_place();

create function merge_tags(from_id uuid, into_id uuid) returns void language plpgsql as $$
begin
  -- The lock keeps new links off both tags until the merge commits.
  if not (select count(*) = 2 and count(distinct user_id) = 1
      from (select user_id from tags where id in (from_id, into_id) order by id for update) pair) then
    perform refuse(404, 'not_found', 'Tag not found');
  end if;
  -- "is true" and "offset 0" make this one primary-key probe per link,
  -- however stale the planner's idea of either tag's size.
  update transaction_tags moved set tag_id = into_id where tag_id = from_id and not exists (
    select from transaction_tags where transaction_id = moved.transaction_id and (tag_id = into_id) is true offset 0);
  update tags set last_used_at = (select max(last_used_at) from tags where id in (from_id, into_id))
    where id = into_id;
  perform merge_tag_rules(from_id, into_id);
  delete from tags where id = from_id;
end $$;

-- The search index. A searched word holds no white space, so it lies inside one term of the text.
-- search_terms says which of a user's terms hold the word, and transactions_by_key which rows hold those terms.
-- Every key is hashed with the user's id, so a search never reads another user's entries.
create function search_key(user_id uuid, term text) returns bigint language sql immutable parallel safe
  return hashtextextended(term collate "C", uuid_hash_extended(user_id, 0));

create function terms_of(search_text text) returns text[] language sql immutable parallel safe
  return array_remove(string_to_array(replace(search_text, E'\n', ' '), ' '), '');

-- The twin of merchantOf in the contract.
create function merchant_of(description text) returns text language sql immutable parallel safe
  return regexp_replace(search_fold(description) collate "C", '[ *#]+[^ *#]*[0-9][^ *#]*', '', 'g');

-- The stated cost keeps the planner from ever computing this row by row in place of reading the index.
-- It is not declared parallel safe, since that cost would then start workers for a read of a millisecond.
-- It keeps its own search path, because a restore and a reindex run with an empty one.
create function row_keys(user_id uuid, search_text text, description text, amount numeric) returns bigint[]
language plpgsql immutable cost 10000 set search_path from current as $$
declare
  keys bigint[] := array[search_key(user_id, 'amount ' || abs(amount)::text),
    search_key(user_id, 'merchant ' || merchant_of(description))];
  term text;
begin
  foreach term in array terms_of(search_text) loop keys := keys || search_key(user_id, term); end loop;
  return keys;
end $$;
-- Every search reads the whole pending list, so it is kept short.
create index transactions_by_key on transactions using gin (row_keys(user_id, search_text, description, amount))
  with (gin_pending_list_limit = 256);

-- Keys for each run of shortest to 3 characters. Unlike trigrams, they serve words of one and two letters.
create function piece_keys(user_id uuid, term text, shortest int) returns bigint[]
language plpgsql immutable cost 10000 set search_path from current as $$
declare keys bigint[] := '{}';
begin
  for size in shortest..3 loop
    for start in 1..length(term) - size + 1 loop
      keys := keys || search_key(user_id, substr(term, start, size));
    end loop;
  end loop;
  return keys;
end $$;

-- Not unique: a repeated term is harmless, while a constraint would make writers wait for each other.
create table search_terms (user_id uuid not null, term text collate "C" not null, key bigint not null);
create index on search_terms (key);
create index search_terms_by_piece on search_terms using gin (piece_keys(user_id, term, 1))
  with (gin_pending_list_limit = 256);

-- Terms that a row lost. forget_terms drops those that no other row holds, so deleted words do not linger.
create table dropped_terms (user_id uuid not null, key bigint not null);

-- Writers share this lock and forget_terms takes it alone. Users share 64, to bound the locks of a bulk load.
create function terms_lock(user_id uuid) returns bigint language sql immutable
  return hashtextextended('search terms', uuid_hash(user_id) & 63);

create function learn_terms(owner uuid, texts text[]) returns void language plpgsql as $$
begin
  perform pg_advisory_xact_lock_shared(terms_lock(owner));
  insert into search_terms
  select owner, seen.term, search_key(owner, seen.term)
  from (select distinct unnest(terms_of(content)) as term from unnest(texts) content) seen
  where not exists (select from search_terms known
    where known.key = search_key(owner, seen.term) and known.term = seen.term offset 0);
end $$;

create function learn_inserted_terms() returns trigger language plpgsql as $$
begin
  perform learn_terms(user_id, array_agg(search_text)) from new_rows group by user_id;
  return null;
end $$;
create trigger learn_terms after insert on transactions referencing new table as new_rows
  for each statement execute function learn_inserted_terms();

create function follow_changed_terms() returns trigger language plpgsql as $$
begin
  if tg_op = 'UPDATE' then perform learn_terms(new.user_id, array[new.search_text]); end if;
  insert into dropped_terms select old.user_id, search_key(old.user_id, term)
  from unnest(terms_of(old.search_text)) term where term <> all(coalesce(terms_of(new.search_text), '{}'));
  return null;
end $$;
create trigger follow_changed_terms after update on transactions for each row
  when (new.search_text <> old.search_text) execute function follow_changed_terms();
create trigger follow_deleted_terms after delete on transactions for each row
  execute function follow_changed_terms();

-- While the user's text is being written it does nothing, and the terms wait for the next round.
create function forget_terms(owner uuid) returns void language plpgsql as $$
begin
  if not pg_try_advisory_xact_lock(terms_lock(owner)) then return; end if;
  with dropped as (delete from dropped_terms where user_id = owner returning key)
  delete from search_terms where key = any(array(
    select key from (select distinct key from dropped) candidate
    where not exists (select from transactions
      where row_keys(user_id, search_text, description, amount) && array[candidate.key] offset 0)));
end $$;
create index on dropped_terms (user_id);
`;
