import type { DaySchedule } from '@periyol/shared/rules/planner/daySchedule';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MapPreview } from '../components/map/MapPreview';
import { useTranslation } from '../i18n/useTranslation';

export function DayMapPreview({ title, day }: { title: string; day: DaySchedule }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stops = day.visits.flatMap(({ entry, name }, index) =>
    entry ? { ...entry, name, number: index + 1 } : [],
  );
  if (stops.length === 0) return null;
  return (
    <MapPreview
      joinPins
      height={280}
      pins={stops}
      label={t('guide.showOnMap')}
      onPress={() => navigation.navigate('FullMap', { kind: 'stops', title, stops })}
    />
  );
}
