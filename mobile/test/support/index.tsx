import { configure, fireEventAsync, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { RETURNING_VISITOR } from '../../../test/support/returningVisitor';
import { App } from '../../src/App';
import { phone } from '../../src/device/phone';
import { memoryStorage } from './memoryStorage';

export { memoryStorage, RETURNING_VISITOR };

configure({ asyncUtilTimeout: 60_000 });

beforeEach(() => {
  // The whole app runs on real timers, so loads and animations rightly draw between a test's steps, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, 'error').mockClear();
});

// A boundary would otherwise hide a part's crash from the test.
afterEach(() => expect(console.error).not.toHaveBeenCalled());

const NO_SIGNAL = { isOnline: async () => false, watch: () => () => {} };

/** The whole app on an offline phone. Adapters that are not handed in are the real ones, on jest-expo's native mocks. */
export function renderApp({
  storage = memoryStorage({ settings: RETURNING_VISITOR }),
  adapters = {},
  locale = { languageCode: 'en', currencyCode: 'GBP' },
  now = '2027-05-10T07:00:00Z',
} = {}) {
  const handedIn = Object.entries({ network: NO_SIGNAL, ...adapters }).map(([name, adapter]) => [
    name,
    async () => ({ adapter }),
  ]);
  const links = {
    open: jest.fn(async () => {}),
    openAppSettings: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
  };
  const device = {
    links,
    storage,
    system: { newId: randomUUID, locales: () => [locale] },
    lazy: { ...phone.lazy, ...Object.fromEntries(handedIn) },
  };
  render(<App device={device} clock={{ now: () => new Date(now) }} apiUrl="http://127.0.0.1:9" />);
  return { links, storage };
}

export async function tap(name, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}
