import { DAY_MS } from '@restaurant-list/core/time';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { addFollower, addMember, addPlacesToList } from '../../../test/share-list';
import { seedList, seedPlaces, submitEdits } from '../../../test/submit-edits';
import { startTestServer } from '../../../test/test-server';
import { openTestSocket, subscribeToUpdates } from '../../../test/test-socket';
import { CLOSE_CODES } from './live-socket';

// Every write goes to `server` and every socket to `socketServer`, a second instance.
const server = await startTestServer();
const socketServer = await startTestServer({ databaseUrl: server.databaseUrl });
afterAll(async () => {
  await socketServer.stop();
  await server.stop();
});

async function arrangeSubscriber(grantAccess: typeof addFollower) {
  const [owner, friend] = await Promise.all([server.signIn(), server.signIn()]);
  await server.grantPremium(owner.id);
  const listId = await seedList(owner, { isCollaborative: true });
  await grantAccess(owner, listId, friend);
  return { owner, friend, listId, socket: await subscribeToUpdates(socketServer.url, friend) };
}

describe('the upgrade', () => {
  test('needs a session', async () => {
    await expect(openTestSocket(socketServer.url, {})).rejects.toThrow('401');
  });

  test('accepts the cookie from its own origin', async () => {
    const { token } = await server.signIn();
    const headers = { cookie: `session=${token}`, origin: socketServer.url };
    const socket = await openTestSocket(socketServer.url, headers);
    expect(await socket.waitForPoke()).toEqual({ type: 'poke', listIds: [] });
  });

  test('refuses the cookie from another origin', async () => {
    const { token } = await server.signIn();
    const headers = { cookie: `session=${token}`, origin: 'https://other.example' };
    await expect(openTestSocket(socketServer.url, headers)).rejects.toThrow('403');
  });
});

describe('a poke', () => {
  test('names the list that changed, and nothing else', async () => {
    const { owner, listId, socket } = await arrangeSubscriber(addFollower);
    await addPlacesToList(owner, listId, ['Sole']);
    expect(await socket.waitForPoke(listId)).toEqual({ type: 'poke', listIds: [listId] });
  });

  test("reaches the user's other devices after a private edit", async () => {
    const user = await server.signIn();
    const socket = await subscribeToUpdates(socketServer.url, user);
    await seedPlaces(user, [{}]);
    expect((await socket.waitForPoke()).listIds).toEqual([]);
  });

  test('arrives for a list that was followed after connecting', async () => {
    const { owner, friend, socket } = await arrangeSubscriber(addFollower);
    const laterListId = await seedList(owner);
    await addFollower(owner, laterListId, friend);
    await socket.waitForPoke(laterListId);

    await addPlacesToList(owner, laterListId, ['Sole']);

    expect((await socket.waitForPoke()).listIds).toEqual([laterListId]);
  });

  test('names every list after a reconnect to another instance', async () => {
    const { friend, listId, socket } = await arrangeSubscriber(addFollower);
    socket.close();
    const newSocket = await openTestSocket(server.url, { authorization: `Bearer ${friend.token}` });
    expect((await newSocket.waitForPoke()).listIds).toEqual([listId]);
  });
});

describe('losing a list', () => {
  type Subscriber = Awaited<ReturnType<typeof arrangeSubscriber>>;
  const removeMember = ({ owner, friend, listId }: Subscriber) =>
    owner.delete(`/lists/${listId}/members/${friend.id}`);
  const removeFollowers = ({ owner, listId }: Subscriber) =>
    owner.post(`/lists/${listId}/links/share/revoke`, { removeFollowers: true });
  const unfollowList = ({ friend, listId }: Subscriber) => friend.delete(`/lists/${listId}/follow`);

  test.each([
    ['as a removed member', addMember, removeMember],
    ['as a removed follower', addFollower, removeFollowers],
    ['by unfollowing', addFollower, unfollowList],
  ])('%s ends its pokes after a final one', async (_description, grantAccess, revokeAccess) => {
    const subscriber = await arrangeSubscriber(grantAccess);
    const { owner, friend, listId, socket } = subscriber;
    await revokeAccess(subscriber);
    await socket.waitForPoke(listId);

    await addPlacesToList(owner, listId, ['Sole']);
    // Notifications arrive in commit order, so a poke for the addition would precede this one.
    const ownListId = await seedList(friend);

    expect((await socket.waitForPoke()).listIds).toEqual([ownListId]);
  });

  test('by its deletion pokes the followers', async () => {
    const { owner, listId, socket } = await arrangeSubscriber(addFollower);
    await submitEdits(owner, { type: 'list.delete', listId });
    expect((await socket.waitForPoke(listId)).listIds).toEqual([listId]);
  });
});

describe('the end of a session', () => {
  test('by sign-out closes its socket', async () => {
    const { friend, socket } = await arrangeSubscriber(addFollower);
    await friend.delete('/auth/session');
    expect(await socket.closeCode).toBe(CLOSE_CODES.sessionEnded);
  });

  test('by account deletion closes its socket', async () => {
    const { friend, socket } = await arrangeSubscriber(addFollower);
    await friend.delete('/me');
    expect(await socket.closeCode).toBe(CLOSE_CODES.sessionEnded);
  });

  test('by expiry closes its socket in place of the next poke', async ({ onTestFinished }) => {
    const { owner, listId, socket } = await arrangeSubscriber(addFollower);
    socketServer.clock.advanceBy(91 * DAY_MS);
    onTestFinished(() => socketServer.clock.advanceBy(-91 * DAY_MS));
    await addPlacesToList(owner, listId, ['Sole']);
    expect(await socket.closeCode).toBe(CLOSE_CODES.sessionEnded);
  });

  test("leaves the sockets of the user's other sessions open", async () => {
    const { owner, friend, listId, socket } = await arrangeSubscriber(addFollower);
    const otherDevice = await server.signIn(friend.email);
    await otherDevice.delete('/auth/session');
    await addPlacesToList(owner, listId, ['Sole']);
    expect((await socket.waitForPoke(listId)).listIds).toEqual([listId]);
  });
});

describe('after the database drops the LISTEN connection', () => {
  function terminateListeners() {
    return sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'restaurant-list-listener'
    `.execute(server.database);
  }

  test('every socket is poked for what it may have missed', async () => {
    const { listId, socket } = await arrangeSubscriber(addFollower);
    await terminateListeners();
    expect((await socket.waitForPoke(listId)).listIds).toEqual([listId]);
  });

  test('later changes arrive again', async () => {
    const { owner, listId, socket } = await arrangeSubscriber(addFollower);
    await terminateListeners();
    await socket.waitForPoke(listId);
    await addPlacesToList(owner, listId, ['Sole']);
    expect((await socket.waitForPoke()).listIds).toEqual([listId]);
  });
});
