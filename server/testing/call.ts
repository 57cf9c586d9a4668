import { randomUUID } from 'node:crypto';
import type { Person } from './people';

/** One device of a person, with the socket events of a booking's room. Each gives the acknowledgement. */
export async function deviceOf(person: Person, bookingId: string, attempt = randomUUID()) {
  const socket = await person.connect();
  const send = (event: string, payload: unknown = { bookingId }) => socket.emitWithAck(event, payload);
  return {
    socket,
    attempt,
    send,
    join: (mode = 'enter') => send('room:join', { bookingId, attempt, mode }),
    heard: (event: string) => socket.heard.filter(([name]) => name === event).map(([, payload]) => payload),
  };
}

/** A device that has joined the room. For a client, that is the waiting room. */
export async function seated(person: Person, bookingId: string) {
  const device = await deviceOf(person, bookingId);
  const reply = await device.join();
  if (!reply.ok) throw new Error(`Could not join: ${reply.message}`);
  return device;
}
