import { fireEvent, render, screen } from '@testing-library/react-native';
import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Button, Platform } from 'react-native';
import { HostedPage } from './HostedPage';

// As the library behaves: iOS rejects a dismissal when the user has closed the sheet, and Android has none.
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: jest.fn(async () => ({ type: 'cancel' })),
  dismissBrowser: jest.fn(() =>
    require('react-native').Platform.OS === 'ios'
      ? Promise.reject(new Error('No browser is open'))
      : undefined,
  ),
}));

test('the page opens once, can be opened again, and is closed where the platform can', () => {
  const page = () => (
    <HostedPage
      url="https://practice.example/pay/1"
      title="Payment"
      behind={(open) => <Button title="Open" onPress={open} />}
    />
  );
  render(page());
  screen.rerender(page());
  expect(openBrowserAsync).toHaveBeenCalledTimes(1);
  expect(openBrowserAsync).toHaveBeenCalledWith('https://practice.example/pay/1', expect.anything());

  fireEvent.press(screen.getByRole('button', { name: /open/i }));
  expect(openBrowserAsync).toHaveBeenCalledTimes(2);

  screen.unmount();
  expect(dismissBrowser).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
