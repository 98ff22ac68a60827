import { randomUUID } from 'node:crypto';
import type { ImportJob } from '@restaurant-list/core/import-job';
import { toast } from 'burnt';
import { File, Paths } from 'expo-file-system';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import { openPicker } from 'react-native-image-crop-picker';
import { buildUser, renderApp } from '../../../test/render-app';
import { loadPendingShares, removePendingShare } from './pending-shares';
import { redirectSystemPath } from './redirect-system-path';
import { pickScreenshots } from './screenshot-picker';

jest.mock('expo-sharing');

// Node's FormData would turn each of expo-file-system's files into a string.
const appendToForm = jest.spyOn(FormData.prototype, 'append');

function getUploadedFiles() {
  return appendToForm.mock.calls.flatMap(([name, file]) => (name === 'file' ? [file as File] : []));
}

const POST_URL = 'https://www.instagram.com/p/Code/';

const JOB: ImportJob = {
  id: randomUUID(),
  userId: randomUUID(),
  kind: 'social',
  input: POST_URL,
  status: 'review',
  candidates: [
    {
      rawName: 'Nonna',
      cityHint: null,
      match: null,
      selected: false,
      alternatives: [],
      excerpt: '',
      hasTimedOut: true,
    },
  ],
  error: null,
  errorCode: null,
  sourceUrl: null,
  devicePageUrl: null,
  mapSource: null,
  summary: null,
  createdAt: '2026-01-01T00:00:00.000Z',
};

const handleImport = jest.fn();
const apiHandlers = {
  'POST /imports': handleImport,
  'POST /imports/screenshot': handleImport,
  [`GET /imports/${JOB.id}`]: () => JOB,
};

beforeEach(() => {
  jest.clearAllMocks();
  handleImport.mockReturnValue(JOB);
  loadPendingShares().forEach(removePendingShare);
});

/** Delivers `payloads` as the share extension does, and returns the path that the app opens. */
function deliverShare(...payloads: SharePayload[]) {
  jest.mocked(getSharedPayloads).mockReturnValue(payloads);
  return redirectSystemPath({ path: 'restaurantlist://expo-sharing' });
}

test('a link shared while signed out is imported once, after sign-in', async () => {
  await renderApp({
    path: deliverShare({ shareType: 'url', value: POST_URL }),
    user: null,
    apiHandlers: {
      ...apiHandlers,
      'POST /auth/otp/request': () => undefined,
      'POST /auth/otp': () => ({ token: 'token', user: buildUser() }),
    },
  });

  fireEvent.changeText(await screen.findByLabelText('Email'), 'ada@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
  fireEvent.changeText(await screen.findByLabelText('Code'), '12345678');
  await screen.findByText('Nonna');

  expect(handleImport.mock.calls).toMatchObject([[{ body: { kind: 'social', input: POST_URL } }]]);
  expect(loadPendingShares()).toEqual([]);
});

test('a share that got no reply is resent after a restart with the same requestId', async () => {
  handleImport.mockRejectedValueOnce(new TypeError('Network request failed'));
  await renderApp({
    path: deliverShare({ shareType: 'text', value: 'Try it' }),
    apiHandlers,
  });
  await screen.findByText("Can't reach Restaurant List right now");
  screen.unmount();

  await renderApp({ path: '/import', apiHandlers });
  fireEvent.press(await screen.findByText('Shared, not imported yet'));
  await screen.findByText('Nonna');

  const [first, second] = handleImport.mock.calls.map(([{ body }]) => body.requestId);
  expect([first, second]).toEqual([expect.any(String), first]);
});

test('a shared image is uploaded although the system deletes its file', async () => {
  const image = new File(Paths.cache, 'shared.png');
  image.create();
  image.write('image bytes');
  jest.mocked(clearSharedPayloads).mockImplementationOnce(() => image.delete());
  let uploadedText;
  handleImport.mockImplementationOnce(async () => {
    uploadedText = await getUploadedFiles()[0]?.text();
    return JOB;
  });

  await renderApp({
    path: deliverShare({ shareType: 'image', value: image.uri }),
    apiHandlers,
  });
  await screen.findByText('Nonna');

  expect(uploadedText).toBe('image bytes');
});

test('a link that is not a share passes through', () => {
  const path = 'https://restaurant-list.example/s/token';
  expect(redirectSystemPath({ path })).toBe(path);
});

test('screenshots from Photos are sent as one import', async () => {
  (openPicker as jest.Mock).mockResolvedValue([
    { path: '/tmp/1.jpg' },
    { path: 'file:///tmp/2.jpg' },
  ]);
  await renderApp({ path: '/import', apiHandlers });

  fireEvent.press(await screen.findByText('Choose screenshots'));
  await waitFor(() => expect(handleImport).toHaveBeenCalledTimes(1));

  expect(getUploadedFiles().map((file) => file.uri)).toEqual([
    'file:///tmp/1.jpg',
    'file:///tmp/2.jpg',
  ]);
});

test('cancelling the picker shows no error', async () => {
  jest.mocked(openPicker).mockRejectedValue({ code: 'E_PICKER_CANCELLED' });
  expect(await pickScreenshots()).toEqual([]);
  expect(toast).not.toHaveBeenCalled();
});

test('the phone fetches a page that was refused to the server', async () => {
  const handlePage = jest.fn(() => JOB);
  await renderApp({
    path: `/review/${JOB.id}`,
    apiHandlers: {
      [`GET /imports/${JOB.id}`]: () => ({ ...JOB, status: 'failed', devicePageUrl: POST_URL }),
      'GET /p/Code/': () => new Response('<html>'),
      [`POST /imports/${JOB.id}/page`]: handlePage,
    },
  });

  await screen.findByText('Nonna');

  expect(handlePage.mock.calls).toMatchObject([[{ body: { html: '<html>' } }]]);
});

test('a search that timed out offers a retry', async () => {
  await renderApp({ path: `/review/${JOB.id}`, apiHandlers });
  fireEvent.press(await screen.findByText('not found, retry'));
  expect(await screen.findByLabelText('Restaurant name')).toHaveDisplayValue('Nonna');
});
