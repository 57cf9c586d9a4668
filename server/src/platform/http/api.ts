import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Access } from '../access';
import type { Platform } from '../platform';
import { signedOut } from '../refusal';
import { type Account, digestToken, type Scope, withAccount, withToken } from '../scope';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    tokenDigest: string;
    /** Checks the token and the route's access, and runs `body` in one transaction under row security. */
    scoped<Result>(body: (scope: Scope) => Promise<Result>): Promise<Result>;
    /** The same outside row security, for what a user does before or across practices. */
    account<Result>(body: (account: Account) => Promise<Result>): Promise<Result>;
  }
}

export interface RouteEntry {
  method: string;
  url: string;
  access: Access;
}

export function bearerToken({ headers }: FastifyRequest): string | undefined {
  return headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

/** Gives requests their transactions, and lists the routes that are added from here on. */
export function guardRoutes(app: Api, platform: Platform): RouteEntry[] {
  const routes: RouteEntry[] = [];

  app.addHook('onRoute', (route) => {
    const { method, url, config } = route;
    if (!config?.access) throw new Error(`${String(method)} ${url} does not say who may call it.`);
    if (config.access !== 'public') route.schema = { ...route.schema, security: [{ bearer: [] }] };
    if (method !== 'HEAD') routes.push({ method: String(method), url, access: config.access });
  });

  app.decorateRequest('tokenDigest', '');
  app.decorateRequest('scoped', function (body) {
    return withToken(platform, this.tokenDigest, this.routeOptions.config.access ?? 'member', body);
  });
  app.decorateRequest('account', function (body) {
    return withAccount(platform, this.tokenDigest, this.routeOptions.config.access ?? 'member', body);
  });

  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    const token = bearerToken(request);
    if (token) request.tokenDigest = digestToken(token);
    done(token || request.routeOptions.config.access === 'public' ? undefined : signedOut());
  });

  // Stamped last, so that the time a request took does not count as the device's clock being off.
  app.addHook('onSend', (_request, reply, payload, done) => {
    reply.header('x-server-time', platform.clock.now());
    done(null, payload);
  });

  return routes;
}
