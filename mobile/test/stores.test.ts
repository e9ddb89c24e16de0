import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { routeOf } from '../../packages/shared/test/planner/fixtures';
import { createStores } from '../src/stores/createStores';
import { routesStore } from '../src/stores/routes';
import { memoryStorage } from './support/memoryStorage';

const names = {
  key: 'routes',
  version: 2,
  initial: () => [],
  parse(data, version) {
    if (!Array.isArray(data)) throw new Error('Not a list');
    return version === 1 ? data.map((name) => name.toUpperCase()) : data;
  },
  merge: (recovered, newer) => [...recovered, ...newer],
};

function open(storage) {
  const stores = createStores({ storage, system: {} });
  const store = stores.open(names);
  return { stores, store, add: (name) => store.update((list) => [...list, name]) };
}

async function afterRestart(storage) {
  const { store } = open(storage);
  await store.loaded;
  return store.state.getState();
}

test('an earlier version is migrated, and saved as the current one', async () => {
  const storage = memoryStorage({ routes: ['a'] });
  await open(storage).add('b');
  expect(JSON.parse(storage.values.get('periyol.routes'))).toEqual({ version: 2, data: ['A', 'b'] });
});

test('a change made during a slow read waits for it, and nothing is written meanwhile', async () => {
  const storage = memoryStorage({ routes: ['A', 'B'] });
  let finishReading;
  const reading = new Promise((resolve) => (finishReading = resolve));
  const setItem = vi.fn(storage.setItem);
  const early = open({ ...storage, setItem, getItem: (key) => reading.then(() => storage.getItem(key)) }).add(
    'early',
  );
  await new Promise((resolve) => setTimeout(resolve));
  expect(setItem).not.toHaveBeenCalled();

  finishReading();
  await early;
  expect(await afterRestart(storage)).toEqual(['A', 'B', 'early']);
});

describe('an unreadable value', () => {
  test.each([
    ['cut off by a kill', '{"version":2,"data":["A'],
    ['of the wrong shape', '{"version":2,"data":7}'],
    ['from a later release', '{"version":3,"data":["A"]}'],
    ['with no version', '["A"]'],
    ['that is null', 'null'],
  ])('%s is kept and reported, and new work is saved beside it', async (_, damaged) => {
    const storage = memoryStorage();
    storage.values.set('periyol.routes', damaged);
    const { stores, add } = open(storage);

    expect(await add('new')).toBe(true);
    expect(stores.trouble.getState()).toEqual({ unreadable: true, unsaved: false });
    expect(storage.values.get('periyol.routes')).toBe(damaged);
    expect(await afterRestart(storage)).toEqual(['new']);
  });

  test('that can be read again is joined with what was saved meanwhile, once', async () => {
    const storage = memoryStorage({ routes: ['OLD'] });
    const getItem = (key) =>
      key === 'periyol.routes' ? Promise.reject(new Error('Row too big')) : storage.getItem(key);
    await open({ ...storage, getItem }).add('new');

    expect(await afterRestart(storage)).toEqual(['OLD', 'new']);
    expect(await afterRestart(storage)).toEqual(['OLD', 'new']);
  });

  test('that turns out to be nothing does not bring back what is deleted later', async () => {
    const storage = memoryStorage({ 'routes.spare': ['A'] });
    await open(storage).store.update(() => []);
    expect(await afterRestart(storage)).toEqual([]);
  });
});

test.each([
  ['joining the spare routes to the others', 0],
  ['clearing the spare ones', 1],
  ['saving a new route', 2],
])('a kill while %s leaves each saved route there once', async (_, changesBeforeKill) => {
  const [first, spare, unsaved] = [routeOf([[]]), routeOf([[]]), routeOf([[]])];
  const storage = memoryStorage({ routes: [first], 'routes.spare': [spare] });
  const openRoutes = (changes) => createStores({ storage: { ...storage, ...changes } }).open(routesStore);

  await new Promise((onKilled) => {
    let left = changesBeforeKill;
    const mortal =
      (change) =>
      (...call) =>
        left-- > 0 ? change(...call) : new Promise(() => onKilled());
    const routes = openRoutes({ setItem: mortal(storage.setItem), removeItem: mortal(storage.removeItem) });
    void routes.update((saved) => [unsaved, ...saved]);
  });

  const restarted = openRoutes();
  await restarted.loaded;
  expect(restarted.state.getState()).toEqual([spare, first]);
});

test('a save refused by full storage is reported, stays in memory, and can be tried again', async () => {
  const storage = memoryStorage({ routes: ['A'] });
  const setItem = vi.fn(storage.setItem).mockRejectedValueOnce(new Error('disk is full'));
  const { stores, store, add } = open({ ...storage, setItem });

  expect(await add('b')).toBe(false);
  expect(stores.trouble.getState().unsaved).toBe(true);
  expect(store.state.getState()).toEqual(['A', 'b']);

  stores.retrySaving();
  await vi.waitFor(() => expect(stores.trouble.getState().unsaved).toBe(false));
  expect(storage.read('routes')).toEqual(['A', 'b']);
});

test('a value too large for Android to read back is refused, and the saved one stands', async () => {
  const storage = memoryStorage({ routes: ['A'] });
  expect(await open(storage).add('길'.repeat(700_000))).toBe(false);
  expect(await afterRestart(storage)).toEqual(['A']);
});

test('a wipe leaves only the kept stores, even if a late reply tries to write', async () => {
  const storage = memoryStorage({
    routes: ['A'],
    'routes.spare': ['B'],
    settings: {},
    pendingDeletions: ['id'],
  });
  const { stores, add } = open(storage);
  await stores.wipe(['pendingDeletions']);
  await add('late');
  await stores.open({ ...names, key: 'lastValues' }).update(() => ['late']);
  expect([...storage.values.keys()]).toEqual(['periyol.pendingDeletions']);
});

test('a wipe that fails part-way keeps the settings, and later changes are still saved', async () => {
  const storage = memoryStorage({ routes: ['A'], stay: {}, settings: { firstRunDone: true } });
  const { removeItem } = storage;
  storage.removeItem = (key) => (key === 'periyol.stay' ? Promise.reject(new Error('I/O')) : removeItem(key));
  const { stores, add } = open(storage);
  await expect(stores.wipe()).rejects.toThrow('I/O');
  expect(storage.read('settings')).toEqual({ firstRunDone: true });
  await add('B');
  expect(await afterRestart(storage)).toContain('B');
});

test('one damaged route hides none of the others, which can still be edited and deleted', async () => {
  const [first, second] = [randomUUID(), randomUUID()].map((id) => ({ ...routeOf([[]]), id }));
  const storage = memoryStorage({ routes: [first, { name: 'Damaged' }, second] });
  const saved = storage.values.get('periyol.routes');
  const start = async () => {
    const stores = createStores({ storage, system: {} });
    const routes = stores.open(routesStore);
    await routes.loaded;
    expect(stores.trouble.getState().unreadable).toBe(true);
    return routes;
  };

  const routes = await start();
  expect(routes.state.getState()).toEqual([first, second]);
  await routes.update((list) => list.slice(1));
  expect((await start()).state.getState()).toEqual([second]);
  expect(storage.values.get('periyol.routes')).toBe(saved);
});
