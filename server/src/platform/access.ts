import type { Role } from '@hypno/contract/practices/schemas';
import { forbidden } from './refusal';

/** Who may call a route or send an event. Row security then decides which records they reach. */
export type Access = 'public' | 'user' | MemberAccess;
export type MemberAccess = 'member' | 'staff' | Role;

const REFUSALS: Record<Exclude<MemberAccess, 'member'>, string> = {
  client: 'Only a client of this practice can do that.',
  practitioner: 'Only a practitioner can do that.',
  admin: 'Only an admin of this practice can do that.',
  staff: 'Only the practice’s staff can do that.',
};

export function requireAccess(access: Access, roles: Role[]): void {
  if (access === 'public' || access === 'user' || access === 'member') return;
  const allowed = access === 'staff' ? roles.some((role) => role !== 'client') : roles.includes(access);
  if (!allowed) throw forbidden(REFUSALS[access]);
}
