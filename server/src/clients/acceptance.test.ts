import { DAY } from '@hypno/contract/time';
import { expect, test } from 'vitest';
import { Caller } from '../../testing/caller';
import { addClient, addStaff, createPractice, newEmail, signedIn } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';

const server = serverForFile();
const adult = { name: 'Zoë <b>Ng</b>', dateOfBirth: '1990-02-03' };

async function invited() {
  const owner = await createPractice(server);
  const email = newEmail();
  const { code } = await owner.post('/invitations', { email: ` ${email.toUpperCase()}` });
  const invitee = await signedIn(server, email);
  const accept = (details, caller = invitee) =>
    caller.request('POST', `/invitations/${code}/accept`, details);
  return { owner, email, code, invitee, accept };
}

test('the mailed code, as people type it, shows the practice and makes a member', async () => {
  const { owner, email, code, invitee, accept } = await invited();
  expect((await server.mailbox.next(email)).text).toContain(`${server.url}/invite/${code}`);
  const typed = encodeURIComponent(`${code.slice(0, 4)}- ${code.slice(4)}`.toLowerCase());
  expect(await invitee.get(`/invitations/${typed}`)).toMatchObject({
    practiceName: 'Sample Practice',
    practitionerName: owner.name,
    role: 'client',
    alreadyMember: false,
  });
  const { body } = await accept(adult);
  expect(await new Caller(server.url, body.token).get('/me')).toMatchObject({
    roles: ['client'],
    profiles: [{ ...adult, isMinor: false, practitionerId: owner.userId }],
  });
  expect((await invitee.get(`/invitations/${code}`)).alreadyMember).toBe(true);
});

test('two taps at once make one profile', async () => {
  const { accept } = await invited();
  const answers = await Promise.all([accept(adult), accept(adult)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('another address and an expired invitation each say so', async () => {
  const { accept } = await invited();
  expect((await accept(adult, await signedIn(server))).body.code).toBe('wrong_address');
  server.clock.advance(14 * DAY);
  expect((await accept(adult)).body.code).toBe('invitation_expired');
});

test('under-18s need a guardian, and dates must be real', async () => {
  server.clock.set('2027-03-10T12:00:00Z');
  const { accept } = await invited();
  expect((await accept({ name: 'Kit', dateOfBirth: '2015-03-01' })).body.message).toMatch(/need to be 18/);
  expect((await accept({ ...adult, child: { name: 'Kit', dateOfBirth: '2015-02-29' } })).body).toMatchObject({
    message: 'Enter a real date.',
    field: 'child.dateOfBirth',
  });
  const child = { name: 'Kit', dateOfBirth: '2015-03-01' };
  expect((await accept({ ...adult, child })).body.clientProfile).toMatchObject({
    ...child,
    isMinor: true,
    hasGuardian: true,
  });
});

test('only admins invite staff, and clients invite nobody', async () => {
  const owner = await createPractice(server);
  const colleague = await addStaff(server, owner, 'practitioner');
  const client = await addClient(server, colleague);
  expect((await colleague.request('POST', '/invitations', { email: newEmail(), role: 'admin' })).status).toBe(
    403,
  );
  expect((await client.request('POST', '/invitations', { email: newEmail() })).status).toBe(403);
});
