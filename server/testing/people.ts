import { randomUUID } from 'node:crypto';
import type { Role } from '@hypno/contract/practices/schemas';
import { unscoped } from '../src/platform/work';
import { signIn } from '../src/signin/tokens';
import { Caller } from './caller';
import type { TestServer } from './test-server';

export type Person = Caller & {
  token: string;
  userId: string;
  email: string;
  name: string;
  practiceId: string;
};
export type Client = Person & { profileId: string; practitionerId: string };

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** Signed in, without the wait for a code. */
export async function signedIn(server: TestServer, email = newEmail()) {
  return new Caller(server.url, await unscoped(server.platform, null, (work) => signIn(work, email)));
}

export async function personOf(server: { url: string }, token: string): Promise<Person> {
  const caller = new Caller(server.url, token);
  const { user, practice } = await caller.get('/me');
  return Object.assign(caller, {
    token,
    userId: user.id,
    email: user.email,
    name: user.displayName,
    practiceId: practice.id,
  });
}

/** A new practice. Gives its owner, who is its admin and a practitioner. */
export async function createPractice(server: TestServer, { email, ...settings }: Record<string, any> = {}) {
  const { token } = await (
    await signedIn(server, email)
  ).post('/practices', {
    name: 'Sample Practice',
    ownerName: 'Dana Whitlock',
    timezone: 'Europe/London',
    currency: 'GBP',
    cancellationHours: 24,
    lateCancelRefundPct: 50,
    ...settings,
  });
  return personOf(server, token);
}

async function join(server: TestServer, inviter: Caller, role: Role, { email = newEmail(), ...details }) {
  const { code } = await inviter.post('/invitations', { email, role });
  const { token, clientProfile } = await (
    await signedIn(server, email)
  ).post(`/invitations/${code}/accept`, details);
  return { person: await personOf(server, token), clientProfile };
}

/** With `child`, this is a guardian, and `profileId` is the child's. */
export async function addClient(
  server: TestServer,
  practitioner: Person,
  details: {
    name?: string;
    email?: string;
    dateOfBirth?: string;
    child?: { name: string; dateOfBirth: string };
  } = {},
): Promise<Client> {
  const { person, clientProfile } = await join(server, practitioner, 'client', {
    name: 'Sam Okafor',
    dateOfBirth: '1988-04-12',
    ...details,
  });
  return Object.assign(person, { profileId: clientProfile.id, practitionerId: practitioner.userId });
}

export async function addStaff(
  server: TestServer,
  admin: Person,
  role: 'practitioner' | 'admin',
  name = 'Priya Nair',
) {
  return (await join(server, admin, role, { name })).person;
}
