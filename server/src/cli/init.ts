import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline/promises';
import { DEPLOY_DIR } from '../platform/paths';
import { SetupError } from '../platform/refusal';
import { publicUrlSetting, SETTINGS_FILE } from './settings';

const newSecret = (): string => randomBytes(32).toString('hex');

/** Takes a bare host name too. */
function publicUrlFrom(typed: string): URL {
  const address = publicUrlSetting.safeParse(typed.includes('://') ? typed : `https://${typed.trim()}`);
  if (!address.success) throw new SetupError(`The address ${address.error.issues[0]?.message}`);
  return new URL(address.data);
}

async function confirmCopied(key: string): Promise<void> {
  const terminal = createInterface(process.stdin, process.stdout);
  let answer = await terminal.question('When it is safe, paste the key back from your copy: ');
  while (answer.trim() !== key)
    answer = await terminal.question('That is not the same key. Paste it again: ');
  terminal.close();
}

export async function init(
  address: string,
  { settings = SETTINGS_FILE }: { settings?: string },
): Promise<void> {
  const { origin, hostname } = publicUrlFrom(address);
  const settingsFile = path.resolve(settings);
  const turnFile = path.join(path.dirname(settingsFile), 'turnserver.conf');
  const taken = [settingsFile, turnFile].find(existsSync);
  if (taken)
    throw new SetupError(`${taken} already exists. It may hold a key in use, so nothing was written.`);

  const values: Record<string, string> = {
    PUBLIC_URL: origin,
    SECRET_KEY: newSecret(),
    TURN_URLS: `stun:${hostname}:3478,turn:${hostname}:3478?transport=udp,turn:${hostname}:3478?transport=tcp`,
    TURN_SECRET: newSecret(),
    POSTGRES_PASSWORD: newSecret(),
  };
  const template = (name: string): Promise<string> => readFile(path.join(DEPLOY_DIR, name), 'utf8');
  const filledIn = (await template('practice.env.example')).replace(
    /^(\w+)=$/gm,
    (line, name) => line + (values[name] ?? ''),
  );
  const turn = `${await template('turnserver.conf.example')}\nrealm=${hostname}\nstatic-auth-secret=${values.TURN_SECRET}\n`;

  await mkdir(path.dirname(settingsFile), { recursive: true });
  await writeFile(settingsFile, filledIn, { mode: 0o600, flag: 'wx', flush: true });
  await writeFile(turnFile, turn, { mode: 0o600, flag: 'wx', flush: true });

  console.log(`Wrote ${settingsFile} and ${turnFile}.

This key encrypts notes, messages, answers and every backup. Nobody can read them without it,
and nobody can make it again. Copy it now to a password manager, or somewhere else off this machine:

  ${values.SECRET_KEY}
`);
  if (process.stdin.isTTY) await confirmCopied(String(values.SECRET_KEY));
  console.log('Next, fill in OWNER_EMAILS, SMTP_URL and MAIL_FROM, and run `hypnotherapy-practice serve`.');
}
