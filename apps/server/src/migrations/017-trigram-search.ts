import merchantNames from './017-merchant-names';

export default String.raw`
create extension if not exists pg_trgm;

drop index transactions_by_key;
drop table search_terms, dropped_terms;
drop function learn_inserted_terms, follow_changed_terms cascade;
drop function learn_terms, forget_terms, terms_lock, piece_keys, row_keys, merchant_of, terms_of, search_key;
select graphile_worker.complete_jobs(array(
  select id from graphile_worker.jobs where task_identifier = 'forget_dropped_terms'));

-- Triggers fire in the order of their names. Balances go last, so that their locks are held the shortest.
alter trigger follow_inserts on transactions rename to zz_follow_inserts;

-- Folded text without its spaces and marks, which is what every spelling of a name has in common.
create function letters_of(folded text) returns text language sql immutable parallel safe
  return regexp_replace(replace(folded, ' ', '') collate "C", '[^a-z0-9\u0370-\u1fff\u3040-\ud7ff]+', '', 'g');

-- Numbers of one or two digits, each between spaces, which gives them trigrams of their own.
create function short_numbers_of(folded text) returns text language sql immutable parallel safe
  return regexp_replace((' ' || folded || ' ') collate "C", '(?:[0-9]{3,}|[^0-9])+', ' ', 'g');

${merchantNames}

create function searched_text(description text, merchant text, note text, receipt_text text) returns text
language sql immutable parallel safe
  return search_fold(description || coalesce(E'\n' || nullif(merchant, description), '')
    || coalesce(E'\n' || note, '') || coalesce(E'\n' || receipt_text, ''));

-- Search reads the merchant, and a generated column cannot read another, so a trigger fills it.
alter table transactions drop search_text, add merchant text, add receipt_text text check (receipt_text <> '');
-- One statement, so that the table is rewritten once.
alter table transactions
  alter merchant type text collate "C" using merchant_of(description),
  alter merchant set not null,
  add search_text text collate "C" not null
    generated always as (searched_text(description, merchant, note, receipt_text)) stored,
  add search_letters text collate "C" not null
    generated always as (letters_of(searched_text(description, merchant, note, receipt_text))
      || short_numbers_of(searched_text(description, merchant, note, receipt_text))) stored;

create function name_merchant() returns trigger language plpgsql as $$
begin
  new.merchant := merchant_of(new.description);
  return new;
end $$;
-- An import gives the merchant itself, worked out once for each description.
create trigger name_new_merchant before insert on transactions
  for each row when (new.merchant is null) execute function name_merchant();
create trigger name_merchant before update of description, merchant on transactions
  for each row execute function name_merchant();

-- Every search reads the whole pending list, so it is kept short.
create index transactions_by_text on transactions using gin ((array[user_id]), search_letters gin_trgm_ops)
  with (gin_pending_list_limit = 256);
create index transactions_by_amount on transactions (user_id, abs(amount));
create index transactions_by_merchant on transactions (user_id, merchant_key(merchant), posted_at desc, seq desc);
analyze transactions;

alter table tag_rules
  add by_merchant boolean not null default false,
  add merchant_key text collate "C" not null generated always as (merchant_key(contains)) stored,
  -- The change whose Undo deletes the rule.
  add change_id uuid;

-- The twin of pastMatches in features/tag-rules.
create function rule_matches(rule tag_rules, folded_description text, merchant_key text) returns boolean
language sql immutable parallel safe
  return rule.merchant_key = merchant_key or (not rule.by_merchant and strpos(folded_description, rule.phrase) > 0);

-- No rule puts back a tag that the user took off. Links that go with their tag or their row are not noted.
create or replace function note_declined_tags() returns trigger language plpgsql as $$
begin
  insert into declined_tags
  select transaction_id, tag_id from old_rows join tags on tags.id = tag_id
  where transaction_id in (select id from transactions where status = 'pending')
    or (tag_id in (select tag_id from tag_rules where user_id = tags.user_id)
      and exists (select from transactions where id = transaction_id))
  on conflict do nothing;
  return null;
end $$;

-- Here and below, the lock passes over a tag that is being deleted, which would otherwise fail the bank's write.
create or replace function tag_new_rows() returns trigger language plpgsql as $$
begin
  with added as materialized (
    select id, user_id, rule_fold(description) as folded, merchant_key(merchant) from new_rows
    where reversal_of is null and user_id in (select user_id from tag_rules))
  insert into transaction_tags (transaction_id, tag_id)
  select added.id, tags.id from added
  join tag_rules rule on rule.user_id = added.user_id and rule_matches(rule, folded, added.merchant_key)
  join tags on tags.id = rule.tag_id
  for key share of tags
  on conflict do nothing;
  return null;
end $$;

-- A pending row often gets the merchant's real name only when it posts, and a typed one when it is corrected.
drop function tag_settled_row cascade;
create function tag_renamed_row() returns trigger language plpgsql as $$
begin
  insert into transaction_tags (transaction_id, tag_id)
  select new.id, tags.id from tag_rules rule join tags on tags.id = rule.tag_id
  where rule.user_id = new.user_id
    and rule_matches(rule, rule_fold(new.description), merchant_key(new.merchant))
    and not rule_matches(rule, rule_fold(old.description), merchant_key(old.merchant))
    and not exists (select from declined_tags where transaction_id = new.id and tag_id = tags.id)
  for key share of tags
  on conflict do nothing;
  return null;
end $$;
create trigger apply_rules_on_renaming after update on transactions for each row
  when (new.description <> old.description and new.reversal_of is null) execute function tag_renamed_row();

-- Undo takes the change's rule with it. The tags that it removes were not declined, so a later rule may add them.
create function undo_rule() returns trigger language plpgsql as $$
begin
  delete from tag_rules where user_id = new.user_id and change_id = new.id;
  delete from declined_tags where (transaction_id, tag_id) in (
    select unnest(transaction_ids), tag_id from tag_change_parts
    where user_id = new.user_id and change_id = new.id and added);
  return null;
end $$;
create trigger undo_rule after update of undone_by on tag_changes for each row execute function undo_rule();

create or replace function merge_tag_rules(from_id uuid, into_id uuid) returns void language plpgsql as $$
begin
  -- Of two rules with the same words, the broader one stays.
  update tag_rules set by_merchant = false
  where tag_id = into_id and phrase in (select phrase from tag_rules where tag_id = from_id and not by_merchant);
  update tag_rules set tag_id = into_id
  where tag_id = from_id and phrase not in (select phrase from tag_rules where tag_id = into_id);
  insert into declined_tags select transaction_id, into_id from declined_tags where tag_id = from_id
  on conflict do nothing;
  -- The two tags' links can no longer be told apart, so undoing a change to either could take the other's.
  delete from tag_changes where (user_id, id) in (
    select user_id, change_id from tag_change_parts where tag_id in (from_id, into_id));
end $$;

-- Names that look alike are one tag. The twin of tagKey in the contract.
create function tag_key(name text) returns text language sql immutable parallel safe
  return name_key(regexp_replace(regexp_replace(
    translate(name, '‘’ʼ´′“”‐‑–−' || chr(96), $$'''''""----'$$),
    '[\u00ad\u034f\u061c\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\U000e0100-\U000e01ef]', '', 'g'),
    '(^|[\u0001-\u05ff])[\u200c\u200d]+|[\u200c\u200d]+$', '\1', 'g'));

-- Of each set that now counts as one, the most used stays.
select merge_tags(id, kept_id) from (
  select id, first_value(id) over (partition by user_id, key
    order by (select count(*) from transaction_tags where tag_id = alike.id) desc, length(name), id) as kept_id
  from (select id, user_id, name, tag_key(name) as key, count(*) over (partition by user_id, tag_key(name)) from tags) alike
  where count > 1) pairs
where id <> kept_id;
alter table tags drop name_key;
alter table tags add name_key text not null generated always as (tag_key(name)) stored, add unique (user_id, name_key);
`;
