import { fireEvent, screen } from 'expo-router/testing-library';
import { pressButton } from './press-button';
import { buildUser } from './render-app';

export const SIGN_IN_HANDLERS = {
  'POST /auth/otp/request': () => undefined,
  'POST /auth/otp': () => ({ token: 'new-token', user: buildUser() }),
};

/** Requires SIGN_IN_HANDLERS. */
export async function signInByEmail() {
  fireEvent.changeText(await screen.findByLabelText('Email'), 'ada@example.com');
  await pressButton('Email me a code');
  fireEvent.changeText(await screen.findByLabelText('Code'), '12345678');
}
