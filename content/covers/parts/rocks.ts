import { BASALT, CHALK, RUST, TUFF } from '../palette';
import { at, blend, type Layer, part, type Part, type Stage } from '../stage';
import { arch, box, curve, fill, line, move, oval, type Point, repeat } from '../svg';

const doorway = (s: Stage, x: number, y: number, size: number, color: string): string =>
  fill(arch(x - size * 0.1, y + size * 0.14, size * 1.36, size * 1.8), s.lit(CHALK), 0.4) +
  fill(arch(x, y, size, size * 1.45), s.window(color));

/** Weathers an outline that stands on the origin: strata, rain grooves, a shaded side and carved rooms. */
export const rock = (outline: string, width: number, height: number, color = TUFF, rooms = 0): Part =>
  part((s) => {
    const edge = Array.from({ length: 9 }, (_, i): Point => [
      width * (0.02 + i * 0.018 + s.jitter(0.035)),
      (i / 7 - 1) * height,
    ]);
    const strata = repeat(6, (i) =>
      line(
        `M${-width} ${-height * (0.17 + i * 0.14 + s.jitter(0.03))}q${width} ${height * 0.11} ${width * 2} -6`,
        i % 2 ? s.lit(CHALK) : s.halfLit(RUST),
        height * s.between(0.008, 0.05),
        0.2,
      ),
    );
    const grooves = repeat(Math.round(width / 26), () => {
      const [x, length] = [s.jitter(width * 0.42), height * s.between(0.15, 0.45)];
      return fill(
        `M${x} ${-s.between(-0.05, 0.3) * height}q${-x * 0.2} ${-length / 2} ${-x * 0.28} ${-length}q${x * 0.1 + 9} ${length * 0.7} ${x * 0.28} ${length}`,
        s.shade(color),
        0.42,
      );
    });
    const doors = repeat(rooms, (i) => {
      const level = 0.08 + (i / rooms) ** 1.35 * 0.72 + s.jitter(0.02);
      return doorway(
        s,
        (((i * 0.618 + 0.3) % 1) - 0.5 + s.jitter(0.05)) * width * 0.86 * (1 - level),
        -level * height,
        s.between(8, 17),
        color,
      );
    });
    return [
      fill(
        outline,
        s.gradient([
          s.lit(blend(color, CHALK, 0.3)),
          s.lit(color),
          blend(s.lit(color), s.shade(color), 0.35),
        ]),
      ),
      s.clip(
        outline,
        strata +
          grooves +
          fill(`M0 ${-height - 20}${curve(edge)}H${width}V${-height - 20}Z`, s.shade(color), 0.82) +
          doors,
      ),
    ];
  });

export const cap: Part = part((s) => [
  oval(0, 7, 18, 9, s.dark(TUFF), 0.35),
  fill('M-42-2Q-34-22-12-46-3-58 6-48 30-24 43 0 4 13-42-2', s.lit(BASALT)),
  fill('M0-53Q26-30 43 0 24 6 6 6L12-18Z', s.shade(BASALT)),
  line('M-33-9Q-24-26-10-42', s.lit(TUFF), 2.5, 0.4),
]);

const footShadow: Part = (s) => oval(44, 4, 118, 13, s.light.ink, 0.16 * (1 - s.distance));

/** Cones, chimneys and pillars are all about 260 tall. */
export const cone = (color = TUFF, rooms = 4): Part =>
  part((s) => {
    const tip = s.jitter(14);
    return [
      footShadow,
      rock(
        `M-100 0Q-72-30-60-84T${tip - 32}-176Q${tip - 16}-252 ${tip}-252T${tip + 30}-184Q50-140 60-88T102 0Q0 22-100 0Z`,
        190,
        252,
        color,
        rooms,
      ),
    ];
  });

export const chimney = (color = TUFF, rooms = 2): Part =>
  part((s) => [
    footShadow,
    rock(
      'M-82 0Q-54-34-45-90T-27-170Q-20-200-19-226H19Q20-190 30-160T47-84Q56-30 84 0 0 20-82 0Z',
      150,
      226,
      color,
      rooms,
    ),
    move(0, -224, s.between(0.9, 1.1), cap(s), s.jitter(9)),
  ]);

export const pillar = (color = CHALK): Part =>
  part((s) => [
    footShadow,
    rock(
      'M-62 0Q-32-24-30-80T-25-160Q-22-200-25-236H25Q22-190 27-150T31-76Q34-22 64 0 0 16-62 0Z',
      90,
      236,
      color,
    ),
    fill('M-28-232-20-256-2-292 6-286 22-254 28-230 4-226Z', s.rounded(blend(color, BASALT, 0.45))),
  ]);

/** One kind of part, scattered in a loose line across the picture. */
export const row =
  (y: number, scale: number, count: number, item: Layer, from = 0, to = 900): Part =>
  (s) =>
    repeat(count, (i) =>
      s.draw(
        at(
          from + ((i + 0.5 + s.jitter(0.3)) * (to - from)) / count,
          y + s.jitter(16 * scale),
          scale * s.between(0.72, 1.2),
          item,
        ),
      ),
    );

/** Banded, knife-edged folds of tuff across the whole picture. */
export const folds =
  (y: number, size: number, color: string): Part =>
  (s) =>
    repeat(Math.ceil(900 / (95 * size)) + 2, (i) => {
      const outline = 'M-130 190Q-84 96-44 44-18-2 0 0 16 0 40 44 80 110 130 190V400H-130Z';
      const bands =
        line('M-130 62q130 34 260 0', s.lit(CHALK), 13, 0.45) +
        line('M-130 104q130 34 260 0', s.halfLit(RUST), 20, 0.35);
      return move(
        950 - i * 95 * size + s.jitter(22 * size),
        y + s.jitter(26 * size),
        size,
        fill(outline, s.gradient([s.lit(color), s.halfLit(color), s.shade(color)])) +
          s.clip(outline, bands + fill('M2-2C-14 50 26 70 4 120S20 200 0 400H140V0Z', s.shade(color), 0.85)),
      );
    });

/** A canyon wall that runs off to the left of the origin, 380 tall. Mirror it for the other side. */
export const cliff = (color = TUFF, rooms = 0): Part =>
  part((s) => {
    const outline =
      'M-700-392-330-384-250-372-150-378-96-360-62-356-52-300-38-286-34-200-18-176Q-10-70 70 0V30H-700Z';
    const joints = repeat(17, (i) =>
      fill(
        `M${-60 - i * 40 + s.jitter(10)} -390l${s.between(10, 24)} 0 ${s.jitter(6)} 130 -8 ${s.between(40, 190)} -10 -120Z`,
        s.shade(color),
        s.between(0.25, 0.65),
      ),
    );
    const beds = repeat(4, (i) =>
      line(
        `M-700 ${i * 76 - 330}q400-14 780 26`,
        i % 2 ? s.lit(CHALK) : s.shade(RUST),
        s.between(4, 16),
        0.22,
      ),
    );
    const doors = repeat(rooms, (i) =>
      doorway(
        s,
        -90 - ((i * 0.618) % 1) * 480 + s.jitter(18),
        -70 - (i / rooms) * 230,
        s.between(11, 30),
        color,
      ),
    );
    return [
      fill(outline, s.gradient([s.lit(color), s.lit(color), s.halfLit(color)])),
      s.clip(
        outline,
        joints +
          beds +
          fill('M-96-380-84-270-66-170Q-60-60-10 30H80V-380Z', s.shade(color), 0.8) +
          line('M-700-390-330-382-250-370-150-376-56-352', s.halfLit(BASALT), 26, 0.7) +
          doors,
      ),
    ];
  });

/** A whitewashed panel of pigeon holes with its red ochre pattern. */
export const dovecote: Part = part((s) => [
  box(-44, -40, 92, 48, s.shade(TUFF), 8),
  box(-46, -44, 90, 46, s.lit('#fffaf0'), 8),
  repeat(4, (i) => fill(arch(i * 20 - 31, -5, 12, 18), s.dark(TUFF))),
  line(`M-37-30${'l6-7 6 7'.repeat(6)}`, s.lit('#c2452f'), 2.4),
]);
