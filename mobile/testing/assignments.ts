import { repeatDays } from '@hypno/contract/assignments/schedule';
import type { Assignment, Listen } from '@hypno/contract/assignments/schemas';

export const MONDAY = '2027-03-08';

/** A ten-minute recording assigned on MONDAY, with its occurrences laid out as the server would. */
export function sampleAssignment(fields: Partial<Assignment> = {}): Assignment {
  const startsOn = fields.startsOn ?? MONDAY;
  const days = fields.repeat ? repeatDays(fields.repeat, startsOn) : [fields.dueDate ?? startsOn];
  return {
    id: 'assignment',
    contentItemId: 'item',
    clientProfileId: 'client',
    assignedBy: 'practitioner',
    kind: 'recording',
    title: 'Quiet shore',
    mediaKey: 'shore.mp3',
    durationSec: 600,
    endsAsleep: false,
    prompt: null,
    note: '',
    startsOn,
    dueDate: null,
    repeat: null,
    status: 'assigned',
    progressSec: 0,
    response: null,
    completedAt: null,
    resume: null,
    occurrences: days.map((day) => ({ day, paused: false, heard: [], completedAt: null })),
    ...fields,
  };
}

/** All of the sample recording, heard late on MONDAY evening. */
export function sampleListen(fields: Partial<Listen> = {}): Listen {
  return {
    id: 'listen',
    assignmentId: 'assignment',
    revision: 1,
    startedAt: `${MONDAY}T23:00:00.000Z`,
    utcOffsetMin: 0,
    lastHeardAt: `${MONDAY}T23:10:00.000Z`,
    ranges: [{ from: 0, to: 600 }],
    positionSec: 600,
    ratingBefore: null,
    ratingAfter: null,
    ...fields,
  };
}
