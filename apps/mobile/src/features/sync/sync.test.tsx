import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { buildPlace } from '../../../../server/test/builders';
import { buildUser, renderApp } from '../../../test/render-app';
import { createSyncHandler } from '../../../test/sync-handler';
import { cacheStore } from '../../data/cache-store';

test('a failed first download is shown, and returning to the foreground repeats it', async () => {
  const user = buildUser();
  const handleSync = jest.fn(createSyncHandler({ user, places: [buildPlace()] }));
  handleSync.mockImplementationOnce(() => {
    throw new TypeError('Network request failed');
  });
  await renderApp({ path: '/saved', user, apiHandlers: { 'POST /sync': handleSync } });
  await screen.findByText("Your saved places haven't loaded yet");

  await act(async () => focusManager.setFocused(true));

  expect(screen.queryByText("Your saved places haven't loaded yet")).toBeNull();
});

test('a response that arrives after sign-out is not stored', async () => {
  const user = buildUser();
  const handleSync = createSyncHandler({ user, places: [buildPlace()] });
  let sendResponse = () => {
    throw new Error('No sync request is pending');
  };
  await renderApp({
    path: '/profile',
    user,
    apiHandlers: {
      'POST /sync': (request) =>
        new Promise((resolve) => (sendResponse = () => resolve(handleSync(request)))),
      'DELETE /auth/session': () => undefined,
    },
  });
  fireEvent.press(await screen.findByText('Sign out'));
  await screen.findByLabelText('Email');

  await act(async () => sendResponse());

  expect(cacheStore.getAllKeys()).toEqual([]);
});
