import type { TextFragment } from '@periyol/shared/rules/menu/pageLayout';

export interface TextRecognitionAdapter {
  /** Finds the lines of Latin text in a photo, on the device and in no particular order. */
  read(photoUri: string): Promise<TextFragment[]>;
}
