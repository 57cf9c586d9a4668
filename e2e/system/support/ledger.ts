import { createHash, randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { toneMp3 } from '../../../server/testing/audio';
import { uploadForm } from '../../../server/testing/caller';
import { at, type Practice } from './practice';
import { waitFor } from './processes';

const AUDIO = toneMp3(5);
const LONGEST_RUN_MS = 600_000;

const digest = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

/** Keeps writing reflections, messages and recordings, and remembers each one that the server acknowledged. */
export class Ledger {
  readonly reflections = new Map<string, string>();
  readonly messages = new Map<string, string>();
  readonly recordings = new Map<string, string>();
  /** What the server answered when it refused. A lost connection is no answer. */
  readonly refusals: { status: number; code: string }[] = [];
  private writing = false;
  private loops: Promise<void>[] = [];

  constructor(private readonly practice: Practice) {}

  get count() {
    return this.reflections.size + this.messages.size + this.recordings.size;
  }

  async start(url: string) {
    const [client, practitioner] = [at(url, this.practice.client), at(url, this.practice.practitioner)];
    const { conversation } = await client.get(`/conversations/${client.profileId}`);
    this.writing = true;
    this.repeat(25, async (id, body) => {
      const writtenAt = new Date().toISOString();
      await client.put(`/reflections/${id}`, {
        clientProfileId: client.profileId,
        body,
        version: { phone: 1 },
        writtenAt,
      });
      this.reflections.set(id, body);
    });
    this.repeat(25, async (id, body) => {
      await practitioner.post('/messages', { id, conversationId: conversation.id, body });
      this.messages.set(id, body);
    });
    this.repeat(400, async (id) => {
      const { mediaKey } = await practitioner.post(
        '/recordings',
        uploadForm({ title: id }, AUDIO, 'sample.mp3'),
      );
      this.recordings.set(mediaKey, digest(AUDIO));
    });
  }

  async stop() {
    this.writing = false;
    await Promise.all(this.loops.splice(0));
  }

  async untilMore(writes: number) {
    const target = this.count + writes;
    await waitFor(`${writes} more acknowledged writes`, () => this.count >= target);
  }

  /** What has been acknowledged up to now, to check later. */
  copy(): Ledger {
    const copy = new Ledger(this.practice);
    for (const kind of ['reflections', 'messages', 'recordings'] as const) {
      for (const [key, value] of this[kind]) copy[kind].set(key, value);
    }
    return copy;
  }

  /** The acknowledged writes that the server at `url` lacks, or holds differently. */
  async missingAt(url: string): Promise<string[]> {
    const [client, practitioner] = [at(url, this.practice.client), at(url, this.practice.practitioner)];
    const found = new Map<string, string>();
    for (let offset = 0; offset !== null;) {
      const page = await client.get(`/clients/${client.profileId}/reflections?offset=${offset}`);
      for (const { id, body } of page.reflections) found.set(id, body);
      offset = page.nextOffset;
    }
    for (let before = ''; ;) {
      const { messages } = await client.get(`/conversations/${client.profileId}${before}`);
      if (messages.length === 0) break;
      for (const { id, body } of messages) found.set(id, body);
      before = `?before=${Math.min(...messages.map(({ position }: any) => position))}`;
    }
    for (const key of this.recordings.keys()) {
      const link = await practitioner.request('GET', `/media/${key}`);
      if (link.status === 200)
        found.set(key, digest(new Uint8Array(await (await fetch(url + link.body.path)).arrayBuffer())));
    }
    return [...this.reflections, ...this.messages, ...this.recordings].flatMap(([key, value]) =>
      found.get(key) === value ? [] : [key],
    );
  }

  private repeat(gapMs: number, write: (id: string, body: string) => Promise<void>) {
    const deadline = Date.now() + LONGEST_RUN_MS;
    const loop = async () => {
      while (this.writing && Date.now() < deadline) {
        const id = randomUUID();
        await write(id, `Sample text "${id}", with a \\ and a 🌙`).catch(({ status, code }) => {
          if (status) this.refusals.push({ status, code });
        });
        await pause(gapMs);
      }
    };
    this.loops.push(loop());
  }
}
