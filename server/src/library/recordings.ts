import { MAX_RECORDING_BYTES } from '@hypno/contract/library/limits';
import {
  type ContentItem,
  contentItemSchema,
  type RecordingFields,
  recordingFieldsSchema,
} from '@hypno/contract/library/schemas';
import type { FastifyReply } from 'fastify';
import type { Api } from '../platform/http/api';
import { receiveUpload } from '../platform/http/upload';
import { registerFile, type StoredFile, storeFile } from '../platform/media/files';
import type { Platform } from '../platform/platform';
import { conflict, invalid, notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import { prepareAudio } from './audio/prepare';
import { clearReturnToAlertness, contentItemColumns, findItem, recordChange, requireItem } from './items';
import { checkReturnToAlertness } from './marks';

const SIZE_LIMIT = {
  bytes: MAX_RECORDING_BYTES,
  message: 'That file is over the limit of 1 GB. Export it as an MP3, which is far smaller.',
};
const CONTENT_TYPES = { mp3: 'audio/mpeg', m4a: 'audio/mp4' };

/** Refuses what would fail anyway before the audio is worked on. Gives the item if this upload is a repeat. */
async function checkUpload(scope: Scope, fields: RecordingFields): Promise<ContentItem | undefined> {
  const { id, clientProfileId, replacesId } = fields;
  checkReturnToAlertness(fields);
  const earlier = id ? await findItem(scope, id) : undefined;
  if (earlier) {
    if (earlier.clientProfileId === (clientProfileId ?? null)) return earlier;
    throw conflict('duplicate', 'Another recording already has that id.');
  }
  if (clientProfileId) {
    const client = await scope.db
      .selectFrom('clientProfiles')
      .select('id')
      .where('id', '=', clientProfileId)
      .where('practitionerId', '=', scope.userId)
      .executeTakeFirst();
    if (!client) throw notFound('that client');
  }
  if (replacesId) {
    const old = await requireItem(scope, replacesId);
    if (old.kind !== 'recording' || old.clientProfileId || clientProfileId) {
      throw invalid('Only a recording in the library can be replaced.', 'replacesId');
    }
  }
  return undefined;
}

async function addRecording(
  scope: Scope,
  fields: RecordingFields,
  file: StoredFile,
  seconds: number,
): Promise<ContentItem> {
  const { db, practiceId, userId, now } = scope;
  const { replacesId, ...given } = fields;
  await registerFile(scope, file);
  if (fields.returnToAlertness) await clearReturnToAlertness(scope);
  if (replacesId) {
    await db
      .updateTable('contentItems')
      .set({ archivedAt: now, returnToAlertness: false })
      .where('id', '=', replacesId)
      .execute();
  }
  const item = await db
    .insertInto('contentItems')
    .values({
      ...given,
      practiceId,
      kind: 'recording',
      mediaKey: file.key,
      durationMs: Math.max(1, Math.round(seconds * 1000)),
      practitionerId: fields.clientProfileId ? userId : null,
    })
    .returning(contentItemColumns)
    .executeTakeFirstOrThrow();
  await recordChange(scope, item);
  return item;
}

/** Cancelling an upload closes its connection, which can be long after the last byte arrived. */
function whenCancelled({ raw }: FastifyReply): AbortSignal {
  const cancellation = new AbortController();
  const cancel = (): void => cancellation.abort(conflict('cancelled', 'The upload was cancelled.'));
  if (raw.destroyed) cancel();
  else raw.once('close', cancel);
  return cancellation.signal;
}

export function recordingRoutes(app: Api, platform: Platform): void {
  app.post(
    '/recordings',
    {
      config: { access: 'staff' },
      schema: { consumes: ['multipart/form-data'], response: { 200: contentItemSchema } },
    },
    (request, reply) =>
      receiveUpload(request, platform.config, SIZE_LIMIT, async (upload) => {
        const cancelled = whenCancelled(reply);
        const fields = recordingFieldsSchema.parse(upload.fields);
        const earlier = await request.scoped((scope) => checkUpload(scope, fields));
        if (earlier) return earlier;

        const { path, extension, seconds } = await prepareAudio(upload.path, upload.folder, cancelled);
        const audio = {
          source: { path },
          extension,
          contentType: CONTENT_TYPES[extension],
          durationSec: seconds,
        };
        return storeFile(platform, audio, (file) =>
          // A conversion can take minutes, in which the client may have been moved or a retry may have won.
          request.scoped(async (scope) => {
            cancelled.throwIfAborted();
            return (await checkUpload(scope, fields)) ?? addRecording(scope, fields, file, seconds);
          }),
        );
      }),
  );
}
