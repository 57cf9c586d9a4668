import type { IceServer, Signal } from '@hypno/contract/call/schemas';
import { Mutex } from 'async-mutex';
import { createPeer } from '@/device/capture';
import { videoAllowance, type LinkQuality } from '../rules/link-quality';
import { withFreshPicture } from '../rules/restart-offer';

const RESEND_OFFER_MS = 1000;
const ANSWER_PATIENCE_MS = 300;
const RESTART_GAP_MS = 3000;
const LATE_WORD_MS = 1000;

export interface OwnTracks {
  microphone: MediaStreamTrack | null;
  camera: MediaStreamTrack | null;
}

interface PeerLinkOptions {
  name: string;
  /** One side makes every offer, so that two can never cross. */
  offers: boolean;
  iceServers: IceServer[];
  send: (signal: Signal) => void;
  onTrack: (track: MediaStreamTrack) => void;
}

type Description = Extract<Signal, { sdp: string }>;
type Candidate = Extract<Signal, { kind: 'candidate' }>;

/**
 * One peer connection. It connects while the client waits, with a video line that has no track and no
 * audio line at all (which would open an iPhone's microphone), so that Admit has little left to do.
 */
export class PeerLink {
  readonly peer: RTCPeerConnection;
  readonly pulses: RTCDataChannel;
  // react-native-webrtc does not queue operations as a browser does.
  private readonly operations = new Mutex();
  private readonly resender: ReturnType<typeof setInterval>;
  private own: OwnTracks | null = null;
  private quality: LinkQuality = 'good';
  private round = 0;
  private settledRound = 0;
  private earlyCandidates: Candidate[] = [];
  private noRestartUntil = 0;
  private describedAt = 0;
  private answerBeforeRestart = '';
  private stalled = false;
  private closed = false;

  constructor(private readonly options: PeerLinkOptions) {
    this.peer = createPeer(options.iceServers);
    this.pulses = this.peer.createDataChannel('pulse', {
      negotiated: true,
      id: 0,
      ordered: false,
      maxRetransmits: 0,
    });
    this.peer.ontrack = ({ track }) => options.onTrack(track);
    this.peer.onicecandidate = ({ candidate: found }) => {
      if (!found?.candidate) return;
      const candidate = {
        candidate: found.candidate,
        sdpMid: found.sdpMid ?? null,
        sdpMLineIndex: found.sdpMLineIndex ?? null,
      };
      options.send({ kind: 'candidate', link: options.name, round: this.round, candidate });
    };
    this.resender = setInterval(() => this.resendOffer(), RESEND_OFFER_MS);
    if (!options.offers) return;
    this.peer.addTransceiver('video', { direction: 'sendrecv' });
    this.queue(() => this.offer(false));
  }

  /** Nothing is sent until this is first called, which is at Admit. */
  share(own: OwnTracks): void {
    this.own = own;
    this.queue(async () => {
      const needsAudio = this.options.offers && !this.line('audio');
      await this.attachTracks();
      if (!needsAudio) return;
      this.peer.addTransceiver('audio', {
        direction: 'sendrecv',
        sendEncodings: [{ active: true, priority: 'high' }],
      });
      await this.attachTracks();
      await this.offer(false);
    });
  }

  receive(signal: Signal): void {
    if (signal.kind === 'stalled') this.restart();
    else if (signal.kind === 'candidate') this.queue(() => this.addCandidates([signal]));
    else if (signal.kind === 'offer' && !this.options.offers) this.queue(() => this.answer(signal));
    else if (signal.kind === 'answer' && this.options.offers) this.queue(() => this.acceptAnswer(signal));
  }

  /** A signal may be lost with its socket. The copy carries every candidate found since. */
  resendOffer(): void {
    this.queue(async () => {
      const unanswered = this.options.offers && this.round > this.settledRound;
      if (unanswered && performance.now() - this.describedAt > ANSWER_PATIENCE_MS)
        this.sendDescription('offer');
    });
  }

  limitPicture(quality: LinkQuality): void {
    if (quality === this.quality) return;
    this.quality = quality;
    this.queue(() => this.encodePicture());
  }

  /**
   * The picture stops for a stall, or its backlog would hold everything up afterwards. Starting it again
   * also makes a keyframe, without which the other side cannot decode and for which it is slow to ask.
   */
  setStalled(stalled: boolean): void {
    this.stalled = stalled;
    // Word of the stall that has just ended may still be on its way.
    if (!stalled) this.noRestartUntil = performance.now() + LATE_WORD_MS;
    this.queue(() => this.encodePicture());
  }

  close(): void {
    this.closed = true;
    clearInterval(this.resender);
    this.peer.onicecandidate = this.peer.ontrack = null;
    this.pulses.close();
    this.peer.close();
  }

  private queue(operation: () => Promise<void>): void {
    // A failed step leaves the link stalled, and the watchdog then restarts it or gives up in plain sight.
    this.operations.runExclusive(() => (this.closed ? undefined : operation())).catch(() => undefined);
  }

  private line(kind: 'audio' | 'video'): RTCRtpTransceiver | undefined {
    return this.peer.getTransceivers().find(({ receiver }) => receiver.track?.kind === kind);
  }

  private async attachTracks(): Promise<void> {
    for (const [kind, track] of [
      ['video', this.own?.camera],
      ['audio', this.own?.microphone],
    ] as const) {
      const sender = this.line(kind)?.sender;
      if (sender && sender.track !== (track ?? null)) await sender.replaceTrack(track ?? null);
    }
  }

  private async encodePicture(): Promise<void> {
    const sender = this.line('video')?.sender;
    const parameters = sender?.getParameters();
    if (!sender || !parameters?.encodings[0]) return;
    Object.assign(parameters.encodings[0], videoAllowance[this.quality], this.stalled && { active: false });
    await sender.setParameters(parameters);
  }

  private restart(): void {
    if (!this.options.offers || performance.now() < this.noRestartUntil) return;
    this.noRestartUntil = performance.now() + RESTART_GAP_MS;
    this.queue(() => this.offer(true));
  }

  private sendDescription(kind: Description['kind']): void {
    this.describedAt = performance.now();
    const sdp = withFreshPicture(this.peer.localDescription?.sdp ?? '', this.answerBeforeRestart);
    if (sdp) this.options.send({ kind, link: this.options.name, round: this.round, sdp });
  }

  private async offer(iceRestart: boolean): Promise<void> {
    this.round += 1;
    if (iceRestart) this.answerBeforeRestart = this.peer.remoteDescription?.sdp ?? '';
    await this.peer.setLocalDescription(await this.peer.createOffer({ iceRestart }));
    this.sendDescription('offer');
  }

  private async answer({ round, sdp }: Description): Promise<void> {
    if (round < this.round) return;
    if (round > this.settledRound) {
      this.round = round;
      await this.peer.setRemoteDescription({ type: 'offer', sdp });
      for (const line of this.peer.getTransceivers()) line.direction = 'sendrecv';
      await this.attachTracks();
      await this.peer.setLocalDescription(await this.peer.createAnswer());
      this.settledRound = round;
    }
    this.sendDescription('answer');
    await this.addCandidates([]);
  }

  private async acceptAnswer({ round, sdp }: Description): Promise<void> {
    if (round !== this.round || round === this.settledRound) return;
    await this.peer.setRemoteDescription({ type: 'answer', sdp });
    this.settledRound = round;
    await this.addCandidates([]);
  }

  /** A candidate can only be added once the description that it belongs to is set. */
  private async addCandidates(arrived: Candidate[]): Promise<void> {
    const all = [...this.earlyCandidates, ...arrived];
    this.earlyCandidates = all.filter(({ round }) => round > this.settledRound);
    const ready = all.filter(({ round }) => round <= this.settledRound);
    await Promise.allSettled(ready.map(({ candidate }) => this.peer.addIceCandidate(candidate)));
  }
}
