create table signin_codes (
  id bigint generated always as identity primary key,
  email text not null,
  code_digest text not null,
  wrong_tries integer not null default 0,
  created_at timestamptz not null,
  used_at timestamptz
);
create index on signin_codes (email, created_at);
alter table signin_codes enable row level security;

create table tokens (
  digest text primary key,
  user_id uuid not null references users on delete cascade,
  practice_id uuid references practices,
  last_used_at timestamptz not null
);
create index on tokens (user_id);
alter table tokens enable row level security;

-- Binds the rest of the transaction to one member. Gives their roles: none if they are no member.
create function enter_scope(member uuid, practice uuid) returns text[] language plpgsql as $$
declare
  roles text[] := array(
    select role::text from memberships where user_id = member and practice_id = practice and status = 'active');
  profile_ids uuid[] := '{}';
  history_ids uuid[] := '{}';
begin
  if 'client' = any (roles) then
    profile_ids := array(
      select p.id from client_profiles p join practices on practices.id = p.practice_id
      where p.managed_by_user_id = member and p.practice_id = practice
        and (not p.has_guardian or is_minor(p.date_of_birth, practices.timezone)));
  end if;
  if 'practitioner' = any (roles) then
    history_ids := array(
      select id from client_profiles where practitioner_id = member and practice_id = practice and history_shared);
  end if;
  perform
    set_config('scope.user_id', member::text, true),
    set_config('scope.practice_id', case when roles <> '{}' then practice::text else '' end, true),
    set_config('scope.practitioner_id', case when 'practitioner' = any (roles) then member::text else '' end, true),
    set_config('scope.is_admin', ('admin' = any (roles))::text, true),
    set_config('scope.profile_ids', profile_ids::text, true),
    set_config('scope.history_ids', history_ids::text, true),
    set_config('role', 'hypnotherapy_scoped', true);
  return roles;
end $$;

-- Checks a token and enters its scope, in one round trip. All fields are null for a dead token.
create function enter_token_scope(
  token_digest text, moment text, out user_id uuid, out practice_id uuid, out roles text[])
language plpgsql as $$
declare
  last_use timestamptz;
begin
  perform set_config('scope.now', moment, true);
  select t.user_id, t.practice_id, t.last_used_at into user_id, practice_id, last_use
  from tokens t where t.digest = token_digest and t.last_used_at > moment::timestamptz - interval '30 days';
  if not found then return; end if;
  -- Once an hour is enough, and keeps reading from writing.
  if last_use < moment::timestamptz - interval '1 hour' then
    update tokens set last_used_at = moment::timestamptz
    where digest = (select digest from tokens where digest = token_digest for update skip locked);
  end if;
  roles := enter_scope(user_id, practice_id);
end $$;
