import type { Journey } from '@periyol/shared/rules/daySchedule';
import { formatPoint } from '@periyol/shared/rules/mapLinks';
import { MAX_LEGS_PER_REQUEST } from '@periyol/shared/schemas/routeTime';
import { createStore, useStore } from 'zustand';
import { useOnlineQuery } from '../api/useOnlineQuery';
import { useServices } from '../services/context';
import { perApp } from '../services/perApp';

/** Null where the server knows no road. */
const answersOf = perApp(() => createStore<Record<string, number | null>>(() => ({})));

// An answer is filed under its two ends and its mode, so a late one cannot land on another leg.
function keyOf({ from, to, mode }: Journey): string {
  return `${formatPoint(from)} ${formatPoint(to)} ${mode}`;
}

/** Asks for the journeys not yet answered. Offline or on a refusal the lookup simply finds nothing. */
export function useRoadMinutes(journeys: Journey[]): (journey: Journey) => number | undefined {
  const store = answersOf(useServices());
  const answers = useStore(store);
  const wanted = journeys.filter((journey) => !(keyOf(journey) in answers)).slice(0, MAX_LEGS_PER_REQUEST);
  useOnlineQuery({
    key: ['routeTime', ...wanted.map(keyOf)],
    enabled: wanted.length > 0,
    async load(api) {
      const times = await api.routeTime.forLegs(wanted);
      store.setState(
        Object.fromEntries(wanted.map((journey, index) => [keyOf(journey), times[index]?.minutes ?? null])),
      );
    },
  });
  return (journey) => answers[keyOf(journey)] ?? undefined;
}
