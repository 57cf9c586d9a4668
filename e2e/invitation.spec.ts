import { addClient, createPractice, newEmail } from '../server/testing/people';
import { signInByCode, signInTab } from './support/app';
import { expect, expectAccessible, test } from './support/fixtures';

test('check 1: a new device follows an invitation link, signs in, accepts and sees an empty Home', async ({
  server,
  page,
}) => {
  const practitioner = await createPractice(server);
  const email = newEmail();
  await practitioner.post('/invitations', { email });
  const [link] = (await server.mailbox.next(email)).text.match(/http\S+/)!;

  await page.goto(link);
  await page.locator('a[href*="/app/invite/"]').click();
  await expect(page.getByText('You’re invited')).toBeVisible();
  await expectAccessible(page);
  await signInByCode(page, server.mailbox, email);

  await expect(page.getByText('Sample Practice')).toBeVisible();
  await expect(page.getByText('Your practitioner is Dana Whitlock')).toBeVisible();
  await expect(page.getByText('Joining as client')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Your name').fill('Zoë <b>Ng</b>');
  await page.getByLabel('Your date of birth').fill('1990-02-03');
  const requests: string[] = [];
  page.on('request', (request) => requests.push(new URL(request.url()).pathname));
  await page.getByRole('button', { name: 'Accept invitation' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByText(/no sessions/i)).toBeVisible();
  // Entering the practice a second time would pull them back from wherever they had gone next.
  expect(requests).not.toContain('/auth/switch');
  expect(await server.db.selectFrom('clientProfiles').select(['name', 'dateOfBirth']).execute()).toEqual([
    { name: 'Zoë <b>Ng</b>', dateOfBirth: '1990-02-03' },
  ]);

  await page.goto(link.replace('/invite/', '/app/invite/'));
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});

test('a guardian pastes the mailed code, types the invitation and accepts for a child', async ({
  server,
  newDevice,
}) => {
  const page = await newDevice({ timezoneId: 'Pacific/Auckland' });
  const email = newEmail();
  const { code } = await (await createPractice(server)).post('/invitations', { email });

  await page.goto('/app/');
  await page.getByLabel('Email').fill('nobody');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Enter an email address, such as name@example.com.')).toBeVisible();
  await page.getByLabel('Email').fill(` ${email.toUpperCase()} `);
  await page.keyboard.press('Enter');
  const digits = await server.mailbox.nextCode(email);
  await page.getByLabel('Six-digit code').fill(digits === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is not right.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Six-digit code').selectText();
  await page.keyboard.insertText(`Your code is ${digits.slice(0, 3)} ${digits.slice(3)}`);

  await page.getByLabel('Invitation code').fill('NOSUCH22');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('We could not find that invitation.')).toBeVisible();
  await page.getByRole('button', { name: 'Go back' }).click();
  await page.getByLabel('Invitation code').fill(`${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());
  await page.getByRole('button', { name: 'Continue' }).click();

  const accept = page.getByRole('button', { name: 'Accept invitation' });
  await accept.click();
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await page.getByLabel('Your name').fill('Mere Parata');
  await page.getByLabel('Your date of birth').fill('2020-03-01');
  await accept.click();
  await expect(page.getByText('You need to be 18 to accept.')).toBeVisible();
  await page.getByLabel('Your date of birth').fill('1985-03-01');
  await page.getByRole('switch', { name: 'This is for my child' }).click();
  await page.getByLabel('Child’s name').fill('Tama');
  await page.getByLabel('Child’s date of birth').fill('2020-03-01');
  await accept.click();

  await expect(page.getByRole('button', { name: 'Tama. Switch profile' })).toBeVisible();
  expect(
    await server.db.selectFrom('clientProfiles').select(['dateOfBirth', 'hasGuardian']).execute(),
  ).toEqual([{ dateOfBirth: '2020-03-01', hasGuardian: true }]);
});

test('someone joins a second practice with the right address, and switches between the two', async ({
  server,
  page,
}) => {
  const first = await createPractice(server, { name: 'First Practice' });
  const second = await createPractice(server, { name: 'Second Practice', ownerName: 'Imran Shah' });
  const client = await addClient(server, first);
  const stranger = await addClient(server, first, { name: 'Someone Else' });
  const { code } = await second.post('/invitations', { email: client.email });

  await signInTab(page, stranger.token, `/invite/${code}`);
  await expect(page.getByText('This invitation was sent to another email address.')).toBeVisible();
  await page.getByRole('button', { name: 'Use another address' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await signInByCode(page, server.mailbox, client.email);
  await expect(page.getByLabel('Your name')).toHaveValue(client.name);
  await page.getByLabel('Your date of birth').fill('1988-04-12');
  await page.getByRole('button', { name: 'Accept invitation' }).click();

  await page.getByRole('button', { name: 'Second Practice. Switch practice' }).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'First Practice' }).click();
  await expect(page.getByRole('button', { name: 'First Practice. Switch practice' })).toBeVisible();
  await page.reload();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Dana Whitlock').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Imran Shah')).toHaveCount(0);
});
