import { MONDAY } from '../diary';
import { addClient, addStaff, newEmail, signedIn } from '../people';
import { allow, type Call, ofClient, type Table } from './entry';
import {
  ADMINS,
  ANY_ADMIN,
  ANY_CLIENT,
  ANY_PRACTITIONER,
  ANYONE,
  CLIENTS,
  PRACTITIONER_AND_ADMINS,
  SIGNED_IN,
  STAFF,
} from './roles';
import { addFormerGuardian, CHILD_BORN, type World } from './world';

const PERIOD = { from: '2030-01-01', to: '2031-12-31' };

async function issueCode({ server }: World, email = newEmail()) {
  const code = '246810';
  const codeDigest = server.platform.cipher.digest(email + code);
  await server.db.insertInto('signinCodes').values({ email, codeDigest, createdAt: MONDAY }).execute();
  return { email, code };
}

async function invitation(world: World): Promise<Call> {
  const { code } = await world.practitioner.post('/invitations', { email: newEmail(), byMail: false });
  return { params: [code] };
}

/** The invitation is addressed to someone in no practice. */
async function asInvited(world: World, body?: unknown): Promise<Call> {
  const email = newEmail();
  const { code } = await world.practitioner.post('/invitations', { email, byMail: false });
  const standIn = await signedIn(world.server, email);
  return { params: [code], body, byRole: async (role) => (role === 'inNoPractice' ? { standIn } : {}) };
}

const newPractitioner = ({ server, admin }: World) => addStaff(server, admin, 'practitioner');

async function closedAccount({ server, practitioner, practiceId }: World) {
  const { userId, email, profileId } = await addClient(server, practitioner);
  const times = { requestedAt: MONDAY, closesAt: MONDAY };
  const { id } = await server.db
    .insertInto('deletionRequests')
    .values({ ...times, practiceId, userId, email, clientProfileIds: [profileId], state: 'closed' })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export const accountsTable: Table = {
  'GET /health': allow(ANYONE),
  'GET /openapi.json': allow(ANYONE),
  'GET /.well-known/apple-app-site-association': allow(ANYONE),
  'GET /.well-known/assetlinks.json': allow(ANYONE),

  'POST /auth/code': allow(ANYONE, () => ({ byRole: async () => ({ body: { email: newEmail() } }) })),
  'POST /auth/verify': allow(ANYONE, (world) => ({ byRole: async () => ({ body: await issueCode(world) }) })),
  'POST /auth/switch': allow([...CLIENTS, ...STAFF], ({ practiceId }) => ({ body: { practiceId } })),
  'POST /auth/signout': allow(SIGNED_IN, ({ server, people }) => ({
    byRole: async (role) =>
      SIGNED_IN.includes(role) ? { standIn: await signedIn(server, people[role].email) } : {},
  })),
  'GET /me': allow(SIGNED_IN),
  'PATCH /me': allow(SIGNED_IN, ({ people }) => ({
    byRole: async (role) => ({ body: { displayName: people[role].name ?? 'Nobody' } }),
  })),
  'GET /me/settings': allow(SIGNED_IN),
  'PUT /me/settings': allow(SIGNED_IN, () => ({ body: { wantsReminderMail: false } })),
  'POST /device-tokens': allow(SIGNED_IN, () => ({ body: { token: 'sample', platform: 'ios' } })),
  'GET /me/data': allow(SIGNED_IN),
  'GET /me/deletion': allow(SIGNED_IN),
  'POST /me/deletion': allow(
    [...ANY_CLIENT, 'inNoPractice'],
    (world) => ({ byRole: async (role) => ({ body: await issueCode(world, world.people[role].email) }) }),
    { refusesWith: 409 },
  ),
  'GET /deletion-requests': allow(ANY_ADMIN),
  'DELETE /me/deletion': allow(SIGNED_IN),
  'POST /deletion-requests/:id/erase': allow(ADMINS, async (world) => ({
    params: [await closedAccount(world)],
  })),
  'POST /deletion-requests/:id/keep': allow(ADMINS, async (world) => ({
    params: [await closedAccount(world)],
    body: { keepUntil: '2038-01-01' },
  })),

  'POST /practices': allow(SIGNED_IN, () => ({
    body: { name: 'Another', timezone: 'UTC', currency: 'GBP', cancellationHours: 0, lateCancelRefundPct: 0 },
  })),
  'PATCH /practice': allow(ANY_ADMIN, () => ({ body: { crisisLine: 'In a crisis, ring 999.' } })),
  'GET /practice/setup': allow(ANY_ADMIN),
  'GET /practice/clients': allow(ANY_ADMIN),
  'GET /audit-log': allow(ADMINS, ({ client }) => ({ query: { clientProfileId: client.profileId } }), {
    blank: ['otherPracticeOwner'],
  }),
  'GET /exports/bookings.csv': allow(ANY_ADMIN, () => ({ query: PERIOD })),
  'GET /exports/payments.csv': allow(ANY_ADMIN, () => ({ query: PERIOD })),
  'GET /team': allow(ANY_ADMIN),
  'PUT /team/:id/roles': allow(ADMINS, async (world) => ({
    params: [(await newPractitioner(world)).userId],
    body: { roles: ['admin'] },
  })),
  'DELETE /team/:id': allow(ADMINS, async (world) => ({ params: [(await newPractitioner(world)).userId] })),
  'POST /team/:id/hand-over': allow(ADMINS, async (world) => {
    const leaving = await newPractitioner(world);
    await addClient(world.server, leaving);
    return { params: [leaving.userId], body: { practitionerId: world.colleague.userId } };
  }),

  'GET /invite/:code': allow(ANYONE, invitation),
  'POST /invitations': allow(
    PRACTITIONER_AND_ADMINS,
    ({ practitioner }) => ({ body: { email: newEmail(), practitionerId: practitioner.userId } }),
    { refusesWith: 400 },
  ),
  'GET /invitations': allow([...STAFF, 'otherPracticeOwner']),
  'POST /invitations/:code/resend': allow(PRACTITIONER_AND_ADMINS, invitation),
  'DELETE /invitations/:code': allow(PRACTITIONER_AND_ADMINS, invitation),
  // A client is told that they have already joined.
  'GET /invitations/:code': allow(['inNoPractice'], asInvited, { blank: CLIENTS }),
  'POST /invitations/:code/accept': allow(
    ['inNoPractice'],
    (world) => asInvited(world, { name: 'Kit Marsh', dateOfBirth: '1990-01-01' }),
    { refusesWith: 409 },
  ),

  'GET /clients': allow(ANY_PRACTITIONER),
  'GET /clients/:id': allow(PRACTITIONER_AND_ADMINS, ofClient),
  'POST /clients/:id/move': allow(ADMINS, async ({ server, practitioner, colleague }) => ({
    params: [(await addClient(server, practitioner)).profileId],
    body: { practitionerId: colleague.userId },
  })),
  'GET /history-requests': allow(ANY_CLIENT),
  'POST /clients/:id/history-consent': allow(['client'], (world) => ({
    ...ofClient(world),
    body: { agree: true },
  })),
  'POST /children': allow(ANY_CLIENT, () => ({ body: { name: 'Jo Okafor', dateOfBirth: CHILD_BORN } })),
  'GET /clients/:id/take-over': allow(['practitioner', 'practisingAdmin'], ofClient),
  'POST /clients/:id/take-over': allow(['practitioner'], async (world) => ({
    params: [(await addFormerGuardian(world.server, world.practitioner)).profileId],
    body: { email: newEmail() },
  })),
};
