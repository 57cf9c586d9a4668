import { useQuery } from '@tanstack/react-query';
import { client } from '@/api/client';
import { personStore } from '@/api/person-store';
import { queryClient } from '@/api/query-client';
import { askToNotify, notifyPermission } from '@/device/notifications';
import { platform } from '@/device/platform';
import type { NotifyPermission } from '@/device/reminders';
import { LocalPushGateway } from './push-gateway';

export const useNotificationChoices = personStore('notifications', {
  sessions: true,
  messages: true,
  offerDeclined: false,
  deviceToken: '',
});

export const push = new LocalPushGateway(async (token) => {
  await client.POST('/device-tokens', { body: { token, platform } });
});

const queryKey = ['notify-permission'];

/** A query, so that it is read again when the user comes back from the system's settings. */
export function useNotifyPermission(): NotifyPermission | undefined {
  return useQuery({ queryKey, queryFn: notifyPermission, meta: { persist: false } }).data;
}

export async function turnOnNotifications(): Promise<void> {
  await askToNotify();
  await queryClient.invalidateQueries({ queryKey });
}
