import type { Range } from '@hypno/contract/assignments/ranges';
import type { Assignment } from '@hypno/contract/assignments/schemas';
import { isOpen } from '@hypno/contract/assignments/status';
import { formatSeconds } from '@/ui/time';
import { countDone, nameDay, percentOn } from '../wording';

const STATUS_NAMES: Record<Assignment['status'], string> = {
  assigned: 'Not started',
  in_progress: 'In progress',
  completed: 'Completed',
  ended: 'Ended',
  paused: 'Paused',
  withdrawn: 'Withdrawn',
};
const MOST_STRETCHES_NAMED = 3;

/** Where an assignment stands, for its practitioner. */
export function describeStanding(assignment: Assignment, today: string): string {
  const { status, repeat, occurrences } = assignment;
  if (repeat) {
    const { done, asked } = countDone(assignment);
    const missed = occurrences.filter(({ day, paused, completedAt }) => day < today && !paused && !completedAt).length;
    const counts = `${done} of ${asked} done`;
    if (isOpen(assignment)) return missed > 0 ? `${counts} · ${missed} missed` : counts;
    return `${STATUS_NAMES[status]} · ${counts}`;
  }
  if (status === 'completed') return `Completed ${nameDay(occurrences[0]?.day ?? today, today)}`;
  return status === 'in_progress' ? `In progress · ${percentOn(assignment, today)}% heard` : STATUS_NAMES[status];
}

export function percentDone(assignment: Assignment, today: string): number {
  if (!assignment.repeat) return percentOn(assignment, today);
  const { done, asked } = countDone(assignment);
  return asked === 0 ? 0 : (done * 100) / asked;
}

/** "0:00–1:00 and 9:00–10:00". */
export function describeHeard(ranges: Range[], durationSec: number): string {
  const [first] = ranges;
  if (!first) return 'Nothing heard yet';
  if (first.from === 0 && first.to >= durationSec) return 'Heard from start to end';
  if (ranges.length > MOST_STRETCHES_NAMED) return `Heard in ${ranges.length} parts`;
  return `Heard ${ranges.map(({ from, to }) => `${formatSeconds(from)}–${formatSeconds(to)}`).join(' and ')}`;
}
