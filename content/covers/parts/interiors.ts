import { BASALT, CHALK, CLAY, CREAM, GOLD, LAPIS, OCHRE, ORANGE, SNOW, TEAL } from '../palette';
import { at, blend, part, type Part } from '../stage';
import { arch, around, box, dashes, dot, fill, line, move, oval, pointedArch, repeat, ring } from '../svg';
import { rosette } from './crafts';
import { column } from './masonry';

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
