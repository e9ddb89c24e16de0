import type { TileTheme } from '@periyol/shared/rules/tileIndex';
import { PALETTES, type Palette } from './palettes';

/** Colours that meet along an edge, and how many shades between them keep that edge smooth. */
const EDGES: [keyof Palette, keyof Palette, number][] = [
  ['ground', 'town', 5],
  ['ground', 'path', 2],
  ['ground', 'minorEdge', 1],
  ['ground', 'trunkEdge', 1],
  ['ground', 'water', 2],
  ['ground', 'waterName', 3],
];

function channelsOf(colour: string): number[] {
  return [...Buffer.from(colour.slice(1), 'hex')];
}

/** The RGB bytes of every colour that a theme's tiles may use. One fixed set packs smaller and leaves no seams. */
export function inksOf(theme: TileTheme): Buffer {
  const palette = PALETTES[theme];
  const shades = EDGES.flatMap(([from, to, count]) =>
    Array.from({ length: count }, (_, step) => {
      const [share, goal] = [(step + 1) / (count + 1), channelsOf(palette[to])];
      return channelsOf(palette[from]).map((value, at) => Math.round(value + ((goal[at] ?? 0) - value) * share));
    }),
  );
  return Buffer.from([...[...new Set(Object.values(palette))].map(channelsOf), ...shades].flat());
}
