import { api } from '@/api/client';

/** Across all of the user's conversations in this practice, their children's included. */
export function useUnreadCount(): number {
  return api.useQuery('get', '/messages/unread', {}, { meta: { topics: ['messages'] } }).data?.unread ?? 0;
}
