import { Readable } from 'node:stream';
import { plainAmount } from '@hypno/contract/payments/money';
import { type Period, periodSchema } from '@hypno/contract/practices/administration';
import { standingOf } from '@hypno/contract/practices/payment-standing';
import { type RawBuilder, sql } from 'kysely';
import { IS_A_SESSION } from '../booking/read-bookings';
import type { Api } from '../platform/http/api';
import type { Scope } from '../platform/scope';
import { type CsvColumns, csvHeader, csvRows } from './csv';

/** Each batch is its own short transaction, so a large export holds up nobody. */
const BATCH_ROWS = 1000;

interface Batch extends Period {
  /** The last row of the batch before. */
  afterId?: string;
}

const zone = sql`(select timezone from practices)`;

const practiceTime = (column: string): RawBuilder<string> =>
  sql`to_char(${sql.ref(column)} at time zone ${zone}, 'YYYY-MM-DD HH24:MI')`;

function inBatch(table: string, timeColumn: string, { from, to, afterId }: Batch): RawBuilder<boolean> {
  const [alias, column = ''] = timeColumn.split('.');
  const time = sql.ref(timeColumn);
  const inPeriod = sql<boolean>`${time} >= ${from}::timestamp at time zone ${zone}
    and ${time} < (${to}::date + 1)::timestamp at time zone ${zone}`;
  if (!afterId) return inPeriod;
  const lastTime = sql`(select ${sql.ref(column)} from ${sql.table(table)} where id = ${afterId})`;
  return sql`${inPeriod} and (${time}, ${sql.ref(`${alias}.id`)}) > (${lastTime}, ${afterId}::uuid)`;
}

function addExport<Row extends { id: string }>(
  app: Api,
  name: string,
  read: (scope: Scope, batch: Batch) => Promise<Row[]>,
  columns: CsvColumns<Row>,
): void {
  app.get(
    `/exports/${name}.csv`,
    { config: { access: 'admin' }, schema: { querystring: periodSchema } },
    async (request, reply) => {
      const batchAfter = (afterId?: string): Promise<Row[]> =>
        request.scoped((scope) => read(scope, { ...request.query, afterId }));
      // Read before the reply begins, so that a refusal is still an error and not a broken file.
      let rows = await batchAfter();
      async function* lines(): AsyncGenerator<string> {
        yield csvHeader(columns) + csvRows(columns, rows);
        while (rows.length === BATCH_ROWS) {
          rows = await batchAfter(rows.at(-1)?.id);
          yield csvRows(columns, rows);
        }
      }
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${name}.csv"`)
        .send(Readable.from(lines()));
    },
  );
}

export function exportRoutes(app: Api): void {
  addExport(
    app,
    'bookings',
    ({ db }, batch) =>
      db
        .selectFrom('bookings as b')
        .innerJoin('clientProfiles', 'clientProfiles.id', 'b.clientProfileId')
        .innerJoin('services', 'services.id', 'b.serviceId')
        .innerJoin('users', 'users.id', 'b.practitionerId')
        .select([
          'b.id',
          practiceTime('start').as('starts'),
          practiceTime('end').as('ends'),
          'clientProfiles.name as client',
          'displayName',
          'services.name as service',
          sql<string>`case when status = 'pending_payment' and hold_expires_at <= scope_now() then 'cancelled' else status::text end`.as(
            'status',
          ),
          'b.priceMinor',
          'paidMinor',
          'currency',
          'packageCreditId',
          sql<boolean>`exists (select from payments where booking_id = b.id and provider = 'test')`.as(
            'simulated',
          ),
        ])
        .where(inBatch('bookings', 'b.start', batch))
        .where(sql<boolean>`${IS_A_SESSION}`)
        .orderBy('start')
        .orderBy('b.id')
        .limit(BATCH_ROWS)
        .execute(),
    {
      Start: (row) => row.starts,
      End: (row) => row.ends,
      Client: (row) => row.client,
      Practitioner: (row) => row.displayName,
      Service: (row) => row.service,
      Status: (row) => row.status.replace('_', ' '),
      Price: (row) => plainAmount(row.priceMinor, row.currency),
      Received: (row) => plainAmount(row.simulated ? 0 : row.paidMinor, row.currency),
      Currency: (row) => row.currency,
      'Package credit': (row) => (row.packageCreditId ? 'yes' : 'no'),
      Booking: (row) => row.id,
    },
  );

  addExport(
    app,
    'payments',
    ({ db }, batch) =>
      db
        .selectFrom('payments')
        .innerJoin('clientProfiles', 'clientProfiles.id', 'payments.clientProfileId')
        .leftJoin('packages', 'packages.id', 'payments.packageId')
        .selectAll('payments')
        .select([
          practiceTime('payments.createdAt').as('begun'),
          practiceTime('settledAt').as('settled'),
          'clientProfiles.name as client',
          'packages.name as packageName',
        ])
        .where(inBatch('payments', 'payments.createdAt', batch))
        .orderBy('payments.createdAt')
        .orderBy('payments.id')
        .limit(BATCH_ROWS)
        .execute(),
    {
      Date: (row) => row.begun,
      Settled: (row) => row.settled,
      Client: (row) => row.client,
      Kind: (row) => row.kind,
      Status: (row) => standingOf(row),
      Amount: (row) => plainAmount(row.amountMinor, row.currency),
      Currency: (row) => row.currency,
      Reference: (row) => row.providerRef,
      Package: (row) => row.packageName,
      Booking: (row) => row.bookingId,
    },
  );
}
