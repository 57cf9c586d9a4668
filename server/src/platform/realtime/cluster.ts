import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Cipher } from '../cipher';
import { loggable } from '../failures';
import type { Platform } from '../platform';

interface ClusterMessage {
  data?: unknown;
}

/** What Socket.IO's cluster adapters have in common; its types keep these two protected. */
interface ClusterTransport {
  doPublish(message: ClusterMessage): Promise<string>;
  onMessage(message: ClusterMessage): void;
}

/**
 * The adapter would keep large events in a table as plain text. Compressing them first also keeps a call's
 * offer within one notification, where the candidates that follow cannot overtake it.
 */
function sealEvents(adapter: ClusterTransport, cipher: Cipher, onError: (error: unknown) => void): void {
  const publish = adapter.doPublish.bind(adapter);
  const receive = adapter.onMessage.bind(adapter);
  adapter.doPublish = async ({ data, ...message }) => {
    const sealed = cipher.encryptBytes(deflateRawSync(JSON.stringify({ data }))).toString('base64');
    // Not awaited: this server's own sockets need not wait for the others to be told.
    publish({ ...message, data: sealed }).catch(onError);
    return '';
  };
  adapter.onMessage = ({ data, ...message }) => {
    const opened = inflateRawSync(cipher.decryptBytes(Buffer.from(String(data), 'base64')));
    receive({ ...message, ...JSON.parse(opened.toString()) });
  };
}

/** Lets servers on one PostgreSQL reach each other's sockets. Gives the function that leaves again. */
export function joinCluster({ io, cipher, log }: Platform, connectionString: string): () => Promise<void> {
  const onError = (error: unknown): void => log.warn(loggable(error), 'other servers could not be told');
  const settings = { connectionString, connectionTimeoutMillis: 15_000, keepAlive: true };
  // One connection, so that events leave in order. They need not outlive a crash.
  const publisher = new pg.Pool({ ...settings, max: 1, options: '-c synchronous_commit=off' }).on('error', onError);
  let listener: pg.Client | undefined;

  // The adapter never gives a lost connection back, so its listener cannot come from a pool.
  async function connect(): Promise<pg.Client> {
    const client = new pg.Client(settings).on('error', onError);
    await client.connect();
    // Events were missed meanwhile. Devices that lose their connection come back and refetch.
    if (listener) for (const socket of io.sockets.sockets.values()) socket.conn.close();
    listener = client;
    return Object.assign(client, { release: () => {} });
  }

  const pool = { connect, query: publisher.query.bind(publisher) } as unknown as pg.Pool;
  io.adapter(createAdapter(pool, { tableName: 'socket_attachments', errorHandler: onError }));
  sealEvents(io.sockets.adapter as unknown as ClusterTransport, cipher, onError);

  return async () => {
    await listener?.removeAllListeners('end').end();
    await publisher.end();
  };
}
