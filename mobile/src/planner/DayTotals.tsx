import { clockTime } from '@periyol/shared/rules/planner/dayClock';
import type { DaySchedule } from '@periyol/shared/rules/planner/daySchedule';
import type { ReactNode } from 'react';
import { Cluster } from '../components/Cluster';
import { Fact } from '../components/Fact';
import { useFormat } from '../i18n/useFormat';
import { useTranslation } from '../i18n/useTranslation';

export function DayTotals({ day, children }: { day: DaySchedule; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const byCar = day.visits.some(({ legIn }) => legIn?.mode === 'drive');
  return (
    <Cluster>
      <Fact icon="camera-outline" label={t('planner.visit')} value={format.duration(day.visitMinutes)} />
      <Fact
        icon={byCar ? 'car-outline' : 'walk'}
        label={t('planner.travel')}
        value={format.duration(day.travelMinutes)}
      />
      {day.sunset !== null && (
        <Fact icon="weather-sunset" label={t('planner.sunset')} value={clockTime(day.sunset)} />
      )}
      {children}
    </Cluster>
  );
}
