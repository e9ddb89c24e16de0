import { CHALK, CLAY, CREAM, FLAME, LAPIS, LEAD, ORANGE, RED, TUFF } from '../palette';
import { part, type Part } from '../stage';
import { arch, box, dot, fill, line, repeat } from '../svg';
import { wall } from './masonry';

export const controlTower: Part = part((s) => [
  line('M0-250v-36', s.shade(LEAD), 4),
  dot(0, -288, 5, RED),
  fill('M-28 0-18-190h36L28 0Z', s.rounded(CHALK)),
  box(-20, -160, 40, 16, s.rounded(ORANGE)),
  fill('M-36-196-48-240h96l-12 44Z', LAPIS),
  line('M-16-240l4 44M16-240l-4 44', s.lit(CHALK), 4),
  box(-56, -254, 112, 15, s.rounded(CHALK), 6),
  box(-44, -198, 88, 14, s.rounded(CHALK), 5),
]);

/** A row of ticket offices behind an arcade, under a clock. */
export const ticketOffices: Part = part((s) => [
  wall(s, 0, 0, 520, 150, TUFF),
  fill('M-282-150l36-42h492l36 42Z', s.gradient([s.lit(CLAY), s.halfLit(CLAY)])),
  repeat(6, (i) => fill(arch(i * 84 - 210, 0, 56, 112), FLAME)),
  wall(s, 0, -150, 100, 104, TUFF),
  fill('M-64-256 0-296l64 40Z', s.lit(CLAY)),
  dot(0, -204, 33, s.dark(TUFF)),
  dot(0, -204, 28, CREAM),
  line('M0-224v20l-13 9', s.dark(TUFF), 4),
]);
