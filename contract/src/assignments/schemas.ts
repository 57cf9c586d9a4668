import { z } from 'zod';
import { dayField as day, idField, instantField, longTextField } from '../fields';
import { MAX_RECORDING_HOURS } from '../library/limits';
import { LONGEST_NOTE, MOST_ITEMS_AT_ONCE } from './limits';

const LONGEST_RECORDING_SEC = MAX_RECORDING_HOURS * 60 * 60;

const moment = instantField.transform((at) => new Date(at).toISOString());
const second = z
  .int()
  .min(0)
  .max(LONGEST_RECORDING_SEC + 1);
const rating = z.int().min(0, 'A rating is from 0 to 10.').max(10, 'A rating is from 0 to 10.').nullable();
const range = z.object({ from: second, to: second });
const repeat = z.object({ weekdays: z.array(z.int().min(1).max(7)).max(7), endsOn: day });
const schedule = z.object({ dueDate: day.nullable().default(null), repeat: repeat.nullable().default(null) });
const note = z.string().trim().max(LONGEST_NOTE, 'A note can be up to 2,000 characters.');

export const utcOffsetMin = z
  .int()
  .min(-12 * 60)
  .max(14 * 60);

export const newAssignmentsSchema = schedule.extend({
  clientProfileId: idField,
  contentItemIds: z
    .array(idField)
    .min(1, 'Choose something to assign.')
    .max(MOST_ITEMS_AT_ONCE, `Assign up to ${MOST_ITEMS_AT_ONCE} items at a time.`),
  note: note.default(''),
});
export type NewAssignments = z.infer<typeof newAssignmentsSchema>;

export const assignmentChangeSchema = z.object({
  note: note.optional(),
  schedule: schedule.optional(),
  paused: z.boolean().optional(),
});
export type AssignmentChange = z.infer<typeof assignmentChangeSchema>;

/** One sitting with a recording. Its device sends all of it again, with a higher revision, as it grows. */
export const listenSchema = z.object({
  id: idField,
  assignmentId: idField,
  revision: z.int32().min(0),
  startedAt: moment,
  utcOffsetMin,
  lastHeardAt: moment,
  ranges: z
    .array(range.refine(({ from, to }) => from < to, 'A range ends after it starts.'))
    .max(LONGEST_RECORDING_SEC / 2),
  positionSec: second,
  ratingBefore: rating.default(null),
  ratingAfter: rating.default(null),
});
export type Listen = z.infer<typeof listenSchema>;

export const newAnswerSchema = z.object({
  id: idField,
  assignmentId: idField,
  answeredAt: moment,
  utcOffsetMin,
  response: longTextField.trim().min(1, 'Write a few words first.'),
});
export type NewAnswer = z.infer<typeof newAnswerSchema>;

/** One day of a repeating assignment, or the whole of a one-off. */
const occurrenceSchema = z.object({
  day,
  paused: z.boolean(),
  heard: z.array(range),
  completedAt: z.string().nullable(),
});
export type Occurrence = z.infer<typeof occurrenceSchema>;

export const assignmentSchema = z.object({
  id: idField,
  contentItemId: idField,
  clientProfileId: idField,
  assignedBy: idField,
  kind: z.enum(['recording', 'activity']),
  title: z.string(),
  mediaKey: z.string().nullable(),
  durationSec: z.int().nullable(),
  endsAsleep: z.boolean(),
  prompt: z.string().nullable(),
  note: z.string(),
  startsOn: day,
  dueDate: day.nullable(),
  repeat: repeat.nullable(),
  status: z.enum(['assigned', 'in_progress', 'completed', 'ended', 'paused', 'withdrawn']),
  progressSec: z.int(),
  response: z.string().nullable(),
  completedAt: z.string().nullable(),
  resume: z.object({ positionSec: z.int(), at: z.string() }).nullable(),
  occurrences: z.array(occurrenceSchema),
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const assignmentListSchema = z.object({
  /** The client's own day, which may not be the reader's. */
  today: day,
  assignments: z.array(assignmentSchema),
  hasEarlier: z.boolean(),
});
export type AssignmentList = z.infer<typeof assignmentListSchema>;

const answerSchema = z.object({
  id: idField,
  assignmentId: idField,
  title: z.string(),
  day,
  response: z.string(),
});
export type Answer = z.infer<typeof answerSchema>;

const pastListenSchema = z.object({
  id: idField,
  assignmentId: idField,
  title: z.string(),
  durationSec: z.int(),
  day,
  startedAt: z.string(),
  ranges: z.array(range),
  ratingBefore: rating,
  ratingAfter: rating,
});
export type PastListen = z.infer<typeof pastListenSchema>;

/** What a client did over a run of days. */
export const progressSchema = z.object({
  today: day,
  from: day,
  to: day,
  completion: z.object({ completed: z.int(), counted: z.int() }),
  days: z.array(z.object({ day, completed: z.int(), counted: z.int() })),
  /** Not yet counted, since the day is not over. */
  stillDueToday: z.int(),
  listens: z.array(pastListenSchema),
  answers: z.array(answerSchema),
  syncedAt: z.string().nullable(),
});
export type Progress = z.infer<typeof progressSchema>;

export const answerListSchema = z.object({ answers: z.array(answerSchema) });

export const assignmentQuerySchema = z.object({
  clientProfileId: idField,
  /** How many to add from before the last 30 days, newest first. */
  earlier: z.coerce.number().int().min(0).max(1000).default(0),
});

/** The last 30 days, unless told otherwise. */
export const progressQuerySchema = z.object({ from: day.optional(), to: day.optional() });
export type ProgressQuery = z.infer<typeof progressQuerySchema>;
