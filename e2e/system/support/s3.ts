import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { seaweedProgram } from '../../../scripts/system-packages';
import { freePort, startDaemon } from './processes';

const credentials = { accessKeyId: 'test-access-key', secretAccessKey: 'test-secret-key' };

/** A throwaway SeaweedFS on loopback, which checks request signatures as a real store does. */
export async function startS3() {
  const folder = await mkdtemp(join(tmpdir(), 'hypno-s3-'));
  const identity = {
    name: 'test',
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const ports: Record<string, number> = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    ports[`${part}.port`] = await freePort();
    ports[`${part}.port.grpc`] = await freePort();
  }
  const flags = Object.entries({
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.raftHashicorp': true,
    'master.electionTimeout': '1s',
    'master.volumeSizeLimitMB': 64,
    'volume.max': 100,
    's3.port.iceberg': 0,
    's3.config': join(folder, 's3.json'),
  }).map(([name, value]) => `-${name}=${value}`);
  const daemon = startDaemon([seaweedProgram(), 'server', '-s3', ...flags], { cwd: folder });

  const port = ports['s3.port']!;
  const endpoint = `http://127.0.0.1:${port}`;
  const client = new S3Client({
    endpoint,
    region: 'us-east-1',
    credentials,
    forcePathStyle: true,
    maxAttempts: 1,
  });
  const Bucket = 'practice-media';
  await daemon.until(() => client.send(new CreateBucketCommand({ Bucket })));
  await daemon.until(() => client.send(new PutObjectCommand({ Bucket, Key: 'ready', Body: 'ready' })));
  client.destroy();

  return {
    port,
    settings: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: Bucket,
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    stop: () => daemon.stop().then(() => rm(folder, { recursive: true, force: true })),
  };
}
