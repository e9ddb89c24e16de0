import { CREAM, LEAF, PLUM, WOOD } from '../palette';
import { blend, part, type Part } from '../stage';
import { around, dot, fill, line, move, oval, repeat } from '../svg';

export const poplar = (color = LEAF): Part =>
  part((s) => [
    line('M0 0V-30', s.shade(WOOD), 5),
    fill('M0-190C20-150 32-70 18-34Q0-8-18-34C-32-70-20-150 0-190', s.lit(color)),
    fill('M0-190C20-150 32-70 18-34Q8-20-4-22 12-60 2-90 10-130 0-190', s.shade(color)),
  ]);

export const tree = (color = LEAF, fruit?: string): Part =>
  part((s) => {
    const crown = (count: number, x: number, y: number, reach: number, size: number, tone: string): string =>
      repeat(count, (i) => {
        const spread = Math.sqrt(i / count) * reach;
        return dot(
          x + Math.cos(i * 2.4) * spread,
          y + Math.sin(i * 2.4) * spread * 0.66,
          size * s.between(0.8, 1.2),
          tone,
        );
      });
    return [
      oval(12, 0, 52, 6, s.light.ink, 0.16),
      fill('M-8 0Q-2-34-24-66l6-3L0-46 16-72l6 4Q2-36 9 0Z', s.shade(WOOD)),
      crown(18, 2, -92, 52, 19, s.shade(color)),
      crown(14, -6, -101, 44, 16, s.halfLit(color)),
      crown(12, -15, -110, 34, 12, s.lit(color)),
      fruit ? crown(13, 0, -95, 60, 4.2, s.lit(fruit)) : '',
    ];
  });

export const bush = (color = LEAF): Part =>
  part((s) => [
    fill('M-50 0q-6-26 20-28 8-26 34-16 24-4 26 20 24 2 20 24Z', s.shade(color)),
    fill('M-48-6q-2-20 18-22 8-26 34-16 10 0 14 4-20 2-24 18-22 0-42 16', s.lit(color)),
  ]);

export const flowers =
  (y: number, color: string): Part =>
  (s) =>
    repeat(44, () =>
      move(
        s.between(0, 900),
        s.between(y, 600),
        s.between(0.6, 1.3),
        line('M0 0q3 10 0 20', s.shade(LEAF), 2) + oval(0, 0, 7, 5.5, color) + dot(0, 0, 1.8, s.light.ink),
      ),
    );

export const vineLeaf: Part = part((s) => [
  fill(
    'M0 0Q-30 18-44-8l14-8Q-52-34-40-52l20 6Q-16-70 0-78 16-70 20-46l20-6Q52-34 30-16L44-8Q30 18 0 0',
    s.lit(LEAF),
  ),
  line('M0 6V-62M0-8-30-42M0-8 30-42', s.shade(LEAF), 2.5),
]);

/** Hangs from the origin. */
export const grapes = (color = PLUM): Part =>
  part((s) => [
    move(6, 2, 0.8, vineLeaf(s), 50),
    line('M0 10Q-2-14-16-22', WOOD, 5),
    ...[3, 4, 3, 2, 1].map((count, level) =>
      repeat(count, (i) =>
        move(
          (i - (count - 1) / 2) * 22 + s.jitter(2),
          16 + level * 19,
          1,
          dot(0, 0, 13, s.shade(color)) +
            dot(-1.5, -1.5, 11, color) +
            dot(-4, -5, 3.2, blend(color, CREAM, 0.55)),
        ),
      ),
    ),
  ]);

export const rose =
  around(5, () => dot(0, -11, 12, '#d93563')) +
  dot(0, 0, 14, '#f2648a') +
  line('M0 0q5-4 0-7-9 0-7 9 6 9 15 0', '#a82048', 2);
