import { personStore } from '@/api/person-store';

export const useListeningPreferences = personStore('listening-preferences', {
  safetyAcknowledged: false,
  /** "21:30", or null for no reminder. */
  reminderTime: null as string | null,
  /** The listen whose rating was last declined. */
  unratedListenId: null as string | null,
});
