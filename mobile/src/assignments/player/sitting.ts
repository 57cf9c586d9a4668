import { dayOfListen } from '@hypno/contract/assignments/listens';
import { isHeardEnough, mergeRanges, type Range } from '@hypno/contract/assignments/ranges';
import type { Assignment, Listen } from '@hypno/contract/assignments/schemas';
import { occurrenceOn } from '@hypno/contract/assignments/status';
import { msBetween } from '@hypno/contract/time';
import { serverNow } from '@/api/clock';
import { newId } from '@/device/ids';
import type { AudioStatus } from '@/device/player-types';
import { deviceUtcOffsetMin, saveListen, useRecentListens } from '../device-work';
import { HeardTracker } from './heard-tracker';
import { AWAY_MS } from './resume';

const SAVE_EVERY_SEC = 15;

function isFresh({ lastHeardAt }: Pick<Listen, 'lastHeardAt'>): boolean {
  return msBetween(lastHeardAt, serverNow()) < AWAY_MS;
}

/** One listen while it is being made. Everything happens inside `observe`, as a locked phone runs no timers. */
export class Sitting {
  private readonly durationSec: number;
  private readonly tracker: HeardTracker;
  private readonly heardBefore: Range[];
  private listen: Omit<Listen, 'revision'>;
  private saved: { positionSec: number; complete: boolean };

  /** Carries on with an unfinished listen from within the hour, such as one that a restart cut short. */
  constructor(
    assignment: Assignment,
    private readonly practiceId: string | undefined,
    { positionSec, atMs }: { positionSec: number; atMs: number },
    ratingBefore: number | null,
  ) {
    const now = serverNow();
    const durationSec = (this.durationSec = assignment.durationSec ?? 0);
    const last = useRecentListens
      .getState()
      .listens.findLast(({ assignmentId }) => assignmentId === assignment.id);
    const unfinished = last && isFresh(last) && last.positionSec < durationSec ? last : undefined;
    this.listen = {
      id: newId(),
      assignmentId: assignment.id,
      startedAt: now,
      utcOffsetMin: deviceUtcOffsetMin(now),
      ranges: [],
      ratingAfter: null,
      ...unfinished,
      lastHeardAt: now,
      positionSec: Math.floor(positionSec),
      ratingBefore: ratingBefore ?? unfinished?.ratingBefore ?? null,
    };
    this.tracker = new HeardTracker(durationSec, this.listen.ranges);
    this.tracker.observe({ state: 'loading', positionSec, rate: 1 }, atMs);
    this.heardBefore = occurrenceOn(assignment, dayOfListen(this.listen))?.heard ?? [];
    this.saved = { positionSec: this.listen.positionSec, complete: false };
  }

  get lastHeardAt(): string {
    return this.listen.lastHeardAt;
  }

  get isFresh(): boolean {
    return isFresh(this.listen);
  }

  jumpTo(positionSec: number): void {
    this.tracker.jumpTo(positionSec, Date.now());
  }

  observe(status: AudioStatus): void {
    const { durationSec } = this;
    this.tracker.observe(status, Date.now());
    const { ranges } = this.tracker;
    const positionSec =
      status.state === 'ended' ? durationSec : Math.min(Math.floor(status.positionSec), durationSec);
    const moved = positionSec !== this.listen.positionSec;
    this.listen = { ...this.listen, ranges, positionSec, ...(moved && { lastHeardAt: serverNow() }) };

    const complete = isHeardEnough(mergeRanges([...this.heardBefore, ...ranges], durationSec), durationSec);
    const unsavedSec = Math.abs(positionSec - this.saved.positionSec);
    const isDue = status.state === 'playing' ? unsavedSec >= SAVE_EVERY_SEC : unsavedSec > 0;
    if (ranges.length === 0 || (!isDue && complete === this.saved.complete)) return;
    this.saved = { positionSec, complete };
    // A rating may have been given since, from a screen that knows only the saved copy.
    const ratingAfter = useRecentListens
      .getState()
      .listens.find(({ id }) => id === this.listen.id)?.ratingAfter;
    saveListen({ ...this.listen, ratingAfter: ratingAfter ?? null }, this.practiceId);
  }
}
