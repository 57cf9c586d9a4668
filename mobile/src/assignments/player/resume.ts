import type { Assignment } from '@hypno/contract/assignments/schemas';
import { HOUR } from '@hypno/contract/time';

export const AWAY_MS = HOUR;
const NOT_WORTH_RESUMING_SEC = 5;

export interface ResumePoint {
  positionSec: number;
  /** After an hour the listener has come out of it, and resuming would skip the induction. */
  wasAway: boolean;
}

export function hasBeenAway({ resume }: Pick<Assignment, 'resume'>, nowMs: number): boolean {
  return resume !== null && nowMs - Date.parse(resume.at) >= AWAY_MS;
}

export function resumePoint(
  { resume, durationSec }: Pick<Assignment, 'resume' | 'durationSec'>,
  nowMs: number,
): ResumePoint | null {
  if (!resume || durationSec === null) return null;
  const { positionSec } = resume;
  if (positionSec < NOT_WORTH_RESUMING_SEC || positionSec > durationSec - NOT_WORTH_RESUMING_SEC) return null;
  return { positionSec, wasAway: hasBeenAway({ resume }, nowMs) };
}
