import type { Scene, Scenes } from '../stage';
import { CHURCHES } from './churches';
import { DRINKS } from './drinks';
import { HEROES } from './heroes';
import { MAINS } from './mains';
import { MONUMENTS } from './monuments';
import { MUSEUM_PASS } from './museumPass';
import { MUSEUMS } from './museums';
import { PLANS } from './plans';
import { ROCKS } from './rocks';
import { SNACKS } from './snacks';
import { SWEETS } from './sweets';
import { TOURS } from './tours';
import { TOWNS } from './towns';
import { TRAILS } from './trails';
import { TRANSPORT } from './transport';
import { UNDERGROUND } from './underground';
import { VALLEYS } from './valleys';
import { VIEWPOINTS } from './viewpoints';
import { VILLAGES } from './villages';

const named = (prefix: string, scenes: Scenes): [string, Scene][] =>
  Object.entries(scenes).map(([id, drawing]) => [prefix + id, drawing]);

export const SCENES = new Map([
  ...named('', { ...HEROES, ...MUSEUM_PASS }),
  ...named('regions-', { ...TOWNS, ...VILLAGES }),
  ...[ROCKS, VALLEYS, CHURCHES, MONUMENTS, MUSEUMS, UNDERGROUND, VIEWPOINTS].flatMap((family) =>
    named('places-', family),
  ),
  ...named('trails-', TRAILS),
  ...named('food-', { ...MAINS, ...SNACKS, ...SWEETS, ...DRINKS }),
  ...named('plans-', PLANS),
  ...named('tours-', TOURS),
  ...named('transport-', TRANSPORT),
]);
