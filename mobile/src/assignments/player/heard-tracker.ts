import { mergeRanges, type Range } from '@hypno/contract/assignments/ranges';
import type { AudioStatus } from '@/device/player-types';

// Status events come twice a second, and a busy thread may deliver several at once.
const SLACK_SEC = 1.5;

/** Works out which seconds really played from nothing but the player's reports of where it is. */
export class HeardTracker {
  private earlier: Range[];
  private run: Range | undefined;
  private previous: { positionSec: number; state: AudioStatus['state']; atMs: number } | undefined;

  constructor(
    private readonly durationSec: number,
    heard: Range[] = [],
  ) {
    this.earlier = heard;
  }

  get ranges(): Range[] {
    if (!this.run) return this.earlier;
    const run = { from: Math.round(this.run.from), to: Math.round(this.run.to) };
    return mergeRanges([...this.earlier, run], this.durationSec);
  }

  /** A seek is a jump that the clock cannot explain. That also catches scrubbing on the lock screen. */
  observe({ state, positionSec, rate }: AudioStatus, atMs: number): void {
    const { previous } = this;
    this.previous = { positionSec, state, atMs };
    if (!previous || positionSec === previous.positionSec) return;

    const advanceSec = positionSec - previous.positionSec;
    // Sound may have begun well before a busy thread heard of it.
    const wasRunning = previous.state === 'playing' || (previous.state === 'loading' && state === 'playing');
    const playedSec = wasRunning ? (Math.max(0, atMs - previous.atMs) / 1000) * rate : 0;
    const wasSounding = wasRunning || state === 'playing';
    if (!wasSounding || advanceSec < 0 || advanceSec > playedSec + SLACK_SEC) return this.endRun();

    // A decoder's idea of the length may fall a little short of the stored one.
    const reachedEnd = state === 'ended' && this.durationSec - positionSec < SLACK_SEC;
    this.run = {
      from: this.run?.from ?? previous.positionSec,
      to: reachedEnd ? this.durationSec : positionSec,
    };
  }

  /** For the app's own seeks, so that even the shortest adds nothing. */
  jumpTo(positionSec: number, atMs: number): void {
    this.endRun();
    this.previous = { positionSec, state: 'paused', atMs };
  }

  private endRun(): void {
    this.earlier = this.ranges;
    this.run = undefined;
  }
}
