import { CREAM, SNOW } from '../palette';
import { at, blend, part, type Part } from '../stage';
import { around, dot, fill, line, move, oval, ring } from '../svg';
import { heap } from './tableware';

/** A shape with its own small shadow and a gleam. */
const morsel = (outline: string, color: string, gleam: string): string =>
  move(2, 4, 1, fill(outline, '#3a140a', 0.3)) +
  fill(outline, color) +
  line(gleam, blend(color, SNOW, 0.45), 4);

const CUBE = 'M-24-16Q-22-26-8-24L18-22Q28-18 26-4L24 16Q20 26 4 24L-18 22Q-28 18-24-16Z';
const CRUST = '#d98c36';

export const cube = (color: string): string => morsel(CUBE, color, 'M-16 4v-18l24-1');
export const pulse = (color: string, length = 14): string =>
  morsel(ring(0, 0, length, 13), color, 'M-7-4q3-4 8-3');
export const grain = (color: string): string => oval(0, 0, 7, 4, color);

export const meat =
  morsel('M-26-8Q-24-26-4-24 22-30 27-8 32 16 10 24-30 30-26-8Z', '#9c4e2a', 'M-16-8q2-9 12-8') +
  fill('M27-8Q32 16 10 24-14 28-22 14 14 18 27-8', '#6b2e18') +
  line('M-6 0l16-5', '#6b2e18', 3);

export const tomato = morsel('M-30-8H30Q26 24 0 24T-30-8Z', '#ee4428', 'M-16 2Q0 18 16 2');
export const pepper = morsel('M-36 6Q-4-26 38-4L32 10Q0-4-28 18Z', '#5da03a', 'M-22 4Q0-10 22-4');
export const garlic = morsel('M-18 8Q-14-18 20-14 14 18-18 8Z', '#fbe9c0', 'M-8 0 6-8');
export const parsley = around(3, () => fill('M0 0Q-15-10-7-18L0-26 7-18Q15-10 0 0', '#3f8f3a'));
export const apricot =
  morsel(ring(0, 0, 32, 27), '#fb9d1e', 'M-20-6q4-12 16-13') + line('M4-22Q14 0 2 22', '#d9700f', 3);
export const dumpling = morsel(
  'M-22-22Q0-14 22-22 14 0 22 22 0 14-22 22-14 0-22-22Z',
  '#f6d796',
  'M-14-14 14 14M14-14-14 14',
);
export const meatball =
  morsel(ring(0, 0, 54, 36), '#84432a', 'M-38-12q10-14 28-16') +
  line('M-22-18-32 16M2-24-10 24M26-20 14 24M42-6 36 14', '#4d2114', 6);
export const vineRoll =
  morsel('M-62-19H62a19 19 0 0 1 0 38H-62a19 19 0 0 1 0-38Z', '#5f7a2c', 'M-58-10H30') +
  line('M-44 16-26-4M-10 16 8-4M26 16 44-6', '#3d551c', 2.5);
export const lemon =
  dot(2, 4, 46, '#3a140a', 0.2) +
  dot(0, 0, 46, '#f8cc24') +
  dot(0, 0, 40, CREAM) +
  around(8, () => fill('M0-4-12-34Q0-39 12-34Z', '#fde266'));
export const egg =
  morsel('M-70-10Q-66-64-6-62 60-70 70-10 78 52 10 62-72 66-70-10Z', SNOW, 'M-40-30h4') +
  dot(2, 3, 32, '#f08c10') +
  dot(0, 0, 29, '#ffb41e') +
  oval(-10, -11, 8, 5, CREAM);
export const walnut =
  morsel('M0-24Q24-30 22-8 32 6 20 14 16 30 0 24-16 30-20 14-32 6-22-8-24-30 0-24Z', '#c68a4a', 'M-14-16v4') +
  line('M0-20V20M-10-12q-8 8 0 12t-2 14M10-12q8 8 0 12t2 14', '#85502a', 3);
export const pumpkinSeed =
  morsel('M0-30C26-4 20 26 0 26S-26-4 0-30Z', '#fbefcf', 'M0 0') +
  fill('M0-19C16-2 13 19 0 19S-16-2 0-19', '#e9c98a');
export const sausageSlice =
  morsel(ring(0, 0, 40), '#7f2016', 'M0 0') +
  dot(0, 0, 34, '#bd3a22') +
  around(7, (i) => dot(0, 10 + (i % 3) * 8, 3.4, '#f5b48a'));
export const curedSlice =
  morsel('M-130 0Q-124-46-30-42 120-52 132-4 126 44 10 40-126 48-130 0Z', '#c8481c', 'M0 0') +
  oval(0, -1, 120, 33, '#8f1f2b') +
  line('M-100-4Q-50-24-10-6T100-10M-50 14q40-10 90 2', '#f3c4b4', 3.5, 0.85);
export const pumpkinWedge =
  morsel('M-100 30Q-84-52 0-54T100 30L54 40Q40-2 0-2T-54 40Z', '#f07f12', 'M-76 4Q-56-38-6-40') +
  line('M-60-10-40-36-22-8 0-40 20-8 42-34 60 0', '#f3dcae', 6);
export const diamondPastry =
  morsel('M0-180 52-100 0-14-52-100Z', '#e8a850', 'M-36-102-2-156') +
  line('M-22-78 28-118M-12-58 34-98', '#85441a', 3) +
  move(0, -112, 0.75, walnut);
export const stuffedFig =
  morsel('M0-80Q10-80 14-56C84-36 76 62 0 62S-84-36-14-56Q-10-80 0-80Z', '#a5602a', 'M-46 0q0-26 22-38') +
  oval(0, 8, 36, 38, '#5f2c18') +
  move(0, 8, 1.15, walnut);
export const creamSheet: Part = part(() => [
  morsel('M-150 40a150 150 0 0 1 300 0Z', '#fbe7b4', 'M-132 20A134 134 0 0 1 0-96'),
  ...[-76, 0, 76].map((x) => at(x, x ? -6 : -34, 1, heap(18, x ? 40 : 58, 0.8, dot(0, 0, 6, '#dfb970')))),
]);

export const stuffedQuince: Part = part(() => [
  morsel(ring(0, 0, 92, 86), '#f2b21f', 'M-76-24q14-40 50-50'),
  dot(0, 0, 70, '#fbd970'),
  dot(0, 0, 56, '#6b2f1a'),
  heap(40, 50, 0.3, meat, cube('#b05a2c')),
  parsley,
]);

export const simit: Part = part((s) => [
  line(ring(6, 10, 104), '#3a140a', 62, 0.25),
  line(ring(0, 0, 104), '#b5621f', 62),
  line(ring(-2, -3, 104), CRUST, 36),
  around(11, () => line('M-24-130Q16-116 20-76', '#85400f', 4)),
  around(110, () => move(0, s.between(80, 128), 0.55, grain(CREAM), s.jitter(90))),
]);

export const roundLoaf: Part = part((s) => [
  dot(8, 12, 130, '#3a140a', 0.28),
  dot(0, 0, 130, '#eab566'),
  dot(-2, -3, 118, CRUST),
  s.glow(-20, -24, 110, '#a34a14', 0.8),
  around(2, () => line('M-84-36Q0-50 84-36M-36-84Q-50 0-36 84', '#f8dca2', 9)),
]);

export const pide = (filling: string, ...toppings: string[]): Part =>
  part(() => [
    morsel('M-290 0Q-200-84 0-82T290 0Q200 84 0 82T-290 0Z', '#e5a24c', 'M-220-26Q-140-70 0-68'),
    fill('M-226 0Q-150-54 0-52T226 0Q150 54 0 52T-226 0', filling),
    line('M-280 0h50M230 0h50M-120 66q120 12 240 0', '#b5621f', 6),
    ...[-140, -70, 0, 70, 140].map((x) => at(x, 0, 1, heap(5, 32, 0.5, ...toppings))),
  ]);

export const drizzle = (color: string): string =>
  line('M-96-30C-60-110 70-104 96-24S30 104-40 78-80-30-14-44 56 26 4 30', color, 13, 0.92);

export const spoonedHalva = around(7, () =>
  move(
    0,
    -118,
    1,
    morsel('M0-66C52-40 50 40 0 62-50 40-52-40 0-66Z', '#a8642c', 'M-20-26Q-30 0-20 24') +
      line('M2-58Q14 0 2 54', '#7d421a', 3),
  ),
);

export const flutedPudding =
  around(14, () =>
    morsel('M0-40Q-50-130-26-160 0-180 26-160 50-130 0-40Z', '#7a3a1e', 'M-14-146q-6 20 2 44'),
  ) +
  dot(0, 0, 66, '#4d2010') +
  move(0, 0, 1.3, cube('#fbe08a'), 20);

export const jellySlice =
  morsel('M0-52 54 0V8L0 60-54 8V0Z', '#6f2414', 'M0 0') +
  fill('M0-52 54 0 0 48-54 0Z', '#b04e1e') +
  line('M-36-2-2-36', '#eea060', 5) +
  around(5, (i) => dot(4, 6 + i * 4, 1.8, CREAM));
