alter table users add column wants_reminder_mail boolean not null default true;

-- It lasts as long as the sign-in that registered it, so a phone that signed out is told nothing.
create table device_tokens (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token text not null,
  platform text not null,
  signin_digest text not null references tokens on delete cascade,
  unique (user_id, token)
);
create index on device_tokens (signin_digest);
alter table device_tokens enable row level security;

-- An account whose owner has asked to close it, and can still change their mind.
create table account_closures (
  user_id uuid primary key references users,
  requested_at timestamptz not null,
  closes_at timestamptz not null
);
alter table account_closures enable row level security;

create type deletion_state as enum ('waiting', 'closed', 'kept', 'erased');

-- One practice's share of a closure: the records that its admin must erase or keep.
create table deletion_requests (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null references practices,
  user_id uuid not null references users,
  -- A closed account gives up its address. The practice has it until the records are erased.
  email text,
  client_profile_ids uuid[] not null,
  state deletion_state not null default 'waiting',
  requested_at timestamptz not null,
  closes_at timestamptz not null,
  keep_until date,
  erased_at timestamptz
);
create index on deletion_requests (practice_id, requested_at);
create index on deletion_requests (user_id);
call protect_practice_table('deletion_requests');
create policy admins_read on deletion_requests for select using ((select scope_is_admin()));
