-- What has happened in a booking's room. Waiting and admission are the booking's own status.
create table call_rooms (
  booking_id uuid primary key,
  practice_id uuid not null,
  version integer not null default 0,
  sitting integer not null default 0,
  first_waited_at timestamptz,
  waiting_since timestamptz,
  filling_forms_until timestamptz,
  late_minutes integer not null default 0,
  waiting_mail_sent boolean not null default false,
  admitted_at timestamptz,
  ended_at timestamptz,
  foreign key (practice_id, booking_id) references bookings (practice_id, id) on delete cascade
);

create type call_side as enum ('client', 'practitioner');

create table call_seats (
  booking_id uuid not null,
  side call_side not null,
  practice_id uuid not null,
  attempt text not null,
  -- Null once the socket has dropped. The seat itself stays until its holder leaves.
  socket_id text,
  -- A lease that the socket's server renews. It measures real time, so it is not on the server's clock.
  seen_at timestamptz not null default clock_timestamp(),
  primary key (booking_id, side),
  foreign key (practice_id, booking_id) references bookings (practice_id, id) on delete cascade
);
create index on call_seats (socket_id);
create index on call_seats (practice_id);

-- Staff who can see the booking also see whether its client came, since a no-show depends on that.
call protect_practice_table('call_rooms');
create policy with_its_booking on call_rooms using (exists (select from bookings where id = booking_id));

call protect_practice_table('call_seats');
create policy its_two_people on call_seats using (exists (
  select from bookings where id = booking_id and (
    practitioner_id = (select scope_practitioner())
    or client_profile_id = any ((select scope_profiles())::uuid[]))));

create table check_ins (
  booking_id uuid primary key,
  practice_id uuid not null,
  client_profile_id uuid not null,
  practitioner_id uuid not null references users,
  -- Encrypted JSON.
  answers text not null,
  confirmed_at timestamptz not null,
  foreign key (practice_id, booking_id) references bookings (practice_id, id) on delete cascade,
  foreign key (practice_id, client_profile_id) references client_profiles (practice_id, id) on delete cascade
);
create index on check_ins (client_profile_id, confirmed_at);
call protect_clinical_table('check_ins');

-- A session that is moved starts afresh: nobody has come to it or been late for it.
create function clear_call_room() returns trigger language plpgsql security definer set search_path = public as $$
begin
  update call_rooms set first_waited_at = null, waiting_since = null, filling_forms_until = null,
    late_minutes = 0, waiting_mail_sent = false, admitted_at = null
  where booking_id = new.id;
  delete from call_seats where booking_id = new.id and socket_id is null;
  return new;
end $$;
create trigger moved after update of start on bookings for each row
  when (old.start <> new.start) execute function clear_call_room();

-- Whether a booking's practitioner is in its room or in another session, and nothing about whose.
create function practitioner_whereabouts(booking uuid) returns table (here boolean, busy boolean, overrunning boolean)
language sql stable security definer set search_path = public as $$
  select
    coalesce(bool_or(hers.id = mine.id), false),
    coalesce(bool_or(hers.id <> mine.id and hers.status = 'in_progress'), false),
    coalesce(bool_or(hers.id <> mine.id and hers.status = 'in_progress' and hers."end" <= scope_now()), false)
  from bookings mine
  join call_seats seat on seat.practice_id = mine.practice_id and seat.side = 'practitioner' and seat.socket_id is not null
  join bookings hers on hers.id = seat.booking_id and hers.practitioner_id = mine.practitioner_id
  where mine.id = booking and mine.practice_id = scope_practice()
    and (mine.practitioner_id = scope_practitioner() or mine.client_profile_id = any (scope_profiles()))
    and mine.status in ('confirmed', 'in_waiting') and mine.start < scope_now() + interval '1 hour'
$$;
