import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MEGABYTE } from '@hypno/contract/limits';
import type { FastifyRequest } from 'fastify';
import type { Config } from '../config';
import { withScratchFolder } from '../media/scratch';
import { invalid, Refusal } from '../refusal';

export interface Upload {
  /** The file on disk. It goes, with anything else put in `folder`, when the handler ends. */
  path: string;
  folder: string;
  filename: string;
  fields: Record<string, string>;
}

/** Checks the caller, then streams the one file of a multipart request to disk. */
export async function receiveUpload<Result>(
  request: FastifyRequest,
  config: Config,
  limit: { bytes: number; message: string },
  handler: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  await request.scoped(async () => {});
  const tooLarge = new Refusal(413, 'too_large', limit.message);
  if (Number(request.headers['content-length']) > limit.bytes + MEGABYTE) throw tooLarge;
  if (!request.isMultipart()) throw invalid('Send the file as multipart form data.', 'file');

  return withScratchFolder(config, async (folder) => {
    const file = path.join(folder, 'upload');
    const fields: Record<string, string> = {};
    let filename: string | undefined;
    for await (const part of request.parts({ limits: { fileSize: limit.bytes, files: 1, fields: 20 } })) {
      if (part.type === 'field') {
        fields[part.fieldname] = String(part.value);
        continue;
      }
      part.file.once('limit', () => part.file.destroy(tooLarge));
      await pipeline(part.file, createWriteStream(file));
      if (part.file.truncated) throw tooLarge;
      filename = part.filename ?? '';
    }
    if (filename === undefined) throw invalid('Choose a file.', 'file');
    return handler({ path: file, folder, filename, fields });
  });
}
