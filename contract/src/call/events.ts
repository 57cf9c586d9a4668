import type { BookingStatus } from '../booking/status';
import type { Reply } from '../reply';
import type { IceServer, JoinRequest, RoomRequest, Side, Signal } from './schemas';

/** A place in the room. It outlives a dropped socket, so that media which still flows is left alone. */
export interface Seat {
  attempt: string;
  connected: boolean;
}

/** The whole room, sent after every change. A device ignores a version older than the one it holds. */
export interface RoomState {
  bookingId: string;
  version: number;
  status: BookingStatus;
  /** Counts send-backs and endings, each of which needs a new peer connection. */
  sitting: number;
  admittedAt: string | null;
  seats: Record<Side, Seat | null>;
}

type RoomCommand = (request: RoomRequest, reply: (result: Reply<RoomState>) => void) => void;

export interface CallClientEvents {
  'room:join': (
    request: JoinRequest,
    reply: (result: Reply<{ room: RoomState; iceServers: IceServer[] }>) => void,
  ) => void;
  'room:leave': RoomCommand;
  'room:admit': RoomCommand;
  'room:send-back': RoomCommand;
  'call:end': RoomCommand;
  'call:signal': (signal: Signal, reply: (result: Reply) => void) => void;
}

export interface CallServerEvents {
  /** The room changed, and nobody is admitted. */
  'room:waiting': (room: RoomState) => void;
  /** The room changed, and its session is in progress. */
  'room:admitted': (room: RoomState) => void;
  'call:end': (room: RoomState) => void;
  /** Another device of the same person took the seat. */
  'room:replaced': () => void;
  'call:signal': (signal: Signal) => void;
}
