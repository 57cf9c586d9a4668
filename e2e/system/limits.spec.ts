import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { PDFDocument } from '@cantoo/pdf-lib';
import { MEGABYTE } from '@hypno/contract/limits';
import { silentMp3 } from '../../server/testing/audio';
import { uploadForm } from '../../server/testing/caller';
import type { Person } from '../../server/testing/people';
import { expect, test } from './support/fixtures';
import { openPractice } from './support/practice';

const GIGABYTE = 1024 * MEGABYTE;

/** Uploads zeros until the server answers. Unless `declared`, it cannot know the size beforehand. */
async function uploadZeros({ url, token }: Person, path: string, megabytes: number, declared: boolean) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'multipart/form-data; boundary=edge',
    ...(declared && { 'content-length': megabytes * MEGABYTE }),
  };
  const upload = request(url + path, { method: 'POST', headers });
  const opening = '--edge\r\ncontent-disposition: form-data; name="file"; filename="large"\r\n\r\n';
  const zeros = declared ? [] : [...Array(megabytes).fill(Buffer.alloc(MEGABYTE)), '\r\n--edge--\r\n'];
  Readable.from([opening, ...zeros]).pipe(upload, { end: !declared });
  const [response] = await once(upload, 'response');
  const body = await json(response);
  upload.on('error', () => {}).destroy();
  return { status: response.statusCode, body };
}

async function pdfWith(pages: number, fields: number) {
  const pdf = await PDFDocument.create();
  for (let page = 0; page < pages; page++) pdf.addPage();
  for (let field = 0; field < fields; field++)
    pdf.getForm().createTextField(`field${field}`).addToPage(pdf.getPage(0));
  return uploadForm({ title: 'Intake' }, await pdf.save(), 'intake.pdf');
}

test('input past each limit is refused by name, within 1 GB of memory and with nothing stored', async ({
  install,
  postgres,
}) => {
  const installation = await install({ DATABASE_URL: postgres.url });
  const server = await installation.serve({ under: ['prlimit', `--data=${GIGABYTE}`] });
  const { practitioner, client, bookSoon } = await openPractice(server.url, installation.mailbox);
  const booking = await bookSoon();
  const { conversation } = await client.get(`/conversations/${client.profileId}`);
  const longText = { body: 'a'.repeat(50_001), version: { phone: 1 } };
  const reflection = { ...longText, clientProfileId: client.profileId, writtenAt: new Date().toISOString() };
  const message = (body: string) => ({ id: randomUUID(), conversationId: conversation.id, body });

  const attempts: [limit: RegExp, attempt: () => Promise<{ status?: number; body: any }>][] = [
    [/1 GB/, () => uploadZeros(practitioner, '/recordings', 2000, true)],
    [/1 GB/, () => uploadZeros(practitioner, '/recordings', 1030, false)],
    [
      /4 hours/,
      () =>
        practitioner.request(
          'POST',
          '/recordings',
          uploadForm({ title: 'Long' }, silentMp3(4 * 3600 + 60), 'long.mp3'),
        ),
    ],
    [/25 MB/, () => uploadZeros(practitioner, '/form-templates/pdf', 30, false)],
    [
      /101 pages.*up to 100\./,
      async () => practitioner.request('POST', '/form-templates/pdf', await pdfWith(101, 0)),
    ],
    [
      /1,001 fields.*up to 1,000/,
      async () => practitioner.request('POST', '/form-templates/pdf', await pdfWith(1, 1001)),
    ],
    [/1 MB/, () => client.request('POST', '/messages', message('a'.repeat(MEGABYTE)))],
    [/4,000/, () => client.request('POST', '/messages', message('a'.repeat(4001)))],
    [/50,000/, () => client.request('PUT', `/reflections/${randomUUID()}`, reflection)],
    [/50,000/, () => practitioner.request('PUT', `/bookings/${booking.id}/note`, longText)],
  ];
  for (const [limit, attempt] of attempts) {
    const { status, body } = await attempt();
    expect.soft(body.message).toMatch(limit);
    expect.soft([400, 413, 422]).toContain(status);
  }

  const socket = await client.connect();
  await expect(socket.emitWithAck('message:send', message('a'.repeat(129 * 1024)))).rejects.toThrow(
    'disconnected',
  );

  expect((await client.get(`/conversations/${client.profileId}`)).messages).toEqual([]);
  expect(await readdir(installation.settings.DATA_DIR!, { recursive: true })).toEqual(['uploads']);
  const status = await readFile(join('/proc', String(server.daemon.child.pid), 'status'), 'utf8');
  expect(Number(status.match(/VmHWM:\s*(\d+)/)![1]) * 1024).toBeLessThan(GIGABYTE);
});
