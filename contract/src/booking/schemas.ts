import { z } from 'zod';
import { dayField, idField, instantField } from '../fields';
import { nextOffsetField, offsetQuery } from '../paging';
import { bookingStatuses } from './status';

export const cancelReasons = ['client', 'practice', 'hold_ended', 'payment_declined'] as const;
export type CancelReason = (typeof cancelReasons)[number];

/** What a client agrees to. It is frozen on the booking. */
const agreementSchema = z.object({
  priceMinor: z.number(),
  depositMinor: z.number(),
  currency: z.string(),
  cancellationHours: z.number(),
  lateCancelRefundPct: z.number(),
});
export type Agreement = z.infer<typeof agreementSchema>;

export const bookingSchema = agreementSchema.extend({
  id: z.string(),
  practiceId: z.string(),
  clientProfileId: z.string(),
  clientName: z.string(),
  practitionerId: z.string(),
  practitionerName: z.string(),
  serviceId: z.string(),
  serviceName: z.string(),
  start: z.string(),
  end: z.string(),
  status: z.enum(bookingStatuses),
  callId: z.string(),
  termsAcceptedAt: z.string(),
  /** Null once the booking has been confirmed. */
  holdExpiresAt: z.string().nullable(),
  cancelReason: z.enum(cancelReasons).nullable(),
  packageCreditId: z.string().nullable(),
  creditRestored: z.boolean(),
  /** All that was paid. Refunds do not lower it. */
  paidMinor: z.number(),
  /** What the client says they have paid, and staff have not yet marked as received. */
  claimedMinor: z.number(),
  /** What is left to pay, less any claim. */
  balanceMinor: z.number(),
  /** There is a balance, and the session starts within 24 hours or has taken place. */
  balanceDue: z.boolean(),
  refundMinor: z.number(),
  refundPending: z.boolean(),
  /** Its payments went through the test provider, so no money moved. */
  simulated: z.boolean(),
  formsDue: z.array(z.object({ id: z.string(), title: z.string() })),
});
export type Booking = z.infer<typeof bookingSchema>;

export const slotsQuerySchema = z.object({ serviceId: idField, clientProfileId: idField });

export const slotSchema = z.object({ start: z.string(), end: z.string() });
export type Slot = z.infer<typeof slotSchema>;
export const slotsSchema = z.object({ slots: z.array(slotSchema) });

export const newBookingSchema = slotsQuerySchema.extend({
  start: instantField,
  termsAccepted: z.literal(true, 'Accept the cancellation terms to book.'),
  /** Made on the device, so that a repeated request gives the same booking. */
  id: idField.optional(),
  useCredit: z.boolean().optional(),
  /** What the client was shown. The booking is refused if any of it has changed since. */
  agreed: agreementSchema.optional(),
});
export type NewBooking = z.infer<typeof newBookingSchema>;

export const moveSchema = z.object({ start: instantField });

export const cancellationPreviewSchema = z.object({
  late: z.boolean(),
  refundMinor: z.number(),
  creditRestored: z.boolean(),
});
export type CancellationPreview = z.infer<typeof cancellationPreviewSchema>;

/** The preview that the caller agreed to. If the outcome now differs, the server asks again with a 409. */
export const cancellationSchema = cancellationPreviewSchema.partial();

export const pageSchema = offsetQuery.extend({
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

/**
 * Oldest first, except for `past`. `unpaid` is a live hold or a balance that is due. `from` and `to` are
 * dates in practice time, both included.
 */
export const bookingsQuerySchema = pageSchema.extend({
  when: z.enum(['upcoming', 'past', 'unpaid']).optional(),
  clientProfileId: idField.optional(),
  practitionerId: idField.optional(),
  from: dayField.optional(),
  to: dayField.optional(),
});
export const bookingsPageSchema = z.object({
  bookings: z.array(bookingSchema),
  nextOffset: nextOffsetField,
});

export const newSuggestionSchema = z.object({ serviceId: idField, start: instantField });

export const suggestionSchema = slotSchema.extend({ serviceId: z.string(), serviceName: z.string() });
export type Suggestion = z.infer<typeof suggestionSchema>;
