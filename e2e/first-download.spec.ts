import { arrangeBooking } from '../server/testing/bookings';
import { addClient, createPractice } from '../server/testing/people';
import { signInTab } from './support/app';
import { expect, test } from './support/fixtures';

const BUDGET_BYTES = 800_000;

test('each first screen is drawn from at most 800 KB', async ({ server, newDevice }) => {
  const practitioner = await createPractice(server);
  const client = await addClient(server, practitioner);
  await arrangeBooking(server, client);

  for (const [token, text] of [
    [null, 'You’re invited'],
    [client.token, 'Hypnotherapy session'],
    [practitioner.token, client.name],
  ] as const) {
    const page = await newDevice();
    // What the app fetches ahead, once its screen is up, is held back so that the screen cannot lean on it.
    await page.route(/\/(__rest|SheetPanel)-/, (route) => route.abort());
    await (token ? signInTab(page, token) : page.goto('/app/invite/ABCD2345'));
    await expect(page.getByText(text).first()).toBeVisible();
    const bytes = await page.evaluate(() =>
      (performance.getEntries() as PerformanceResourceTiming[])
        .filter(({ name }) => name.includes('/app/'))
        .reduce((sum, { encodedBodySize = 0 }) => sum + encodedBodySize, 0),
    );
    expect(bytes).toBeGreaterThan(BUDGET_BYTES / 4);
    expect(bytes).toBeLessThanOrEqual(BUDGET_BYTES);
  }
});
