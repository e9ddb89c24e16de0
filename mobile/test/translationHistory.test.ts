import { expect, test } from 'vitest';
import { createStores } from '../src/stores/createStores';
import { MAX_SAVED_TRANSLATIONS, translationsStore, withJob } from '../src/stores/translations';
import { memoryStorage } from './support/memoryStorage';

const job = (number, text) => ({
  id: `${number}`,
  kind: 'text',
  createdAt: new Date(number * 1000).toISOString(),
  sourceText: text,
  sourceLang: 'ko',
  targetLang: 'zh',
  translation: text,
  dishes: [],
});

test('600 long translations leave both the history and a route readable under a 2 MB limit', async () => {
  const storage = memoryStorage({ routes: ['Day one'] });
  const { getItem } = storage;
  storage.getItem = async (key) => {
    const value = await getItem(key);
    if (Buffer.byteLength(value ?? '') > 2_000_000) throw new Error('Row too big to fit into CursorWindow');
    return value;
  };
  const history = createStores({ storage, system: {} }).open(translationsStore);
  const numbers = Array.from({ length: 600 }, (_, index) => index + 1);
  const saves = numbers.map((number) =>
    history.update((jobs) => withJob(jobs, job(number, '한'.repeat(4000)))),
  );
  expect(await Promise.all(saves)).not.toContain(false);

  const restarted = createStores({ storage, system: {} });
  const reopened = restarted.open(translationsStore);
  await reopened.loaded;
  expect(restarted.trouble.getState().unreadable).toBe(false);
  expect(reopened.state.getState()[0].id).toBe('600');
  expect(storage.read('routes')).toEqual(['Day one']);
});

test('the oldest short translations make room too', () => {
  const kept = Array.from({ length: 150 }, (_, number) => job(number, '네')).reduce(withJob, []);
  expect([kept.length, kept[0].id, kept.at(-1).id]).toEqual([MAX_SAVED_TRANSLATIONS, '149', '50']);
});

test('a translation made after the clock was set back is kept in a full history', () => {
  const full = Array.from({ length: MAX_SAVED_TRANSLATIONS }, (_, number) => job(number + 10, '네'));
  const ids = withJob(full, job(1, '네')).map(({ id }) => id);
  expect([ids.length, ...ids.slice(-2)]).toEqual([MAX_SAVED_TRANSLATIONS, '11', '1']);
});
