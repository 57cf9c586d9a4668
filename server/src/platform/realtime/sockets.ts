import type { Server as HttpServer } from 'node:http';
import type { ClientEvents, ServerEvents } from '@hypno/contract/events';
import { SOCKET_MESSAGE_BYTES } from '@hypno/contract/limits';
import { type DefaultEventsMap, Server, type Socket } from 'socket.io';

export interface SocketIdentity {
  userId: string;
  practiceId: string;
  tokenDigest: string;
}

export type SocketServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketIdentity>;
export type MemberSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, SocketIdentity>;

/** Every socket is in these three rooms. Disconnecting a room's sockets is how access is withdrawn. */
export const practiceRoom = (practiceId: string): string => `practice:${practiceId}`;
export const memberRoom = (practiceId: string, userId: string): string => `member:${practiceId}:${userId}`;
export const tokenRoom = (tokenDigest: string): string => `token:${tokenDigest}`;

export function createSocketServer(http: HttpServer): SocketServer {
  return new Server(http, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: SOCKET_MESSAGE_BYTES,
    // The defaults take 45 seconds to notice that someone has left the waiting room.
    pingInterval: 3000,
    pingTimeout: 4000,
  });
}
