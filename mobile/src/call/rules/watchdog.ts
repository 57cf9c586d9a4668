const SILENCE_WITH_SOUND_MS = 1000;
// Without sound only pulses arrive, and a browser sends those once a second from a hidden tab.
const SILENCE_WITHOUT_SOUND_MS = 4000;
// When this device was itself held up, one look at the counters proves nothing.
const STILL_SAMPLES = 3;

export interface Watch {
  packets: number;
  movedAt: number;
  stillSamples: number;
  flowing: boolean;
}

export function startWatch(now: number): Watch {
  return { packets: 0, movedAt: now, stillSamples: 0, flowing: false };
}

/**
 * Decides whether anything still arrives. `packets` counts media and pulses together, so that mute and
 * camera-off never look like a cut.
 */
export function observePackets(watch: Watch, packets: number, expectSound: boolean, now: number): Watch {
  if (packets > watch.packets) return { packets, movedAt: now, stillSamples: 0, flowing: true };
  const stillSamples = watch.stillSamples + 1;
  const limit = expectSound ? SILENCE_WITH_SOUND_MS : SILENCE_WITHOUT_SOUND_MS;
  const cut = stillSamples >= STILL_SAMPLES && now - watch.movedAt >= limit;
  return { packets, movedAt: watch.movedAt, stillSamples, flowing: watch.flowing && !cut };
}
