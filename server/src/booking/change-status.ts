import {
  type Actor,
  type BookingStatus,
  mayMake,
  nextStatus,
  type StatusChange,
} from '@hypno/contract/booking/status';
import type { Selectable, Updateable } from 'kysely';
import type { Bookings } from '../../generated/tables';
import { conflict, forbidden, notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import type { Work } from '../platform/work';

export type BookingRow = Selectable<Bookings>;

const AS_IT_STANDS: Record<BookingStatus, string> = {
  pending_payment: 'This session has not been paid for yet.',
  confirmed: 'This session has not begun, and nobody is in its waiting room.',
  in_waiting: 'The client is in the waiting room.',
  in_progress: 'This session is in progress.',
  completed: 'This session has ended.',
  cancelled: 'This session was cancelled.',
  no_show: 'This session was marked as missed.',
};

/** Holds the booking until the transaction ends. In a scope, one that the caller may not see is a 404. */
export function lockBooking({ db }: Work, id: string): Promise<BookingRow> {
  return db
    .selectFrom('bookings')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('that session'));
}

/**
 * Makes one change from the status table, sets any other columns with it, and tells both people.
 * The caller checks the rules of time and money that go with the change.
 */
export async function changeStatus(
  work: Work | Scope,
  id: string,
  change: StatusChange,
  { by, set }: { by: Actor; set?: Omit<Updateable<Bookings>, 'status'> },
): Promise<BookingRow> {
  const booking = await lockBooking(work, id);
  // An admin who also practises can see her colleagues' bookings, but they are not her sessions.
  const isColleague = by === 'practitioner' && 'userId' in work && work.userId !== booking.practitionerId;
  if (isColleague || !mayMake(by, change)) throw forbidden('You cannot make that change to this session.');

  const status = nextStatus(booking.status, change);
  if (!status) throw conflict('wrong_status', AS_IT_STANDS[booking.status]);

  const changed = await work.db
    .updateTable('bookings')
    .set({ ...set, status })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const { managedByUserId } = await work.db
    .selectFrom('clientProfiles')
    .select('managedByUserId')
    .where('id', '=', booking.clientProfileId)
    .executeTakeFirstOrThrow();
  work.announce('booking', [changed.practitionerId, managedByUserId]);
  return changed;
}
