import { CHALK, CLAY, GOLD, TUFF } from '../palette';
import { part, type Part, type Stage } from '../stage';
import { arch, box, dashes, dot, fill, line, repeat } from '../svg';

/** Dressed stone under a cornice, centred on x and standing on y. */
export const wall = (s: Stage, x: number, y: number, width: number, height: number, color: string): string =>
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

export const windows = (s: Stage, y: number, count: number, gap: number, size: number): string =>
  repeat(count, (i) => {
    const x = (i - (count - 1) / 2) * gap;
    return (
      fill(arch(x, y + 3, size * 1.4, size * 2.05), s.halfLit(TUFF)) +
      fill(arch(x, y, size, size * 1.7), s.window(TUFF))
    );
  });

export const door = (s: Stage, width: number, color: string): string =>
  fill(arch(0, 0, width * 1.5, width * 1.8), s.lit(CHALK)) +
  dashes(arch(0, 0, width * 1.26, width * 1.68), s.halfLit(CLAY), width * 0.16, '7 7') +
  fill(arch(0, 0, width, width * 1.54), s.halfLit(color)) +
  line(`M0 0V${-width * 1.5}`, s.dark(color), 2);

export const dome = (color: string): Part =>
  part((s) => [
    line('M0-84V-116', s.lit(GOLD), 4),
    dot(0, -100, 6, s.lit(GOLD)),
    fill('M-100 0C-96-116 96-116 100 0Z', s.rounded(color)),
    line('M-60 0Q-54-66 0-87 54-66 60 0M-20 0Q-20-60 0-87 20-60 20 0', s.shade(color), 2, 0.6),
  ]);

export const column: Part = part((s) => [
  box(-20, -230, 40, 230, s.rounded(CHALK)),
  line('M-9-220V-14M4-220V-14', s.shade(CHALK), 2, 0.5),
  fill('M-36-262h72v12L22-226H-22L-36-250Z', s.rounded(TUFF)),
  box(-31, -14, 62, 16, s.rounded(TUFF), 3),
]);
