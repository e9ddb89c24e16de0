import { CHALK, CREAM, GOLD, LAPIS, OCHRE, PINK, RUST, TUFF } from '../palette';
import { at, part, type Part } from '../stage';
import { arch, around, box, cycle, dashes, dot, fill, line, move, oval, repeat, ring } from '../svg';
import { rosette } from './crafts';

export const RED_OCHRE = '#b8432c';
export const GREEN_EARTH = '#4f8468';
const ROBES = [RED_OCHRE, CREAM, GREEN_EARTH, OCHRE];
const HAIR = '#4d2c20';

/** A haloed figure, 200 tall. */
export const saint = (robe: string, cloak: string): string =>
  dot(0, -168, 31, CREAM) +
  dot(0, -168, 28, GOLD) +
  fill('M-30 0-34-116Q-30-144 0-146 30-144 34-116L30 0Z', robe) +
  fill('M4-146Q32-144 36-116L33-14Q0-24-32-66-2-84 4-146', cloak) +
  line('M22-120Q16-76-12-62M26-80Q20-54 6-44M-16-40v34', HAIR, 1.5, 0.35) +
  oval(0, -167, 17, 20, HAIR) +
  oval(0, -164, 12, 15, '#ecbf94') +
  fill('M-11-158Q0-150 11-158 8-140 0-140T-11-158', HAIR) +
  line('M-8-168h4M4-168h4M0-166v6', HAIR, 1.6) +
  box(6, -118, 22, 29, GOLD, 2) +
  line('M17-112v17M11-105h12', RED_OCHRE, 2) +
  oval(-14, -112, 5, 9, '#ecbf94');

export const angel =
  [1, -1]
    .map((side) =>
      move(
        0,
        0,
        side,
        fill('M20-130Q60-200 92-160 104-90 70-20 56-80 24-90Z', OCHRE) +
          line('M50-140Q72-110 70-50M68-154Q88-120 82-80M38-124l14 34', RED_OCHRE, 3),
      ),
    )
    .join('') + saint(CREAM, RED_OCHRE);

/** A bust in a round frame of radius 100. */
export const medallion = (field: string): Part =>
  part((s) => [
    dot(0, 0, 100, CREAM),
    dot(0, 0, 96, RED_OCHRE),
    dashes(ring(0, 0, 89), GOLD, 6, '6 6'),
    dot(0, 0, 82, field),
    s.clip(ring(0, 0, 82), move(0, 222, 1.5, saint(RED_OCHRE, field === LAPIS ? CREAM : LAPIS))),
  ]);

const border = (y: number): string =>
  box(0, y, 900, 26, RED_OCHRE) +
  line(`M0 ${y + 20}${'l15-14 15 14'.repeat(30)}`, CREAM, 3) +
  line(`M0 ${y}h900m0 26H0`, GOLD, 3);

/** A painted band of figures, 200 deep, across the picture. */
export const frieze = (y: number, field: string): string =>
  box(0, y, 900, 200, field) +
  repeat(11, (i) => move(i * 86 + 20, y + 196, 0.8, saint(cycle(ROBES, i), cycle(ROBES, i + 3)))) +
  border(y);

/** A dome seen from below, of radius 300. */
export const paintedDome = (field: string, figure: (index: number) => string, count: number): Part =>
  part((s) => [
    s.glow(0, 0, 420, s.light.ink, 1),
    dot(0, 0, 300, OCHRE),
    dot(0, 0, 292, RED_OCHRE),
    dashes(ring(0, 0, 279), CREAM, 12, '12 12'),
    dot(0, 0, 266, field),
    s.glow(0, 0, 260, CREAM, 0.3),
    around(count, (i) => move(0, 262, 0.68, figure(i))),
    at(0, 0, 1.2, medallion(LAPIS)),
  ]);

export const apostle = (index: number): string => saint(cycle(ROBES, index), cycle(ROBES, index + 1));

/** Patches where the plaster has fallen. */
export const flaking: Part = (s) =>
  repeat(12, (i) =>
    move(
      (i % 2 ? 700 : 0) + s.between(0, 200),
      s.between(0, 600),
      s.between(0.4, 1.2),
      fill('M-40-8-18-26 4-18 30-28 44 0 22 10 14 30-14 18-34 22Z', s.halfLit(TUFF), 0.9),
      s.jitter(180),
    ),
  );

export const carvedCross: Part = part((s) => {
  const arms = (color: string): string =>
    around(4, () => fill('M-14 0Q-16-110-62-168H62Q16-110 14 0Z', color));
  return [
    dot(0, 0, 240, s.lit(CHALK)),
    dot(0, 0, 232, s.halfLit(PINK)),
    around(32, () => fill('M-19-202 0-230 19-202Z', RED_OCHRE)),
    dot(0, 0, 198, s.shade(RUST)),
    move(8, 10, 1, arms(s.dark(RUST))),
    arms(s.lit(CHALK)),
    around(
      4,
      () => move(88, 88, 0.32, rosette(CREAM, RED_OCHRE, GREEN_EARTH)) + line('M0-60V-146', RED_OCHRE, 5),
    ),
    move(0, 0, 0.4, rosette(CREAM, RED_OCHRE, GOLD)),
  ];
});

export const apse = (field: string): Part =>
  part((s) => [
    fill(arch(450, 610, 400, 510), RED_OCHRE),
    dashes(arch(450, 620, 368, 504), GOLD, 12, '12 10'),
    fill(arch(450, 610, 336, 478), field),
    s.glow(450, 290, 170, CREAM, 0.45),
  ]);
