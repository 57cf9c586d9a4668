import { pageOf } from '@hypno/contract/paging';
import type { Payment, paymentsQuerySchema } from '@hypno/contract/payments/schemas';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { z } from 'zod';
import type { DB, Payments } from '../../generated/tables';
import { isStaff, OF_OWN_PROFILES } from '../booking/parties';
import { notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import type { Work } from '../platform/work';

export type PaymentRow = Selectable<Payments> & Payment;

const clientName = sql<string>`(select name from client_profiles where id = payments.client_profile_id)`;

// A client's new practitioner sees their payments, but not the sessions that stayed with the last one.
const description = sql<string>`coalesce(
  (select name from packages where id = payments.package_id),
  (select s.name from bookings b join services s on s.id = b.service_id where b.id = payments.booking_id),
  'Session')`;

const selectPayments = ({ db }: Work): SelectQueryBuilder<DB, 'payments', PaymentRow> =>
  db
    .selectFrom('payments')
    .selectAll()
    .select([clientName.as('clientName'), description.as('description')]);

export function readPayment(work: Work, id: string): Promise<PaymentRow> {
  return selectPayments(work)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('that payment'));
}

export async function listPayments(
  scope: Scope,
  { needsAction, bookingId, clientProfileId, search, offset, limit }: z.infer<typeof paymentsQuerySchema>,
): Promise<{ payments: Payment[]; nextOffset: number | null }> {
  let query = selectPayments(scope).where((is) => is.and({ bookingId, clientProfileId }));
  if (!isStaff(scope)) query = query.where(OF_OWN_PROFILES);
  if (needsAction === 'true') {
    query = query.where(sql<boolean>`status = 'pending' and (claimed_at is not null or kind = 'refund')`);
  }
  if (search) {
    // Banks drop or move the dash in a reference.
    const digits = search.replace(/[\s\p{Pd}]/gu, '');
    query = query.where(sql<boolean>`(strpos(replace(provider_ref, '-', ''), ${digits}) > 0
      or client_profile_id in (select id from client_profiles where strpos(lower(name), lower(${search})) > 0))`);
  }
  const payments = await query
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .limit(limit + 1)
    .offset(offset)
    .execute();
  const { items, nextOffset } = pageOf(payments, offset, limit);
  return { payments: items, nextOffset };
}
