import { CREAM, GOLD, LAPIS, OCHRE, ORANGE, RED, TEAL, TUFF } from '../palette';
import { rosette } from '../parts/crafts';
import { ground, horizon, verge } from '../parts/land';
import { chimney, cone, row } from '../parts/rocks';
import { clouds } from '../parts/sky';
import { at, far, scene, type Part, type Scenes } from '../stage';
import { arch, dashes, fill, line, move } from '../svg';

const TICKET =
  'M-190-115H90a16 16 0 0 0 32 0h68q20 0 20 20V95q0 20-20 20H122a16 16 0 0 0-32 0H-190q-20 0-20-20V-95q0-20 20-20Z';

/** An imagined ticket, so that nobody looks for this design at a counter. */
const ticket: Part = (s) =>
  move(0, 4, 1, fill(TICKET, TEAL), 12) +
  move(0, 0, 1, fill(TICKET, ORANGE), 2) +
  move(4, 10, 1, fill(TICKET, s.light.ink, 0.25), -8) +
  move(
    0,
    0,
    1,
    s.draw(
      fill(TICKET, s.gradient([LAPIS, s.halfLit(LAPIS)])),
      fill(arch(-118, 88, 128, 178), GOLD),
      at(-118, 88, 0.56, chimney()),
      line('M-28-52H76M-28-20H44', CREAM, 14),
      line('M-30 48H78M-30 72H30', CREAM, 7, 0.5),
      dashes('M106-92V96', CREAM, 4, '10 9'),
      at(158, 0, 0.38, rosette(CREAM, TEAL, RED)),
    ),
    -8,
  );

export const MUSEUM_PASS: Scenes = {
  'museum-pass': scene(
    'sunrise',
    clouds,
    horizon(380),
    far(0.35, ground(450), row(480, 0.7, 8, cone())),
    ground(510, OCHRE),
    at(130, 550, 1.6, cone(TUFF, 8)),
    at(790, 550, 1.35, chimney(TUFF, 5)),
    verge,
    at(455, 310, 1.08, ticket),
  ),
};
