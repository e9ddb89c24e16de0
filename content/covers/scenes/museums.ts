import { BASALT, CLAY, GOLD, GRASS, LAPIS, OCHRE, PINK, RED, SAND, SNOW, TEAL, TUFF, WOOD } from '../palette';
import { lodgeArcade, tomb } from '../parts/buildings';
import { caveFloor, caveMouth, caveWall, niche } from '../parts/caves';
import { kilim, ringJug, rosette, vessel } from '../parts/crafts';
import { clothDoll } from '../parts/figures';
import { apse, RED_OCHRE } from '../parts/frescoes';
import { ground, water } from '../parts/land';
import { column } from '../parts/masonry';
import { rose, tree } from '../parts/plants';
import { hairLocks, plinth } from '../parts/props';
import { row } from '../parts/rocks';
import { clouds, dove } from '../parts/sky';
import { at, scene, type Scenes } from '../stage';
import { move, ring } from '../svg';

export const MUSEUMS: Scenes = {
  'nevsehir-museum': scene(
    'lamp',
    caveWall('#2f8088'),
    move(190, 260, 1, kilim(RED, GOLD), 90),
    caveFloor(510, WOOD),
    at(720, 540, 1.4, column),
    at(450, 430, 1.35, plinth(130), vessel('jug', OCHRE, RED_OCHRE)),
  ),
  'guray-museum': scene(
    'lamp',
    caveWall(TUFF),
    at(220, 300, 0.9, niche(vessel('jar', TEAL))),
    at(680, 300, 0.9, niche(vessel('jug', LAPIS))),
    at(220, 410, 0.6, rosette(SNOW, LAPIS, RED)),
    at(680, 410, 0.6, rosette(SNOW, TEAL, RED)),
    caveFloor(510),
    at(450, 490, 1.12, plinth(110), ringJug),
    caveMouth(),
  ),
  'avanos-hair-museum': scene('lamp', caveWall(PINK), hairLocks, caveMouth(CLAY)),
  'cappadocia-art-history-museum': scene(
    'lamp',
    caveWall('#b8506a'),
    apse('#3a2450'),
    caveFloor(520, WOOD),
    at(200, 550, 1, clothDoll(GOLD, TEAL)),
    at(700, 550, 1, clothDoll(LAPIS, RED)),
    at(450, 560, 1.4, clothDoll(TEAL, RED)),
  ),
  'haci-bektas-veli-museum': scene(
    'morning',
    clouds,
    ground(470, GRASS),
    row(480, 1.4, 6, tree()),
    at(450, 500, 0.9, lodgeArcade),
    at(450, 510, 1.3, tomb),
    water(ring(450, 566, 190, 28)),
    row(570, 0.8, 4, rose, 20, 240),
    row(570, 0.8, 4, rose, 660, 880),
    at(630, 190, -0.8, dove),
  ),
  'hacibektas-archaeology-museum': scene(
    'lamp',
    caveWall('#40558f'),
    caveFloor(520, BASALT),
    at(220, 470, 0.8, plinth(170), vessel('jug', BASALT)),
    at(690, 470, 0.8, plinth(170), vessel('jug', SAND, RED_OCHRE)),
    at(452, 440, 1.4, plinth(120), vessel('jar')),
  ),
};
