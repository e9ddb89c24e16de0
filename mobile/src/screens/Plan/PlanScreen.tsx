import type { Route } from '@periyol/shared/schemas/route';
import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Entrance } from '../../components/Entrance';
import { Heading } from '../../components/Heading';
import { Screen } from '../../components/Screen';
import { useGestureWarmUp } from '../../gestures';
import { useGuide } from '../../guide/useGuide';
import { useTranslation } from '../../i18n/useTranslation';
import { InViewFirst } from '../../loading/InViewFirst';
import { StayRow } from '../../planner/StayRow';
import { routesStore } from '../../stores/routes';
import { useStored } from '../../stores/useStored';
import { OpenRouteFile } from './OpenRouteFile';
import { ReadyPlanCard } from './ReadyPlanCard';
import { SavedRouteCard } from './SavedRouteCard';
import { styles } from './styles';

const CARDS_IN_VIEW = 3;

const ReadyMade = memo(function ReadyMade({ cardsAbove }: { cardsAbove: number }): ReactNode {
  const { t } = useTranslation();
  const { plans } = useGuide();
  return (
    <View style={styles.stack}>
      <Heading title={t('planner.readyMade')} />
      <InViewFirst count={Math.max(0, CARDS_IN_VIEW - cardsAbove)}>
        {plans.map((plan, index) => (
          <Entrance key={plan.id} order={index + 1}>
            <ReadyPlanCard plan={plan} position={index} />
          </Entrance>
        ))}
        <Card>
          <StayRow />
          <OpenRouteFile />
        </Card>
      </InViewFirst>
    </View>
  );
});

const RouteList = memo(function RouteList({ routes }: { routes: Route[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newRoute = (
    <Button icon="plus" label={t('planner.newRoute')} onPress={() => navigation.navigate('RouteDetails')} />
  );

  return (
    <Screen title={t('common.tabs.Plan')} scroll={false}>
      <FlatList
        data={routes}
        renderItem={({ item, index }) => (
          <Entrance order={index}>
            <SavedRouteCard route={item} />
          </Entrance>
        )}
        initialNumToRender={CARDS_IN_VIEW}
        windowSize={5}
        ListHeaderComponent={<Heading title={t('planner.myRoutes')} aside={newRoute} />}
        ListEmptyComponent={<EmptyState icon="map-marker-path" message={t('planner.noRoutes')} />}
        ListFooterComponent={<ReadyMade cardsAbove={Math.max(1, routes.length)} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
});

export function PlanScreen(): ReactNode {
  useGestureWarmUp();
  // Deferred, since most changes are made in the editor, on top of this screen.
  return <RouteList routes={useDeferredValue(useStored(routesStore))} />;
}
