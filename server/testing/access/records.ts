import { randomUUID } from 'node:crypto';
import { PDFDocument } from '@cantoo/pdf-lib';
import { addActivity, answerTo, assignItem, listenTo } from '../assignments';
import { toneMp3 } from '../audio';
import { uploadForm } from '../caller';
import { MONDAY } from '../diary';
import { writeMessage, writeReflection } from '../writings';
import { allow, type Call, ofClient, type Table } from './entry';
import { ADMINS, ANY_ADMIN, ANY_MEMBER, ANY_PRACTITIONER, ANY_STAFF, PAIR, STAFF } from './roles';
import { FORM_ANSWERS, mark, VERSION, type World } from './world';

const ofExercise = ({ exercise }: World): Call => ({ params: [exercise.id] });
const ofTemplate = ({ templateId }: World): Call => ({ params: [templateId] });
const withClient = ({ client }: World): Call => ({ query: { clientProfileId: client.profileId } });
const newMessage = ({ conversationId }: World): Call => ({
  body: { id: randomUUID(), conversationId, body: mark('message') },
});
const newReflection = ({ server, client }: World, shared: boolean) =>
  writeReflection(server, client, mark(shared ? 'shared' : 'private'), { shared });

async function blankPdf() {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  return pdf.save();
}

/** Whoever is refused a link of their own tries the other practice's pass on this file. */
function mediaLink({ people, recording, otherPass }: World): Call {
  return {
    async byRole(role) {
      const { body } = await people[role].request('GET', `/media/${recording.mediaKey}`);
      return { params: [body.path?.split('/')[2] ?? otherPass, recording.mediaKey] };
    },
  };
}

export const recordsTable: Table = {
  'GET /library': allow(ANY_STAFF, withClient),
  'GET /library/return-to-alertness': allow(ANY_MEMBER),
  'POST /activities': allow(ANY_STAFF, () => ({ body: { title: 'Breathing', prompt: 'How was it?' } })),
  'PATCH /library/:id': allow(STAFF, ({ activity }) => ({
    params: [activity.id],
    body: { prompt: 'And now?' },
  })),
  'PATCH /library/:id (personal)': allow(['practitioner'], ({ recording }) => ({
    params: [recording.id],
    body: { ending: 'asleep' },
  })),
  'POST /recordings': allow(['practitioner'], ({ client }) => ({
    body: uploadForm({ title: mark('recording'), clientProfileId: client.profileId }, toneMp3(1), 'own.mp3'),
  })),
  'GET /media/:key': allow(PAIR, ({ recording }) => ({ params: [recording.mediaKey] })),
  'GET /files/:pass/:key': allow(PAIR, mediaLink),

  'POST /assignments': allow(['practitioner'], async ({ client, admin }) => ({
    body: { clientProfileId: client.profileId, contentItemIds: [(await addActivity(admin)).id] },
  })),
  'PATCH /assignments/:id': allow(['practitioner'], (world) => ({
    ...ofExercise(world),
    body: { note: mark('assignment') },
  })),
  'POST /assignments/:id/withdraw': allow(['practitioner'], async ({ practitioner, client, admin }) => ({
    params: [(await assignItem(practitioner, client, await addActivity(admin))).id],
  })),
  'GET /assignments': allow(PAIR, withClient),
  'GET /assignments/:id': allow(PAIR, ofExercise),
  'GET /assignments/:id/answers': allow(PAIR, ofExercise),
  'GET /clients/:id/progress': allow(PAIR, ofClient),
  'POST /listens': allow(['client'], ({ listening }) => ({ body: listenTo(listening, MONDAY, [[0, 2]]) })),
  'POST /activity-answers': allow(['client'], ({ exercise }) => ({
    body: answerTo(exercise, MONDAY, mark('answer')),
  })),
  'PUT /clients/:id/device-sync': allow(['client'], (world) => ({
    ...ofClient(world),
    body: { utcOffsetMin: 0 },
  })),

  'GET /form-templates': allow(ANY_ADMIN),
  'GET /form-templates/:id': allow(ADMINS, ofTemplate),
  'POST /form-templates': allow(ANY_ADMIN, () => ({ body: { title: 'Intake' } })),
  'POST /form-templates/pdf': allow(ANY_ADMIN, async () => ({
    body: uploadForm({ title: 'Intake' }, await blankPdf(), 'intake.pdf'),
  })),
  'PATCH /form-templates/:id': allow(ADMINS, (world) => ({
    ...ofTemplate(world),
    body: { requirement: 'once' },
  })),
  'POST /form-templates/:id/publish': allow(ADMINS, (world) => ({ ...ofTemplate(world), body: {} })),
  'GET /clients/:id/forms': allow(['client'], ofClient),
  'GET /clients/:id/forms/:templateId': allow(['client'], ({ client, templateId }) => ({
    params: [client.profileId, templateId],
  })),
  'POST /form-submissions': allow(['client'], ({ client, templateId }) => ({
    body: {
      id: randomUUID(),
      templateId,
      version: 1,
      clientProfileId: client.profileId,
      answers: FORM_ANSWERS,
    },
  })),
  'PUT /clients/:id/forms/:templateId/draft': allow(['client'], ({ client, templateId, draft }) => ({
    params: [client.profileId, templateId],
    body: draft,
  })),
  'GET /form-submissions/:id': allow(PAIR, ({ submissionId }) => ({ params: [submissionId] })),
  'GET /clients/:id/form-submissions': allow(PAIR, ofClient, { blank: ADMINS }),

  'GET /clients/:id/reflections': allow(['client'], ofClient),
  'GET /clients/:id/shared-reflections': allow(['practitioner'], ofClient, { blank: ['practisingAdmin'] }),
  'PUT /reflections/:id': allow(['client'], ({ client, privateId }) => ({
    params: [privateId],
    body: {
      clientProfileId: client.profileId,
      body: mark('private'),
      version: { phone: 2 },
      writtenAt: MONDAY,
    },
  })),
  'PUT /reflections/:id/sharing': allow(['client'], async (world) => ({
    params: [await newReflection(world, true)],
    body: { shared: false, version: VERSION, chosenAt: MONDAY },
  })),
  'DELETE /reflections/:id': allow(['client'], async (world) => ({
    params: [await newReflection(world, false)],
  })),
  'POST /reflections/seen': allow(['practitioner'], ({ sharedId }) => ({ body: { ids: [sharedId] } }), {
    blank: ANY_PRACTITIONER,
  }),

  'GET /conversations': allow(ANY_MEMBER),
  'GET /conversations/:id': allow(PAIR, ({ conversationId }) => ({ params: [conversationId] })),
  'GET /conversations/:id (by profile)': allow(PAIR, ofClient),
  'GET /messages/unread': allow(ANY_MEMBER),
  'POST /messages': allow(PAIR, newMessage),
  'EVENT message:send': allow(PAIR, newMessage),
  'EVENT message:read': allow(PAIR, async ({ client, conversationId }) => ({
    body: { conversationId, position: (await writeMessage(client, mark('message'))).position },
  })),
};
