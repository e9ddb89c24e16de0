import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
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
import { StayRow } from '../../planner/StayRow';
import { routesStore } from '../../stores/routes';
import { useStored } from '../../stores/useStored';
import { OpenRouteFile } from './OpenRouteFile';
import { ReadyPlanCard } from './ReadyPlanCard';
import { SavedRouteCard } from './SavedRouteCard';
import { styles } from './styles';

const ReadyMade = memo(function ReadyMade(): ReactNode {
  const { t } = useTranslation();
  const { plans } = useGuide();
  return (
    <View style={styles.stack}>
      <Heading title={t('planner.readyMade')} />
      {plans.map((plan, index) => (
        <Entrance key={plan.id} order={index + 1}>
          <ReadyPlanCard plan={plan} position={index} />
        </Entrance>
      ))}
      <Card>
        <StayRow />
        <OpenRouteFile />
      </Card>
    </View>
  );
});

export function PlanScreen(): ReactNode {
  useGestureWarmUp();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routes = useStored(routesStore);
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
        initialNumToRender={3}
        windowSize={5}
        ListHeaderComponent={<Heading title={t('planner.myRoutes')} aside={newRoute} />}
        ListEmptyComponent={<EmptyState icon="map-marker-path" message={t('planner.noRoutes')} />}
        ListFooterComponent={<ReadyMade />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}
