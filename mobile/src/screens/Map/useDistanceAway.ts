import { distanceKm, type Point } from '@periyol/shared/rules/geo';
import type { MapDot } from '../../components/map/scene';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';

/** In words, and only from a live position. */
export function useDistanceAway(point: Point | undefined, dot: MapDot | null): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  if (!point || !dot || dot.isStale) return undefined;
  return t('map.away', { distance: format.distance(distanceKm(dot.fix, point)) });
}
