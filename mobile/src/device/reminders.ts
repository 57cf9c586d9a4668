import type { Instant } from '@hypno/contract/time';

/** It may show on a lock screen, so it holds no name and nothing clinical. */
export interface Notice {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
  evenWhileOpen?: boolean;
}

export interface Reminder extends Notice {
  id: string;
  at: Instant;
}

export type NotifyPermission = 'granted' | 'unasked' | 'denied';

/** iOS holds 64 for the whole app, which the groups share. */
const PER_GROUP = 21;

export function upcomingReminders(reminders: Reminder[], now: number): Reminder[] {
  return reminders
    .filter(({ at }) => Date.parse(at) > now)
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .slice(0, PER_GROUP);
}
