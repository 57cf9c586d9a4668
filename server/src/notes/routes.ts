import { textEditSchema } from '@hypno/contract/edit-schema';
import { DONE, doneSchema, idParams } from '@hypno/contract/fields';
import { noteSchema, revisionsSchema } from '@hypno/contract/notes/schemas';
import type { Api } from '../platform/http/api';
import { clientOfOwnSession, markWrappedUp, readNote, saveNote } from './notes';

const config = { access: 'practitioner' } as const;

export function noteRoutes(app: Api): void {
  app.get(
    '/bookings/:id/note',
    { config, schema: { params: idParams, response: { 200: noteSchema } } },
    (request) =>
      request.scoped(async (scope) => {
        const clientProfileId = await clientOfOwnSession(scope, request.params.id);
        const note = await readNote(scope, request.params.id);
        if (note.updatedAt) await scope.audit('read', 'session note', clientProfileId);
        return note;
      }),
  );

  app.put(
    '/bookings/:id/note',
    { config, schema: { params: idParams, body: textEditSchema, response: { 200: noteSchema } } },
    (request) =>
      request.scoped(async (scope) => {
        await saveNote(scope, request.params.id, request.body);
        return readNote(scope, request.params.id);
      }),
  );

  app.get(
    '/bookings/:id/note/revisions',
    { config, schema: { params: idParams, response: { 200: revisionsSchema } } },
    (request) =>
      request.scoped(async (scope) => {
        const bookingId = request.params.id;
        await scope.audit('read', 'session note', await clientOfOwnSession(scope, bookingId));
        const rows = await scope.db
          .selectFrom('sessionNotes')
          .select(['id', 'body', 'updatedAt'])
          .where((is) => is.and({ bookingId, replaced: true }))
          .orderBy('id', 'desc')
          .execute();
        return { revisions: rows.map((row) => ({ ...row, body: scope.cipher.decrypt(row.body) })) };
      }),
  );

  app.post(
    '/bookings/:id/note/waive',
    { config, schema: { params: idParams, response: { 200: doneSchema } } },
    (request) =>
      request.scoped(async (scope) => {
        await clientOfOwnSession(scope, request.params.id);
        await markWrappedUp(scope, request.params.id);
        return DONE;
      }),
  );
}
