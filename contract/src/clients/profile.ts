import { z } from 'zod';
import { dayField, idField, lineField } from '../fields';

export const clientProfileSchema = z.object({
  id: idField,
  practiceId: idField,
  managedByUserId: idField,
  name: z.string(),
  dateOfBirth: dayField,
  isMinor: z.boolean(),
  /** The account that manages this profile is a guardian's. */
  hasGuardian: z.boolean(),
  practitionerId: idField,
  practitionerName: z.string(),
});
export type ClientProfile = z.infer<typeof clientProfileSchema>;

export const birthDateField = dayField.refine((day) => day >= '1900-01-01', 'Check the year of birth.');

export const childSchema = z.object({ name: lineField('your child’s name'), dateOfBirth: birthDateField });
