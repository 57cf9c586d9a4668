import type { ClientEvents } from '@hypno/contract/events';
import type { Reply } from '@hypno/contract/reply';
import type { Socket } from 'socket.io';
import type { ZodType } from 'zod';
import type { MemberAccess } from '../access';
import { loggable, refusalFor } from '../failures';
import type { Platform } from '../platform';
import { digestToken, type Scope, withToken } from '../scope';
import { memberRoom, type MemberSocket, practiceRoom, tokenRoom } from './sockets';

type EventName = keyof ClientEvents;
type DataOf<Name extends EventName> = Parameters<ClientEvents[Name]>[1] extends (reply: infer Answer) => void
  ? Answer extends { ok: true; data: infer Data }
    ? Data
    : never
  : never;

/** What a handler returns or throws is the event's acknowledgement. */
export interface SocketEvents {
  /** Handles an event in a scoped transaction, checking the token again as a request does. */
  on<Name extends EventName, Payload>(
    name: Name,
    rules: { access: MemberAccess; schema: ZodType<Payload> },
    handler: (scope: Scope, payload: Payload, socket: MemberSocket) => Promise<DataOf<Name>>,
  ): void;
  /** Handles an event without the database, for one whose right the socket's rooms already prove. */
  onDirect<Name extends EventName, Payload>(
    name: Name,
    schema: ZodType<Payload>,
    handler: (payload: Payload, socket: MemberSocket) => DataOf<Name> | Promise<DataOf<Name>>,
  ): void;
  names(): string[];
}

export function serveSocketEvents(platform: Platform): SocketEvents {
  const handlers = new Map<string, (payload: unknown, socket: MemberSocket) => unknown>();

  const failure = (error: unknown, event: string): Reply<never> & { ok: false } => {
    const { status, code, message, field } = refusalFor(error);
    if (status >= 500) platform.log.error({ event, ...loggable(error) }, 'a socket event failed');
    return { ok: false, status, code, message, field };
  };

  platform.io.use((socket, next) => {
    const { token } = socket.handshake.auth;
    const tokenDigest = digestToken(typeof token === 'string' ? token : '');
    withToken(platform, tokenDigest, 'member', async ({ userId, practiceId }) => {
      socket.data = { userId, practiceId, tokenDigest };
    }).then(
      () => next(),
      (error: unknown) => {
        const data = failure(error, 'connect');
        next(Object.assign(new Error(data.message), { data }));
      },
    );
  });

  platform.io.on('connection', (socket) => {
    const { userId, practiceId, tokenDigest } = socket.data;
    void socket.join([practiceRoom(practiceId), memberRoom(practiceId, userId), tokenRoom(tokenDigest)]);
    (socket as Socket).onAny(async (name: string, ...args: unknown[]) => {
      const handler = handlers.get(name);
      const acknowledge = args.at(-1);
      if (!handler) return;
      let reply: Reply<unknown>;
      try {
        reply = { ok: true, data: await handler(args[0], socket) };
      } catch (error) {
        reply = failure(error, name);
      }
      if (typeof acknowledge === 'function') acknowledge(reply);
      if (!reply.ok && reply.status === 401) socket.disconnect();
    });
  });

  return {
    on(name, { access, schema }, handler) {
      handlers.set(name, (payload, socket) =>
        withToken(platform, socket.data.tokenDigest, access, (scope) =>
          handler(scope, schema.parse(payload), socket),
        ),
      );
    },
    onDirect(name, schema, handler) {
      handlers.set(name, (payload, socket) => handler(schema.parse(payload), socket));
    },
    names: () => [...handlers.keys()],
  };
}
