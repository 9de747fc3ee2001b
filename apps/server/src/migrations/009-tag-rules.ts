export default String.raw`
-- The twin of ruleFold in the contract. The spaces are spelt out, since \s depends on the database's locale.
create function rule_fold(content text) returns text language sql immutable parallel safe
  return search_fold(btrim(regexp_replace(content,
    '[ \t\n\r\f\v\u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]+', ' ', 'g')));

create table tag_rules (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  tag_id uuid not null references tags on delete cascade,
  contains text not null,
  phrase text collate "C" not null generated always as (rule_fold(contains)) stored check (phrase <> '')
);
create index on tag_rules (user_id);
-- Hashed, because a long phrase would not fit in an index entry.
create unique index on tag_rules (tag_id, md5(phrase));

-- Tags that the user took off a pending row, which no rule may put back when it posts.
create table declined_tags (
  transaction_id uuid not null references transactions on delete cascade,
  tag_id uuid not null references tags on delete cascade,
  primary key (transaction_id, tag_id)
);
create index on declined_tags (tag_id);
create index transactions_pending on transactions (id) where status = 'pending';

-- Links that go because their tag was deleted find no tag here, and are not noted.
create function note_declined_tags() returns trigger language plpgsql as $$
begin
  insert into declined_tags
  select transaction_id, tag_id from old_rows join tags on tags.id = tag_id
  where transaction_id in (select id from transactions where status = 'pending')
  on conflict do nothing;
  return null;
end $$;
create trigger note_declined after delete on transaction_tags referencing old table as old_rows
  for each statement execute function note_declined_tags();

-- Here and below, the lock passes over a tag that is being deleted, which would otherwise fail the bank's write.
create function tag_new_rows() returns trigger language plpgsql as $$
begin
  insert into transaction_tags (transaction_id, tag_id)
  select added.id, tags.id
  from (select id, user_id, rule_fold(description) as folded from new_rows
    where user_id in (select user_id from tag_rules) offset 0) added
  join tag_rules rule on rule.user_id = added.user_id and strpos(folded, phrase) > 0
  join tags on tags.id = rule.tag_id
  for key share of tags
  on conflict do nothing;
  return null;
end $$;
create trigger apply_rules after insert on transactions referencing new table as new_rows
  for each statement execute function tag_new_rows();

-- A pending row often gets the merchant's real name only when it posts.
create function tag_settled_row() returns trigger language plpgsql as $$
begin
  insert into transaction_tags (transaction_id, tag_id)
  select new.id, tags.id from tag_rules rule join tags on tags.id = rule.tag_id
  where rule.user_id = new.user_id
    and strpos(rule_fold(new.description), phrase) > 0 and strpos(rule_fold(old.description), phrase) = 0
    and not exists (select from declined_tags where transaction_id = new.id and tag_id = tags.id)
  for key share of tags
  on conflict do nothing;
  if new.status = 'posted' then delete from declined_tags where transaction_id = new.id; end if;
  return null;
end $$;
create trigger apply_rules_on_settling after update on transactions for each row
  when (old.status = 'pending' and (new.status = 'posted' or new.description <> old.description))
  execute function tag_settled_row();

-- For merge_tags, before it deletes the first tag. What stays on that tag is a duplicate, and goes with it.
create function merge_tag_rules(from_id uuid, into_id uuid) returns void language plpgsql as $$
begin
  update tag_rules set tag_id = into_id
  where tag_id = from_id and phrase not in (select phrase from tag_rules where tag_id = into_id);
  insert into declined_tags select transaction_id, into_id from declined_tags where tag_id = from_id
  on conflict do nothing;
  -- The two tags' links can no longer be told apart, so undoing a change to either could take the other's.
  delete from tag_changes where (user_id, id) in (
    select user_id, change_id from tag_change_parts where tag_id in (from_id, into_id));
end $$;
`;
