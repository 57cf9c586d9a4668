-- Socket.IO's adapter passes large events between servers through this table, for half a minute.
create unlogged table socket_attachments (
  id bigint generated always as identity primary key,
  created_at timestamptz not null default now(),
  payload bytea not null
);
alter table socket_attachments enable row level security;
