import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Entrance } from '../../components/Entrance';
import { Heading } from '../../components/Heading';
import { Screen } from '../../components/Screen';
import { useGestureWarmUp } from '../../gestures';
import { useGuide } from '../../guide/useGuide';
import { StayRow } from '../../planner/StayRow';
import { routesStore } from '../../stores/routes';
import { useStored } from '../../stores/useStored';
import { OpenRouteFile } from './OpenRouteFile';
import { ReadyPlanCard } from './ReadyPlanCard';
import { SavedRouteCard } from './SavedRouteCard';

export function PlanScreen(): ReactNode {
  useGestureWarmUp();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routes = useStored(routesStore);
  const { plans } = useGuide();

  return (
    <Screen title={t('common.tabs.Plan')}>
      <Heading
        title={t('planner.myRoutes')}
        aside={
          <Button
            icon="plus"
            label={t('planner.newRoute')}
            onPress={() => navigation.navigate('RouteDetails')}
          />
        }
      />
      {routes.length === 0 && <EmptyState icon="map-marker-path" message={t('planner.noRoutes')} />}
      {routes.map((route, index) => (
        <Entrance key={route.id} order={index}>
          <SavedRouteCard route={route} />
        </Entrance>
      ))}
      <Heading title={t('planner.readyMade')} />
      {plans.map((plan, index) => (
        <Entrance key={plan.id} order={routes.length + index}>
          <ReadyPlanCard plan={plan} position={index} />
        </Entrance>
      ))}
      <Card>
        <StayRow />
        <OpenRouteFile />
      </Card>
    </Screen>
  );
}
