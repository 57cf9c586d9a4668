import type { Booking, bookingsQuerySchema } from '@hypno/contract/booking/schemas';
import { BALANCE_DUE_HOURS, balanceDueAt } from '@hypno/contract/booking/terms';
import { pageOf } from '@hypno/contract/paging';
import { unpaidMinor } from '@hypno/contract/payments/refunds';
import { type Instant, msBetween } from '@hypno/contract/time';
import { type RawBuilder, sql } from 'kysely';
import type { z } from 'zod';
import { notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import type { Work } from '../platform/work';
import { practiceTimezone } from './diary';
import { isStaff, OF_OWN_PROFILES } from './parties';
import { atPracticeTime } from './practice-time';

type Row = Omit<Booking, 'balanceMinor' | 'balanceDue'>;

/** A hold has lapsed when it is read, whether or not anything has cleared it yet. */
function asOf(now: Instant, row: Row): Booking {
  const lapsed = row.status === 'pending_payment' && msBetween(now, row.holdExpiresAt ?? now) <= 0;
  const status = lapsed ? 'cancelled' : row.status;
  const isCharged = !['pending_payment', 'cancelled', 'no_show'].includes(status);
  const balanceMinor = isCharged ? Math.max(0, unpaidMinor(row) - row.claimedMinor) : 0;
  return {
    ...row,
    status,
    cancelReason: lapsed ? 'hold_ended' : row.cancelReason,
    balanceMinor,
    balanceDue: balanceMinor > 0 && msBetween(balanceDueAt(row.start), now) >= 0,
    formsDue: lapsed ? [] : row.formsDue,
  };
}

/** `choice` picks rows of `bookings b`, so that names, money and forms are looked up for those alone. */
async function readBookings(
  work: Work,
  choice: RawBuilder<unknown>,
  order = sql`b.start`,
): Promise<Booking[]> {
  const { rows } = await sql<Row>`
    select b.*, money.*,
      (select name from client_profiles where id = b.client_profile_id) as client_name,
      (select display_name from users where id = b.practitioner_id) as practitioner_name,
      (select name from services where id = b.service_id) as service_name,
      case when b.status in ('pending_payment', 'confirmed', 'in_waiting') then (
        select coalesce(json_agg(json_build_object('id', id, 'title', title) order by place), '[]')
        from unnest(missing_form_ids(b.id)) with ordinality due (id, place) join form_templates using (id)
      ) else '[]' end as forms_due
    from (select * from bookings b ${choice}) b, lateral (
      select
        coalesce(sum(amount_minor) filter (where status = 'pending' and claimed_at is not null), 0)
          as claimed_minor,
        coalesce(sum(amount_minor) filter (where kind = 'refund'), 0) as refund_minor,
        coalesce(bool_or(kind = 'refund' and status = 'pending'), false) as refund_pending,
        coalesce(bool_or(provider = 'test'), false) as simulated
      from payments where booking_id = b.id
    ) money
    order by ${order}`.execute(work.db);
  return rows.map((row) => asOf(work.now, row));
}

/** In a scope, this is a 404 for a booking that the caller may not see. */
export async function readBooking(work: Work, id: string): Promise<Booking> {
  const [booking] = await readBookings(work, sql`where b.id = ${id}`);
  if (!booking) throw notFound('that session');
  return booking;
}

const IS_UPCOMING = sql`(b.status in ('pending_payment', 'confirmed', 'in_waiting', 'in_progress')
  and (b.status in ('in_waiting', 'in_progress') or b."end" > scope_now()))`;

const IS_UNPAID = sql`(b.status = 'pending_payment' or (
  b.status not in ('cancelled', 'no_show') and b.package_credit_id is null
  and b.start <= scope_now() + make_interval(hours => ${BALANCE_DUE_HOURS})
  and b.price_minor > b.paid_minor
  and b.price_minor > b.paid_minor + (select coalesce(sum(amount_minor), 0) from payments
    where booking_id = b.id and status = 'pending' and claimed_at is not null)))`;

// A hold that came to nothing is not a session, unless money was paid for it.
export const IS_A_SESSION = sql`(b.hold_expires_at is null or b.paid_minor > 0
  or (b.status = 'pending_payment' and b.hold_expires_at > scope_now()))`;

export async function listBookings(
  scope: Scope,
  query: z.infer<typeof bookingsQuerySchema>,
): Promise<{ bookings: Booking[]; nextOffset: number | null }> {
  const { when, clientProfileId, practitionerId, from, to, offset, limit } = query;
  const timezone = from || to ? await practiceTimezone(scope, scope.practiceId) : 'UTC';
  const at = (date: string, time: string): Instant =>
    new Date(atPracticeTime(date, time, timezone)).toISOString();
  const conditions = [
    IS_A_SESSION,
    !isStaff(scope) && OF_OWN_PROFILES,
    when && { upcoming: IS_UPCOMING, past: sql`not ${IS_UPCOMING}`, unpaid: IS_UNPAID }[when],
    clientProfileId && sql`b.client_profile_id = ${clientProfileId}`,
    practitionerId && sql`b.practitioner_id = ${practitionerId}`,
    from && sql`b.start >= ${at(from, '00:00')}`,
    to && sql`b.start < ${at(to, '24:00')}`,
  ].filter(Boolean);
  const order = when === 'past' ? sql`b.start desc, b.id` : sql`b.start, b.id`;

  const bookings = await readBookings(
    scope,
    sql`where ${sql.join(conditions, sql` and `)} order by ${order} limit ${limit + 1} offset ${offset}`,
    order,
  );
  const { items, nextOffset } = pageOf(bookings, offset, limit);
  return { bookings: items, nextOffset };
}
