import { listeningDay } from '@hypno/contract/assignments/days';
import { dayOfListen } from '@hypno/contract/assignments/listens';
import { isHeardEnough, mergeRanges } from '@hypno/contract/assignments/ranges';
import type { Assignment, Listen, NewAnswer, Occurrence } from '@hypno/contract/assignments/schemas';
import { isOpen, occurrenceOn, statusOf } from '@hypno/contract/assignments/status';

function changeOccurrence(
  assignment: Assignment,
  day: string,
  change: (it: Occurrence) => Occurrence,
): Assignment {
  const target = occurrenceOn(assignment, day);
  const occurrences = assignment.occurrences.map((occurrence) => {
    if (occurrence !== target) return occurrence;
    const changed = change(occurrence);
    // A one-off moves to the day it was completed.
    return changed.completedAt && !occurrence.completedAt ? { ...changed, day } : changed;
  });
  return { ...assignment, occurrences };
}

function withListen(assignment: Assignment, listen: Listen): Assignment {
  const durationSec = assignment.durationSec ?? 0;
  const isLatest = !assignment.resume || assignment.resume.at <= listen.lastHeardAt;
  return {
    ...changeOccurrence(assignment, dayOfListen(listen), (occurrence) => {
      const heard = mergeRanges([...occurrence.heard, ...listen.ranges], durationSec);
      const completedAt =
        occurrence.completedAt ?? (isHeardEnough(heard, durationSec) ? listen.lastHeardAt : null);
      return { ...occurrence, heard, completedAt };
    }),
    resume: isLatest ? { positionSec: listen.positionSec, at: listen.lastHeardAt } : assignment.resume,
  };
}

function withAnswer(assignment: Assignment, { answeredAt, utcOffsetMin, response }: NewAnswer): Assignment {
  const day = listeningDay(answeredAt, utcOffsetMin);
  return {
    ...changeOccurrence(assignment, day, (it) => ({ ...it, completedAt: it.completedAt ?? answeredAt })),
    response,
  };
}

/**
 * The server's last word on an assignment, plus what was done on this device. Work that the server already
 * has changes nothing, so the picture is the same offline, mid-sync and afterwards.
 */
export function withLocalProgress(
  assignment: Assignment,
  local: { listens: Listen[]; answers: NewAnswer[] },
  today: string,
): Assignment {
  const isForIt = ({ assignmentId }: { assignmentId: string }): boolean => assignmentId === assignment.id;
  const listened = local.listens.filter(isForIt).reduce(withListen, assignment);
  const merged = local.answers.filter(isForIt).reduce(withAnswer, listened);
  if (!isOpen(assignment)) return merged;
  return { ...merged, status: statusOf({ ...merged, paused: false, withdrawn: false }, today) };
}
