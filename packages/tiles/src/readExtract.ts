import { GUIDE_AREA, type Point } from '@periyol/shared/rules/geo';
import type { MapFeature, Position } from './features';
import { MapSourceError } from './MapSourceError';
import { MAX_NODES, NodeTable } from './NodeTable';
import { readOsmBlocks, type OsmElement } from './osmElements';
import { areaRole, lineRole, pointRole, signpostName, type Tags } from './osmRoles';
import { encloses, isRing, joinRings } from './rings';

/** Kept beyond the guide's area, so that roads run off the map instead of stopping short of its edge. */
const MARGIN_DEGREES = 0.05;

function isNearArea({ lat, lon }: Point): boolean {
  const { south, north, west, east } = GUIDE_AREA;
  return Math.max(south - lat, lat - north, west - lon, lon - east) <= MARGIN_DEGREES;
}

/** Turns elements into features, remembering only what lies in the area. */
class Clipper {
  readonly nodes = new NodeTable();
  private readonly outlines = new Map<number, number[]>();

  take(element: OsmElement): MapFeature[] {
    const tags = element.tags ?? {};
    if (element.type === 'node') return this.takeNode(element, tags);
    if (element.type === 'way') return this.takeWay(element.id, element.refs, tags);
    if (tags.type !== 'multipolygon' || !areaRole(tags)) return [];
    const ways = element.members.filter(({ type }) => type === 'way');
    const rings = (inner: boolean): number[][] =>
      joinRings(
        ways
          .filter(({ role }) => (role === 'inner') === inner)
          .map(({ ref }) => this.outlines.get(ref) ?? []),
      );
    return this.areas(rings(false), rings(true), tags);
  }

  private takeNode({ id, lat, lon }: Point & { id: number }, tags: Tags): MapFeature[] {
    if (!isNearArea({ lat, lon })) return [];
    this.nodes.add(id, [lon, lat]);
    const role = pointRole(tags);
    const name = signpostName(tags);
    return role && name ? [{ ...role, name, geometry: { type: 'Point', coordinates: [lon, lat] } }] : [];
  }

  private takeWay(id: number, nodeIds: number[], tags: Tags): MapFeature[] {
    if (!nodeIds.some((nodeId) => this.nodes.find(nodeId))) return [];
    if (!tags.building) this.outlines.set(id, nodeIds);
    const role = lineRole(tags);
    if (!role) return isRing(nodeIds) ? this.areas([nodeIds], [], tags) : [];
    return this.runsInArea(nodeIds)
      .filter((run) => run.length > 1)
      .map((coordinates) => ({
        ...role,
        name: signpostName(tags),
        geometry: { type: 'LineString', coordinates },
      }));
  }

  private areas(outerRings: number[][], innerRings: number[][], tags: Tags): MapFeature[] {
    const role = areaRole(tags);
    if (!role) return [];
    const place = (rings: number[][]): Position[][] =>
      rings.map((ring) => this.runsInArea(ring).flat()).filter((ring) => ring.length > 2);
    const holes = place(innerRings);
    return place(outerRings).map((outer) => ({
      ...role,
      name: signpostName(tags),
      geometry: { type: 'Polygon', coordinates: [outer, ...holes.filter((hole) => encloses(outer, hole))] },
    }));
  }

  /** A way that leaves the area and comes back is cut there, never bridged. */
  private runsInArea(nodeIds: number[]): Position[][] {
    const runs: Position[][] = [[]];
    for (const id of nodeIds) {
      const position = this.nodes.find(id);
      if (position) runs.at(-1)?.push(position);
      else runs.push([]);
    }
    return runs;
  }
}

/** Streams an extract of any size and yields what the map draws of the guide's area. */
export async function* readExtract(file: string): AsyncGenerator<MapFeature> {
  const clipper = new Clipper();
  let [found, pastNodes] = [false, false];
  for await (const block of readOsmBlocks(file)) {
    if (pastNodes && block.some(({ type }) => type === 'node'))
      throw new MapSourceError(file, 'has nodes after its ways. Put it in order with "osmium sort".');
    pastNodes ||= block.some(({ type }) => type === 'way');
    const features = block.flatMap((element) => clipper.take(element));
    if (clipper.nodes.count > MAX_NODES)
      throw new MapSourceError(file, `has more than ${MAX_NODES.toLocaleString('en')} nodes in Cappadocia.`);
    found ||= features.length > 0;
    yield* features;
  }
  if (!found)
    throw new MapSourceError(file, 'has nothing to draw in Cappadocia. Is it another region’s extract?');
}
