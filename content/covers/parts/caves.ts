import { CLAY, CREAM, FLAME, GRASS, ORANGE, SAND, TUFF } from '../palette';
import { at, blend, type Layer, part, type Part } from '../stage';
import { arch, around, box, curve, dot, fill, line, move, oval, type Point, repeat, ring } from '../svg';
import { vessel } from './crafts';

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
