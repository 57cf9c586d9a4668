import { DONE, doneSchema, idField, idParams } from '@hypno/contract/fields';
import { nextOffsetField, offsetQuery } from '@hypno/contract/paging';
import {
  reflectionEditSchema,
  reflectionSchema,
  reflectionSharingSchema,
  sharedReflectionSchema,
} from '@hypno/contract/reflections/schemas';
import { z } from 'zod';
import type { Api } from '../platform/http/api';
import { deleteReflection, readJournal, saveReflection, setSharing } from './journal';
import { markSeen, readShared } from './shared';

export function journalRoutes(app: Api): void {
  const config = { access: 'client' } as const;
  const journal = z.object({ reflections: z.array(reflectionSchema), nextOffset: nextOffsetField });
  const response = { 200: reflectionSchema };

  app.get(
    '/clients/:id/reflections',
    { config, schema: { params: idParams, querystring: offsetQuery, response: { 200: journal } } },
    (request) => request.scoped((scope) => readJournal(scope, request.params.id, request.query.offset)),
  );

  app.put(
    '/reflections/:id',
    { config, schema: { params: idParams, body: reflectionEditSchema, response } },
    (request) => request.scoped((scope) => saveReflection(scope, request.params.id, request.body)),
  );

  app.put(
    '/reflections/:id/sharing',
    { config, schema: { params: idParams, body: reflectionSharingSchema, response } },
    (request) => request.scoped((scope) => setSharing(scope, request.params.id, request.body)),
  );

  app.delete(
    '/reflections/:id',
    { config, schema: { params: idParams, response: { 200: doneSchema } } },
    (request) => request.scoped((scope) => deleteReflection(scope, request.params.id).then(() => DONE)),
  );
}

export function sharedRoutes(app: Api): void {
  const config = { access: 'practitioner' } as const;
  const shared = z.object({
    clientName: z.string(),
    reflections: z.array(sharedReflectionSchema),
    nextOffset: nextOffsetField,
  });

  app.get(
    '/clients/:id/shared-reflections',
    { config, schema: { params: idParams, querystring: offsetQuery, response: { 200: shared } } },
    (request) => request.scoped((scope) => readShared(scope, request.params.id, request.query.offset)),
  );

  app.post(
    '/reflections/seen',
    { config, schema: { body: z.object({ ids: z.array(idField) }), response: { 200: doneSchema } } },
    (request) => request.scoped((scope) => markSeen(scope, request.body.ids).then(() => DONE)),
  );
}
