import { fireEvent, screen } from '@testing-library/react-native';
import { openApp } from '../../testing/open-app';
import { samples } from '../../testing/samples';

jest.mock('@/settings/DataScreen', () => ({
  DataScreen() {
    throw new Error('Broken on purpose');
  },
}));

let mockLayerFails = false;
jest.mock('./Layers', () => ({
  Layers() {
    if (mockLayerFails) throw new Error('Broken on purpose');
    return null;
  },
}));

test('a failure outside any screen can be retried', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  mockLayerFails = true;
  await openApp('/home', samples.tokens.client);
  await screen.findByText('The app stopped working');
  mockLayerFails = false;
  fireEvent.press(screen.getByText('Try again'));
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeTruthy();
});

test('a screen that throws shows a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await openApp('/settings/data', samples.tokens.client);
  await screen.findByText('This screen stopped working');
  fireEvent.press(screen.getByText('Go to the start'));
  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeTruthy();
});
