import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { routeUnderway } from '@periyol/shared/rules/planner/routeDates';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { useSavedRoute } from '../../planner/useRoutes';
import { useServices } from '../../services/context';
import { DayEditor } from './DayEditor';

export function RouteEditorScreen({ route: { params }, navigation }: ScreenProps<'RouteEditor'>): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const route = useSavedRoute(params.id);
  if (!route) {
    return (
      <Screen title={t('common.tabs.Plan')}>
        <EmptyState icon="map-marker-path" message={t('planner.routeGone')} />
      </Screen>
    );
  }

  const wanted = params.dayIndex ?? routeUnderway([route], istanbulDate(clock.now()))?.dayIndex ?? 0;
  return (
    <Screen title={route.name} scroll={false}>
      <DayEditor
        route={route}
        dayIndex={Math.min(wanted, route.days.length - 1)}
        showDay={(dayIndex) => navigation.setParams({ dayIndex })}
      />
    </Screen>
  );
}
