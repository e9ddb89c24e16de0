import { roadLegKey } from '@periyol/shared/rules/planner/roadLegKey';
import type { RoadLeg, RoadTime } from '@periyol/shared/schemas/routeTime';
import { LruMap } from 'toad-cache';
import type { Valhalla } from './providers/valhalla';

const KEPT_LEGS = 50_000;
const KEPT_MS = 24 * 60 * 60 * 1000;

/** Answers legs from memory where it can. Callers who ask for the same leg at once share one call. */
export function createRoadTimes(valhalla: Valhalla): (leg: RoadLeg) => Promise<RoadTime | null> {
  const answers = new LruMap<Promise<RoadTime | null>>(KEPT_LEGS, KEPT_MS);
  return async (leg) => {
    // Valhalla has no timetables for the region's minibuses.
    if (leg.mode === 'transit') return null;
    const key = roadLegKey(leg);
    const kept = answers.get(key);
    if (kept) return kept;

    const answer = valhalla.route(leg.from, leg.to, leg.mode);
    answers.set(key, answer);
    answer.catch(() => answers.delete(key));
    return answer;
  };
}
