import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { memoryStorage, renderApp, tap } from './support';

test("First run starts in the phone's language and currency, and leads to Explore", async () => {
  const { storage } = renderApp({
    storage: memoryStorage(),
    locale: { languageCode: 'tr', currencyCode: 'CHF' },
  });
  await tap('Koyu', 'radio');
  await tap('Keşfetmeye başla');

  expect(await screen.findByRole('tab', { name: 'Keşfet', selected: true })).toBeOnTheScreen();
  expect(storage.read('settings')).toMatchObject({
    firstRunDone: true,
    lang: 'tr',
    theme: 'dark',
    homeCurrency: 'CHF',
  });
});

test("a search leads to a place, whose directions open in this phone's maps app", async () => {
  const { links } = renderApp();
  fireEvent.changeText(await screen.findByLabelText('Search the guide'), 'uchisar kalesi');
  await screen.findByText(/^[1-9]\d* results?$/);
  await tap('Uçhisar Castle');
  await tap('Directions');
  await tap('Walk');

  expect(links.open).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=38.63044,34.80532&dirflg=w',
      android: 'https://www.google.com/maps/dir/?api=1&destination=38.63044,34.80532&travelmode=walking',
    }),
  );
});

test.each(['Plan', 'Balloons', 'Map', 'Tools', 'Book'])(
  'the %s tab opens offline, with 112 two taps away',
  async (tab) => {
    const { links } = renderApp({ adapters: { location: { access: async () => 'off' } } });
    await tap(tab, 'tab');
    await screen.findByRole('heading', { name: tab });
    await tap('Safety');
    await tap('Call 112');

    expect(links.open).toHaveBeenCalledWith('tel:112');
  },
);
