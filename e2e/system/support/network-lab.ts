import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { launchBrowserIn } from './lab-browser';
import { Namespace } from './namespace';
import { freePort, startDaemon } from './processes';

// A range set aside for documentation. It exists only inside the lab's namespaces.
const SUBNET = '198.51.100';
export const HUB_ADDRESS = `${SUBNET}.1`;
const TURN_PORT = 3478;
const TURN_CONFIG = fileURLToPath(new URL('../../../deploy/turnserver.conf.example', import.meta.url));
const HUB_PORTS = 4;

// A cut drops IP and lets ARP through: the phone keeps its link and is told nothing, as in a tunnel.
const FIREWALL = `
table bridge lab {
  set cut { type ifname; }
  chain from_phones { type filter hook prerouting priority 0; ether type ip iifname @cut drop; }
  chain to_phones { type filter hook postrouting priority 0; ether type ip oifname @cut drop; }
  chain between_phones { type filter hook forward priority 0; }
  chain to_hub { type filter hook input priority 0; }
}`;

export interface Phone {
  namespace: Namespace;
  browser: Browser;
  /** A phone-sized page in a context of its own, with camera and microphone allowed. */
  newPage(options?: BrowserContextOptions): Promise<Page>;
  /** Drops every packet to and from it. Gives the time at which that took effect. */
  cut(): Promise<number>;
  /** Gives the time at which packets could pass again. */
  restore(): Promise<number>;
  /** Moves it to a new address, as from Wi-Fi to mobile data. Gives the time of the move. */
  changeAddress(order?: 'add-first' | 'remove-first'): Promise<number>;
}

/**
 * A hub, which holds the bridge, the servers and coturn, and one namespace per phone. No namespace has a
 * default route or a link to this machine's own network.
 */
export class NetworkLab {
  private readonly undo: (() => Promise<unknown>)[] = [];
  private readonly unusedPorts: number[];
  private lastHost = 1;

  private constructor(
    readonly hub: Namespace,
    readonly folder: string,
    private readonly ports: number[],
    private readonly roundTripMs: number,
  ) {
    this.unusedPorts = [...ports];
    this.undo.push(
      () => rm(folder, { recursive: true, force: true }),
      () => hub.remove(),
    );
  }

  /** `roundTripMs` is between two phones; between a phone and the hub it is half of that. */
  static async open({ roundTripMs = 0 } = {}): Promise<NetworkLab> {
    await Namespace.sweep();
    const ports = await Promise.all(Array.from({ length: HUB_PORTS }, freePort));
    const folder = await mkdtemp(join(tmpdir(), 'hypno-lab-'));
    const lab = new NetworkLab(await Namespace.create(), folder, ports, roundTripMs);
    // A bridge with no address of its own changes it whenever a phone joins.
    await lab.hub.sh(`
      ip link add bridge0 address 02:00:00:00:00:01 up type bridge
      ip address add ${HUB_ADDRESS}/24 dev bridge0
      nft '${FIREWALL}'`);
    return lab;
  }

  /**
   * A port for a server in the hub. Phones reach it at `url`, which they treat as a secure origin, and
   * this process reaches it at `localUrl`.
   */
  async reservePort(): Promise<{ port: number; url: string; localUrl: string }> {
    const port = this.unusedPorts.shift();
    if (!port) throw new Error(`A lab has ${HUB_PORTS} ports for servers`);
    await this.tunnel(port, { listenIn: [], connectIn: this.hub.prefix });
    return { port, url: `http://${HUB_ADDRESS}:${port}`, localUrl: `http://127.0.0.1:${port}` };
  }

  /** Makes one of this machine's loopback ports (mail, PostgreSQL, S3) answer on the hub's loopback too. */
  async shareWithHub(port: number): Promise<void> {
    if (await this.hub.isListening(port)) return;
    await this.tunnel(port, { listenIn: this.hub.prefix, connectIn: [] });
  }

  /** Starts coturn in the hub with the configuration that operators get. */
  async startTurn(): Promise<{ urls: string[]; secret: string }> {
    const secret = randomBytes(16).toString('hex');
    const settings = {
      'static-auth-secret': secret,
      realm: 'lab',
      'listening-ip': HUB_ADDRESS,
      'relay-ip': HUB_ADDRESS,
      pidfile: join(this.folder, 'turn.pid'),
      db: join(this.folder, 'turn.db'),
    };
    const flags = Object.entries(settings).map(([key, value]) => `--${key}=${value}`);
    await this.hub
      .start(['turnserver', '-c', TURN_CONFIG, ...flags])
      .until(() => this.hub.isListening(TURN_PORT));
    const address = `${HUB_ADDRESS}:${TURN_PORT}`;
    return {
      secret,
      urls: [`stun:${address}`, `turn:${address}?transport=udp`, `turn:${address}?transport=tcp`],
    };
  }

  /** Blocks the direct path between phones, and every way to coturn but one. */
  async forceRelay(transport: 'udp' | 'tcp'): Promise<void> {
    await this.allowDirect();
    await this.hub.sh(`nft '
      add rule bridge lab between_phones ip saddr != ${HUB_ADDRESS} ip daddr != ${HUB_ADDRESS} drop
      add rule bridge lab to_hub ${transport === 'udp' ? `tcp dport ${TURN_PORT}` : 'ip protocol udp'} drop'`);
  }

  async allowDirect(): Promise<void> {
    await this.hub.sh(`nft 'flush chain bridge lab between_phones; flush chain bridge lab to_hub'`);
  }

  async addPhone(): Promise<Phone> {
    const host = ++this.lastHost;
    let address = `${SUBNET}.${host}/24`;
    const namespace = await Namespace.create();
    this.undo.push(() => namespace.remove());
    await this.hub.sh(`ip link add wire${host} up type veth peer name eth0 netns ${namespace.name}`);
    await namespace.sh(`ip address add ${address} dev eth0; ip link set eth0 up`);
    const bridgePort = this.roundTripMs ? await this.delayWire(host) : `wire${host}`;
    await this.hub.sh(`ip link set ${bridgePort} master bridge0`);

    const origins = this.ports.map((port) => `http://${HUB_ADDRESS}:${port}`);
    const browser = await launchBrowserIn(namespace, this.folder, origins);
    this.undo.push(() => browser.close());

    return {
      namespace,
      browser,
      newPage: (options) =>
        browser.newPage({
          viewport: { width: 402, height: 874 },
          permissions: ['camera', 'microphone'],
          ...options,
        }),
      cut: () => timed(this.hub, `nft add element bridge lab cut { ${bridgePort} }`),
      restore: () => timed(this.hub, `nft delete element bridge lab cut { ${bridgePort} }`),
      changeAddress: (order = 'add-first') => {
        const remove = `ip address delete ${address} dev eth0`;
        address = `${SUBNET}.${++this.lastHost}/24`;
        const add = `ip address add ${address} dev eth0`;
        return timed(namespace, order === 'add-first' ? `${add}; ${remove}` : `${remove}; ${add}`);
      },
    };
  }

  /** Ends every process and removes every namespace, even if one of those steps fails. */
  async close(): Promise<void> {
    const failures: unknown[] = [];
    for (const step of this.undo.splice(0).reverse()) await step().catch((error) => failures.push(error));
    if (failures.length > 0) throw new AggregateError(failures, 'The network lab was not cleaned up');
  }

  /** Passes a phone's wire through wirefilter, which needs no kernel module. Gives the delayed end. */
  private async delayWire(host: number): Promise<string> {
    const socket = join(this.folder, `switch${host}`);
    await this.hub.sh(`
      ip link add side${host} up type bridge
      for tap in near${host} far${host}; do ip tuntap add $tap mode tap; ip link set $tap up; done
      ip link set wire${host} master side${host}
      ip link set near${host} master side${host}`);
    await this.hub
      .start(['vde_switch', '--hub', '--tap', `near${host}`, '--sock', socket])
      .until(() => existsSync(join(socket, 'ctl')));
    await this.hub
      .start(['wirefilter', '-v', `${socket}:tap://far${host}`, '-d', String(this.roundTripMs / 4)])
      .until(async () => (await this.hub.sh(`ip link show far${host}`)).includes('LOWER_UP'));
    return `far${host}`;
  }

  /** Joins the two loopbacks at one port through a socket file, which namespaces share. */
  private async tunnel(port: number, { listenIn, connectIn }: { listenIn: string[]; connectIn: string[] }) {
    const file = join(this.folder, `port${port}`);
    for (const [prefix, from, to] of [
      [connectIn, `UNIX-LISTEN:${file},fork,backlog=256`, `TCP:127.0.0.1:${port},nodelay`],
      [
        listenIn,
        `TCP-LISTEN:${port},bind=127.0.0.1,fork,reuseaddr,nodelay,backlog=256`,
        `UNIX-CONNECT:${file}`,
      ],
    ] as const) {
      const socat = startDaemon([...prefix, 'socat', '-d', '-d', from, to]);
      this.undo.push(() => socat.stop());
      await socat.until(() => socat.output().includes('listening on'));
    }
  }
}

/** Runs a command and gives the time at which it finished, read before this process hears of it. */
async function timed(namespace: Namespace, command: string): Promise<number> {
  return Number(await namespace.sh(`${command}; date +%s%3N`));
}

export async function withNetworkLab<Result>(
  options: { roundTripMs?: number },
  use: (lab: NetworkLab) => Promise<Result>,
): Promise<Result> {
  const lab = await NetworkLab.open(options);
  try {
    return await use(lab);
  } finally {
    await lab.close();
  }
}
