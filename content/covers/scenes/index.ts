import type { Scene, Scenes } from '../stage';
import { CHURCHES } from './churches';
import { DISHES } from './dishes';
import { GENERAL, PLANS, TOURS } from './general';
import { MONUMENTS, UNDERGROUND } from './monuments';
import { REGIONS } from './regions';
import { ROCKS_AND_VALLEYS } from './rocksAndValleys';
import { TRAILS } from './trails';
import { VIEWPOINTS } from './viewpoints';

const named = (prefix: string, scenes: Scenes): [string, Scene][] =>
  Object.entries(scenes).map(([id, drawing]) => [prefix + id, drawing]);

export const SCENES = new Map([
  ...named('', GENERAL),
  ...named('regions-', REGIONS),
  ...named('places-', { ...ROCKS_AND_VALLEYS, ...CHURCHES, ...MONUMENTS, ...UNDERGROUND, ...VIEWPOINTS }),
  ...named('trails-', TRAILS),
  ...named('food-', DISHES),
  ...named('plans-', PLANS),
  ...named('tours-', TOURS),
]);
