import type { Point } from '../geo';
import { fromWorld, toWorld, worldPoints, type Offset, type Size } from './mercator';

/** From here on, where the street-level tiles take over, pins stand exactly on their places. */
export const EXACT_PINS_ZOOM = 13.75;
const CAPTIONS_ZOOM = 12.75;
export const CAPTION = { width: 116, height: 30, drop: 32 } as const;

const TOWN_NAME: Size = { width: 64, height: 14 };
export const PIN: Size = { width: 30, height: 30 };
const ABOVE_NAME = 32;

/** A town's name hangs under its centre, which leaves room there for a pin or the position dot. */
export function townNameDrop(zoom: number): number {
  return zoom < EXACT_PINS_ZOOM ? 13 : 24;
}

export type Box = Offset & Size;

function boxAt(point: Point, zoom: number, size: Size, drop = 0): Box {
  const [{ x, y }, side] = [toWorld(point), worldPoints(zoom)];
  return { x: x * side, y: y * side + drop, width: size.width, height: size.height };
}

function nameBox(town: Point, zoom: number): Box {
  return boxAt(town, zoom, TOWN_NAME, townNameDrop(zoom));
}

export function overlap(one: Box, other: Box): boolean {
  return (
    Math.abs(one.x - other.x) < (one.width + other.width) / 2 &&
    Math.abs(one.y - other.y) < (one.height + other.height) / 2
  );
}

/** Seen from afar, a pin that would cover a town's name stands just above that name. */
export function clearTownNames<Pin extends Point>(
  pins: readonly Pin[],
  towns: readonly Point[],
  zoom: number,
): Pin[] {
  const names = zoom < EXACT_PINS_ZOOM ? towns.map((town) => nameBox(town, zoom)) : [];
  const side = worldPoints(zoom);
  const covering = pins.map((pin) => {
    const box = boxAt(pin, zoom, PIN);
    const gap = ({ x, y }: Box): number => Math.hypot(x - box.x, y - box.y);
    const [name] = names.filter((each) => overlap(each, box)).sort((one, other) => gap(one) - gap(other));
    return { pin, name, rank: name ? names.indexOf(name) : names.length };
  });
  // Those pins come first, in the towns' order, so that clusters form at the main towns.
  return covering
    .sort((one, other) => one.rank - other.rank)
    .map(({ pin, name }) =>
      name ? { ...pin, ...fromWorld({ x: name.x / side, y: (name.y - ABOVE_NAME) / side }) } : pin,
    );
}

function thoseThatFit<Item>(items: readonly Item[], boxOf: (item: Item) => Box, taken: Box[]): Item[] {
  return items.filter((item) => {
    const box = boxOf(item);
    const fits = !taken.some((other) => overlap(box, other));
    if (fits) taken.push(box);
    return fits;
  });
}

/** The towns whose names have room at this zoom. Earlier ones win. */
export function townsWithRoom<Town extends Point>(towns: readonly Town[], zoom: number): Town[] {
  return thoseThatFit(towns, (town) => boxAt(town, zoom, { width: 92, height: 22 }), []);
}

/** The pins that have room for a name below them, clear of other pins, other names and the towns' names. */
export function pinsWithRoom<Pin extends Point & { caption?: string }>(
  pins: readonly Pin[],
  towns: readonly Point[],
  zoom: number,
): Pin[] {
  if (zoom < CAPTIONS_ZOOM) return [];
  const taken = [...pins.map((pin) => boxAt(pin, zoom, PIN)), ...towns.map((town) => nameBox(town, zoom))];
  const named = pins.filter(({ caption }) => caption !== undefined);
  return thoseThatFit(named, (pin) => boxAt(pin, zoom, CAPTION, CAPTION.drop), taken);
}
