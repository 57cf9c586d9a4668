-- No keys to users or profiles: an entry outlives the records that it speaks of.
create table audit_log (
  id bigint generated always as identity primary key,
  practice_id uuid not null references practices,
  user_id uuid not null,
  client_profile_id uuid not null,
  action text not null,
  record text not null,
  at timestamptz not null default scope_now()
);
create index on audit_log (practice_id, id);
create index on audit_log (client_profile_id, id);
call protect_practice_table('audit_log');
create policy members_append on audit_log for insert with check (user_id = (select scope_user()));
create policy admins_read on audit_log for select using ((select scope_is_admin()));

create function refuse_audit_change() returns trigger language plpgsql as $$
begin
  raise exception 'The audit log is append-only.';
end $$;
create trigger append_only before update or delete on audit_log
  for each statement execute function refuse_audit_change();
