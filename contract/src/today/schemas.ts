import { z } from 'zod';
import { bookingStatuses } from '../booking/status';
import { clientSummarySchema } from '../clients/directory';
import { instantField } from '../fields';
import { HOUR, msBetween } from '../time';
import { MOST_NEEDS } from './limits';

const LONGEST_DAY = 26 * HOUR;

/** The device says where its own day begins and ends, so a day of 23 or 25 hours needs no special case. */
export const dayQuerySchema = z
  .object({ from: instantField, to: instantField, weekFrom: instantField.optional() })
  .refine(({ from, to }) => msBetween(from, to) > 0 && msBetween(from, to) <= LONGEST_DAY, {
    path: ['to'],
    error: 'Ask for one day at a time.',
  });

const aboutClient = { clientProfileId: z.string(), clientName: z.string() };
const timed = { id: z.string(), start: z.string(), end: z.string(), status: z.enum(bookingStatuses) };

export const daySessionSchema = z.object({
  ...timed,
  ...aboutClient,
  guardianName: z.string().nullable(),
  serviceName: z.string(),
  formsComplete: z.boolean(),
  /** The client has a form open until then, unless they say so again. */
  fillingFormsUntil: z.string().nullable(),
  waitingSince: z.string().nullable(),
  /** The client entered the waiting room at some point, so this was no no-show. */
  clientCame: z.boolean(),
  balanceDueMinor: z.number(),
  currency: z.string(),
  /** The start of the client's session before this one. Null for a first visit. */
  previousStart: z.string().nullable(),
  /** Homework since that session. */
  homeworkCompleted: z.number(),
  homeworkCounted: z.number(),
});
export type DaySession = z.infer<typeof daySessionSchema>;

export const daySchema = z.object({
  sessions: z.array(daySessionSchema),
  /** The first session after this day. */
  following: daySessionSchema.nullable(),
  /** The start of each session in the week that begins at `weekFrom`. */
  weekStarts: z.array(z.string()),
  /** Sessions that have begun and have no outcome yet. */
  unsettled: z.array(z.object({ ...timed, ...aboutClient })).max(MOST_NEEDS),
  withoutNote: z.array(z.object({ id: z.string(), start: z.string(), ...aboutClient })).max(MOST_NEEDS),
  newReflections: z.array(z.object({ ...aboutClient, sharedAt: z.string() })).max(MOST_NEEDS),
  stoppedListening: z
    .array(z.object({ ...aboutClient, lastListenedOn: z.string().nullable() }))
    .max(MOST_NEEDS),
});
export type PractitionerDay = z.infer<typeof daySchema>;

export const sessionDetailSchema = z.object({
  session: daySessionSchema,
  client: clientSummarySchema,
  /** The latest note that she wrote on an earlier session with this client. */
  lastNote: z.object({ bookingId: z.string(), start: z.string(), body: z.string() }).nullable(),
});
export type SessionDetail = z.infer<typeof sessionDetailSchema>;
