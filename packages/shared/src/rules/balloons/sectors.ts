export const SECTORS = ['A', 'B', 'C'] as const;
export const FLAG_COLOURS = ['green', 'yellow', 'red'] as const;
export const FLAGS = [...FLAG_COLOURS, 'pending', 'unknown'] as const;

export type Sector = (typeof SECTORS)[number];
export type FlagColour = (typeof FLAG_COLOURS)[number];
export type Flag = (typeof FLAGS)[number];

/** The guide's regions that lie in each of the authority's three bands, north to south. */
export const SECTOR_REGION_IDS: Record<Sector, readonly string[]> = {
  A: ['avanos'],
  B: ['goreme', 'cavusin', 'uchisar', 'ortahisar', 'urgup'],
  C: ['mustafapasa'],
};

/** The Android channel that the app creates and a push names. A push to a missing channel shows nothing. */
export const BALLOON_ALERT_CHANNEL = 'balloons';

/** Where visitors are sent to check for themselves. The address that the backend reads is a setting. */
export const OFFICIAL_FLAG_PAGE = 'https://shmkapadokya.kapadokya.edu.tr/';

export function commonFlag<T extends Flag | null>([first, ...others]: readonly T[]): T | 'mixed' {
  return first !== undefined && others.every((flag) => flag === first) ? first : 'mixed';
}
