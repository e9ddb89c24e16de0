import { CREAM, FLAME, GOLD, LAPIS, ORANGE, PLUM, RED, SNOW, TEAL, WOOD } from '../palette';
import { at, blend, far, part, type Part } from '../stage';
import { box, cycle, dot, fill, line, move, repeat } from '../svg';

export const sun = (x: number, y: number, radius = 42): Part =>
  part((s) => [
    s.glow(x, y, radius * 7, '#fff0b8', 0.75),
    dot(x, y, radius * 2, CREAM, 0.14),
    dot(x, y, radius * 1.45, CREAM, 0.25),
    dot(x, y, radius, '#fffae4'),
  ]);

export const specks =
  (count: number, depth: number, size: number): Part =>
  (s) =>
    repeat(count, () =>
      dot(s.between(0, 900), s.between(0, depth), s.between(0.4, 1) * size, SNOW, s.between(0.4, 1)),
    );

export const snowfall = specks(90, 600, 4);

export const moon = (x: number, y: number): Part =>
  part((s) => [
    specks(60, 260, 2),
    s.glow(x, y, 150, '#cdd8ff', 0.35),
    move(x, y, 1, fill('M8-34A35 35 0 1 0 32 16 30 30 0 0 1 8-34', CREAM)),
  ]);

export const clouds: Part = (s) =>
  repeat(3, (i) =>
    move(
      (i === 1 ? 660 : 130 + i * 350) + s.jitter(40),
      (i === 1 ? 150 : 225) + s.jitter(24),
      s.between(0.7, 1.2) * (i % 2 ? -1 : 1),
      fill(
        'M-130 0q8-20 40-18 6-30 42-26 22-36 60-16 22 10 26 32 34-10 48 14 34-2 44 14Z',
        s.gradient([s.lit(SNOW), s.lit(SNOW)], 'down', [0.9, 0.25]),
      ),
    ),
  );

export const streaks: Part = (s) =>
  repeat(6, (i) =>
    move(
      ((i * 370) % 900) + s.jitter(70),
      70 + i * 36,
      s.between(0.7, 1.4),
      fill(
        'M-170 0Q-70-9-40-17T50-12 180 0Q0 9-170 0M-40 16q110-10 250 2-130 7-250-2',
        s.lit('#fff0e0'),
        0.14 + i * 0.05,
      ),
    ),
  );

export const birds =
  (x: number, y: number): Part =>
  (s) =>
    repeat(5, (i) =>
      move(
        x + (i - 2) * 36,
        y + s.jitter(38),
        s.between(0.6, 1.2),
        fill('M-16-4Q-6-9 0 0 6-10 17-7 6-5 0 5-6-4-16-4', s.light.ink, 0.7),
        s.jitter(18),
      ),
    );

function gore(reach: number): string {
  return `M0-100C${reach * 56}-100 ${reach * 90}-66 ${reach * 90}-20C${reach * 90} 30 ${reach * 42} 68 ${reach * 17} 104H${-reach * 17}C${-reach * 42} 68 ${-reach * 90} 30 ${-reach * 90}-20C${-reach * 90}-66 ${-reach * 56}-100 0-100Z`;
}

/** Centred on its envelope, 180 wide. */
export const balloon = (...colors: string[]): Part =>
  part((s) => [
    line('M-16 104-10 128M16 104 10 128M-5 104-4 128M5 104 4 128', s.dark(WOOD), 1.4),
    ...[1, 0.94, 0.8, 0.61, 0.38, 0.13].map((reach, i) =>
      fill(gore(reach), blend(cycle(colors, i), s.light.haze, s.distance)),
    ),
    s.clip(
      gore(1),
      line('M-60 72Q0 92 60 72', blend(cycle(colors, 0), s.light.haze, s.distance), 13) +
        repeat(4, (i) => line(`M-92 ${i * 34 - 56}q92 ${i * 14 - 24} 184 0`, s.light.ink, 0.7, 0.15)) +
        fill('M10-102C90-60 70 30 2 106H100V-102Z', s.light.ink, 0.24 * (1 - s.distance)) +
        s.glow(-40, -50, 75, CREAM, 0.4) +
        s.glow(0, 92, s.light.lampsLit ? 170 : 80, FLAME, 0.9),
    ),
    fill('M-18 102H18L14 111H-14Z', s.shade(cycle(colors, 0))),
    fill('M0 104q8 13 0 18-8-5 0-18', '#fff2b0'),
    repeat(3, (i) => dot(i * 7 - 7, 125, 2.6, s.dark(WOOD))),
    box(-13, 128, 26, 17, s.halfLit(WOOD), 4),
    box(-14.5, 127, 29, 4, s.dark(WOOD), 2),
  ]);

/** Small balloons spread across the sky between two heights. */
export const fleet =
  (count: number, top: number, bottom: number): Part =>
  (s) =>
    repeat(count, (i) => {
      const scale = s.between(0.11, 0.3);
      const envelope = balloon(cycle([RED, TEAL, ORANGE, PLUM, LAPIS], i), cycle([CREAM, GOLD, CREAM], i));
      return s.draw(
        far(
          0.5 - scale * 1.5,
          at(((i + 0.5) * 900) / count, top + ((i * 0.618) % 1) * (bottom - top), scale, envelope),
        ),
      );
    });

export const dove: Part = part((s) => [
  fill('M4-6Q20-50 52-66 50-26 22 2Z', s.halfLit(SNOW)),
  fill(
    'M-74 10-34 4Q-4-12 26-10 40-26 52-12L62-8 52-4Q40 28-4 26L-34 18-66 32Z',
    s.gradient([SNOW, SNOW, s.halfLit(SNOW)]),
  ),
  fill('M20 0Q14-52-52-74q2 16 10 22l-8 1q4 14 14 18l-6 3q6 12 16 14Q-18 6 20 0', SNOW),
  fill('M52-12 63-8 52-4Z', ORANGE),
  dot(44, -12, 2, s.light.ink),
]);
