-- A note is its rows that have not been replaced: one, or more while edits from two devices await merging.
-- The replaced rows are its revisions.
create table session_notes (
  id bigint generated always as identity primary key,
  practice_id uuid not null,
  booking_id uuid not null,
  practitioner_id uuid not null references users,
  body text not null, -- encrypted
  version jsonb not null,
  replaced boolean not null default false,
  created_at timestamptz not null default scope_now(),
  updated_at timestamptz not null default scope_now(),
  foreign key (practice_id, booking_id) references bookings (practice_id, id) on delete cascade
);
create index on session_notes (booking_id);
call protect_practice_table('session_notes');
create policy author_only on session_notes using (practitioner_id = (select scope_practitioner()));

-- She wrote a note, or said that none is needed. Kept here so that finding the rest reads no history.
alter table bookings add column wrapped_up boolean not null default false;
create index on bookings (practitioner_id, start) where status = 'completed' and not wrapped_up;
