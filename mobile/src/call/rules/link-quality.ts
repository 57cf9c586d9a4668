export type LinkQuality = 'good' | 'weak' | 'poor';

const WINDOW_MS = 2000;
const WINDOWS_TO_FALL = 2;
const WINDOWS_TO_RISE = 5;
const MOST_WINDOWS_TO_RISE = 30;
const ladder: LinkQuality[] = ['good', 'weak', 'poor'];

/** What the picture may take at each quality. On a poor link it takes nothing, so that sound stays. */
export const videoAllowance = {
  good: { active: true, maxBitrate: 1_500_000, scaleResolutionDownBy: 1 },
  weak: { active: true, maxBitrate: 150_000, scaleResolutionDownBy: 2 },
  poor: { active: false, maxBitrate: 150_000, scaleResolutionDownBy: 2 },
} as const;

export interface SoundCounters {
  soundPackets: number;
  soundPacketsLost: number;
  roundTripMs: number;
}

export interface QualityGauge {
  quality: LinkQuality;
  window: (SoundCounters & { at: number }) | null;
  /** Windows in a row that were clean (above 0) or troubled (below 0). */
  run: number;
  /** Clean windows needed to rise. It grows with each fall, so that a thin link does not flap. */
  patience: number;
}

export const freshGauge: QualityGauge = { quality: 'good', window: null, run: 0, patience: WINDOWS_TO_RISE };

function step(quality: LinkQuality, by: number): LinkQuality {
  return ladder[ladder.indexOf(quality) + by] ?? quality;
}

/** Judges the link by the sound that arrives on it. Pass null during a cut, whose losses say nothing. */
export function gaugeQuality(gauge: QualityGauge, counters: SoundCounters | null, now: number): QualityGauge {
  if (!counters) return { ...gauge, window: null, run: 0 };
  const window = { ...counters, at: now };
  if (!gauge.window) return { ...gauge, window };
  if (now - gauge.window.at < WINDOW_MS) return gauge;

  const lost = Math.max(0, counters.soundPacketsLost - gauge.window.soundPacketsLost);
  const loss = lost / Math.max(1, lost + counters.soundPackets - gauge.window.soundPackets);
  const troubled = loss > 0.06 || counters.roundTripMs > 1000;
  const run = troubled ? Math.min(gauge.run, 0) - 1 : Math.max(gauge.run, 0) + 1;

  if (run <= -WINDOWS_TO_FALL && gauge.quality !== 'poor') {
    const patience = Math.min(gauge.patience + 2, MOST_WINDOWS_TO_RISE);
    return { quality: step(gauge.quality, 1), window, run: 0, patience };
  }
  if (run >= gauge.patience) return { ...gauge, quality: step(gauge.quality, -1), window, run: 0 };
  return { ...gauge, window, run };
}
