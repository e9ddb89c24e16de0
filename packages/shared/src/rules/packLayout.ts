import type { Picture } from '../schemas/basics';
import type { PackPart } from '../schemas/pack';
import type { Language } from './languages';

/** Raise it with any change to the guide's schema or this layout that a released app could not read. */
export const PACK_FORMAT = 1;

/** Each part changes for its own reasons, so a phone downloads only those that did. */
export type PackPartName = 'text' | 'illustrations' | 'photos' | 'tiles';

export type PictureSize = 'full' | 'thumb';

export function findPart(parts: readonly PackPart[], name: PackPartName): PackPart | undefined {
  return parts.find((part) => part.name === name);
}

export function guideFileName(language: Language): string {
  return `${language}.json`;
}

export function pictureFileName(picture: Picture, size: PictureSize): string {
  return `${picture.kind === 'photo' ? picture.hash : picture.id}.${size}.webp`;
}
