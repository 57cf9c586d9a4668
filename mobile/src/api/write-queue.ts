import { createStore } from 'zustand/vanilla';
import type { PersonStorage } from '@/device/storage';
import { isRefusal } from './errors';

export interface PendingWrite<Payload = unknown> {
  kind: string;
  /** Unique within its kind. A later write with the same key takes this one's place. */
  key: string;
  practiceId: string;
  payload: Payload;
  /** The server's reason, once it has refused the write. Until then the write is waiting. */
  refusal: string | null;
  position: number;
}

type Storage = Pick<PersonStorage, 'get' | 'set' | 'remove' | 'keys'>;
type Name = Pick<PendingWrite, 'kind' | 'key'>;

const FOLDER = 'write/';
const pathOf = ({ kind, key }: Name): string => `${FOLDER}${kind}/${key}`;
const laneOf = ({ kind, practiceId }: PendingWrite): string => `${kind}/${practiceId}`;

/**
 * Writes that must reach the server sooner or later. Those of one kind and practice go out one at a
 * time, in order. Nothing here waits on a timer, as a locked Android phone runs none.
 */
export class WriteQueue {
  readonly writes = createStore<PendingWrite[]>(() => []);
  private storage: Storage | null = null;
  private readonly lanes = new Map<string, { again: boolean; done: Promise<void> }>();

  constructor(private readonly send: (write: PendingWrite) => Promise<unknown>) {}

  async open(storage: Storage): Promise<void> {
    const stored = await Promise.all(
      (await storage.keys(FOLDER)).map((key) => storage.get<PendingWrite>(key)),
    );
    this.storage = storage;
    this.publish(stored.filter((write) => write !== null));
  }

  /** Forgets the writes, which stay in their owner's storage. */
  close(): void {
    this.storage = null;
    this.publish([]);
  }

  /** Resolves once the write is stored. Sending goes on from there by itself. */
  async add(write: Omit<PendingWrite, 'refusal' | 'position'>): Promise<void> {
    const last = this.writes.getState().at(-1)?.position ?? 0;
    const position = this.find(write)?.position ?? last + 1;
    try {
      await this.put({ ...write, position, refusal: null });
    } finally {
      void this.flush();
    }
  }

  async retry(name: Name): Promise<void> {
    const write = this.find(name);
    if (write) await this.add(write);
  }

  async discard(name: Name): Promise<void> {
    this.publish(this.without(name));
    await this.storage?.remove(pathOf(name));
  }

  /** Tries everything that is waiting. Resolves when each lane is empty or stuck. */
  async flush(): Promise<void> {
    await Promise.all([...new Set(this.writes.getState().map(laneOf))].map((lane) => this.run(lane)));
  }

  private run(lane: string): Promise<void> {
    const running = this.lanes.get(lane);
    if (running) {
      // The attempt under way may be about to fail on a connection that has since come back.
      running.again = true;
      return running.done;
    }
    const run = { again: false, done: Promise.resolve() };
    this.lanes.set(lane, run);
    run.done = (async () => {
      try {
        do {
          run.again = false;
          await this.drain(lane);
        } while (run.again);
      } finally {
        this.lanes.delete(lane);
      }
    })();
    return run.done;
  }

  private async drain(lane: string): Promise<void> {
    for (;;) {
      const write = this.writes.getState().find((each) => laneOf(each) === lane && each.refusal === null);
      if (!write) return;
      try {
        await this.send(write);
        if (this.find(write) === write) await this.discard(write);
      } catch (error) {
        if (!isRefusal(error)) return;
        if (this.find(write) === write) await this.put({ ...write, refusal: error.message });
      }
    }
  }

  private async put(write: PendingWrite): Promise<void> {
    if (!this.storage) return;
    this.publish([...this.without(write), write]);
    await this.storage.set(pathOf(write), write);
  }

  private find(name: Name): PendingWrite | undefined {
    return this.writes.getState().find(({ kind, key }) => kind === name.kind && key === name.key);
  }

  private without(name: Name): PendingWrite[] {
    const write = this.find(name);
    return this.writes.getState().filter((other) => other !== write);
  }

  private publish(writes: PendingWrite[]): void {
    this.writes.setState(
      writes.sort((a, b) => a.position - b.position),
      true,
    );
  }
}
