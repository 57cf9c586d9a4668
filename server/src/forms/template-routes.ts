import { idParams } from '@hypno/contract/fields';
import { MAX_PDF_BYTES } from '@hypno/contract/forms/limits';
import {
  formPublicationSchema,
  formTemplateChangeSchema,
  formTemplateSchema,
  newFormTemplateSchema,
} from '@hypno/contract/forms/templates';
import { z } from 'zod';
import type { Api } from '../platform/http/api';
import { receiveUpload } from '../platform/http/upload';
import { registerFile, storeFile } from '../platform/media/files';
import type { Platform } from '../platform/platform';
import { invalid } from '../platform/refusal';
import { readPdfInWorker } from './pdf/read-in-worker';
import { changeTemplate, createTemplate, publishTemplate, readTemplate, readTemplates } from './templates';

const PDF_LIMIT = { bytes: MAX_PDF_BYTES, message: 'A PDF can be up to 25 MB.' };

export function templateRoutes(app: Api, platform: Platform): void {
  const config = { access: 'admin' } as const;
  const response = { 200: formTemplateSchema };

  app.get(
    '/form-templates',
    { config, schema: { response: { 200: z.object({ templates: z.array(formTemplateSchema) }) } } },
    (request) => request.scoped(async (scope) => ({ templates: await readTemplates(scope) })),
  );

  app.get('/form-templates/:id', { config, schema: { params: idParams, response } }, (request) =>
    request.scoped((scope) => readTemplate(scope, request.params.id)),
  );

  app.post('/form-templates', { config, schema: { body: newFormTemplateSchema, response } }, (request) =>
    request.scoped((scope) => createTemplate(scope, request.body)),
  );

  app.post(
    '/form-templates/pdf',
    { config, schema: { consumes: ['multipart/form-data'], response } },
    (request) =>
      receiveUpload(request, platform.config, PDF_LIMIT, async ({ path, fields }) => {
        const { title } = newFormTemplateSchema.parse(fields);
        const reading = await readPdfInWorker(path);
        if ('refusal' in reading) throw invalid(reading.refusal, 'file');
        return storeFile(
          platform,
          { source: { path }, extension: 'pdf', contentType: 'application/pdf' },
          (file) =>
            request.scoped(async (scope) => {
              await registerFile(scope, file);
              return createTemplate(scope, { ...reading, title, sourcePdfKey: file.key });
            }),
        );
      }),
  );

  app.patch(
    '/form-templates/:id',
    { config, schema: { params: idParams, body: formTemplateChangeSchema, response } },
    (request) => request.scoped((scope) => changeTemplate(scope, request.params.id, request.body)),
  );

  app.post(
    '/form-templates/:id/publish',
    { config, schema: { params: idParams, body: formPublicationSchema, response } },
    (request) => request.scoped((scope) => publishTemplate(scope, request.params.id, request.body.signAgain)),
  );
}
