import type { Arrival } from '@hypno/contract/call/schemas';
import { router } from 'expo-router';
import { choose } from '@/ui/confirm';
import { commandRoom, enterRoom, type Entry } from './call-actions';
import { callIsLive, useCallStore } from './call-store';
import { isAdmitted } from './rules/machine';

let screensInStack = 0;

/** For the call's screen, as its mount effect. */
export function noteCallScreen(): () => void {
  screensInStack += 1;
  return () => void (screensInStack -= 1);
}

/** The booking is in the address so that a reload finds its way back. */
export function showCall(bookingId: string, how: 'navigate' | 'replace' = 'navigate'): void {
  // From a screen opened over the call, go back to it rather than open a second one.
  router[screensInStack > 0 ? 'dismissTo' : how]({ pathname: '/call', params: { bookingId } });
}

/** Gives false when she would rather stay where she is. */
async function leaveOtherSession(): Promise<boolean> {
  const { current, details } = useCallStore.getState();
  if (!current || !isAdmitted(current.call) || current.call.side === 'client') return true;
  const choice = await choose({
    title: `You are in a session${details ? ` with ${details.clientName}` : ''}`,
    message: 'You can be in one call at a time.',
    options: [
      { value: 'end', label: 'End it and continue' },
      { value: 'stepOut', label: 'Step out and continue', variant: 'secondary' },
    ],
    cancelLabel: 'Stay',
  });
  return choice === 'end' ? commandRoom('call:end') : choice !== null;
}

/** Opens a booking's call, or returns to it. */
export async function goToRoom(
  bookingId: string,
  entry: Entry = {},
  how?: 'navigate' | 'replace',
): Promise<void> {
  const alreadyThere = callIsLive() && useCallStore.getState().current?.call.bookingId === bookingId;
  if (alreadyThere) {
    if (entry.admit) void commandRoom('room:admit');
  } else if (await leaveOtherSession()) enterRoom(bookingId, entry);
  else return;
  showCall(bookingId, how);
}

export function admitArrival({ bookingId }: Pick<Arrival, 'bookingId'>): void {
  void goToRoom(bookingId, { admit: true });
}

export function openConversation(): void {
  const { details } = useCallStore.getState();
  if (details) router.push(`/conversation/${details.clientProfileId}`);
}
