import { type Selectable, sql } from 'kysely';
import type { ClientProfiles } from '../../generated/tables';
import { notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';

/** A profile that the caller manages as a client or guardian. Seeing it as staff is not enough. */
export function readOwnProfile({ db }: Scope, id: string): Promise<Selectable<ClientProfiles>> {
  return db
    .selectFrom('clientProfiles')
    .selectAll()
    .where('id', '=', id)
    .where(sql<boolean>`id = any (scope_profiles())`)
    .executeTakeFirstOrThrow(() => notFound('that client'));
}
