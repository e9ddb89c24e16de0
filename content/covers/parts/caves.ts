import {
  BASALT,
  CHALK,
  CLAY,
  CREAM,
  FLAME,
  GOLD,
  GRASS,
  LAPIS,
  OCHRE,
  ORANGE,
  SAND,
  SNOW,
  TEAL,
  TUFF,
} from '../palette';
import { at, blend, type Layer, part, type Part } from '../stage';
import {
  arch,
  around,
  box,
  curve,
  dashes,
  dot,
  fill,
  line,
  move,
  oval,
  type Point,
  pointedArch,
  repeat,
  ring,
} from '../svg';
import { column } from './buildings';
import { rosette, vessel } from './props';

/** Pick-marked rock that fills the picture. */
export const caveWall = (color: string): Part =>
  part((s) => [
    box(0, 0, 900, 600, s.shade(color)),
    s.glow(450, 320, 620, s.lit(color), 1),
    repeat(70, () =>
      line(`M${s.between(0, 900)} ${s.between(0, 600)}q8 4 12 16m6-20q8 4 12 16`, s.dark(color), 2.5, 0.12),
    ),
  ]);

export const caveFloor = (y: number, color = SAND): Part =>
  part((s) => [
    fill(`M0 ${y + 14}Q450 ${y - 14} 900 ${y + 14}V600H0Z`, s.gradient([s.shade(color), s.dark(color)])),
    oval(450, y + 50, 300, 30, s.lit(color), 0.25),
  ]);

/** The rough opening through which a scene is seen. */
export const caveMouth = (color = TUFF): Part =>
  part((s) =>
    [s.shade(color), blend(s.shade(color), s.dark(color), 0.55), s.dark(color)].map((tone, step) => {
      const rim = Array.from({ length: 15 }, (_, i): Point => {
        const angle = -0.7 + (i / 14) * (Math.PI + 1.4);
        return [
          450 - Math.cos(angle) * (350 + step * 54) + s.jitter(14),
          380 - Math.sin(angle) * (320 + step * 44) + s.jitter(12),
        ];
      });
      return fill(`M-200-200V620H${200 - step * 60}${curve(rim)}L${700 + step * 60} 620H1100V-200Z`, tone);
    }),
  );

/** A passage that recedes towards a light. */
export const tunnel = (color: string, end = FLAME): Part =>
  part((s) => [
    fill(arch(0, 0, 256, 338), s.lit(color)),
    repeat(6, (i) =>
      fill(
        arch(i * 5, -i * 9, 230 * 0.78 ** i, 324 * 0.8 ** i),
        blend(blend(s.dark(color), s.shade(color), Math.min(1, i / 2)), end, (i / 5) ** 2),
      ),
    ),
    fill('M-115 0-8-46H58L115 0Z', s.gradient([end, s.shade(color)])),
  ]);

export const stoneDoor: Part = part((s) => [
  oval(20, 0, 160, 16, s.light.ink, 0.45),
  dot(24, -140, 142, s.dark(TUFF)),
  dot(16, -140, 142, s.shade(SAND)),
  dot(0, -140, 140, s.rounded('#e2cdb0')),
  move(
    0,
    -140,
    1,
    around(26, () => line(`M0 ${s.between(50, 100)}v${s.between(8, 30)}`, s.shade(TUFF), 3, 0.45)),
  ),
  line(ring(0, -140, 126), s.shade(TUFF), 3, 0.5),
  dot(0, -140, 34, s.shade(TUFF)),
  dot(3, -138, 25, s.light.ink),
]);

export const niche = (...contents: Layer[]): Part =>
  part((s) => [
    fill(arch(0, 5, 134, 172), s.lit(TUFF), 0.55),
    fill(arch(0, 0, 118, 158), s.dark(CLAY)),
    s.glow(0, -56, 66, ORANGE, 0.6),
    at(0, -2, 0.52, ...contents),
  ]);

/** Bays of columns and arches, one behind another, with the monks' red ochre lines. */
export const nave =
  (color: string, bays: number): Part =>
  (s) =>
    repeat(bays, (i) => {
      const tone = blend(s.lit(color), s.shade(color), (i / bays) * 0.9);
      const openings = [-430, 0, 430].map((x) => arch(x, 220, 350, 500)).join('');
      return s.draw(
        at(
          450,
          380,
          0.7 ** (bays - 1 - i),
          fill(`M-1400-1200H1400V220H-1400Z${openings}`, tone),
          line(openings, s.dark(color), 6, 0.35),
          ...[-430, 0, 430].map((x) => dashes(`M${x - 194}-105a194 194 0 0 1 388 0`, '#b8432c', 18, '18 14')),
          at(-215, 220, 1.3, column),
          at(215, 220, 1.3, column),
        ),
      );
    });

export const sunbeam: Part = (s) =>
  fill('M190 0h90L640 560H360Z', s.gradient([CREAM, CREAM], 'down', [0.55, 0.04]));

/** An underground city in section, below a ground line at 170. */
export const warren: Part = part((s) => {
  const rooms: Point[] = [
    [110, 290],
    [320, 280],
    [590, 296],
    [800, 280],
    [220, 420],
    [400, 410],
    [680, 430],
    [90, 550],
    [330, 548],
    [560, 552],
    [790, 560],
  ];
  return [
    box(0, 170, 900, 430, s.gradient(['#b9744a', '#74402f', '#3d2020'])),
    line('M0 172H900', s.lit(GRASS), 12),
    line(
      'M110 276H320L400 396H220L330 534H90M330 534H790L680 416 590 282H800M400 396 680 416',
      '#e09a52',
      24,
    ),
    line('M490 172V600', '#f5c67e', 22),
    ...rooms.map(([x, y], i) =>
      at(
        x,
        y,
        1,
        s.glow(0, -30, 120, ORANGE, 0.45),
        fill('M-72 0Q-80-80 0-82T72 0Z', s.gradient(['#ffe9a8', '#f5a94e'])),
        i % 3 === 2 ? at(14, 0, 0.23, stoneDoor) : at(22, 0, 0.26, vessel(i % 3 ? 'jar' : 'jug')),
        fill(arch(-36, 0, 26, 48), '#74402f'),
      ),
    ),
  ];
});

export const mosaicFloor: Part = (s) =>
  `<g transform="translate(450 500) scale(1 .5)">${box(-450, -210, 900, 420, s.lit(CREAM))}${repeat(3, (i) => move(i * 330 - 330, 0, 1.55, i === 1 ? rosette(CREAM, '#b8432c', LAPIS) : rosette(OCHRE, LAPIS, CREAM)))}${line(`M-450-168${'h22v-30h30v18h-14v12h14'.repeat(18)}`, BASALT, 6)}${repeat(64, (i) => line(`M${i * 14 - 450}-210v420M-450 ${i * 20 - 210}h900`, CREAM, 1.2, 0.3))}</g>`;

export const bathhouse: Part = part((s) => [
  repeat(20, (i) =>
    move(
      (i % 10) * 100,
      420 + Math.floor(i / 10) * 100,
      0.49,
      box(-100, -100, 200, 200, SNOW) + rosette(SNOW, LAPIS, TEAL),
    ),
  ),
  repeat(18, (i) =>
    move(
      (i % 9) * 106 + 26,
      70 + Math.floor(i / 9) * 110 + Math.abs((i % 9) - 4) * 16,
      1,
      around(4, () => fill('M0-20 9 0H-9Z', CREAM, 0.8)),
    ),
  ),
  fill(pointedArch(450, 600, 400, 530), s.rounded(SNOW)),
  fill(pointedArch(450, 600, 330, 480), s.gradient(['#0f5f70', TEAL])),
  move(450, 270, 0.5, rosette(GOLD, CLAY, CREAM)),
  line('M450 310V430', '#d5f6ff', 10, 0.85),
  line('M450 270v40M432 262h36', GOLD, 17),
  box(390, 520, 120, 80, s.rounded(CHALK)),
  fill('M300 430Q306 550 450 550T600 430Z', s.rounded(SNOW)),
  line('M350 460q10 50 44 74M450 470v70M550 460q-10 50-44 74', s.shade(SNOW), 4, 0.5),
  oval(450, 430, 152, 30, SNOW),
  oval(450, 430, 130, 20, '#72d2de'),
  fill('M520 392q6 40 50 40t50-40Z', s.rounded(ORANGE)),
  oval(570, 392, 50, 9, GOLD),
  repeat(18, () => dot(s.between(310, 420), s.between(395, 430), s.between(8, 20), SNOW, 0.85)),
  repeat(9, () => line(ring(s.between(310, 590), s.between(240, 380), s.between(5, 14)), SNOW, 2, 0.6)),
]);
