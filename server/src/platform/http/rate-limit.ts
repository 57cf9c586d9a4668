import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '@hypno/contract/time';
import type { FastifyRequest } from 'fastify';
import type { Platform } from '../platform';
import { Refusal } from '../refusal';
import { digestToken } from '../scope';
import { type Api, bearerToken } from './api';

const MOST_CALLERS = 50_000;
/** Asking for a code sends mail to any address, so it gets this share of the limit. */
const SIGN_IN_SHARE = 1 / 20;
const SIGN_IN_ROUTES = new Set(['/auth/code', '/auth/verify']);

/** Counts API requests by user, and by network address where no user is known. Each server counts its own. */
export async function limitRequests(app: Api, { database }: Platform, perMinute: number): Promise<void> {
  await app.register(rateLimit, { global: false, timeWindow: MINUTE, cache: MOST_CALLERS });
  const usersByToken = new Map<string, string>();
  const users = new WeakMap<FastifyRequest, string>();

  const countUser = app.createRateLimit({ max: perMinute, keyGenerator: (request) => users.get(request) ?? '' });
  const countAddress = app.createRateLimit({ max: perMinute });
  const countSignIn = app.createRateLimit({ max: Math.ceil(perMinute * SIGN_IN_SHARE) });

  async function learnUser(digest: string): Promise<void> {
    const token = await database.db.selectFrom('tokens').select('userId').where('digest', '=', digest).executeTakeFirst();
    if (usersByToken.size >= MOST_CALLERS) usersByToken.clear();
    if (token) usersByToken.set(digest, token.userId);
  }

  app.addHook('onRequest', async (request, reply) => {
    const { config, url = '' } = request.routeOptions;
    // The app's own files cost no database work.
    if (!config.access) return;
    const token = config.access === 'public' ? undefined : bearerToken(request);
    const digest = token && digestToken(token);
    const userId = digest && usersByToken.get(digest);
    if (userId) users.set(request, userId);

    // A token counts against its address until it proves real, so that made-up ones gain nothing.
    const count = await (userId ? countUser : SIGN_IN_ROUTES.has(url) ? countSignIn : countAddress)(request);
    if (!count.isAllowed && count.isExceeded) {
      reply.header('retry-after', count.ttlInSeconds);
      throw new Refusal(429, 'too_many', `The limit is ${count.max} requests a minute. Please try again shortly.`);
    }
    if (digest && !userId) await learnUser(digest);
  });
}
