const MINUTES_A_DAY = 24 * 60;

/** Minutes since midnight for an HH:mm time. */
export function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** What the clock reads at that minute, also before and after the day itself. */
export function clockTime(minute: number): string {
  const withinDay = minute - dayOffset(minute) * MINUTES_A_DAY;
  return [Math.floor(withinDay / 60), withinDay % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** 0 within the day, 1 once it has run past midnight. */
export function dayOffset(minute: number): number {
  return Math.floor(minute / MINUTES_A_DAY);
}
