import { randomUUID } from 'node:crypto';
import { PDFDocument } from '@cantoo/pdf-lib';
import { DAY, MINUTE, shift } from '@hypno/contract/time';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { arrangeBooking } from '../../testing/bookings';
import { uploadForm } from '../../testing/caller';
import { consentAnswers, consentFields, publishForm } from '../../testing/forms';
import { addClient, addStaff, type Client, createPractice } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';

const server = serverForFile();

async function practiceWithForm(draft?: Record<string, unknown>) {
  const owner = await createPractice(server);
  const client = await addClient(server, owner);
  return {
    owner,
    client,
    form: await publishForm(owner, draft),
    booking: await arrangeBooking(server, client),
  };
}

const submit = (client: Client, templateId: string, changes = {}) =>
  client.request('POST', '/form-submissions', {
    id: randomUUID(),
    templateId,
    version: 1,
    clientProfileId: client.profileId,
    answers: consentAnswers,
    ...changes,
  });

const missingFor = async ({ id }: { id: string }) =>
  (await sql<{ ids: string[] }>`select missing_form_ids(${id}) as ids`.execute(server.db)).rows[0]!.ids;

it('turns a PDF into a draft, whose file clients can reach only once it is published', async () => {
  const owner = await createPractice(server);
  const client = await addClient(server, owner);
  const pdf = await PDFDocument.create();
  pdf.getForm().createTextField('fullName').addToPage(pdf.addPage());
  const draft = await owner.post(
    '/form-templates/pdf',
    uploadForm({ title: 'Intake' }, await pdf.save(), 'intake.pdf'),
  );
  expect(draft).toMatchObject({ pageCount: 1, publishedVersion: null, fields: [{ label: 'Full name' }] });

  expect((await client.request('GET', `/media/${draft.sourcePdfKey}`)).status).toBe(404);
  await owner.post(`/form-templates/${draft.id}/publish`, {});
  expect((await client.request('GET', `/media/${draft.sourcePdfKey}`)).status).toBe(200);

  const refused = await owner.request(
    'POST',
    '/form-templates/pdf',
    uploadForm({ title: 'Notes' }, Buffer.from('notes'), 'notes.pdf'),
  );
  expect(refused).toMatchObject({ status: 400, body: { message: expect.stringContaining('not a PDF') } });
  expect((await owner.get('/form-templates')).templates).toHaveLength(1);
});

it('does not publish a form that nobody could fill in', async () => {
  const owner = await createPractice(server);
  await expect(publishForm(owner, { fields: [] })).rejects.toThrow('Add at least one field');
  const choice = { ...consentFields[0], type: 'choice' };
  await expect(publishForm(owner, { fields: [choice] })).rejects.toThrow(
    'Field 1 needs something to choose from',
  );
});

it('keeps a consent missing until it is really signed, and stores a repeated submission once', async () => {
  const { owner, client, form, booking } = await practiceWithForm();
  const second = await publishForm(owner, { title: 'Intake' });
  const blank = await submit(client, form.id, { answers: { name: '   ', signature: { strokes: [] } } });
  expect(blank).toMatchObject({ status: 400, body: { message: 'Full name: This answer is needed.' } });
  expect(await missingFor(booking)).toEqual([form.id, second.id]);

  const signing = { id: randomUUID(), bookingId: booking.id };
  await submit(client, form.id, signing);
  expect((await submit(client, form.id, signing)).body).toEqual({
    id: signing.id,
    nextTemplateId: second.id,
  });
  expect((await client.get(`/clients/${client.profileId}/form-submissions`)).submissions).toHaveLength(1);
  expect((await client.get(`/clients/${client.profileId}/forms`)).forms).toMatchObject([
    { title: 'Intake', bookingId: booking.id },
  ]);

  await owner.patch(`/form-templates/${second.id}`, { archived: true });
  expect(await missingFor(booking)).toEqual([]);
});

it('asks for a form again at every booking when the practice says so', async () => {
  const { client, form, booking } = await practiceWithForm({ requirement: 'every_booking' });
  const later = await arrangeBooking(server, client, { start: shift(booking.start, DAY) });
  expect((await submit(client, form.id)).status).toBe(400);
  await submit(client, form.id, { bookingId: booking.id });
  expect([await missingFor(booking), await missingFor(later)]).toEqual([[], [form.id]]);
});

it('shows a submission as it was signed after the form changes, and asks again only when told to', async () => {
  const { owner, client, form, booking } = await practiceWithForm();
  const { id } = (await submit(client, form.id)).body;
  const republish = async (title: string, signAgain: boolean) => {
    await owner.patch(`/form-templates/${form.id}`, { title });
    await owner.post(`/form-templates/${form.id}/publish`, { signAgain });
  };

  await republish('Consent, reworded', false);
  expect(await missingFor(booking)).toEqual([]);
  await republish('Consent, with new terms', false);
  await owner.post(`/form-templates/${form.id}/publish`, { signAgain: true });
  expect(await missingFor(booking)).toEqual([form.id]);
  expect((await owner.get(`/form-templates/${form.id}`)).publishedVersion).toBe(3);
  expect((await submit(client, form.id, { version: 2 })).body.code).toBe('form_changed');
  expect(await owner.get(`/form-submissions/${id}`)).toMatchObject({
    title: 'Consent to hypnotherapy',
    version: 1,
    answers: consentAnswers,
  });
});

it('names the guardian as signer, and shows the answers to their practitioner alone', async () => {
  const owner = await createPractice(server);
  const practitioner = await addStaff(server, owner, 'practitioner');
  const guardian = await addClient(server, practitioner, {
    name: 'Zoë Brontë',
    child: { name: '李 Maya', dateOfBirth: '2018-03-01' },
  });
  const form = await publishForm(owner, {
    fields: consentFields.map((field) => ({ ...field, flagged: field.key === 'name' })),
  });
  const name = '<i>Майя</i> 🌙';
  const { id } = (await submit(guardian, form.id, { answers: { ...consentAnswers, name } })).body;

  expect(
    (await practitioner.get(`/clients/${guardian.profileId}/form-submissions`)).submissions,
  ).toMatchObject([
    {
      signerName: 'Zoë Brontë',
      signedAsGuardian: true,
      flaggedAnswers: [{ label: 'Full name', answer: name }],
    },
  ]);
  const neighbour = await addClient(server, practitioner);
  for (const other of [owner, neighbour])
    expect((await other.request('GET', `/form-submissions/${id}`)).status).toBe(404);
  expect((await submit(neighbour, form.id, { clientProfileId: guardian.profileId })).status).toBe(404);
});

it('keeps the later draft, and does not bring one back after the form is submitted', async () => {
  const { client, form } = await practiceWithForm();
  const path = `/clients/${client.profileId}/forms/${form.id}`;
  const saveDraft = (name: string, minutesAgo: number) =>
    client.put(`${path}/draft`, {
      answers: { name },
      savedAt: shift(server.clock.now(), -minutesAgo * MINUTE),
    });

  await saveDraft('Sam O', 2);
  await saveDraft('S', 3);
  expect((await client.get(path)).draft.answers).toEqual({ name: 'Sam O' });
  await submit(client, form.id);
  await saveDraft('Sam Ok', 1);
  expect((await client.get(path)).draft.answers).toEqual({});
});
