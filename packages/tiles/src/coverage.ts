import { GUIDE_AREA, type Point } from '@periyol/shared/rules/geo';
import {
  fromWorld,
  metresPerPoint,
  tilesInView,
  toWorld,
  worldPoints,
  type Tile,
} from '@periyol/shared/rules/map/mercator';
import { TILE_ZOOMS, withoutRepeats } from '@periyol/shared/rules/map/tileIndex';

/** How far the closest tiles reach around a place or a trail. Each wider level reaches that much further. */
const REACH_METRES = 600;

function wholeRegion(zoom: number): Tile[] {
  const from = toWorld({ lat: GUIDE_AREA.north, lon: GUIDE_AREA.west });
  const to = toWorld({ lat: GUIDE_AREA.south, lon: GUIDE_AREA.east });
  const middle = fromWorld({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });
  const side = worldPoints(zoom);
  return tilesInView({ ...middle, zoom }, { width: (to.x - from.x) * side, height: (to.y - from.y) * side });
}

function surroundings({ lat, lon }: Point, zoom: number): Tile[] {
  const side = (2 * REACH_METRES * (TILE_ZOOMS.closest - zoom + 1)) / metresPerPoint({ lat, zoom });
  return tilesInView({ lat, lon, zoom }, { width: side, height: side });
}

/** The tiles to draw: the region from afar, and from close up where visitors go. */
export function planTiles(visited: readonly Point[]): Tile[] {
  const { widest, region, closest } = TILE_ZOOMS;
  return Array.from({ length: closest - widest + 1 }, (_, step) => widest + step).flatMap((zoom) =>
    zoom <= region
      ? wholeRegion(zoom)
      : withoutRepeats(visited.flatMap((point) => surroundings(point, zoom))),
  );
}
