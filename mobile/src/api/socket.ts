import type { ClientEvents, ServerEvents } from '@hypno/contract/events';
import type { Reply } from '@hypno/contract/reply';
import { SECOND } from '@hypno/contract/time';
import { useEffect, useEffectEvent } from 'react';
import { io, type Socket } from 'socket.io-client';
import { serverUrl } from '@/device/server-url';
import { ApiError, unreachable } from './errors';
import { retryPromptly } from './prompt-retries';

type Acknowledged<Event extends keyof ClientEvents> = Extract<
  Parameters<Parameters<ClientEvents[Event]>[1]>[0],
  { ok: true }
>['data'];

const ACKNOWLEDGE_WITHIN = 10 * SECOND;

/** The app's socket for live updates and messages. Its listeners outlast sign-ins. A call opens its own. */
export const socket: Socket<ServerEvents, ClientEvents> = io(serverUrl, {
  transports: ['websocket'],
  forceNew: true,
  autoConnect: false,
  reconnectionDelay: 500,
  reconnectionDelayMax: 5 * SECOND,
});
retryPromptly(socket);

/** Sends an event and gives its acknowledged data, or throws an `ApiError`. */
export async function emit<Event extends keyof ClientEvents>(
  event: Event,
  payload: Parameters<ClientEvents[Event]>[0],
): Promise<Acknowledged<Event>> {
  // Left to itself the library would hold the event, and send it stale after the next connect.
  if (!socket.connected) throw unreachable();
  const reply: Reply<Acknowledged<Event>> = await (socket as Socket)
    .timeout(ACKNOWLEDGE_WITHIN)
    .emitWithAck(event as string, payload)
    .catch(() => Promise.reject(unreachable()));
  if (!reply.ok) throw new ApiError(reply.status, reply);
  return reply.data;
}

export function useSocketEvent<Event extends keyof ServerEvents>(
  event: Event,
  listener: (payload: Parameters<ServerEvents[Event]>[0]) => void,
): void {
  const onEvent = useEffectEvent(listener);
  useEffect(() => {
    const relay = (payload: never): void => onEvent(payload);
    (socket as Socket).on(event as string, relay as never);
    return () => void (socket as Socket).off(event as string, relay as never);
  }, [event]);
}
