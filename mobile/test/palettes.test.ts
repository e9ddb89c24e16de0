import { describe, expect, test } from 'vitest';
import { PALETTES } from '../src/theme/palettes';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS = ['page', 'card', 'raised', 'lilac', 'sky', 'sage', 'apricot', 'rose', 'peach'];
const TONES = ['accent', 'success', 'danger', 'warning', 'travel', 'secondary'];
const TEXT_PAIRS = [
  ...['text', ...TONES].flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ['onAccent', 'accentFill'],
  ['onDark', 'emergency'],
  ['onDark', 'banner'],
  ['accentFill', 'banner'],
];

describe.each(Object.entries(PALETTES))('the %s theme', (_, colors) => {
  const below = (ratio, pairs) =>
    pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < ratio);

  test('gives all text AA contrast', () => {
    expect(below(4.5, TEXT_PAIRS)).toEqual([]);
  });

  test('shows the edges of fields and chosen controls', () => {
    expect(
      below(
        3,
        ['fieldEdge', 'accentEdge'].flatMap((edge) => [
          [edge, 'page'],
          [edge, 'card'],
        ]),
      ),
    ).toEqual([]);
  });
});
