import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readLiraAmount } from '../src/rules/menu/liraAmount';
import { parseMenu } from '../src/rules/menu/parseMenu';

const pairs = (text: string) => parseMenu(text).map(({ name, priceTry }) => [name, priceTry]);
const SEEDED = { seed: 50180, numRuns: 500 };

describe('one line', () => {
  test.each([
    ['Adana kebap: 480 TL', 'Adana kebap', 480],
    ['Çay 30tl', 'Çay', 30],
    ['Pide ₺ 310,00', 'Pide', 310],
    ['Pide 310₺', 'Pide', 310],
    ['Pide TL 310', 'Pide', 310],
    ['Kuzu but 1.250,50 TL', 'Kuzu but', 1250.5],
    ['Kuzu but ₺1.250', 'Kuzu but', 1250],
    ['Simit 12,50 TL', 'Simit', 12.5],
    ['Kuzu but 1,250.00', 'Kuzu but', 1250],
    ['Omlet 190.00 TL', 'Omlet', 190],
    ['Boza 95 lira', 'Boza', 95],
    ['Ziyafet 3 bin 200 TL', 'Ziyafet', 3200],
    ['Güveç 1.050.-TL', 'Güveç', 1050],
    ['Güveç 560,-', 'Güveç', 560],
    ['Ezme . . . . . 140', 'Ezme', 140],
    ['Ezme……140', 'Ezme', 140],
    ['Ezme\t-\t140', 'Ezme', 140],
    ['Döner 1.5 Porsiyon 600 TL', 'Döner 1.5 Porsiyon', 600],
    ['Döner 1,5 600 TL', 'Döner 1,5', 600],
    ['Pilav 1/2 porsiyon 70', 'Pilav 1/2 porsiyon', 70],
    ['Pilav 1/2', 'Pilav 1/2', null],
    ['Antrikot 220 gr', 'Antrikot 220 gr', null],
    ['Yayla 300 ₺ 115,00', 'Yayla', 115],
    ['Soda 0,2 LT 40', 'Soda 0,2 LT', 40],
    ['Kola 330ml ₺70', 'Kola 330ml', 70],
    ['Rakı 35’lik', 'Rakı 35’lik', null],
    ['Dondurma 3 top 150', 'Dondurma 3 top', 150],
    ['Kahvaltı 10 kişilik', 'Kahvaltı 10 kişilik', null],
    ['Şarap tadımı €25', 'Şarap tadımı', null],
    ['Köfte 400 TL / 8 EUR', 'Köfte', 400],
    ['Baklava (420 kcal) 260 TL', 'Baklava', 260],
    ['Baklava 260 420 kcal', 'Baklava', 260],
    ['FIRINDA SÜTLAÇ 170', 'FIRINDA SÜTLAÇ', 170],
    ['Tost も130', 'Tost', 130],
    ['Tost 130 &', 'Tost', 130],
    ['Tost #130', 'Tost', 130],
    ['Tost 130t', 'Tost', 130],
    ['Tost 130%', 'Tost', 130],
    ['ÇİPURA (FİYAT SORUNUZ)', 'ÇİPURA', null],
    ['\uFEFFTost\u00A0١٣٠\u00A0TL', 'Tost', 130],
    ['Gözleme 200 TL'.normalize('NFD'), 'Gözleme', 200],
  ])('%s', (line, name, price) => {
    expect(pairs(line)).toEqual([[name, price]]);
  });

  test.each([
    'SOĞUK MEZELER',
    'Çorbalar / Soups',
    'Ürün Gramaj Fiyat',
    'Tel: +90 384 000 00 00',
    '1962’den beri',
    'Since 1962',
    '10.00 - 22.30',
    'Son güncelleme 03.02.2027',
    'Servis ücreti %10',
    'Masa 14',
    '-----',
  ])('%s is no dish', (line) => {
    expect(parseMenu(line)).toEqual([]);
  });

  test('keeps both of two prices, a foreign price as printed, and a price by weight', () => {
    expect(
      parseMenu('Mantı 190/340 TL\nRakı 300₺ 550₺\nTur 40 €\nÇipura 900 TL/kg\nÜzüm 2 kg 160 TL'),
    ).toMatchObject([
      { priceTry: 190, otherPricesTry: [340] },
      { priceTry: 300, otherPricesTry: [550] },
      { priceTry: null, foreignPrice: '40 €' },
      { priceTry: 900, perKilo: true },
      { priceTry: 160, perKilo: false },
    ]);
  });

  test('splits a line that runs across columns', () => {
    expect(pairs('Mantı 300 TL Ayran 50 TL\nŞarap kadeh 250 TL şişe 900 TL')).toEqual([
      ['Mantı', 300],
      ['Ayran', 50],
      ['Şarap kadeh', 250],
      ['Şarap şişe', 900],
    ]);
  });
});

describe('prices on lines of their own', () => {
  test('go to the dish above, past its description, with any line ending', () => {
    expect(parseMenu('Pide\r\nkıyma, soğan, biber\r\n\r\n300 TL\rAyran\n50')).toMatchObject([
      { name: 'Pide', detail: 'kıyma, soğan, biber', priceTry: 300, doubt: null },
      { name: 'Ayran', priceTry: 50, doubt: null },
    ]);
  });

  test.each(['Mantı\nAyran\n300\n50', '300\nMantı\n50\nAyran', 'Mantı\nİÇECEKLER\n50\nAyran'])(
    'are left unpaired rather than crossed in %j',
    (text) => {
      expect(pairs(text)).toEqual([
        ['Mantı', null],
        ['Ayran', null],
      ]);
    },
  );
});

describe('doubts', () => {
  test.each([
    ['Güveç 4806', 'misread-sign', 480],
    ['Güveç 1480', 'misread-sign', 480],
    ['Güveç £480', 'misread-sign', 480],
    ['Pide ₺300\nAyran 150', 'misread-sign', 50],
    ['Pide 1300\nGüveç 1480\nAyran 150', 'misread-sign', 50],
    ['Kalecik Karası 2019', 'unclear', 2019],
    ['Menü 2 450 TL', 'unclear', 450],
    ['Pirzola 1,400 TL', 'unclear', null],
    ['Mantı\nAyran\n300', 'unclear', null],
    ['Çay 30 TL\nPide 300 TL\nKöfte 400 TL\nGüveç 4800 TL', 'outlier', null],
  ])('%j is marked', (text, reason, alternativeTry) => {
    expect(parseMenu(text).at(-1)?.doubt).toEqual({ reason, alternativeTry });
  });

  test('an ordinary menu has none', () => {
    const items = parseMenu('Çay 25\nÇorba 140\nPide 325\nKöfte 400\nKuzu tandır 1.100');
    expect(items.map(({ doubt }) => doubt)).toEqual(Array(5).fill(null));
  });
});

test.each(['', 'abc', '1.2.3', '1.250.50', '-5', '1e3', '12345678'])('%j is no amount', (text) => {
  expect(readLiraAmount(text)).toBeNull();
});

describe('fuzz', () => {
  const row = fc.record({
    dish: fc.constantFrom('Testi kebabı', 'SÜTLAÇ', 'İçli köfte', 'Tost', "4'lü sarma", 'Şalgam suyu'),
    size: fc.constantFrom('', ' 200 gr', ' 33 cl', " 70'lik", ' 2 adet', ' 1,5 porsiyon'),
    gap: fc.constantFrom(' ', ': ', ' - ', ' ...... ', '\t', '\n'),
    kurus: fc.integer({ min: 500, max: 5_000_000 }),
    locale: fc.constantFrom('tr', 'en'),
    useGrouping: fc.boolean(),
    form: fc.constantFrom('# TL', '#tl', '₺#', '₺ #', '#₺', '# ₺', '# lira', '#'),
  });

  test('any mix of printed forms reads back exactly', () => {
    fc.assert(
      fc.property(fc.array(row, { maxLength: 12 }), (rows) => {
        const lines = rows.map(({ dish, size, gap, kurus, locale, useGrouping, form }) => {
          const amount = (kurus / 100).toLocaleString(locale, { useGrouping, minimumFractionDigits: 2 });
          return dish + size + gap + form.replace('#', amount);
        });
        expect(pairs(lines.join('\n'))).toEqual(
          rows.map(({ dish, size, kurus }) => [dish + size, kurus / 100]),
        );
      }),
      SEEDED,
    );
  });

  test('any text gives named items whose prices are positive or absent', () => {
    const piece = fc.oneof(
      fc.constantFrom(...'0159.,-/%₺€$İ( \n', ' TL', ' bin ', ' kg', 'Mantı', 'fiyat sorunuz'),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 80, size: 'max' }), (pieces) => {
        for (const { name, priceTry, otherPricesTry } of parseMenu(pieces.join(''))) {
          expect(name).toMatch(/\p{L}/u);
          expect([priceTry ?? 1, ...otherPricesTry].every((price) => price > 0 && price < 1e7)).toBe(true);
        }
      }),
      SEEDED,
    );
  });
});
