interface Approach {
  /** When the stop before is left, or -Infinity for the day's first stop. */
  freeAt: number;
  travel: number;
  dayStart: number;
  bookedAt: number | null;
}

/** A booking is waited for, and may come before the day's start, as a dawn flight does. Nothing else may. */
export function arrivalMinute({ freeAt, travel, dayStart, bookedAt }: Approach): number {
  return bookedAt === null ? Math.max(freeAt, dayStart) + travel : Math.max(freeAt + travel, bookedAt);
}
