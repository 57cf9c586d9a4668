import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { resume, signIn } from '@/api/account';
import { unreachable } from '@/api/errors';
import { useSignIn } from '@/api/identity';
import { defineWrite } from '@/api/pending-writes';
import { replaceReminders } from '@/device/notifications';
import { notificationCentre } from '../../testing/expo-notifications';
import { keychain } from '../../testing/expo-secure-store';
import { openApp } from '../../testing/open-app';
import { samples } from '../../testing/samples';

const SECRET = 'Words for nobody else';
const stuck = defineWrite<string>('stuck', () => Promise.reject(unreachable()));

test('what the phone holds is encrypted, readable while locked, and gone after signing out', async () => {
  const token = samples.leavers[Platform.OS as 'ios' | 'android'];
  await openApp('/settings/notifications', token);
  fireEvent.press(await screen.findByText('Turn on notifications'));
  fireEvent.press(await screen.findByText('Send a test notification'));
  await waitFor(() => expect(notificationCentre.shown).toHaveLength(1));
  await replaceReminders('test', [
    { id: '1', at: '2999-01-01T00:00:00Z', title: 'Soon', body: '', path: '/' },
  ]);
  expect(notificationCentre.scheduled.size).toBe(1);

  await stuck.enqueue(SECRET);
  const { email } = useSignIn.getState().account!.identity.user;
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const onDisk = stored.map(([, value]) => `${value} ${Buffer.from(value!, 'base64')}`).join();
  for (const text of [SECRET, email, token]) expect(onDisk).not.toContain(text);

  screen.unmount();
  keychain.locked = true;
  useSignIn.setState({ account: null });
  await resume();
  expect(stuck.pending()).toMatchObject([{ payload: SECRET }]);

  await openApp('/settings', token);
  fireEvent.press(await screen.findByText('Sign out'));
  await screen.findByText(/One change has not reached your practice/);
  fireEvent.press(screen.getByText('Sign out anyway'));
  await screen.findByText('Email me a code');
  await waitFor(async () => {
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect([
      keychain.entries.size,
      notificationCentre.scheduled.size,
      notificationCentre.shown.length,
    ]).toEqual([0, 0, 0]);
    expect((await fetch(`${samples.url}/me`, { headers: { authorization: `Bearer ${token}` } })).status).toBe(
      401,
    );
  });
});

test('a reinstall finds the last install’s keychain entries, and erases them', async () => {
  await signIn(samples.tokens.client);
  expect(keychain.entries.size).toBeGreaterThan(0);
  useSignIn.setState({ account: null });
  await AsyncStorage.clear();
  await resume();
  expect([useSignIn.getState().account, keychain.entries.size]).toEqual([null, 0]);
});
