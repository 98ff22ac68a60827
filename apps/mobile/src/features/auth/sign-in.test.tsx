import { fireEvent, screen } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { buildUser, renderApp } from '../../../test/render-app';

jest.mock('expo-secure-store');

test('a phone keeps the session token in secure storage', async () => {
  await renderApp({
    user: null,
    apiHandlers: {
      'POST /auth/otp/request': () => undefined,
      'POST /auth/otp': () => ({ token: 'new-token', user: buildUser() }),
    },
  });

  fireEvent.changeText(await screen.findByLabelText('Email'), 'ada@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
  fireEvent.changeText(await screen.findByLabelText('Code'), '12345678');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText('Profile');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'session-token',
    'new-token',
    expect.anything(),
  );
});
