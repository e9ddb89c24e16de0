const WMO_CODES = {
  clear: [0, 1],
  partlyCloudy: [2],
  overcast: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  freezingRain: [56, 57, 66, 67],
  rain: [61, 63, 65, 80, 81, 82],
  snow: [71, 73, 75, 77, 85, 86],
  thunder: [95, 96, 99],
};

export type Sky = keyof typeof WMO_CODES;

/** The plain name of a WMO weather code, or null for a missing or unlisted one. */
export function skyOf(code: number | null): Sky | null {
  if (code === null) return null;
  return (Object.keys(WMO_CODES) as Sky[]).find((sky) => WMO_CODES[sky].includes(code)) ?? null;
}
