import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { JSON_BODY_BYTES } from '@hypno/contract/limits';
import { HOUR } from '@hypno/contract/time';
import Fastify, { LogController } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Config } from '../config';
import { loggable } from '../failures';
import type { Feature } from '../feature';
import type { Platform } from '../platform';
import { type Api, guardRoutes, type RouteEntry } from './api';
import { answerErrors } from './errors';

export function createHttpServer({ logLevel, trustedProxies }: Pick<Config, 'logLevel' | 'trustedProxies'>): Api {
  const app = Fastify({
    // Addresses can hold invitation codes and media links.
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      level: logLevel,
      // Fastify's own entries would quote addresses and error messages.
      serializers: { req: ({ method }) => ({ method }), err: (error) => loggable(error) as never },
    },
    trustProxy: trustedProxies,
    // Long enough for the largest recording on a slow line, so that a stalled request still ends.
    requestTimeout: 3 * HOUR,
    bodyLimit: JSON_BODY_BYTES,
    forceCloseConnections: true,
    routerOptions: { maxParamLength: 1000 },
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  answerErrors(app);
  return app;
}

/** Adding routes does not touch the platform, so the OpenAPI document can be had without a database. */
export async function serveApi(app: Api, platform: Platform, features: Feature[]): Promise<RouteEntry[]> {
  let routes: RouteEntry[] = [];
  await app.register(multipart);
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Hypnotherapy Practice', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
  await app.register(async (api: Api) => {
    routes = guardRoutes(api, platform);
    api.get('/health', { config: { access: 'public' } }, async () => {
      await platform.database.pool.query('select 1');
      return { ok: true };
    });
    api.get('/openapi.json', { config: { access: 'public' } }, async () => app.swagger());
    for (const addRoutes of features.flatMap((feature) => feature.routes ?? [])) addRoutes(api, platform);
  });
  return routes;
}
