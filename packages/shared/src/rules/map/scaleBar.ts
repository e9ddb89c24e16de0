import { metresPerPoint, type Camera } from './mercator';

/** The longest round distance (1, 2 or 5 times a power of ten) whose bar fits, and that bar's length. */
export function scaleBar(camera: Camera, maxPoints: number): { metres: number; points: number } {
  const limit = maxPoints * metresPerPoint(camera);
  const magnitude = 10 ** Math.floor(Math.log10(limit));
  const metres = magnitude * ([5, 2].find((step) => step * magnitude <= limit) ?? 1);
  return { metres, points: metres / metresPerPoint(camera) };
}
