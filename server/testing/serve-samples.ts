// Serves a sample practice with one of everything to the process that forked it, until that lets go.
import { randomUUID } from 'node:crypto';
import { DAY, shift } from '@hypno/contract/time';
import { addActivity, addRecording, assignItem } from './assignments';
import { arrangeBooking } from './bookings';
import { consentAnswers, publishForm } from './forms';
import { addClient, createPractice, newEmail, signedIn } from './people';
import { startTestServer } from './test-server';
import { writeMessage, writeReflection } from './writings';

const server = await startTestServer();
// Midday, so that a session five minutes on is always today's.
server.clock.set(`${new Date().toISOString().slice(0, 10)}T11:00:00Z`);
server.clock.freeze();

const practitioner = await createPractice(server);
const client = await addClient(server, practitioner);
const inviteeEmail = newEmail();
const form = await publishForm(practitioner);
await practitioner.post('/services', {
  name: 'First consultation',
  durationMin: 60,
  priceMinor: 6000,
  depositMinor: 0,
});
await practitioner.post('/packages', {
  name: 'Four sessions',
  sessions: 4,
  priceMinor: 20_000,
  validDays: 90,
});
await writeMessage(client, 'See you soon', practitioner);
const submissionId = randomUUID();
await client.post('/form-submissions', {
  id: submissionId,
  templateId: form.id,
  version: 1,
  clientProfileId: client.profileId,
  answers: consentAnswers,
});
const daysAway = (days: number) => shift(server.clock.now(), days * DAY);

const samples = {
  url: server.url,
  tokens: {
    client: client.token,
    practitioner: practitioner.token,
    invitee: (await signedIn(server, inviteeEmail)).token,
  },
  /** Each test that signs out uses up one of these. */
  leavers: {
    ios: (await addClient(server, practitioner, { name: 'Lee Iver' })).token,
    android: (await addClient(server, practitioner, { name: 'Andy Roy' })).token,
  },
  profileId: client.profileId,
  invitationCode: (await practitioner.post('/invitations', { email: inviteeEmail })).code as string,
  bookingId: (await arrangeBooking(server, client)).id,
  pastBookingId: (await arrangeBooking(server, client, { start: daysAway(-1), status: 'completed' })).id,
  unpaidBookingId: (
    await arrangeBooking(server, client, { start: daysAway(3), priceMinor: 6000, paidMinor: 2000 })
  ).id,
  recordingId: (await assignItem(practitioner, client, await addRecording(practitioner, 2))).id as string,
  activityId: (await assignItem(practitioner, client, await addActivity(practitioner))).id as string,
  reflectionId: await writeReflection(server, client, 'Calmer today', { shared: true }),
  templateId: form.id as string,
  submissionId,
};
export type Samples = typeof samples;

process.send!(JSON.stringify(samples));
process.once('disconnect', () => void server.close().then(() => process.exit()));
