import type { Assignment, Occurrence } from './schemas';

type Scheduled = Pick<Assignment, 'repeat' | 'occurrences'>;

/** The occurrence that work done on `day` counts towards. A repeat has none on its days off. */
export function occurrenceOn({ repeat, occurrences }: Scheduled, day: string): Occurrence | undefined {
  return repeat ? occurrences.find((occurrence) => occurrence.day === day) : occurrences[0];
}

/** A day spent paused is asked of nobody, but it counts if it was done anyway. */
export function askedOccurrences({ occurrences }: Scheduled): Occurrence[] {
  return occurrences.filter(({ paused, completedAt }) => completedAt !== null || !paused);
}

export function statusOf(
  assignment: Scheduled & { paused: boolean; withdrawn: boolean },
  today: string,
): Assignment['status'] {
  if (assignment.withdrawn) return 'withdrawn';
  const { repeat, occurrences, paused } = assignment;
  const over = repeat !== null && repeat.endsOn < today;
  // Paused days that are still to come may yet be resumed, so they keep the assignment open.
  const asked = repeat
    ? occurrences.filter((each) => each.completedAt !== null || !each.paused || each.day >= today)
    : occurrences;
  if (asked.length > 0 && asked.every(({ completedAt }) => completedAt !== null)) return 'completed';
  if (over) return 'ended';
  if (paused) return 'paused';
  return occurrences.some(({ heard, completedAt }) => completedAt !== null || heard.length > 0)
    ? 'in_progress'
    : 'assigned';
}

/** Whether the client is still asked to do it. */
export function isOpen({ status }: Pick<Assignment, 'status'>): boolean {
  return status === 'assigned' || status === 'in_progress';
}

/** Open or paused: the same item cannot be assigned again meanwhile. */
export function isRunning(assignment: Pick<Assignment, 'status'>): boolean {
  return isOpen(assignment) || assignment.status === 'paused';
}
