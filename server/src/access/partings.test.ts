import { DAY, shift } from '@hypno/contract/time';
import { expect, test } from 'vitest';
import { addFormerGuardian } from '../../testing/access/world';
import { arrangeBooking } from '../../testing/bookings';
import { addClient, addStaff, createPractice, signedIn } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';

const server = serverForFile();

test('inviting a removed member back does not sign their old devices in again', async () => {
  const owner = await createPractice(server);
  const oldPhone = await addStaff(server, owner, 'practitioner');
  await owner.delete(`/team/${oldPhone.userId}`);
  const { code } = await owner.post('/invitations', { email: oldPhone.email, role: 'practitioner' });
  await (await signedIn(server, oldPhone.email)).post(`/invitations/${code}/accept`, { name: 'Priya Nair' });
  expect((await oldPhone.request('GET', '/clients')).status).toBe(401);
});

test('a former guardian is not told that the young person has a new practitioner', async () => {
  const owner = await createPractice(server);
  const colleague = await addStaff(server, owner, 'practitioner');
  const client = await addClient(server, colleague);
  const former = await addFormerGuardian(server, colleague);

  await owner.post(`/team/${colleague.userId}/hand-over`, { practitionerId: owner.userId });
  await server.runJobs();
  await server.mailbox.next(client.email, /A change at your practice/);
  expect(server.mailbox.to(former.email).map(({ subject }) => subject)).not.toContain(
    'A change at your practice',
  );
});

test('an admin cannot take over the profile of an 18-year-old by moving it to herself', async () => {
  const owner = await createPractice(server);
  const colleague = await addStaff(server, owner, 'practitioner');
  const { profileId } = await addFormerGuardian(server, colleague);
  const invite = (inviter = owner) =>
    inviter.post(`/clients/${profileId}/take-over`, { email: 'own@example.com' });
  await owner.post(`/clients/${profileId}/move`, { practitionerId: owner.userId });
  await expect(invite()).rejects.toThrow('records made with Priya Nair');

  await owner.post(`/clients/${profileId}/move`, { practitionerId: colleague.userId });
  await invite(colleague);
  const { entries } = await owner.get('/audit-log');
  expect(entries[0]).toMatchObject({ personName: 'Priya Nair', record: 'take-over invitation' });
});

test('a note written ahead does not excuse the new practitioner from hers', async () => {
  const owner = await createPractice(server);
  const colleague = await addStaff(server, owner, 'practitioner');
  const client = await addClient(server, colleague);
  const { id, start, end } = await arrangeBooking(server, client);
  await colleague.put(`/bookings/${id}/note`, { body: 'Ask about sleep.', version: { phone: 1 } });
  await owner.post(`/clients/${client.profileId}/move`, { practitionerId: owner.userId });

  server.clock.set(shift(end, DAY));
  await owner.post(`/bookings/${id}/complete`);
  expect((await owner.get(`/today?from=${start}&to=${end}`)).withoutNote).toMatchObject([{ id }]);
});

test('creating or joining another practice does not rename someone in the first', async () => {
  const owner = await createPractice(server);
  await createPractice(server, { email: owner.email, ownerName: 'Dee' });
  await addClient(server, await createPractice(server), { email: owner.email, name: 'D. W.' });
  expect((await owner.get('/team')).team).toMatchObject([{ name: 'Dana Whitlock' }]);
});
