import type { Point } from '@periyol/shared/rules/geo';
import { laterPart } from '../../loading/laterPart';

export type MapFocus =
  | { kind: 'place' | 'region' | 'terminal' | 'trail'; id: string }
  | { kind: 'position' }
  | { kind: 'stops'; title: string; stops: (Point & { name: string; number?: number })[] };

export type MapParams = { FullMap: MapFocus };

export const mapScreens = {
  FullMap: laterPart('FullMapScreen'),
};
