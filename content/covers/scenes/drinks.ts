import { GOLD, GRASS, RED, WOOD } from '../palette';
import { pulse } from '../parts/ingredients';
import { ground, horizon } from '../parts/land';
import { grapes, vineLeaf } from '../parts/plants';
import { chimney, row } from '../parts/rocks';
import { clouds } from '../parts/sky';
import { bottle, heap, sideboard, tumbler, wineGlass } from '../parts/tableware';
import { at, far, scene, type Scenes } from '../stage';
import { box } from '../svg';

export const DRINKS: Scenes = {
  gilaburu: scene(
    'lamp',
    sideboard('#8fc0a5'),
    at(420, 520, 1.2, tumbler('#dd2a2a')),
    at(620, 470, 1.4, vineLeaf),
    at(590, 486, 1, heap(22, 56, 1.1, pulse('#e0241f'))),
    at(270, 520, 1, heap(4, 26, 1.1, pulse('#e0241f'))),
  ),
  emir: scene(
    'morning',
    clouds,
    horizon(330),
    far(0.3, ground(400, GRASS), row(430, 0.6, 7, chimney())),
    box(0, 460, 900, 140, WOOD),
    at(570, 520, 1.02, bottle('#9db548', GOLD)),
    at(410, 540, 1.15, wineGlass('#f8dc72')),
    at(260, 430, 1.2, grapes('#bfd255')),
  ),
  'kalecik-karasi': scene(
    'lamp',
    sideboard('#c8705a'),
    at(335, 520, 1.02, bottle('#3f1f30', RED)),
    at(495, 540, 1.15, wineGlass('#8a1232')),
    at(650, 425, 1.25, grapes('#55307a')),
  ),
};
