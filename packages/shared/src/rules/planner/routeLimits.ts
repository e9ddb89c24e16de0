export const MAX_DAYS = 7;
export const MAX_STOPS_A_DAY = 40;
export const MAX_NAME_LENGTH = 60;
export const MAX_ADDRESS_LENGTH = 160;
export const VISIT_MINUTES = { min: 5, max: 600 } as const;
export const LONG_DAY_MINUTES = 12 * 60;
export const MAX_ROUTE_FILE_BYTES = 512_000;
