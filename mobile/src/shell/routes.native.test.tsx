import { readdirSync } from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import { openApp } from '../../testing/open-app';
import { samples } from '../../testing/samples';

const { tokens, profileId, bookingId } = samples;

type Visit = [who: keyof typeof tokens | 'nobody', path: string, shows: RegExp];

/** Each route file, with a visit to it and something that it shows once its data has come. */
const visits: Record<string, Visit> = {
  index: ['invitee', '/', /Join your practice/],
  signin: ['nobody', '/signin', /Email me a code/],
  'invite/[code]': ['invitee', `/invite/${samples.invitationCode}`, /Your practitioner is Dana Whitlock/],
  '+not-found': ['nobody', '/no/such/screen', /There is nothing here/],
  catalogue: ['nobody', '/catalogue', /Open a sheet/],

  '(tabs)/home': ['client', '/home', /Hypnotherapy session/],
  '(tabs)/sessions': ['client', '/sessions', /Hypnotherapy session/],
  '(tabs)/assignments': ['client', '/assignments', /Quiet shore/],
  '(tabs)/messages': ['client', '/messages', /See you soon/],
  '(tabs)/profile': ['client', '/profile', /With Dana Whitlock/],
  book: ['client', '/book', /First consultation/],
  'booking/[id]': ['client', `/booking/${bookingId}`, /Hypnotherapy session/],
  pay: ['client', `/pay?bookingId=${samples.unpaidBookingId}&kind=balance`, /Pay/],
  packages: ['client', '/packages', /Four sessions/],
  'children/index': ['client', '/children', /Add a child/],
  'children/new': ['client', '/children/new', /date of birth/i],
  'player/[id]': ['client', `/player/${samples.recordingId}`, /Quiet shore/],
  'activity/[id]': ['client', `/activity/${samples.activityId}`, /What went well today/],
  'forms/index': ['client', '/forms', /Consent to hypnotherapy/],
  'forms/[templateId]': ['client', `/forms/${samples.templateId}`, /Consent to hypnotherapy/],
  'submission/[id]': ['client', `/submission/${samples.submissionId}`, /Full name/],
  'reflections/index': ['client', '/reflections', /Calmer today/],
  'reflections/[id]': ['client', `/reflections/${samples.reflectionId}`, /Share with practitioner/],
  'conversation/[id]': ['client', `/conversation/${profileId}`, /See you soon/],
  'join/[id]': ['client', `/join/${bookingId}`, /Enter waiting room/],
  // Opened with no call in hand, as after a restart, it leads back through Device Check.
  call: ['client', `/call?bookingId=${bookingId}`, /Enter waiting room/],
  'settings/index': ['client', '/settings', /Sign out everywhere/],
  'settings/notifications': ['client', '/settings/notifications', /Notifications are off/],
  'settings/devices': ['client', '/settings/devices', /Camera, microphone and speaker/],
  'settings/data': ['client', '/settings/data', /Download my data/],
  'settings/deletion': ['client', '/settings/deletion', /At Sample Practice/],

  '(tabs)/today': ['practitioner', '/today', /Sam Okafor/],
  '(tabs)/clients': ['practitioner', '/clients', /Sam Okafor/],
  'session/[id]': ['practitioner', `/session/${bookingId}`, /Sam Okafor/],
  'wrap-up/[id]': ['practitioner', `/wrap-up/${samples.pastBookingId}`, /Sam Okafor/],
  'client/[id]': ['practitioner', `/client/${profileId}`, /Quiet shore/],
  'assign/[id]': ['practitioner', `/assign/${profileId}`, /Three good moments/],
  'reflections/shared/[id]': ['practitioner', `/reflections/shared/${profileId}`, /Calmer today/],
};

test('every route file has a visit', () => {
  const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace('.tsx', '').replaceAll('\\', '/'));
  expect(Object.keys(visits).sort()).toEqual(routes.sort());
});

test.each(Object.entries(visits))('%s renders', async (_route, [who, path, shows]) => {
  await openApp(path, who === 'nobody' ? undefined : tokens[who]);
  expect(await screen.findAllByText(shows)).not.toHaveLength(0);
  expect(screen.queryByText(/stopped working/)).toBeNull();
});

test('a sheet opens over a tab', async () => {
  await openApp('/profile', tokens.client);
  fireEvent.press(await screen.findByText('Join another practice'));
  expect(await screen.findByLabelText('Invitation code')).toBeTruthy();
});
