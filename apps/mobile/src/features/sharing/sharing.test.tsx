import { randomUUID } from 'node:crypto';
import type { ActivityItem } from '@restaurant-list/core/activity';
import { toPlaceRef } from '@restaurant-list/core/place';
import { focusManager } from '@tanstack/react-query';
import * as Clipboard from 'expo-clipboard';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { Share } from 'react-native';
import { buildPlaceDetails } from '../../../../server/test/builders';
import { buildList, TIMESTAMP } from '../../../test/builders';
import { FakeWebSocket } from '../../../test/fake-web-socket';
import { pressButton } from '../../../test/press-button';
import { buildUser, renderApp } from '../../../test/render-app';
import { createSyncHandler } from '../../../test/sync-handler';

jest.mock('expo-secure-store', () => ({ getItemAsync: async () => 'session-token' }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const LIST = buildList({ shareToken: 'share-token' });
const BULK_ADDITION: ActivityItem = {
  id: randomUUID(),
  list: LIST,
  authorName: 'Ben',
  isByViewer: false,
  addedAt: TIMESTAMP,
  entryCount: 40,
  places: [
    toPlaceRef(buildPlaceDetails({ name: 'Luna' })),
    toPlaceRef(buildPlaceDetails({ name: 'Sole' })),
  ],
  isUnread: true,
};

afterEach(() => act(() => focusManager.setFocused(undefined)));

describe('the share link', () => {
  async function openLinkSheet() {
    const user = buildUser({ id: LIST.ownerId, displayName: 'Ada' });
    await renderApp({
      user,
      path: `/list/${LIST.id}`,
      apiHandlers: { 'POST /sync': createSyncHandler({ user, lists: [LIST] }) },
    });
    await pressButton('Share list');
  }

  test('goes to the system share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openLinkSheet();
    await pressButton('Send link');
    expect(share).toHaveBeenCalledWith(
      { url: 'http://localhost/s/share-token' },
      { subject: 'Rome' },
    );
  });

  test('can be copied', async () => {
    await openLinkSheet();
    await pressButton('Copy link');
    await screen.findByText('Link copied');
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('http://localhost/s/share-token');
  });

  test('opens the list with a Follow button', async () => {
    await renderApp({
      path: '/s/share-token',
      apiHandlers: { 'GET /shares/share-token': () => ({ list: LIST, role: null, entries: [] }) },
    });
    expect(await screen.findByRole('button', { name: 'Follow' })).toBeOnTheScreen();
  });
});

describe('the socket', () => {
  async function openActivity(items: ActivityItem[] = []) {
    await renderApp({
      path: '/updates',
      apiHandlers: { 'GET /activity': () => ({ items, nextCursor: null, unreadCount: 0 }) },
    });
    await screen.findByText('Nothing new yet');
    return FakeWebSocket.getLatest();
  }

  test('carries the session token in a header and not in the URL', async () => {
    expect(await openActivity()).toMatchObject({
      url: 'ws://localhost/live',
      options: { headers: { authorization: 'Bearer session-token' } },
    });
  });

  test('refreshes Activity on a poke', async () => {
    const items: ActivityItem[] = [];
    const socket = await openActivity(items);
    items.push(BULK_ADDITION);
    socket.receiveMessage({ type: 'poke', listIds: [LIST.id] });
    expect(await screen.findByText('Luna, Sole and 38 more')).toBeOnTheScreen();
    expect(screen.getByText(/^Ben added 40 places to 🍝 Rome/)).toBeOnTheScreen();
  });

  test('closes in the background', async () => {
    const socket = await openActivity();
    act(() => focusManager.setFocused(false));
    expect(socket.isClosed).toBe(true);
  });

  test('reopens in the foreground', async () => {
    await openActivity();
    act(() => focusManager.setFocused(false));
    act(() => focusManager.setFocused(true));
    await waitFor(() => expect(FakeWebSocket.getLatest().isClosed).toBe(false));
  });
});
