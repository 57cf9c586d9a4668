import type { ClientProfile } from '@hypno/contract/clients/profile';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { DB } from '../../generated/tables';
import { notFound } from '../platform/refusal';
import type { Work } from '../platform/work';

function selectProfiles({
  db,
}: Work): SelectQueryBuilder<DB, 'clientProfiles' | 'practices' | 'users', ClientProfile> {
  return db
    .selectFrom('clientProfiles')
    .innerJoin('practices', 'practices.id', 'clientProfiles.practiceId')
    .innerJoin('users', 'users.id', 'clientProfiles.practitionerId')
    .selectAll('clientProfiles')
    .select([
      'users.displayName as practitionerName',
      sql<boolean>`is_minor(date_of_birth, timezone)`.as('isMinor'),
    ]);
}

/** In a scope, this is a 404 for a profile that the caller may not see. */
export function readProfile(work: Work, id: string): Promise<ClientProfile> {
  return selectProfiles(work)
    .where('clientProfiles.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('that client'));
}

/** The caller's own profile, then their children's. */
export function readManagedProfiles(work: Work): Promise<ClientProfile[]> {
  return selectProfiles(work)
    .where(sql<boolean>`client_profiles.id = any (scope_profiles())`)
    .orderBy('hasGuardian')
    .orderBy('clientProfiles.createdAt')
    .execute();
}
