import { expect, type Page } from '@playwright/test';
import { installMediaProbe, mediaCounters, untilMediaFlows } from '../../bench/support/call-measures';
import { toneMp3 } from '../../server/testing/audio';
import { type Caller, uploadForm } from '../../server/testing/caller';

export const sampleCheckIn = {
  phone: '07700 900123',
  location: '4 Quiet Lane, Sampleton',
  emergencyName: 'Ife Okafor',
  emergencyPhone: '07700 900456',
  playAlertnessRecording: false,
};

/** Lets a test read the page's peer connections. Call it before the app loads. */
export const watchCalls = installMediaProbe;

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** From Device Check into the client's waiting room, filling in the check-in if it asks. */
export async function enterWaitingRoom(page: Page) {
  await button(page, 'Enter waiting room').click();
  const waiting = page.getByText('Your practitioner will let you in shortly.');
  const phone = page.getByLabel('Your phone number');
  await expect(waiting.or(phone)).toBeVisible();
  if (await phone.isVisible()) {
    await phone.fill(sampleCheckIn.phone);
    await page.getByLabel('Where you are today').fill(sampleCheckIn.location);
    await page.getByLabel('Emergency contact').fill(sampleCheckIn.emergencyName);
    await page.getByLabel('Their phone number').fill(sampleCheckIn.emergencyPhone);
    await button(page, 'Check in and enter').click();
  }
  await expect(waiting).toBeVisible();
}

/** The button that a waiting client puts on whichever screen the practitioner has open. */
export const admitButton = (page: Page, clientName = 'Sam Okafor') => button(page, `Admit ${clientName}`);

export const admit = (page: Page, clientName?: string) => admitButton(page, clientName).click();

/** Each page shows the other's moving video, has decoded frames, and receives audible sound. */
export async function expectVideoAndSound(...pages: Page[]) {
  await untilMediaFlows(pages);
  for (const page of pages) {
    await expect(page.getByRole('heading', { name: 'In session' })).toBeVisible();
    expect((await mediaCounters(page)).framesDecoded).toBeGreaterThan(0);
  }
}

/** Leaves the practitioner on the wrap-up screen. */
export async function endSession(page: Page) {
  await button(page, 'Leave').click();
  await button(page, 'End session').click();
  await expect(page).toHaveURL(/\/wrap-up\//);
}

export async function sendBack(page: Page, timeout?: number) {
  await button(page, 'Client details').click();
  await button(page, 'Send back to the waiting room').click();
  await expect(page.getByRole('heading', { name: 'Waiting Room' })).toBeVisible({ timeout });
}

/** Uploads a recording and marks it as the practice's way back to alertness. */
export function addAlertnessRecording(admin: Caller) {
  return admin.post(
    '/recordings',
    uploadForm({ title: 'Coming back', returnToAlertness: 'true' }, toneMp3(120), 'back.mp3'),
  );
}
