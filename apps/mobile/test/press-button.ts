import { act, fireEvent, screen } from 'expo-router/testing-library';

/** Resolves once the promises that the press starts have settled. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
