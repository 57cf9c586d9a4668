import {
  newTimeOffSchema,
  type TimeOff,
  timeOffSchema,
  type WeeklyHours,
  whoseHoursSchema,
  workingHoursSchema,
} from '@hypno/contract/booking/hours';
import { openStatuses } from '@hypno/contract/booking/status';
import { DONE, doneSchema, idParams } from '@hypno/contract/fields';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Api } from '../platform/http/api';
import { forbidden, invalid, notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import { lockDiary } from './diary';

async function whoseHours(scope: Scope, { practitionerId = scope.userId }): Promise<string> {
  await scope.db
    .selectFrom('memberships')
    .select('id')
    .where((is) => is.and({ userId: practitionerId, role: 'practitioner', status: 'active' }))
    .executeTakeFirstOrThrow(() => notFound('that practitioner'));
  if (practitionerId !== scope.userId && !scope.roles.includes('admin')) {
    throw forbidden('Only an admin can manage another practitioner’s hours.');
  }
  return practitionerId;
}

function readWeekly({ db }: Scope, practitionerId: string): Promise<WeeklyHours[]> {
  return db
    .selectFrom('workingHours')
    .select(['weekday', 'from', 'to'])
    .where('practitionerId', '=', practitionerId)
    .orderBy('weekday')
    .orderBy('from')
    .execute();
}

/** Time off that is not yet over, soonest first. */
async function readTimeOff({ db }: Scope, practitionerId: string): Promise<TimeOff[]> {
  const { rows } = await sql<TimeOff>`
    select t.*, (
      select count(*) from bookings b
      where b.practitioner_id = t.practitioner_id and b.status in (${sql.join(openStatuses)})
        and b.start < span.ends and b."end" > greatest(span.begins, scope_now())) as booked_sessions
    from time_off t, practices, lateral (
      select (first_date + "from"::interval) at time zone timezone as begins,
        (last_date + "to"::interval) at time zone timezone as ends) span
    where t.practitioner_id = ${practitionerId} and span.ends > scope_now()
    order by span.begins`.execute(db);
  return rows;
}

export function hoursRoutes(app: Api): void {
  const config = { access: 'staff' } as const;
  const querystring = whoseHoursSchema;

  app.get(
    '/working-hours',
    { config, schema: { querystring, response: { 200: workingHoursSchema } } },
    (request) =>
      request.scoped(async (scope) => ({
        weekly: await readWeekly(scope, await whoseHours(scope, request.query)),
      })),
  );

  app.put(
    '/working-hours',
    { config, schema: { querystring, body: workingHoursSchema, response: { 200: workingHoursSchema } } },
    (request) =>
      request.scoped(async (scope) => {
        const { db, practiceId } = scope;
        const practitionerId = await whoseHours(scope, request.query);
        const rows = request.body.weekly.map((hours) => ({ ...hours, practiceId, practitionerId }));
        await lockDiary(scope, practiceId);
        await db.deleteFrom('workingHours').where('practitionerId', '=', practitionerId).execute();
        if (rows.length > 0) await db.insertInto('workingHours').values(rows).execute();
        scope.announce('booking', 'everyone');
        return { weekly: await readWeekly(scope, practitionerId) };
      }),
  );

  app.get(
    '/time-off',
    { config, schema: { querystring, response: { 200: z.object({ timeOff: z.array(timeOffSchema) }) } } },
    (request) =>
      request.scoped(async (scope) => ({
        timeOff: await readTimeOff(scope, await whoseHours(scope, request.query)),
      })),
  );

  app.post(
    '/time-off',
    { config, schema: { querystring, body: newTimeOffSchema, response: { 200: timeOffSchema } } },
    (request) =>
      request.scoped(async (scope) => {
        const practitionerId = await whoseHours(scope, request.query);
        const { id } = await scope.db
          .insertInto('timeOff')
          .values({ ...request.body, practitionerId, practiceId: scope.practiceId })
          .returning('id')
          .executeTakeFirstOrThrow();
        const added = (await readTimeOff(scope, practitionerId)).find((off) => off.id === id);
        if (!added) throw invalid('That time has already passed.', 'lastDate');
        scope.announce('booking', 'everyone');
        return added;
      }),
  );

  app.delete(
    '/time-off/:id',
    { config, schema: { params: idParams, response: { 200: doneSchema } } },
    (request) =>
      request.scoped(async (scope) => {
        await scope.db
          .deleteFrom('timeOff')
          .where('id', '=', request.params.id)
          .returning('id')
          .executeTakeFirstOrThrow(() => notFound('that time off'));
        scope.announce('booking', 'everyone');
        return DONE;
      }),
  );
}
