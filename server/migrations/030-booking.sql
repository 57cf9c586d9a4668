create table services (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null references practices,
  name text not null,
  duration_min integer not null check (duration_min > 0),
  price_minor integer not null check (price_minor >= 0),
  deposit_minor integer not null check (deposit_minor between 0 and price_minor),
  active boolean not null default true,
  unique (practice_id, id)
);
call protect_catalogue_table('services');

-- Availability is these weekly hours less time off. Both are kept as the practice's clocks show them.
create table working_hours (
  practice_id uuid not null references practices,
  practitioner_id uuid not null references users,
  weekday integer not null check (weekday between 1 and 7),
  "from" text not null,
  "to" text not null
);
create index on working_hours (practitioner_id);
call protect_catalogue_table('working_hours');
create policy own_hours on working_hours using (practitioner_id = (select scope_practitioner()));

create table time_off (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null references practices,
  practitioner_id uuid not null references users,
  first_date date not null,
  last_date date not null,
  "from" text not null,
  "to" text not null
);
create index on time_off (practitioner_id, last_date);
call protect_catalogue_table('time_off');
create policy own_time_off on time_off using (practitioner_id = (select scope_practitioner()));

create type cancel_reason as enum ('client', 'practice', 'hold_ended', 'payment_declined');

create type booking_status as enum (
  'pending_payment', 'confirmed', 'in_waiting', 'in_progress', 'completed', 'cancelled', 'no_show');

create table bookings (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null,
  client_profile_id uuid not null,
  practitioner_id uuid not null references users,
  service_id uuid not null,
  start timestamptz not null,
  "end" timestamptz not null check ("end" > start),
  status booking_status not null,
  -- Cleared on confirmation, so a cancelled booking that has one was only ever a hold.
  hold_expires_at timestamptz,
  -- The price and terms as they stood when it was booked.
  price_minor integer not null,
  deposit_minor integer not null,
  currency text not null,
  cancellation_hours integer not null,
  late_cancel_refund_pct integer not null,
  paid_minor integer not null default 0 check (paid_minor >= 0),
  package_credit_id uuid,
  credit_restored boolean not null default false,
  cancel_reason cancel_reason,
  -- The share of what was paid that goes back: none until it is cancelled or missed.
  refund_pct integer not null default 0,
  -- Counts moves and the cancellation, so that calendars replace their copy.
  revision integer not null default 0,
  terms_accepted_at timestamptz not null,
  call_id text not null default gen_random_uuid()::text,
  unique (practice_id, id),
  foreign key (practice_id, client_profile_id) references client_profiles (practice_id, id) on delete cascade,
  foreign key (practice_id, service_id) references services (practice_id, id),
  constraint one_booking_at_a_time exclude using gist (practitioner_id with =, tstzrange(start, "end") with &&)
    where (status in ('pending_payment', 'confirmed', 'in_waiting', 'in_progress'))
);
create index on bookings (practitioner_id, start);
create index on bookings (client_profile_id, start);
create index on bookings (practice_id, start);
call protect_practice_table('bookings');
create policy client_and_staff on bookings using (
  practitioner_id = (select scope_practitioner())
  or client_profile_id = any ((select scope_profiles())::uuid[])
  or (select scope_is_admin()));
create index on bookings (practice_id) where status = 'pending_payment';
create index on bookings (practice_id, start)
  where status in ('pending_payment', 'confirmed', 'in_waiting', 'in_progress');

-- When a practitioner is taken, and nothing about by whom. A lapsed hold takes nothing.
create function busy_times(practitioner uuid, except_booking uuid)
returns table (start timestamptz, "end" timestamptz)
language sql stable security definer set search_path = public as $$
  select b.start, b."end" from bookings b
  where b.practitioner_id = practitioner and b.id is distinct from except_booking
    and b.status in ('pending_payment', 'confirmed', 'in_waiting', 'in_progress')
    and (b.status <> 'pending_payment' or b.hold_expires_at > scope_now())
    -- No session is longer than a day, and the bound lets the index skip the past.
    and b.start > scope_now() - interval '1 day' and b."end" > scope_now()
$$;

-- Changes to one practice's diary and money go one at a time, so racing requests cannot deadlock on the
-- constraint or spend a credit twice. Lapsed holds are cleared first, whoever made them.
create function lock_diary(practice uuid default scope_practice()) returns void
language sql security definer set search_path = public as $$
  select pg_advisory_xact_lock(hashtextextended('diary ' || practice, 0));
  update bookings set status = 'cancelled', cancel_reason = 'hold_ended', refund_pct = 100
  where practice_id = practice and status = 'pending_payment' and hold_expires_at <= scope_now();
$$;

-- A next session that the practitioner proposed. It holds nothing.
create table session_suggestions (
  client_profile_id uuid primary key,
  practice_id uuid not null,
  service_id uuid not null,
  start timestamptz not null,
  foreign key (practice_id, client_profile_id) references client_profiles (practice_id, id) on delete cascade,
  foreign key (practice_id, service_id) references services (practice_id, id)
);
call protect_practice_table('session_suggestions');
create policy client_and_practitioner on session_suggestions using (
  client_profile_id = any ((select scope_profiles())::uuid[])
  or exists (select from client_profiles
    where id = client_profile_id and practitioner_id = (select scope_practitioner())));
