import type { Point } from '@periyol/shared/rules/geo';

export type MapFocus =
  | { kind: 'place' | 'region' | 'trail'; id: string }
  | { kind: 'position' }
  | { kind: 'stops'; title: string; stops: (Point & { name: string })[] };

export type MapParams = { FullMap: MapFocus };

export const mapScreens = {};
