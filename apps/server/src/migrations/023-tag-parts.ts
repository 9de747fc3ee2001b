export default String.raw`
alter table transaction_tags
  -- How much of the row the tag covers, without a sign. Null is all of it.
  add part numeric(14,2) check (part >= 0 and part <> 'NaN'),
  -- The part as it was typed, while the row is too small for it.
  add shrunk_from numeric(14,2),
  add check (shrunk_from is null or part is not null);

-- Totals read these indexes and no page.
drop index transactions_by_user, transactions_by_account, transaction_tags_in_order;
create unique index transactions_by_user on transactions (user_id, posted_at desc, seq desc)
  include (amount, is_transfer, is_reversed, is_opening, reversal_of);
create index transactions_by_account on transactions (account_id, posted_at desc, seq desc)
  include (amount, is_transfer, is_reversed, is_opening, reversal_of);
create index transaction_tags_in_order on transaction_tags (tag_id, posted_at desc, seq desc) include (account_id, part);
create index transaction_tags_with_part on transaction_tags (tag_id, posted_at) where part is not null;

-- A bulk change reads and locks its rows in one pass, and brings each link's place along.
drop trigger copy_place on transaction_tags;
create trigger copy_place before insert on transaction_tags for each row
  when (new.seq is null) execute function copy_place();
create trigger copy_new_place before update of transaction_id on transaction_tags for each row execute function copy_place();

-- Parts stay as typed while they fit, and otherwise shrink in proportion. Rounding the running total loses no cent.
create function fit_parts(row_id uuid) returns void language plpgsql as $$
declare size numeric;
begin
  select abs(amount) into size from transactions where id = row_id for no key update;
  update transaction_tags link set part = fitted, shrunk_from = nullif(typed, fitted)
  from (
    select tag_id, typed, case when total <= size then typed
      else round(size * so_far / total, 2) - round(size * (so_far - typed) / total, 2) end as fitted
    from (
      select tag_id, typed, sum(typed) over () as total, sum(typed) over (order by typed desc, tag_id) as so_far
      from transaction_tags, coalesce(shrunk_from, part) typed where transaction_id = row_id and part is not null) parts
  ) fit
  where transaction_id = row_id and link.tag_id = fit.tag_id and part <> fitted;
end $$;

create function follow_amount() returns trigger language plpgsql as $$
begin
  perform fit_parts(new.id) from transaction_tags where transaction_id = new.id and part is not null limit 1;
  return null;
end $$;
create trigger fit_parts after update of amount on transactions for each row
  when (new.amount <> old.amount) execute function follow_amount();

-- For a part that Undo brings back to a row which has changed since.
create function follow_new_part() returns trigger language plpgsql as $$
begin
  perform fit_parts(new.transaction_id);
  return null;
end $$;
create trigger fit_parts after insert on transaction_tags for each row
  when (new.part is not null) execute function follow_new_part();

-- The parts that those links had, by transaction.
alter table tag_change_parts add amounts jsonb;

create or replace function merge_tags(from_id uuid, into_id uuid) returns void language plpgsql as $$
begin
  -- The locks keep new links off both tags, and their parts as they are, until the merge commits.
  if not (select count(*) = 2 and count(distinct user_id) = 1
      from (select user_id from tags where id in (from_id, into_id) order by id for update) pair) then
    perform refuse(404, 'not_found', 'Tag not found');
  end if;
  perform from transactions
  where id = any(array(select transaction_id from transaction_tags where tag_id in (from_id, into_id) and part is not null))
  order by id for no key update;
  -- "is true" and "offset 0" make these one primary-key probe per link, however stale the planner's idea of either
  -- tag's size. On a row with both tags the parts add up, and if either covers the whole row, so does the sum.
  update transaction_tags kept set (part, shrunk_from) = (
    select kept.part + part, nullif(coalesce(kept.shrunk_from, kept.part) + coalesce(shrunk_from, part), kept.part + part)
    from transaction_tags where transaction_id = kept.transaction_id and (tag_id = from_id) is true)
  where tag_id = into_id and part is not null and exists (
    select from transaction_tags where transaction_id = kept.transaction_id and (tag_id = from_id) is true offset 0);
  update transaction_tags moved set tag_id = into_id where tag_id = from_id and not exists (
    select from transaction_tags where transaction_id = moved.transaction_id and (tag_id = into_id) is true offset 0);
  update tags set last_used_at = (select max(last_used_at) from tags where id in (from_id, into_id))
    where id = into_id;
  perform merge_tag_rules(from_id, into_id);
  delete from tags where id = from_id;
end $$;

-- What each row counted for when the export began.
delete from export_batches;
alter table export_batches add amounts numeric[] not null;
`;
