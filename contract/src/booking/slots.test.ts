import fc from 'fast-check';
import { expect, test } from 'vitest';
import { availableWindows, freeSlots, type Span } from './slots';

const HOUR = 3_600_000;
const hours = (from: number, to: number): Span => ({ start: from * HOUR, end: to * HOUR });
const starts = (slots: Span[]) => slots.map((slot) => slot.start / HOUR);

test('slots step by half an hour from the start of the window, and end inside it', () => {
  expect(starts(freeSlots([hours(9.25, 11.5)], [], 60, 0))).toEqual([9.25, 9.75, 10.25]);
});

test('a booking blocks the slots that overlap it, and not those that touch it', () => {
  expect(starts(freeSlots([hours(9, 12)], [hours(10, 11)], 60, 0))).toEqual([9, 11]);
});

test('nothing is offered in the past or beyond 60 days', () => {
  const windows = [hours(9, 11), hours(60 * 24 + 9, 60 * 24 + 12)];
  expect(starts(freeSlots(windows, [], 60, 9.5 * HOUR))).toEqual([10, 60 * 24 + 9, 60 * 24 + 9.5]);
});

test('time off splits a window, and windows that touch are one', () => {
  expect(availableWindows([hours(12, 17), hours(9, 12)], [hours(13, 14.25), hours(16, 30)])).toEqual([
    hours(9, 13),
    hours(14.25, 16),
  ]);
});

test('the slots are exactly the steps of a window that meet no booking, and none meets time off', () => {
  const span = fc
    .tuple(fc.integer({ min: 1, max: 400 }), fc.integer({ min: 1, max: 40 }))
    .map(([start, length]) => hours(start / 4, (start + length) / 4));
  const spans = fc.array(span, { maxLength: 8 });
  const meets = (slot: Span, others: Span[]) =>
    others.some((other) => other.start < slot.end && slot.start < other.end);

  fc.assert(
    fc.property(spans, spans, spans, fc.integer({ min: 5, max: 180 }), (work, timeOff, busy, minutes) => {
      const windows = availableWindows(work, timeOff);
      const steps = freeSlots(windows, [], minutes, 0);
      expect(steps.filter((slot) => meets(slot, timeOff) || !meets(slot, work))).toEqual([]);
      expect(freeSlots(windows, busy, minutes, 0)).toEqual(steps.filter((slot) => !meets(slot, busy)));
    }),
    { seed: 30, numRuns: 300 },
  );
});
