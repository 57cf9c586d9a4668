import { DAY } from '@hypno/contract/time';
import { expect, test } from 'vitest';
import { addStaff, createPractice, newEmail, signedIn } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';

const server = serverForFile();
const details = { name: 'Sam Okafor', dateOfBirth: '1988-04-12' };

test('a shared invitation sends no mail, and resending renews it once it has expired', async () => {
  const [dana, email] = [await createPractice(server), newEmail()];
  const { code } = await dana.post('/invitations', { email, byMail: false });
  await server.runJobs();
  expect(server.mailbox.to(email)).toEqual([]);

  server.clock.advance(15 * DAY);
  await dana.post(`/invitations/${code}/resend`);
  expect((await server.mailbox.next(email)).text).toContain(code);
  await (await signedIn(server, email)).post(`/invitations/${code}/accept`, details);
  expect((await dana.get('/invitations')).invitations).toEqual([]);
  expect((await dana.get('/clients')).clients).toMatchObject([
    { name: 'Sam Okafor', nextSessionStart: null },
  ]);
  await expect(dana.delete(`/invitations/${code}`)).rejects.toMatchObject({ code: 'invitation_used' });
});

test('inviting twice makes one invitation, which only its inviter or an admin can revoke', async () => {
  const [dana, email] = [await createPractice(server), newEmail()];
  const priya = await addStaff(server, dana, 'practitioner');
  const { code } = await dana.post('/invitations', { email });
  expect((await dana.post('/invitations', { email: ` ${email.toUpperCase()}` })).code).toBe(code);
  await expect(priya.delete(`/invitations/${code}`)).rejects.toMatchObject({ status: 404 });

  await dana.delete(`/invitations/${code}`);
  const sam = await signedIn(server, email);
  await expect(sam.post(`/invitations/${code}/accept`, details)).rejects.toMatchObject({
    code: 'invitation_revoked',
  });
});
