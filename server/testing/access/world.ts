import { randomUUID } from 'node:crypto';
import { DAY, shift } from '@hypno/contract/time';
import { addActivity, addRecording, answerTo, assignItem, listenTo } from '../assignments';
import { arrangeBooking } from '../bookings';
import type { Caller } from '../caller';
import { at, everyDay, MONDAY } from '../diary';
import { consentAnswers, publishForm } from '../forms';
import { addClient, addStaff, type Client, createPractice, newEmail, type Person, signedIn } from '../people';
import type { TestServer } from '../test-server';
import { writeMessage, writeReflection } from '../writings';
import { type Role, ROLES } from './roles';

/** Every text carries its kind after this, so that a reply shows whose records it holds. */
export const mark = (kind: string) => `MARKED-${kind}`;
export const kindsIn = (text: string) => text.toLowerCase().match(/(?<=marked-)[a-z]+/g) ?? [];

export const CHILD_BORN = '2020-05-05';
export const VERSION = { phone: 1 };
export const FORM_ANSWERS = { ...consentAnswers, name: mark('form') };
export const CHECK_IN = {
  phone: '07700 900123',
  emergencyName: 'Lee Okafor',
  emergencyPhone: '07700 900456',
  location: mark('checkin'),
  playAlertnessRecording: true,
};
export const PACKAGE = { name: mark('practice'), sessions: 5, priceMinor: 20_000, validDays: 90 };
export const SERVICE = { name: mark('practice'), durationMin: 60, priceMinor: 0, depositMinor: 0 };

export const setBirthDate = ({ db }: TestServer, { profileId }: Client, dateOfBirth: string) =>
  db.updateTable('clientProfiles').set({ dateOfBirth }).where('id', '=', profileId).execute();

/** Their child has turned 18, and has not taken the profile over. */
export async function addFormerGuardian(server: TestServer, practitioner: Person) {
  const child = { name: 'Alex Okafor', dateOfBirth: shift(server.clock.now(), -3000 * DAY).slice(0, 10) };
  const guardian = await addClient(server, practitioner, { child });
  await setBirthDate(server, guardian, '2000-01-01');
  return guardian;
}

async function gatherPeople(server: TestServer, isChild: boolean) {
  const practisingAdmin = await createPractice(server, {
    name: mark('practice'),
    ownerName: mark('practice'),
  });
  const hire = (role: 'practitioner' | 'admin') => addStaff(server, practisingAdmin, role, mark('practice'));
  const practitioner = await hire('practitioner');
  const removedMember = await hire('admin');
  await practisingAdmin.delete(`/team/${removedMember.userId}`);
  const otherPracticeOwner = await createPractice(server);
  const newcomerEmail = newEmail();
  const child = (name: string) => ({ child: { name, dateOfBirth: CHILD_BORN } });
  return {
    client: await addClient(server, practitioner, {
      email: `${mark('contact')}.${newEmail()}`.toLowerCase(),
      ...(isChild ? child(mark('name')) : { name: mark('name') }),
    }),
    otherClient: await addClient(server, practitioner),
    guardian: await addClient(server, practitioner, child('Robin Okafor')),
    practitioner,
    colleague: await hire('practitioner'),
    admin: await hire('admin'),
    practisingAdmin,
    removedMember,
    otherPracticeOwner,
    otherPracticeClient: await addClient(server, otherPracticeOwner),
    inNoPractice: Object.assign(await signedIn(server, newcomerEmail), { email: newcomerEmail, name: 'Kit' }),
    signedOut: server.stranger,
  } satisfies Record<Role, Caller>;
}

/** One record of each clinical kind. */
async function writeHistory(server: TestServer, admin: Person, practitioner: Person, client: Client) {
  const clientProfileId = client.profileId;
  const past = await arrangeBooking(server, client, { start: shift(MONDAY, -7 * DAY), status: 'completed' });
  const next = await arrangeBooking(server, client, { start: at(1, '09:00') });
  for (const { id } of [past, next]) {
    await practitioner.put(`/bookings/${id}/note`, { body: mark('note'), version: VERSION });
  }
  await client.put(`/bookings/${next.id}/check-in`, CHECK_IN);

  const { id: templateId } = await publishForm(admin, { title: mark('practice') });
  const submissionId = randomUUID();
  const submission = { id: submissionId, templateId, version: 1, clientProfileId, answers: FORM_ANSWERS };
  await client.post('/form-submissions', submission);
  const draft = { answers: { name: mark('draft') }, savedAt: MONDAY };
  await client.put(`/clients/${clientProfileId}/forms/${templateId}/draft`, draft);

  const recording = await addRecording(practitioner, 2, { title: mark('recording'), clientProfileId });
  const activity = await addActivity(admin, { title: mark('practice') });
  const listening = await assignItem(practitioner, client, recording);
  const exercise = await assignItem(practitioner, client, activity, { note: mark('assignment') });
  await client.post('/listens', listenTo(listening, MONDAY, [[0, 1]], { ratingBefore: 7 }));
  await client.post('/activity-answers', answerTo(exercise, MONDAY, mark('answer')));

  return {
    pastId: past.id,
    bookingId: next.id,
    templateId: templateId as string,
    submissionId,
    draft,
    recording,
    activity,
    listening,
    exercise,
    privateId: await writeReflection(server, client, mark('private')),
    sharedId: await writeReflection(server, client, mark('shared'), { shared: true }),
    conversationId: (await writeMessage(client, mark('message'))).conversationId as string,
  };
}

/** Two practices, and in the first a client with records of every kind. The clock stands still. */
export async function buildWorld(server: TestServer, { isChild = false } = {}) {
  server.clock.freeze(MONDAY);
  const people = await gatherPeople(server, isChild);
  const { admin, practitioner, client, otherPracticeOwner } = people;
  await practitioner.put('/working-hours', everyDay('09:00', '17:00'));
  const records = await writeHistory(server, admin, practitioner, client);
  const { mediaKey } = await addRecording(otherPracticeOwner, 2);

  const sockets: Partial<Record<Role, Awaited<ReturnType<Caller['connect']>>>> = {};
  for (const role of ROLES) sockets[role] = await people[role].connect().catch(() => undefined);

  let slotsTaken = 0;
  return {
    ...people,
    ...records,
    server,
    people: people as Record<Role, Caller & Partial<Person>>,
    sockets,
    practiceId: client.practiceId,
    serviceId: (await admin.post('/services', SERVICE)).id as string,
    packageId: (await admin.post('/packages', PACKAGE)).id as string,
    /** The pass of a good media link, to a file of the other practice. */
    otherPass: (await otherPracticeOwner.get(`/media/${mediaKey}`)).path.split('/')[2] as string,
    /** A working hour of the practitioner's that nothing has taken. */
    freeStart() {
      const slot = slotsTaken++;
      return at(2 + Math.floor(slot / 7), `${10 + (slot % 7)}:00`);
    },
  };
}

export type World = Awaited<ReturnType<typeof buildWorld>>;
