import { expect, type Page } from '@playwright/test';
import { openTab } from './app';

/** From any tab to the review of a service's first free time. */
export async function reviewFirstSlot(page: Page, serviceName: string) {
  await openTab(page, 'Sessions');
  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await page.getByRole('button', { name: serviceName }).click();
  await page.getByTestId('slot').first().click();
}

export const acceptTerms = (page: Page) => page.getByRole('checkbox', { name: /I accept/ }).click();

export const expectBooked = (page: Page) =>
  expect(page.getByRole('heading', { name: 'You’re booked' })).toBeVisible();

/** Books a free service's first free time, and ends on the Sessions tab. */
export async function bookFirstSlot(page: Page, serviceName: string) {
  await reviewFirstSlot(page, serviceName);
  await acceptTerms(page);
  await page.getByRole('button', { name: 'Book session' }).click();
  await expectBooked(page);
  await page.getByRole('button', { name: 'Done' }).click();
}
