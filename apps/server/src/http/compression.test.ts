import { afterAll, expect, test } from 'vitest';
import { seedPlaces } from '../../test/submit-edits';
import { startTestServer } from '../../test/test-server';

const server = await startTestServer();
afterAll(() => server.stop());
const user = await server.signIn();
await seedPlaces(user, Array(20).fill({ note: 'n'.repeat(1000) }));

test.each(['/exports/csv', '/exports/geojson'])('a large %s is compressed', async (path) => {
  expect((await user.get(path)).headers.get('content-encoding')).toBe('gzip');
});

test('a small response is not compressed', async () => {
  expect((await user.get('/me')).headers.get('content-encoding')).toBeNull();
});
