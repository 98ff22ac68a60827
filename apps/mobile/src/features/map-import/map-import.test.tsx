import { randomUUID } from 'node:crypto';
import type { ImportJob } from '@restaurant-list/core/import-job';
import { toast } from 'burnt';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { buildPlaceDetails } from '../../../../server/test/builders';
import { buildCandidate, buildImportJob } from '../../../test/builders';
import { pressButton } from '../../../test/press-button';
import { buildUser, renderApp } from '../../../test/render-app';
import { createSyncHandler } from '../../../test/sync-handler';
import { pickFile } from './pick-file';

jest.mock('expo-document-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(), getSharedPayloads: () => [] }));

function stubPickedFile(name: string) {
  const copy = new File(Paths.cache, randomUUID());
  copy.write('Name\nLuna');
  const assets = [{ name, uri: copy.uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
}

async function renderWithSync(path: string, apiHandlers: Record<string, () => unknown>) {
  const user = buildUser();
  await renderApp({
    path,
    user,
    apiHandlers: { 'POST /sync': createSyncHandler({ user }), ...apiHandlers },
  });
}

function buildJob(): ImportJob {
  return buildImportJob({
    kind: 'mapList',
    candidates: [buildCandidate({ match: buildPlaceDetails() })],
    mapSource: { title: 'Rome', lists: [{ name: 'Rome', emoji: '🍝' }], missingCount: 0 },
  });
}

test('a picked file keeps its original name', async () => {
  stubPickedFile('Want to go.csv');
  expect(await pickFile()).toHaveProperty('name', 'Want to go.csv');
});

test('a picked file goes through review to its summary', async () => {
  const job = buildJob();
  const summary = {
    importedCount: 1,
    skippedCount: 0,
    skipped: [],
    listIds: [],
    omittedListNames: [],
  };
  stubPickedFile('Rome.csv');
  await renderWithSync('/import', {
    'POST /imports/file': () => job,
    [`GET /imports/${job.id}`]: () => job,
    [`POST /imports/${job.id}/confirm`]: () => summary,
  });

  fireEvent.press(await screen.findByText('Choose a file'));
  await pressButton('Import 1 place');
  expect(await screen.findByText('1 place imported')).toBeOnTheScreen();
});

test('a failed confirmation returns to the review', async () => {
  const job = buildJob();
  await renderWithSync(`/review/${job.id}`, { [`GET /imports/${job.id}`]: () => job });

  await pressButton('Import 1 place');
  await waitFor(() =>
    expect(toast).toHaveBeenCalledWith(expect.objectContaining({ title: "Couldn't import" })),
  );
  expect(await screen.findByRole('button', { name: 'Import 1 place' })).toBeEnabled();
});

test('an export goes to the share sheet as a file', async () => {
  await renderWithSync('/profile', { 'GET /exports/geojson': () => ({ features: [] }) });

  fireEvent.press(await screen.findByText('Export everything'));
  const file = new File(Paths.cache, 'restaurant-list.geojson');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(file.uri, expect.anything()));
  expect(await file.text()).toBe('{"features":[]}');
});
