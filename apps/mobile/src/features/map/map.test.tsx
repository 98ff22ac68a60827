import { LogManager } from '@maplibre/maplibre-react-native';
import * as Location from 'expo-location';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { buildPlace } from '../../../../server/test/builders';
import { grantLocation } from '../../../test/location';
import { buildUser, renderApp } from '../../../test/render-app';
import { createSyncHandler } from '../../../test/sync-handler';
import { storedMapView } from './last-map-view';

const BASE_STYLE = { version: 8, glyphs: 'http://localhost/fonts', sources: {}, layers: [] };

async function renderMap(styleResponse = Promise.resolve(BASE_STYLE)) {
  const user = buildUser();
  await renderApp({
    user,
    apiHandlers: {
      'POST /sync': createSyncHandler({ user, places: [buildPlace({ name: 'Forno Luna' })] }),
      'GET /map-styles/light': () => styleResponse,
    },
  });
  fireEvent(await screen.findByLabelText('Search your places'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 760 } },
  });
  await screen.findByLabelText('Map with 1 place');
  return user;
}

function getMap() {
  return screen.UNSAFE_getByType('Map');
}

function getMarkerSource() {
  return screen.UNSAFE_getByProps({ id: 'markers' });
}

test('pressing a marker opens the place card', async () => {
  await renderMap();
  const { features } = JSON.parse(getMarkerSource().props.data);
  fireEvent.press(getMarkerSource(), { nativeEvent: { features }, stopPropagation() {} });
  expect(await screen.findByText('Forno Luna')).toBeOnTheScreen();
});

test('the marker source needs no glyphs, which are unavailable offline', async () => {
  await renderMap();
  const layoutKeys = getMarkerSource()
    .findAllByType('Layer')
    .flatMap(({ props }) => Object.keys(props.layout ?? {}));
  expect(layoutKeys).toContain('icon-image');
  expect(layoutKeys).not.toContain('text-field');
});

test('a tile failure in the native log shows the banner', async () => {
  await renderMap();
  const [handleLog] = LogManager.onLog.mock.lastCall;
  act(() => void handleLog({ message: 'Failed to load tile 1/0/0 for source base: timeout' }));
  expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
});

test('the camera starts on the user when location is permitted', async () => {
  grantLocation({ lat: 48.86, lng: 2.35 });
  await renderMap();
  await waitFor(() =>
    expect(screen.UNSAFE_getByType('Camera').props.initialViewState.center).toEqual([2.35, 48.86]),
  );
});

test("reading the location unasked never opens Android's settings dialog", async () => {
  grantLocation({ lat: 48.86, lng: 2.35 });
  await renderMap();
  expect(Location.getCurrentPositionAsync.mock.lastCall).toMatchObject([
    { mayShowUserSettingsDialog: false },
  ]);
});

test('the blank style is replaced only after it has loaded', async () => {
  let sendStyle = () => {};
  await renderMap(new Promise((resolve) => (sendStyle = () => resolve(BASE_STYLE))));
  await act(async () => sendStyle());
  await act(() => jest.runOnlyPendingTimersAsync());
  expect(getMap().props.mapStyle).not.toHaveProperty('glyphs');

  fireEvent(getMap(), 'didFinishLoadingStyle');

  expect(getMap().props.mapStyle).toHaveProperty('glyphs');
});

test.each([
  { events: ['touchStart', 'regionDidChange'], isFixed: true },
  { events: ['regionDidChange'], isFixed: false },
])('after $events the stored view has isFixed $isFixed', async ({ events, isFixed }) => {
  const user = await renderMap();
  const nativeEvent = { center: [2.35, 48.86], zoom: 12, userInteraction: true };

  for (const event of events) fireEvent(getMap(), event, { nativeEvent });

  expect(storedMapView(user.id).load()).toMatchObject({ isFixed });
});
