import { CHALK, CLAY, CREAM, GOLD, LAPIS, OCHRE, ORANGE, PINK, PLUM, RED, TEAL } from '../palette';
import { caveFloor, caveWall, sunbeam } from '../parts/caves';
import { kilim, vessel } from '../parts/crafts';
import { dervish, rider } from '../parts/figures';
import { town } from '../parts/houses';
import { bathhouse, nave } from '../parts/interiors';
import { ground, horizon, road, verge } from '../parts/land';
import { lantern } from '../parts/props';
import { chimney, folds, row } from '../parts/rocks';
import { balloon, clouds, fleet, moon, streaks, sun } from '../parts/sky';
import { airliner, dust, jeep, minibus, quad } from '../parts/vehicles';
import { at, far, scene, type Scenes } from '../stage';
import { move } from '../svg';

export const TOURS: Scenes = {
  balloon: scene(
    'sunrise',
    streaks,
    sun(190, 420),
    horizon(470),
    fleet(9, 150, 400),
    far(0.35, ground(540), row(590, 0.42, 14, chimney())),
    at(450, 270, 1.8, balloon(RED, GOLD, ORANGE, CREAM)),
  ),
  atv: scene(
    'golden',
    sun(640, 190),
    horizon(340),
    far(0.35, ground(420), row(440, 0.85, 6, chimney())),
    ground(480),
    at(450, 545, 1.55, quad(RED, TEAL)),
    verge,
  ),
  jeep: scene(
    'morning',
    clouds,
    horizon(300),
    far(0.3, folds(300, 0.9, PINK)),
    ground(480),
    at(456, 540, 1.16, dust, jeep),
    verge,
  ),
  horse: scene(
    'rose',
    sun(560, 250, 60),
    horizon(380),
    far(0.35, ground(450), row(460, 0.7, 7, chimney())),
    ground(500),
    far(0.2, at(170, 520, 0.7, rider(CHALK, LAPIS))),
    at(450, 555, 1.5, rider('#b5683a', RED)),
    verge,
  ),
  show: scene(
    'lamp',
    caveWall(PLUM),
    nave('#7d5a9c', 1),
    caveFloor(500, CLAY),
    at(130, 520, 0.6, dervish),
    at(770, 520, -0.6, dervish),
    sunbeam,
    at(450, 550, 1.2, dervish),
  ),
  bath: scene('lamp', caveWall('#7fd0cc'), bathhouse),
  transfer: scene(
    'dusk',
    moon(240, 130),
    at(570, 180, 0.42, airliner),
    horizon(380),
    far(0.2, ground(440), at(450, 370, 0.6, town(3, 12))),
    road(476),
    at(450, 540, -1.05, minibus('#fff', LAPIS)),
  ),
  other: scene(
    'lamp',
    caveWall(OCHRE),
    move(200, 260, 1.3, kilim(LAPIS, GOLD), 90),
    move(700, 260, 1.3, kilim(TEAL, RED), 90),
    move(450, 270, 1.6, kilim(RED, LAPIS), 90),
    caveFloor(510),
    at(310, 560, 0.85, vessel('jug')),
    at(590, 560, 0.8, vessel('jar', TEAL)),
    at(310, 170, 1, lantern),
    at(592, 220, 1, lantern),
  ),
};
