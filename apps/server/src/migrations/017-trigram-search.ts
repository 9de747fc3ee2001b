export default String.raw`
create extension if not exists pg_trgm;
create extension if not exists btree_gin;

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

-- Every new row pays for the next three functions. They compare words with lists where they can, since a long pattern
-- takes three times as long, and they call only built-in functions, since a restore has an empty search path.

-- Drops what banks and card processors put before a name. In "Debit card fee" those words are the name.
create function without_lead_in(name text) returns text language plpgsql immutable parallel safe as $$
declare lead_in text collate "C";
begin
  if upper(right(name, 4)) = ' FEE' then return name; end if;
  loop
    lead_in := upper(split_part(name, ' ', 1) || ' ' || split_part(name, ' ', 2));
    if lead_in <> all('{DEBIT CARD,CHECK CARD,CARD PURCHASE,VISA PURCHASE,VISA DEBIT,VISA DDA,PIN PURCHASE,WITH PIN,
        PURCHASE AT,AUTHORIZED ON,RECURRING PAYMENT,POS WITHDRAWAL,ACH WITHDRAWAL,ACH CREDIT}') then
      lead_in := split_part(lead_in, ' ', 1);
      exit when lead_in <> all('{POS,ACH,DBT,CRD,DDA,PUR,DEBIT,CHECKCARD,PURCHASE,RECURRING,APLPAY,PENDING:,REVERSAL:}')
        and (length(lead_in) < 4 or ltrim(lead_in, '#X/0123456789') <> '');
    end if;
    name := ltrim(substr(name, length(lead_in) + 1), ' -');
  end loop;
  while name like '%*%'
      and upper(rtrim(split_part(name, '*', 1))) = any('{SQ,TST,SP,PP,PAYPAL,PY,IN,DD,BT,IC,FS,WPY,SUMUP,GOOGLE}') loop
    name := ltrim(substr(name, strpos(name, '*') + 1));
  end loop;
  return case when upper(left(name, 4)) in ('WWW.', 'ORIG')
    then regexp_replace(name, '(?i)^(?:www\.|orig co name: *)', '') else name end;
end $$;

-- Ends a name where a store number, a reference, a web address, the next field or a town and its state start.
create function without_trailer(name text) returns text language plpgsql immutable parallel safe as $$
begin
  name := regexp_replace(name, '(?xi) (?: [*\#] | \s{3} | \.(?:com|net|org)\M
    | \ (?:des:|(?:ppd|ccd|web|co|orig)\ id\M|0\d|\S*\d[-/.a-z]*\d[-/.a-z]*\d|[a-z]+\d\d[a-z]) ).*', '');
  if right(name, 1) between '0' and '9' then name := regexp_replace(name, '\d{4,}$', ''); end if;
  name := rtrim(replace(name, '  ', ' '), ' -,:/(');
  if upper(split_part(name, ' ', -1)) in ('REF', 'CONF', 'ON') or name ilike '% __ card' then
    name := regexp_replace(name, ' \S+$', '');
  end if;
  -- Codes that are also words or titles count only after a large city.
  if name like '% % __' and right(name, 2) = any('{CO,HI,IN,MD,PA}') then
    name := regexp_replace(name, '(?i) (?:denver|honolulu|indianapolis|baltimore|philadelphia|pittsburgh) ..$', '');
  elsif name like '% % __' and right(name, 2) = any('{AK,AL,AR,AZ,CA,CT,DC,DE,FL,GA,IA,IL,KS,KY,LA,MA,MI,MN,MO,MS,MT,
      NC,ND,NE,NH,NJ,NM,NV,NY,OH,OK,OR,RI,SC,SD,TN,TX,UT,VA,VT,WA,WI,WV,WY}') then
    name := left(name, -4 - length(split_part(name, ' ', -2)));
    if upper(split_part(name, ' ', -1)) = any('{SAN,SANTA,LOS,LAS,NEW,FORT,SAINT,EL,PALO,KANSAS,JERSEY,LAKE}') then
      name := regexp_replace(name, '(?i)(?: salt)? \S+$', '');
    end if;
  end if;
  return rtrim(name, ' -,');
end $$;

-- Only a name that is all in capitals changes. A first word that reads as initials stays.
create function in_ordinary_case(name text) returns text language plpgsql immutable parallel safe as $$
declare first_word text collate "C" := split_part(split_part(name, ' ', 1), '/', 1);
begin
  if name <> upper(name) then return name; end if;
  if octet_length(name) > length(name) then
    return case when name = upper(name collate "und-x-icu") then initcap(name collate "und-x-icu") else name end;
  end if;
  name := rtrim(replace(initcap(name) || ' ', '''S ', '''s '));
  if name like '%___ S' then name := left(name, -2) || '''s'; end if;
  if length(first_word) <= 4 and first_word not in ('ST', 'DR', 'MR', 'MRS', 'MT')
      and first_word ~ '&|^(?:[^AEIOUY.'']+|ACH|AMC|ATM|ATT|IRS|REI|UPS|US|USPS)$' then
    return overlay(name placing first_word from 1);
  end if;
  return name;
end $$;

-- Where nothing would be left, the description stands. Uber has two trades, which people tag apart.
create function merchant_of(description text) returns text language sql immutable parallel safe
  return case when ' ' || description like '% UBER%EATS%' then 'Uber Eats' else in_ordinary_case(coalesce(
    nullif(without_trailer(without_lead_in(btrim(replace(left(description, 140), E'\n', ' ')) collate "C")), ''),
    left(description, 140)) collate "C") end;

-- Two merchants are the same when their keys are: Wal-Mart and Walmart. The twin of merchantKey in the contract.
create function merchant_key(merchant text) returns text language sql immutable parallel safe
  return coalesce(nullif(letters_of(search_fold(merchant)), ''), merchant);

-- One statement, so that the table is rewritten once.
alter table transactions
  drop search_text,
  add receipt_text text check (receipt_text <> ''),
  add merchant text collate "C" not null generated always as (merchant_of(description)) stored,
  add search_text text collate "C" not null generated always as (
    search_fold(description || coalesce(E'\n' || note, '') || coalesce(E'\n' || receipt_text, ''))) stored,
  add search_letters text collate "C" not null generated always as (letters_of(
    search_fold(description || coalesce(E'\n' || note, '') || coalesce(E'\n' || receipt_text, '')))) stored;

-- Every search reads the whole pending list, so it is kept short.
create index transactions_by_text on transactions using gin (user_id, search_letters gin_trgm_ops)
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
`;
