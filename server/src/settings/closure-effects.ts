import type { DeletionEffects } from '@hypno/contract/settings/schemas';
import type { Instant } from '@hypno/contract/time';
import { sql } from 'kysely';
import type { Work } from '../platform/work';

export interface Holding {
  practiceId: string;
  practiceName: string;
  profileIds: string[];
  children: string[];
}

/** The profiles that are a user's to give up, by practice. A child who has turned 18 is no longer among them. */
export function readHoldings({ db }: Work, userId: string): Promise<Holding[]> {
  return db
    .selectFrom('clientProfiles')
    .innerJoin('practices', 'practices.id', 'clientProfiles.practiceId')
    .select([
      'practices.id as practiceId',
      'practices.name as practiceName',
      sql<string[]>`array_agg(client_profiles.id::text)`.as('profileIds'),
      sql<string[]>`coalesce(array_agg(client_profiles.name) filter (where has_guardian), '{}')`.as(
        'children',
      ),
    ])
    .where('managedByUserId', '=', userId)
    .where(sql<boolean>`(not has_guardian or is_minor(date_of_birth, timezone))`)
    .groupBy('practices.id')
    .orderBy('practices.name')
    .execute();
}

export function readBookingsAfter(
  { db }: Work,
  profileIds: string[],
  moment: Instant,
): Promise<{ id: string; start: Instant }[]> {
  return db
    .selectFrom('bookings')
    .select(['id', 'start'])
    .where('clientProfileId', 'in', profileIds)
    .where('status', '=', 'confirmed')
    .where('start', '>', moment)
    .orderBy('start')
    .execute();
}

export function readUnsentRefunds({ db }: Work, profileIds: string[]): Promise<DeletionEffects['refunds']> {
  return db
    .selectFrom('payments')
    .select(['amountMinor', 'currency'])
    .where('clientProfileId', 'in', profileIds)
    .where((is) => is.and({ kind: 'refund', status: 'pending' }))
    .execute();
}

export async function readEffects(work: Work, holding: Holding, closesAt: Instant): Promise<DeletionEffects> {
  const { practiceName, children, profileIds } = holding;
  const credits = await work.db
    .selectFrom('packageCredits')
    .select('remaining')
    .where('clientProfileId', 'in', profileIds)
    .where('expiresAt', '>', work.now)
    .execute();
  return {
    practiceName,
    children,
    bookings: (await readBookingsAfter(work, profileIds, closesAt)).map(({ start }) => start),
    credits: credits.reduce((sum, { remaining }) => sum + remaining, 0),
    refunds: await readUnsentRefunds(work, profileIds),
  };
}

/** A practice must not lose a practitioner or its last admin unawares, so staff leave the team first. */
export async function readObstacle({ db }: Work, userId: string): Promise<string | null> {
  const team = await db
    .selectFrom('memberships')
    .innerJoin('practices', 'practices.id', 'memberships.practiceId')
    .select('name')
    .where((is) => is.and({ userId, status: 'active' }))
    .where('role', '<>', 'client')
    .executeTakeFirst();
  return team
    ? `You are on the team of ${team.name}. An admin must first remove you from it, on the website.`
    : null;
}
