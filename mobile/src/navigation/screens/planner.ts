import { lazyPart } from '../../loading/lazyPart';

export type OwnStopKind = 'flight' | 'booking' | 'pin' | 'break';

export type PlannerParams = {
  ReadyPlan: { id: string };
  RouteEditor: { id: string; dayIndex?: number };
  /** Without an id it makes a new route. */
  RouteDetails: { id: string } | undefined;
  AddStop: { routeId: string; dayIndex: number };
  /** Without a stop's id it makes a new one. */
  OwnStop: { routeId: string; dayIndex: number; kind: OwnStopKind; stopId?: string };
  Stay: undefined;
  /** Without a place it shows the stay. */
  TakeMeHere: { placeId: string } | undefined;
};

export const plannerScreens = {
  ReadyPlan: lazyPart(async () => (await import('../../screens/ReadyPlan/ReadyPlanScreen')).ReadyPlanScreen),
  RouteEditor: lazyPart(
    async () => (await import('../../screens/RouteEditor/RouteEditorScreen')).RouteEditorScreen,
  ),
  RouteDetails: lazyPart(
    async () => (await import('../../screens/RouteDetails/RouteDetailsScreen')).RouteDetailsScreen,
  ),
  AddStop: lazyPart(async () => (await import('../../screens/AddStop/AddStopScreen')).AddStopScreen),
  OwnStop: lazyPart(async () => (await import('../../screens/OwnStop/OwnStopScreen')).OwnStopScreen),
  Stay: lazyPart(async () => (await import('../../screens/Stay/StayScreen')).StayScreen),
  TakeMeHere: lazyPart(
    async () => (await import('../../screens/TakeMeHere/TakeMeHereScreen')).TakeMeHereScreen,
  ),
};
