-- Requests run as this role, under row security. The owner is not bound by it, and is kept for
-- sign-in, jobs, migrations and backup.
do $$
begin
  create role hypnotherapy_scoped nologin;
exception when duplicate_object or unique_violation then null;
end $$;

do $$
begin
  set local role hypnotherapy_scoped;
  reset role;
exception when insufficient_privilege then
  grant hypnotherapy_scoped to current_user;
end $$;

grant usage on schema public to hypnotherapy_scoped;
alter default privileges grant select, insert, update, delete on tables to hypnotherapy_scoped;
alter default privileges grant usage on sequences to hypnotherapy_scoped;

create extension if not exists btree_gist;

-- Who is asking. Policies call these as (select f()), which PostgreSQL evaluates once per query.
create function scope_user() returns uuid language sql stable
  return nullif(current_setting('scope.user_id', true), '')::uuid;

create function scope_practice() returns uuid language sql stable
  return nullif(current_setting('scope.practice_id', true), '')::uuid;

-- The user's id while they are a practitioner of this practice, else null.
create function scope_practitioner() returns uuid language sql stable
  return nullif(current_setting('scope.practitioner_id', true), '')::uuid;

create function scope_is_admin() returns boolean language sql stable
  return coalesce(current_setting('scope.is_admin', true) = 'true', false);

-- The profiles that the user manages as a client or guardian.
create function scope_profiles() returns uuid[] language sql stable
  return nullif(current_setting('scope.profile_ids', true), '')::uuid[];

-- The profiles whose clients agreed that this practitioner sees records made with earlier ones.
create function scope_histories() returns uuid[] language sql stable
  return nullif(current_setting('scope.history_ids', true), '')::uuid[];

-- The server's clock, which tests can set.
create function scope_now() returns timestamptz language sql stable
  return coalesce(nullif(current_setting('scope.now', true), '')::timestamptz, now());

-- Keeps a table's rows inside their practice, whatever its other policies allow.
create procedure protect_practice_table(name regclass) language plpgsql as $$
begin
  execute format('alter table %s enable row level security', name);
  execute format(
    'create policy own_practice on %s as restrictive using (practice_id = (select scope_practice()))', name);
end $$;

-- For what every member reads and only admins change.
create procedure protect_catalogue_table(name regclass) language plpgsql as $$
begin
  call protect_practice_table(name);
  execute format('create policy members_read on %s for select using (true)', name);
  execute format('create policy admins_write on %s using ((select scope_is_admin()))', name);
end $$;

-- For records between a client and the practitioner they were made with. Admins see none.
create procedure protect_clinical_table(name regclass) language plpgsql as $$
begin
  call protect_practice_table(name);
  execute format('create policy client_and_practitioner on %s using (
    practitioner_id = (select scope_practitioner())
    or client_profile_id = any ((select scope_profiles())::uuid[])
    or client_profile_id = any ((select scope_histories())::uuid[]))', name);
end $$;
