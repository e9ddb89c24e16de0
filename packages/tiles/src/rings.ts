import type { Position } from './features';

export function isRing(nodeIds: readonly number[]): boolean {
  return nodeIds.length > 3 && nodeIds[0] === nodeIds.at(-1);
}

/** Joins ways, in any order and direction, into closed rings. A chain that does not close is left out. */
export function joinRings(ways: readonly number[][]): number[][] {
  const loose = [...ways];
  const rings: number[][] = [];
  for (let chain = loose.pop(); chain; chain = loose.pop()) {
    while (!isRing(chain)) {
      const end = chain.at(-1);
      const index = loose.findIndex((way) => way[0] === end || way.at(-1) === end);
      const [next] = index < 0 ? [] : loose.splice(index, 1);
      if (!next) break;
      chain = chain.concat((next[0] === end ? next : next.toReversed()).slice(1));
    }
    if (isRing(chain)) rings.push(chain);
  }
  return rings;
}

/** Rings do not cross, so one corner decides: a ray from inside meets the outline an odd number of times. */
export function encloses(outer: readonly Position[], [corner]: readonly Position[]): boolean {
  if (!corner) return false;
  const [lon, lat] = corner;
  const crossed = outer.filter(([toLon, toLat], index) => {
    const [fromLon, fromLat] = outer.at(index - 1) ?? corner;
    const lonAtRay = fromLon + ((lat - fromLat) / (toLat - fromLat)) * (toLon - fromLon);
    return fromLat > lat !== toLat > lat && lonAtRay > lon;
  });
  return crossed.length % 2 === 1;
}
