create table client_profiles (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null references practices,
  managed_by_user_id uuid not null references users,
  has_guardian boolean not null default false,
  name text not null,
  date_of_birth date not null,
  practitioner_id uuid not null references users,
  -- They keep the client's name, for the sessions and notes that stay theirs.
  former_practitioner_ids uuid[] not null default '{}',
  -- The client agreed that the present practitioner sees records made with earlier ones.
  history_shared boolean not null default false,
  created_at timestamptz not null default scope_now(),
  unique (practice_id, id)
);
create index on client_profiles (managed_by_user_id);
create index on client_profiles (practice_id, practitioner_id);
create index on client_profiles (practitioner_id) where history_shared;

call protect_practice_table('client_profiles');
create policy client_and_staff on client_profiles using (
  practitioner_id = (select scope_practitioner())
  or id = any ((select scope_profiles())::uuid[])
  or (select scope_is_admin()));
create policy former_practitioners_read on client_profiles for select
  using ((select scope_practitioner()) = any (former_practitioner_ids));

create function record_practitioner_change() returns trigger language plpgsql as $$
begin
  new.former_practitioner_ids :=
    array_remove(old.former_practitioner_ids, new.practitioner_id) || old.practitioner_id;
  new.history_shared := false;
  return new;
end $$;
create trigger practitioner_change before update on client_profiles for each row
  when (old.practitioner_id <> new.practitioner_id) execute function record_practitioner_change();

-- Someone born on 29 February comes of age on 1 March.
create function is_minor(date_of_birth date, timezone text) returns boolean language sql stable
  return date_of_birth > ((scope_now() at time zone timezone)::date - interval '18 years')::date;

create policy staff_and_known_clients_read on memberships for select using (
  user_id = (select scope_user())
  or role <> 'client'
  or exists (select from client_profiles where managed_by_user_id = memberships.user_id));

alter table users enable row level security;
create policy known_people_read on users for select
  using (id = (select scope_user()) or exists (select from memberships where user_id = users.id));

create table invitations (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null references practices,
  -- For staff, the admin who invited them.
  practitioner_id uuid not null references users,
  role member_role not null default 'client',
  -- Set when a young person is invited to take this profile over.
  client_profile_id uuid,
  code text not null unique,
  email text not null,
  created_at timestamptz not null default scope_now(),
  expires_at timestamptz not null,
  used_at timestamptz,
  revoked_at timestamptz,
  foreign key (practice_id, client_profile_id) references client_profiles (practice_id, id) on delete cascade
);
create index on invitations (practice_id, practitioner_id);
call protect_practice_table('invitations');
create policy inviters on invitations using (
  (role = 'client' and practitioner_id = (select scope_practitioner())) or (select scope_is_admin()));
