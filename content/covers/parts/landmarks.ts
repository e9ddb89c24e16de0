import { BASALT, CHALK, PINK, RED, SAND, SNOW, TUFF } from '../palette';
import { at, part, type Part } from '../stage';
import { arch, around, box, dashes, dot, fill, line, move, oval, repeat } from '../svg';
import { water } from './land';
import { cap, chimney, cone, rock } from './rocks';

export const flag: Part = part((s) => [
  line('M0 0V-58', s.dark(BASALT), 2.5),
  fill('M1-58q12-4 22 0t20 0v26q-10 4-20 0t-22 0Z', RED),
  dot(17, -45, 7, SNOW),
  dot(19.5, -45, 5.6, RED),
  move(
    25.5,
    -45,
    1,
    around(5, () => fill('M-3.6 0 0-1.2V1.2Z', SNOW)),
  ),
]);

export const uchisarRock: Part = part(() => [
  at(-26, -346, 0.8, flag),
  rock(
    'M-290 0Q-210-50-178-130L-160-196Q-146-222-128-196L-116-180-98-280Q-92-322-68-330L-56-348-4-350 12-326 26-290 44-312Q66-330 84-304L108-226 126-206Q146-232 160-196L186-112Q220-40 296 0Z',
    520,
    350,
    TUFF,
    38,
  ),
  at(-165, 6, 0.66, cone()),
  at(150, 10, 0.58, cone()),
  at(-40, 14, 0.5, cone()),
]);

export const ortahisarRock: Part = part(() => [
  at(-20, -384, 0.8, flag),
  rock(
    'M-180 0Q-128-60-120-160L-106-200-104-290-84-310-76-366-44-388 8-384 26-356 60-350 76-290 96-268 104-170Q124-60 186 0Z',
    340,
    388,
    '#efc998',
    22,
  ),
]);

export const threeCappedChimney: Part = part((s) => [
  rock(
    'M-160 0Q-118-60-108-150L-104-272H-72Q-62-220-42-206-24-240-20-322H16Q22-240 42-196 62-210 72-256H104Q102-190 112-140 122-56 164 0 0 24-160 0Z',
    280,
    322,
    TUFF,
    5,
  ),
  move(-89, -270, 0.92, cap(s), -10),
  move(-2, -320, 1.05, cap(s)),
  move(89, -254, 0.88, cap(s), 12),
]);

export const camelRock: Part = part((s) => [
  rock(
    'M-136-20Q-112-70-122-130-142-170-132-216L-134-268Q-160-258-184-268-196-286-176-300L-146-316-122-322-112-336-100-318Q-82-284-82-240-78-202-54-204-34-210-18-252 6-298 40-276 62-258 76-222 130-208 138-150 130-80 158-20H78Q78-80 46-112 0-130-44-112-66-80-62-20Z',
    330,
    336,
    '#f0a880',
  ),
  fill(
    'M-184-292-146-319-122-325-112-338-97-315Q-140-300-184-292M-14-260Q8-300 42-277L54-262Q20-272-14-260',
    s.halfLit(BASALT),
    0.6,
  ),
  oval(-138, -294, 6, 3.5, s.shade(PINK)),
  at(
    0,
    14,
    1,
    rock('M-250 0Q-180-20-146-52-60-66 10-50 90-68 164-52 200-16 266 0 0 26-250 0Z', 480, 62, PINK),
  ),
]);

const slab: Part = part((s) => [
  fill('M-56-226-44-252-6-284 30-268 58-234 20-218Z', s.lit(BASALT)),
  fill('M-6-284 30-268 58-234 20-218-56-226 10-236Z', s.shade(BASALT)),
]);

export const threeBeauties: Part = part(() => [
  at(-120, 0, 1.36, chimney(TUFF, 0), slab),
  at(130, 0, 1.24, chimney(TUFF, 0), slab),
  at(10, 16, 0.78, chimney(TUFF, 0), slab),
]);

export const mushroomRock: Part = part((s) => [
  rock('M-130 0Q-50-30-36-100-34-140-60-180H60Q30-130 40-90 56-26 134 0 0 20-130 0Z', 180, 180, CHALK),
  fill('M-168-184Q0-128 170-190Z', s.dark(TUFF), 0.75),
  at(
    0,
    -172,
    1,
    rock('M-172-12Q-176-56-110-84-30-122 60-102 160-80 174-18 0 14-172-12Z', 340, 112, '#d8ae80'),
  ),
]);

/** Soğanlı's Kubbeli church, a cone whose tip is carved into a drum and dome. */
export const domedRock: Part = part((s) => [
  rock('M-170 0Q-110-70-70-250H70Q110-70 176 0 0 22-170 0Z', 300, 250, TUFF, 6),
  box(-62, -316, 124, 72, s.rounded(TUFF), 6),
  repeat(3, (i) => fill(arch(i * 36 - 36, -260, 16, 36), s.dark(TUFF))),
  fill('M-78-312Q-40-364 0-388 40-364 78-312 0-300-78-312', s.rounded(SAND)),
  dashes('M-62-302H62M-70-246H70', s.shade(SAND), 8, '8 6'),
  fill(arch(-6, 4, 46, 80), s.dark(TUFF)),
]);

/** Zelve's little minaret, open at the top like a belfry. */
export const belfryMinaret: Part = part((s) => [
  box(-36, -150, 72, 150, s.rounded(CHALK)),
  fill(`M-34-150V-226H34V-150Z${arch(0, -150, 36, 60)}`, s.rounded(CHALK)),
  fill('M-42-224 0-290 42-224ZM-42-154H42v12H-42Z', s.rounded(SAND)),
  fill(arch(0, 0, 28, 54), s.dark(TUFF)),
]);

export const craterLake: Part = part((s) => {
  const shore =
    'M450 550C340 500 190 450 200 380 214 310 400 310 450 366 510 306 700 316 706 384 710 450 560 500 450 550Z';
  return [line(shore, s.halfLit(SAND), 70), line(shore, s.lit(CHALK), 30), water(shore, '#159fb5')];
});
