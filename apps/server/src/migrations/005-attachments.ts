export default String.raw`
create table attachments (
  id uuid primary key default gen_random_uuid(),
  transaction_id uuid not null references transactions on delete cascade,
  kind text not null check (kind in ('receipt', 'check', 'other')),
  storage_path text not null,
  thumbnail_path text not null,
  created_at timestamptz not null default clock_timestamp()
);
create index on attachments (transaction_id);
create trigger track_files after insert or delete on attachments
  for each row execute function track_files('storage_path', 'thumbnail_path');
`;
