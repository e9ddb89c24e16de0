import type { TileTheme } from '@periyol/shared/rules/map/tileIndex';
import { PALETTES, type Palette } from './palettes';

/** Colours, each with the number of shades between it and the ground that keep its edges smooth. */
type Shading = Partial<Record<keyof Palette, number>>;

// Sixteen inks in all, so that a map of roads and names alone takes four bits a pixel.
const LINEWORK: Shading = {
  ground: 0,
  town: 3,
  village: 0,
  streetName: 0,
  path: 1,
  minor: 0,
  minorEdge: 2,
  main: 0,
  mainEdge: 0,
  trunk: 0,
  trunkEdge: 0,
};
const LANDSCAPE: Shading = {
  built: 0,
  field: 0,
  rock: 0,
  green: 0,
  wood: 0,
  building: 0,
  water: 2,
  waterName: 3,
};

function channelsOf(colour: string): number[] {
  return [...Buffer.from(colour.slice(1), 'hex')];
}

/** The RGB bytes of every colour that a theme's tiles may use. One fixed set packs smaller and leaves no seams. */
export function inksOf(theme: TileTheme, roles: Iterable<string>): Buffer {
  const palette = PALETTES[theme];
  const hasLandscape = [...roles].some((role) => !/^(roads|labels)-/.test(role));
  const inks = Object.entries({ ...LINEWORK, ...(hasLandscape && LANDSCAPE) }).flatMap(([name, shades]) => {
    const goal = channelsOf(palette[name as keyof Palette]);
    return Array.from({ length: shades + 1 }, (_, step) =>
      channelsOf(palette.ground).map((from, at) =>
        Math.round(from + (((goal[at] ?? 0) - from) * (step + 1)) / (shades + 1)),
      ),
    );
  });
  return Buffer.from([...new Map(inks.map((ink) => [ink.join(), ink])).values()].flat());
}
