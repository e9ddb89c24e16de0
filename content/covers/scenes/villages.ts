import { BLOSSOM, CHALK, GOLD, GRASS, LAPIS, PINK, PLUM, RED, SAND, TEAL, TUFF } from '../palette';
import { basilica, bridge, minaret, rockTomb } from '../parts/buildings';
import { vessel } from '../parts/crafts';
import { clothDoll } from '../parts/figures';
import { mansion, town } from '../parts/houses';
import { furrows, ground, horizon, lake, verge } from '../parts/land';
import { column } from '../parts/masonry';
import { bush, flowers, poplar, tree } from '../parts/plants';
import { pavilion } from '../parts/props';
import { cliff, cone, folds, rock, row } from '../parts/rocks';
import { clouds, streaks, sun } from '../parts/sky';
import { at, far, scene, type Scenes } from '../stage';

export const VILLAGES: Scenes = {
  cavusin: scene(
    'noon',
    clouds,
    horizon(390),
    at(660, 500, 1, cliff(TUFF, 26)),
    ground(490),
    at(400, 510, 0.7, town(2, 6)),
    at(590, 560, 0.85, minaret),
    row(600, 0.9, 3, poplar(), 680, 900),
    verge,
  ),
  mustafapasa: scene(
    'golden',
    clouds,
    horizon(380),
    far(0.3, at(450, 420, 0.85, town(2, 10))),
    ground(520, SAND, 4),
    at(440, 535, 1.2, mansion(TUFF, LAPIS)),
    at(140, 570, 1.6, tree(BLOSSOM)),
    at(770, 570, 1.4, poplar()),
    row(570, 0.6, 5, bush(), 200, 720),
  ),
  belisirma: scene(
    'golden',
    far(0.35, ground(380), at(360, 420, 0.9, cliff()), at(580, 420, -0.9, cliff())),
    row(430, 1.2, 9, tree()),
    lake(430),
    at(450, 510, 1.4, pavilion),
    at(70, 620, 2.3, tree()),
    at(850, 620, 2.2, poplar()),
  ),
  soganli: scene(
    'morning',
    clouds,
    horizon(320),
    far(0.3, ground(410, GRASS), row(440, 0.9, 6, cone())),
    ground(490, GRASS),
    at(360, 550, 1.4, clothDoll(RED, LAPIS)),
    at(566, 556, 1.2, clothDoll(TEAL, PLUM)),
    flowers(540, GOLD),
  ),
  ibrahimpasa: scene(
    'dawn',
    streaks,
    sun(680, 300),
    horizon(380),
    far(0.3, folds(440, 0.7, TUFF)),
    at(620, 640, 0.7, cliff(TUFF, 10)),
    at(130, 640, 0.7, cliff()),
    at(330, 290, 0.76, town(3, 2)),
    at(450, 390, 0.55, mansion(CHALK)),
    at(760, 600, 0.6, bridge),
    verge,
  ),
  sahinefendi: scene(
    'sunrise',
    sun(660, 270),
    horizon(330),
    far(0.3, ground(400), row(420, 0.75, 8, cone())),
    ground(450, GRASS),
    furrows(470),
    at(370, 550, 1.35, column),
    at(520, 550, 1.35, column),
    at(445, 200, 1, rock('M-136 0V-38H96L132-18 124 0Z', 270, 38, CHALK)),
    at(630, 570, 0.6, vessel('jar')),
    flowers(540, RED),
  ),
  cemil: scene(
    'morning',
    clouds,
    horizon(370),
    ground(470, GRASS),
    at(450, 560, 1, rock('M-330 0-250-150H240L340 0Z', 620, 150, TUFF, 5)),
    at(450, 414, 0.95, basilica(PINK)),
    at(170, 540, 0.8, town(2, 2)),
    at(720, 590, 1.5, tree(BLOSSOM)),
    verge,
  ),
  mazi: scene(
    'sunset',
    sun(790, 300),
    horizon(400),
    at(740, 560, 1.25, cliff()),
    at(440, 430, 1.15, rockTomb),
    at(140, 330, 0.55, rockTomb),
    ground(540, GRASS),
    row(600, 0.8, 6, tree()),
    verge,
  ),
};
