export type BookParams = { Privacy: undefined };

export const bookScreens = {};
