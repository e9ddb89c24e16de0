import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cornersOfBox, type TextFragment } from '../src/rules/menu/pageLayout';
import { pairByPosition } from '../src/rules/menu/pairByPosition';
import { parseMenu } from '../src/rules/menu/parseMenu';

type Box = [text: string, left: number, top: number];

const HEIGHT = 20;
const widthOf = (text: string) => text.length * 12;
const upright = ([text, left, top]: Box) => ({
  text,
  corners: cornersOfBox(left, top, widthOf(text), HEIGHT),
});
const read = (fragments: TextFragment[]) =>
  Object.fromEntries(
    parseMenu(pairByPosition(fragments).lines.join('\n')).map((item) => [item.name, item.priceTry]),
  );

const TWO_ROWS: Box[] = [
  ['Mantı', 20, 100],
  ['Ayran', 20, 140],
  ['50', 412, 141],
  ['300', 400, 99],
];

test.each<[string, (box: Box) => TextFragment['corners']]>([
  ['upright', (box) => upright(box).corners],
  ['with their axes swapped', ([text, left, top]) => cornersOfBox(top, left, HEIGHT, widthOf(text))],
  ['turned clockwise', ([text, left, top]) => cornersOfBox(800 - top, left, HEIGHT, widthOf(text))],
  [
    'turned anticlockwise',
    ([text, left, top]) => cornersOfBox(top, 800 - left - widthOf(text), HEIGHT, widthOf(text)),
  ],
])('separate blocks of names and prices are paired %s', (_, place) => {
  expect(read(TWO_ROWS.map((box) => ({ text: box[0], corners: place(box) })))).toEqual({
    Mantı: 300,
    Ayran: 50,
  });
});

test('a column of prices that has slipped by a row is left unpaired', () => {
  const boxes: Box[] = [
    ['Mantı', 20, 100],
    ['Ayran', 20, 140],
    ['300', 400, 140],
    ['50', 412, 180],
  ];
  expect(pairByPosition(boxes.map(upright))).toEqual({
    lines: ['Mantı', 'Ayran'],
    unpairedPrices: ['300', '50'],
  });
});

test('two columns are read one after the other, with prices beside or under their names', () => {
  const boxes: Box[] = [
    ['Mantı', 20, 100],
    ['Ayran', 500, 100],
    ['50 TL', 800, 100],
    ['300 TL', 20, 125],
    ['Pide', 20, 170],
    ['Şalgam', 500, 170],
    ['60 TL', 800, 170],
    ['280 TL', 20, 195],
  ];
  expect(Object.entries(read(boxes.map(upright)))).toEqual([
    ['Mantı', 300],
    ['Pide', 280],
    ['Ayran', 50],
    ['Şalgam', 60],
  ]);
});

test('half and full portion columns both stay with their dish', () => {
  const boxes: Box[] = [
    ['320', 400, 100],
    ['180', 300, 100],
    ['Mantı', 20, 100],
  ];
  expect(pairByPosition(boxes.map(upright)).lines).toEqual(['Mantı 180 / 320']);
});

test('a picture with no text gives no lines', () => {
  expect(pairByPosition([])).toEqual({ lines: [], unpairedPrices: [] });
});

test('a page at any angle, in any order, keeps each price with its dish', () => {
  const menu = { Mantı: 300, Ayran: 50, 'Testi kebabı': 650, Baklava: 240 };
  const boxes = Object.entries(menu).flatMap(([name, price], row): Box[] => [
    [name, 20, row * 32],
    [`${price} TL`, 600, row * 32],
  ]);
  fc.assert(
    fc.property(
      fc.shuffledSubarray(boxes, { minLength: boxes.length }),
      fc.integer({ min: 0, max: 359 }),
      (shuffled, degrees) => {
        const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
        const turn = ({ x, y }: { x: number; y: number }) => ({ x: x * cos - y * sin, y: x * sin + y * cos });
        const turned = shuffled.map(upright).map(({ text, corners: [a, b, c, d] }) => ({
          text,
          corners: [turn(a), turn(b), turn(c), turn(d)] as const,
        }));
        expect(read(turned)).toEqual(menu);
      },
    ),
    { seed: 19, numRuns: 200 },
  );
});
