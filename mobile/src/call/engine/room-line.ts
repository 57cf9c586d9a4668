import type { CallClientEvents, CallServerEvents, RoomState } from '@hypno/contract/call/events';
import type { IceServer, JoinRequest, Signal } from '@hypno/contract/call/schemas';
import type { Problem } from '@hypno/contract/reply';
import type { Socket } from 'socket.io-client';
import { retryPromptly } from '@/api/prompt-retries';

export type CallSocket = Socket<CallServerEvents, CallClientEvents>;
export type RoomCommand = 'room:leave' | 'room:admit' | 'room:send-back' | 'call:end';

const REPLY_MS = 8000;
const RETRY_MS = 1000;
const PINGS = 3;

export interface RoomListener {
  onRoom: (room: RoomState) => void;
  onSignal: (signal: Signal) => void;
  onRefused: (refusal: Problem) => void;
  onReplaced: () => void;
  onSeated: (seated: boolean) => void;
}

/** Keeps one attempt seated in its room through any number of dropped sockets. */
export class RoomLine {
  iceServers: IceServer[] = [];
  private seated = false;
  private closed = false;
  private early: (() => void)[] = [];
  /** The quickest answer on this socket, since a busy device makes any one answer look slow. */
  private roundTripMs = 0;
  private pingsDue = 0;
  private lastCommand: Promise<unknown> | undefined;
  private retry: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly socket: CallSocket,
    private request: JoinRequest,
    private readonly listener: RoomListener,
  ) {
    socket.on('connect', () => void this.join());
    socket.on('disconnect', () => this.dropped());
    socket.on('connect_error', (error) => {
      const { data } = error as { data?: Problem & { status: number } };
      if (data?.status === 401) listener.onRefused(data);
      else this.dropped();
    });
    for (const event of ['room:waiting', 'room:admitted', 'call:end'] as const) {
      socket.on(event, (room) => this.onceSeated(() => listener.onRoom(room)));
    }
    socket.on('call:signal', (signal) => this.onceSeated(() => listener.onSignal(signal)));
    socket.on('room:replaced', () => listener.onReplaced());
    retryPromptly(socket);
    socket.connect();
  }

  /** Dropped while offline: a signal replayed later would be stale. */
  signal(signal: Signal): void {
    if (!this.seated) return;
    const sentAt = performance.now();
    this.socket.emit('call:signal', signal, () => {
      this.roundTripMs = Math.min(this.roundTripMs, performance.now() - sentAt);
    });
  }

  /** The answer to a join includes the database's time, so a few pings follow it to time the network alone. */
  calibrate(): void {
    if (this.pingsDue-- > 0) this.signal({ kind: 'ping', link: '' });
  }

  /** Signals, and replaces the socket if the server does not answer promptly. A dead one looks alive for seconds. */
  heartbeat(signal: Signal): void {
    if (!this.seated) return;
    const { id } = this.socket;
    this.socket.timeout(Math.max(500, 3 * this.roundTripMs)).emit('call:signal', signal, (silent) => {
      if (silent && this.seated && this.socket.id === id) this.socket.disconnect().connect();
    });
  }

  /** Rejects with a message that is fit to show. */
  async command(command: RoomCommand, sitting?: number): Promise<void> {
    const request = { bookingId: this.request.bookingId, sitting };
    const sent = this.seated ? this.socket.timeout(REPLY_MS).emitWithAck(command, request) : undefined;
    const answered = sent?.catch(() => undefined);
    this.lastCommand = answered;
    const reply = await answered;
    if (!reply) throw new Error('That needs a connection. Try again in a moment.');
    if (!reply.ok) throw new Error(reply.message);
    this.listener.onRoom(reply.data);
  }

  close(): void {
    this.closed = true;
    this.seated = false;
    clearTimeout(this.retry);
    this.socket.off();
    // The news that a session has ended comes before the answer to ending it.
    void Promise.resolve(this.lastCommand).then(() => this.socket.disconnect());
  }

  /** The server may speak before it answers the join, whose answer a peer connection needs. */
  private onceSeated(deliver: () => void): void {
    if (this.seated) deliver();
    else this.early.push(deliver);
  }

  private dropped(): void {
    this.seated = false;
    this.early = [];
    this.listener.onSeated(false);
    // The library retries by itself, except when it was the server that refused or hung up.
    if (!this.socket.active) this.retryLater(() => this.socket.connect());
  }

  private retryLater(action: () => void): void {
    clearTimeout(this.retry);
    this.retry = setTimeout(action, RETRY_MS);
  }

  private async join(): Promise<void> {
    clearTimeout(this.retry);
    const { id } = this.socket;
    const askedAt = performance.now();
    const reply = await this.socket
      .timeout(REPLY_MS)
      .emitWithAck('room:join', this.request)
      .catch(() => undefined);
    if (this.closed || !this.socket.connected || this.socket.id !== id) return;
    if (!reply?.ok) {
      if (reply && reply.status < 429) this.listener.onRefused(reply);
      else this.retryLater(() => void (this.socket.connected && this.join()));
      return;
    }
    this.roundTripMs = Math.min(1000, performance.now() - askedAt);
    this.pingsDue = PINGS;
    this.request = { ...this.request, mode: 'resume' };
    this.iceServers = reply.data.iceServers;
    this.seated = true;
    this.listener.onSeated(true);
    this.listener.onRoom(reply.data.room);
    for (const deliver of this.early.splice(0)) deliver();
  }
}
