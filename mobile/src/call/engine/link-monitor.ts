import { freshGauge, gaugeQuality, type LinkQuality } from '../rules/link-quality';
import { readLinkStats, type LinkStats } from '../rules/link-stats';
import { readPulse, type Pulse } from '../rules/pulse';
import { observePackets, startWatch } from '../rules/watchdog';
import type { PeerLink } from './peer-link';

const SAMPLE_MS = 200;
const STALLED_SAMPLE_MS = 60;
const SPEAKING_LEVEL = 0.015;
const SPEAKING_HOLD_MS = 700;
const FROZEN_MS = 3000;
/** More than one pulse: a phone reports the size of the last message sent, never zero. */
const BACKLOG_BYTES = 100;

export interface LinkReport {
  flowing: boolean;
  theirMicrophone: Pulse['microphone'];
  theirCamera: boolean;
  /** Their camera is on, yet no frames come: their app is in the background, or the link is poor. */
  pictureFrozen: boolean;
  theySpeak: boolean;
  iSpeak: boolean;
  /** The worse of the two directions. */
  quality: LinkQuality;
}

export const quietReport: LinkReport = {
  flowing: false,
  theirMicrophone: 'on',
  theirCamera: true,
  pictureFrozen: false,
  theySpeak: false,
  iSpeak: false,
  quality: 'good',
};

interface MonitorOptions {
  ownState: () => Omit<Pulse, 'quality'>;
  onReport: (report: LinkReport, stats: LinkStats) => void;
}

/** Watches a link, trades pulses over it, and keeps its picture in step with its health. Returns how to stop. */
export function monitorLink(link: PeerLink, { ownState, onReport }: MonitorOptions): () => void {
  let watch = startWatch(performance.now());
  let gauge = freshGauge;
  let theirs: Pulse = { microphone: 'on', camera: true, quality: 'good' };
  let pulseCount = 0;
  let everFlowed = false;
  const last = { frames: 0, frameAt: 0, theySpoke: -Infinity, iSpoke: -Infinity };
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  link.pulses.onmessage = ({ data }) => {
    pulseCount += 1;
    theirs = readPulse(data) ?? theirs;
    link.limitPicture(theirs.quality);
  };

  function take(stats: LinkStats, now: number): void {
    const wasFlowing = watch.flowing;
    const expectSound = stats.soundPackets > 0 && theirs.microphone !== 'unavailable';
    watch = observePackets(watch, stats.soundPackets + stats.picturePackets + pulseCount, expectSound, now);
    if (watch.flowing !== wasFlowing && everFlowed) link.setStalled(!watch.flowing);
    everFlowed ||= watch.flowing;
    gauge = gaugeQuality(gauge, watch.flowing && wasFlowing ? stats : null, now);

    const pictureExpected = theirs.camera && watch.flowing && stats.framesDecoded > 0;
    if (stats.framesDecoded !== last.frames || !pictureExpected) last.frameAt = now;
    last.frames = stats.framesDecoded;
    if (stats.theirLevel > SPEAKING_LEVEL) last.theySpoke = now;
    if (stats.myLevel > SPEAKING_LEVEL) last.iSpoke = now;
    const qualities = [gauge.quality, theirs.quality];

    onReport(
      {
        flowing: watch.flowing,
        theirMicrophone: theirs.microphone,
        theirCamera: theirs.camera,
        pictureFrozen: now - last.frameAt > FROZEN_MS,
        theySpeak: watch.flowing && theirs.microphone === 'on' && now - last.theySpoke < SPEAKING_HOLD_MS,
        iSpeak: ownState().microphone === 'on' && now - last.iSpoke < SPEAKING_HOLD_MS,
        quality: (['poor', 'weak'] as const).find((quality) => qualities.includes(quality)) ?? 'good',
      },
      stats,
    );
  }

  async function sample(): Promise<void> {
    // Old pulses must not pile up behind a cut.
    if (link.pulses.readyState === 'open' && link.pulses.bufferedAmount < BACKLOG_BYTES) {
      link.pulses.send(JSON.stringify({ ...ownState(), quality: gauge.quality } satisfies Pulse));
    }
    const report = await link.peer.getStats();
    if (!stopped) take(readLinkStats(report), performance.now());
  }

  function loop(): void {
    // Either call fails on a connection that is closing, which the next sample shows as a stall.
    void sample()
      .catch(() => undefined)
      .then(() => {
        if (!stopped) timer = setTimeout(loop, watch.flowing ? SAMPLE_MS : STALLED_SAMPLE_MS);
      });
  }
  loop();

  return () => {
    stopped = true;
    clearTimeout(timer);
    link.pulses.onmessage = null;
  };
}
