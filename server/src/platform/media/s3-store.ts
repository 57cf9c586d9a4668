import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { DeleteObjectCommand, GetObjectCommand, HeadBucketCommand, NoSuchKey, S3Client } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import type { Config } from '../config';
import { SetupError } from '../refusal';
import type { MediaStore } from './store';

// Each recording that is being played holds a connection.
const AGENT = { keepAlive: true, maxSockets: 2000 };

export async function openS3Store(settings: NonNullable<Config['s3']>): Promise<MediaStore> {
  const { endpoint, region, bucket: Bucket, accessKeyId, secretAccessKey } = settings;
  const client = new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    // Stores other than Amazon's often lack bucket host names and the newer checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 10_000, httpAgent: AGENT, httpsAgent: AGENT },
  });

  await client.send(new HeadBucketCommand({ Bucket })).catch((error) => {
    const reasons: Record<number, string> = {
      403: 'it refused S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY',
      404: `it has no bucket named ${Bucket}, which S3_BUCKET names`,
    };
    const reason = reasons[error.$metadata?.httpStatusCode] ?? error.code ?? error.name;
    throw new SetupError(`The store at S3_ENDPOINT cannot be used: ${reason}.`);
  });

  return {
    async put(Key, file) {
      await new Upload({ client, params: { Bucket, Key, Body: createReadStream(file) } }).done();
    },
    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const { Body } = await client.send(new GetObjectCommand({ Bucket, Key, Range })).catch((error: unknown) => {
        throw error instanceof NoSuchKey ? Object.assign(error, { code: 'ENOENT' }) : error;
      });
      return Body as Readable;
    },
    async remove(Key) {
      await client.send(new DeleteObjectCommand({ Bucket, Key }));
    },
  };
}
