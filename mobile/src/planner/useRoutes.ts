import type { Stamps } from '@periyol/shared/rules/planner/newRoute';
import type { Route } from '@periyol/shared/schemas/route';
import { useServices } from '../services/context';
import { routesStore } from '../stores/routes';
import { useStored, useStoreUpdate } from '../stores/useStored';

export type RouteChange = (route: Route) => Route;

interface RouteActions {
  add: (make: (stamps: Stamps) => Route) => Route;
  edit: (id: string, change: RouteChange) => void;
  remove: (id: string) => void;
}

export function useSavedRoute(id: string | undefined): Route | undefined {
  return useStored(routesStore, (routes) => routes.find((route) => route.id === id));
}

export function useRouteActions(): RouteActions {
  const { clock, device } = useServices();
  const update = useStoreUpdate(routesStore);
  return {
    add(make) {
      const route = make({ newId: () => device.system.newId(), now: clock.now() });
      void update((routes) => [route, ...routes]);
      return route;
    },
    edit(id, change) {
      const updatedAt = clock.now().toISOString();
      void update((routes) =>
        routes.map((route) => (route.id === id ? { ...change(route), updatedAt } : route)),
      );
    },
    remove: (id) => void update((routes) => routes.filter((route) => route.id !== id)),
  };
}
