import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foldForSearch } from '../../src/rules/foldForSearch';
import { createSearch } from '../../src/rules/guide/guideSearch';

const entries = ['Göreme Panorama', 'Göreme', 'Ihlara', 'Kaymaklı', 'Çavuşin', 'Rose Valley'].map((name) => ({
  collection: 'places',
  id: name,
  name,
}));
const search = createSearch(entries, {
  'places/Göreme': ['괴레메', '格雷梅', 'Гёреме', 'ギョレメ', 'غوريمة'],
  'places/Rose Valley': ['Güllüdere Vadisi', '로즈 밸리'],
});
const found = (query) => search(query).map(({ name }) => name);

test.each([
  ['ihlara', 'Ihlara'],
  ['IHLARA', 'Ihlara'],
  ['İhlara', 'Ihlara'],
  ['ıhlara', 'Ihlara'],
  ['kaymakli', 'Kaymaklı'],
  ['cavusin', 'Çavuşin'],
  ['  gulludere ', 'Rose Valley'],
  ['valley, rose', 'Rose Valley'],
  ['ＲＯＳＥ', 'Rose Valley'],
  ['로즈밸리', 'Rose Valley'],
  ['格雷梅', 'Göreme'],
  ['гереме', 'Göreme'],
  ['ぎょれめ', 'Göreme'],
  ['ｷﾞｮﾚﾒ', 'Göreme'],
  ['غوريمه', 'Göreme'],
])('%s finds %s', (query, name) => {
  expect(found(query)).toEqual([name]);
});

test.each(['ㄱ', '괴', '괼', '괴레', '괴렘', '괴레메'])('Korean is found half composed: %s', (query) => {
  expect(found(query)).toEqual(['Göreme']);
});

test('an exact name comes before a longer one', () => {
  expect(found('goreme')).toEqual(['Göreme', 'Göreme Panorama']);
});

test.each(['', ' ', '|', '.*', '['])('%j matches nothing', (query) => {
  expect(found(query)).toEqual([]);
});

test('folding twice changes nothing, and letter case never matters, by Turkish rules or English', () => {
  const turkish = fc.string({ unit: fc.constantFrom(...'aâbcçgğhıiİIoöOÖsşSŞuüÜ -’') });
  fc.assert(
    fc.property(turkish, (text) => {
      const spellings = [
        text.toUpperCase(),
        text.toLocaleUpperCase('tr'),
        text.toLocaleLowerCase('tr'),
        foldForSearch(text),
      ];
      for (const spelling of spellings) expect(foldForSearch(spelling)).toBe(foldForSearch(text));
    }),
    { seed: 14 },
  );
});
