import { PDFDocument } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';
import { arrangeBooking } from '../server/testing/bookings';
import { uploadForm } from '../server/testing/caller';
import { publishForm } from '../server/testing/forms';
import { addClient, createPractice } from '../server/testing/people';
import { signInTab } from './support/app';
import { expect, expectAccessible, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function sign(page: Page) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover({ position: { x: 40, y: 90 } });
  const { x, y } = (await pad.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 120, y + 30, { steps: 4 });
  await page.mouse.move(x + 240, y + 100, { steps: 4 });
  await page.mouse.up();
}

test('check 6: Join opens an unsigned consent, and submitting it leads to Device Check', async ({
  server,
  page,
}) => {
  const practitioner = await createPractice(server);
  const client = await addClient(server, practitioner);
  await publishForm(practitioner, { introduction: 'I agree to take part in hypnotherapy.' });
  await arrangeBooking(server, client);
  await signInTab(page, client.token);

  await button(page, /^Join/).click();
  await expect(page.getByText('I agree to take part in hypnotherapy.')).toBeVisible();
  await page.getByLabel('Full name').fill('   ');
  await button(page, 'Submit').click();
  await expect(page.getByText('This answer is needed.')).toBeVisible();
  await expect(page.getByText('Sign here, or type your name.')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, /^Join/).click();
  await page.getByLabel('Full name').fill('Sam Okafor');
  await sign(page);
  await button(page, 'Submit').click();

  await expect(button(page, 'Enter waiting room')).toBeVisible();
  const [{ id }] = (await practitioner.get(`/clients/${client.profileId}/form-submissions`)).submissions;
  expect((await practitioner.get(`/form-submissions/${id}`)).answers.signature.strokes).toHaveLength(1);
});

test('a guardian begins a PDF form offline, ends it on another device, and the practitioner reads it as signed', async ({
  server,
  page,
  newDevice,
}) => {
  const practitioner = await createPractice(server);
  const guardian = await addClient(server, practitioner, {
    name: 'Zoë Brontë',
    child: { name: '李 <b>Maya</b>', dateOfBirth: '2018-03-01' },
  });
  const pdf = await PDFDocument.create();
  for (const heading of ['About your child', 'Consent']) pdf.addPage().drawText(heading, { x: 50, y: 760 });
  const { id } = await practitioner.post(
    '/form-templates/pdf',
    uploadForm({ title: 'Intake' }, await pdf.save(), 'intake.pdf'),
  );
  const field = (label: string, type: string, shape = {}) => ({
    key: label,
    label,
    type,
    required: true,
    page: 1,
    ...shape,
  });
  const fields = [
    field('Medicines', 'text', { flagged: true }),
    field('Last check-up', 'date'),
    field('Sleep', 'choice', { options: ['Well', 'Badly'] }),
    field('I agree', 'checkbox', { page: 2 }),
    field('Signature', 'signature', { page: 2 }),
  ];
  await practitioner.patch(`/form-templates/${id}`, { fields });
  await practitioner.post(`/form-templates/${id}/publish`, {});
  const medicines = '<img src=x> Мелатонин, 2 mg 🌙';

  await signInTab(page, guardian.token, '/forms');
  await button(page, 'Intake').click();
  await expect(button(page, 'Enlarge page 1').locator('canvas')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByLabel('Medicines').fill(medicines);
  await page.getByLabel('Last check-up').fill('2024-02-29');
  await button(page, 'Next page').click();
  await expect(page.getByText('Submitting needs a connection.')).toBeVisible();
  await page.context().setOffline(false);
  const draft = async () => (await guardian.get(`/clients/${guardian.profileId}/forms/${id}`)).draft?.answers;
  await expect.poll(draft).toEqual({ Medicines: medicines, 'Last check-up': '2024-02-29' });

  const tablet = await newDevice({ timezoneId: 'America/Los_Angeles' });
  await signInTab(tablet, guardian.token, `/forms/${id}`);
  await button(tablet, 'Next page').click();
  await tablet.getByRole('checkbox', { name: 'I agree' }).click();
  await button(tablet, 'Type my name instead').click();
  await tablet.getByLabel('Signature').fill('Zoë Brontë');
  await expect(tablet.getByText('Signing as Zoë Brontë, guardian of 李 <b>Maya</b>')).toBeVisible();
  await button(tablet, 'Submit').click();
  await expect(tablet.getByText('Choose an answer.')).toBeInViewport();
  await tablet.getByRole('radio', { name: 'Badly' }).click();
  await button(tablet, 'Next page').click();
  await button(tablet, 'Submit').click();
  await button(tablet, /Intake.*Zoë Brontë, guardian/).click();
  await expect(tablet.getByText('29 Feb 2024')).toBeVisible();

  const desk = await newDevice();
  await signInTab(desk, practitioner.token, `/client/${guardian.profileId}`);
  await button(desk, medicines).click();
  await expect(desk.getByText('Submitted by Zoë Brontë, guardian')).toBeVisible();
  await expect(desk.getByText('Zoë Brontë (typed)')).toBeVisible();
  await expect(button(desk, 'Enlarge page 1').locator('canvas')).toBeVisible();
});
