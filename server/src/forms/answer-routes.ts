import { DONE, doneSchema, idField, idParams } from '@hypno/contract/fields';
import {
  formDraftSchema,
  formSubmissionSchema,
  formToFillSchema,
  newSubmissionSchema,
  openFormSchema,
  submissionSummarySchema,
} from '@hypno/contract/forms/submissions';
import { nextOffsetField, offsetQuery } from '@hypno/contract/paging';
import { z } from 'zod';
import { readOwnProfile } from '../clients/own-profile';
import type { Api } from '../platform/http/api';
import { readFormToFill, readOpenForms, readPublishedForm, storeDraft } from './filling';
import { listSubmissions, readSubmission } from './submissions';
import { firstMissingForm, submitForm } from './submit';

const formParams = z.object({ id: idField, templateId: idField });

export function answerRoutes(app: Api): void {
  app.get(
    '/clients/:id/forms',
    {
      config: { access: 'client' },
      schema: { params: idParams, response: { 200: z.object({ forms: z.array(openFormSchema) }) } },
    },
    (request) => request.scoped(async (scope) => ({ forms: await readOpenForms(scope, request.params.id) })),
  );

  app.get(
    '/clients/:id/forms/:templateId',
    { config: { access: 'client' }, schema: { params: formParams, response: { 200: formToFillSchema } } },
    (request) =>
      request.scoped((scope) => readFormToFill(scope, request.params.id, request.params.templateId)),
  );

  app.put(
    '/clients/:id/forms/:templateId/draft',
    {
      config: { access: 'client' },
      schema: { params: formParams, body: formDraftSchema, response: { 200: doneSchema } },
    },
    (request) =>
      request.scoped(async (scope) => {
        const { id: clientProfileId, templateId } = request.params;
        await readOwnProfile(scope, clientProfileId);
        await readPublishedForm(scope, templateId);
        await storeDraft(scope, { clientProfileId, templateId }, request.body);
        return DONE;
      }),
  );

  app.post(
    '/form-submissions',
    {
      config: { access: 'client' },
      schema: {
        body: newSubmissionSchema,
        response: { 200: z.object({ id: idField, nextTemplateId: idField.nullable() }) },
      },
    },
    (request) =>
      request.scoped(async (scope) => {
        const { id, bookingId } = request.body;
        await submitForm(scope, request.body);
        return { id, nextTemplateId: bookingId && (await firstMissingForm(scope, bookingId)) };
      }),
  );

  app.get(
    '/form-submissions/:id',
    { config: { access: 'member' }, schema: { params: idParams, response: { 200: formSubmissionSchema } } },
    (request) => request.scoped((scope) => readSubmission(scope, request.params.id)),
  );

  app.get(
    '/clients/:id/form-submissions',
    {
      config: { access: 'member' },
      schema: {
        params: idParams,
        querystring: offsetQuery,
        response: {
          200: z.object({ submissions: z.array(submissionSummarySchema), nextOffset: nextOffsetField }),
        },
      },
    },
    (request) => request.scoped((scope) => listSubmissions(scope, request.params.id, request.query.offset)),
  );
}
