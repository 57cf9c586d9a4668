import type { FastifyError, FastifyRequest } from 'fastify';
import { invalidInput, loggable, refusalFor } from '../failures';
import { Refusal } from '../refusal';
import type { Api } from './api';

async function refusalOf(error: FastifyError, request: FastifyRequest): Promise<Refusal> {
  const [issue] = error.validation ?? [];
  if (issue) {
    const refusal = invalidInput(issue.instancePath.slice(1).replaceAll('/', '.'), issue.message ?? '');
    if (request.routeOptions.config.access === 'public') return refusal;
    // Someone who may not call the route is told that, whatever they sent.
    return request.account(async () => refusal).catch(refusalFor);
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE')
    return new Refusal(413, 'too_large', 'A request can be at most 1 MB.');
  if (error.statusCode && error.statusCode < 500)
    return new Refusal(error.statusCode, 'bad_request', error.message);
  return refusalFor(error);
}

export function answerErrors(app: Api): void {
  app.setErrorHandler(async (error: FastifyError, request, reply) => {
    const { status, code, message, field } = await refusalOf(error, request);
    if (status >= 500)
      request.log.error({ route: request.routeOptions.url, ...loggable(error) }, 'a request failed');
    return reply.status(status).type('application/json').send({ code, message, field });
  });
  app.setNotFoundHandler((_request, reply) =>
    reply.status(404).send({ code: 'not_found', message: 'There is nothing at this address.' }),
  );
}
