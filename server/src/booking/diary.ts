import type { Slot } from '@hypno/contract/booking/schemas';
import { availableWindows, freeSlots } from '@hypno/contract/booking/slots';
import { DAY, type Instant, MINUTE, msBetween, shift } from '@hypno/contract/time';
import { sql } from 'kysely';
import { conflict, type Refusal } from '../platform/refusal';
import type { Work } from '../platform/work';
import { timeOffSpan, workingSpans } from './practice-time';

/** Comes first in any transaction that takes a slot or moves money. It also clears lapsed holds. */
export async function lockDiary({ db }: Work, practiceId: string): Promise<void> {
  await sql`select lock_diary(${practiceId})`.execute(db);
}

export const slotTaken = (): Refusal => conflict('slot_taken', 'Slot no longer available');

export interface Wanted {
  practiceId: string;
  practitionerId: string;
  durationMin: number;
  /** A booking that is being moved does not stand in its own way. */
  movingId?: string;
}

export async function practiceTimezone({ db }: Work, practiceId: string): Promise<string> {
  const practice = await db
    .selectFrom('practices')
    .select('timezone')
    .where('id', '=', practiceId)
    .executeTakeFirstOrThrow();
  return practice.timezone;
}

/** Four queries, however full the diary is. */
export async function readSlots(work: Work, wanted: Wanted): Promise<Slot[]> {
  const { db, now } = work;
  const { practiceId, practitionerId } = wanted;
  const timezone = await practiceTimezone(work, practiceId);
  const stillPractises = db
    .selectFrom('memberships')
    .select('id')
    .where((is) => is.and({ practiceId, userId: practitionerId, role: 'practitioner', status: 'active' }));
  const weekly = await db
    .selectFrom('workingHours')
    .select(['weekday', 'from', 'to'])
    .where((is) => is.and({ practiceId, practitionerId }).and(is.exists(stillPractises)))
    .execute();
  const timeOff = await db
    .selectFrom('timeOff')
    .selectAll()
    .where((is) => is.and({ practiceId, practitionerId }))
    .where('lastDate', '>=', shift(now, -2 * DAY).slice(0, 10))
    .execute();
  const busy = await sql<{ start: Instant; end: Instant }>`
    select * from busy_times(${practitionerId}, ${wanted.movingId ?? null})`.execute(db);

  return freeSlots(
    availableWindows(
      workingSpans(weekly, timezone, now),
      timeOff.map((off) => timeOffSpan(off, timezone)),
    ),
    busy.rows.map(({ start, end }) => ({ start: Date.parse(start), end: Date.parse(end) })),
    wanted.durationMin,
    Date.parse(now),
  ).map(({ start, end }) => ({ start: new Date(start).toISOString(), end: new Date(end).toISOString() }));
}

export async function findSlot(work: Work, wanted: Wanted, start: Instant): Promise<Slot | undefined> {
  return (await readSlots(work, wanted)).find((slot) => msBetween(slot.start, start) === 0);
}

export async function requireSlot(work: Work, wanted: Wanted, start: Instant): Promise<Slot> {
  const slot = await findSlot(work, wanted, start);
  if (!slot) throw slotTaken();
  return slot;
}

/** What a booking needs of the diary, to be moved or taken up again. */
export function wantedBy(
  booking: Omit<Wanted, 'durationMin'> & { id: string; start: Instant; end: Instant },
): Wanted {
  const { id, practiceId, practitionerId, start, end } = booking;
  return { practiceId, practitionerId, durationMin: msBetween(start, end) / MINUTE, movingId: id };
}
