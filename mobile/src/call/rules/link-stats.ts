import type { SoundCounters } from './link-quality';

export interface LinkStats extends SoundCounters {
  picturePackets: number;
  framesDecoded: number;
  framesCaptured: number;
  theirLevel: number;
  myLevel: number;
}

/** The few figures that the call needs from a WebRTC statistics report. */
export function readLinkStats(report: RTCStatsReport): LinkStats {
  const entries: Record<string, unknown>[] = [];
  report.forEach((entry) => entries.push(entry));
  const figure = (type: string, kind: string, name: string): number =>
    Number(entries.find((entry) => entry.type === type && entry.kind === kind)?.[name] ?? 0);
  const pairId = entries.find((entry) => entry.type === 'transport')?.selectedCandidatePairId;

  return {
    soundPackets: figure('inbound-rtp', 'audio', 'packetsReceived'),
    soundPacketsLost: figure('inbound-rtp', 'audio', 'packetsLost'),
    picturePackets: figure('inbound-rtp', 'video', 'packetsReceived'),
    framesDecoded: figure('inbound-rtp', 'video', 'framesDecoded'),
    framesCaptured: figure('media-source', 'video', 'frames'),
    theirLevel: figure('inbound-rtp', 'audio', 'audioLevel'),
    myLevel: figure('media-source', 'audio', 'audioLevel'),
    roundTripMs: Number(entries.find((entry) => entry.id === pairId)?.currentRoundTripTime ?? 0) * 1000,
  };
}
