import type { Edit } from '@restaurant-list/core/edit';
import type { Place } from '@restaurant-list/core/place';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { buildPlace } from '../../../../server/test/builders';
import { buildList } from '../../../test/builders';
import { grantLocation } from '../../../test/location';
import { pressButton } from '../../../test/press-button';
import { buildUser, renderApp } from '../../../test/render-app';
import { createSyncHandler } from '../../../test/sync-handler';

const LIST = buildList({ name: 'Date nights' });

afterEach(() => act(async () => focusManager.setFocused(undefined)));

/** Searches for `query`, and returns a function that lists the edits that the server received. */
async function searchPlaces(query: string, places: Place[] = []): Promise<() => Edit[]> {
  const user = buildUser();
  const handleSync = jest.fn(createSyncHandler({ user, places, lists: [LIST] }));
  await renderApp({ path: '/add', user, apiHandlers: { 'POST /sync': handleSync } });
  fireEvent.changeText(await screen.findByLabelText('Restaurant name'), query);
  return () =>
    handleSync.mock.calls.flatMap(([{ body }]) => body.mutations.map(({ edit }) => edit));
}

test('the result nearest to the user comes first', async () => {
  grantLocation({ lat: 51.5, lng: -0.12 });

  await searchPlaces('sole');

  const [nearest] = await screen.findAllByRole('button', { name: /Trattoria Sole/ });
  expect(nearest).toHaveTextContent(/London/);
});

test('picking a result saves the place at once', async () => {
  const getEdits = await searchPlaces('etoile');

  await pressButton(/Café Étoile/);

  await waitFor(() =>
    expect(getEdits()).toMatchObject([
      { type: 'place.save', details: { providerPlaceId: 'p_etoile' } },
    ]),
  );
});

test("the cuisine is pre-filled from the result's type", async () => {
  await searchPlaces('kumo');

  await pressButton(/Kumo Ramen/);

  expect(screen.getByLabelText('Japanese')).toBeChecked();
});

test('Done saves the note, cuisine and list', async () => {
  const getEdits = await searchPlaces('kumo');
  await pressButton(/Kumo Ramen/);

  fireEvent.changeText(screen.getByLabelText('Note'), 'Order the shio');
  fireEvent.press(screen.getByLabelText('Bar'));
  fireEvent.press(screen.getByText('Date nights'));
  await pressButton('Done');

  await waitFor(() =>
    expect(getEdits()).toMatchObject([
      { type: 'place.save' },
      { type: 'place.setNote', note: 'Order the shio' },
      { type: 'place.setCuisine', cuisine: 'bar' },
      { type: 'list.addEntries', listId: LIST.id },
    ]),
  );
});

test('a note is saved each time the app moves to the background', async () => {
  const getEdits = await searchPlaces('kumo');
  await pressButton(/Kumo Ramen/);

  for (const note of ['Order', 'Order the shio']) {
    fireEvent.changeText(screen.getByLabelText('Note'), note);
    await act(async () => focusManager.setFocused(false));
    await act(async () => focusManager.setFocused(true));
  }

  expect(getEdits().slice(1)).toMatchObject([
    { note: 'Order', previousNote: '' },
    { note: 'Order the shio', previousNote: 'Order' },
  ]);
});

test('picking a saved place opens it instead of saving it again', async () => {
  const getEdits = await searchPlaces('kumo', [buildPlace({ providerPlaceId: 'p_kumo' })]);

  await pressButton(/Kumo Ramen/);

  expect(screen).toHavePathnameWithParams('/place?id=p_kumo');
  expect(getEdits()).toEqual([]);
});
