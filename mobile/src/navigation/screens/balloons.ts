export type BalloonsParams = { Weather: undefined; Converter: undefined };

export const balloonsScreens = {};
