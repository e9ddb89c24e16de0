import type { Point } from '../geo';
import { EXACT_PINS_ZOOM, overlap, PIN, townNameDrop, townsWithRoom, type Box } from './mapLettering';
import { fromScreen, toScreen, type Camera, type Size } from './mercator';

export const LONGEST_STEP = 28;
const LETTER: Size = { width: 9, height: 16 };
const DIGIT_WIDTH = 5;

const OFFSETS = Array.from({ length: LONGEST_STEP + 1 }, (_, index) => 2 * index - LONGEST_STEP);
const STEPS = OFFSETS.flatMap((y) => OFFSETS.map((x) => ({ x, y, length: Math.hypot(x, y) })))
  .filter(({ length }) => length <= LONGEST_STEP)
  .sort((one, other) => one.length - other.length);

/**
 * On a map that cannot be zoomed, a pin that covers a town's name takes the shortest step to free ground.
 * It stays where there is none within reach, and at street level.
 */
export function stepOffNames<Pin extends Point & { figure?: string }>(
  pins: readonly Pin[],
  towns: readonly (Point & { nameLocal: string })[],
  camera: Camera,
  size: Size,
): readonly Pin[] {
  if (camera.zoom >= EXACT_PINS_ZOOM) return pins;
  const names = townsWithRoom(towns, Math.floor(camera.zoom)).map((town): Box => {
    const { x, y } = toScreen(town, camera, size);
    return { ...LETTER, x, y: y + townNameDrop(camera.zoom), width: town.nameLocal.length * LETTER.width };
  });
  const standing = pins.map((pin) => {
    const width = PIN.width + DIGIT_WIDTH * Math.max(0, (pin.figure?.length ?? 0) - 2);
    return { pin, box: { ...PIN, ...toScreen(pin, camera, size), width } };
  });
  const isInFrame = ({ x, y, width, height }: Box): boolean =>
    Math.min(x, size.width - x) >= width / 2 && Math.min(y, size.height - y) >= height / 2;

  return standing.map((mover) => {
    const { pin, box } = mover;
    if (!names.some((name) => overlap(name, box))) return pin;
    const taken = [...names, ...standing.flatMap((other) => (other === mover ? [] : other.box))];
    const free = STEPS.map(({ x, y }) => ({ ...box, x: box.x + x, y: box.y + y })).find(
      (spot) => isInFrame(spot) && !taken.some((other) => overlap(other, spot)),
    );
    if (!free) return pin;
    mover.box = free;
    return { ...pin, ...fromScreen(free, camera, size) };
  });
}
