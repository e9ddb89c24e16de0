import {
  AUTUMN,
  BLOSSOM,
  CREAM,
  GOLD,
  GRASS,
  LAPIS,
  OCHRE,
  ORANGE,
  PLUM,
  RED,
  RUST,
  SNOW,
  TEAL,
  TUFF,
} from '../palette';
import { basilica, minaret, tomb } from '../parts/buildings';
import { niche, stoneDoor, tunnel } from '../parts/caves';
import { vessel } from '../parts/crafts';
import { town } from '../parts/houses';
import { furrows, ground, horizon, lake, road, volcano } from '../parts/land';
import { mushroomRock, threeBeauties, threeCappedChimney, uchisarRock } from '../parts/landmarks';
import { poplar, tree } from '../parts/plants';
import { chimney, cliff, cone, rock, row } from '../parts/rocks';
import { birds, clouds, dove, moon, snowfall, streaks, sun } from '../parts/sky';
import { controlTower, ticketOffices } from '../parts/stations';
import { airliner, coach, minibus } from '../parts/vehicles';
import { at, far, scene, type Scenes } from '../stage';

const TERMINALS: Scenes = {
  'nevsehir-airport': scene(
    'sunset',
    streaks,
    sun(300, 420),
    horizon(470),
    far(0.3, ground(520), row(545, 0.5, 9, chimney())),
    road(540),
    at(630, 545, 0.85, controlTower),
    at(445, 235, 0.92, airliner),
  ),
  'goreme-bus-station': scene(
    'dusk',
    moon(640, 130),
    horizon(360),
    far(
      0.25,
      ground(430),
      at(270, 440, 1.2, chimney(TUFF, 4)),
      at(110, 460, 1, cone()),
      at(790, 460, 1.1, cone()),
    ),
    at(470, 480, 1.2, ticketOffices),
    road(480),
    at(450, 560, 0.78, coach),
  ),
};

/** Each line's minibus passes a landmark of its route. */
const LINES: Scenes = {
  'goreme-nevsehir': scene(
    'golden',
    sun(250, 200),
    horizon(370),
    far(0.12, ground(450), at(480, 450, 0.92, uchisarRock), at(470, 440, 0.55, town(2, 12))),
    birds(720, 170),
    road(490),
    at(450, 560, 0.8, minibus(SNOW, TEAL)),
  ),
  'urgup-avanos': scene(
    'morning',
    clouds,
    horizon(370),
    far(0.3, ground(440), row(460, 0.8, 7, chimney())),
    ground(470, GRASS),
    at(470, 490, 1.05, threeCappedChimney),
    road(490),
    at(450, 560, -0.8, minibus(GOLD, RED)),
  ),
  'nevsehir-avanos': scene(
    'rose',
    streaks,
    horizon(240),
    ground(290),
    at(450, 245, 0.55, town(2, 16)),
    at(330, 310, 0.6, minaret),
    row(322, 0.5, 14, tree()),
    lake(324),
    ground(446, GRASS, 6),
    at(640, 480, 0.85, vessel('jug')),
    at(755, 482, 0.55, vessel('jar', OCHRE, RED)),
    at(170, 482, 0.55, vessel('jar')),
    road(490),
    at(420, 560, 0.78, minibus(PLUM, CREAM)),
  ),
  'nevsehir-derinkuyu': scene(
    'noon',
    clouds,
    horizon(210),
    ground(270, GOLD),
    road(290),
    at(450, 330, 0.85, minibus(CREAM, LAPIS)),
    at(450, 610, 1, rock('M-560 0V-256H560V0Z', 1100, 256)),
    at(420, 580, 0.6, tunnel(TUFF)),
    at(570, 584, 0.55, stoneDoor),
    at(210, 540, 0.7, niche(vessel('jar'))),
    at(770, 540, 0.7, niche(vessel('jug'))),
  ),
  'urgup-nevsehir': scene(
    'dawn',
    streaks,
    at(730, 400, 0.6, volcano),
    horizon(400),
    ground(460),
    at(450, 470, 0.92, threeBeauties),
    road(490),
    at(450, 560, -0.78, minibus(TEAL, CREAM)),
  ),
  'nevsehir-gulsehir': scene(
    'sunrise',
    sun(720, 290),
    horizon(370),
    ground(440, GRASS),
    row(480, 0.8, 2, tree(BLOSSOM), 0, 260),
    row(480, 0.8, 2, tree(BLOSSOM), 680, 900),
    at(460, 450, 1.05, mushroomRock),
    road(490),
    at(450, 560, 0.78, minibus(RED, CREAM)),
  ),
  'gulsehir-hacibektas': scene(
    'morning',
    clouds,
    horizon(340),
    ground(400, GOLD),
    furrows(420),
    at(560, 430, 1, tomb),
    at(740, 450, 0.9, poplar(AUTUMN)),
    at(150, 460, 0.9, poplar(AUTUMN)),
    at(330, 220, 1.1, dove),
    road(490),
    at(440, 560, 0.8, minibus(LAPIS, SNOW)),
  ),
  'ihlara-guzelyurt': scene(
    'winter',
    at(400, 340, 1.2, volcano),
    ground(410, SNOW),
    at(640, 440, 0.6, basilica(OCHRE)),
    at(230, 500, 0.55, cliff(RUST)),
    road(490),
    at(450, 560, 0.8, minibus(ORANGE, CREAM)),
    snowfall,
  ),
};

/** Pictures that suit any line or terminal. Stored editions may name them, so they stay. */
const VEHICLES: Scenes = {
  minibus: scene(
    'morning',
    clouds,
    horizon(350),
    far(0.25, ground(420), row(440, 0.95, 6, chimney())),
    ground(450, GRASS),
    road(470),
    at(450, 535, 1.08, minibus(SNOW, ORANGE)),
  ),
  bus: scene(
    'night',
    moon(600, 140),
    at(300, 400, 0.9, volcano),
    horizon(400),
    far(0.3, ground(450), row(466, 0.55, 8, cone())),
    road(476),
    at(450, 540, 0.95, coach),
  ),
  airport: scene(
    'noon',
    clouds,
    at(640, 500, 0.75, volcano),
    horizon(500),
    far(0.2, ground(565), row(596, 0.45, 9, chimney())),
    at(455, 265, 0.98, airliner),
  ),
};

export const TRANSPORT: Scenes = { ...TERMINALS, ...LINES, ...VEHICLES };
