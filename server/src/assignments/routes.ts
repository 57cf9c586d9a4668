import {
  answerListSchema,
  assignmentChangeSchema,
  assignmentListSchema,
  assignmentQuerySchema,
  assignmentSchema,
  listenSchema,
  newAnswerSchema,
  newAssignmentsSchema,
  progressQuerySchema,
  progressSchema,
  utcOffsetMin,
} from '@hypno/contract/assignments/schemas';
import { DONE, doneSchema, idParams } from '@hypno/contract/fields';
import { z } from 'zod';
import type { Api } from '../platform/http/api';
import { assign, changeAssignment, withdrawAssignment } from './assign';
import { auditRead, findAssignment, findClient } from './client';
import { readAnswers, readProgress } from './progress';
import { listAssignments, readAssignment } from './read';
import { noteDeviceSync, storeAnswer, storeListen } from './sync';

const oneAssignment = { params: idParams, response: { 200: assignmentSchema } };

export function assigningRoutes(app: Api): void {
  const config = { access: 'practitioner' } as const;
  const assigned = z.object({ assignments: z.array(assignmentSchema) });

  app.post('/assignments', { config, schema: { body: newAssignmentsSchema, response: { 200: assigned } } }, (request) =>
    request.scoped(async (scope) => ({ assignments: await assign(scope, request.body) })),
  );

  app.patch('/assignments/:id', { config, schema: { ...oneAssignment, body: assignmentChangeSchema } }, (request) =>
    request.scoped((scope) => changeAssignment(scope, request.params.id, request.body)),
  );

  app.post('/assignments/:id/withdraw', { config, schema: oneAssignment }, (request) =>
    request.scoped((scope) => withdrawAssignment(scope, request.params.id)),
  );
}

export function readingRoutes(app: Api): void {
  const config = { access: 'member' } as const;

  app.get(
    '/assignments',
    { config, schema: { querystring: assignmentQuerySchema, response: { 200: assignmentListSchema } } },
    (request) =>
      request.scoped(async (scope) => {
        const client = await findClient(scope, request.query.clientProfileId, 'either');
        await auditRead(scope, client, 'assignments');
        return listAssignments(scope, client, request.query.earlier);
      }),
  );

  app.get('/assignments/:id', { config, schema: oneAssignment }, (request) =>
    request.scoped(async (scope) => {
      const { assignment, client } = await findAssignment(scope, request.params.id, 'either');
      await auditRead(scope, client, 'assignments');
      return readAssignment(scope, assignment.id, client.today);
    }),
  );

  app.get('/assignments/:id/answers', { config, schema: { params: idParams, response: { 200: answerListSchema } } }, (request) =>
    request.scoped(async (scope) => {
      const { assignment, client } = await findAssignment(scope, request.params.id, 'either');
      await auditRead(scope, client, 'activity answers');
      return { answers: await readAnswers(scope, { assignmentId: assignment.id }) };
    }),
  );

  app.get(
    '/clients/:id/progress',
    { config, schema: { params: idParams, querystring: progressQuerySchema, response: { 200: progressSchema } } },
    (request) =>
      request.scoped(async (scope) => {
        const client = await findClient(scope, request.params.id, 'either');
        await auditRead(scope, client, 'listening');
        return readProgress(scope, client, request.query);
      }),
  );
}

export function syncingRoutes(app: Api): void {
  const config = { access: 'client' } as const;
  const response = { 200: doneSchema };

  app.post('/listens', { config, schema: { body: listenSchema, response } }, async (request) => {
    await request.scoped((scope) => storeListen(scope, request.body));
    return DONE;
  });

  app.post('/activity-answers', { config, schema: { body: newAnswerSchema, response } }, async (request) => {
    await request.scoped((scope) => storeAnswer(scope, request.body));
    return DONE;
  });

  app.put(
    '/clients/:id/device-sync',
    { config, schema: { params: idParams, body: z.object({ utcOffsetMin }), response } },
    async (request) => {
      await request.scoped((scope) => noteDeviceSync(scope, request.params.id, request.body.utcOffsetMin));
      return DONE;
    },
  );
}
