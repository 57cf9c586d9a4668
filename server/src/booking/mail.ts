import ical, { ICalEventStatus } from 'ical-generator';
import type { Mail } from '../platform/mail';
import type { Work } from '../platform/work';
import type { BookingRow } from './change-status';
import { type Parties, readParties } from './parties';
import { inPracticeWords } from './practice-time';

// None of this names the service: "Stop smoking" says too much for an inbox or a shared calendar.

const sessionWith = ({ childName, practitionerName }: Parties): string =>
  `${childName ? `${childName}’s` : 'Your'} session with ${practitionerName}`;

const sessionLink = (work: Work, booking: BookingRow): string =>
  `${work.config.publicUrl}/app/booking/${booking.id}`;

function calendarFile(work: Work, booking: BookingRow, parties: Parties): Mail['attachments'] {
  const calendar = ical({ prodId: { company: 'Practice', product: 'Sessions' } });
  calendar.createEvent({
    id: booking.id,
    sequence: booking.revision,
    stamp: new Date(work.now),
    start: new Date(booking.start),
    end: new Date(booking.end),
    summary: sessionWith(parties),
    description: 'Join from the app, from 10 minutes before the start.',
    url: sessionLink(work, booking),
    status: booking.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return [
    { filename: 'session.ics', contentType: 'text/calendar; charset=utf-8', content: calendar.toString() },
  ];
}

interface News {
  subject: string;
  /** Completes "Your session with Dana on Monday…". */
  happened: string;
  details?: string[];
  withCalendar?: boolean;
}

export async function mailClient(work: Work, booking: BookingRow, news: News): Promise<void> {
  const parties = await readParties(work, booking);
  if (!parties.clientEmail) return;
  await work.sendMail({
    to: parties.clientEmail,
    subject: news.subject,
    text: [
      `${sessionWith(parties)} on ${inPracticeWords(booking.start, parties.timezone)} ${news.happened}.`,
      ...(news.details ?? []),
      `See it in the app, or here:\n${sessionLink(work, booking)}`,
    ].join('\n\n'),
    attachments: news.withCalendar ? calendarFile(work, booking, parties) : undefined,
  });
}

/** A closed app hears nothing, so a change that a client makes to her diary also goes by mail. */
export async function mailPractitioner(
  work: Work,
  booking: BookingRow,
  change: 'booked' | 'moved' | 'cancelled',
): Promise<void> {
  const { practitionerEmail, timezone } = await readParties(work, booking);
  const when = `${change === 'moved' ? 'to' : 'on'} ${inPracticeWords(booking.start, timezone)}`;
  await work.sendMail({
    to: practitionerEmail,
    subject: `A client has ${change} a session`,
    text: `A client has ${change} a session ${when}.\n\n${sessionLink(work, booking)}`,
  });
}
