import type { StaffRole } from '@hypno/contract/practices/administration';

export const staffRoles: Record<StaffRole, { label: string; description: string }> = {
  practitioner: { label: 'Practitioner', description: 'Sees their own clients in the app.' },
  admin: { label: 'Admin', description: 'Runs the practice on this site.' },
};
