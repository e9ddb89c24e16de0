import { CHALK, CLAY, GOLD, LEAD, OCHRE, SAND, TEAL, TUFF, WOOD } from '../palette';
import { at, part, type Part } from '../stage';
import { arch, box, dashes, fill, line, pointedArch, repeat } from '../svg';
import { column, dome, door, wall, windows } from './masonry';

export const minaret: Part = part((s) => [
  box(-14, -300, 28, 300, s.rounded(CHALK)),
  box(-20, -70, 40, 70, s.rounded(TUFF)),
  fill('M-25-240h50v16l-11 16h-28l-11-16Z', s.rounded(TUFF)),
  fill(arch(0, -240, 9, 24), s.window(TUFF)),
  fill('M-17-300 0-376 17-300Z', s.rounded(LEAD)),
  line('M0-374v-14', s.lit(GOLD), 3),
]);

export const mosque: Part = part((s) => [
  at(196, 0, 1, minaret),
  at(0, -204, 1.06, dome(LEAD)),
  wall(s, 0, -166, 220, 40, TUFF),
  windows(s, -174, 6, 34, 11),
  wall(s, 0, 0, 270, 168, TUFF),
  ...[-2, -1, 0, 1, 2].map((i) => at(i * 68, -104, 0.33, dome(LEAD))),
  wall(s, 0, 0, 350, 102, CHALK),
  repeat(5, (i) => fill(pointedArch(i * 68 - 136, 0, 50, 82), s.window(TUFF))),
]);

/** Goes behind a basilica that has a dome. */
export const cupola: Part = part((s) => [
  at(0, -268, 0.5, dome(LEAD)),
  wall(s, 0, -190, 92, 78, TUFF),
  windows(s, -226, 3, 27, 14),
]);

export const basilica = (color = TUFF): Part =>
  part((s) => [
    wall(s, 0, 0, 330, 124, color),
    fill('M-178-126-96-166H96L178-126Z', s.halfLit(CLAY)),
    box(94, -160, 16, 160, s.shade(color)),
    wall(s, 0, 0, 190, 170, color),
    fill('M-100-172 0-220 100-172Z', s.lit(color)),
    line('M-104-172 0-222 104-172', s.lit(CLAY), 9),
    line('M0-204v24M-9-195H9', s.shade(color), 4),
    windows(s, -116, 3, 46, 20),
    windows(s, -30, 2, 268, 30),
    door(s, 54, WOOD),
  ]);

/** An eight-sided Seljuk tomb. */
export const tomb: Part = part((s) => [
  box(-92, -170, 50, 170, s.lit(CHALK)),
  box(42, -170, 50, 170, s.shade(TUFF)),
  wall(s, 0, 0, 92, 170, TUFF),
  fill('M-102-170 0-300 102-170Z', s.lit(OCHRE)),
  fill('M-46-170 0-300 46-170Z', s.halfLit(OCHRE)),
  fill('M46-170 0-300 102-170Z', s.shade(OCHRE)),
  dashes('M-92-152H92', s.lit(TEAL), 10, '10 5'),
  fill(pointedArch(0, 0, 66, 124), s.halfLit(CLAY)),
  fill(pointedArch(0, 0, 44, 98), s.window(TUFF)),
  windows(s, -80, 2, 138, 16),
  box(-106, -6, 212, 16, s.halfLit(TUFF)),
]);

export const fortress: Part = part((s) => [
  dashes('M-220-122H220', s.halfLit(TUFF), 22, '18 12'),
  wall(s, 0, 0, 440, 112, TUFF),
  ...[-220, -84, 84, 220].map(
    (x) =>
      box(x - 38, -166, 76, 172, s.rounded(TUFF)) +
      dashes(`M${x - 42}-180h86`, s.lit(TUFF), 20, '20 12') +
      box(x - 42, -172, 84, 14, s.rounded(OCHRE)) +
      fill(arch(x, -100, 11, 32), s.window(TUFF)),
  ),
  door(s, 48, WOOD),
]);

export const caravanserai: Part = part((s) => [
  wall(s, 0, 0, 760, 180, OCHRE),
  ...[-370, -236, 236, 370].map((x) => box(x - 24, -196, 48, 196, s.rounded(OCHRE))),
  box(120, -184, 26, 184, s.shade(OCHRE)),
  wall(s, 0, 0, 250, 310, OCHRE),
  line('M-104 0V-282H104V0', s.shade(OCHRE), 20),
  dashes('M-104 0V-282H104V0', s.lit(CHALK), 11, '10 8'),
  fill(pointedArch(0, 0, 156, 256), s.shade(OCHRE)),
  repeat(5, (level) =>
    repeat(level + 1, (i) => fill(pointedArch((i - level / 2) * 26, level * 22 - 214, 21, 21), s.lit(OCHRE))),
  ),
  door(s, 64, WOOD),
]);

export const bridge: Part = part((s) => [
  fill(
    `M-330-220H330V0H-330Z${arch(0, 0, 250, 180)}${arch(-230, 0, 100, 140)}${arch(230, 0, 100, 140)}`,
    s.gradient([s.lit(TUFF), s.halfLit(TUFF)]),
  ),
  dashes('M-136 0V-55a136 136 0 0 1 272 0V0', s.shade(OCHRE), 22, '17 4'),
  box(-330, -222, 660, 10, s.shade(TUFF)),
  dashes('M-330-234H330', s.lit(CHALK), 26, '9 11'),
  box(-330, -252, 660, 9, s.lit(CHALK)),
]);

/** A front cut into the rock, with a row of blind horseshoe arches. */
export const carvedFront = (color = TUFF): Part =>
  part((s) => [
    box(-138, -198, 276, 198, s.shade(color), 10),
    box(-126, -184, 262, 184, s.lit(color)),
    repeat(7, (i) => fill(arch(i * 35 - 100, -128, 23, 40), s.shade(color))),
    line('M-126-118H134M-126-178H134', s.shade(color), 5),
    line(`M-120-100${'l9-10 9 10'.repeat(14)}`, s.lit('#c2452f'), 3),
    line('M-44 0V-90M50 0V-90', s.shade(color), 6),
    fill(arch(3, 0, 56, 86), s.window(color)),
    windows(s, -18, 2, 176, 28),
  ]);

export const rockTomb: Part = part((s) => [
  box(-140, -236, 280, 240, s.shade(TUFF), 12),
  box(-108, -150, 216, 150, s.dark(TUFF)),
  ...[-92, -36, 36, 92].map((x) => at(x, 0, 0.58, column)),
  fill('M-126-150v-18L0-226 126-168v18Z', s.lit(CHALK)),
  fill('M-80-172 0-208 80-172Z', s.halfLit(TUFF)),
  box(-130, 0, 260, 14, s.lit(CHALK)),
]);

export const lodgeArcade: Part = part((s) => [
  wall(s, 0, 0, 800, 130, CHALK),
  fill('M-416-134-380-168H380L416-134Z', s.lit(CLAY)),
  repeat(10, (i) => fill(pointedArch(i * 78 - 351, 0, 56, 100), s.dark(SAND))),
]);
