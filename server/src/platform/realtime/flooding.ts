import { MINUTE } from '@hypno/contract/time';
import type { SocketServer } from './sockets';

/** Drops the connection of a socket that sends more events in a minute than its user may send requests. */
export function dropFloodingSockets(io: SocketServer, perMinute: number): void {
  io.on('connection', (socket) => {
    let since = Date.now();
    let events = 0;
    socket.onAny(() => {
      if (Date.now() - since > MINUTE) [since, events] = [Date.now(), 0];
      if (++events > perMinute) socket.conn.close();
    });
  });
}
