export const FAULTS = ['none', 'slow', 'refuse', 'nonsense'] as const;

export type Fault = (typeof FAULTS)[number];
