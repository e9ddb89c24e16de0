export type GoogleMapAdapter = object;
