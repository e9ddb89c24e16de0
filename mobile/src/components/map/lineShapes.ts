import { TILE_POINTS, toWorld, type Offset, type Tile } from '@periyol/shared/rules/map/mercator';
import { pointsOf } from '@periyol/shared/rules/map/trailLine';
import type { Segment } from '@periyol/shared/schemas/trail';
import type { MapLine } from './scene';

/** As a share of a tile: a thick stroke shows in the tile next to the one that it runs through. */
const STROKE_REACH = 0.03;

interface Shape {
  corners: Offset[];
  low: Offset;
  high: Offset;
}

const shapes = new WeakMap<Segment, Shape>();

function shapeOf(segment: Segment): Shape {
  const known = shapes.get(segment);
  if (known) return known;
  const corners = pointsOf([segment]).map(toWorld);
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  const shape = {
    corners,
    low: { x: Math.min(...xs), y: Math.min(...ys) },
    high: { x: Math.max(...xs), y: Math.max(...ys) },
  };
  shapes.set(segment, shape);
  return shape;
}

function shapesNear({ segments }: MapLine, tile: Tile): Shape[] {
  const count = 2 ** tile.z;
  const reaches = ({ low, high }: Shape, axis: keyof Offset): boolean =>
    high[axis] * count > tile[axis] - STROKE_REACH && low[axis] * count < tile[axis] + 1 + STROKE_REACH;
  return segments.map(shapeOf).filter((shape) => reaches(shape, 'x') && reaches(shape, 'y'));
}

export function touchesTile(line: MapLine, tile: Tile): boolean {
  return shapesNear(line, tile).length > 0;
}

/** SVG path data, in points from the tile's corner. */
export function pathInTile(line: MapLine, tile: Tile): string {
  const inTile = (corner: Offset, axis: keyof Offset): string =>
    ((corner[axis] * 2 ** tile.z - tile[axis]) * TILE_POINTS).toFixed(1);
  return shapesNear(line, tile)
    .map(
      ({ corners }) =>
        `M${corners.map((corner) => `${inTile(corner, 'x')} ${inTile(corner, 'y')}`).join('L')}`,
    )
    .join('');
}
