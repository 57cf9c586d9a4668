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
  hold_expires_at timestamptz,
  -- The price and terms as they stood when it was booked.
  price_minor integer not null,
  deposit_minor integer not null,
  currency text not null,
  cancellation_hours integer not null,
  late_cancel_refund_pct integer not null,
  paid_minor integer not null default 0 check (paid_minor >= 0),
  package_credit_id uuid,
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
