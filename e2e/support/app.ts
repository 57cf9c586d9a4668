import type { Page } from '@playwright/test';

/** Opens the app as a token's holder, by leaving in the browser what a sign-in leaves there. */
export async function signInTab(page: Page, token: string, path = '/', serverUrl = '') {
  await page.goto(`${serverUrl}/health`);
  await page.evaluate(async (held) => {
    const response = await fetch('/me', { headers: { authorization: `Bearer ${held}` } });
    const { user } = await response.json();
    localStorage.setItem(`token.${user.id}`, held);
    sessionStorage.setItem('person', user.id);
  }, token);
  await page.goto(`${serverUrl}/app${path}`);
}

/** Signs in from the Welcome screen, with the code that the server mails. */
export async function signInByCode(
  page: Page,
  mailbox: { nextCode(email: string): Promise<string> },
  email: string,
) {
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('Six-digit code').fill(await mailbox.nextCode(email));
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}
