import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import MapView, { Circle, Marker, Polyline } from 'react-native-maps';
import { adapter as google } from '../src/device/googleMap/adapter';
// Compiled up front: with an empty cache, Reanimated takes longer than a query waits.
import '../src/gestures/parts';
import { renderApp, tap } from './support';

const FIX = { lat: 38.6431, lon: 34.8289, accuracyM: 8, at: new Date('2027-05-10T07:00:00Z') };

async function openMap({ online, googleMap = google }) {
  const stopWatching = jest.fn();
  const listeners = [];
  const location = { access: async () => 'on', lastKnown: async () => FIX, watch: async () => stopWatching };
  const network = { isOnline: async () => online, watch: (listener) => (listeners.push(listener), () => {}) };
  renderApp({ adapters: { location, network, googleMap } });
  await tap('Map', 'tab');
  for (const part of ['map-frame', 'map-opening']) {
    fireEvent(await screen.findByTestId(part), 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } },
    });
  }
  await screen.findByLabelText('Your position');
  return { stopWatching, loseSignal: () => act(() => listeners.forEach((listener) => listener(false))) };
}

test("a build with no key never mounts Google's view, and location stops on leaving the map", async () => {
  const { stopWatching } = await openMap({ online: true });
  expect(screen.getByTestId('tile-map')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  expect(stopWatching).not.toHaveBeenCalled();

  await tap('Explore', 'tab');
  await waitFor(() => expect(stopWatching).toHaveBeenCalledTimes(1));
});

test("online with a key, Google's view alone gets the same layers, until the signal goes", async () => {
  const { loseSignal } = await openMap({ online: true, googleMap: { ...google, hasKey: () => true } });
  fireEvent(screen.UNSAFE_getByType(MapView), 'mapReady');
  expect(screen.queryByTestId('tile-map')).toBeNull();
  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    radius: 8,
    center: { latitude: FIX.lat, longitude: FIX.lon },
  });
  expect(screen.UNSAFE_getAllByType(Polyline).length).toBeGreaterThan(1);

  const pin = screen
    .UNSAFE_getAllByType(Marker)
    .find(({ props }) => props.accessibilityLabel === 'Trail: Zemi Valley walk');
  fireEvent.press(pin);
  await tap('Follow trail');

  loseSignal();
  expect(await screen.findByTestId('tile-map')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  expect(screen.getByRole('button', { name: 'Stop following' })).toBeOnTheScreen();
});
