import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import { Modal } from 'react-native';
import { buildImportJob } from '../../../test/builders';
import { pressButton } from '../../../test/press-button';
import { buildUser, renderApp } from '../../../test/render-app';
import { SIGN_IN_HANDLERS, signInByEmail } from '../../../test/sign-in';
import { storedSessionUser } from '../../data/session';
import { loadPendingShares, removePendingShare } from './pending-shares';
import { redirectSystemPath } from './redirect-system-path';

jest.mock('expo-sharing');

const SHARE_URL = 'restaurantlist://expo-sharing';
const POST: SharePayload = { shareType: 'url', value: 'https://www.instagram.com/p/Code/' };
const JOB = buildImportJob();
const USER = buildUser();

const addUrlListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
// Node's FormData would turn each of expo-file-system's files into a string.
const appendToForm = jest.spyOn(FormData.prototype, 'append');
const handleImport = jest.fn();
const apiHandlers = {
  ...SIGN_IN_HANDLERS,
  'POST /imports': handleImport,
  'POST /imports/screenshot': handleImport,
  [`GET /imports/${JOB.id}`]: () => JOB,
};

beforeEach(() => {
  jest.clearAllMocks();
  handleImport.mockReturnValue(JOB);
  storedSessionUser.save(USER);
  loadPendingShares(USER.id).forEach(removePendingShare);
});

/** Delivers `payload` to a terminated app, and returns the path that the app launches at. */
function shareAtLaunch(payload: SharePayload, launchUrl = SHARE_URL): string {
  jest.mocked(getSharedPayloads).mockReturnValue([payload]);
  return redirectSystemPath({ path: launchUrl });
}

async function shareWhileRunning(payload: SharePayload) {
  jest.mocked(getSharedPayloads).mockReturnValue([payload]);
  const [, handleUrl] = addUrlListener.mock.lastCall;
  await act(() => handleUrl({ url: SHARE_URL }));
}

function writeCacheFile(name: string, text: string): File {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file;
}

/** Shares an image at launch, and returns the content of the uploaded file. */
async function uploadSharedImage(image: File, mimeType: string): Promise<string> {
  let uploadedText = '';
  handleImport.mockImplementationOnce(async () => {
    uploadedText = await appendToForm.mock.lastCall[1].text();
    return JOB;
  });
  await renderApp({
    path: shareAtLaunch({ shareType: 'image', value: image.uri, mimeType }),
    user: USER,
    apiHandlers,
  });
  await screen.findByText('Nonna');
  return uploadedText;
}

test('a share that launches the app signed out is imported once, after sign-in', async () => {
  storedSessionUser.remove();
  await renderApp({ path: shareAtLaunch(POST), user: null, apiHandlers });

  await signInByEmail();

  await screen.findByText('Nonna');
  expect(handleImport.mock.calls).toMatchObject([
    [{ body: { kind: 'social', input: POST.value } }],
  ]);
  expect(loadPendingShares(USER.id)).toEqual([]);
});

test('a share to the running app opens its review', async () => {
  await renderApp({ path: '/profile', apiHandlers });

  await shareWhileRunning(POST);

  expect(await screen.findByText('Nonna')).toBeOnTheScreen();
});

test('an open sheet does not cover an incoming share', async () => {
  await renderApp({ path: '/my-lists', apiHandlers });
  await pressButton('New list');

  await shareWhileRunning(POST);

  await screen.findByText('Nonna');
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('a share to the sign-in screen is imported after sign-in', async () => {
  await renderApp({ user: null, apiHandlers });
  await screen.findByLabelText('Email');

  await shareWhileRunning(POST);
  await signInByEmail();

  expect(await screen.findByText('Nonna')).toBeOnTheScreen();
});

test('a share is received although Android reports no launch URL', () => {
  expect(shareAtLaunch(POST, 'restaurantlist:///')).toMatch(/^\/incoming\//);
});

test.each(['https://restaurant-list.example/s/token', 'restaurantlist:///'])(
  '%s passes through when nothing was shared',
  (path) => {
    jest.mocked(getSharedPayloads).mockReturnValue([]);

    expect(redirectSystemPath({ path })).toBe(path);
  },
);

test('a share that got no response is resent after a restart with the same requestId', async () => {
  handleImport.mockRejectedValueOnce(new TypeError('Network request failed'));
  await renderApp({ path: shareAtLaunch(POST), user: USER, apiHandlers });
  await screen.findByText("Can't reach Restaurant List right now");
  screen.unmount();

  await renderApp({ path: '/import', user: USER, apiHandlers });
  fireEvent.press(await screen.findByText('Shared, not imported yet'));

  await screen.findByText('Nonna');
  const [first, second] = handleImport.mock.calls.map(([{ body }]) => body.requestId);
  expect([first, second]).toEqual([expect.any(String), first]);
});

test("one account's pending share is hidden from the next account", async () => {
  shareAtLaunch(POST);

  await renderApp({ path: '/import', user: buildUser(), apiHandlers });

  await screen.findByText('Find places');
  expect(screen.queryByText(POST.value)).toBeNull();
});

test('signing out asks before it deletes a pending share', async () => {
  shareAtLaunch(POST);
  await renderApp({ path: '/profile', user: USER, apiHandlers });

  await pressButton('Sign out');
  await pressButton('Discard and sign out');

  await screen.findByLabelText('Email');
  expect(loadPendingShares(USER.id)).toEqual([]);
});

test('a shared image is uploaded although the system deletes its file', async () => {
  const image = writeCacheFile('shared.png', 'PNG bytes');
  jest.mocked(clearSharedPayloads).mockImplementationOnce(() => image.delete());

  expect(await uploadSharedImage(image, 'image/png')).toBe('PNG bytes');
});

test('a shared HEIC photo is uploaded as JPEG', async () => {
  const renderedImage = {
    saveAsync: async ({ format }) => writeCacheFile('converted', `${format} bytes`),
    release() {},
  };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ renderAsync: async () => renderedImage, release() {} });

  expect(await uploadSharedImage(writeCacheFile('shared.heic', 'HEIC bytes'), 'image/heic')).toBe(
    'jpeg bytes',
  );
});
