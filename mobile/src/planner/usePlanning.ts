import {
  scheduleDay,
  scheduleRoute,
  type DaySchedule,
  type Planning,
} from '@periyol/shared/rules/planner/daySchedule';
import type { Route } from '@periyol/shared/schemas/route';
import { useGuide } from '../guide/useGuide';
import { stayStore } from '../stores/stay';
import { useStored } from '../stores/useStored';
import { useRoadMinutes } from './useRoadMinutes';

export function usePlanning(): Planning {
  return { guide: useGuide(), stay: useStored(stayStore) };
}

/** By the estimate at once, and by road once the server has answered. */
function useRoadTimes<Days extends DaySchedule[]>(schedule: (planning: Planning) => Days): Days {
  const planning = usePlanning();
  const visits = schedule(planning).flatMap((day) => day.visits);
  const roadMinutes = useRoadMinutes(visits.flatMap(({ legIn }) => (legIn?.isPublic ? legIn : [])));
  return schedule({ ...planning, roadMinutes });
}

export function useSchedule(route: Route): DaySchedule[] {
  return useRoadTimes((planning) => scheduleRoute(route, planning));
}

export function useDaySchedule(route: Route, dayIndex: number): DaySchedule {
  return useRoadTimes<[DaySchedule]>((planning) => [scheduleDay(route, dayIndex, planning)])[0];
}
