import { toast } from 'burnt';
import { fireEvent, screen } from 'expo-router/testing-library';
import { openPicker } from 'react-native-image-crop-picker';
import { buildCandidate, buildImportJob } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';
import { pickScreenshots } from './screenshot-picker';

const POST_URL = 'https://www.instagram.com/p/Code/';
const JOB = buildImportJob({ candidates: [buildCandidate({ hasTimedOut: true })] });

const handleImport = jest.fn(() => JOB);
const apiHandlers = {
  'POST /imports/screenshot': handleImport,
  [`GET /imports/${JOB.id}`]: () => JOB,
};

test('screenshots from Photos are sent as one import', async () => {
  // Node's FormData would turn each of expo-file-system's files into a string.
  const appendToForm = jest.spyOn(FormData.prototype, 'append');
  jest
    .mocked(openPicker)
    .mockResolvedValue([{ path: '/tmp/1.jpg' }, { path: 'file:///tmp/2.jpg' }]);
  await renderApp({ path: '/import', apiHandlers });

  fireEvent.press(await screen.findByText('Choose screenshots'));
  await screen.findByText('Nonna');

  const fileFields = appendToForm.mock.calls.filter(([name]) => name === 'file');
  expect(handleImport).toHaveBeenCalledTimes(1);
  expect(fileFields.map(([, file]) => file.uri)).toEqual([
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
