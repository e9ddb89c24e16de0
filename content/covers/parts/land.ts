import { CHALK, CREAM, GRASS, LEAD, OCHRE, SAND, SNOW } from '../palette';
import { blend, far, part, type Part, type Stage } from '../stage';
import { box, curve, dashes, fill, line, oval, type Point, repeat } from '../svg';

function rolling(s: Stage, y: number, swell: number): string {
  const points = Array.from({ length: 8 }, (_, i): Point => [i * 150 - 75, y + s.jitter(swell)]);
  return `M-75 ${y}${curve(points)}V620H-75Z`;
}

export const ground = (y: number, color = SAND, swell = 16): Part =>
  part((s) => [
    fill(rolling(s, y, swell), s.gradient([s.lit(color), s.halfLit(color), s.shade(color)])),
    repeat(12, () =>
      oval(
        s.between(0, 900),
        s.between(y + swell + 8, 620),
        s.between(14, 60),
        s.between(1.5, 3.5),
        s.shade(color),
        0.4,
      ),
    ),
  ]);

/** The region's flat-topped hills, in two hazy ranks. */
export const horizon =
  (y: number): Part =>
  (s) =>
    repeat(2, (rank) => {
      const mesas = repeat(4, () => {
        const rise = s.between(26, 58);
        return `q50-4 76 ${-rise + 12}l8-12 ${s.between(50, 170)} -3 9 14q36 ${rise - 14} ${s.between(90, 170)} ${rise - 11}`;
      });
      return s.draw(
        far(0.88 - rank * 0.2, (hazy) =>
          fill(
            `M${s.between(-260, -20)} ${y + rank * 42}${mesas}H1200V620H-300Z`,
            s.gradient([hazy.shade(SAND), s.light.haze, s.light.haze]),
          ),
        ),
      );
    });

/** Erciyes or Hasan, 800 wide. */
export const volcano: Part = far(
  0.45,
  part((s) => {
    const outline = 'M-420 0Q-170-70-50-196L-22-204 4-184 44-194Q170-70 420 0V60H-420Z';
    return [
      fill(outline, s.gradient([s.shade(LEAD), s.shade(LEAD), s.light.haze])),
      s.clip(
        outline,
        fill(
          'M-170-90-96-124-104-92-52-130-36-84-2-128 34-92 52-130 104-96 98-124 170-96V-220H-170Z',
          blend(s.light.sun, SNOW, 0.5),
        ) + fill('M-22-204-6-150-22-110 40-40 30 60H420V-210Z', s.shade(LEAD), 0.4),
      ),
    ];
  }),
);

const WINDING = (y: number, width: number): string => {
  const drop = 610 - y;
  return `M462 ${y}C${380 - width * 0.1} ${y + drop * 0.25} ${600 - width * 0.4} ${y + drop * 0.4} ${410 - width / 2} 610h${width}C${620 + width * 0.3} ${y + drop * 0.35} ${410 + width * 0.1} ${y + drop * 0.25} ${466 + width * 0.04} ${y}Z`;
};

export const footpath =
  (y: number): Part =>
  (s) =>
    fill(WINDING(y, 210), s.gradient([s.lit(CHALK), s.halfLit(CHALK)]));

export const water = (outline: string, color = '#3aa9bd'): Part =>
  part((s) => [
    line(outline, s.lit(CREAM), 7, 0.6),
    fill(outline, s.gradient([blend(color, s.light.sun, 0.6), color, s.halfLit(color)])),
    s.clip(
      outline,
      repeat(70, () =>
        line(`M${s.between(0, 900)} ${s.between(280, 600)}h${s.between(10, 50)}`, CREAM, 2.5, 0.5),
      ),
    ),
  ]);

export const stream = (y: number, width = 330): Part => water(WINDING(y, width));

export const lake = (y: number, color?: string): Part => water(`M-10 ${y}H910V610H-10Z`, color);

export const road = (y: number): Part =>
  part((s) => [
    fill(`M0 ${y}H900v110H0Z`, s.halfLit('#70697a')),
    line(`M0 ${y}H900M0 ${y + 110}H900`, s.lit(CREAM), 5),
    dashes(`M0 ${y + 76}H900`, s.lit(CREAM), 5, '60 44'),
  ]);

/** A dark bank with grasses that closes the bottom of a landscape. */
export const verge: Part = part((s) => {
  const color = blend(s.shade(GRASS), s.light.ink, 0.6);
  return [
    fill('M0 548Q130 540 260 582T620 590Q760 540 900 544V600H0Z', color),
    ...[24, 80, 150, 760, 826, 880].map((x) =>
      repeat(7, (i) =>
        fill(
          `M${x + i * 2} 575q0-30 ${(i - 3) * 10} ${-s.between(40, 78)}Q${x + i * 2 + 5} 545 ${x + i * 2 + 7} 575Z`,
          color,
        ),
      ),
    ),
  ];
});

export const furrows =
  (y: number): Part =>
  (s) =>
    repeat(17, (i) => fill(`M${i * 56} ${y}L${i * 130 - 610} 600h40Z`, s.shade(OCHRE), 0.4));

export const mist =
  (y: number): Part =>
  (s) =>
    box(0, y, 900, 90, s.gradient([s.light.sun, s.light.sun], 'down', [0, 0.6]));
