import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { run, startDaemon, type Daemon } from './processes';

const PREFIX = 'hypno-lab';

/** One test host: a network namespace with loopback, and no route to anywhere else. */
export class Namespace {
  private readonly daemons: Daemon[] = [];

  private constructor(readonly name: string) {}

  static async create(): Promise<Namespace> {
    const namespace = new Namespace(`${PREFIX}-${process.pid}-${randomBytes(4).toString('hex')}`);
    await run('ip', ['netns', 'add', namespace.name]);
    await namespace.sh(`
      echo 1 > /proc/sys/net/ipv6/conf/default/disable_ipv6
      echo 1 > /proc/sys/net/ipv4/conf/all/promote_secondaries
      ip link set lo up`);
    return namespace;
  }

  /** Deletes the namespaces of test runs that were killed before they could. */
  static async sweep(): Promise<void> {
    const { stdout } = await run('ip', ['netns', 'list']);
    for (const [name, owner] of stdout.matchAll(new RegExp(`^${PREFIX}-(\\d+)-\\w+`, 'gm'))) {
      // Another run may be sweeping the same one.
      if (!existsSync(`/proc/${owner}`)) await run('ip', ['netns', 'delete', name]).catch(() => undefined);
    }
  }

  /** Put before a command to run it here. */
  get prefix(): string[] {
    return ['ip', 'netns', 'exec', this.name];
  }

  async sh(script: string): Promise<string> {
    return (await run('ip', ['netns', 'exec', this.name, 'sh', '-ec', script])).stdout;
  }

  start(command: string[], env: NodeJS.ProcessEnv = {}): Daemon {
    const daemon = startDaemon([...this.prefix, ...command], { env: { ...process.env, ...env } });
    this.daemons.push(daemon);
    return daemon;
  }

  async isListening(port: number): Promise<boolean> {
    return (await this.sh(`ss -Hltn sport = :${port}`)) !== '';
  }

  async remove(): Promise<void> {
    await Promise.all(this.daemons.map((daemon) => daemon.stop()));
    await run('ip', ['netns', 'delete', this.name]);
  }
}
