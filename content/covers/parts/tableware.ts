import { CLAY, CREAM, GOLD, ORANGE, RUST, SNOW, WOOD } from '../palette';
import { at, blend, type Layer, part, type Part } from '../stage';
import { arch, around, box, dashes, dot, fill, line, move, oval, repeat, ring } from '../svg';
import { kilim } from './crafts';
import { chimney } from './rocks';

const SHADOW = '#2a1310';
export const COPPER = '#d9834a';
export const IRON = '#3d3640';

export const tablecloth = (color: string): string =>
  box(0, 0, 900, 600, color) +
  repeat(8, (i) => line(`M${i * 128} 0V600M0 ${i * 128 + 44}H900`, CREAM, 50, 0.13));

export const woodenTable = (color: string, runner: string): string =>
  box(0, 0, 900, 600, color) +
  repeat(5, (i) => line(`M0 ${i * 130 + 40}H900`, SHADOW, 3, 0.16)) +
  move(70, 300, 2.4, kilim(runner, GOLD), 100);

/** A wall and a table top, for things that are best seen from the side. */
export const sideboard = (wall: string): Part =>
  part((s) => [
    box(0, 0, 900, 600, wall),
    fill(arch(450, 600, 560, 540), CREAM, 0.14),
    s.glow(450, 280, 380, CREAM, 0.3),
    box(0, 450, 900, 150, s.gradient(['#b8794a', WOOD])),
  ]);

/** Puts dishes seen from above in the middle of the picture. */
export const served = (...layers: Layer[]): Part => at(452, 322, 1, ...layers);

export const plate = (rim: string): string =>
  dot(12, 16, 244, SHADOW, 0.25) +
  dot(0, 0, 240, rim) +
  dot(0, 0, 233, '#fffaf0') +
  around(24, () => fill('M0-228q11 13 0 26-11-13 0-26', rim)) +
  dot(0, 0, 196, '#eee0c9') +
  dot(4, 5, 190, '#fffaf0');

export const bowl = (color: string, contents: string): string =>
  dot(14, 20, 232, SHADOW, 0.28) +
  dot(0, 0, 228, color) +
  dashes(ring(0, 0, 216), blend(color, CREAM, 0.6), 7, '10 12') +
  dot(0, 0, 204, blend(color, SHADOW, 0.3)) +
  dot(0, 0, 190, blend(contents, SHADOW, 0.18)) +
  dot(5, 6, 182, contents);

export const pan = (metal: string, contents: string): string =>
  line('M-216-56q-70 0-70 56t70 56M216-56q70 0 70 56t-70 56', metal, 17) + bowl(metal, contents);

export const board =
  box(-268, -178, 560, 390, '#2a131044', 44) +
  box(260, -36, 130, 72, '#e0b176', 34) +
  box(-280, -195, 560, 390, '#e0b176', 44) +
  dot(356, 0, 12, WOOD) +
  repeat(6, (i) => line(`M-250 ${i * 62 - 156}q250 16 500 0`, WOOD, 2, 0.2));

export const spoon = move(
  790,
  310,
  1,
  line('M8-40V196', SHADOW, 20, 0.2) +
    line('M0-60V186', '#ecc48a', 20) +
    oval(0, -110, 46, 66, '#ecc48a') +
    oval(2, -108, 34, 53, '#cf9c5e'),
  10,
);

export const saucer = (x: number, y: number, contents: string, ...pieces: Layer[]): Part =>
  at(x, y, 0.36, bowl(CREAM, contents), ...pieces);

/** Pieces spread evenly over a disc, each turned at random. */
export const heap =
  (count: number, radius: number, scale: number, ...pieces: Layer[]): Part =>
  (s) => {
    const turn = s.between(0, 6);
    return repeat(count, (i) => {
      const reach = radius * Math.sqrt((count - i - 0.7) / count);
      return move(
        Math.cos(turn + i * 2.4) * reach,
        Math.sin(turn + i * 2.4) * reach,
        scale * s.between(0.88, 1.12),
        s.draw(pieces[i % pieces.length] ?? ''),
        s.jitter(70),
      );
    });
  };

export const steam: Part = (s) =>
  repeat(3, (i) =>
    move(
      i * 52 - 52,
      (i % 2) * -16,
      1,
      fill('M0 0C-44-44 30-66-4-126 52-70-12-48 0 0', s.gradient([SNOW, SNOW], 'down', [0.15, 0.7])),
    ),
  );

export const wineGlass = (wine: string): string =>
  oval(8, 2, 76, 11, SHADOW, 0.25) +
  fill('M-62-340C-104-230-70-166-6-150V-22L-62-2Q0 10 62-2L6-22V-150C70-166 104-230 62-340Z', SNOW, 0.5) +
  fill('M-76-266C-80-200-50-162 0-158 50-162 80-200 76-266Z', wine) +
  oval(0, -266, 76, 10, blend(wine, CREAM, 0.3)) +
  line(ring(0, -340, 62, 7), SNOW, 2.5, 0.8) +
  line('M-54-310Q-76-230-44-192', SNOW, 7, 0.6);

export const bottle = (glass: string, foil: string): Part =>
  part((s) => [
    oval(10, 0, 70, 10, SHADOW, 0.3),
    fill('M-54-6V-230Q-54-270-18-304V-400H18V-304Q54-270 54-230V-6Q0 8-54-6Z', s.rounded(glass)),
    box(-20, -406, 40, 70, s.rounded(foil), 4),
    box(-54, -200, 108, 140, s.rounded(CREAM)),
    at(-4, -78, 0.38, chimney(RUST)),
  ]);

export const tumbler = (drink: string): string =>
  oval(10, 2, 90, 12, SHADOW, 0.3) +
  fill('M-90-320H90L70-4Q0 12-70-4Z', SNOW, 0.5) +
  fill('M-80-274H80L63-22Q0-8-63-22Z', drink) +
  oval(0, -274, 80, 12, blend(drink, CREAM, 0.35)) +
  line(ring(0, -320, 90, 12), SNOW, 3) +
  move(-22, -226, 1, box(-26, -26, 52, 52, '#ffffff55', 10), 18) +
  move(28, -170, 1, box(-24, -24, 48, 48, '#ffffff44', 10), -20) +
  line('M-64-250-52-50', SNOW, 8, 0.45);

/** The clay jug of testi kebabı, its neck struck off. */
export const crackedJug = (...stew: Layer[]): Part =>
  part((s) => [
    oval(6, 0, 56, 8, SHADOW, 0.3),
    oval(0, -134, 50, 14, '#6f2412'),
    at(-20, -134, 0.19, ...stew),
    at(20, -134, 0.19, ...stew),
    at(0, -142, 0.19, ...stew),
    fill(
      'M-34 0C-84-44-88-104-50-136L-38-118-24-128-8-110 10-126 28-114 50-136C88-104 84-44 34 0Q0 7-34 0Z',
      s.rounded(CLAY),
    ),
    fill(
      'M-34 0Q-62-24-70-58 0-34 70-58 62-24 34 0 0 7-34 0Z',
      s.gradient([SHADOW, SHADOW], 'down', [0, 0.55]),
    ),
    line('M-50-136-38-118-24-128-8-110 10-126 28-114 50-136', '#f6b888', 2.5),
    line('M-8-108l4 12-6 9', s.dark(CLAY), 1.2),
    line('M-72-84q72 22 144 0', CREAM, 2.5, 0.8),
    dashes('M-71-73q71 22 142 0', CREAM, 3, '3 5'),
    move(
      72,
      -12,
      0.9,
      fill('M-34 0-22 8-10 0 4 9 18 0 34 4Q10-20 22-56H-22Q-10-20-34 0Z', s.rounded(CLAY)) +
        oval(0, -57, 27, 11, '#f2cf8f'),
      66,
    ),
    at(-72, -4, 0.14, ...stew),
  ]);

const TONGUE =
  'M40 0C190 0 214-90 186-150 184-120 172-112 166-112 190-190 160-240 128-270 140-200 40-160 40 0Z';

export const flames = [1, -1]
  .map((side) => move(0, 0, side, fill(TONGUE, ORANGE) + move(0, 0, 0.8, fill(TONGUE, GOLD))))
  .join('');
