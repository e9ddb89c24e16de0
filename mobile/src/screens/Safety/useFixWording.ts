import { compassPoint, distanceKm, isInGuideArea, nearestTo } from '@periyol/shared/rules/geo';
import { istanbulTime } from '@periyol/shared/rules/istanbulTime';
import { formatDegrees, pinLink } from '@periyol/shared/rules/map/mapLinks';
import { isStaleFix, type Fix } from '@periyol/shared/rules/map/positionFix';
import { useGuide } from '../../guide/useGuide';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';

const IN_TOWN_KM = 0.3;

type Wording = Record<'accuracy' | 'age' | 'when' | 'nearest' | 'message', string> & { stale: boolean };

/** The same words for the screen and for the shared message, so that the two cannot disagree. */
export function useFixWording(fix: Fix, now: Date): Wording {
  const { t } = useTranslation();
  const format = useFormat();
  const town = nearestTo(fix, useGuide().regions);

  function describeNearest(): string {
    if (!town || !isInGuideArea(fix)) return t('safety.lost.outside');
    const km = distanceKm(fix, town);
    // Whoever comes to help knows the town by its Turkish name.
    const name = town.names === town.nameLocal ? town.names : `${town.names} (${town.nameLocal})`;
    if (km < IN_TOWN_KM) return t('safety.lost.inTown', { name });
    return t('safety.lost.nearest', {
      name,
      distance: format.distance(km),
      direction: t(`safety.compass.${compassPoint(fix, town)}`),
    });
  }

  const stale = isStaleFix(fix, now);
  const age = format.age(fix.at, now);
  const when = t(stale ? 'safety.lost.lastKnown' : 'safety.lost.current', {
    time: istanbulTime(fix.at),
    age,
  });
  const accuracy =
    fix.accuracyM === null
      ? t('safety.lost.accuracyUnknown')
      : t('safety.lost.accuracy', { metres: Math.ceil(fix.accuracyM) });
  const nearest = describeNearest();
  const message = [
    `${when} · ${accuracy}`,
    `${t('safety.lost.latitude')}: ${formatDegrees(fix.lat)}`,
    `${t('safety.lost.longitude')}: ${formatDegrees(fix.lon)}`,
    nearest,
    pinLink(fix),
  ].join('\n');
  return { stale, accuracy, age, when, nearest, message };
}
