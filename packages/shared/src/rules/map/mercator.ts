import { radians, type Point } from '../geo';

/** The side of a tile on screen, in points. Its picture has twice as many pixels. */
export const TILE_POINTS = 256;
export const EQUATOR_METRES = 40_075_016.686;
const POLE_LIMIT = 85.0511;

/** The point in the middle of a map, and how closely it is seen. */
export interface Camera extends Point {
  zoom: number;
}

export interface Offset {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Tile extends Offset {
  z: number;
}

/** Web Mercator on a unit square whose origin is the north-west corner. */
export function toWorld({ lat, lon }: Point): Offset {
  const sine = Math.sin(radians(Math.max(-POLE_LIMIT, Math.min(POLE_LIMIT, lat))));
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

export function fromWorld({ x, y }: Offset): Point {
  return { lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI, lon: (x - 0.5) * 360 };
}

/** The side of the whole world on screen. */
export function worldPoints(zoom: number): number {
  return TILE_POINTS * 2 ** zoom;
}

export function metresPerPoint({ lat, zoom }: Pick<Camera, 'lat' | 'zoom'>): number {
  return (EQUATOR_METRES * Math.cos(radians(lat))) / worldPoints(zoom);
}

export function toScreen(point: Point, camera: Camera, { width, height }: Size): Offset {
  const [world, centre, side] = [toWorld(point), toWorld(camera), worldPoints(camera.zoom)];
  return { x: (world.x - centre.x) * side + width / 2, y: (world.y - centre.y) * side + height / 2 };
}

export function fromScreen({ x, y }: Offset, camera: Camera, { width, height }: Size): Point {
  const [centre, side] = [toWorld(camera), worldPoints(camera.zoom)];
  return fromWorld({ x: centre.x + (x - width / 2) / side, y: centre.y + (y - height / 2) / side });
}

/** The closest camera that keeps at least one point, and all the others, `padding` clear of the edges. */
export function fitCamera(points: readonly Point[], size: Size, padding: number, maxZoom = 15): Camera {
  const corners = points.map(toWorld);
  const span = (axis: keyof Offset, room: number): { middle: number; zoom: number } => {
    const low = corners.reduce((least, corner) => Math.min(least, corner[axis]), 1);
    const high = corners.reduce((most, corner) => Math.max(most, corner[axis]), 0);
    const free = Math.max(room - 2 * padding, 1);
    return { middle: (low + high) / 2, zoom: Math.log2(free / TILE_POINTS / (high - low)) };
  };
  const [across, down] = [span('x', size.width), span('y', size.height)];
  return {
    ...fromWorld({ x: across.middle, y: down.middle }),
    zoom: Math.min(across.zoom, down.zoom, maxZoom),
  };
}

/** The tiles of level `z` that a camera sees. */
export function tilesInView(camera: Camera, { width, height }: Size, z = Math.round(camera.zoom)): Tile[] {
  const [centre, side, count] = [toWorld(camera), worldPoints(camera.zoom), 2 ** z];
  const indices = (middle: number, room: number): number[] => {
    const first = Math.max(0, Math.floor((middle - room / 2 / side) * count));
    const last = Math.min(count - 1, Math.floor((middle + room / 2 / side) * count));
    return Array.from({ length: last - first + 1 }, (_, step) => first + step);
  };
  return indices(centre.y, height).flatMap((y) => indices(centre.x, width).map((x) => ({ z, x, y })));
}

/** Where a tile's north-west corner lies on screen, and how long its side is there. */
export function tileOnScreen({ z, x, y }: Tile, camera: Camera, size: Size): Offset & { side: number } {
  const corner = fromWorld({ x: x / 2 ** z, y: y / 2 ** z });
  return { ...toScreen(corner, camera, size), side: worldPoints(camera.zoom - z) };
}
