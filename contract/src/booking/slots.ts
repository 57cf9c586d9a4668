import { DAY, MINUTE } from '../time';

export const SLOT_STEP_MIN = 30;
export const BOOKING_HORIZON_DAYS = 60;
export const HOLD_MIN = 10;

/** Milliseconds since the epoch. The end is not part of the span, so back-to-back spans do not overlap. */
export interface Span {
  start: number;
  end: number;
}

/** Sorts spans, and joins those that touch or overlap. */
function joined(spans: Span[]): Span[] {
  const result: Span[] = [];
  for (const span of [...spans].sort((a, b) => a.start - b.start)) {
    const last = result.at(-1);
    if (last && span.start <= last.end) last.end = Math.max(last.end, span.end);
    else result.push({ ...span });
  }
  return result;
}

/** What is left of the working hours once time off is taken out. */
export function availableWindows(hours: Span[], timeOff: Span[]): Span[] {
  const absences = joined(timeOff);
  return joined(hours).flatMap(({ start, end }) => {
    const pieces: Span[] = [];
    let from = start;
    for (const absence of absences.filter((each) => each.start < end && each.end > start)) {
      pieces.push({ start: from, end: absence.start });
      from = absence.end;
    }
    return [...pieces, { start: from, end }].filter((piece) => piece.start < piece.end);
  });
}

/** Slots start at each window's start and step by half an hour. `windows` comes from availableWindows. */
export function freeSlots(windows: Span[], busy: Span[], durationMin: number, now: number): Span[] {
  const taken = joined(busy);
  const length = durationMin * MINUTE;
  const horizon = now + BOOKING_HORIZON_DAYS * DAY;
  const slots: Span[] = [];
  let next = 0;
  for (const window of windows) {
    for (let start = window.start; start + length <= window.end; start += SLOT_STEP_MIN * MINUTE) {
      while ((taken[next]?.end ?? Infinity) <= start) next += 1;
      const isFree = (taken[next]?.start ?? Infinity) >= start + length;
      if (isFree && start > now && start <= horizon) slots.push({ start, end: start + length });
    }
  }
  return slots;
}
