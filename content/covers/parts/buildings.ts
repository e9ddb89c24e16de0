import { CHALK, CLAY, GOLD, LEAD, OCHRE, PINK, SAND, TEAL, TUFF, WOOD } from '../palette';
import { at, part, type Part, type Stage } from '../stage';
import { arch, box, cycle, dashes, dot, fill, line, pointedArch, repeat } from '../svg';

/** Dressed stone under a cornice, centred on x and standing on y. */
const wall = (s: Stage, x: number, y: number, width: number, height: number, color: string): string =>
  box(x - width / 2, y - height, width, height, s.gradient([s.lit(color), s.lit(color), s.halfLit(color)])) +
  repeat(Math.floor((width * height) / 9000) * 4, () =>
    fill(
      `M${x - width / 2 + s.between(0, width - 22)} ${y - 12 * Math.ceil(s.between(0.1, height / 12 - 1))}h22v10h-22Z`,
      s.shade(color),
      0.22,
    ),
  ) +
  box(x - width / 2, y - height, width, 8, s.shade(color)) +
  box(x - width / 2 - 4, y - height - 5, width + 8, 8, s.lit(CHALK));

const windows = (s: Stage, y: number, count: number, gap: number, size: number): string =>
  repeat(count, (i) => {
    const x = (i - (count - 1) / 2) * gap;
    return (
      fill(arch(x, y + 3, size * 1.4, size * 2.05), s.halfLit(TUFF)) +
      fill(arch(x, y, size, size * 1.7), s.window(TUFF))
    );
  });

const door = (s: Stage, width: number, color: string): string =>
  fill(arch(0, 0, width * 1.5, width * 1.8), s.lit(CHALK)) +
  dashes(arch(0, 0, width * 1.26, width * 1.68), s.halfLit(CLAY), width * 0.16, '7 7') +
  fill(arch(0, 0, width, width * 1.54), s.halfLit(color)) +
  line(`M0 0V${-width * 1.5}`, s.dark(color), 2);

const dome = (color: string): Part =>
  part((s) => [
    line('M0-84V-116', s.lit(GOLD), 4),
    dot(0, -100, 6, s.lit(GOLD)),
    fill('M-100 0C-96-116 96-116 100 0Z', s.rounded(color)),
    line('M-60 0Q-54-66 0-87 54-66 60 0M-20 0Q-20-60 0-87 20-60 20 0', s.shade(color), 2, 0.6),
  ]);

const house = (color = TUFF): Part =>
  part((s) => [
    box(38, -70, 24, 100, s.shade(color)),
    wall(s, 0, 30, 80, 102, color),
    s.between(0, 1) < 0.25
      ? fill('M-47-74-26-96H44L68-72Z', s.lit(CLAY)) + fill('M44-96 68-72H40Z', s.shade(CLAY))
      : '',
    windows(s, -36, Math.round(s.between(2, 3)), 24, 12),
    windows(s, 4, Math.round(s.between(1, 2)), 34, 16),
  ]);

/** Terraces of houses that widen downhill from the origin. */
export const town =
  (terraces: number, topCount: number): Part =>
  (s) =>
    repeat(terraces, (level) =>
      repeat(topCount + level * 2, (i) =>
        s.draw(
          at(
            ((topCount + level * 2 - 1) / 2 - i) * 104 + s.jitter(24),
            level * 62 + s.jitter(18),
            s.between(0.88, 1.15),
            house(cycle([TUFF, CHALK, OCHRE, CHALK, PINK, TUFF, CHALK], i + level * 3)),
          ),
        ),
      ),
    );

export const mansion = (color = TUFF, paint = TEAL): Part =>
  part((s) => [
    box(168, -246, 44, 246, s.shade(color)),
    wall(s, 0, 0, 340, 250, color),
    fill('M-188-254-130-296H160L228-250Z', s.halfLit(CLAY)),
    dashes('M-170-122H170', s.shade(color), 10, '9 7'),
    windows(s, -152, 2, 244, 34),
    windows(s, -36, 2, 220, 32),
    repeat(4, (i) => fill(`M${i * 44 - 76}-130h20v14l-10 16-10-16Z`, s.shade(color))),
    box(78, -250, 14, 122, s.shade(color)),
    wall(s, 0, -128, 160, 130, CHALK),
    fill('M-92-262 0-318 92-262Z', s.lit(CHALK)),
    line('M-94-262 0-318 94-262', s.lit(CLAY), 8),
    dot(0, -283, 11, s.halfLit(paint)),
    windows(s, -164, 3, 48, 30),
    dashes('M-78-148H80', s.halfLit(paint), 30, '4 7'),
    line('M-80-164H80M-80-132H80', s.halfLit(paint), 4),
    door(s, 58, paint),
  ]);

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

export const column: Part = part((s) => [
  box(-20, -230, 40, 230, s.rounded(CHALK)),
  line('M-9-220V-14M4-220V-14', s.shade(CHALK), 2, 0.5),
  fill('M-36-262h72v12L22-226H-22L-36-250Z', s.rounded(TUFF)),
  box(-31, -14, 62, 16, s.rounded(TUFF), 3),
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
