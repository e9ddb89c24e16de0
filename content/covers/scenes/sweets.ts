import { CLAY, CREAM, GOLD, LAPIS, LEAF, PLUM, TEAL, WOOD } from '../palette';
import { walnutSaucer } from '../parts/garnishes';
import {
  diamondPastry,
  drizzle,
  flutedPudding,
  grain,
  jellySlice,
  pulse,
  pumpkinWedge,
  spoonedHalva,
  stuffedFig,
  walnut,
} from '../parts/ingredients';
import { grapes } from '../parts/plants';
import { bowl, COPPER, heap, pan, plate, served, spoon, tablecloth, woodenTable } from '../parts/tableware';
import { at, scene, type Scenes } from '../stage';
import { around, dot, line, move, repeat } from '../svg';

export const SWEETS: Scenes = {
  pekmez: scene(
    'lamp',
    tablecloth('#ecc98a'),
    spoon,
    served(
      bowl(COPPER, '#45160f'),
      drizzle('#7a2c16'),
      line('M-150-40A156 156 0 0 1-50-146', CREAM, 10, 0.5),
    ),
    at(250, 360, 1.9, grapes()),
  ),
  koftur: scene(
    'lamp',
    tablecloth('#7a62a8'),
    walnutSaucer,
    served(
      plate(GOLD),
      repeat(9, (i) =>
        move(((i % 3) - Math.floor(i / 3)) * 62, ((i % 3) + Math.floor(i / 3) - 2) * 62, 1, jellySlice),
      ),
    ),
    at(250, 400, 1.4, grapes('#b5c850')),
  ),
  dolaz: scene(
    'lamp',
    tablecloth('#2f7f80'),
    spoon,
    served(plate(CLAY), spoonedHalva, at(0, 0, 1.5, walnut)),
  ),
  aside: scene('lamp', woodenTable('#e3b880', LAPIS), spoon, served(plate(TEAL), flutedPudding)),
  nevzine: scene(
    'lamp',
    tablecloth('#a83450'),
    walnutSaucer,
    served(
      pan('#d5d0cc', '#5f2a12'),
      around(8, () => diamondPastry),
    ),
  ),
  'kabak-tatlisi': scene(
    'lamp',
    tablecloth('#2c4a80'),
    walnutSaucer,
    served(
      plate(LEAF),
      dot(0, 0, 168, GOLD, 0.5),
      ...[-84, 6, 96].map((y) => at(0, y, 1.35, pumpkinWedge)),
      heap(7, 150, 0.85, walnut),
    ),
  ),
  'incir-dolmasi': scene(
    'lamp',
    tablecloth('#86a565'),
    walnutSaucer,
    served(
      plate(PLUM),
      dot(0, 0, 176, '#f3d9a0'),
      around(5, () => move(0, -108, 1, stuffedFig)),
      heap(20, 36, 0.8, grain(WOOD)),
    ),
  ),
  'uzum-hosafi': scene(
    'lamp',
    tablecloth('#dd8a8a'),
    spoon,
    served(
      bowl(TEAL, '#f0b040'),
      heap(44, 160, 1, pulse('#c4741c', 20), pulse('#7a3220', 19), pulse('#dd9426', 21)),
      line('M-160-40A166 166 0 0 1-50-156', CREAM, 8, 0.5),
    ),
  ),
};
