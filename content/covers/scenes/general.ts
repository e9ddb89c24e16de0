import {
  BLOSSOM,
  CHALK,
  CLAY,
  CREAM,
  GOLD,
  GRASS,
  LAPIS,
  OCHRE,
  ORANGE,
  PINK,
  PLUM,
  RED,
  RUST,
  SNOW,
  TEAL,
  TUFF,
} from '../palette';
import { town } from '../parts/buildings';
import { bathhouse, caveFloor, caveWall, nave, sunbeam, warren } from '../parts/caves';
import { dervish, rider, walker } from '../parts/figures';
import { footpath, ground, horizon, road, verge, volcano } from '../parts/land';
import { uchisarRock } from '../parts/landmarks';
import { flowers, poplar, tree } from '../parts/plants';
import { kilim, lantern, signpost, vessel } from '../parts/props';
import { chimney, cone, folds, row } from '../parts/rocks';
import { balloon, birds, clouds, fleet, moon, streaks, sun } from '../parts/sky';
import { airliner, coach, dust, jeep, minibus, quad } from '../parts/vehicles';
import { at, far, scene, type Scenes } from '../stage';
import { move } from '../svg';

const dawnSky = [streaks, sun(330, 318, 44), at(760, 392, 0.55, volcano), horizon(392)];

const dawnValley = [
  far(0.72, ground(440), row(456, 0.22, 16, cone(TUFF, 0))),
  far(0.5, ground(480), row(500, 0.34, 9, chimney(TUFF, 0))),
  far(
    0.2,
    ground(520, RUST),
    at(420, 520, 0.36, town(2, 5)),
    at(250, 560, 0.72, cone()),
    at(610, 566, 0.7, chimney()),
  ),
  at(150, 596, 1.02, chimney()),
  at(44, 620, 1.36, chimney()),
  at(730, 600, 0.95, cone()),
  at(842, 620, 1.3, chimney(TUFF, 4)),
  row(610, 0.5, 6, poplar(), 220, 680),
  verge,
];

export const GENERAL: Scenes = {
  'dawn-balloons': scene(
    'dawn',
    ...dawnSky,
    fleet(9, 270, 350),
    ...dawnValley,
    at(150, 190, 0.5, balloon(TEAL, CREAM)),
    at(392, 170, 0.42, balloon(PLUM, GOLD)),
    at(770, 170, 0.46, balloon(ORANGE, GOLD)),
    at(570, 208, 1.08, balloon(RED, CREAM, ORANGE, CREAM)),
  ),
  'dawn-empty-sky': scene('dawn', ...dawnSky, birds(560, 210), ...dawnValley),
  'transport-minibus': scene(
    'morning',
    clouds,
    horizon(350),
    far(0.25, ground(420), row(440, 0.95, 6, chimney())),
    ground(450, GRASS),
    road(470),
    at(450, 535, 1.08, minibus(SNOW, ORANGE)),
  ),
  'transport-bus': scene(
    'night',
    moon(600, 140),
    at(300, 400, 0.9, volcano),
    horizon(400),
    far(0.3, ground(450), row(466, 0.55, 8, cone())),
    road(476),
    at(450, 540, 0.95, coach),
  ),
  'transport-airport': scene(
    'noon',
    clouds,
    at(640, 500, 0.75, volcano),
    horizon(500),
    far(0.2, ground(565), row(596, 0.45, 9, chimney())),
    at(455, 265, 0.98, airliner),
  ),
};

export const PLANS: Scenes = {
  'classic-first-day': scene(
    'sunset',
    streaks,
    sun(330, 300),
    horizon(370),
    far(0.4, folds(400, 0.6, RUST)),
    ground(510, RUST),
    footpath(500),
    at(130, 560, 0.9, cone()),
    at(660, 550, 1, chimney()),
    at(520, 560, 1.5, chimney(TUFF, 4)),
    at(340, 574, 0.66, walker(TEAL)),
    verge,
  ),
  'two-days': scene(
    'morning',
    at(0, -170, 1, horizon(300)),
    row(176, 0.36, 10, chimney()),
    at(420, 96, 0.3, balloon(RED, CREAM)),
    warren,
  ),
  'three-days': scene(
    'sunrise',
    sun(620, 250),
    horizon(330),
    far(0.3, ground(390), at(330, 400, 0.68, uchisarRock)),
    ground(420, GRASS),
    footpath(410),
    at(690, 480, 0.6, town(2, 2)),
    at(120, 540, 1, chimney()),
    at(260, 570, 0.9, tree(BLOSSOM)),
    at(560, 190, 0.66, balloon(PLUM, GOLD)),
    flowers(550, RED),
  ),
  'without-a-car': scene(
    'noon',
    clouds,
    horizon(340),
    far(0.25, ground(410), row(430, 0.8, 7, cone())),
    ground(450, GRASS),
    at(720, 474, 0.4, minibus(SNOW, ORANGE)),
    footpath(440),
    at(590, 560, 1.2, signpost),
    at(430, 570, 1.4, walker(RED)),
    at(300, 580, 1.25, walker(TEAL, ORANGE)),
    verge,
  ),
};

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
