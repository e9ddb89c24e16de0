import { scheduleRoute, type DaySchedule, type Planning } from '@periyol/shared/rules/planner/daySchedule';
import type { Route } from '@periyol/shared/schemas/route';
import { useGuide } from '../guide/useGuide';
import { stayStore } from '../stores/stay';
import { useStored } from '../stores/useStored';
import { useRoadMinutes } from './useRoadMinutes';

export function usePlanning(): Planning {
  return { guide: useGuide(), stay: useStored(stayStore) };
}

/** Every day of a route with its times: by the estimate at once, and by road once the server has answered. */
export function useSchedule(route: Route): DaySchedule[] {
  const planning = usePlanning();
  const visits = scheduleRoute(route, planning).flatMap((day) => day.visits);
  const roadMinutes = useRoadMinutes(visits.flatMap(({ legIn }) => (legIn?.isPublic ? legIn : [])));
  return scheduleRoute(route, { ...planning, roadMinutes });
}
