export type PackFilesAdapter = object;
