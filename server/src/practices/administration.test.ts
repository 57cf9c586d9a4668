import { HOUR, shift } from '@hypno/contract/time';
import { expect, test } from 'vitest';
import { arrangeBooking } from '../../testing/bookings';
import { addClient, createPractice, newEmail } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';

const phoneApp = { appId: 'org.example.app', appleTeamId: 'TEAM123456', androidFingerprints: ['AB:CD'] };
const server = serverForFile({ phoneApp });

test('settings change one at a time, reach clients, and refuse an unknown zone by its field', async () => {
  const owner = await createPractice(server);
  const client = await addClient(server, owner);
  await owner.patch('/practice', { crisisLine: ' Call 116 123. ', cancellationHours: 48 });
  expect((await client.get('/me')).practice).toMatchObject({
    name: 'Sample Practice',
    crisisLine: 'Call 116 123.',
    cancellationHours: 48,
  });
  expect(await owner.request('PATCH', '/practice', { timezone: 'Europe/Atlantis' })).toMatchObject({
    status: 400,
    body: { field: 'timezone' },
  });
  expect(await owner.get('/practice/setup')).toMatchObject({
    crisisLine: true,
    invitations: true,
    services: false,
    hours: false,
  });
});

test('prices keep their figures in a currency with other decimals', async () => {
  const owner = await createPractice(server);
  await owner.post('/services', { name: 'Session', durationMin: 60, priceMinor: 6000, depositMinor: 2000 });
  await owner.patch('/practice', { currency: 'JPY' });
  expect((await owner.get('/services')).services).toMatchObject([{ priceMinor: 60, depositMinor: 20 }]);
  await owner.patch('/practice', { currency: 'KWD' });
  expect((await owner.get('/services')).services).toMatchObject([
    { priceMinor: 60_000, depositMinor: 20_000 },
  ]);
});

test('the directory pages, and finds names without their accents', async () => {
  const owner = await createPractice(server);
  await addClient(server, owner, { name: 'Zoë Müller' });
  await addClient(server, owner, {
    name: 'Ana Reyes',
    child: { name: 'Ben Reyes', dateOfBirth: '2020-02-02' },
  });
  expect(await owner.get('/practice/clients?limit=1')).toMatchObject({
    clients: [{ name: 'Ben Reyes', guardianName: 'Ana Reyes' }],
    nextOffset: 1,
  });
  expect(await owner.get('/practice/clients?search=muller+ZOE')).toMatchObject({
    clients: [{ name: 'Zoë Müller' }],
    nextOffset: null,
  });
});

test('the audit log pages from the newest entry, with names', async () => {
  const owner = await createPractice(server);
  const client = await addClient(server, owner);
  const entry = {
    practiceId: owner.practiceId,
    userId: owner.userId,
    clientProfileId: client.profileId,
    action: 'read',
  };
  await server.db
    .insertInto('auditLog')
    .values(Array.from({ length: 52 }, (_, n) => ({ ...entry, record: `record ${n}` })))
    .execute();

  const first = await owner.get(`/audit-log?clientProfileId=${client.profileId}`);
  expect(first.entries[0]).toMatchObject({
    record: 'record 51',
    personName: 'Dana Whitlock',
    clientName: 'Sam Okafor',
  });
  expect(await owner.get(`/audit-log?before=${first.nextBefore}`)).toMatchObject({
    entries: [{ record: 'record 1' }, { record: 'record 0' }],
    nextBefore: null,
  });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('an exported name of %s stays text', async (name) => {
  const owner = await createPractice(server);
  await arrangeBooking(server, await addClient(server, owner, { name }), {
    start: '2027-06-30T23:30:00Z',
    priceMinor: 6000,
  });
  const exported = (day: string) => owner.get(`/exports/bookings.csv?from=${day}&to=${day}`);
  expect(await exported('2027-07-01')).toContain(
    `"2027-07-01 00:30","2027-07-01 01:30","'${name}","Dana Whitlock"`,
  );
  expect(await exported('2027-06-30')).not.toContain(name);
});

test('an export holds every row of a long period once, and no test money as received', async () => {
  const owner = await createPractice(server);
  const client = await addClient(server, owner);
  const { id, ...booking } = await arrangeBooking(server, client, {
    start: '2026-01-01T09:00:00Z',
    priceMinor: 6000,
    paidMinor: 6000,
  });
  const later = (n: number) => ({
    ...booking,
    status: 'completed' as const,
    start: shift(booking.start, (n % 7) * HOUR),
    end: shift(booking.end, 9 * HOUR),
  });
  await server.db
    .insertInto('bookings')
    .values(Array.from({ length: 1100 }, (_, n) => later(n)))
    .execute();
  await server.db
    .insertInto('payments')
    .values({
      practiceId: owner.practiceId,
      clientProfileId: client.profileId,
      bookingId: id,
      createdAt: booking.start,
      amountMinor: 6000,
      currency: 'GBP',
      kind: 'full',
      status: 'succeeded',
      provider: 'test',
      providerRef: 'REF',
    })
    .execute();

  const period = 'from=2026-01-01&to=2026-01-01';
  const lines: string[] = (await owner.get(`/exports/bookings.csv?${period}`)).trim().split('\r\n');
  expect([lines.length, new Set(lines).size]).toEqual([1102, 1102]);
  expect(lines.find((line) => line.includes(id))).toContain('"60.00","0.00","GBP"');
  expect(await owner.get(`/exports/payments.csv?${period}`)).toContain(
    '"Test, no money moved","60.00","GBP","REF"',
  );
  await expect(client.get(`/exports/payments.csv?${period}`)).rejects.toThrow('403');
});

test('the invitation page offers the app, the browser and the code, and names no one', async () => {
  const { code } = await (await createPractice(server)).post('/invitations', { email: newEmail() });
  const page = await server.stranger.get(`/invite/${code.toLowerCase()}`);
  for (const part of [`"hypnotherapy://invite/${code}"`, `"/app/invite/${code}"`, `<code>${code}</code>`])
    expect(page).toContain(part);
  expect(page).not.toMatch(/Dana|Sample Practice/);
  expect(await server.stranger.get(`/invite/${encodeURIComponent('"><b>')}`)).not.toContain('<B>');
});

test('the files for app links name the configured app', async () => {
  expect(await server.stranger.get('/.well-known/apple-app-site-association')).toEqual({
    applinks: { details: [{ appIDs: ['TEAM123456.org.example.app'], components: [{ '/': '/invite/*' }] }] },
  });
  expect(await server.stranger.get('/.well-known/assetlinks.json')).toMatchObject([
    { target: { package_name: 'org.example.app', sha256_cert_fingerprints: ['AB:CD'] } },
  ]);
});
