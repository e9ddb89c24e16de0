import { GRASS, ORANGE, SNOW } from '../palette';
import { ground, horizon, road, volcano } from '../parts/land';
import { chimney, cone, row } from '../parts/rocks';
import { clouds, moon } from '../parts/sky';
import { airliner, coach, minibus } from '../parts/vehicles';
import { at, far, scene, type Scenes } from '../stage';

export const TRANSPORT: Scenes = {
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
