import { BLOSSOM, CREAM, GOLD, GRASS, ORANGE, PLUM, RED, RUST, SNOW, TEAL, TUFF } from '../palette';
import { warren } from '../parts/caves';
import { walker } from '../parts/figures';
import { town } from '../parts/houses';
import { footpath, ground, horizon, verge } from '../parts/land';
import { uchisarRock } from '../parts/landmarks';
import { flowers, tree } from '../parts/plants';
import { signpost } from '../parts/props';
import { chimney, cone, folds, row } from '../parts/rocks';
import { balloon, clouds, streaks, sun } from '../parts/sky';
import { minibus } from '../parts/vehicles';
import { at, far, scene, type Scenes } from '../stage';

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
    horizon(205),
    row(250, 0.48, 8, chimney()),
    at(452, 130, 0.38, balloon(RED, CREAM)),
    at(0, 72, 1, warren),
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
