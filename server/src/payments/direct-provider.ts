import { confirmBooking } from '../booking/confirm';
import { announceToParties } from '../booking/parties';
import { conflict } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import type { PaymentProvider } from './provider';
import type { PaymentRow } from './read-payments';

const takesASlot = ({ kind }: PaymentRow): boolean => kind === 'deposit' || kind === 'full';

/** A claim takes a slot on trust, so a profile has one at a time. It is checked before they pay, too. */
async function requireNoOtherClaim({ db }: Scope, payment: PaymentRow): Promise<void> {
  if (!takesASlot(payment)) return;
  const claim = await db
    .selectFrom('payments')
    .select('id')
    .where((is) => is.and({ clientProfileId: payment.clientProfileId, status: 'pending' }))
    .where('kind', 'in', ['deposit', 'full'])
    .where('claimedAt', 'is not', null)
    .executeTakeFirst();
  if (claim) {
    throw conflict(
      'claim_outstanding',
      'The practice has not confirmed your last payment yet. You can pay for another session once it has.',
    );
  }
}

/** The client pays the practice as its instructions say, and staff mark the money as received. */
export const directProvider: PaymentProvider = {
  begin: requireNoOtherClaim,

  async sheet({ db }) {
    const practice = await db.selectFrom('practices').select('paymentInstructions').executeTakeFirstOrThrow();
    return {
      heading: 'How to pay',
      text: practice.paymentInstructions || 'Ask your practitioner how they would like to be paid.',
      showsReference: true,
      choices: [{ value: 'paid', label: 'I have paid' }],
    };
  },

  async choose(scope, payment, choice) {
    if (choice !== 'paid') return;
    await requireNoOtherClaim(scope, payment);
    await scope.db
      .updateTable('payments')
      .set({ claimedAt: scope.now })
      .where('id', '=', payment.id)
      .execute();
    if (payment.bookingId && takesASlot(payment)) await confirmBooking(scope, payment.bookingId, 'pay');
    await announceToParties(scope, payment);
  },
};
