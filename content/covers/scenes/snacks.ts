import { CLAY, CREAM, GOLD, LAPIS, LEAF, ORANGE, PLUM, RED, TEAL, WOOD } from '../palette';
import { chilli, chilliSaucer } from '../parts/garnishes';
import {
  creamSheet,
  curedSlice,
  drizzle,
  egg,
  grain,
  lemon,
  meat,
  parsley,
  pepper,
  pide,
  pumpkinSeed,
  roundLoaf,
  sausageSlice,
  simit,
  tomato,
} from '../parts/ingredients';
import {
  board,
  bowl,
  heap,
  IRON,
  pan,
  plate,
  saucer,
  served,
  spoon,
  tablecloth,
  woodenTable,
} from '../parts/tableware';
import { at, scene, type Scenes } from '../stage';
import { around, move, repeat } from '../svg';

export const SNACKS: Scenes = {
  pide: scene(
    'lamp',
    tablecloth('#2f5f58'),
    served(
      board,
      at(-10, -88, 0.96, pide('#8f3f20', meat, tomato, pepper)),
      at(10, 88, 0.96, pide('#ffdf85', sausageSlice, grain(CLAY), parsley)),
    ),
    at(100, 530, 1.1, lemon),
  ),
  'dugu-corbasi': scene(
    'lamp',
    woodenTable('#e8c898', PLUM),
    spoon,
    served(
      bowl(LAPIS, '#e5602a'),
      heap(150, 172, 0.7, grain('#f9c070')),
      heap(24, 60, 0.6, grain('#3d6a2a')),
      parsley,
      at(150, 140, 1.2, lemon),
    ),
  ),
  'sutlu-corba': scene(
    'lamp',
    tablecloth('#6f9cc8'),
    spoon,
    served(bowl(CLAY, '#fff4dc'), heap(90, 170, 1.1, grain('#e6c88e')), drizzle(GOLD), parsley),
  ),
  cilbir: scene(
    'lamp',
    tablecloth('#efbb45'),
    chilliSaucer,
    served(
      bowl(TEAL, '#f5e9d2'),
      at(0, 0, 1.5, drizzle('#e5501a')),
      at(-62, -40, 1.1, egg),
      at(66, 44, -1.1, egg),
      chilli,
      heap(4, 160, 0.8, parsley),
    ),
  ),
  pastirma: scene(
    'lamp',
    tablecloth('#3a4668'),
    served(
      board,
      repeat(6, (i) => move(i * 68 - 170, Math.abs(i - 2.5) * 12 - 22, 1.15, curedSlice, 68 + i * 9)),
      at(200, 146, 1, heap(4, 26, 1.3, parsley)),
    ),
  ),
  sucuk: scene(
    'lamp',
    woodenTable('#d09a5e', RED),
    served(
      pan(IRON, '#f5b85a'),
      at(-40, -34, 1.2, egg),
      at(48, 40, 1.1, egg),
      around(10, () => move(0, 146, 1, sausageSlice)),
      parsley,
    ),
  ),
  'kaymakli-coregi': scene(
    'lamp',
    tablecloth('#b83f3a'),
    served(
      bowl(WOOD, CREAM),
      at(-84, -70, 0.86, roundLoaf),
      at(104, -40, 0.8, roundLoaf),
      at(-6, 64, 1.1, roundLoaf),
    ),
  ),
  'nevsehir-simidi': scene(
    'lamp',
    tablecloth('#2f8fa5'),
    saucer(790, 140, '#d9b378'),
    served(plate(RED), at(-56, -50, 1.05, simit), at(56, 50, 1.1, simit)),
  ),
  'kuru-kaymak': scene(
    'lamp',
    woodenTable('#8a5a3a', TEAL),
    saucer(790, 460, GOLD),
    served(bowl(LAPIS, '#3568b8'), at(-8, -54, 1, creamSheet), at(8, 76, 1.02, creamSheet)),
  ),
  'kabak-cekirdegi': scene(
    'lamp',
    tablecloth(LEAF),
    at(780, 450, 1, heap(7, 90, 1.1, pumpkinSeed)),
    served(bowl(ORANGE, '#a8763a'), heap(84, 164, 1.1, pumpkinSeed)),
  ),
};
