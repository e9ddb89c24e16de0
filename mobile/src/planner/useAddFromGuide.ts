import { addStop } from '@periyol/shared/rules/planner/fitStop';
import { placeStop, trailStop } from '@periyol/shared/rules/planner/newRoute';
import type { RouteDay, Stop } from '@periyol/shared/schemas/route';
import { useHaptics } from '../hooks/useHaptics';
import { useServices } from '../services/context';
import { usePlanning } from './usePlanning';
import { useRouteActions } from './useRoutes';

export interface GuideTarget {
  kind: 'place' | 'region' | 'trail';
  id: string;
}

export function stopFor({ kind, id }: GuideTarget, day: RouteDay | undefined): Stop | undefined {
  return day?.stops.find((stop) =>
    kind === 'trail'
      ? stop.kind === 'trail' && stop.trailId === id
      : stop.kind === 'place' && stop.placeId === id,
  );
}

export function useAddFromGuide(): (target: GuideTarget, routeId: string, dayIndex: number) => void {
  const planning = usePlanning();
  const routes = useRouteActions();
  const haptics = useHaptics();
  const { system } = useServices().device;
  const { places, regions, trails } = planning.guide;

  return ({ kind, id }, routeId, dayIndex) => {
    const entry = (kind === 'trail' ? trails : [...places, ...regions]).find((each) => each.id === id);
    if (!entry) return;
    const stop = 'lat' in entry ? placeStop(entry, system.newId()) : trailStop(entry, system.newId());
    routes.edit(routeId, (route) => addStop(route, stop, dayIndex, planning));
    haptics('success');
  };
}
