import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { emailField } from '@hypno/contract/fields';
import { z } from 'zod';
import type { Config, StorageConfig } from '../platform/config';
import { SetupError } from '../platform/refusal';

export const SETTINGS_FILE = 'practice.env';

export type Settings = Record<string, string | undefined>;

const needs = (what: string): { error(issue: { input?: unknown }): string } => ({
  error: ({ input }) => (input === undefined ? `is missing: it is ${what}.` : `must be ${what}.`),
});

const listOf = (entry: z.ZodType<string, string>, what: string): z.ZodType<string[], string> =>
  z
    .string(needs(what))
    .transform((text) => text.split(/[\s,;]+/).filter(Boolean))
    .refine(
      (entries) => entries.length > 0 && entries.every((one) => entry.safeParse(one).success),
      needs(what),
    );

const addressOf = (protocol: RegExp, what: string): z.ZodURL =>
  z.url({ protocol, abort: true, ...needs(what) });

const wholeNumber = (min: number, max: number): z.ZodType<number> =>
  z.coerce
    .number(needs(`a whole number from ${min} to ${max}`))
    .int()
    .min(min)
    .max(max);

export const publicUrlSetting = addressOf(
  /^https?$/,
  'the address that people use, such as https://practice.example.com',
)
  .transform((text) => new URL(text))
  .refine(({ href, origin }) => href === `${origin}/`, 'must be a host alone, with no path after it.')
  .refine(
    ({ protocol, hostname }) =>
      protocol === 'https:' || ['localhost', '127.0.0.1', '[::1]'].includes(hostname),
    'must begin with https://, or health records would travel unencrypted.',
  )
  .transform(({ origin }) => origin);

const storageSchema = z.object({
  SECRET_KEY: listOf(z.string().min(32), 'the key that `init` made, of 32 characters or more'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: addressOf(/^postgres(ql)?$/, 'such as postgres://user:password@host/database').optional(),
});

const s3Schema = z.object({
  S3_ENDPOINT: addressOf(/^https?$/, 'the store’s address, such as https://s3.example.com'),
  S3_BUCKET: z.string(needs('the name of a private bucket')),
  S3_ACCESS_KEY_ID: z.string(needs('the id of the store’s access key')),
  S3_SECRET_ACCESS_KEY: z.string(needs('the secret of the store’s access key')),
  S3_REGION: z.string().default('us-east-1'),
});

const turnSchema = z.object({
  TURN_URLS: listOf(
    z.string().regex(/^(stun|turn)s?:[^/]+$/),
    'a list such as stun:host:3478,turn:host:3478',
  ),
  TURN_SECRET: z.string(needs('the static-auth-secret of turnserver.conf')),
});

const proxySchema = z.union([
  z.enum(['loopback', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const serverSchema = z.object({
  PUBLIC_URL: publicUrlSetting,
  SMTP_URL: addressOf(/^smtps?$/, 'your mail server, such as smtps://user:password@mail.example.com'),
  MAIL_FROM: z
    .string(needs('the sender of mail, such as Calm Practice <hello@example.com>'))
    .refine(
      (from) => emailField.safeParse(from.match(/<(.*)>$/)?.[1] ?? from).success,
      'must hold an email address.',
    ),
  OWNER_EMAILS: listOf(
    emailField.or(z.literal('*')),
    'the addresses that may create a practice, or * for anyone',
  ),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(1, 65_535).default(8080),
  TRUSTED_PROXIES: listOf(proxySchema, 'a list of addresses or subnets, loopback or uniquelocal').default([
    'loopback',
  ]),
  REQUESTS_PER_MINUTE: wholeNumber(20, 100_000_000).default(1200),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], needs('error, warn or info')).default('info'),
  APP_ID: z.string().default('org.hypnotherapypractice.app'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be ten capitals and digits.')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: listOf(
    z.string().regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/i),
    'a list of SHA-256 fingerprints, with colons between the pairs',
  ).default([]),
});

/** The file's settings under the environment's. An empty value counts as not set. */
export function loadSettings(file: string | undefined, environment: Settings = process.env): Settings {
  const location = path.resolve(file ?? SETTINGS_FILE);
  if (file && !existsSync(location)) throw new SetupError(`There is no settings file at ${location}.`);
  const text = existsSync(location) ? new TextDecoder().decode(readFileSync(location)) : '';
  const settings: Settings = Object.fromEntries(
    [...Object.entries(parseEnv(text)), ...Object.entries(environment)]
      .map(([name, value]) => [name, value?.trim()])
      .filter(([, value]) => value),
  );
  // Beside the settings, so that a start from another folder does not begin an empty practice.
  return { ...settings, DATA_DIR: path.resolve(path.dirname(location), settings.DATA_DIR ?? 'data') };
}

/** Names every missing or wrong setting at once, and never its value. */
function checkAll(settings: Settings, schemas: z.ZodType[]): void {
  const problems = schemas
    .flatMap((schema) => schema.safeParse(settings).error?.issues ?? [])
    .map(({ path: [name], message }) => `  ${String(name)} ${message}`);
  if (problems.length === 0) return;
  const advice = `Settings come from ${SETTINGS_FILE}, which \`hypnotherapy-practice init\` writes, and the environment.`;
  throw new SetupError(['These settings need attention:', ...new Set(problems), advice].join('\n'));
}

/** A group is optional, but needs all of its settings once it has one. */
const ifBegun = (settings: Settings, group: z.ZodObject): z.ZodObject[] =>
  Object.keys(group.shape).some((name) => settings[name]) ? [group] : [];

export function storageConfig(settings: Settings): StorageConfig {
  checkAll(settings, [storageSchema, ...ifBegun(settings, s3Schema)]);
  const { SECRET_KEY, DATA_DIR, DATABASE_URL } = storageSchema.parse(settings);
  const s3 = s3Schema.safeParse(settings).data;
  return {
    secretKeys: SECRET_KEY,
    dataDir: DATA_DIR,
    databaseUrl: DATABASE_URL,
    s3: s3 && {
      endpoint: s3.S3_ENDPOINT,
      bucket: s3.S3_BUCKET,
      region: s3.S3_REGION,
      accessKeyId: s3.S3_ACCESS_KEY_ID,
      secretAccessKey: s3.S3_SECRET_ACCESS_KEY,
    },
  };
}

export function serverConfig(settings: Settings): Config {
  checkAll(settings, [
    serverSchema,
    storageSchema,
    ...ifBegun(settings, s3Schema),
    ...ifBegun(settings, turnSchema),
  ]);
  const server = serverSchema.parse(settings);
  const turn = turnSchema.safeParse(settings).data;
  return {
    ...storageConfig(settings),
    mode: 'real',
    payments: 'direct',
    host: server.HOST,
    port: server.PORT,
    publicUrl: server.PUBLIC_URL,
    smtpUrl: server.SMTP_URL,
    mailFrom: server.MAIL_FROM,
    ownerEmails: server.OWNER_EMAILS.map((email) => email.toLowerCase()),
    turn: turn && { urls: turn.TURN_URLS, secret: turn.TURN_SECRET },
    trustedProxies: server.TRUSTED_PROXIES,
    requestsPerMinute: server.REQUESTS_PER_MINUTE,
    logLevel: server.LOG_LEVEL,
    phoneApp: {
      appId: server.APP_ID,
      appleTeamId: server.APPLE_TEAM_ID,
      androidFingerprints: server.ANDROID_CERT_FINGERPRINTS.map((print) => print.toUpperCase()),
    },
  };
}
