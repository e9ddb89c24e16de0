import { BLOSSOM, CREAM, GOLD, LAPIS, ORANGE, PINK, PLUM, RED, RUST, TEAL, TUFF } from '../palette';
import { town } from '../parts/houses';
import { ground, horizon, mist, verge, volcano } from '../parts/land';
import { tree } from '../parts/plants';
import { chimney, cone, folds, row } from '../parts/rocks';
import { balloon, birds, specks, streaks, sun } from '../parts/sky';
import { at, far, scene, type Scenes } from '../stage';

const dawnSky = [
  specks(24, 90, 1.6),
  streaks,
  sun(330, 326, 44),
  at(720, 392, 0.56, volcano),
  horizon(396),
  far(0.75, folds(410, 0.34, PINK)),
  far(0.55, ground(474), row(492, 0.3, 11, chimney(TUFF, 0))),
  mist(450),
];

const dawnValley = [
  far(
    0.25,
    ground(524, RUST),
    at(380, 530, 0.5, cone()),
    at(520, 530, 0.44, cone()),
    at(446, 526, 0.32, town(2, 6)),
  ),
  far(0.12, at(268, 566, 0.66, chimney()), at(640, 570, 0.66, cone())),
  at(172, 596, 0.9, chimney()),
  at(70, 616, 1.16, chimney()),
  at(736, 600, 0.86, chimney()),
  at(838, 620, 1.14, chimney(TUFF, 4)),
  row(596, 0.4, 7, tree(), 230, 690),
  verge,
];

export const HEROES: Scenes = {
  'dawn-balloons': scene(
    'dawn',
    ...dawnSky,
    far(
      0.4,
      at(424, 330, 0.11, balloon(RED, GOLD)),
      at(206, 322, 0.1, balloon(PLUM, CREAM)),
      at(60, 240, 0.13, balloon(ORANGE, CREAM)),
      at(850, 250, 0.12, balloon(RED, CREAM)),
      at(474, 362, 0.08, balloon(LAPIS, CREAM)),
    ),
    far(
      0.2,
      at(272, 256, 0.22, balloon(RED, CREAM)),
      at(446, 268, 0.17, balloon(TEAL, CREAM)),
      at(270, 110, 0.16, balloon(ORANGE, GOLD)),
    ),
    ...dawnValley,
    at(166, 194, 0.52, balloon(TEAL, CREAM)),
    at(378, 166, 0.38, balloon(PLUM, BLOSSOM)),
    at(756, 172, 0.44, balloon(ORANGE, GOLD)),
    at(572, 214, 1.08, balloon(RED, CREAM, ORANGE, CREAM)),
  ),
  'dawn-empty-sky': scene('dawn', ...dawnSky, birds(560, 210), ...dawnValley),
};
