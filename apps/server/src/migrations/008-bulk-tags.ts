export default String.raw`
-- What a bulk change did, for undo. The caller may choose the id, so it is unique only for one user.
create table tag_changes (
  user_id uuid not null references users,
  id uuid not null,
  changed int not null default 0,
  undone_by uuid,
  created_at timestamptz not null default now(),
  primary key (user_id, id)
);
create index on tag_changes (created_at);

-- The links that really came or went. One array per tag keeps a change of many rows one cheap write.
create table tag_change_parts (
  user_id uuid not null,
  change_id uuid not null,
  tag_id uuid not null references tags on delete cascade,
  added boolean not null,
  transaction_ids uuid[] not null,
  primary key (user_id, change_id, tag_id),
  foreign key (user_id, change_id) references tag_changes on delete cascade
);
create index on tag_change_parts (tag_id);

-- The rows of a running export, fixed when it starts. It reads one batch at a time, and so holds
-- no connection while it waits for a slow phone.
create unlogged table export_batches (
  export_id uuid not null,
  number int not null,
  transaction_ids uuid[] not null,
  created_at timestamptz not null default now(),
  primary key (export_id, number)
);
`;
