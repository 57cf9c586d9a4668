import { PDFDocument } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';
import { silentM4a, toneMp3 } from '../server/testing/audio';
import { newEmail, signedIn } from '../server/testing/people';
import { signInTab } from './support/app';
import { reviewFirstSlot } from './support/booking';
import { desktop } from './support/browser';
import { expect, expectAccessible, test } from './support/fixtures';
import {
  button,
  chooseFromRowMenu,
  createPracticeOnSite,
  expectSaved,
  finishDialog,
  inviteClientOnSite,
  openSitePage,
  row,
  signInToSite,
  uploadRecordingOnSite,
} from './support/site';

async function startFormFromPdf(site: Page, title: string, fieldNames: string[]) {
  const pdf = await PDFDocument.create();
  const sheet = pdf.addPage();
  sheet.drawText(`Sample: ${title}`, { x: 50, y: 780 });
  fieldNames.forEach((name, index) =>
    pdf
      .getForm()
      .createTextField(name)
      .addToPage(sheet, { x: 50, y: 700 - 60 * index }),
  );

  await openSitePage(site, 'Forms');
  await button(site, 'Start from a PDF').click();
  const buffer = Buffer.from(await pdf.save());
  await site
    .locator('input[type=file]')
    .setInputFiles({ name: `${title}.pdf`, mimeType: 'application/pdf', buffer });
  await finishDialog(site, 'Continue');
  await expect(site.getByRole('img', { name: 'Page 1 of the PDF' })).toHaveAttribute('aria-busy', 'false');
}

async function signAndPublish(site: Page) {
  await button(site, 'Add signature').click();
  await button(site, 'Publish').click();
  await finishDialog(site, 'Publish');
  await expect(site.getByText('Clients see version 1.')).toBeVisible();
}

test('an owner sets up a whole practice on the site alone, and the app shows all of it', async ({
  server,
  newDevice,
}) => {
  const site = await newDevice(desktop);
  const ownerEmail = newEmail();
  const next = (step: string) => site.getByRole('link', { name: `Next: ${step}` }).click();

  await test.step('the practice', async () => {
    await signInToSite(site, server, ownerEmail);
    const zone = site.getByRole('combobox', { name: 'Time zone' });
    await zone.fill('Atlantis');
    await button(site, 'Create practice').click();
    await expect(zone).toHaveAccessibleDescription(/Choose a time zone/);
    await zone.fill('london');
    await site.getByRole('option', { name: 'Europe/London' }).click();
    await site.getByLabel('Late refund').fill('25');
    await expect(site.getByText('25% of what you paid is refunded')).toBeVisible();
    await createPracticeOnSite(site);
    await expectAccessible(site);
  });

  await test.step('each step leads to the next', async () => {
    await site.getByRole('link', { name: 'Start: Add a service' }).click();
    await button(site, 'Add a service').click();
    await site.getByLabel('Name', { exact: true }).fill('Stop smoking');
    await site.getByLabel('Price').fill('£60');
    await site.getByLabel('Deposit').fill('70');
    await button(site, 'Save').click();
    await expect(site.getByLabel('Deposit')).toHaveAccessibleDescription(/cannot be more than the price/);
    await expectAccessible(site);
    await site.getByLabel('Deposit').fill('20,00');
    await finishDialog(site, 'Save');

    await next('Set working hours');
    await button(site, 'Use weekdays, 9 to 5').click();
    await expectSaved(site);
    await button(site, 'Add time off').click();
    await finishDialog(site, 'Save');
    await expect(site.getByRole('region', { name: 'Time off' }).getByRole('group')).toHaveCount(1);
    await expectAccessible(site);
    await next('Say how clients pay you');
    await expect(site.getByLabel('Payment instructions')).toBeFocused();
    await site.keyboard.insertText('Sample bank, account 1234');
    await expectSaved(site);
    await expectAccessible(site);
    await next('Invite a client');
  });

  await test.step('a package and a library', async () => {
    await openSitePage(site, 'Packages');
    await button(site, 'Add a package').click();
    await site.getByLabel('Name', { exact: true }).fill('Four calm weeks');
    await site.getByLabel('Price').fill('200.00');
    await finishDialog(site, 'Save');

    await uploadRecordingOnSite(site, 'Old take', {
      name: 'old.m4a',
      mimeType: 'audio/mp4',
      buffer: silentM4a(5),
    });
    await chooseFromRowMenu(site, 'Old take', 'Replace the audio');
    await site.getByLabel('Title').fill('Deep sleep');
    await site.getByRole('radio', { name: 'Asleep' }).check();
    const file = { name: 'sleep.mp3', mimeType: 'audio/mpeg', buffer: toneMp3(120) };
    await site.locator('input[type=file]').setInputFiles({ ...file, buffer: file.buffer.subarray(0, -50) });
    await button(site, 'Upload').click();
    await expect(site.getByRole('dialog').getByRole('alert')).toContainText('cut short');
    await site.locator('input[type=file]').setInputFiles(file);
    await finishDialog(site, 'Upload');
    await expect(row(site, 'Deep sleep')).toContainText('2 min · Ends asleep');
    await button(site, 'Preview Deep sleep').click();
    await expect
      .poll(() => site.locator('audio').evaluate((audio: HTMLAudioElement) => audio.currentTime), {
        timeout: 20_000,
      })
      .toBeGreaterThan(0);
    await finishDialog(site, 'Close');

    await button(site, 'Write an activity').click();
    await site.getByLabel('Title').fill('Safe place');
    await site.getByLabel('Prompt').fill('Describe a place where you feel calm.');
    await finishDialog(site, 'Save');
    await expectAccessible(site);
  });

  await test.step('forms from a flat PDF and a fillable one', async () => {
    await startFormFromPdf(site, 'Consent', []);
    await button(site, 'Add field').click();
    await site.getByLabel('Label', { exact: true }).fill('Any history of seizures?');
    await site.getByLabel('Show this answer to the practitioner first').check();
    await expectAccessible(site);
    await button(site, 'Done').click();
    await signAndPublish(site);

    await startFormFromPdf(site, 'Intake', ['occupation', 'doctor', 'fax']);
    await expect(site.locator('.field-marker')).toHaveText(['1', '2', '3']);
    await button(site, 'Edit Fax').click();
    await button(site, 'Remove field').click();
    await button(site, 'Move Doctor up').click();
    await button(site, 'Edit Doctor').click();
    await site.getByLabel('Label', { exact: true }).fill('Your doctor');
    await signAndPublish(site);
  });

  const clientEmail = newEmail();
  const code = (await inviteClientOnSite(site, server, clientEmail)).split('/').at(-1);
  const details = { name: 'Sam Okafor', dateOfBirth: '1988-04-12' };
  const { token, clientProfile } = await (
    await signedIn(server, clientEmail)
  ).post(`/invitations/${code}/accept`, details);
  const app = await newDevice();

  await test.step("the client's app", async () => {
    await signInTab(app, token, '/forms');
    const questions = { Consent: ['Any history of seizures?'], Intake: ['Your doctor', 'Occupation'] };
    for (const [title, labels] of Object.entries(questions)) {
      await app.getByRole('button', { name: title }).first().click();
      await expect(app.getByRole('textbox')).toHaveCount(labels.length);
      for (const [index, label] of labels.entries()) {
        await expect(app.getByRole('textbox').nth(index)).toHaveAccessibleName(label);
      }
      await button(app, 'Type my name instead').click();
      await app.getByRole('textbox', { name: 'Signature' }).fill('Sam Okafor');
      await button(app, 'Submit').click();
    }
    await expect(app.getByText('Nothing to fill in')).toBeVisible();

    await app.goto('/app/packages');
    await expect(button(app, 'Buy for £200.00: Four calm weeks')).toBeVisible();
    await app.goto('/app/sessions');
    await reviewFirstSlot(app, 'Stop smoking');
    for (const text of ['£60.00', '£20.00', '25% of what you paid is refunded']) {
      await expect(app.getByText(text).filter({ visible: true }).first()).toBeVisible();
    }
  });

  await test.step("the practitioner's app", async () => {
    const practitioner = await newDevice();
    await signInTab(practitioner, (await signedIn(server, ownerEmail)).token!, `/assign/${clientProfile.id}`);
    await expect(practitioner.getByRole('checkbox')).toHaveText([/Deep sleep/, /Safe place/]);
  });
});
