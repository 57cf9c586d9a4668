import type { SentMessage } from '@hypno/contract/messages/schemas';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

export interface UnsentMessage {
  id: string;
  body: string;
  writtenAt: string;
  /** Why the server would not take it. */
  refusal?: string | null;
}

export interface Bubble {
  id: string;
  body: string;
  at: string;
  mine: boolean;
  state: 'sent' | 'read' | 'queued' | 'refused';
  refusal?: string | null;
  startsDay: boolean;
  /** The last of a run from one person, under which its time and state are written. */
  endsRun: boolean;
}

const RUN_MINUTES = 5;

export function toBubbles(sent: SentMessage[], unsent: UnsentMessage[], myUserId: string): Bubble[] {
  const arrived = new Set(sent.map(({ id }) => id));
  const all: Omit<Bubble, 'startsDay' | 'endsRun'>[] = [
    ...sent.map(({ id, body, sentAt, senderUserId, readAt }) => {
      const mine = senderUserId === myUserId;
      return { id, body, at: sentAt, mine, state: mine && readAt ? ('read' as const) : ('sent' as const) };
    }),
    ...unsent
      .filter(({ id }) => !arrived.has(id))
      .map(({ writtenAt, ...message }) => ({
        ...message,
        at: writtenAt,
        mine: true,
        state: message.refusal ? ('refused' as const) : ('queued' as const),
      })),
  ];

  return all.map((message, index) => {
    const [previous, next] = [all[index - 1], all[index + 1]];
    const runGoesOn =
      next?.mine === message.mine &&
      next.state === message.state &&
      isSameDay(next.at, message.at) &&
      differenceInMinutes(next.at, message.at) < RUN_MINUTES;
    return {
      ...message,
      startsDay: !previous || !isSameDay(previous.at, message.at),
      endsRun: !runGoesOn || message.state === 'refused',
    };
  });
}
