import type { ReactNode } from 'react';
import type { Fix } from '@periyol/shared/rules/map/positionFix';
import { nearestTrail } from '@periyol/shared/rules/map/trailLine';
import { Text } from '../../components/Text';
import { useGuide } from '../../guide/useGuide';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';

const BESIDE_METRES = 25;
/** Further off, a trail's name would only mislead whoever is told it. */
const USEFUL_METRES = 5000;

export function NearestTrail({ fix }: { fix: Fix }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nearest = nearestTrail(fix, useGuide().trails);
  if (!nearest || nearest.awayMetres > USEFUL_METRES) return null;
  const words = { name: nearest.trail.names, distance: format.distance(nearest.awayMetres / 1000) };
  return (
    <Text variant="small" color="secondary">
      {t(nearest.awayMetres <= BESIDE_METRES ? 'map.atTrail' : 'map.nearestTrail', words)}
    </Text>
  );
}
