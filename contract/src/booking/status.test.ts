import { expect, test } from 'vitest';
import { bookingStatuses, mayMake, nextStatus, statusChanges, type StatusChange } from './status';

const changes = Object.keys(statusChanges) as StatusChange[];

test('these are the only changes of status', () => {
  const allowed = bookingStatuses.flatMap((status) =>
    changes.flatMap((change) => {
      const next = nextStatus(status, change);
      return next ? [`${status} -${change}-> ${next}`] : [];
    }),
  );
  expect(allowed).toEqual([
    'pending_payment -pay-> confirmed',
    'pending_payment -lapse-> cancelled',
    'pending_payment -cancel-> cancelled',
    'confirmed -cancel-> cancelled',
    'confirmed -enter-> in_waiting',
    'confirmed -markCompleted-> completed',
    'confirmed -markNoShow-> no_show',
    'in_waiting -cancel-> cancelled',
    'in_waiting -leaveWaiting-> confirmed',
    'in_waiting -admit-> in_progress',
    'in_waiting -markCompleted-> completed',
    'in_progress -sendBack-> in_waiting',
    'in_progress -end-> completed',
    'in_progress -markCompleted-> completed',
    'completed -reopen-> in_progress',
    'cancelled -payLate-> confirmed',
    'no_show -undoNoShow-> confirmed',
  ]);
});

test.each([
  ['client', ['pay', 'cancel', 'enter', 'leaveWaiting']],
  [
    'practitioner',
    ['cancel', 'admit', 'sendBack', 'end', 'reopen', 'markCompleted', 'markNoShow', 'undoNoShow'],
  ],
  ['admin', ['pay', 'cancel']],
  ['system', ['pay', 'lapse', 'payLate', 'cancel', 'leaveWaiting']],
] as const)('what the %s may do', (actor, expected) => {
  expect(changes.filter((change) => mayMake(actor, change))).toEqual(expected);
});
