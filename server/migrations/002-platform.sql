-- Tables with row security and no policy are out of a request's reach.

create table installation (
  only_row boolean primary key default true check (only_row),
  mode text not null
);
alter table installation enable row level security;

-- Every key that has encrypted something here. The server does not start without all of them.
create table secret_keys (id text primary key);
alter table secret_keys enable row level security;

create table jobs (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  practice_id uuid,
  key text,
  payload text not null,
  run_at timestamptz not null,
  attempts integer not null default 0,
  unique (name, key)
);
create index on jobs (run_at);
alter table jobs enable row level security;

-- A job with the same name and key is replaced. Its new id keeps a run under way from deleting it.
create function schedule_job(job_name text, job_practice uuid, job_key text, job_payload text, job_time timestamptz)
returns void language sql security definer set search_path = public as $$
  insert into jobs (name, practice_id, key, payload, run_at)
  values (job_name, job_practice, job_key, job_payload, job_time)
  on conflict (name, key) do update
    set id = excluded.id, payload = excluded.payload, run_at = excluded.run_at, attempts = 0
$$;
