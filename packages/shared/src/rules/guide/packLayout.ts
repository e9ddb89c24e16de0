import type { Picture } from '../../schemas/basics';
import type { PackPart } from '../../schemas/pack';
import type { Language } from '../languages';

/** Raise it with any change to the guide's schema or this layout that a released app could not read. */
export const PACK_FORMAT = 1;

/** Each part changes for its own reasons, so a phone downloads only those that did. */
export type PackPartName = 'text' | 'illustrations' | 'photos' | 'tiles';

export type PictureSize = 'full' | 'thumb';

export function findPart(parts: readonly PackPart[], name: PackPartName): PackPart | undefined {
  return parts.find((part) => part.name === name);
}

/** The files of the text part. */
export const TEXT_FILES = {
  guide: (language: Language): string => `${language}.json`,
  listing: (language: Language): string => `${language}-listing.json`,
  searchNames: 'searchNames.json',
  pictureKeys: 'pictureKeys.json',
};

export function pictureKey(picture: Picture): string {
  return picture.kind === 'photo' ? picture.hash : picture.id;
}

export function pictureFileName(picture: Picture, size: PictureSize): string {
  return `${pictureKey(picture)}.${size}.webp`;
}
