import { execFile, spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { promisify } from 'node:util';

export const run = promisify(execFile);

export interface Daemon {
  child: ChildProcess;
  /** Everything it has printed so far. */
  output(): string;
  /** Polls `ready`, and fails with the program's output if it exits first. */
  until(ready: () => unknown): Promise<void>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

interface DaemonOptions extends SpawnOptions {
  /** What the kernel sends it if this process dies without stopping it. */
  orphanSignal?: string;
}

/** Starts a program that cannot outlive this process. */
export function startDaemon(
  command: string[],
  { orphanSignal = 'KILL', ...options }: DaemonOptions = {},
): Daemon {
  const child = spawn('setpriv', ['--pdeathsig', orphanSignal, '--', ...command], options);
  const exited = once(child, 'exit');
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => (printed += chunk));

  return {
    child,
    output: () => printed,
    until: (ready) =>
      waitFor(`${command.join(' ')} to be ready`, async () => {
        if (child.exitCode !== null || child.signalCode)
          throw new Error(`${command.join(' ')} exited:\n${printed}`);
        return Promise.resolve()
          .then(ready)
          .catch(() => false);
      }),
    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      await exited;
    },
  };
}

export async function waitFor(what: string, ready: () => unknown, timeoutMs = 120_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await ready())) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}`);
    await pause(40);
  }
}

const handedOut = new Set<number>();

/** Below the range that Linux gives to outgoing connections, so the port is still free after a restart. */
export async function freePort(): Promise<number> {
  for (;;) {
    const server = createServer().listen(12_000 + Math.floor(Math.random() * 20_000), '127.0.0.1');
    const listening = await once(server, 'listening').catch(() => false);
    if (!listening) continue;
    const { port } = server.address() as AddressInfo;
    await once(server.close(), 'close');
    if (handedOut.has(port)) continue;
    handedOut.add(port);
    return port;
  }
}
