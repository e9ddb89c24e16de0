import { isStaleFix } from '@periyol/shared/rules/map/positionFix';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { positionTracker } from '../src/services/positionTracker';

const SATELLITE_TIME = Date.parse('2027-05-10T07:00:00Z');

beforeEach(() => void vi.useFakeTimers({ now: SATELLITE_TIME }));
afterEach(() => void vi.useRealTimers());

async function track(access) {
  const phone = { access };
  const location = {
    access: async () => phone.access,
    lastKnown: async () => null,
    async watch(onFix) {
      phone.report = (seconds) =>
        onFix({ lat: 38.64, lon: 34.83, accuracyM: 5, at: new Date(SATELLITE_TIME + seconds * 1000) });
      return () => {};
    },
  };
  const { state, follow } = positionTracker({
    loadAdapter: async () => location,
    clock: { now: () => new Date() },
  });
  const release = follow(() => undefined);
  await vi.advanceTimersByTimeAsync(0);
  return { phone, state, release };
}

test('location that is switched on without leaving the screen is noticed', async () => {
  const { phone, state } = await track('off');
  phone.access = 'on';
  await vi.advanceTimersByTimeAsync(3000);
  expect(state.getState().access).toBe('on');
});

test('nothing is checked once the screen is left', async () => {
  (await track('off')).release();
  await vi.advanceTimersByTimeAsync(0);
  expect(vi.getTimerCount()).toBe(0);
});

test.each([-3, 3])(
  'with the clock %i hours out, only a fix known to be live is the present position',
  async (hours) => {
    vi.setSystemTime(SATELLITE_TIME + hours * 3_600_000);
    const { phone, state } = await track('on');
    const isStaleAfter = (seconds) => (phone.report(seconds), isStaleFix(state.getState().fix, new Date()));
    expect([-3600, -3600, 0].map(isStaleAfter)).toEqual([true, true, false]);
  },
);
