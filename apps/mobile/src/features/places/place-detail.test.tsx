import DateTimePicker from '@react-native-community/datetimepicker';
import type { Place } from '@restaurant-list/core/place';
import type { Visit } from '@restaurant-list/core/visit';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { buildPlace, buildVisit } from '../../../../server/test/builders';
import { pressButton } from '../../../test/press-button';
import { buildUser, renderApp } from '../../../test/render-app';
import { createSyncHandler } from '../../../test/sync-handler';

const providerPlaceId = 'p_sole';

async function renderPlace(
  overrides: Partial<Place> = {},
  visits: Visit[] = [],
  path = `/place?id=${providerPlaceId}`,
) {
  const user = buildUser();
  const places = [buildPlace({ providerPlaceId, ...overrides })];
  await renderApp({
    path,
    user,
    apiHandlers: { 'POST /sync': createSyncHandler({ user, places, visits }) },
  });
}

test('a visit takes the local calendar date from the native picker', async () => {
  await renderPlace();
  await pressButton('Log visit');

  fireEvent.press(screen.getByRole('radio', { name: '4 stars' }));
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    new Date(2024, 11, 31, 23, 30),
  );
  await pressButton('Save visit');

  expect(await screen.findByText('Dec 31, 2024')).toBeOnTheScreen();
});

test('a visit needs a rating', async () => {
  await renderPlace();
  await pressButton('Log visit');

  await pressButton('Save visit');

  expect(await screen.findByText('Choose a rating')).toBeOnTheScreen();
});

test('a typed comment is kept when the user declines to discard it', async () => {
  await renderPlace();
  await pressButton('Log visit');
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Great tiramisu');

  await pressButton('Close');
  await pressButton('Cancel');

  expect(await screen.findByDisplayValue('Great tiramisu')).toBeOnTheScreen();
});

test('a visit can be deleted', async () => {
  await renderPlace({}, [buildVisit(providerPlaceId, { comment: 'Slow service' })]);

  await pressButton(/Slow service/);
  await pressButton('Delete visit');

  expect(await screen.findByText('Not visited yet')).toBeOnTheScreen();
});

test('a note over the limit is kept in the field with an error', async () => {
  const longNote = 'x'.repeat(1001);
  await renderPlace();

  fireEvent.changeText(await screen.findByLabelText('Note'), longNote);

  expect(await screen.findByText('Use at most 1,000 characters')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(longNote);
});

test.each([
  ['Keep both', 'Book ahead\nCash only'],
  ['Use this', 'Cash only'],
  ['Discard', 'Book ahead'],
])('"%s" resolves a conflicting note', async (choice, expectedNote) => {
  await renderPlace({ note: 'Book ahead', conflictingNotes: ['Cash only'] });

  await pressButton(choice);

  expect(await screen.findByDisplayValue(expectedNote)).toBeOnTheScreen();
  expect(screen.queryByText('Another version of this note')).toBeNull();
});

test('deleting a place with an unsaved note can be undone', async () => {
  await renderPlace();
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Book ahead');

  await pressButton('Delete place');
  await pressButton('Delete');

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('the cuisine can be changed', async () => {
  await renderPlace({ type: '' });

  await pressButton(/Cuisine/);
  fireEvent.press(screen.getByRole('radio', { name: 'Pizza' }));

  expect(await screen.findByText('Pizza · Monti')).toBeOnTheScreen();
});

test('a place can be marked closed', async () => {
  await renderPlace();

  fireEvent.press(await screen.findByRole('switch', { name: 'Permanently closed' }));

  expect(await screen.findByText('Closed · Italian · Monti')).toBeOnTheScreen();
});

test.each([
  ['Open in maps', 'https://maps.apple.com/?ll=41.9,12.49&q=Salt%20%26%20Straw'],
  ['Website', 'https://salt.example/menu'],
  ['Call', 'tel:+39065550100'],
  ['Open on posts.example', 'https://www.posts.example/1'],
])('"%s" opens %s', async (label, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderPlace({
    name: 'Salt & Straw',
    website: 'salt.example/menu',
    phone: '+39 06 555 0100; +39 06 555 0101',
    tips: [{ text: 'Best gelato', url: 'https://www.posts.example/1' }],
  });

  await pressButton(label);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test('the food history groups visits by month, newest first', async () => {
  const visits = ['2025-01-10', '2025-03-02', '2025-03-20'].map((date) =>
    buildVisit(providerPlaceId, { date }),
  );
  await renderPlace({}, visits, '/history');

  const headings = await screen.findAllByText(/2025/);

  expect(headings.map((heading) => heading.props.children)).toEqual(['March 2025', 'January 2025']);
});
