import {
  BASALT,
  CHALK,
  CREAM,
  GOLD,
  GRASS,
  LAPIS,
  ORANGE,
  PINK,
  PLUM,
  RED,
  RUST,
  SAND,
  TEAL,
  TUFF,
  WOOD,
} from '../palette';
import { basilica, cupola, tomb } from '../parts/buildings';
import { kilim } from '../parts/crafts';
import { couple, rider, walker } from '../parts/figures';
import { town } from '../parts/houses';
import { footpath, ground, horizon, lake, verge, volcano } from '../parts/land';
import { flag, uchisarRock } from '../parts/landmarks';
import { tree } from '../parts/plants';
import { eyeBead, heartFrame, ribbon, teaGlass, wishTree } from '../parts/props';
import { cliff, cone, folds, pillar, rock, row } from '../parts/rocks';
import { balloon, birds, clouds, dove, fleet, specks, streaks, sun } from '../parts/sky';
import { quad } from '../parts/vehicles';
import { at, far, type Part, scene, type Scenes } from '../stage';
import { box, fill } from '../svg';

const ledge =
  (y: number): Part =>
  (s) =>
    fill(
      `M60 600Q180 ${y + 10} 300 ${y}H600Q740 ${y + 10} 860 600Z`,
      s.gradient([s.shade(SAND), s.dark(SAND)]),
    );

export const VIEWPOINTS: Scenes = {
  'goreme-sunset-point': scene(
    'dawn',
    sun(450, 310),
    horizon(340),
    fleet(9, 110, 280),
    far(
      0.45,
      ground(400),
      row(450, 0.45, 8, cone()),
      at(450, 470, 0.5, town(2, 14)),
      row(550, 0.7, 5, cone()),
    ),
    at(580, 190, 0.75, balloon(ORANGE, CREAM)),
    ledge(520),
    at(430, 535, 1.4, couple),
    verge,
  ),
  'love-valley-viewpoint': scene(
    'morning',
    horizon(370),
    fleet(8, 100, 300),
    far(0.25, ground(450, GRASS), row(560, 0.7, 12, pillar())),
    ledge(530),
    at(452, 530, 1.35, heartFrame),
    at(452, 330, 0.55, balloon(ORANGE, GOLD)),
    verge,
  ),
  'goreme-panorama': scene(
    'golden',
    at(450, 330, 1, volcano),
    horizon(340),
    fleet(4, 120, 200),
    far(0.25, ground(400), row(450, 0.45, 14, cone())),
    at(630, 150, 0.55, balloon(TEAL, CREAM)),
    box(0, 470, 900, 130, WOOD),
    at(450, 600, 1.8, kilim(LAPIS, RED)),
    at(360, 530, 1.45, teaGlass),
    at(550, 545, 1.45, teaGlass),
  ),
  'goreme-north-sunrise-viewpoint': scene(
    'dusk',
    specks(40, 200, 2),
    horizon(420),
    fleet(7, 120, 330),
    ground(510),
    at(200, 390, 1, balloon(TEAL, GOLD)),
    at(710, 380, 1.05, balloon(PLUM, GOLD)),
    at(452, 290, 1.8, balloon(ORANGE, GOLD)),
    verge,
  ),
  'pigeon-valley-viewpoint': scene(
    'sunrise',
    horizon(380),
    fleet(6, 100, 280),
    far(0.3, at(740, 440, 0.55, uchisarRock), folds(430, 0.7, CHALK)),
    ledge(540),
    at(440, 560, 1.3, wishTree(eyeBead)),
    at(640, 470, 0.8, dove),
    verge,
  ),
  'meskendir-viewpoint': scene(
    'rose',
    horizon(330),
    fleet(6, 90, 240),
    far(0.35, folds(380, 0.7, PINK)),
    at(452, 270, 1.4, balloon(LAPIS, CREAM, TEAL, CREAM)),
    at(230, 630, 0.95, cliff(PINK, 4)),
    at(680, 630, -0.9, cliff(CHALK, 4)),
    row(650, 0.9, 7, tree()),
  ),
  'red-valley-sunset-point': scene(
    'sunset',
    streaks,
    sun(452, 240, 66),
    horizon(310),
    far(0.45, folds(310, 0.5, RUST)),
    far(0.15, folds(390, 0.9, RUST)),
    ledge(535),
    at(452, 548, 1.3, couple),
    verge,
  ),
  'rose-valley-sunset-point': scene(
    'rose',
    streaks,
    sun(340, 260, 56),
    horizon(330),
    far(0.3, folds(350, 0.85, PINK)),
    ledge(520),
    at(500, 530, -1, rider(BASALT, PLUM)),
    verge,
  ),
  'uchisar-castle-summit': scene(
    'sunrise',
    streaks,
    at(640, 360, 0.85, volcano),
    horizon(390),
    far(0.6, ground(460), row(510, 0.3, 14, cone(TUFF, 0))),
    birds(700, 150),
    at(
      380,
      640,
      1.2,
      rock('M-300 0-200-130-130-150-100-190H90L130-130 200-110 290 0Z', 520, 190, '#eea860', 9),
    ),
    at(286, 414, 3, flag),
    at(466, 414, 0.7, walker(TEAL, RED)),
  ),
  'temenni-hill': scene(
    'dawn',
    sun(180, 330),
    horizon(390),
    far(0.35, ground(460), at(450, 510, 0.55, town(2, 14))),
    ledge(510),
    at(550, 520, 1.1, tomb),
    at(330, 540, 0.95, wishTree(ribbon)),
    verge,
  ),
  'yuksek-church': scene(
    'sunset',
    sun(190, 250),
    at(660, 400, 1.1, volcano),
    horizon(410),
    lake(460, '#e58a8a'),
    at(440, 610, 1, rock('M-280 0Q-190-70-160-220H150Q190-70 290 0Z', 480, 220, SAND, 3)),
    at(436, 392, 0.82, cupola, basilica()),
    verge,
  ),
  'swords-valley-atv': scene(
    'noon',
    clouds,
    horizon(380),
    far(0.15, ground(460), row(490, 1.3, 8, cone(CHALK, 0))),
    ground(490),
    at(452, 555, -1.3, quad(ORANGE, LAPIS)),
    verge,
  ),
  'rose-valley-atv': scene(
    'sunset',
    streaks,
    sun(452, 290, 100),
    horizon(380),
    far(0.4, folds(390, 0.7, PINK)),
    ground(490, PINK, 6),
    at(570, 530, 0.72, quad(RED, TEAL)),
    at(340, 524, 0.66, quad(TEAL, CREAM)),
    at(120, 518, 0.58, quad(GOLD, RED)),
    verge,
  ),
  'love-valley-atv': scene(
    'sunrise',
    sun(240, 260),
    horizon(390),
    far(0.35, ground(450), row(470, 0.7, 9, pillar(TUFF))),
    ground(490, GRASS),
    footpath(480),
    at(130, 540, 1.3, pillar(TUFF)),
    at(750, 540, 1.3, pillar(TUFF)),
    at(600, 540, 1.55, pillar(TUFF)),
    at(410, 565, 0.9, quad(LAPIS, RED)),
    verge,
  ),
};
