import { randomUUID } from 'node:crypto';
import type { ListEntry } from '@restaurant-list/core/list';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';
import { buildPlace } from '../../../../server/test/builders';
import { buildList, TIMESTAMP } from '../../../test/builders';
import { pressButton } from '../../../test/press-button';
import { buildUser, renderApp } from '../../../test/render-app';
import { createSyncHandler } from '../../../test/sync-handler';

const listId = randomUUID();
const friendId = randomUUID();

/** Renders `path` for a user who has `role` in a list with one entry, which a friend added. */
async function renderList(role: 'owner' | 'member', path = `/list/${listId}`) {
  const user = buildUser();
  const list = buildList({
    id: listId,
    role,
    isCollaborative: true,
    ownerId: role === 'owner' ? user.id : randomUUID(),
    members: [{ id: friendId, displayName: 'Grace' }],
  });
  const entry: ListEntry = {
    listId,
    placeRef: buildPlace({ name: 'Aroma' }),
    addedBy: friendId,
    addedAt: TIMESTAMP,
  };
  await renderApp({
    path,
    user,
    apiHandlers: { 'POST /sync': createSyncHandler({ user, lists: [list], entries: [entry] }) },
  });
}

test('sorting by distance is hidden without a location', async () => {
  await renderList('owner', '/my-lists');

  await pressButton('Recently added');

  expect(screen.getByRole('radio', { name: 'Rating' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Distance' })).toBeNull();
});

test('a list needs a name', async () => {
  await renderList('owner', '/my-lists');

  await pressButton('New list');
  await pressButton('Create list');

  expect(await screen.findByText('Give the list a name')).toBeOnTheScreen();
});

test('the collaborative switch takes a free user to the Paywall', async () => {
  await renderList('owner', '/my-lists');
  await pressButton('New list');

  fireEvent.press(screen.getByRole('switch', { name: /Collaborative/ }));

  expect(screen).toHavePathname('/paywall');
});

test('the owner renames a list', async () => {
  await renderList('owner');
  await pressButton('Edit list');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Roman holiday');
  await pressButton('Save');

  expect(await screen.findByText('Roman holiday')).toBeOnTheScreen();
});

test('a collaborative entry names who added it', async () => {
  await renderList('member');

  expect(await screen.findByText('Added by Grace')).toBeOnTheScreen();
});

test.each([
  ['owner', false],
  ['member', true],
] as const)("for the %s, removing a friend's entry is disabled: %s", async (role, disabled) => {
  await renderList(role);

  await pressButton('Select');
  fireEvent.press(screen.getByRole('checkbox', { name: /Aroma/ }));

  expect(screen.getByRole('button', { name: 'Remove', disabled })).toBeOnTheScreen();
});

test("saving a friend's entry lets the user log visits to it", async () => {
  await renderList('member');

  fireEvent.press(await screen.findByText('Aroma'));
  await pressButton('Save to my places');

  expect(await screen.findByRole('button', { name: 'Log visit' })).toBeOnTheScreen();
});

test('a dialog over a sheet shares its native modal', async () => {
  await renderList('member');
  await pressButton(/Members/);

  await pressButton('Leave list');

  expect(screen.getByText('Leave this list?')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});
