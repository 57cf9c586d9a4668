/** A stretch of a recording in whole seconds: from its first second up to, but not including, its last. */
export type Range = { from: number; to: number };

const COMPLETE_AT_PERCENT = 90;

/** The same seconds as sorted ranges that neither touch nor overlap, cut to the recording's length. */
export function mergeRanges(ranges: readonly Range[], durationSec: number): Range[] {
  const merged: Range[] = [];
  for (const range of [...ranges].sort((a, b) => a.from - b.from)) {
    const to = Math.min(range.to, durationSec);
    if (to <= range.from) continue;
    const last = merged.at(-1);
    if (last && range.from <= last.to) last.to = Math.max(last.to, to);
    else merged.push({ from: range.from, to });
  }
  return merged;
}

export function secondsIn(merged: readonly Range[]): number {
  return merged.reduce((total, range) => total + range.to - range.from, 0);
}

/** Rounded down, so that a recording never reads 90% before it is complete. */
export function percentHeard(merged: readonly Range[], durationSec: number): number {
  return durationSec > 0 ? Math.floor((secondsIn(merged) * 100) / durationSec) : 0;
}

export function isHeardEnough(merged: readonly Range[], durationSec: number): boolean {
  return percentHeard(merged, durationSec) >= COMPLETE_AT_PERCENT;
}
