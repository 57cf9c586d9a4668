import { EventEmitter } from 'node:events';
import type { RoomState } from '@hypno/contract/call/events';
import type { Side } from '@hypno/contract/call/schemas';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { stageOf } from '../rules/machine';
import { CallRunner } from './call-runner';

/** As strict as react-native-webrtc: nothing is queued, and a candidate needs its description. */
class FakePeer {
  static all: FakePeer[] = [];
  lines: any[] = [];
  localDescription: any = null;
  remoteDescription: any = null;
  candidates: unknown[] = [];
  restarts = 0;
  keyframes = 0;
  packets = 0;
  receiving = false;
  closed = false;

  constructor() {
    FakePeer.all.push(this);
  }
  createDataChannel = () => ({ readyState: 'connecting', close() {} });
  getTransceivers = () => this.lines;
  sending = () => this.lines.map(({ sender }) => sender.track?.kind).filter(Boolean);
  describe = (type: string) => ({ type, sdp: this.lines.map(({ receiver }) => receiver.track.kind).join() });
  createAnswer = async () => this.describe('answer');
  close = () => (this.closed = true);
  addTransceiver(kind: string) {
    const sender = {
      track: null,
      replaceTrack: async (track: any) => void (sender.track = track),
      getParameters: () => ({ encodings: [{}] }),
      setParameters: async ({ encodings }: any) => void (this.keyframes += Number(encodings[0].active)),
    };
    this.lines.push({ sender, receiver: { track: { kind } } });
  }
  async createOffer({ iceRestart }: any) {
    this.restarts += Number(iceRestart);
    return this.describe('offer');
  }
  async setLocalDescription(description: any) {
    this.localDescription = description;
  }
  async setRemoteDescription(description: any) {
    this.remoteDescription = description;
    for (const kind of description.sdp.split(',').slice(this.lines.length)) this.addTransceiver(kind);
  }
  async addIceCandidate(candidate: unknown) {
    if (!this.remoteDescription) throw new Error('No remote description');
    this.candidates.push(candidate);
  }
  async getStats() {
    this.packets += Number(this.receiving);
    return new Map([['in', { type: 'inbound-rtp', kind: 'audio', packetsReceived: this.packets }]]);
  }
}
vi.mock('@/device/capture', () => ({ createPeer: () => new FakePeer() }));

const room = (version: number, status: RoomState['status'], sitting = 0): RoomState => ({
  bookingId: 'b',
  version,
  status,
  sitting,
  admittedAt: null,
  seats: {
    client: { attempt: 'client', connected: true },
    practitioner: { attempt: 'practitioner', connected: true },
  },
});

/** The realtime stand-in: an event emitter with the server's event names. */
function enter(side: Side) {
  const fromServer = new EventEmitter();
  const sent: [string, any][] = [];
  const socket = {
    id: 0,
    connected: false,
    answering: true,
    io: Object.assign(new EventEmitter(), { timeout() {} }),
    on: fromServer.on.bind(fromServer),
    off: () => fromServer.removeAllListeners(),
    timeout: () => socket,
    connect() {
      Object.assign(socket, { id: socket.id + 1, connected: true, answering: true });
      fromServer.emit('connect');
    },
    disconnect() {
      socket.connected = false;
      fromServer.emit('disconnect');
      return socket;
    },
    emit(event: string, payload: unknown, reply: (error: Error | null) => void) {
      sent.push([event, payload]);
      reply(socket.answering ? null : new Error('timed out'));
    },
    async emitWithAck(event: string, payload: unknown) {
      sent.push([event, payload]);
      const waiting = room(1, 'in_waiting');
      return { ok: true, data: event === 'room:join' ? { room: waiting, iceServers: [] } : waiting };
    },
  };
  const runner = new CallRunner({
    socket: socket as any,
    side,
    request: { bookingId: 'b', attempt: side, mode: 'enter' },
    onChange() {},
    onDeadCamera() {},
  });
  runner.setOwnMedia({
    microphone: { kind: 'audio' } as any,
    camera: { kind: 'video' } as any,
    muted: false, ready: true,
  });
  const hear = async (event: string, payload?: unknown) => {
    fromServer.emit(event, payload);
    await pass(0);
  };
  const signals = (kind: string) =>
    sent.filter(([, payload]) => payload.kind === kind).map(([, payload]) => payload);
  return { runner, socket, sent, hear, signals, stage: () => stageOf(runner.snapshot.call) };
}

async function talking(side: Side) {
  const device = enter(side);
  await pass(0);
  await device.hear('room:admitted', room(2, 'in_progress'));
  peer().receiving = true;
  await pass(500);
  return device;
}

const link = 'client.practitioner.0';
const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);
const peer = () => FakePeer.all.at(-1)!;

beforeEach(() => {
  FakePeer.all = [];
  vi.useFakeTimers();
});
afterEach(() => void vi.useRealTimers());

test('she offers a bare video line while the client waits, and adds tracks and audio at Admit', async () => {
  const { hear, signals } = enter('practitioner');
  await pass(0);
  expect([signals('offer').at(-1).sdp, peer().sending()]).toEqual(['video', []]);
  await hear('room:admitted', room(2, 'in_progress'));
  expect([signals('offer').at(-1).sdp, peer().sending()]).toEqual(['video,audio', ['video', 'audio']]);
});

test('a client sends nothing before Admit, even when offered audio, nor after being sent back', async () => {
  const { hear } = enter('client');
  await hear('call:signal', { kind: 'offer', link, round: 1, sdp: 'video,audio' });
  expect([peer().lines.length, peer().sending()]).toEqual([2, []]);
  await hear('room:admitted', room(2, 'in_progress'));
  expect(peer().sending()).toEqual(['video', 'audio']);
  await hear('room:waiting', room(3, 'in_waiting', 1));
  await hear('room:admitted', room(2, 'in_progress'));
  expect([FakePeer.all[0]!.closed, peer().sending()]).toEqual([true, []]);
});

test('an early candidate is held, and signals of another link or an earlier round are ignored', async () => {
  const { hear, signals } = enter('client');
  await hear('call:signal', { kind: 'candidate', link, round: 2, candidate: 'early' });
  await hear('call:signal', { kind: 'offer', link: 'old.link.0', round: 9, sdp: 'video,audio' });
  await hear('call:signal', { kind: 'offer', link, round: 2, sdp: 'video' });
  await hear('call:signal', { kind: 'offer', link, round: 1, sdp: 'video,audio' });
  expect(peer().candidates).toEqual(['early']);
  expect(signals('answer')).toEqual([{ kind: 'answer', link, round: 2, sdp: 'video' }]);
});

test('an offer is repeated until it is answered', async () => {
  const { hear, signals } = enter('practitioner');
  await pass(2500);
  const repeats = signals('offer').length;
  expect(repeats).toBeGreaterThan(2);
  await hear('call:signal', { kind: 'answer', link, round: 1, sdp: 'video' });
  await pass(2500);
  expect(signals('offer')).toHaveLength(repeats);
});

test('a stall restarts the link once, and its end sends a keyframe', async () => {
  const { hear, stage } = await talking('practitioner');
  peer().receiving = false;
  await pass(1300);
  await hear('call:signal', { kind: 'stalled', link });
  await hear('call:signal', { kind: 'stalled', link });
  expect([stage(), peer().restarts, peer().keyframes]).toEqual(['reconnecting', 1, 0]);
  peer().receiving = true;
  await pass(100);
  expect([stage(), peer().keyframes]).toEqual(['talking', 1]);
});

test('a socket that stops answering during a stall is replaced, and the seat resumed', async () => {
  const { socket, sent } = await talking('client');
  socket.answering = false;
  peer().receiving = false;
  await pass(1500);
  expect(sent.filter(([event]) => event === 'room:join').map(([, { mode }]) => mode)).toEqual([
    'enter',
    'resume',
  ]);
  expect(FakePeer.all).toHaveLength(1);
});

test.each([
  ['leaving', true],
  ['losing the call', false],
])('%s leaves no timer, socket or connection', async (_how, leaves) => {
  const { runner, socket, sent, stage } = await talking('client');
  if (leaves) runner.leave();
  peer().receiving = false;
  await pass(32_000);
  expect([stage(), vi.getTimerCount(), socket.connected, peer().closed]).toEqual(['over', 0, false, true]);
  expect(sent.some(([event]) => event === 'room:leave')).toBe(leaves);
});
