import { once } from 'node:events';
import { request } from 'node:http';
import { afterAll, expect, test } from 'vitest';
import { submitEdit } from '../../test/submit-edits';
import { startTestServer, type TestUser } from '../../test/test-server';
import { MAX_PARALLEL_WRITES_PER_USER } from './write-queue';

const server = await startTestServer();
afterAll(() => server.stop());

function renameUser(user: TestUser) {
  return submitEdit(user, { type: 'user.setDisplayName', displayName: 'Ada' });
}

async function abortWrite({ token }: TestUser) {
  const write = request(`${server.url}/sync`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(write, 'continue');
  await once(write.destroy(), 'error');
}

test("one user's blocked writes leave database connections for another user", async () => {
  const [blockedUser, otherUser] = [await server.signIn(), await server.signIn()];

  const blockedWrites = await server.database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('users').where('id', '=', blockedUser.id).forUpdate().execute();
    const writes = Array.from({ length: 2 * server.pool.options.max }, () =>
      renameUser(blockedUser),
    );
    await blockedUser.get('/me');
    expect(await renameUser(otherUser)).toMatchObject({ status: 'applied' });
    return writes;
  });

  for (const outcome of await Promise.all(blockedWrites)) expect(outcome.status).toBe('applied');
});

test('an aborted write frees its slot', async () => {
  const user = await server.signIn();
  for (let count = 0; count <= MAX_PARALLEL_WRITES_PER_USER; count++) await abortWrite(user);
  expect(await renameUser(user)).toMatchObject({ status: 'applied' });
});
