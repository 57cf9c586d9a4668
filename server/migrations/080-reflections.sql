create table reflections (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null,
  client_profile_id uuid not null,
  author_user_id uuid not null references users,
  -- Encrypted.
  body text not null,
  version jsonb not null default '{}',
  -- Set on a text that was kept because that reflection was edited in two places at once.
  copy_of_id uuid,
  shared boolean not null default false,
  shared_at timestamptz,
  sharing_chosen_at timestamptz,
  -- Whom it is shared with, and when she first opened it.
  practitioner_id uuid references users,
  seen_at timestamptz,
  created_at timestamptz not null default scope_now(),
  updated_at timestamptz not null default scope_now(),
  check (shared = (shared_at is not null) and shared = (practitioner_id is not null)),
  foreign key (practice_id, client_profile_id) references client_profiles (practice_id, id) on delete cascade
);
create index on reflections (client_profile_id, created_at, id);
create index on reflections (client_profile_id, shared_at) where shared;
create index on reflections (copy_of_id) where copy_of_id is not null;
create index on reflections (practitioner_id) where shared and seen_at is null;

call protect_practice_table('reflections');
-- By author, so that a young person who takes a profile over does not inherit the guardian's.
create policy author on reflections using (
  author_user_id = (select scope_user()) and client_profile_id = any ((select scope_profiles())::uuid[]));
create policy practitioner_reads_shared on reflections for select using (
  shared and (
    practitioner_id = (select scope_practitioner())
    or client_profile_id = any ((select scope_histories())::uuid[])));

-- The one change that a practitioner may make to a reflection.
create function mark_reflections_seen(reflection_ids uuid[]) returns void
language sql security definer set search_path = public as $$
  update reflections set seen_at = scope_now()
  where id = any (reflection_ids) and practice_id = scope_practice()
    and practitioner_id = scope_practitioner() and seen_at is null
$$;
