import {
  BLOSSOM,
  CHALK,
  CLAY,
  CREAM,
  FLAME,
  GOLD,
  LAPIS,
  OCHRE,
  RED,
  SAND,
  SNOW,
  TEAL,
  TUFF,
  WOOD,
} from '../palette';
import { at, type Layer, part, type Part } from '../stage';
import { box, cycle, dashes, dot, fill, line, move, oval, repeat, ring } from '../svg';

/** Hangs with its flame at the origin. */
export const lantern: Part = part((s) => [
  s.glow(0, 0, 150, FLAME, 0.6),
  line('M0-36V-400', s.light.ink, 2.5),
  fill('M-13-22H13L20 4 11 24H-11L-20 4Z', '#fff0b0'),
  fill('M-17-20 0-42 17-20ZM-13 22H13L0 36Z', s.light.ink),
  line('M-5-22-8 4-4 24M5-22 8 4 4 24', CLAY, 1.5),
]);

export const eyeBead =
  dot(0, 0, 12, '#1746c4') + dot(0, 0, 7.5, SNOW) + dot(0, 0, 5, '#62c0f0') + dot(0, 0, 2.4, '#111735');

export const ribbon: Part = (s) =>
  line('M0-12q10 10 4 20t8 20', cycle([RED, SNOW, GOLD, TEAL], Math.floor(s.between(0, 4))), 6);

/** A bare tree hung with charms. */
export const wishTree =
  (charm: Layer): Part =>
  (s) => {
    const charms: Layer[] = [];
    const branch = (x: number, y: number, angle: number, level: number): string => {
      const length = 104 - level * 17;
      const [tipX, tipY] = [x + Math.sin(angle) * length, y - Math.cos(angle) * length];
      if (level > 1) charms.push(at(tipX, tipY + s.between(8, 22), 1, charm));
      const forks =
        level < 4
          ? repeat(2, (side) => branch(tipX, tipY, angle + (side - 0.5) * s.between(0.7, 1.3), level + 1))
          : '';
      return (
        line(`M${x} ${y}Q${x} ${(y + tipY) / 2} ${tipX} ${tipY}`, s.dark(WOOD), 22 * 0.6 ** level) + forks
      );
    };
    return s.draw(branch(0, 0, 0.05, 0)) + s.draw(...charms);
  };

const HEART = 'M0 0C-60-50-150-110-150-190-150-280-30-290 0-210 30-290 150-280 150-190 150-110 60-50 0 0Z';

export const heartFrame: Part = part((s) => [
  line('M-70 20-50-40M70 20 50-40', s.dark(WOOD), 9),
  line(HEART, '#a82440', 26),
  dashes(HEART, '#f0506a', 22, '14 7'),
  dashes(HEART, BLOSSOM, 8, '7 24'),
  box(-84, -46, 168, 13, s.halfLit(WOOD), 4),
]);

export const signpost: Part = part((s) => [
  box(-6, -190, 12, 190, s.shade(WOOD), 3),
  fill('M-40-180H58l22 18-22 18H-40Z', s.lit(GOLD)),
  fill('M40-134H-56l-22 18 22 18H40Z', s.lit(CREAM)),
  line('M-24-162H46M-46-116H24', s.shade(WOOD), 5),
]);

/** A dining platform that stands in a stream. */
export const pavilion: Part = part((s) => [
  line('M-100 30V-150M100 30V-150M-36 0v26M36 0v26', s.shade(WOOD), 9),
  fill('M-140-140 0-222 140-140Z', s.rounded(OCHRE)),
  dashes('M-136-137H136', s.shade(OCHRE), 10, '4 4'),
  repeat(4, (i) => box(i * 47 - 92, -52, 43, 42, s.lit(cycle([RED, GOLD], i)), 10)),
  oval(0, -28, 42, 7, s.lit(CREAM)),
  box(-118, -14, 236, 16, s.lit(WOOD), 3),
  s.glow(0, -112, 70, FLAME),
  dot(0, -120, 10, FLAME),
]);

export const stairs =
  (count: number): Part =>
  (s) =>
    repeat(
      count,
      (i) =>
        box(-40 - i * 7, i * 16, 80 + i * 14, 16, s.shade(TUFF)) +
        box(-40 - i * 7, i * 16, 80 + i * 14, 7, s.lit(TUFF), 2),
    );

export const plinth = (height: number): Part =>
  part((s) => [
    s.glow(0, -120, 230, CREAM, 0.4),
    box(-90, 0, 180, height, s.rounded(CHALK)),
    box(-98, 0, 196, 12, s.lit(CHALK), 3),
  ]);

export const hairLocks: Part = (s) =>
  repeat(50, (i) => {
    const color = cycle(['#3a2018', '#e9b858', '#8a3f1e', '#1f1a20', '#c8642c', '#f3d9a0', '#5c3520'], i);
    return move(
      (i % 10) * 94 + (Math.floor(i / 10) % 2) * 46 + s.jitter(10),
      Math.floor(i / 10) * 124 + s.jitter(14),
      1.15,
      fill('M-6 20C-34 60 4 80-12 124 34 92 6 62 8 20Z', color) +
        line('M0 30C-12 60 12 80 0 106', CREAM, 1.5, 0.3) +
        box(-22, -6, 44, 32, cycle([CREAM, SNOW, BLOSSOM], i), 2) +
        line('M-14 9h28M-14 17h18', LAPIS, 1.6, 0.6) +
        dot(0, -2, 3.5, RED),
      s.jitter(10),
    );
  });

export const well: Part = part((s) => [
  oval(20, 0, 140, 14, s.light.ink, 0.2),
  oval(0, -100, 104, 24, s.lit(CHALK)),
  oval(0, -100, 82, 15, s.light.ink),
  line('M-92-100V-270M92-100V-270M-92-226H120v26h18', s.halfLit(WOOD), 12),
  fill('M-104-100Q0-62 104-100V-8Q0 24-104-8Z', s.rounded(TUFF)),
  repeat(3, (i) =>
    dashes(`M-104 ${i * 28 - 82}q104 36 208 0`, s.halfLit(SAND), 20, i % 2 ? '22 30' : '36 14'),
  ),
  fill('M-136-256-84-326H84L136-256Z', s.rounded(CLAY)),
  line('M0-226v52M-22-160q22-34 44 0', s.dark(WOOD), 3),
  box(-24, -238, 48, 24, s.lit(SAND), 6),
  fill('M-25-162H25L18-120H-18Z', s.rounded(TEAL)),
]);

export const teaGlass: Part = part((s) => [
  oval(4, 4, 66, 15, s.light.ink, 0.3),
  oval(0, -2, 62, 14, SNOW),
  dashes(ring(0, -2, 53, 10), RED, 5, '12 10'),
  fill('M-36-136Q-18-84-30-52-40-10-18-4H18Q40-10 30-52 18-84 36-136Z', SNOW, 0.6),
  fill('M-27-116Q-16-82-27-50-35-16-16-12H16Q35-16 27-50 16-82 27-116Z', s.gradient(['#e0661e', '#8f1f10'])),
  line(ring(0, -136, 36, 5), GOLD, 3),
  line('M-17-56q-6 20 0 32', SNOW, 4, 0.6),
]);
