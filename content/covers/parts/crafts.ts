import { CLAY, CREAM, TEAL } from '../palette';
import { part, type Part } from '../stage';
import { around, box, cycle, dashes, dot, fill, line, move, oval, repeat, ring } from '../svg';

const VESSELS = {
  jug: 'M-34 0C-96-60-92-132-26-164Q-16-196-32-218H32Q16-196 26-164C92-132 96-60 34 0Z',
  jar: 'M-36 0C-110-60-112-140-52-166L-60-186H60L52-166C112-140 110-60 36 0Z',
};

export const vessel = (shape: keyof typeof VESSELS, color = CLAY, pattern = CREAM): Part =>
  part((s) => [
    oval(14, 0, 72, 9, s.light.ink, 0.3),
    shape === 'jug' ? line('M24-196C92-206 96-150 64-122', s.halfLit(color), 13) : '',
    fill(VESSELS[shape], s.rounded(color)),
    s.clip(
      VESSELS[shape],
      line('M-100-134q100 26 200 0M-100-80q100 26 200 0', pattern, 5, 0.9) +
        line(`M-104-82${'l13-26 13 26'.repeat(8)}`, pattern, 4, 0.9) +
        dashes('M-100-62q100 26 200 0', s.dark(color), 6, '6 8') +
        fill('M20-220Q84-100 14 0H120V-220Z', s.light.ink, 0.18),
    ),
  ]);

/** The ring-bodied Hittite wine jug that Avanos's potters make. */
export const ringJug: Part = part((s) => [
  oval(14, 0, 90, 10, s.light.ink, 0.3),
  line('M14-290C100-300 110-230 84-196', s.halfLit(CLAY), 14),
  fill('M-52 0-24-44H24L52 0ZM-22-230-16-296-58-338Q0-334 22-306V-230Z', s.rounded(CLAY)),
  fill(ring(0, -140, 108) + ring(0, -140, 44), s.rounded(CLAY)),
  line(ring(0, -140, 98) + ring(0, -140, 53), s.dark(CLAY), 4),
  move(
    0,
    -140,
    1,
    around(14, (i) => fill('M0-93 11-76 0-58-11-76Z', cycle([CREAM, TEAL], i))),
  ),
]);

/** A painted rosette of radius 100, for plates and medallions. */
export const rosette = (base: string, petal: string, accent: string): string =>
  dot(0, 0, 100, petal) +
  dot(0, 0, 93, base) +
  around(20, () => dot(0, -83, 5, accent)) +
  line(ring(0, 0, 72), petal, 3) +
  around(
    8,
    () => fill('M0-16Q-24-44 0-68 24-44 0-16', petal) + move(0, 0, 1, oval(0, -56, 5, 9, accent), 22.5),
  ) +
  dot(0, 0, 14, accent);

export const kilim = (base: string, motif: string): string =>
  dashes('M-156-70V70M156-70V70', CREAM, 16, '3 5') +
  box(-150, -70, 300, 140, base) +
  dashes('M-150-58H150M-150 58H150', CREAM, 9, '9 6') +
  repeat(3, (i) =>
    move(
      i * 96 - 96,
      0,
      1,
      repeat(3, (step) =>
        move(0, 0, 1 - step * 0.32, fill('M0-46 46 0 0 46-46 0Z', cycle([motif, CREAM, base], step))),
      ),
    ),
  );
