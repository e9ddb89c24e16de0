import type { Localized } from '@periyol/shared/rules/guide/localize';
import { routeFromPlan } from '@periyol/shared/rules/planner/newRoute';
import type { ReadyPlan } from '@periyol/shared/schemas/readyPlan';
import { useNavigation } from '@react-navigation/native';
import { useGuide } from '../guide/useGuide';
import { useHaptics } from '../hooks/useHaptics';
import { useRouteActions } from './useRoutes';

/** Copies a ready-made plan into the visitor's routes and opens the copy. */
export function useAddReadyPlan(): (plan: Localized<ReadyPlan>) => void {
  const guide = useGuide();
  const navigation = useNavigation();
  const routes = useRouteActions();
  const haptics = useHaptics();
  return (plan) => {
    // A double tap would otherwise make two copies.
    if (!navigation.isFocused()) return;
    const { id } = routes.add((stamps) => routeFromPlan(plan, guide, stamps));
    haptics('success');
    navigation.navigate('RouteEditor', { id });
  };
}
