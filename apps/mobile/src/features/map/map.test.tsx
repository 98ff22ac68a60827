import { LogManager } from '@maplibre/maplibre-react-native';
import * as Location from 'expo-location';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { buildPlace } from '../../../../server/test/builders';
import { buildUser, renderApp } from '../../../test/render-app';
import { createSyncHandler } from '../../../test/sync-handler';

async function renderMap() {
  const user = buildUser();
  await renderApp({
    user,
    apiHandlers: {
      'POST /sync': createSyncHandler({ user, places: [buildPlace({ name: 'Forno Luna' })] }),
      'GET /map-styles/light': () => ({
        version: 8,
        glyphs: 'http://localhost/fonts',
        sources: {},
        layers: [],
      }),
    },
  });
  fireEvent(await screen.findByLabelText('Search your places'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 760 } },
  });
  await screen.findByLabelText('Map with 1 place');
}

function getMarkerSource() {
  return screen.UNSAFE_getByProps({ id: 'markers' });
}

test('pressing a marker opens the place card', async () => {
  await renderMap();
  const { features } = getMarkerSource().props.data;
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
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 48.86, longitude: 2.35 },
  });
  await renderMap();
  await waitFor(() =>
    expect(screen.UNSAFE_getByType('Camera').props.initialViewState.center).toEqual([2.35, 48.86]),
  );
});
