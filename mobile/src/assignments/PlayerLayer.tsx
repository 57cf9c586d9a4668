import type { Assignment } from '@hypno/contract/assignments/schemas';
import { MINUTE } from '@hypno/contract/time';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { client } from '@/api/client';
import { serverNow } from '@/api/clock';
import { useOnline } from '@/api/connection';
import { useMember } from '@/api/identity';
import { useCallIsLive } from '@/call/call-store';
import { replaceReminders } from '@/device/notifications';
import { deviceUtcOffsetMin } from './device-work';
import { keysToFetchAhead, mediaKeysOf, reconcileDownloads } from './downloads/download-store';
import { reminderTimes } from './list/reminder-times';
import { MiniPlayer } from './player/MiniPlayer';
import { closePlayer } from './player/player-store';
import { useListeningPreferences } from './preferences';
import { useOwnAssignments } from './queries';

/** The mini-player, and the chores that keep each of a client's profiles ready for a night offline. */
export function PlayerLayer(): ReactNode {
  const member = useMember();
  // The layer is remade for each practice, and a recording does not follow its listener into another.
  useEffect(() => closePlayer, []);
  if (member?.role !== 'client') return null;
  return (
    <>
      {member.profiles.map(({ id }) => (
        <Chores key={id} profileId={id} />
      ))}
      <MiniPlayer />
    </>
  );
}

function Chores({ profileId }: { profileId: string }): ReactNode {
  const list = useOwnAssignments(profileId).data;
  useDeviceSync(profileId);
  useDownloadAhead(profileId, list?.assignments);
  useDailyReminder(profileId, list);
  return null;
}

/** A query, so that it goes again whenever the app is reopened or reconnects. */
function useDeviceSync(id: string): void {
  useQuery({
    queryKey: ['device-sync', id],
    enabled: useOnline(),
    staleTime: MINUTE,
    meta: { persist: false },
    queryFn: async () => {
      const body = { utcOffsetMin: deviceUtcOffsetMin(serverNow()) };
      await client.PUT('/clients/{id}/device-sync', { params: { path: { id } }, body });
      return body;
    },
  });
}

function useDownloadAhead(profileId: string, assignments: Assignment[] | undefined): void {
  const online = useOnline();
  const inCall = useCallIsLive();
  // As text, so that progress on an assignment does not retry a failed download every few seconds.
  const keys = assignments && JSON.stringify([mediaKeysOf(assignments), keysToFetchAhead(assignments)]);
  useEffect(() => {
    if (!keys) return;
    const [all, ahead] = JSON.parse(keys) as [string[], string[]];
    void reconcileDownloads(profileId, all, online && !inCall ? ahead : []);
  }, [profileId, keys, online, inCall]);
}

function useDailyReminder(profileId: string, list: { assignments: Assignment[]; today: string } | undefined): void {
  const time = useListeningPreferences((preferences) => preferences.reminderTime);
  const moments = list && time ? reminderTimes(list.assignments, list.today, time, new Date()) : [];
  const plan = list && JSON.stringify(moments);
  useEffect(() => {
    if (!plan) return;
    const reminders = (JSON.parse(plan) as string[]).map((at) => ({
      id: at,
      at,
      title: 'A little time for you',
      body: 'There is something waiting, whenever you are ready.',
      path: '/assignments',
    }));
    void replaceReminders(`assignments-${profileId}`, reminders);
  }, [profileId, plan]);
}
