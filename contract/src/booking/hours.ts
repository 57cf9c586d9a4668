import { z } from 'zod';
import { dayField, idField } from '../fields';

/** "09:00" in practice time. "9:00" means the same, and "24:00" is the end of the day. */
const clockTime = z
  .string()
  .trim()
  .overwrite((time) => time.padStart(5, '0'))
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Enter a time like 09:00.');

export const weeklyHoursSchema = z
  .object({ weekday: z.int().min(1).max(7), from: clockTime, to: clockTime })
  .refine((hours) => hours.from < hours.to, { path: ['to'], message: 'Hours must end after they begin.' });
export type WeeklyHours = z.infer<typeof weeklyHoursSchema>;

/** Weekday 1 is Monday. A day can have several stretches; those that touch or overlap count as one. */
export const workingHoursSchema = z.object({
  weekly: z.array(weeklyHoursSchema).max(70, 'A week can have at most 70 stretches of hours.'),
});

/** An admin names a practitioner. Without one, the hours are the caller's own. */
export const whoseHoursSchema = z.object({ practitionerId: idField.optional() });

/** From `from` on the first date to `to` on the last, in practice time: whole days unless times are given. */
export const newTimeOffSchema = z
  .object({
    firstDate: dayField,
    lastDate: dayField,
    from: clockTime.default('00:00'),
    to: clockTime.default('24:00'),
  })
  .refine((off) => off.firstDate + off.from < off.lastDate + off.to, {
    path: ['lastDate'],
    message: 'Time off must end after it begins.',
  });

export const timeOffSchema = z.object({
  id: z.string(),
  practitionerId: z.string(),
  firstDate: z.string(),
  lastDate: z.string(),
  from: z.string(),
  to: z.string(),
  /** Sessions already booked inside it. Time off never cancels them. */
  bookedSessions: z.number(),
});
export type TimeOff = z.infer<typeof timeOffSchema>;
