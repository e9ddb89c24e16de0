import { CHALK, CLAY, LEAD, OCHRE, PLUM, RUST, SAND } from '../palette';
import { caveFloor, caveMouth, caveWall, niche, stoneDoor, sunbeam, tunnel } from '../parts/caves';
import { vessel } from '../parts/crafts';
import { GREEN_EARTH, RED_OCHRE } from '../parts/frescoes';
import { lantern, stairs } from '../parts/props';
import { at, scene, type Scenes } from '../stage';

export const UNDERGROUND: Scenes = {
  'derinkuyu-underground-city': scene(
    'lamp',
    caveWall('#e8a45c'),
    caveFloor(510),
    at(370, 520, 1.1, tunnel(OCHRE)),
    at(560, 540, 1.08, stoneDoor),
    caveMouth(CLAY),
  ),
  'kaymakli-underground-city': scene(
    'lamp',
    caveWall(RUST),
    caveFloor(500),
    at(220, 506, 0.55, tunnel(RUST)),
    at(680, 506, -0.55, tunnel(RUST)),
    at(450, 500, 0.72, tunnel(RUST)),
    at(330, 250, 0.36, tunnel(RUST)),
    at(570, 250, -0.36, tunnel(RUST)),
    at(320, 570, 0.7, vessel('jar')),
    at(590, 570, 0.6, vessel('jug')),
    caveMouth(PLUM),
  ),
  'ozkonak-underground-city': scene(
    'lamp',
    caveWall('#5f8fe0'),
    caveFloor(510, LEAD),
    at(650, 514, 0.8, tunnel(LEAD)),
    at(430, 545, 1.35, stoneDoor),
    sunbeam,
    caveMouth('#56608c'),
  ),
  'mazi-underground-city': scene(
    'lamp',
    caveWall(CHALK),
    caveFloor(520),
    at(450, 410, 0.85, tunnel(SAND, '#c9efff')),
    at(450, 410, 2, stairs(6)),
    at(210, 420, 0.8, niche()),
    at(700, 550, 0.7, stoneDoor),
    at(290, 220, 1, lantern),
  ),
  'tatlarin-underground-city': scene(
    'lamp',
    caveWall(OCHRE),
    ...[270, 450, 630].map((x) => at(x, 320, 1, niche(vessel('jug', SAND, RED_OCHRE)))),
    caveFloor(480),
    at(280, 550, 0.95, vessel('jar')),
    at(630, 550, 0.9, vessel('jar')),
    at(452, 580, 1.3, vessel('jar')),
    caveMouth(GREEN_EARTH),
  ),
};
