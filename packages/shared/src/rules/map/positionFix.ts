import type { Point } from '../geo';

export interface Fix extends Point {
  /** Null when the phone does not say. */
  accuracyM: number | null;
  at: Date;
}

/** How long to wait for a fix, and how long one counts as the present position. */
export const FIX_PATIENCE_MS = 30_000;

/** Either side of now, so that a phone whose clock is behind does not take an old fix for the present one. */
export function isStaleFix(fix: Fix, now: Date): boolean {
  return Math.abs(now.getTime() - fix.at.getTime()) > FIX_PATIENCE_MS;
}
