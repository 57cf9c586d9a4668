// Arranges people and records through HTTP alone, for a server in another process.
import { HOUR, MINUTE } from '@hypno/contract/time';
import { Caller } from '../../../server/testing/caller';
import { type Client, newEmail, type Person, personOf } from '../../../server/testing/people';

interface Mailbox {
  nextCode(email: string): Promise<string>;
}

async function signIn(url: string, mailbox: Mailbox, email: string) {
  await new Caller(url).post('/auth/code', { email });
  const { token } = await new Caller(url).post('/auth/verify', {
    email,
    code: await mailbox.nextCode(email),
  });
  return new Caller(url, token);
}

/** The same person, calling another server. */
export function at<Someone extends Person>(url: string, person: Someone): Someone {
  const { request, get, post, put, patch, delete: remove, connect, ...facts } = person;
  return Object.assign(new Caller(url, person.token), facts, { url }) as Someone;
}

/** The practice is in a zone where it is now midday, so that its working hours never cross midnight. */
export async function openPractice(url: string, mailbox: Mailbox) {
  const hoursAhead = 12 - new Date().getUTCHours();
  const { token } = await (
    await signIn(url, mailbox, newEmail())
  ).post('/practices', {
    name: 'Sample Practice',
    ownerName: 'Dana Whitlock',
    timezone: `Etc/GMT${hoursAhead > 0 ? '-' : '+'}${Math.abs(hoursAhead)}`,
    currency: 'GBP',
    cancellationHours: 24,
    lateCancelRefundPct: 50,
  });
  const practitioner = await personOf({ url }, token);

  const email = newEmail();
  const { code } = await practitioner.post('/invitations', { email });
  const accepted = await (
    await signIn(url, mailbox, email)
  ).post(`/invitations/${code}/accept`, {
    name: 'Sam Okafor',
    dateOfBirth: '1988-04-12',
  });
  const client: Client = Object.assign(await personOf({ url }, accepted.token), {
    profileId: accepted.clientProfile.id as string,
    practitionerId: practitioner.userId,
  });

  /** Books a free session that starts in five minutes, so that Join is open. */
  async function bookSoon() {
    const service = await practitioner.post('/services', {
      name: 'Hypnotherapy session',
      durationMin: 60,
      priceMinor: 0,
      depositMinor: 0,
    });
    const from = new Date(Date.now() + hoursAhead * HOUR + 5 * MINUTE).toISOString().slice(11, 16);
    await practitioner.put('/working-hours', {
      weekly: [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, from, to: '20:00' })),
    });
    const request = { clientProfileId: client.profileId, serviceId: service.id as string };
    const { slots } = await client.get(`/slots?${new URLSearchParams(request)}`);
    return client.post('/bookings', { ...request, start: slots[0].start, termsAccepted: true });
  }

  return { practitioner, client, bookSoon };
}

export type Practice = Awaited<ReturnType<typeof openPractice>>;
