import { CREAM, GOLD, RED, SNOW, TEAL, WOOD } from '../palette';
import { part, type Part } from '../stage';
import { box, dashes, dot, fill, line, move, oval, repeat } from '../svg';

const SKIN = '#e8b088';
const DENIM = '#39466e';

/** People are about 200 tall. */
export const walker = (jacket: string, pack = GOLD): Part =>
  part((s) => [
    oval(4, 0, 46, 6, s.light.ink, 0.2),
    line('M-2-92-12-48-30-8h12', s.shade(DENIM), 15),
    line('M0-92 20-52 22-7h12', s.lit(DENIM), 15),
    box(-44, -160, 36, 62, s.lit(pack), 12),
    box(-46, -168, 36, 16, s.shade(pack), 8),
    line('M0-100 5-146', s.lit(jacket), 31),
    line('M52-128 62 0', s.dark(WOOD), 3),
    line('M6-146 22-118l26-2', s.halfLit(jacket), 11),
    dot(52, -120, 6, s.lit(SKIN)),
    dot(11, -177, 14, s.lit(SKIN)),
    fill('M-14-180l11-5q2-16 16-14 12 0 13 14l13 6Z', s.lit(CREAM)),
  ]);

/** Two people seen from behind, sitting on a rug. */
export const couple: Part = part((s) => [
  fill('M-104 12-80-10H84L110 12Z', s.halfLit(RED)),
  dashes('M-92 6H98', s.lit(CREAM), 5, '8 6'),
  fill('M-66 0q-4-20 8-28-4-46 28-48 30 0 28 48L2 0Z', s.shade(TEAL)),
  dot(-29, -92, 17, s.light.ink),
  fill('M2 0Q-2-66 26-66 54-64 52-26q12 8 10 26Z', s.halfLit(CREAM)),
  fill('M4-80q2-18 18-17 20 4 18 44-16 10-32 0Z', s.dark(WOOD)),
]);

export const rider = (coat: string, jacket: string): Part =>
  part((s) => [
    oval(0, 0, 120, 8, s.light.ink, 0.2),
    line('M-52-110-44-62-30-6M50-108 84-76 70-40', s.shade(coat), 13),
    fill('M-84-152q-44 0-42 52-2 30-16 44 42-6 44-56Z', s.dark(coat)),
    fill(
      'M-94-128q0-40 46-36 40 12 74-2 24-46 62-58l6-18 8 20q14 10 38 54 2 14-14 14l-32-20Q78-150 72-118q-2 16-14 26L54-52 56 0H42L38-52 30-92Q-10-82-46-98L-72-56-76 0H-90L-88-60-80-88Q-94-106-94-128',
      s.gradient([s.lit(coat), s.halfLit(coat)]),
    ),
    line('M88-222Q50-210 26-168', s.dark(coat), 11),
    line('M-88-2h12M43-2h13', s.light.ink, 7),
    dot(106, -202, 3, s.light.ink),
    box(-42, -166, 64, 48, s.lit(TEAL), 6),
    dashes('M-40-122H22', s.lit(GOLD), 7, '5 4'),
    line('M-14-170 14-140 6-96h12', s.lit(DENIM), 17),
    line('M-14-178-12-224', s.lit(jacket), 30),
    line('M-10-224 6-196l24 4', s.halfLit(jacket), 11),
    line('M30-192q50 36 96 24l-24-44', s.light.ink, 2),
    dot(-9, -254, 14, s.lit(SKIN)),
    fill('M-38-258l14-5q2-16 16-15 12 0 14 15l15 6Z', s.dark(WOOD)),
  ]);

export const dervish: Part = part((s) => [
  oval(0, 0, 130, 12, s.light.ink, 0.35),
  line('M-6-50V-5h-12M14-50 22-12l10 4', s.light.ink, 12),
  fill(
    'M-22-190Q-60-130-166-84-150-44-90-46-50-20 6-38 70-24 104-56 160-60 170-104 60-136 22-190Z',
    s.gradient([SNOW, CREAM, s.halfLit(SNOW)], 'across'),
  ),
  fill(
    'M-12-186Q-40-100-90-46-30-96-12-186M4-186Q14-100 6-38 34-100 4-186M16-186Q60-100 104-56 80-116 16-186',
    s.shade(SNOW),
    0.55,
  ),
  line('M-16-256-70-272-104-310M18-256 74-260 122-248', CREAM, 19),
  line('M-108-318l-14-6M130-246l10 12', SKIN, 10),
  fill('M-28-266H30L22-188H-22Z', SNOW),
  box(-24, -200, 48, 14, s.light.ink, 3),
  move(-2, -284, 1, dot(0, 0, 18, SKIN) + fill('M-18-6-14-62q14-8 28 0L18-6Z', '#b98552'), -16),
]);

export const clothDoll = (dress: string, apron: string): Part =>
  part((s) => [
    line('M-66-130-30-176H30L66-130', s.halfLit(dress), 24),
    dot(-72, -120, 10, CREAM),
    dot(72, -120, 10, CREAM),
    fill('M-28-190H28L34-126 74 0Q0 16-74 0L-34-126Z', s.rounded(dress)),
    fill('M-24-124H24L40-24H-40Z', apron),
    dashes('M-68-10Q0 4 68-10M-34-42H34M-28-76H28', CREAM, 7, '6 6'),
    box(-35, -136, 70, 15, GOLD, 4),
    fill('M-46-172Q-46-262 0-262T46-172Q0-196-46-172', s.lit(SNOW)),
    dot(0, -212, 26, '#ffe0c0'),
    box(-26, -270, 52, 42, dress, 10),
    repeat(5, (i) => dot(i * 11 - 22, -229, 4.5, GOLD)),
    dot(-9, -213, 3, s.light.ink),
    dot(9, -213, 3, s.light.ink),
    line('M-5-199q5 4 10 0', RED, 3),
  ]);
