import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { MINUTE_MS } from '@periyol/shared/rules/plainDate';
import { routeTiming, type RouteTiming } from '@periyol/shared/rules/planner/routeDates';
import type { Route } from '@periyol/shared/schemas/route';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { DAWN_BALLOONS } from '../../components/Cover';
import { LargeCard } from '../../components/LargeCard';
import { useNow } from '../../hooks/useNow';
import { dotted } from '../../i18n/dotted';
import { useTranslation } from '../../i18n/useTranslation';
import { useSchedule } from '../../planner/usePlanning';
import { useWording } from '../../planner/useWording';

const STATUS_COLORS = {
  undated: 'secondary',
  ahead: 'accentFill',
  underway: 'success',
  over: 'secondary',
} as const;

function describe(timing: RouteTiming, t: TFunction): string {
  if (timing.phase === 'ahead') return t('planner.status.ahead', { count: timing.daysToGo });
  if (timing.phase === 'underway') return t('planner.status.underway', { number: timing.dayIndex + 1 });
  return t(`planner.status.${timing.phase}`);
}

export const SavedRouteCard = memo(function SavedRouteCard({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = useWording();
  const days = useSchedule(route);
  const timing = routeTiming(route, istanbulDate(useNow(MINUTE_MS)));
  const firstPlace = days.flatMap(({ visits }) => visits).find(({ place }) => place)?.place;
  return (
    <LargeCard
      title={route.name}
      status={describe(timing, t)}
      statusColor={STATUS_COLORS[timing.phase]}
      lines={[
        dotted(
          wording.dates([route.startDate, days.at(-1)?.date]) || t('planner.days', { count: days.length }),
          wording.stops(days),
        ),
        ...wording.totals(days),
      ]}
      pastel="lilac"
      picture={firstPlace?.picture ?? DAWN_BALLOONS}
      onPress={() => navigation.navigate('RouteEditor', { id: route.id })}
    />
  );
});
