create type form_requirement as enum ('once', 'every_booking', 'optional');

-- The draft that an admin edits. Clients only ever meet its published versions.
create table form_templates (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null references practices,
  title text not null,
  introduction text not null default '',
  fields jsonb not null default '[]',
  source_pdf_key text,
  page_count integer,
  requirement form_requirement not null default 'once',
  published_version integer,
  -- A submission of an earlier version than this no longer counts.
  oldest_valid_version integer not null default 1,
  archived_at timestamptz,
  created_at timestamptz not null default scope_now(),
  updated_at timestamptz not null default scope_now(),
  unique (practice_id, id),
  foreign key (practice_id, source_pdf_key) references media (practice_id, key)
);
call protect_practice_table('form_templates');
create policy members_read_published on form_templates for select using (published_version is not null);
create policy admins_write on form_templates using ((select scope_is_admin()));

create policy form_readers on media for select
  using (exists (select from form_templates where source_pdf_key = media.key));

-- No policy allows a change, so a submission can always be read as it was signed.
create table form_versions (
  practice_id uuid not null,
  template_id uuid not null,
  version integer not null,
  title text not null,
  introduction text not null,
  fields jsonb not null,
  source_pdf_key text,
  page_count integer,
  primary key (practice_id, template_id, version),
  foreign key (practice_id, template_id) references form_templates (practice_id, id)
);
call protect_practice_table('form_versions');
create policy members_read on form_versions for select using (true);
create policy admins_publish on form_versions for insert with check ((select scope_is_admin()));

create table form_submissions (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null,
  client_profile_id uuid not null,
  practitioner_id uuid not null references users,
  template_id uuid not null,
  version integer not null,
  booking_id uuid,
  -- Encrypted, and with the signatures in it.
  answers text not null,
  signer_user_id uuid not null references users,
  signer_name text not null,
  signed_as_guardian boolean not null,
  submitted_at timestamptz not null default scope_now(),
  foreign key (practice_id, client_profile_id) references client_profiles (practice_id, id) on delete cascade,
  foreign key (practice_id, template_id, version) references form_versions,
  foreign key (practice_id, booking_id) references bookings (practice_id, id) on delete set null (booking_id)
);
create index on form_submissions (client_profile_id, template_id, version);
create index on form_submissions (client_profile_id, submitted_at);
create index on form_submissions (booking_id) where booking_id is not null;
call protect_clinical_table('form_submissions');
create policy signer_submits on form_submissions as restrictive for insert with check (
  signer_user_id = (select scope_user()) and client_profile_id = any ((select scope_profiles())::uuid[]));
create policy never_changed on form_submissions as restrictive for update using (false);
create policy never_withdrawn on form_submissions as restrictive for delete using (false);

create table form_drafts (
  practice_id uuid not null,
  client_profile_id uuid not null,
  template_id uuid not null,
  author_user_id uuid not null references users on delete cascade,
  -- Encrypted. Null once the form is submitted, so that a draft which syncs late does not come back.
  answers text,
  saved_at timestamptz not null,
  primary key (client_profile_id, template_id, author_user_id),
  foreign key (practice_id, client_profile_id) references client_profiles (practice_id, id) on delete cascade,
  foreign key (practice_id, template_id) references form_templates (practice_id, id)
);
call protect_practice_table('form_drafts');
create policy author_only on form_drafts using (
  author_user_id = (select scope_user()) and client_profile_id = any ((select scope_profiles())::uuid[]));

-- The required forms that a booking still waits for, oldest first. It looks past row security, because
-- an admin or a new practitioner may know that a form is complete without reading it.
create function missing_form_ids(booking uuid) returns uuid[]
language plpgsql stable security definer set search_path = public as $$
begin
  return array(
    select t.id from bookings b join form_templates t using (practice_id)
    where b.id = booking and t.published_version is not null and t.archived_at is null
      and case t.requirement
        when 'once' then not exists (
          select from form_submissions s
          where s.client_profile_id = b.client_profile_id and s.template_id = t.id
            and s.version >= t.oldest_valid_version)
        when 'every_booking' then not exists (
          select from form_submissions s
          where s.booking_id = b.id and s.template_id = t.id and s.version >= t.oldest_valid_version)
        else false
      end
    order by t.created_at, t.id);
end $$;
