import { needsOutcome } from '@hypno/contract/booking/join-window';
import type { Instant } from '@hypno/contract/time';
import type { PractitionerDay } from '@hypno/contract/today/schemas';
import { formatDay, formatTime } from '@/ui/time';

export interface Need {
  kind: 'outcome' | 'reflection' | 'note' | 'listening';
  clientName: string;
  detail: string;
  /** The screen on which she deals with it. */
  path: string;
}

/** Most pressing first: an outcome settles money, and a client may be waiting to be heard. */
export function needsOf(day: PractitionerDay, now: Instant): Need[] {
  const when = (at: Instant): string => `${formatDay(at, now)}, ${formatTime(at)}`;
  return [
    ...day.unsettled
      .filter((session) => needsOutcome(session, now))
      .map(({ id, clientName, start }): Need => ({
        kind: 'outcome',
        clientName,
        detail: `No outcome · ${when(start)}`,
        path: `/session/${id}`,
      })),
    ...day.newReflections.map(({ clientProfileId, clientName, sharedAt }): Need => ({
      kind: 'reflection',
      clientName,
      detail: `New reflection · ${formatDay(sharedAt, now)}`,
      path: `/reflections/shared/${clientProfileId}`,
    })),
    ...day.withoutNote.map(({ id, clientName, start }): Need => ({
      kind: 'note',
      clientName,
      detail: `No note · ${when(start)}`,
      path: `/wrap-up/${id}`,
    })),
    ...day.stoppedListening.map(({ clientProfileId, clientName, lastListenedOn }): Need => ({
      kind: 'listening',
      clientName,
      detail: lastListenedOn
        ? `Not listened since ${formatDay(lastListenedOn, now)}`
        : 'Has not started listening',
      path: `/client/${clientProfileId}`,
    })),
  ];
}
