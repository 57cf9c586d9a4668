import type { Instant } from '@hypno/contract/time';
import type { Clock } from '../src/platform/clock';

/** Tells the real time until it is told otherwise. */
export class TestClock implements Clock {
  private offset = 0;
  private frozenAt?: number;

  now(): Instant {
    return new Date((this.frozenAt ?? Date.now()) + this.offset).toISOString();
  }

  /** Jumps to a moment and runs on from it. */
  set(moment: Instant) {
    this.frozenAt = undefined;
    this.offset = Date.parse(moment) - Date.now();
  }

  /** Stands still at a moment. */
  freeze(moment: Instant = this.now()) {
    this.frozenAt = Date.parse(moment);
    this.offset = 0;
  }

  advance(ms: number) {
    this.offset += ms;
  }
}
