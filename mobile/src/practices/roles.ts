import type { Role } from '@hypno/contract/practices/schemas';

const roleNames: Record<Role, string> = { client: 'Client', practitioner: 'Practitioner', admin: 'Admin' };

export function describeRoles(roles: Role[]): string {
  return roles.map((role) => roleNames[role]).join(' · ');
}
