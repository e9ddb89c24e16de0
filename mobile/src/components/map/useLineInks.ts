import { MAP_COLOURS } from '@periyol/shared/rules/map/mapColours';
import { useTheme } from '../../theme/useTheme';
import type { MapLine } from './scene';

interface Ink {
  colour: string;
  width: number;
  dashes?: number[];
  /** A pale edge that lifts the line off the roads under it. */
  casing?: string;
}

export function useLineInks(): Record<MapLine['look'], Ink> {
  const { colors, scheme } = useTheme();
  return {
    footpath: { colour: MAP_COLOURS[scheme].path, width: 1.1, dashes: [3, 3.5] },
    trail: { colour: colors.accentEdge, width: 2.2 },
    chosenTrail: { colour: colors.accentEdge, width: 5, casing: colors.card },
    legs: { colour: colors.travel, width: 4, dashes: [6, 9] },
  };
}
