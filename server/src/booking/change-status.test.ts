import {
  type Actor,
  bookingStatuses,
  mayMake,
  nextStatus,
  type StatusChange,
  statusChanges,
} from '@hypno/contract/booking/status';
import { expect, test } from 'vitest';
import { arrangeBooking } from '../../testing/bookings';
import { addClient, createPractice } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';
import { asMember } from '../platform/scope';
import { changeStatus } from './change-status';

const server = serverForFile();

test('the server makes the changes in the table, and refuses every other', async () => {
  const dana = await createPractice(server);
  const { id } = await arrangeBooking(server, await addClient(server, dana));
  const attempt = (change: StatusChange, by: Actor) =>
    asMember(server.platform, dana, (scope) => changeStatus(scope, id, change, { by })).then(
      (booking) => booking.status,
      (refusal) => refusal.status,
    );

  for (const change of Object.keys(statusChanges) as StatusChange[]) {
    for (const status of bookingStatuses) {
      await server.db.updateTable('bookings').set({ status }).where('id', '=', id).execute();
      expect(await attempt(change, statusChanges[change].by[0]), `${change} from ${status}`).toBe(
        nextStatus(status, change) ?? 409,
      );
    }
    if (!mayMake('client', change)) expect(await attempt(change, 'client')).toBe(403);
  }
});
