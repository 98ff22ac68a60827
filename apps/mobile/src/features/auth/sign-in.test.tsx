import { createHash } from 'node:crypto';
import { signInAsync } from 'expo-apple-authentication';
import { fireEvent, screen } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { buildUser, renderApp } from '../../../test/render-app';
import { SIGN_IN_HANDLERS, signInByEmail } from '../../../test/sign-in';
import { requestAppleCredential } from './apple-credential';

jest.mock('expo-secure-store');
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm: string, text: string) =>
      createHash(algorithm).update(text).digest('hex'),
    randomUUID,
  };
});

test('a phone keeps the session token in secure storage', async () => {
  await renderApp({ user: null, apiHandlers: SIGN_IN_HANDLERS });

  await signInByEmail();
  await screen.findByText('Profile');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'session-token',
    'new-token',
    expect.anything(),
  );
});

describe('Sign in with Apple', () => {
  const signInResponse = { token: 'apple-session-token', user: buildUser() };

  beforeEach(() => {
    jest.mocked(signInAsync).mockResolvedValue({
      identityToken: 'identity-token',
      authorizationCode: 'authorization-code',
      fullName: { givenName: 'Ada' },
    });
  });

  async function pressAppleButton() {
    fireEvent(await screen.findByLabelText('Sign in with Apple'), 'buttonPress');
  }

  test("sends Apple's credential to the server", async () => {
    const handleSignIn = jest.fn(() => signInResponse);
    await renderApp({ user: null, apiHandlers: { 'POST /auth/apple': handleSignIn } });

    await pressAppleButton();
    await screen.findByText('Profile');

    expect(handleSignIn.mock.lastCall).toMatchObject([
      {
        body: {
          identityToken: 'identity-token',
          authorizationCode: 'authorization-code',
          displayName: 'Ada',
        },
      },
    ]);
  });

  test('gives Apple the hash of the nonce', async () => {
    const { nonce } = await requestAppleCredential();
    expect(signInAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ nonce: createHash('sha256').update(nonce).digest('hex') }),
    );
  });

  test('treats a cancelled sheet as no credential', async () => {
    jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
    expect(await requestAppleCredential()).toBeNull();
  });

  test('explains an unreachable server', async () => {
    await renderApp({ user: null });
    await pressAppleButton();
    expect(await screen.findByText("Can't sign in right now")).toBeOnTheScreen();
  });

  test('joins an existing account with an email code', async () => {
    const handleJoin = jest.fn(() => signInResponse);
    await renderApp({
      user: null,
      apiHandlers: {
        'POST /auth/apple': () => ({ email: 'ada@example.com', joinToken: 'join-token' }),
        'POST /auth/apple/join': handleJoin,
      },
    });

    await pressAppleButton();
    fireEvent.changeText(await screen.findByLabelText('Code'), '12345678');
    await screen.findByText('Profile');

    expect(handleJoin.mock.lastCall).toMatchObject([
      { body: { joinToken: 'join-token', code: '12345678' } },
    ]);
  });
});
