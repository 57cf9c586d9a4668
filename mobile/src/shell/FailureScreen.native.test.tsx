import { fireEvent, screen } from '@testing-library/react-native';
import { openApp } from '../../testing/open-app';
import { samples } from '../../testing/samples';

jest.mock('@/settings/DataScreen', () => ({
  DataScreen() {
    throw new Error('Broken on purpose');
  },
}));

test('a screen that throws shows a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await openApp('/settings/data', samples.tokens.client);
  await screen.findByText('This screen stopped working');
  fireEvent.press(screen.getByText('Go to the start'));
  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeTruthy();
});
