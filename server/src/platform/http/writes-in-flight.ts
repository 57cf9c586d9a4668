import { EventEmitter, once } from 'node:events';
import { SECOND } from '@hypno/contract/time';
import { Refusal } from '../refusal';
import type { Api } from './api';

// Docker kills a container ten seconds after asking it to stop.
const GRACE = 7 * SECOND;

/** Gives the first step of a shutdown: it refuses new writes, and lets those under way be answered. */
export function trackWrites(app: Api): () => Promise<void> {
  const writes = new EventEmitter();
  let underWay = 0;
  let stopping = false;

  app.addHook('onRequest', (request, reply, done) => {
    if (request.method === 'GET' || request.method === 'HEAD') return done();
    if (stopping) return done(new Refusal(503, 'unavailable', 'The server is restarting. Please try again.'));
    underWay++;
    reply.raw.once('close', () => --underWay === 0 && writes.emit('answered'));
    done();
  });

  return async () => {
    stopping = true;
    if (underWay > 0) await once(writes, 'answered', { signal: AbortSignal.timeout(GRACE) }).catch(() => {});
  };
}
