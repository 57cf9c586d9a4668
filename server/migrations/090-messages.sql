-- Between two people about one profile. A new practitioner, or a young person who takes the profile
-- over from a guardian, starts a new one.
create table conversations (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null,
  client_profile_id uuid not null,
  client_user_id uuid not null references users,
  practitioner_id uuid not null references users,
  last_position integer not null default 0,
  last_sent_at timestamptz,
  unique (client_profile_id, client_user_id, practitioner_id),
  unique (practice_id, id),
  foreign key (practice_id, client_profile_id) references client_profiles (practice_id, id) on delete cascade
);
create index on conversations (practitioner_id, last_sent_at);
create index on conversations (client_user_id);
call protect_practice_table('conversations');
create policy own_pair on conversations using (
  practitioner_id = (select scope_practitioner())
  or (client_user_id = (select scope_user()) and client_profile_id = any ((select scope_profiles())::uuid[])));

create table messages (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null,
  client_profile_id uuid not null,
  conversation_id uuid not null,
  position integer not null,
  sender_user_id uuid not null references users,
  recipient_user_id uuid not null references users,
  -- Encrypted.
  body text not null,
  sent_at timestamptz not null default scope_now(),
  read_at timestamptz,
  unique (conversation_id, position),
  foreign key (practice_id, conversation_id) references conversations (practice_id, id) on delete cascade
);
create index on messages (recipient_user_id, conversation_id) where read_at is null;
call protect_practice_table('messages');
create policy own_pair on messages using (exists (select from conversations c where c.id = conversation_id));
create policy sender_writes on messages as restrictive for insert
  with check (sender_user_id = (select scope_user()));
create policy recipient_marks_read on messages as restrictive for update
  using (recipient_user_id = (select scope_user()));
