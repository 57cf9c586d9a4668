export const bookingStatuses = [
  'pending_payment',
  'confirmed',
  'in_waiting',
  'in_progress',
  'completed',
  'cancelled',
  'no_show',
] as const;
export type BookingStatus = (typeof bookingStatuses)[number];

/** `system` is the server acting by itself: a payment settling, a hold lapsing, a client dropping away. */
export type Actor = 'client' | 'practitioner' | 'admin' | 'system';

interface Rule {
  from: readonly BookingStatus[];
  to: BookingStatus;
  by: readonly Actor[];
}

/** Every way in which a booking's status changes. The server refuses anything else. */
export const statusChanges = {
  pay: { from: ['pending_payment'], to: 'confirmed', by: ['client', 'admin', 'system'] },
  lapse: { from: ['pending_payment'], to: 'cancelled', by: ['system'] },
  payLate: { from: ['cancelled'], to: 'confirmed', by: ['system'] },
  cancel: {
    from: ['pending_payment', 'confirmed', 'in_waiting'],
    to: 'cancelled',
    by: ['client', 'practitioner', 'admin', 'system'],
  },
  enter: { from: ['confirmed'], to: 'in_waiting', by: ['client'] },
  leaveWaiting: { from: ['in_waiting'], to: 'confirmed', by: ['client', 'system'] },
  admit: { from: ['in_waiting'], to: 'in_progress', by: ['practitioner'] },
  sendBack: { from: ['in_progress'], to: 'in_waiting', by: ['practitioner'] },
  end: { from: ['in_progress'], to: 'completed', by: ['practitioner'] },
  reopen: { from: ['completed'], to: 'in_progress', by: ['practitioner'] },
  // The outcome of a session that was never ended, or that took place outside the app.
  markCompleted: { from: ['confirmed', 'in_waiting', 'in_progress'], to: 'completed', by: ['practitioner'] },
  markNoShow: { from: ['confirmed'], to: 'no_show', by: ['practitioner'] },
  undoNoShow: { from: ['no_show'], to: 'confirmed', by: ['practitioner'] },
} as const satisfies Record<string, Rule>;
export type StatusChange = keyof typeof statusChanges;

/** The status that the change leads to, or null when it cannot be made from this one. */
export function nextStatus(status: BookingStatus, change: StatusChange): BookingStatus | null {
  const rule: Rule = statusChanges[change];
  return rule.from.includes(status) ? rule.to : null;
}

export function mayMake(actor: Actor, change: StatusChange): boolean {
  const rule: Rule = statusChanges[change];
  return rule.by.includes(actor);
}

/** Booked and paid for, with no outcome yet. */
export const openStatuses = ['confirmed', 'in_waiting', 'in_progress'] as const;

export function isOpen(status: BookingStatus): boolean {
  return openStatuses.some((open) => open === status);
}
