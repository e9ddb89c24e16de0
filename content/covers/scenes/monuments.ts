import { GRASS, LAPIS, PINK, SAND } from '../palette';
import { bridge, caravanserai, mosque } from '../parts/buildings';
import { mansion, town } from '../parts/houses';
import { mosaicFloor } from '../parts/interiors';
import { footpath, ground, horizon, verge } from '../parts/land';
import { column } from '../parts/masonry';
import { bush, poplar, tree } from '../parts/plants';
import { cliff, row } from '../parts/rocks';
import { clouds, moon, sun } from '../parts/sky';
import { at, far, scene, type Scenes } from '../stage';

export const MONUMENTS: Scenes = {
  sobesos: scene(
    'morning',
    clouds,
    horizon(290),
    ground(350, GRASS),
    row(370, 0.6, 8, poplar()),
    mosaicFloor,
    ...[130, 340, 560, 770].map((x) => at(x, 398, 0.95, column)),
  ),
  'sarihan-caravanserai': scene(
    'noon',
    clouds,
    horizon(440),
    ground(500, SAND, 4),
    at(452, 520, 1.22, caravanserai),
    row(590, 0.8, 2, bush(), 0, 300),
    row(590, 0.8, 2, bush(), 620, 900),
  ),
  'kursunlu-mosque': scene(
    'dusk',
    moon(300, 150),
    horizon(420),
    far(0.35, at(450, 470, 0.6, town(2, 14))),
    ground(530, SAND, 4),
    at(430, 545, 1.16, mosque),
    at(130, 580, 1.5, poplar()),
    at(780, 580, 1.3, poplar()),
    verge,
  ),
  'ibrahimpasa-bridge': scene(
    'golden',
    sun(450, 190),
    horizon(370),
    ground(470, GRASS),
    footpath(460),
    at(452, 570, 1.05, bridge),
    at(190, 640, 0.8, cliff()),
    at(720, 640, -0.8, cliff()),
    at(130, 345, 0.66, mansion()),
    at(770, 345, 0.62, mansion(PINK, LAPIS)),
    row(630, 0.8, 6, tree()),
  ),
};
