import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@restaurant-list/core/time';
import { afterAll, describe, expect, test } from 'vitest';
import { createFakeSites } from '../../test/fake-sites';
import { CAPTION, getImportsUsed, seedCaptionPlaces } from '../../test/import-fixtures';
import { requestImport, runImport, waitForImport } from '../../test/run-import';
import { startTestServer, type TestUser } from '../../test/test-server';
import { deleteOldJobs } from './import-workers';

const POST_URL = 'https://www.instagram.com/p/Public/';
const REFUSED_URL = 'https://www.instagram.com/p/Refused/';
const EMBED_PAGE = '<div class="Caption">📍 Kumoya Ramen, Leeds</div>';
const LOGIN_PAGE = '<h1>Log in</h1><input type="password">';

const { outboundFetch } = createFakeSites({
  [`${POST_URL}embed/captioned/`]: EMBED_PAGE,
  [`${REFUSED_URL}embed/captioned/`]: LOGIN_PAGE,
  [REFUSED_URL]: LOGIN_PAGE,
  'https://www.tiktok.com/oembed': {
    embed_type: 'video',
    title: '📍 Kumoya Ramen, Leeds \0\ud800',
  },
});
const server = await startTestServer({
  environment: { RATE_LIMIT_SCALE: '1' },
  services: { outboundFetch },
});
afterAll(() => server.stop());
await seedCaptionPlaces(server);

test('a caption reaches review with a match for each restaurant', async () => {
  const job = await runImport(await server.signIn(), CAPTION);
  expect(job).toMatchObject({ kind: 'social', input: CAPTION, status: 'review' });
  expect(job.candidates.map(({ match }) => match?.providerPlaceId)).toEqual([
    'zaffiro',
    'kumoya',
    'brindlewick',
  ]);
});

test("a post's link is kept for the tips", async () => {
  const job = await runImport(await server.signIn(), `${POST_URL}?igsh=abc`);
  expect(job).toMatchObject({ sourceUrl: POST_URL, candidates: [{ rawName: 'Kumoya Ramen' }] });
});

test.each([REFUSED_URL, `Check Out This Reel ${REFUSED_URL}`])(
  'a login page with status 200 fails "%s" without counting it',
  async (input) => {
    const user = await server.signIn();
    expect(await runImport(user, input)).toMatchObject({
      status: 'failed',
      error: "Couldn't read this post — try a screenshot",
    });
    expect(await getImportsUsed(user)).toBe(0);
  },
);

test('a restaurant named beside an unreadable link is still found', async () => {
  const job = await runImport(await server.signIn(), `📍 Kumoya Ramen, Leeds ${REFUSED_URL}`);
  expect(job).toMatchObject({ status: 'review', candidates: [{ selected: true }] });
});

test('a post with characters that PostgreSQL refuses reaches review', async () => {
  const job = await runImport(await server.signIn(), 'https://www.tiktok.com/@ada/video/1');
  expect(job).toMatchObject({ status: 'review', candidates: [{ rawName: 'Kumoya Ramen' }] });
});

test('parallel requests with one requestId are one import', async () => {
  const user = await server.signIn();
  const requestId = randomUUID();
  const [first, second] = await Promise.all([
    runImport(user, CAPTION, { requestId }),
    runImport(user, CAPTION, { requestId }),
  ]);
  expect(second.id).toBe(first.id);
  expect(await getImportsUsed(user)).toBe(1);
});

test('text past 20,000 characters is refused', async () => {
  const { status, body } = await requestImport(await server.signIn(), 'a'.repeat(20_001));
  expect([status, body.message]).toEqual([400, expect.stringContaining('at most 20,000')]);
});

test("a map list's invite token is not stored", async () => {
  const listUrl = 'https://www.google.com/maps/placelists/list/ListId';
  const job = await runImport(await server.signIn(), `${listUrl}?token=secret`, {
    kind: 'mapList',
  });
  expect(job.input).toBe(listUrl);
});

test('attempts are rate-limited even when none counts', async () => {
  const user = await server.signIn();
  for (let count = 0; count < 60; count++) await requestImport(user, '');
  expect((await requestImport(user, CAPTION)).status).toBe(429);
});

describe('a page from the phone', () => {
  async function submitPage(user: TestUser, jobId: string, html: string) {
    await user.post(`/imports/${jobId}/page`, { html });
    return waitForImport(user, jobId);
  }

  test('completes a job whose post was refused to the server', async () => {
    const user = await server.signIn();
    const { id, devicePageUrl } = await runImport(user, REFUSED_URL);

    expect(devicePageUrl).toBe(`${REFUSED_URL}embed/captioned/`);
    expect(await submitPage(user, id, EMBED_PAGE)).toMatchObject({
      status: 'review',
      error: null,
      sourceUrl: REFUSED_URL,
      candidates: [{ rawName: 'Kumoya Ramen' }],
    });
  });

  test('is asked for once more, as the post page, and then no longer', async () => {
    const user = await server.signIn();
    const { id } = await runImport(user, REFUSED_URL);

    expect(await submitPage(user, id, LOGIN_PAGE)).toMatchObject({ devicePageUrl: REFUSED_URL });
    expect(await submitPage(user, id, LOGIN_PAGE)).toMatchObject({
      status: 'failed',
      devicePageUrl: null,
    });
  });

  test('does not change a job in review', async () => {
    const user = await server.signIn();
    const job = await runImport(user, CAPTION);
    expect(await submitPage(user, job.id, EMBED_PAGE)).toEqual(job);
  });
});

describe('unfinished imports', () => {
  test('exclude jobs that failed, found nothing or were confirmed', async () => {
    const user = await server.signIn();
    const { id } = await runImport(user, CAPTION);
    await runImport(user, REFUSED_URL);
    await runImport(user, 'what a lovely day');
    await user.post(`/imports/${(await runImport(user, POST_URL)).id}/confirm`, {});

    expect((await user.get('/imports')).body.imports).toMatchObject([{ id, candidateCount: 3 }]);
  });

  test('can be discarded', async () => {
    const user = await server.signIn();
    await user.delete(`/imports/${(await runImport(user, CAPTION)).id}`);
    expect((await user.get('/imports')).body.imports).toEqual([]);
  });

  test('cannot be read by another user', async () => {
    const [owner, stranger] = [await server.signIn(), await server.signIn()];
    const { id } = await runImport(owner, CAPTION);
    expect((await stranger.get(`/imports/${id}`)).status).toBe(404);
  });

  test('cannot be discarded by another user', async () => {
    const [owner, stranger] = [await server.signIn(), await server.signIn()];
    const { id } = await runImport(owner, CAPTION);

    await stranger.delete(`/imports/${id}`);

    expect((await owner.get(`/imports/${id}`)).status).toBe(200);
  });

  test('are deleted after 30 days', async () => {
    const user = await server.signIn();
    await runImport(user, CAPTION);
    server.clock.advanceBy(31 * DAY_MS);
    const { id } = await runImport(user, CAPTION);

    await deleteOldJobs(server);

    expect((await user.get('/imports')).body.imports).toMatchObject([{ id }]);
  });
});
