import { createHash } from 'node:crypto';
import type { Role } from '@hypno/contract/practices/schemas';
import { sql } from 'kysely';
import pg from 'pg';
import { type Access, requireAccess } from './access';
import type { Platform } from './platform';
import { forbidden, signedOut } from './refusal';
import { transact, type Work } from './work';

export interface Member {
  userId: string;
  practiceId: string;
  roles: Role[];
}

/** A transaction under row security, for one member of one practice. */
export interface Scope extends Work, Member {
  /** Notes that this member read or changed a client's clinical records. `record` is their kind, never text. */
  audit(action: 'read' | 'change', record: string, clientProfileId: string): Promise<void>;
}

/** A transaction outside row security, for what a user does before or across practices. */
export interface Account extends Work {
  userId: string;
  practiceId: string | null;
  roles: Role[];
  tokenDigest: string;
  /** The same transaction, with its announcements and jobs in another practice. */
  inPractice(practiceId: string): Work;
}

export interface TokenRow {
  userId: string | null;
  practiceId: string | null;
  roles: Role[] | null;
}

export const digestToken = (token: string): string => createHash('sha256').update(token).digest('hex');

const enterTokenScope = (tokenDigest: string) => (now: string) =>
  `select * from enter_token_scope(${pg.escapeLiteral(tokenDigest)}, '${now}')`;

/** A token ends with its practice's membership. */
function holderOf({ userId, practiceId, roles }: TokenRow): Pick<Account, 'userId' | 'practiceId' | 'roles'> {
  if (!userId || !roles || (practiceId && roles.length === 0)) throw signedOut();
  return { userId, practiceId, roles };
}

/** Turns the answer of the database's `enter_token_scope` into a member with this access, or refuses. */
export function memberOf(row: TokenRow, access: Access): Member {
  const { userId, practiceId, roles } = holderOf(row);
  if (!practiceId) throw forbidden('Join a practice first.');
  requireAccess(access, roles);
  return { userId, practiceId, roles };
}

function scopeOf(work: Work, member: Member): Scope {
  const { userId, practiceId } = member;
  return {
    ...work,
    ...member,
    async audit(action, record, clientProfileId) {
      await work.db
        .insertInto('auditLog')
        .values({ practiceId, userId, clientProfileId, action, record })
        .execute();
    },
  };
}

export function withToken<Result>(
  platform: Platform,
  tokenDigest: string,
  access: Access,
  body: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  return transact<TokenRow, Result>(platform, enterTokenScope(tokenDigest), (row, workIn) => {
    const member = memberOf(row, access);
    return body(scopeOf(workIn(member.practiceId), member));
  });
}

/** Acts for a member who sent no token: in a job, or on a page that they reached by a sealed link. */
export function asMember<Result>(
  platform: Platform,
  { userId, practiceId }: Omit<Member, 'roles'>,
  body: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  const opening = (now: string): string =>
    `select set_config('scope.now', '${now}', true);
     select enter_scope(${pg.escapeLiteral(userId)}, ${pg.escapeLiteral(practiceId)}) as roles`;
  return transact<{ roles: Role[] }, Result>(platform, opening, ({ roles }, workIn) =>
    body(scopeOf(workIn(practiceId), memberOf({ userId, practiceId, roles }, 'member'))),
  );
}

export function withAccount<Result>(
  platform: Platform,
  tokenDigest: string,
  access: Access,
  body: (account: Account) => Promise<Result>,
): Promise<Result> {
  return transact<TokenRow, Result>(platform, enterTokenScope(tokenDigest), async (row, workIn) => {
    const holder = access === 'user' ? holderOf(row) : memberOf(row, access);
    const work = workIn(holder.practiceId);
    await sql`set local role none`.execute(work.db);
    return body({ ...work, ...holder, tokenDigest, inPractice: workIn });
  });
}
