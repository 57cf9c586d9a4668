import { joinRequestSchema, roomRequestSchema, signalSchema } from '@hypno/contract/call/schemas';
import type { Platform } from '../platform/platform';
import type { SocketEvents } from '../platform/realtime/events';
import { forbidden } from '../platform/refusal';
import { admit, endSession, sendBack } from './admission';
import { iceServersFor } from './ice-servers';
import { seatChannel, seatOf } from './room';
import { leaveSeat, takeSeat } from './seats';

export function callSockets(events: SocketEvents, { io }: Platform): void {
  events.on('room:join', { access: 'member', schema: joinRequestSchema }, async (scope, request, socket) => ({
    room: await takeSeat(scope, io, socket, request),
    iceServers: iceServersFor(scope),
  }));

  events.on('room:leave', { access: 'member', schema: roomRequestSchema }, (scope, { bookingId }, socket) =>
    leaveSeat(scope, io, socket, bookingId),
  );

  const hers = { access: 'practitioner', schema: roomRequestSchema } as const;
  events.on('room:admit', hers, (scope, request) => admit(scope, io, request));
  events.on('room:send-back', hers, (scope, request) => sendBack(scope, io, request));
  events.on('call:end', hers, (scope, request) => endSession(scope, io, request));

  // A signal names no recipient: it can only go to the other seat of the sender's own room.
  events.onDirect('call:signal', signalSchema, (signal, socket) => {
    const seat = seatOf(socket);
    if (!seat) throw forbidden('You are not in a session.');
    io.to(seatChannel(seat.bookingId, seat.side === 'client' ? 'practitioner' : 'client')).emit(
      'call:signal',
      signal,
    );
  });
}
