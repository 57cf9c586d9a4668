create type content_kind as enum ('recording', 'activity');
create type recording_ending as enum ('awake', 'asleep');

create table content_items (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null references practices,
  kind content_kind not null,
  title text not null,
  media_key text,
  duration_ms integer check (duration_ms > 0),
  duration_sec integer generated always as ((duration_ms + 500) / 1000) stored,
  prompt text,
  ending recording_ending,
  return_to_alertness boolean not null default false,
  -- Set on a personal recording, which is a clinical record.
  client_profile_id uuid,
  practitioner_id uuid references users,
  created_at timestamptz not null default scope_now(),
  archived_at timestamptz,
  unique (practice_id, id),
  foreign key (practice_id, media_key) references media (practice_id, key),
  foreign key (practice_id, client_profile_id) references client_profiles (practice_id, id) on delete cascade
);
create index on content_items (media_key);
create index on content_items (practice_id, client_profile_id);
create unique index one_return_to_alertness on content_items (practice_id) where return_to_alertness;
call protect_practice_table('content_items');
create policy staff_library on content_items using (
  client_profile_id is null and ((select scope_practitioner()) is not null or (select scope_is_admin())));
create policy personal_recordings on content_items using (
  client_profile_id is not null and (
    practitioner_id = (select scope_practitioner()) or client_profile_id = any ((select scope_histories())::uuid[])));
create policy members_hear_return on content_items for select using (return_to_alertness);

create policy library_files on media for select
  using (exists (select from content_items where media_key = media.key));
