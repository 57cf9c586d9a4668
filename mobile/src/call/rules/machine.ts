import { isOpen } from '@hypno/contract/booking/status';
import type { RoomState, Seat } from '@hypno/contract/call/events';
import type { Side } from '@hypno/contract/call/schemas';
import type { Problem } from '@hypno/contract/reply';

/** How long a call retries before it gives up and offers Rejoin. */
export const RETRY_MS = 30_000;

export type Outcome =
  | { kind: 'left' | 'ended' | 'replaced' }
  | { kind: 'lost'; midSession: boolean }
  | { kind: 'refused'; refusal: Problem };

/** One attempt to be in a room, from entering until its outcome. Rejoin starts another. */
export interface CallState {
  bookingId: string;
  side: Side;
  attempt: string;
  room: RoomState | null;
  /** Names the peer connection that should exist. Both sides derive the same name from the room. */
  link: string | null;
  flowing: boolean;
  /** Whether the two were in session together, and neither has chosen to go since. */
  met: boolean;
  troubleSince: number | null;
  outcome: Outcome | null;
}

export type CallEvent =
  | { type: 'room'; room: RoomState }
  | { type: 'flow'; link: string; flowing: boolean }
  | { type: 'refused'; refusal: Problem }
  | { type: 'tick' | 'leave' | 'replaced' };

export type Stage = 'entering' | 'waiting' | 'alone' | 'connecting' | 'talking' | 'reconnecting' | 'over';

export function startState(bookingId: string, side: Side, attempt: string, now: number): CallState {
  return {
    bookingId,
    side,
    attempt,
    room: null,
    link: null,
    flowing: false,
    met: false,
    troubleSince: now,
    outcome: null,
  };
}

export function isAdmitted(state: CallState): boolean {
  return state.outcome === null && state.room?.status === 'in_progress';
}

export function otherSeat({ room, side }: CallState): Seat | null {
  return room?.seats[side === 'client' ? 'practitioner' : 'client'] ?? null;
}

export function stageOf(state: CallState): Stage {
  if (state.outcome) return 'over';
  if (!state.room) return 'entering';
  if (!isAdmitted(state)) return 'waiting';
  if (state.flowing) return 'talking';
  if (state.met) return 'reconnecting';
  return state.link ? 'connecting' : 'alone';
}

function finish(state: CallState, outcome: Outcome): CallState {
  return { ...state, link: null, flowing: false, troubleSince: null, outcome };
}

function linkFor(state: CallState, { seats: { client, practitioner }, sitting }: RoomState): string | null {
  if (!client || !practitioner) return null;
  const link = `${client.attempt}.${practitioner.attempt}.${sitting}`;
  // A dropped socket says nothing about media, so a link that has carried any is kept.
  const proven = link === state.link && (state.flowing || state.met);
  return proven || (client.connected && practitioner.connected) ? link : null;
}

function acceptRoom(state: CallState, room: RoomState): CallState {
  if (room.bookingId !== state.bookingId || room.version <= (state.room?.version ?? -1)) return state;
  if (!isOpen(room.status)) return finish({ ...state, room }, { kind: 'ended' });
  // A room from before this attempt was seated, or after it lost its seat; `replaced` settles the latter.
  if (room.seats[state.side]?.attempt !== state.attempt) return state;

  const link = linkFor(state, room);
  const next = { ...state, room, link, flowing: state.flowing && link === state.link };
  const together = otherSeat(next) !== null && room.sitting === state.room?.sitting;
  // A new link deserves the full time to connect.
  const fresh = state.room === null || (link !== null && link !== state.link);
  return { ...next, met: state.met && together, troubleSince: fresh ? null : state.troubleSince };
}

function settle(state: CallState, now: number): CallState {
  if (state.outcome) return state;
  const met = isAdmitted(state) && (state.met || state.flowing);
  const troubled = ['entering', 'connecting', 'reconnecting'].includes(stageOf({ ...state, met }));
  const troubleSince = troubled ? (state.troubleSince ?? now) : null;
  if (troubleSince !== null && now - troubleSince >= RETRY_MS) {
    return finish(state, { kind: 'lost', midSession: met });
  }
  return met === state.met && troubleSince === state.troubleSince ? state : { ...state, met, troubleSince };
}

/** Returns the same object when the event changes nothing. */
export function advance(state: CallState, event: CallEvent, now: number): CallState {
  if (state.outcome) return state;
  switch (event.type) {
    case 'room':
      return settle(acceptRoom(state, event.room), now);
    case 'flow':
      if (event.link !== state.link || event.flowing === state.flowing) return state;
      return settle({ ...state, flowing: event.flowing }, now);
    case 'tick':
      return settle(state, now);
    case 'refused':
      return finish(state, { kind: 'refused', refusal: event.refusal });
    case 'leave':
      return finish(state, { kind: 'left' });
    case 'replaced':
      return finish(state, { kind: 'replaced' });
  }
}
