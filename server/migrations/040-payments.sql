create table packages (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null references practices,
  name text not null,
  sessions integer not null check (sessions > 0),
  price_minor integer not null check (price_minor > 0),
  valid_days integer not null check (valid_days > 0),
  active boolean not null default true,
  unique (practice_id, id)
);
call protect_catalogue_table('packages');

create table package_credits (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null,
  client_profile_id uuid not null,
  package_id uuid not null,
  remaining integer not null check (remaining >= 0),
  expires_at timestamptz not null,
  unique (practice_id, id),
  foreign key (practice_id, client_profile_id) references client_profiles (practice_id, id) on delete cascade,
  foreign key (practice_id, package_id) references packages (practice_id, id)
);
create index on package_credits (client_profile_id);

alter table bookings add foreign key (practice_id, package_credit_id) references package_credits (practice_id, id);
create index on bookings (package_credit_id) where package_credit_id is not null;

create type payment_kind as enum ('deposit', 'full', 'balance', 'package', 'refund');
create type payment_status as enum ('pending', 'succeeded', 'failed', 'refunded');
create type payment_provider as enum ('test', 'direct');

create table payments (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null,
  client_profile_id uuid not null,
  booking_id uuid,
  package_id uuid,
  -- What the package gave when it was bought.
  package_sessions integer,
  package_valid_days integer,
  amount_minor integer not null check (amount_minor > 0),
  currency text not null,
  kind payment_kind not null,
  status payment_status not null default 'pending',
  provider payment_provider not null,
  provider_ref text not null,
  -- When the client said "I have paid".
  claimed_at timestamptz,
  -- When a test payment will succeed.
  succeeds_at timestamptz,
  created_at timestamptz not null default scope_now(),
  settled_at timestamptz,
  check ((booking_id is null) <> (package_id is null)),
  foreign key (practice_id, client_profile_id) references client_profiles (practice_id, id) on delete cascade,
  foreign key (practice_id, booking_id) references bookings (practice_id, id) on delete cascade,
  foreign key (practice_id, package_id) references packages (practice_id, id)
);
create index on payments (booking_id);
create index on payments (client_profile_id);
create index on payments (practice_id, created_at);
create index on payments (practice_id, created_at)
  where status = 'pending' and (claimed_at is not null or kind = 'refund');

-- A former practitioner still settles the money of the sessions that stayed hers.
call protect_practice_table('payments');
create policy client_and_staff on payments using (
  client_profile_id = any ((select scope_profiles())::uuid[])
  or (select scope_is_admin())
  or (select practitioner_id from client_profiles where id = client_profile_id) = (select scope_practitioner())
  or (select practitioner_id from bookings where id = booking_id) = (select scope_practitioner()));

call protect_practice_table('package_credits');
create policy client_and_staff on package_credits using (
  client_profile_id = any ((select scope_profiles())::uuid[])
  or (select scope_is_admin())
  or (select practitioner_id from client_profiles where id = client_profile_id) = (select scope_practitioner())
  or exists (select from bookings where package_credit_id = package_credits.id));
