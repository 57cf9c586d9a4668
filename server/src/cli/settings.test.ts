import { mkdtemp, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { init } from './init';
import { loadSettings, serverConfig, storageConfig } from './settings';

const MAIL = {
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Calm <hi@example.com>',
  OWNER_EMAILS: 'dana@example.com',
};
const COMPLETE = { ...MAIL, PUBLIC_URL: 'https://practice.example.com', SECRET_KEY: 'k'.repeat(64) };

let file: string;
beforeEach(
  async () => void (file = path.join(await mkdtemp(path.join(tmpdir(), 'settings-')), 'practice.env')),
);
afterEach(() => rm(path.dirname(file), { recursive: true }));

function problems(settings: Record<string, string>) {
  try {
    serverConfig(settings);
    return [];
  } catch (error) {
    return (error as Error).message.match(/(?<=^ {2})\w+/gm);
  }
}

test('init shows a new key, matches coturn, keeps both files private, and never overwrites them', async () => {
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  await init('Practice.Example.com', { settings: file });
  const config = serverConfig(loadSettings(file, MAIL));
  const turnFile = path.join(path.dirname(file), 'turnserver.conf');

  expect(config).toMatchObject({
    mode: 'real',
    payments: 'direct',
    host: '127.0.0.1',
    publicUrl: COMPLETE.PUBLIC_URL,
  });
  expect(printed.mock.calls.join()).toContain(config.secretKeys[0]);
  expect(config.turn!.urls).toContain('turn:practice.example.com:3478?transport=tcp');
  expect(await readFile(turnFile, 'utf8')).toContain(`static-auth-secret=${config.turn!.secret}\n`);
  if (process.platform !== 'win32') {
    for (const written of [file, turnFile]) expect((await stat(written)).mode & 0o777).toBe(0o600);
  }

  await expect(init('practice.example.com', { settings: file })).rejects.toThrow('already exists');
  expect(storageConfig(loadSettings(file, {})).secretKeys).toEqual(config.secretKeys);
});

test('every missing setting is named at once', () => {
  expect(problems({})).toEqual(['PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM', 'OWNER_EMAILS', 'SECRET_KEY']);
  expect(problems({ ...COMPLETE, S3_BUCKET: 'media', TURN_SECRET: 'secret' })).toEqual([
    'S3_ENDPOINT',
    'S3_ACCESS_KEY_ID',
    'S3_SECRET_ACCESS_KEY',
    'TURN_URLS',
  ]);
});

test.each([
  ['PUBLIC_URL', 'http://practice.example.com'],
  ['PUBLIC_URL', 'https://example.com/practice'],
  ['PUBLIC_URL', 'practice example'],
  ['SECRET_KEY', 'hunter2'],
  ['SMTP_URL', 'mail.example.org:587'],
  ['MAIL_FROM', 'Calm Rooms'],
  ['OWNER_EMAILS', 'dana'],
  ['DATABASE_URL', 'mysql://user:hunter2@localhost/practice'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
])('%s=%s is named, and its value is not repeated', (name, value) => {
  const settings = { ...COMPLETE, [name]: value };
  expect(problems(settings)).toEqual([name]);
  expect(() => serverConfig(settings)).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining(value) }),
  );
});

test('a file saved on Windows and typed loosely reads the same, and the environment wins', async () => {
  const lines = [
    '\uFEFFPUBLIC_URL = https://Practice.example.com/ ',
    `export SECRET_KEY="${COMPLETE.SECRET_KEY}"`,
    'OWNER_EMAILS= Dana@Example.com ; priya@example.com, # the owners',
    'DATABASE_URL=',
    'PORT=3000',
  ];
  await writeFile(file, lines.join('\r\n'));
  const { OWNER_EMAILS, ...mail } = MAIL;
  expect(serverConfig(loadSettings(file, { ...mail, PORT: '4000' }))).toMatchObject({
    publicUrl: COMPLETE.PUBLIC_URL,
    secretKeys: [COMPLETE.SECRET_KEY],
    ownerEmails: [OWNER_EMAILS, 'priya@example.com'],
    databaseUrl: undefined,
    dataDir: path.join(path.dirname(file), 'data'),
    port: 4000,
  });
});
