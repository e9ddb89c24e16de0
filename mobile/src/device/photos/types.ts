export type PhotosAdapter = object;
