import { laterPart } from '../../loading/laterPart';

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
  ReadyPlan: laterPart('ReadyPlanScreen'),
  RouteEditor: laterPart('RouteEditorScreen'),
  RouteDetails: laterPart('RouteDetailsScreen'),
  AddStop: laterPart('AddStopScreen'),
  OwnStop: laterPart('OwnStopScreen'),
  Stay: laterPart('StayScreen'),
  TakeMeHere: laterPart('TakeMeHereScreen'),
};
