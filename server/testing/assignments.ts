import { randomUUID } from 'node:crypto';
import { SECOND, shift } from '@hypno/contract/time';
import { toneMp3 } from './audio';
import { uploadForm } from './caller';
import type { Client, Person } from './people';

export function addRecording(staff: Person, seconds: number, fields: Record<string, string> = {}) {
  return staff.post('/recordings', uploadForm({ title: 'Quiet shore', ...fields }, toneMp3(seconds), 'shore.mp3'));
}

export function addActivity(staff: Person, fields: Record<string, string> = {}) {
  return staff.post('/activities', { title: 'Three good moments', prompt: 'What went well today?', ...fields });
}

/** A one-off with no due date, unless `details` holds a schedule. */
export async function assignItem(practitioner: Person, client: Client, item: { id: string }, details = {}) {
  const { assignments } = await practitioner.post('/assignments', {
    clientProfileId: client.profileId,
    contentItemIds: [item.id],
    ...details,
  });
  return assignments[0];
}

/** The body of POST /listens for these stretches, played one after another from `startedAt`. */
export function listenTo(assignment: { id: string }, startedAt: string, stretches: [number, number][], fields = {}) {
  return {
    id: randomUUID(),
    assignmentId: assignment.id,
    revision: 1,
    startedAt,
    utcOffsetMin: 0,
    lastHeardAt: shift(startedAt, stretches.reduce((total, [from, to]) => total + to - from, 0) * SECOND),
    ranges: stretches.map(([from, to]) => ({ from, to })),
    positionSec: stretches.at(-1)?.[1] ?? 0,
    ...fields,
  };
}

export function answerTo(assignment: { id: string }, answeredAt: string, response: string) {
  return { id: randomUUID(), assignmentId: assignment.id, answeredAt, utcOffsetMin: 0, response };
}
