import type { JoinRequest } from '@hypno/contract/call/schemas';
import { io } from 'socket.io-client';
import { currentIdentity, currentToken } from '@/api/identity';
import { onSignOut } from '@/api/person-store';
import { playVoice } from '@/device/call-audio';
import { newId } from '@/device/ids';
import { serverUrl } from '@/device/server-url';
import { silenceToasts, toast } from '@/ui/toast';
import { playAlertness, prepareAlertness, stopAlertness } from './alertness';
import { callIsLive, useCallStore } from './call-store';
import { CallRunner, type CallSnapshot } from './engine/call-runner';
import { holdDevices, reopenDevice, resetSwitches, useOwnDevices } from './engine/own-devices';
import type { CallSocket, RoomCommand } from './engine/room-line';

export interface Entry {
  mode?: JoinRequest['mode'];
  /** Lets a waiting client in as soon as the practitioner's devices are open. */
  admit?: boolean;
}

let runner: CallRunner | null = null;

/** Its own socket, which may be replaced the moment that it looks dead, and which keeps its token. */
function openSocket(): CallSocket {
  return io(serverUrl, {
    auth: { token: currentToken() },
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    reconnectionDelay: 100,
    reconnectionDelayMax: 500,
  });
}

/** Enters a booking's room, leaving any other. */
export function enterRoom(bookingId: string, { mode = 'enter', admit = false }: Entry = {}): void {
  const side = currentIdentity()?.role;
  if (!side) return;
  const before = useCallStore.getState().current;
  // The seat being left here may not be free yet, and there is nobody to ask about it.
  const request = { bookingId, attempt: newId(), mode: callIsLive() ? 'takeOver' : mode } as const;
  const releaseDevices = holdDevices('call');
  const leaving = runner;
  runner = null;
  leaving?.leave();
  stopAlertness();
  if (before?.call.bookingId !== bookingId) useCallStore.setState({ details: null, checkIn: null });

  let admitting = admit;
  let last: CallSnapshot | undefined;

  function admitWhenReady(): void {
    if (!admitting || !last?.call.room || last.call.outcome || !useOwnDevices.getState().ready) return;
    admitting = false;
    if (last.call.room.status === 'in_waiting') void commandRoom('room:admit');
  }

  async function finish({ call: { outcome } }: CallSnapshot): Promise<void> {
    stopSharing();
    await releaseDevices();
    if (runner === entered && outcome?.kind === 'lost' && outcome.midSession && side === 'client') playAlertness();
  }

  function onChange(snapshot: CallSnapshot): void {
    const previous = last;
    last = snapshot;
    if (snapshot.theirVoice !== (previous?.theirVoice ?? null)) playVoice(snapshot.theirVoice);
    if (snapshot.call.outcome && !previous?.call.outcome) void finish(snapshot);
    if (snapshot.seated && !previous?.seated && side === 'client') void prepareAlertness(bookingId);
    if (runner === entered) useCallStore.setState({ current: snapshot });
    admitWhenReady();
  }

  const entered = new CallRunner({
    socket: openSocket(),
    request,
    side,
    onChange,
    onDeadCamera: () => void reopenDevice('camera'),
  });
  runner = entered;
  entered.setOwnMedia(useOwnDevices.getState());
  const stopSharing = useOwnDevices.subscribe((devices) => {
    entered.setOwnMedia(devices);
    admitWhenReady();
  });
  useCallStore.setState({ current: entered.snapshot });
}

/** Gives whether it was done. A refusal is shown. */
export async function commandRoom(command: RoomCommand): Promise<boolean> {
  try {
    await runner?.command(command);
    return runner !== null;
  } catch (error) {
    toast((error as Error).message, { tone: 'danger' });
    return false;
  }
}

/** Leaves the call if it is still live, and forgets it. */
export function closeCall(): void {
  const leaving = runner;
  runner = null;
  leaving?.leave();
  stopAlertness();
  resetSwitches();
  useCallStore.setState({ current: null, details: null, checkIn: null });
}

useCallStore.subscribe((now, before) => {
  if (callIsLive(now) !== callIsLive(before)) silenceToasts(callIsLive(now));
});
onSignOut(closeCall);
