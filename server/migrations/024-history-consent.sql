-- The client has said yes or no to sharing earlier records with the present practitioner.
alter table client_profiles add column history_answered boolean not null default false;
