import { canMarkCompleted, canMarkNoShow, NO_SHOW_MINUTES } from '@hypno/contract/booking/join-window';
import { cancellationPreviewSchema } from '@hypno/contract/booking/schemas';
import { isOpen, openStatuses } from '@hypno/contract/booking/status';
import { DONE, doneSchema, idParams } from '@hypno/contract/fields';
import type { DaySession } from '@hypno/contract/today/schemas';
import { changeStatus, lockBooking } from '../booking/change-status';
import { lockDiary } from '../booking/diary';
import { previewNoShow, settleNoShow, undoNoShowSettlement } from '../booking/no-show';
import type { Api } from '../platform/http/api';
import { conflict } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import { readDaySession } from './session-detail';

const config = { access: 'practitioner' } as const;
const done = { config, schema: { params: idParams, response: { 200: doneSchema } } };
const byHer = { by: 'practitioner' } as const;

/** Read under the booking's lock, so that the client cannot arrive between the check and the change. */
async function lockSession(scope: Scope, id: string): Promise<DaySession> {
  await lockBooking(scope, id);
  return readDaySession(scope, id);
}

function requireNoShow(session: DaySession, now: string): void {
  if (session.clientCame)
    throw conflict('client_came', 'The client came to the waiting room, so this was not a no-show.');
  if (session.status === 'confirmed' && !canMarkNoShow(session, now)) {
    throw conflict('too_early', `A no-show can be marked from ${NO_SHOW_MINUTES} minutes after the start.`);
  }
}

async function requireTimeStillFree({ db, userId }: Scope, { start, end }: DaySession): Promise<void> {
  const other = await db
    .selectFrom('bookings')
    .select('id')
    .where('practitionerId', '=', userId)
    .where('status', 'in', ['pending_payment', ...openStatuses])
    .where('start', '<', end)
    .where('end', '>', start)
    .executeTakeFirst();
  if (other) throw conflict('slot_taken', 'Part of this time has since been booked for another session.');
}

/** Repeating any of these changes nothing further. */
export function outcomeRoutes(app: Api): void {
  app.get(
    '/bookings/:id/no-show',
    { config, schema: { params: idParams, response: { 200: cancellationPreviewSchema } } },
    (request) =>
      request.scoped(async (scope) => {
        requireNoShow(await lockSession(scope, request.params.id), scope.now);
        return previewNoShow(scope, request.params.id);
      }),
  );

  app.post('/bookings/:id/no-show', done, (request) =>
    request.scoped(async (scope) => {
      const session = await lockSession(scope, request.params.id);
      if (session.status === 'no_show') return DONE;
      requireNoShow(session, scope.now);
      await changeStatus(scope, session.id, 'markNoShow', byHer);
      await settleNoShow(scope, session.id);
      return DONE;
    }),
  );

  app.delete('/bookings/:id/no-show', done, (request) =>
    request.scoped(async (scope) => {
      await lockDiary(scope, scope.practiceId);
      const session = await lockSession(scope, request.params.id);
      if (session.status === 'confirmed') return DONE;
      if (session.status === 'no_show') await requireTimeStillFree(scope, session);
      await changeStatus(scope, session.id, 'undoNoShow', byHer);
      await undoNoShowSettlement(scope, session.id);
      return DONE;
    }),
  );

  app.post('/bookings/:id/complete', done, (request) =>
    request.scoped(async (scope) => {
      const session = await lockSession(scope, request.params.id);
      if (session.status === 'completed') return DONE;
      if (isOpen(session.status) && !canMarkCompleted(session, scope.now)) {
        throw conflict('too_early', 'This session is not over yet. If you are in it, end it from the call.');
      }
      await changeStatus(scope, session.id, 'markCompleted', byHer);
      return DONE;
    }),
  );
}
