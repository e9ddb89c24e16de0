import { expect, test } from 'vitest';
import { createGlossaryMatcher } from '../src/rules/menu/matchGlossary';
import type { Foodstuff } from '../src/schemas/food';

const term = (turkish: string, usuallyContains: Foodstuff[] = [], aliases: string[] = []) => ({
  turkish,
  usuallyContains,
  aliases,
});
const match = createGlossaryMatcher([
  term('Testi kebabı', ['meat'], ['Çömlek kebabı']),
  term('Kebap', ['meat']),
  term('Mantı', ['wheat', 'meat']),
  term('Börek', ['wheat']),
  term('Çiğ köfte', ['wheat']),
  term('Peynir', ['milk']),
  term('Et', ['meat']),
  term('Su'),
  term('Bal'),
  term('Porsiyon'),
]);

test.each([
  ['TESTİ KEBABI', 'Testi kebabı'],
  ['testi kebap', 'Testi kebabı'],
  ['COMLEK KEBABI', 'Testi kebabı'],
  ['Patlıcan kebabı', 'Kebap'],
  ['KAYSERI MANTISI', 'Mantı'],
  ['Kol böreği', 'Börek'],
  ['Çiğköfte', 'Çiğ köfte'],
  ['Peynirler', 'Peynir'],
  ['Mantı 1,5 porsiyon', 'Mantı'],
])('%s is found as %s', (name, turkish) => {
  expect(match(name).entries[0]?.turkish).toBe(turkish);
});

test('the dish leads, and its filling adds to what it usually contains', () => {
  expect(match('Peynirli börek 2 adet')).toMatchObject({
    entries: [{ turkish: 'Börek' }, { turkish: 'Peynir' }],
    usuallyContains: ['wheat', 'milk'],
    complete: true,
  });
});

test('an unknown word makes a match incomplete', () => {
  expect(match('Ispanaklı börek').complete).toBe(false);
});

test.each(['Etsiz türlü', 'Balık', 'Sucuk', 'Mantar', 'constructor', ''])('%j finds nothing', (name) => {
  expect(match(name)).toEqual({ entries: [], complete: false, usuallyContains: [] });
});
