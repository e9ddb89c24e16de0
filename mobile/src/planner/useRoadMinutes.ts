import type { Journey } from '@periyol/shared/rules/planner/daySchedule';
import { roadLegKey } from '@periyol/shared/rules/planner/roadLegKey';
import { MAX_LEGS_PER_REQUEST } from '@periyol/shared/schemas/routeTime';
import { createStore, useStore } from 'zustand';
import { useOnlineQuery } from '../api/useOnlineQuery';
import { useServices } from '../services/context';
import { perApp } from '../services/perApp';

/** Filed by ends and mode, so that a late answer cannot land on another leg. Null where no road is known. */
const answersOf = perApp(() => createStore<Record<string, number | null>>(() => ({})));

/** Asks for the journeys not yet answered. Offline or on a refusal the lookup simply finds nothing. */
export function useRoadMinutes(journeys: Journey[]): (journey: Journey) => number | undefined {
  const store = answersOf(useServices());
  const answers = useStore(store);
  const wanted = journeys
    .filter((journey) => !(roadLegKey(journey) in answers))
    .slice(0, MAX_LEGS_PER_REQUEST);
  useOnlineQuery({
    key: ['routeTime', ...wanted.map(roadLegKey)],
    enabled: wanted.length > 0,
    async load(api) {
      const times = await api.routeTime.forLegs(wanted);
      store.setState(
        Object.fromEntries(
          wanted.map((journey, index) => [roadLegKey(journey), times[index]?.minutes ?? null]),
        ),
      );
    },
  });
  return (journey) => answers[roadLegKey(journey)] ?? undefined;
}
