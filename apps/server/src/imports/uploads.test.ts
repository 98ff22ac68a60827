import { MAX_SCREENSHOT_BYTES } from '@restaurant-list/core/import-job';
import { MAX_IMPORT_FILE_BYTES } from '@restaurant-list/core/map-source';
import fc from 'fast-check';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createMalformedText } from '../../../../packages/core/test/arbitraries';
import { getRunParameters } from '../../../../packages/core/test/run-parameters';
import {
  CAPTION,
  getImportsUsed,
  renderTextImage,
  seedCaptionPlaces,
} from '../../test/import-fixtures';
import { requestUpload, runImport, waitForImport } from '../../test/run-import';
import { startTestServer, type TestUser } from '../../test/test-server';
import { runScopeTransaction } from '../sync/scope-transaction';
import { findUploads } from './upload-queries';

const server = await startTestServer();
afterAll(() => server.stop());
await seedCaptionPlaces(server);

let user: TestUser;
beforeEach(async () => {
  user = await server.signIn();
});

const buildFile = (byteCount: number) => new File([Buffer.alloc(byteCount)], 'upload');

async function buildScreenshot(text: string) {
  return new File([await renderTextImage(text)], 'screenshot.png');
}

async function importScreenshots(...texts: string[]) {
  const files = await Promise.all(texts.map(buildScreenshot));
  const { body } = await requestUpload(user, '/imports/screenshot', files, {
    lat: '53.8',
    lng: '-1.5',
  });
  return waitForImport(user, body.id);
}

test('several screenshots are one import', async () => {
  const job = await importScreenshots('Dinner at Trattoria Zaffiro', 'Lunch at Kumoya Ramen');
  expect(job.candidates.map(({ match }) => match?.providerPlaceId)).toEqual(['zaffiro', 'kumoya']);
  expect(await getImportsUsed(user)).toBe(1);
});

test('images are deleted once read', async () => {
  const job = await importScreenshots('Lunch at Kumoya Ramen');
  expect(await findUploads(server.database, job.id)).toEqual([]);
});

test('a burst of screenshots does not delay a caption', async () => {
  const screenshot = await buildScreenshot('Hello');
  const otherUser = await server.signIn();

  // While the user is locked, each of their jobs occupies a worker without finishing.
  await runScopeTransaction(server, user.id, async ({ database }) => {
    for (let count = 0; count < 20; count++) {
      await requestUpload(user, '/imports/screenshot', [screenshot]);
    }
    expect((await runImport(otherUser, CAPTION)).status).toBe('review');
    await database.deleteFrom('importJobs').where('userId', '=', user.id).execute();
  });
});

test("a phone's percent-encoded file name is decoded", async () => {
  const file = new File(['Name\nKumoya Ramen'], 'Caf%C3%A9s%20to%20try.csv');
  const { body } = await requestUpload(user, '/imports/file', [file]);
  expect(body).toMatchObject({ kind: 'mapList', input: 'Cafés to try.csv' });
});

test('empty lat and lng mean no location', async () => {
  const file = new File(['Name\nKumoya Ramen'], 'places.csv');
  const { body } = await requestUpload(user, '/imports/file', [file], { lat: '', lng: '' });

  const job = server.database.selectFrom('importJobs').select('near').where('id', '=', body.id);
  expect(await job.executeTakeFirst()).toEqual({ near: null });
});

test.each([
  ['/imports/screenshot', 'over 15 MB', 413, [MAX_SCREENSHOT_BYTES + 1]],
  ['/imports/screenshot', 'at most 10 screenshots', 413, Array<number>(11).fill(1)],
  ['/imports/screenshot', "isn't an image", 415, [100]],
  ['/imports/screenshot', 'no file', 400, []],
  ['/imports/file', 'larger than 20 MB', 413, [MAX_IMPORT_FILE_BYTES + 1]],
] as const)('%s refuses with "%s"', async (path, message, status, byteCounts) => {
  expect(await requestUpload(user, path, byteCounts.map(buildFile))).toMatchObject({
    status,
    body: { message: expect.stringContaining(message) },
  });
});

test('a malformed form is refused with a 4xx status', async () => {
  const bodies = createMalformedText([
    '--b\r\nContent-Disposition: form-data; name="timeZone"\r\n\r\nUTC\r\n',
    '--b\r\nContent-Disposition: form-data; name="lat"\r\n\r\n1e999\r\n',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="%00%"\r\n\r\n',
    '--b\r\nContent-Disposition: form-data; name="__proto__"\r\n',
    'Content-Type: application/octet-stream\r\n',
    '\r\n',
    '--b--\r\n',
  ]);
  const property = fc.asyncProperty(bodies, async (body) => {
    const { status } = await fetch(`${server.url}/imports/screenshot`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${user.token}`,
        'content-type': 'multipart/form-data; boundary=b',
      },
      body,
    });
    expect([400, 415]).toContain(status);
  });
  await fc.assert(property, { ...getRunParameters(150), timeout: 10_000, endOnFailure: true });
});
