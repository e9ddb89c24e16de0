import { CHALK, CLAY, OCHRE, PINK, TEAL, TUFF } from '../palette';
import { at, part, type Part } from '../stage';
import { box, cycle, dashes, dot, fill, line, repeat } from '../svg';
import { door, wall, windows } from './masonry';

const house = (color = TUFF): Part =>
  part((s) => [
    box(38, -70, 24, 100, s.shade(color)),
    wall(s, 0, 30, 80, 102, color),
    s.between(0, 1) < 0.18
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
