import { personalDataSchema } from '@hypno/contract/settings/schemas';
import { readManagedProfiles } from '../clients/profiles';
import type { Api } from '../platform/http/api';
import type { Platform } from '../platform/platform';
import { asMember, type Scope } from '../platform/scope';

async function readBusinessRecords({ db }: Scope, profileId: string): Promise<object> {
  return {
    bookings: await db
      .selectFrom('bookings')
      .innerJoin('services', 'services.id', 'bookings.serviceId')
      .select([
        'bookings.id',
        'services.name as service',
        'start',
        'end',
        'status',
        'bookings.priceMinor',
        'paidMinor',
        'currency',
        'termsAcceptedAt',
      ])
      .where('clientProfileId', '=', profileId)
      .orderBy('start')
      .execute(),
    payments: await db
      .selectFrom('payments')
      .select(['kind', 'status', 'amountMinor', 'currency', 'provider', 'providerRef', 'createdAt'])
      .where('clientProfileId', '=', profileId)
      .orderBy('createdAt')
      .execute(),
    packageCredits: await db
      .selectFrom('packageCredits')
      .select(['remaining', 'expiresAt'])
      .where('clientProfileId', '=', profileId)
      .execute(),
  };
}

async function readAssignments({ db, cipher }: Scope, profileId: string): Promise<object[]> {
  const assignments = await db
    .selectFrom('assignments')
    .select([
      'id',
      'kind',
      'title',
      'prompt',
      'note',
      'startsOn',
      'dueDate',
      'repeatWeekdays',
      'repeatEndsOn',
    ])
    .where('clientProfileId', '=', profileId)
    .orderBy('createdAt')
    .execute();
  const listens = await db
    .selectFrom('listens')
    .select(['assignmentId', 'startedAt', 'ranges', 'ratingBefore', 'ratingAfter'])
    .where('clientProfileId', '=', profileId)
    .orderBy('startedAt')
    .execute();
  const answers = await db
    .selectFrom('activityAnswers')
    .select(['assignmentId', 'answeredAt', 'response'])
    .where('clientProfileId', '=', profileId)
    .orderBy('answeredAt')
    .execute();
  return assignments.map((assignment) => ({
    ...assignment,
    note: cipher.decrypt(assignment.note),
    listens: listens.filter(({ assignmentId }) => assignmentId === assignment.id),
    answers: answers
      .filter(({ assignmentId }) => assignmentId === assignment.id)
      .map(({ answeredAt, response }) => ({ answeredAt, response: cipher.decrypt(response) })),
  }));
}

async function readWritings({ db, cipher, userId }: Scope, profileId: string): Promise<object> {
  const forms = await db
    .selectFrom('formSubmissions')
    .innerJoin('formVersions', (join) =>
      join
        .onRef('formVersions.templateId', '=', 'formSubmissions.templateId')
        .onRef('formVersions.version', '=', 'formSubmissions.version'),
    )
    .select(['title', 'fields', 'answers', 'signerName', 'submittedAt'])
    .where('clientProfileId', '=', profileId)
    .orderBy('submittedAt')
    .execute();
  const checkIns = await db
    .selectFrom('checkIns')
    .select(['bookingId', 'answers'])
    .where('clientProfileId', '=', profileId)
    .execute();
  const reflections = await db
    .selectFrom('reflections')
    .select(['body', 'shared', 'createdAt', 'updatedAt'])
    .where((is) => is.and({ clientProfileId: profileId, authorUserId: userId }))
    .orderBy('createdAt')
    .execute();
  const messages = await db
    .selectFrom('conversations')
    .innerJoin('messages', 'messages.conversationId', 'conversations.id')
    .select(['body', 'sentAt', 'readAt', (is) => is('senderUserId', '=', userId).as('sentByYou')])
    .where('conversations.clientProfileId', '=', profileId)
    .where('clientUserId', '=', userId)
    .orderBy('conversationId')
    .orderBy('position')
    .execute();
  return {
    forms: forms.map((form) => ({ ...form, answers: JSON.parse(cipher.decrypt(form.answers)) })),
    checkIns: checkIns.map(({ bookingId, answers }) => ({
      bookingId,
      ...JSON.parse(cipher.decrypt(answers)),
    })),
    reflections: reflections.map((reflection) => ({ ...reflection, body: cipher.decrypt(reflection.body) })),
    messages: messages.map((message) => ({ ...message, body: cipher.decrypt(message.body) })),
  };
}

async function readProfiles(scope: Scope): Promise<object[]> {
  const profiles = [];
  for (const { id, name, dateOfBirth, practitionerName } of await readManagedProfiles(scope)) {
    await scope.audit('read', 'data download', id);
    profiles.push({
      name,
      dateOfBirth,
      practitionerName,
      ...(await readBusinessRecords(scope, id)),
      assignments: await readAssignments(scope, id),
      ...(await readWritings(scope, id)),
    });
  }
  return profiles;
}

export function personalDataRoutes(app: Api, platform: Platform): void {
  app.get(
    '/me/data',
    { config: { access: 'user' }, schema: { response: { 200: personalDataSchema } } },
    async (request) => {
      const { exportedAt, account, memberships } = await request.account(async ({ db, userId, now }) => ({
        exportedAt: now,
        account: await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow(),
        memberships: await db
          .selectFrom('memberships')
          .innerJoin('practices', 'practices.id', 'memberships.practiceId')
          .select(['userId', 'practiceId', 'name'])
          .where((is) => is.and({ userId, role: 'client', status: 'active' }))
          .orderBy('name')
          .execute(),
      }));
      // Read as the client, so that row security keeps out what the app would not show them either.
      const practices = [];
      for (const membership of memberships) {
        practices.push({
          name: membership.name,
          profiles: await asMember(platform, membership, readProfiles),
        });
      }
      return { exportedAt, account, practices };
    },
  );
}
