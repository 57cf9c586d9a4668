import { buffer } from 'node:stream/consumers';
import { instantField } from '@hypno/contract/fields';
import { type Instant, MINUTE, msBetween, SECOND, shift } from '@hypno/contract/time';
import parseRange from 'range-parser';
import { z } from 'zod';
import type { Api } from '../platform/http/api';
import type { StoredFile } from '../platform/media/files';
import type { Platform } from '../platform/platform';
import { notFound, Refusal } from '../platform/refusal';
import { type Scope, withToken } from '../platform/scope';

const LINK_LIFE = 10 * MINUTE;

const passSchema = z.object({ tokenDigest: z.string(), mediaKey: z.string(), expiresAt: instantField });

async function visibleFile({ db }: Scope, key: string): Promise<StoredFile> {
  return db
    .selectFrom('media')
    .selectAll()
    .where('key', '=', key)
    .executeTakeFirstOrThrow(() => notFound('that file'));
}

/** The token that the link was made for. Its rights are checked anew at each request. */
function openPass({ cipher, clock }: Platform, sealed: string, key: string): string {
  let pass: z.infer<typeof passSchema>;
  try {
    pass = passSchema.parse(JSON.parse(cipher.decrypt(sealed)));
  } catch {
    throw notFound('that file');
  }
  if (pass.mediaKey !== key) throw notFound('that file');
  if (msBetween(clock.now(), pass.expiresAt) <= 0)
    throw new Refusal(410, 'link_expired', 'This link has expired.');
  return pass.tokenDigest;
}

export function mediaRoutes(app: Api, platform: Platform): void {
  app.get(
    '/media/:key',
    {
      config: { access: 'member' },
      schema: {
        params: z.object({ key: z.string() }),
        response: {
          200: z.object({ url: z.string(), path: z.string(), expiresAt: instantField, bytes: z.int() }),
        },
      },
    },
    (request) =>
      request.scoped(async (scope) => {
        const { key, durationSec, bytes } = await visibleFile(scope, request.params.key);
        // A phone's player keeps to its first address, so the link has to outlast the recording.
        const expiresAt: Instant = shift(scope.now, LINK_LIFE + durationSec * SECOND);
        const pass = scope.cipher.encrypt(
          JSON.stringify({ tokenDigest: request.tokenDigest, mediaKey: key, expiresAt }),
        );
        const path = `/files/${pass}/${key}`;
        return { url: scope.config.publicUrl + path, path, expiresAt, bytes };
      }),
  );

  app.get(
    '/files/:pass/:key',
    { config: { access: 'public' }, schema: { params: z.object({ pass: z.string(), key: z.string() }) } },
    async ({ params: { pass, key }, headers }, reply) => {
      const file = await withToken(platform, openPass(platform, pass, key), 'member', (scope) =>
        visibleFile(scope, key),
      );
      reply.type(file.contentType).header('x-content-type-options', 'nosniff');
      if (file.encrypted)
        return reply.send(platform.cipher.decryptBytes(await buffer(await platform.media.read(key))));

      reply.header('accept-ranges', 'bytes');
      const ranges = parseRange(file.bytes, headers.range ?? '', { combine: true });
      if (ranges === -1) return reply.status(416).header('content-range', `bytes */${file.bytes}`).send();
      const range = ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
      const content = await platform.media.read(key, range);
      if (range) reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${file.bytes}`);
      return reply.header('content-length', range ? range.end - range.start + 1 : file.bytes).send(content);
    },
  );
}
