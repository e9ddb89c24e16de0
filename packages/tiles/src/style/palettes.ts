import { MAP_COLOURS } from '@periyol/shared/rules/map/mapColours';
import type { TileTheme } from '@periyol/shared/rules/map/tileIndex';

// Tuff and straw. Saturated orange and blue are left to the app's pins, trails and position.
const light = {
  ...MAP_COLOURS.light,
  built: '#EBE0CE',
  field: '#F0EBD3',
  rock: '#EFDDCB',
  green: '#E0E6C4',
  wood: '#CFDCB4',
  water: '#AFD0E0',
  waterName: '#35647E',
  building: '#DDCDB6',
  minor: '#FFFFFF',
  minorEdge: '#D0BFA4',
  main: '#FDEDB9',
  mainEdge: '#D4B574',
  trunk: '#F9D78E',
  trunkEdge: '#D2A95C',
  streetName: '#5E4D3D',
};

export type Palette = Record<keyof typeof light, string>;

const dark: Palette = {
  ...MAP_COLOURS.dark,
  built: '#28211A',
  field: '#221E15',
  rock: '#2A1F18',
  green: '#222518',
  wood: '#1E2818',
  water: '#1C3340',
  waterName: '#8DB6CE',
  building: '#342A21',
  minor: '#54473A',
  minorEdge: '#43382D',
  main: '#75613E',
  mainEdge: '#4E402A',
  trunk: '#876A38',
  trunkEdge: '#453620',
  streetName: '#C9B8A5',
};

export const PALETTES: Record<TileTheme, Palette> = { light, dark };
