import { CHALK, CREAM, FLAME, GOLD, LAPIS, ORANGE, RED, SNOW, TEAL } from '../palette';
import { part, type Part } from '../stage';
import { arch, around, box, dashes, dot, fill, line, move, oval, repeat, ring } from '../svg';

const TYRE = '#2b2430';
const GLASS = ['#bfe3ee', '#33587a'];

const wheel = (x: number, radius: number): string =>
  move(
    x,
    -radius,
    radius / 40,
    dashes(ring(0, 0, 38), TYRE, 7, '8 4') +
      dot(0, 0, 38, TYRE) +
      dot(0, 0, 21, '#d9d5d8') +
      around(5, () => dot(13, 0, 3.5, '#77707d')) +
      dot(0, 0, 6, '#77707d'),
  );

const shadow = (reach: number): string => oval(0, 0, reach, 10, TYRE, 0.3);

export const dust: Part = (s) =>
  repeat(16, (i) =>
    dot(-120 - i * 17, -14 - i * 3 + s.jitter(14), 14 + i * 2.6, s.lit(CHALK), 0.36 - i * 0.018),
  );

export const minibus = (paint: string, stripe: string): Part =>
  part((s) => [
    shadow(230),
    fill(
      'M-206-34V-166q0-24 26-24H86q22 0 34 18l44 58q44 8 46 40v40Z',
      s.gradient([s.lit(paint), s.lit(paint), s.halfLit(paint)]),
    ),
    box(-206, -92, 396, 16, s.lit(stripe)),
    repeat(3, (i) => box(i * 82 - 188, -168, 72, 56, s.gradient(GLASS), 8)),
    fill('M62-168H96q8 0 14 9l34 47H62Z', s.gradient(GLASS)),
    line('M54-174V-42M-30-106V-42M64-101h14M28-101h14', s.shade(paint), 3),
    box(188, -98, 20, 16, FLAME, 6),
    box(-208, -110, 9, 30, RED, 3),
    box(-214, -48, 430, 18, '#4b4452', 7),
    box(138, -130, 12, 20, TYRE, 4),
    box(30, -206, 58, 17, s.lit(GOLD), 5),
    wheel(-124, 37),
    wheel(130, 37),
  ]);

export const coach: Part = part((s) => [
  shadow(280),
  fill('M250-66 520-110V10Z', FLAME, 0.25),
  fill('M-256-28V-190q0-20 22-20H206q32 0 40 36l12 70v76Z', s.gradient(['#ff8a3c', '#d8481f'])),
  repeat(
    6,
    (i) =>
      box(i * 68 - 238, -188, 61, 66, FLAME, 7) +
      dot(i * 68 - 206, -148, 10, TYRE, 0.6) +
      fill(arch(i * 68 - 208, -122, 32, 17), TYRE, 0.6),
  ),
  fill('M178-188h32q18 0 24 24l11 66H178Z', s.gradient(GLASS)),
  line('M-252-94H20Q90-94 130-62H250', CREAM, 10),
  box(-150, -222, 170, 13, s.lit(CHALK), 6),
  box(242, -76, 16, 16, SNOW, 5),
  wheel(-160, 35),
  wheel(156, 35),
]);

export const airliner: Part = part((s) => [
  move(
    0,
    0,
    1,
    fill('M30-20-50-92h-26L-36-20Z', s.shade(SNOW)) +
      fill('M-150-24-206-108h-34l22 96Z', ORANGE) +
      dot(-202, -58, 12, CREAM) +
      fill(
        'M-230-22Q-190-30-130-30H160Q214-28 242 8 236 30 170 30H-110Q-180 22-230-22',
        s.gradient([SNOW, SNOW, s.shade(SNOW)]),
      ) +
      dashes('M-120-8H160', LAPIS, 10, '8 9') +
      fill('M186-16h26l12 12H186Z', LAPIS) +
      fill('M-180-8-236 22h-24l42-36Z', s.halfLit(SNOW)) +
      box(6, 42, 66, 32, ORANGE, 14) +
      oval(68, 58, 6, 15, TYRE) +
      fill('M66 12-76 116h-34L-30 12Z', s.halfLit(SNOW)),
    -13,
  ),
]);

export const jeep: Part = part((s) => [
  shadow(210),
  box(-204, -150, 32, 84, TYRE, 12),
  box(-130, -232, 70, 28, s.lit(RED), 8),
  box(-54, -226, 74, 22, s.lit(GOLD), 10),
  line('M-156-196v-12H44v12', TYRE, 5),
  fill('M-176-50V-190H56L84-128l92 8q10 2 10 14v56Z', s.gradient([s.lit('#35b0a4'), s.halfLit(TEAL)])),
  box(-182, -200, 246, 16, s.lit(CREAM), 7),
  box(-160, -176, 62, 46, s.gradient(GLASS), 6),
  box(-88, -176, 56, 46, s.gradient(GLASS), 6),
  fill('M-20-176H48l20 46H-20Z', s.gradient(GLASS)),
  line('M-26-124v68H50V-124M-16-114h14M-170-120H80', s.dark(TEAL), 2.5),
  box(176, -114, 13, 24, FLAME, 6),
  box(-190, -62, 394, 16, TYRE, 5),
  line('M-166-56l18-44h80l20 44M58-56l20-44h78l18 44', TYRE, 11),
  wheel(-108, 45),
  wheel(116, 45),
]);

export const quad = (paint: string, jacket: string): Part =>
  part((s) => [
    dust,
    shadow(150),
    box(-60, -84, 120, 50, TYRE, 12),
    line('M54-110 42-154H26M-130-120h50M92-118h40l8 30', TYRE, 7),
    fill(
      'M-140-84q10-30 50-28l76 8Q10-132 56-124l62 16q20 6 22 28-70-26-96 26H-40q-22-52-100-30',
      s.gradient([paint, s.halfLit(paint)]),
    ),
    box(-92, -124, 92, 18, TYRE, 9),
    oval(122, -98, 9, 6, FLAME),
    line('M-40-128 10-112-4-66h18', '#35395f', 22),
    line('M-40-136-18-190', s.halfLit(jacket), 42),
    line('M-16-190 4-162l28 6', s.lit(jacket), 16),
    dot(36, -155, 9, TYRE),
    dot(-4, -228, 26, paint),
    line('M-22-234q6-14 24-13', SNOW, 5),
    box(0, -240, 26, 17, TYRE, 7),
    wheel(-88, 43),
    wheel(92, 43),
  ]);
