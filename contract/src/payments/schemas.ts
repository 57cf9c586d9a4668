import { z } from 'zod';
import { pageSchema } from '../booking/schemas';
import { idField } from '../fields';
import { nextOffsetField } from '../paging';

export const paymentKinds = ['deposit', 'full', 'balance', 'package', 'refund'] as const;
export const paymentStatuses = ['pending', 'succeeded', 'failed', 'refunded'] as const;

export const paymentSchema = z.object({
  id: z.string(),
  clientProfileId: z.string(),
  clientName: z.string(),
  bookingId: z.string().nullable(),
  packageId: z.string().nullable(),
  /** The name of the service or the package. */
  description: z.string(),
  amountMinor: z.number(),
  currency: z.string(),
  kind: z.enum(paymentKinds),
  status: z.enum(paymentStatuses),
  /** No money moves with `test`: never show such a payment as received. */
  provider: z.enum(['test', 'direct']),
  /** The reference that a client quotes on a transfer. */
  providerRef: z.string(),
  /** When the client said "I have paid". */
  claimedAt: z.string().nullable(),
  createdAt: z.string(),
  settledAt: z.string().nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

/** Names what is being paid for. The server decides the amount. */
export const paymentIntentSchema = z
  .object({
    /** Made on the device, so that a repeated request gives the same payment. */
    id: idField.optional(),
    bookingId: idField.optional(),
    /** For a booking. Without it: the deposit if there is one, else the price. */
    kind: z.enum(['deposit', 'full', 'balance', 'package']).optional(),
    packageId: idField.optional(),
    clientProfileId: idField.optional(),
    /** A test payment then waits for a choice on its sheet, instead of succeeding by itself. */
    waitForSheet: z.boolean().optional(),
  })
  .refine(
    (intent) => (intent.bookingId ? !intent.packageId : intent.packageId && intent.clientProfileId),
    'Give a bookingId, or a packageId with a clientProfileId.',
  );
export type PaymentIntent = z.infer<typeof paymentIntentSchema>;

/** `sheetUrl` is a path on the server. */
export const startedPaymentSchema = paymentSchema.extend({ sheetUrl: z.string() });
export type StartedPayment = z.infer<typeof startedPaymentSchema>;

/** Newest first. `needsAction` keeps claims to check and refunds to send. */
export const paymentsQuerySchema = pageSchema.extend({
  needsAction: z.enum(['true', 'false']).optional(),
  bookingId: idField.optional(),
  clientProfileId: idField.optional(),
  /** Part of a reference or of a client's name. */
  search: z.string().trim().max(100).optional(),
});
export const paymentsPageSchema = z.object({
  payments: z.array(paymentSchema),
  nextOffset: nextOffsetField,
});

export const paymentInstructionsSchema = z.object({
  instructions: z.string().trim().max(2000, 'Use at most 2,000 characters.'),
});
