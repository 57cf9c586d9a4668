create table users (
  id uuid primary key default gen_random_uuid(),
  auth_id text not null unique default gen_random_uuid()::text,
  email text not null unique,
  display_name text not null default '',
  created_at timestamptz not null default scope_now()
);

create table practices (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  timezone text not null,
  currency text not null,
  cancellation_hours integer not null check (cancellation_hours >= 0),
  late_cancel_refund_pct integer not null check (late_cancel_refund_pct between 0 and 100),
  payment_instructions text not null default '',
  crisis_line text not null default ''
);
alter table practices enable row level security;
create policy members_read on practices for select using (id = (select scope_practice()));
create policy admins_edit on practices for update
  using (id = (select scope_practice()) and (select scope_is_admin()));

create type member_role as enum ('client', 'practitioner', 'admin');
create type membership_status as enum ('invited', 'active', 'removed');

-- One row per role: a person can be both admin and practitioner.
create table memberships (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null references practices,
  user_id uuid not null references users,
  role member_role not null,
  status membership_status not null default 'active',
  unique (user_id, practice_id, role)
);
create index on memberships (practice_id, role);
call protect_practice_table('memberships');
create policy admins_manage on memberships using ((select scope_is_admin()));
