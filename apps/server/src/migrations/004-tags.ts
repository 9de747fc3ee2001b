export default String.raw`
create table tags (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  name text not null check (name <> ''),
  name_key text not null generated always as (name_key(name)) stored,
  search_text text collate "C" not null generated always as (search_fold(name)) stored,
  color text not null default 'orange'
    check (color in ('orange', 'green', 'blue', 'purple', 'pink', 'teal', 'amber', 'grey')),
  -- When the user last put it on a transaction by hand.
  last_used_at timestamptz,
  unique (user_id, name_key)
);

create table transaction_tags (
  transaction_id uuid not null references transactions on delete cascade,
  tag_id uuid not null references tags on delete cascade,
  primary key (transaction_id, tag_id)
);
`;
