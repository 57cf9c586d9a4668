import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MINUTE, shift } from '@hypno/contract/time';
import { toneMp3 } from '../server/testing/audio';
import { newEmail } from '../server/testing/people';
import { openTab, signInByCode } from './support/app';
import { bookFirstSlot } from './support/booking';
import { desktop } from './support/browser';
import { admit, button, endSession, enterWaitingRoom, expectVideoAndSound, watchCalls } from './support/call';
import { expect, test } from './support/fixtures';
import {
  addServiceOnSite,
  createPracticeOnSite,
  inviteClientOnSite,
  setHoursOnSite,
  signInToSite,
  uploadRecordingOnSite,
} from './support/site';

/** RECORDING names a short file of your own to try in place of the tone. */
const ownFile = process.env.RECORDING;
const recording = {
  name: path.basename(ownFile ?? 'shore.mp3'),
  mimeType: 'application/octet-stream',
  buffer: ownFile ? readFileSync(ownFile) : toneMp3(5),
};

test('from an empty server to a video session and a finished recording', async ({ server, newDevice }) => {
  server.clock.set('2027-05-12T09:10:00Z');
  const [website, practitioner, client] = [await newDevice(desktop), await newDevice(), await newDevice()];
  const [ownerEmail, clientEmail] = [newEmail(), newEmail()];
  await Promise.all([watchCalls(practitioner), watchCalls(client)]);

  const invitationLink = await test.step('the owner sets up a practice and invites a client', async () => {
    await signInToSite(website, server, ownerEmail);
    await createPracticeOnSite(website);
    await addServiceOnSite(website, { name: 'First session' });
    await setHoursOnSite(website, { from: '09:00', to: '17:00' });
    await uploadRecordingOnSite(website, 'Quiet shore', recording);
    return inviteClientOnSite(website, server, clientEmail);
  });
  await website.close();

  await test.step('the client accepts and books', async () => {
    await client.goto(invitationLink);
    await client.getByRole('link', { name: 'Continue in the browser' }).click();
    await signInByCode(client, server.mailbox, clientEmail);
    await client.getByLabel('Your name').fill('Sam Okafor');
    await client.getByLabel('Your date of birth').fill('1988-04-12');
    await button(client, 'Accept invitation').click();
    await bookFirstSlot(client, 'First session');
  });

  const booking = () =>
    server.db.selectFrom('bookings').select(['start', 'status']).executeTakeFirstOrThrow();
  server.clock.set(shift((await booking()).start, -5 * MINUTE));

  await test.step('they meet, and she ends the session', async () => {
    await practitioner.goto('/app/');
    await signInByCode(practitioner, server.mailbox, ownerEmail);
    await expect(practitioner.getByRole('group', { name: 'Next session' })).toContainText('Sam Okafor');

    await client.goto('/app/');
    await button(client, 'Join').click();
    await enterWaitingRoom(client);
    await admit(practitioner);
    await expectVideoAndSound(practitioner, client);
    expect((await booking()).status).toBe('in_progress');
    await endSession(practitioner);
    await button(practitioner, 'Done').click();
    expect((await booking()).status).toBe('completed');
  });

  await test.step('she assigns the recording, and sees it finished', async () => {
    await openTab(practitioner, 'Clients');
    await practitioner.getByRole('button', { name: /Sam Okafor/ }).click();
    await button(practitioner, 'Assign').click();
    await practitioner.getByRole('checkbox', { name: 'Quiet shore' }).click();
    await button(practitioner, 'Assign 1 item').click();

    await client.goto('/app/assignments');
    await client.getByRole('button', { name: /Quiet shore/ }).click();
    await button(client, 'Play').click();
    await button(client, 'I understand').click();
    await expect(practitioner.getByRole('button', { name: /Quiet shore.*Completed today/ })).toBeVisible({
      timeout: 90_000,
    });
  });
});
