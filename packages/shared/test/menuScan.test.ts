import { expect, test } from 'vitest';
import { correctPrice, pendingTranslation, readScan, withReply } from '../src/rules/menu/menuScan';
import { parseMenu } from '../src/rules/menu/parseMenu';
import type { TranslationJob } from '../src/schemas/translationJob';

const scan = (text: string): TranslationJob => ({
  id: 'scan',
  createdAt: '2027-05-10T06:00:00.000Z',
  sourceLang: 'tr',
  targetLang: 'en',
  translation: null,
  ...readScan(text),
});
const isAyran = (name: string) => name === 'Ayran';

/** Plays the backend, which explains each dish with its own price. */
function answered(job: TranslationJob) {
  const pending = pendingTranslation(job, 'en', isAyran);
  if (!pending) throw new Error('Nothing was asked for.');
  const resultItems = parseMenu(pending.request.sourceText).map(({ name, priceTry }) => ({
    original: name,
    explanation: `for ${priceTry}`,
    priceTry,
  }));
  return withReply(job, pending, { resultItems });
}

test('text with no price is a sign, and is sent whole', () => {
  expect(pendingTranslation(scan('Zelve 5 km\nPark yapılmaz'), 'de', isAyran)?.request).toEqual({
    kind: 'text',
    sourceText: 'Zelve 5 km\nPark yapılmaz',
    targetLang: 'de',
  });
});

test('a menu that the glossary explains in full sends nothing', () => {
  expect(pendingTranslation(scan('Ayran 50 TL'), 'en', isAyran)).toBeNull();
});

test('explanations land on their own dishes, namesakes included, and are asked for once in each language', () => {
  const job = answered(scan('PİDELER\nKarışık 300\nAyran 50\nIZGARALAR\nKarışık 700'));
  expect(job.dishes.map(({ explanation }) => explanation)).toEqual(['for 300', null, 'for 700']);
  expect(pendingTranslation(job, 'en', isAyran)).toBeNull();
  expect(pendingTranslation(job, 'ko', isAyran)?.request.sourceText).toBe('Karışık: 300 TL\nKarışık: 700 TL');
});

test('a request never grows past 4,000 characters', () => {
  const text = 'Xy 50\n'.repeat(666).trim();
  expect(pendingTranslation(scan(text), 'en', isAyran)?.request.sourceText).toBe(text);
});

test('a correction changes one amount and settles the doubt', () => {
  const job = scan('Mantı 180/320\nPide $300');
  expect(correctPrice(job, { dish: 0, price: 1 }, 330).dishes[0]?.pricesTry).toEqual([180, 330]);
  expect(correctPrice(job, { dish: 0, price: 0 }, null).dishes[0]?.pricesTry).toEqual([320]);
  expect(correctPrice(job, { dish: 1, price: 0 }, 300).dishes[1]).toMatchObject({
    pricesTry: [300],
    foreignPrice: null,
    doubt: null,
  });
});

test('a long menu is asked for twelve dishes at a time', () => {
  const menu = scan([...'abcdefghijklmnopqrst'].map((letter) => `Kebap ${letter}x 300 TL`).join('\n'));
  const explained = ({ dishes }: TranslationJob) => dishes.filter(({ explanation }) => explanation).length;
  expect([explained(answered(menu)), explained(answered(answered(menu)))]).toEqual([12, 20]);
});
