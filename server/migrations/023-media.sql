-- A file is readable by whoever can read a record that points at it: each such table adds a policy.
create table media (
  key text primary key,
  practice_id uuid not null references practices,
  content_type text not null,
  bytes bigint not null,
  encrypted boolean not null default false,
  -- How long a link must last beyond the usual, so that it outlasts a recording.
  duration_sec integer not null default 0,
  unique (practice_id, key)
);
call protect_practice_table('media');
create policy members_add on media for insert with check (true);
