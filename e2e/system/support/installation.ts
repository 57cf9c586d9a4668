import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseEnv } from 'node:util';
import { startMailbox } from '../../../server/testing/mailbox';
import type { NetworkLab } from './network-lab';
import { type Daemon, freePort, run, startDaemon } from './processes';

/** The built command line, as `npm run build` leaves it. */
export const PROGRAM = fileURLToPath(new URL('../../../server/dist/bin/main.js', import.meta.url));

type Settings = Record<string, string>;

export interface ServerProcess {
  /** Where this process reaches it. */
  url: string;
  /** Where a lab's phones reach it. */
  phoneUrl: string;
  /** The running process, which changes at each start. */
  daemon: Daemon;
  kill(signal?: NodeJS.Signals): Promise<void>;
  /** Starts it again on the same port, and waits until it answers. */
  start(): Promise<void>;
}

interface ServeOptions {
  settings?: Settings;
  /** Runs it in this lab's hub, with the installation's mail, database and store shared there. */
  lab?: NetworkLab;
  /** A command to run it under. */
  under?: string[];
}

/** What an operator has after `init`: a folder with settings, here with a mailbox to send to. */
export async function newInstallation(overrides: Settings = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'hypno-installation-'));
  const mailbox = await startMailbox(await freePort());
  const servers: ServerProcess[] = [];
  await run(process.execPath, [PROGRAM, 'init', 'http://localhost'], { cwd: folder });
  const settings: Settings = {
    ...(parseEnv(await readFile(join(folder, 'practice.env'), 'utf8')) as Settings),
    DATA_DIR: join(folder, 'data'),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'practice@example.com',
    OWNER_EMAILS: '*',
    TURN_URLS: '',
    TURN_SECRET: '',
    REQUESTS_PER_MINUTE: '1000000',
    ...overrides,
  };
  // The environment now holds all of it, and only there can a test take a setting away.
  await rm(join(folder, 'practice.env'));
  const environment = (more: Settings) => ({ PATH: process.env.PATH, ...settings, ...more });

  async function addressIn(lab?: NetworkLab) {
    if (!lab) {
      const port = await freePort();
      return { port, url: `http://127.0.0.1:${port}`, localUrl: `http://127.0.0.1:${port}` };
    }
    for (const name of ['SMTP_URL', 'DATABASE_URL', 'S3_ENDPOINT']) {
      if (settings[name]) await lab.shareWithHub(Number(new URL(settings[name]).port));
    }
    return lab.reservePort();
  }

  async function serve({ settings: more, lab, under = [] }: ServeOptions = {}): Promise<ServerProcess> {
    const { port, url: phoneUrl, localUrl: url } = await addressIn(lab);
    const command = [...(lab?.hub.prefix ?? []), ...under, process.execPath, PROGRAM, 'serve'];
    const env = environment({
      HOST: lab ? '0.0.0.0' : '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: url,
      ...more,
    });
    const server = {
      url,
      phoneUrl,
      kill: (signal) => server.daemon.stop(signal),
      async start() {
        server.daemon = startDaemon(command, { cwd: folder, env });
        await server.daemon.until(async () => server.daemon.output().includes('"serving '));
      },
    } as ServerProcess;
    servers.push(server);
    await server.start();
    return server;
  }

  return {
    folder,
    settings,
    mailbox,
    serve,
    /** Runs a command to its end. Gives its exit code and all that it printed. */
    async command(args: string[], more: Settings = {}) {
      const {
        code = 0,
        stdout,
        stderr,
      } = await run(process.execPath, [PROGRAM, ...args], {
        cwd: folder,
        env: environment(more),
      }).catch((failure) => failure);
      return { code: code as number, output: `${stderr}${stdout}` };
    },
    async close() {
      await Promise.all(servers.map((server) => server.kill()));
      await mailbox.close();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

export type Installation = Awaited<ReturnType<typeof newInstallation>>;
