import type { AppRole } from '@/api/identity';

export const tabLabels = {
  home: 'Home',
  sessions: 'Sessions',
  assignments: 'Assignments',
  today: 'Today',
  clients: 'Clients',
  messages: 'Messages',
  profile: 'Profile',
} as const;

export type TabName = keyof typeof tabLabels;

export const tabsByRole: Record<AppRole, readonly [TabName, ...TabName[]]> = {
  client: ['home', 'sessions', 'assignments', 'messages', 'profile'],
  practitioner: ['today', 'clients', 'messages', 'profile'],
};
