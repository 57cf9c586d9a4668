-- A shared reflection goes on being edited, and its author is told that her present practitioner reads it.
-- So, unlike a signed form, it does not stay with a former one.
create policy present_practitioner_only on reflections as restrictive for select using (
  author_user_id = (select scope_user())
  or (select practitioner_id from client_profiles where id = client_profile_id) = (select scope_practitioner()));

-- A token is refused once its membership has ended. Deleting it keeps a later invitation from reviving it.
create function end_tokens_of_leaver(leaver uuid) returns void
language sql security definer set search_path = public as $$
  delete from tokens
  where user_id = leaver and practice_id = scope_practice() and not exists (
    select from memberships where user_id = leaver and practice_id = scope_practice() and status = 'active')
$$;
