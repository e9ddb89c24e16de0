import { expect, test } from 'vitest';
import { checkCatalogue } from '../scripts/checkCatalogue';

const english = {
  plan: {
    hello: 'Welcome back, dear {{name}}',
    museum: 'Museum',
    stops_one: 'One stop',
    stops_other: '{{count}} stops',
  },
};
const russian = {
  hello: 'С возвращением, {{name}}',
  museum: 'Музей',
  stops_one: '{{count}} точка',
  stops_few: '{{count}} точки',
  stops_many: '{{count}} точек',
  stops_other: '{{count}} точки',
};

test('a whole catalogue passes, and a word may be the same as in English', () => {
  const german = {
    hello: 'Willkommen, {{name}}',
    museum: 'Museum',
    stops_one: 'Ein Stopp',
    stops_other: '{{count}} Stopps',
  };
  expect(checkCatalogue(english, { plan: russian }, 'ru')).toEqual([]);
  expect(checkCatalogue(english, { plan: german }, 'de')).toEqual([]);
});

test.each([
  [{ museum: '' }, 'plan.museum: missing'],
  [{ stops_few: '' }, 'plan.stops_few: missing'],
  [{ stops_one: 'Одна точка' }, 'plan.stops_one: needs {{count}}'],
  [{ hello: 'Привет, {{имя}}' }, 'plan.hello: its placeholders differ from the English'],
  [{ hello: english.plan.hello }, 'plan.hello: left in English'],
  [{ extra: 'Лишнее' }, 'plan.extra: not a key of this language'],
])('%j is refused', (change, fault) => {
  expect(checkCatalogue(english, { plan: { ...russian, ...change } }, 'ru')).toEqual([fault]);
});
