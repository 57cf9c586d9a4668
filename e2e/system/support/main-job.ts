import { type Browser, expect, type Page } from '@playwright/test';
import { addRecording } from '../../../server/testing/assignments';
import { signInTab } from '../../support/app';
import { phone } from '../../support/browser';
import {
  admit,
  button,
  endSession,
  enterWaitingRoom,
  expectVideoAndSound,
  watchCalls,
} from '../../support/call';
import type { Practice } from './practice';

/** A video session and a finished recording, each person on the server that their `url` names. */
export async function runMainJob(
  browser: Browser,
  { practitioner, client, bookSoon }: Practice,
  midCall?: (pages: Page[]) => Promise<void>,
) {
  const recording = await addRecording(practitioner, 4);
  const booking = await bookSoon();

  async function open({ url, token }: { url: string; token: string }, path: string) {
    const page = await browser.newPage({ ...phone, serviceWorkers: 'block' });
    await watchCalls(page);
    await signInTab(page, token, path, url);
    return page;
  }
  const [dana, sam] = await Promise.all([
    open(practitioner, '/clients'),
    open(client, `/join/${booking.id}`),
  ]);
  await enterWaitingRoom(sam);
  await admit(dana);
  await expectVideoAndSound(dana, sam);
  await midCall?.([dana, sam]);
  await endSession(dana);
  await expect(sam.getByRole('heading', { name: 'In session' })).toBeHidden();

  await dana.goto(`${practitioner.url}/app/client/${client.profileId}`);
  await button(dana, 'Assign').click();
  await dana.getByRole('checkbox', { name: recording.title }).click();
  await button(dana, 'Assign 1 item').click();
  await sam.goto(`${client.url}/app/assignments`);
  await sam.getByRole('button', { name: recording.title }).click();
  await button(sam, 'Play').click();
  await button(sam, 'I understand').click();
  await expect(dana.getByText('Completed today').filter({ visible: true }).first()).toBeVisible({
    timeout: 60_000,
  });
  await Promise.all([dana.close(), sam.close()]);
}
