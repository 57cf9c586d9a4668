import type { JoinRequest, Side, Signal } from '@hypno/contract/call/schemas';
import type { LinkStats } from '../rules/link-stats';
import { advance, isAdmitted, startState, type CallEvent, type CallState } from '../rules/machine';
import { monitorLink, quietReport, type LinkReport } from './link-monitor';
import { PeerLink, type OwnTracks } from './peer-link';
import { RoomLine, type CallSocket, type RoomCommand } from './room-line';

const TICK_MS = 500;
/** A new link is left alone for this long before it counts as stalled. */
const FIRST_CONNECTION_MS = 4000;
const DEAD_CAMERA_MS = 3000;

export interface CallSnapshot {
  call: CallState;
  report: LinkReport;
  /** Whether the server has this device in the room. Media can flow without it. */
  seated: boolean;
  theirPicture: MediaStreamTrack | null;
  theirVoice: MediaStreamTrack | null;
}

export interface OwnMedia extends OwnTracks {
  muted: boolean;
  /** False while the devices are still opening, when their absence means nothing. */
  ready: boolean;
}

interface RunnerOptions {
  socket: CallSocket;
  request: JoinRequest;
  side: Side;
  onChange: (snapshot: CallSnapshot) => void;
  /** The camera opened but gives no frames, as when Android found it busy. */
  onDeadCamera: () => void;
}

interface RunningLink {
  name: string;
  peerLink: PeerLink;
  stopMonitor: () => void;
  patientUntil: number;
  sharedAt: number | null;
}

const noLink = { report: quietReport, theirPicture: null, theirVoice: null };

/** Feeds the state machine with what happens, and makes the socket and the peer connection match it. */
export class CallRunner {
  snapshot: CallSnapshot;
  private readonly line: RoomLine;
  private readonly ticker = setInterval(() => this.tick(), TICK_MS);
  private link: RunningLink | null = null;
  private own: OwnMedia = { microphone: null, camera: null, muted: false, ready: false };
  private cameraDoubted = false;

  constructor(private readonly options: RunnerOptions) {
    const { request, side, socket } = options;
    const call = startState(request.bookingId, side, request.attempt, performance.now());
    this.snapshot = { call, seated: false, ...noLink };
    this.line = new RoomLine(socket, request, {
      onRoom: (room) => {
        this.dispatch({ type: 'room', room });
        // Someone may just have come back, and should not wait for the next tick.
        this.link?.peerLink.resendOffer();
        this.reportStall();
      },
      onSignal: (signal) => this.receive(signal),
      onRefused: (refusal) => this.dispatch({ type: 'refused', refusal }),
      onReplaced: () => this.dispatch({ type: 'replaced' }),
      onSeated: (seated) => this.publish({ seated }),
    });
  }

  setOwnMedia(own: OwnMedia): void {
    this.own = own;
    if (this.link?.sharedAt != null) this.share(this.link);
  }

  command(command: RoomCommand): Promise<void> {
    return this.line.command(command, this.snapshot.call.room?.sitting);
  }

  leave(): void {
    this.dispatch({ type: 'leave' });
  }

  private publish(changes: Partial<CallSnapshot>): void {
    this.snapshot = { ...this.snapshot, ...changes };
    this.options.onChange(this.snapshot);
  }

  private dispatch(event: CallEvent): void {
    const call = advance(this.snapshot.call, event, performance.now());
    if (call === this.snapshot.call) return;
    const relinked = call.link !== (this.link?.name ?? null);
    if (relinked) this.replaceLink(call.link);
    // Tracks first: drawing the new screen would hold up the first frame.
    if (this.link?.sharedAt === null && isAdmitted(call)) this.share(this.link);
    if (call.outcome) void this.hangUp(call.outcome.kind === 'left');
    this.publish(relinked ? { call, ...noLink } : { call });
  }

  private share(link: RunningLink): void {
    link.sharedAt = performance.now();
    link.peerLink.share(this.own);
  }

  /** A lost call says no goodbye, so that the other side does not take it for a choice to leave. */
  private async hangUp(sayGoodbye: boolean): Promise<void> {
    clearInterval(this.ticker);
    // Unheard, the goodbye is not needed: the server notices the socket go.
    if (sayGoodbye) await this.line.command('room:leave').catch(() => undefined);
    this.line.close();
  }

  private replaceLink(name: string | null): void {
    this.link?.stopMonitor();
    this.link?.peerLink.close();
    this.link = null;
    if (name === null) return;
    const peerLink = new PeerLink({
      name,
      offers: this.options.side === 'practitioner',
      iceServers: this.line.iceServers,
      send: (signal) => this.line.signal(signal),
      onTrack: (track) =>
        this.publish(track.kind === 'video' ? { theirPicture: track } : { theirVoice: track }),
    });
    const stopMonitor = monitorLink(peerLink, {
      ownState: () => ({
        microphone: this.own.muted ? 'muted' : this.own.microphone || !this.own.ready ? 'on' : 'unavailable',
        camera: this.own.camera !== null || !this.own.ready,
      }),
      onReport: (report, stats) => this.takeReport(report, stats),
    });
    this.link = {
      name,
      peerLink,
      stopMonitor,
      patientUntil: performance.now() + FIRST_CONNECTION_MS,
      sharedAt: null,
    };
  }

  private takeReport(report: LinkReport, stats: LinkStats): void {
    const { link, snapshot } = this;
    if (!link) return;
    if (report.flowing) link.patientUntil = 0;
    if (JSON.stringify(report) !== JSON.stringify(snapshot.report)) this.publish({ report });
    this.dispatch({ type: 'flow', link: link.name, flowing: report.flowing });
    if (snapshot.report.flowing && !report.flowing) this.reportStall();

    const overdue = link.sharedAt !== null && performance.now() - link.sharedAt > DEAD_CAMERA_MS;
    if (overdue && report.flowing && this.own.camera && stats.framesCaptured === 0 && !this.cameraDoubted) {
      this.cameraDoubted = true;
      this.options.onDeadCamera();
    }
  }

  private tick(): void {
    this.dispatch({ type: 'tick' });
    this.line.calibrate();
    this.reportStall();
  }

  private reportStall(): void {
    if (!this.link || this.snapshot.call.flowing || performance.now() < this.link.patientUntil) return;
    this.line.heartbeat({ kind: 'stalled', link: this.link.name });
  }

  private receive(signal: Signal): void {
    if (signal.link !== this.link?.name) return;
    // She restarts the link only on the client's word, which proves that the client can hear her offer.
    if (signal.kind === 'stalled' && this.options.side === 'client') this.line.signal(signal);
    else this.link.peerLink.receive(signal);
  }
}
