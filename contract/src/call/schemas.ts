import { z } from 'zod';
import { bookingStatuses } from '../booking/status';
import { idField, instantField, lineField } from '../fields';

const sideSchema = z.enum(['client', 'practitioner']);
export type Side = z.infer<typeof sideSchema>;

// Keyboards and address books add full-width digits, direction marks and every kind of dash.
const phoneSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((typed) => typed.replace(/\p{Cf}/gu, '').replace(/[\p{Pd}−]/gu, '-'))
  .trim()
  .max(40, 'That phone number is too long.')
  .regex(/^\(?\+?(?:[\s()./-]*\d){6,17}[\s().]*$/, 'Enter a phone number, such as +44 7700 900123.');

export const checkInSchema = z.object({
  phone: phoneSchema,
  emergencyName: lineField('someone to ring in an emergency'),
  emergencyPhone: phoneSchema,
  location: lineField('where you are today', 300),
  playAlertnessRecording: z.boolean(),
});
export type CheckIn = z.infer<typeof checkInSchema>;

export const runningLateSchema = z.object({ minutes: z.int().min(0).max(120) });

export const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});
export type IceServer = z.infer<typeof iceServerSchema>;

/** Where the practitioner is, as much as her waiting client may know. */
export const whereaboutsSchema = z.object({
  place: z.enum(['away', 'here', 'busy']),
  /** The delay that she announced herself. */
  lateMinutes: z.int(),
  /** Whether the session that she is in has passed its booked end. */
  overrunning: z.boolean(),
});
export type Whereabouts = z.infer<typeof whereaboutsSchema>;

export const roomDetailsSchema = z.object({
  bookingId: idField,
  side: sideSchema,
  status: z.enum(bookingStatuses),
  start: instantField,
  end: instantField,
  endedAt: instantField.nullable(),
  sitting: z.int(),
  clientProfileId: idField,
  clientName: z.string(),
  practitionerName: z.string(),
  missingFormIds: z.array(idField),
  practitioner: whereaboutsSchema,
});
export type RoomDetails = z.infer<typeof roomDetailsSchema>;

export const arrivalSchema = z.object({
  bookingId: idField,
  name: z.string(),
  start: instantField,
  state: z.enum(['waiting', 'fillingForms']),
  /** When a waiting client came in. */
  since: instantField.nullable(),
});
export type Arrival = z.infer<typeof arrivalSchema>;

export const roomRequestSchema = z.object({
  bookingId: idField,
  /** The sitting that the sender meant. A request that arrives in a later one changes nothing. */
  sitting: z.int().optional(),
});
export type RoomRequest = z.infer<typeof roomRequestSchema>;

export const joinRequestSchema = z.object({
  bookingId: idField,
  /** Made on the device each time that its user enters, and repeated when its socket reconnects. */
  attempt: z.string().regex(/^[\w-]{8,64}$/),
  /** `resume` never displaces another device, `enter` asks first, and `takeOver` has asked. */
  mode: z.enum(['enter', 'resume', 'takeOver']),
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

const link = z.string().max(200);

export const signalSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['offer', 'answer']), link, round: z.int().min(1), sdp: z.string().max(100_000) }),
  z.object({
    kind: z.literal('candidate'),
    link,
    round: z.int().min(1),
    candidate: z.object({
      candidate: z.string().max(1000),
      sdpMid: z.string().max(32).nullable(),
      sdpMLineIndex: z.int().min(0).nullable(),
    }),
  }),
  /** A ping only times the way to the server. */
  z.object({ kind: z.enum(['stalled', 'ping']), link }),
]);
export type Signal = z.infer<typeof signalSchema>;
