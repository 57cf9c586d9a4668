import { sql } from 'kysely';
import type { Scope } from '../platform/scope';
import type { Work } from '../platform/work';
import type { BookingRow } from './change-status';

export interface Parties {
  clientUserId: string;
  /** Null once the account no longer reaches the profile, as when a child has turned 18. */
  clientEmail: string | null;
  /** Set when a guardian reads the client's mail. */
  childName: string | null;
  practitionerId: string;
  practitionerName: string;
  practitionerEmail: string;
  timezone: string;
}

/** The people to tell about a booking or a payment. Without a practitioner, it is the profile's own. */
export async function readParties(
  { db }: Work,
  about: { clientProfileId: string; practitionerId?: string },
): Promise<Parties> {
  const { rows } = await sql<Parties>`
    select p.managed_by_user_id as client_user_id, practices.timezone,
      case when (not p.has_guardian or is_minor(p.date_of_birth, practices.timezone)) and exists (
        select from memberships m where m.user_id = client.id and m.practice_id = p.practice_id
          and m.role = 'client' and m.status = 'active') then client.email end as client_email,
      case when p.has_guardian then p.name end as child_name,
      her.id as practitioner_id, her.display_name as practitioner_name, her.email as practitioner_email
    from client_profiles p
    join practices on practices.id = p.practice_id
    left join users client on client.id = p.managed_by_user_id
    join users her on her.id = coalesce(${about.practitionerId ?? null}, p.practitioner_id)
    where p.id = ${about.clientProfileId}`.execute(db);
  return rows[0] as Parties;
}

export async function announceToParties(
  work: Work,
  about: { clientProfileId: string; practitionerId?: string },
): Promise<void> {
  const { clientUserId, practitionerId } = await readParties(work, about);
  work.announce('booking', [clientUserId, practitionerId]);
  work.announce('payments', [clientUserId, practitionerId]);
}

export const isStaff = ({ roles }: Scope): boolean => roles.some((role) => role !== 'client');

/** Row security says the same for a client, but only said like this does it use the index. */
export const OF_OWN_PROFILES = sql<boolean>`client_profile_id = any (scope_profiles())`;

export async function managesProfile({ db }: Scope, profileId: string): Promise<boolean> {
  const { rows } = await sql<{ manages: boolean }>`
    select ${profileId}::uuid = any (scope_profiles()) as manages`.execute(db);
  return rows[0]?.manages ?? false;
}

/** Someone who is both staff and this booking's client is held to the client's terms. */
export async function actorFor(
  scope: Scope,
  booking: BookingRow,
): Promise<'client' | 'practitioner' | 'admin'> {
  if (await managesProfile(scope, booking.clientProfileId)) return 'client';
  return booking.practitionerId === scope.userId ? 'practitioner' : 'admin';
}
