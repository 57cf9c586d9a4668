-- An assignment keeps its own copy of the library item, so replacing or archiving that never alters it.
create table assignments (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null references practices,
  client_profile_id uuid not null,
  practitioner_id uuid not null references users,
  content_item_id uuid not null,
  kind content_kind not null,
  title text not null,
  media_key text,
  duration_sec integer check (duration_sec > 0),
  ending recording_ending,
  prompt text,
  note text not null, -- encrypted
  starts_on date not null,
  due_date date,
  repeat_weekdays integer[],
  repeat_ends_on date,
  paused boolean not null default false,
  withdrawn_at timestamptz,
  -- The last day on which it is current, or infinity while a one-off waits. Lists read by this.
  closes_on date not null default 'infinity',
  -- The first day asked for since the recording was last played. One long past means listening has stopped.
  awaited_on date,
  created_at timestamptz not null default scope_now(),
  unique (practice_id, id),
  foreign key (practice_id, client_profile_id) references client_profiles (practice_id, id) on delete cascade,
  foreign key (practice_id, content_item_id) references content_items (practice_id, id) on delete cascade,
  check ((repeat_weekdays is null) = (repeat_ends_on is null)),
  check (due_date is null or repeat_ends_on is null)
);
create index on assignments (client_profile_id, closes_on);
create index on assignments (practitioner_id, awaited_on) where awaited_on is not null;
create index on assignments (content_item_id);
create index on assignments (media_key, client_profile_id);
call protect_clinical_table('assignments');

create policy assigned_recordings on media for select using (exists (
  select from assignments where media_key = media.key and client_profile_id = any ((select scope_profiles())::uuid[])));

-- A corrected title or awake/asleep mark does reach clients: the mark is a matter of safety.
create function pass_on_library_correction() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  update assignments set title = new.title, ending = new.ending where content_item_id = new.id;
  return null;
end $$;
create trigger library_correction after update on content_items for each row
  when (old.title <> new.title or old.ending is distinct from new.ending)
  execute function pass_on_library_correction();

-- A repeat has a row for each of its days. A one-off has a single row, on the day it was completed, else its
-- due date, else the day it was assigned.
create table assignment_occurrences (
  assignment_id uuid not null,
  day date not null,
  practice_id uuid not null references practices,
  client_profile_id uuid not null,
  practitioner_id uuid not null references users,
  paused boolean not null default false,
  withdrawn boolean not null default false,
  heard jsonb not null default '[]',
  completed_at timestamptz,
  primary key (assignment_id, day),
  foreign key (practice_id, assignment_id) references assignments (practice_id, id) on delete cascade
);
create index on assignment_occurrences (client_profile_id, day);
call protect_clinical_table('assignment_occurrences');

create table listens (
  assignment_id uuid not null,
  id uuid not null,
  practice_id uuid not null references practices,
  client_profile_id uuid not null,
  practitioner_id uuid not null references users,
  revision integer not null,
  started_at timestamptz not null,
  utc_offset_min integer not null,
  day date not null,
  last_heard_at timestamptz not null,
  ranges jsonb not null,
  position_sec integer not null,
  rating_before integer check (rating_before between 0 and 10),
  rating_after integer check (rating_after between 0 and 10),
  primary key (assignment_id, id),
  foreign key (practice_id, assignment_id) references assignments (practice_id, id) on delete cascade
);
create index on listens (client_profile_id, day);
create index on listens (assignment_id, day);
create index on listens (assignment_id, last_heard_at, id);
call protect_clinical_table('listens');

create table activity_answers (
  assignment_id uuid not null,
  id uuid not null,
  practice_id uuid not null references practices,
  client_profile_id uuid not null,
  practitioner_id uuid not null references users,
  answered_at timestamptz not null,
  day date not null,
  response text not null, -- encrypted
  primary key (assignment_id, id),
  foreign key (practice_id, assignment_id) references assignments (practice_id, id) on delete cascade
);
create index on activity_answers (client_profile_id, day);
create index on activity_answers (assignment_id, answered_at, id);
call protect_clinical_table('activity_answers');

-- When a client's device was last in touch, and what its clock showed.
create table device_syncs (
  client_profile_id uuid primary key,
  practice_id uuid not null references practices,
  utc_offset_min integer not null,
  synced_at timestamptz not null,
  foreign key (practice_id, client_profile_id) references client_profiles (practice_id, id) on delete cascade
);
call protect_practice_table('device_syncs');
create policy client_writes on device_syncs using (client_profile_id = any ((select scope_profiles())::uuid[]));
create policy practitioner_reads on device_syncs for select using (
  (select practitioner_id from client_profiles where id = client_profile_id) = (select scope_practitioner()));

-- The client's own day, which turns at 04:00. Until their device has synced, practice time stands in.
create function client_day(profile uuid, at timestamptz) returns date language plpgsql stable as $$
begin
  return (coalesce(
    (select (at at time zone 'UTC') + make_interval(mins => utc_offset_min)
     from device_syncs where client_profile_id = profile),
    (select at at time zone timezone from practices where id = scope_practice())
  ) - interval '4 hours')::date;
end $$;

-- Completion leaves out what is withdrawn, and anything unfinished that is paused or whose day is not over.
create function counts_for_completion(it assignment_occurrences, today date) returns boolean language sql immutable
  as $$ select not it.withdrawn and (it.completed_at is not null or (not it.paused and it.day < today)) $$;

create function homework_between(profile uuid, since date, today date)
returns table (completed integer, counted integer) language sql stable as $$
  select count(completed_at)::integer, count(*)::integer
  from assignment_occurrences occurrence
  where client_profile_id = profile and day between since and today and counts_for_completion(occurrence, today)
$$;

-- Clients with a running recording who have played nothing since a day that asked for it, 3 to 30 days ago.
create function stopped_listening(practitioner uuid, today date)
returns table (client_profile_id uuid, last_listened_on date) language sql stable as $$
  select quiet.client_profile_id, latest.day
  from (
    select client_profile_id, max(awaited_on) as awaited_on from assignments
    where practitioner_id = practitioner and awaited_on between today - 30 and today - 3 and closes_on >= today
    group by client_profile_id
  ) quiet
  left join lateral (
    select day from listens where client_profile_id = quiet.client_profile_id order by day desc limit 1
  ) latest on true
  where (latest.day is null or latest.day < quiet.awaited_on)
    and (select practitioner_id from client_profiles where id = quiet.client_profile_id) = practitioner
$$;
