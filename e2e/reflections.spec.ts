import { randomUUID } from 'node:crypto';
import { addClient, createPractice } from '../server/testing/people';
import { signInTab } from './support/app';
import { expect, expectAccessible, test } from './support/fixtures';

test('a reflection is written offline, shared, unshared, and survives an edit elsewhere', async ({
  server,
  page,
  newDevice,
}) => {
  const practitioner = await createPractice(server);
  const client = await addClient(server, practitioner);
  const journal = async () => (await client.get(`/clients/${client.profileId}/reflections`)).reflections;
  const words = 'Ich fühlte mich <em>ruhig</em> 静か 🌊';
  const editor = page.getByRole('textbox', { name: 'Reflection' });
  const sharing = page.getByRole('switch', { name: 'Share with practitioner' });
  const desk = await newDevice();
  await signInTab(desk, practitioner.token, `/reflections/shared/${client.profileId}`);
  await signInTab(page, client.token, '/reflections');

  await page.getByRole('button', { name: 'Write a reflection' }).click();
  await expect(sharing).not.toBeChecked();
  await page.context().setOffline(true);
  await editor.fill(words);
  await expect(page.getByText('Saved on this device')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: words })).toContainText('Waiting to sync');
  await page.context().setOffline(false);
  await expect.poll(journal).toMatchObject([{ body: words, shared: false }]);
  await expect(desk.getByText('Nothing has been shared with you.')).toBeVisible();

  await page.getByRole('button', { name: words }).click();
  await sharing.click();
  await expect(desk.getByText(words)).toBeVisible();
  await expectAccessible(desk);
  await sharing.click();
  await expect(desk.getByText('Nothing has been shared with you.')).toBeVisible();

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.context().setOffline(true);
  await editor.fill('From the phone');
  const [{ id, version }] = await journal();
  await client.put(`/reflections/${id}`, {
    clientProfileId: client.profileId,
    body: 'From the tablet',
    version: { ...version, [randomUUID()]: 1 },
    writtenAt: server.clock.now(),
  });
  await page.context().setOffline(false);
  await expect(page.getByText('both texts were kept')).toBeVisible();
  await editor.fill('From the phone, with more');
  await expect
    .poll(journal)
    .toMatchObject([{ body: 'From the phone, with more' }, { body: 'From the tablet' }]);

  await page.getByRole('button', { name: 'Delete reflection' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('button', { name: 'From the tablet' })).toBeVisible();
  await expect.poll(journal).toMatchObject([{ body: 'From the tablet' }]);
});
