import type { Booking } from '@hypno/contract/booking/schemas';
import { joinOpensAt } from '@hypno/contract/booking/join-window';
import { HOUR, shift } from '@hypno/contract/time';
import type { AppRole } from '@/api/identity';
import type { Reminder } from '@/device/reminders';
import { formatTime } from '@/ui/time';

type Session = Pick<Booking, 'id' | 'start' | 'end' | 'status'>;

/** Everyone is told when Join opens. A client, who has few sessions, is also told an hour ahead. */
export function sessionReminders(sessions: Session[], role: AppRole): Reminder[] {
  return sessions
    .filter(({ status }) => status === 'confirmed')
    .flatMap((session) => {
      const { id, start } = session;
      const notice = { title: `Your session is at ${formatTime(start)}`, path: '/' };
      const opening = { ...notice, id: `${id}/join`, at: joinOpensAt(session), body: 'You can join now.' };
      const ahead = { ...notice, id: `${id}/ahead`, at: shift(start, -HOUR), body: 'It starts in an hour.' };
      return role === 'client' ? [ahead, opening] : [opening];
    });
}
